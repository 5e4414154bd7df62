import { Note } from 'tonal';
import { fifthsOf } from './keys.js';
import { midiOf, pitchClassOf, spellAs, spellMidi } from './spelling.js';

// Not tonal's Scale, which builds dictionaries of all scales and chords on loading.
const MAJOR = ['1P', '2M', '3M', '4P', '5P', '6M', '7M'];
const MINOR = ['1P', '2M', '3m', '4P', '5P', '6m', '7m'];
const HARMONIC = ['1P', '2M', '3m', '4P', '5P', '6m', '7M'];
const MELODIC = ['1P', '2M', '3m', '4P', '5P', '6M', '7M'];

// Each mode on the way up, and on the way down.
const INTERVALS = {
  major: [MAJOR, MAJOR],
  naturalMinor: [MINOR, MINOR],
  harmonicMinor: [HARMONIC, HARMONIC],
  melodicMinor: [MELODIC, MINOR],
};

/** Spells a chromatic note with a sharp going up and a flat going down. */
export function spellChromatic(midi, isRising) {
  return isRising ? Note.fromMidiSharps(midi) : Note.fromMidi(midi);
}

/**
 * The notes of a key between two MIDI numbers, both included, lowest first.
 *
 * @param {{key: string, mode: string, low: number, high: number}} material
 * @param {boolean} [isRising] False gives the scale's descending form.
 */
export function notesOfKey({ key, mode, low, high }, isRising = true) {
  const pitchClasses =
    mode === 'chromatic'
      ? [key]
      : INTERVALS[mode][isRising ? 0 : 1].map(Note.transposeFrom(key));
  const byChroma = new Map(pitchClasses.map((pc) => [Note.chroma(pc), pc]));

  const notes = [];
  for (let midi = low; midi <= high; midi++) {
    if (byChroma.has(midi % 12)) {
      notes.push(spellAs(byChroma.get(midi % 12), midi));
    } else if (mode === 'chromatic') {
      notes.push(spellChromatic(midi, isRising));
    }
  }
  return notes;
}

/** Spells a MIDI number as the key has it, or as its signature suggests. */
export function spellInKey(midi, key, mode) {
  const [spelling] = notesOfKey({ key, mode, low: midi, high: midi });
  return spelling ?? spellMidi(midi, fifthsOf(key, mode));
}

/**
 * The notes of a scale in playing order. Up and down plays the top note once.
 *
 * @param {string} tonic The first note, such as 'G3'.
 * @param {{mode: string, octaves: number, direction: 'up'|'upDown'}} shape
 */
export function scaleFrom(tonic, { mode, octaves, direction }) {
  const low = midiOf(tonic);
  const span = {
    key: pitchClassOf(tonic),
    mode,
    low,
    high: low + 12 * octaves,
  };
  const up = notesOfKey(span);
  return direction === 'upDown'
    ? [...up, ...notesOfKey(span, false).reverse().slice(1)]
    : up;
}
