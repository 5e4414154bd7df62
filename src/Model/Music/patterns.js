import { Note } from 'tonal';

import { isMinor, MODES } from './keys.js';
import { notesOfKey, scaleFrom } from './scales.js';
import { midiOf, spellAs } from './spelling.js';

const DOMINANT = 4; // counted from the tonic, which is 0

/** The note so many steps of the key above the tonic `low`; -1 is below it. */
function stepFinder({ key, mode }, low, isRising) {
  const octave = notesOfKey({ key, mode, low, high: low + 11 }, isRising);
  return (step) => {
    const { pc, height } = Note.get(octave[(step + 7) % 7]);
    return spellAs(pc, height + 12 * Math.floor(step / 7));
  };
}

/** A chord's notes from its root up the octaves, and back if asked. */
function brokenChord(pitchClasses, root, { octaves, direction }) {
  const byChroma = new Map(pitchClasses.map((pc) => [Note.chroma(pc), pc]));
  const low = midiOf(root);
  const up = Array.from({ length: 12 * octaves + 1 }, (_, step) => low + step)
    .filter((midi) => byChroma.has(midi % 12))
    .map((midi) => spellAs(byChroma.get(midi % 12), midi));
  return direction === 'upDown' ? [...up, ...up.slice(0, -1).reverse()] : up;
}

function chordOn(root, intervals) {
  const { pc } = Note.get(root);
  return intervals.map((interval) => Note.transpose(pc, interval));
}

function arpeggio(tonic, shape) {
  const third = isMinor(shape.mode) ? '3m' : '3M';
  return brokenChord(chordOn(tonic, ['1P', third, '5P']), tonic, shape);
}

/** On its way back it resolves, up a fourth to the tonic. */
function dominantSeventh(root, shape) {
  const chord = chordOn(root, ['1P', '3M', '5P', '7m']);
  const ending = shape.direction === 'upDown' ? Note.transpose(root, '4P') : [];
  return brokenChord(chord, root, shape).concat(ending);
}

/**
 * Any of the chord's four notes can be its root. This takes the spelling with
 * the fewest accidentals: C E♭ G♭ A, not C E♭ G♭ B𝄫.
 */
function diminishedSeventh(first, shape) {
  const signs = (chord) => chord.join('').length;
  const chord = chordOn(first, ['1P', '-3m', '-5d', '-7d'])
    .map((root) => chordOn(root, ['1P', '3m', '5d', '7d']))
    .reduce((best, other) => (signs(other) < signs(best) ? other : best));
  return brokenChord(chord, first, shape);
}

/**
 * Up as 1-3 2-4 … 7-9 8, and down as 8-6 7-5 … 2-7 1. Where the note beyond
 * either end is off the instrument, the dominant takes its place.
 */
function brokenThirds(tonic, shape, { low, high }) {
  const top = 7 * shape.octaves;
  const steps = Array.from({ length: top }, (_, step) => step);
  const rising = stepFinder(shape, midiOf(tonic), true);
  const falling = stepFinder(shape, midiOf(tonic), false);
  const above = midiOf(rising(top + 1)) <= high ? top + 1 : top - 7 + DOMINANT;
  const below = midiOf(rising(-1)) >= low ? -1 : DOMINANT;

  const up = steps.flatMap((step) => [step, step < top - 1 ? step + 2 : above]);
  if (shape.direction !== 'upDown') {
    return [...up, top].map(rising);
  }
  const down = steps.flatMap((step) => [top - step, top - step - 2]);
  return [
    ...up.map(rising),
    ...down.slice(0, -1).map(falling),
    // A melodic minor closes through its leading note, too.
    ...[below, 0].map(rising),
  ];
}

const IN_A_KEY = MODES.filter((mode) => mode !== 'chromatic');

/**
 * What can be played through the octaves of a key.
 *
 * - `modes`: those in which it differs. The diminished seventh has no key.
 * - `startsOn`: the interval from the tonic to its first note.
 * - `notes(first, {key, mode, octaves, direction}, {low, high})`: its spellings.
 */
export const PATTERNS = {
  scale: { modes: MODES, notes: scaleFrom },
  arpeggio: { modes: ['major', 'naturalMinor'], notes: arpeggio },
  thirds: { modes: IN_A_KEY, notes: brokenThirds },
  dominantSeventh: {
    modes: ['major', 'harmonicMinor'],
    startsOn: '5P',
    notes: dominantSeventh,
  },
  diminishedSeventh: { modes: ['chromatic'], notes: diminishedSeventh },
};

/** The mode itself if the pattern has it, else its minor or its first. */
export function modeInPattern(mode, pattern) {
  const { modes } = PATTERNS[pattern];
  return modes.includes(mode)
    ? mode
    : (isMinor(mode) && modes.find(isMinor)) || modes[0];
}

/** The first note: 'G3', or 'G' where no `startOctave` is given. */
export function firstNoteOf({ key, pattern = 'scale', startOctave = '' }) {
  return Note.transpose(key, PATTERNS[pattern].startsOn ?? '1P') + startOctave;
}
