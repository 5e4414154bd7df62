import { INSTRUMENTS } from '../Instruments/instruments.js';
import { fifthsOf, keysOf } from '../Music/keys.js';
import { seededRandom } from '../Music/random.js';
import { notesOfKey } from '../Music/scales.js';
import { letterStepOf, midiOf, spellMidi } from '../Music/spelling.js';

// Each bar plays its weak note twice, from two different neighbours.
const BARS_FOR_ONE_NOTE = 3;
const BARS_FOR_EACH_OF_SEVERAL = 2;
const MOST_FOCUS_NOTES = 8; // 64 notes, the longest random-note exercise
const NEIGHBOUR_SEMITONES = 4; // a third, which every level may leap

/** The major key that has most of these notes, with the fewest accidentals. */
function keyFor(focus, { low, high }) {
  const ranked = keysOf('major').map((key) => {
    const notes = notesOfKey({ key, mode: 'major', low, high });
    const foreign = focus.filter((note) => !notes.includes(note)).length;
    const fifths = fifthsOf(key, 'major');
    return { key, notes, fifths, rank: 10 * foreign + Math.abs(fifths) };
  });
  return ranked.reduce((best, key) => (key.rank < best.rank ? key : best));
}

/** Notes of the key within a third, on other letters, nearest first. */
function neighboursOf(note, { notes, fifths }, { low, high }) {
  const midi = midiOf(note);
  const distance = (other) => Math.abs(midiOf(other) - midi);
  const steps = (other) => Math.abs(letterStepOf(other) - letterStepOf(note));
  const near = notes
    .filter((other) => distance(other) > 0)
    .filter((other) => distance(other) <= NEIGHBOUR_SEMITONES)
    .filter((other) => steps(other) === 1 || steps(other) === 2)
    .filter((other) => midiOf(other) >= low && midiOf(other) <= high)
    .sort((a, b) => distance(a) - distance(b));
  return near.length > 0
    ? near
    : [spellMidi(midi - 2 >= low ? midi - 2 : midi + 2, fifths)];
}

/** Neighbour and weak note in turn, by step first and then at random. */
function approach(note, neighbours, tries, previous, random) {
  const line = [];
  let last = previous;
  let unused = [];
  for (let turn = 0; turn < tries; turn++) {
    unused = unused.length > 0 ? unused : neighbours;
    const fresh = unused.filter((n) => !last || midiOf(n) !== midiOf(last));
    const among = turn === 0 ? Math.min(2, fresh.length) : fresh.length;
    const neighbour = fresh[Math.floor(random() * among)];
    unused = unused.filter((other) => other !== neighbour);
    line.push(...(neighbour ? [neighbour, note] : [note]));
    last = note;
  }
  return line;
}

/**
 * A short exercise on weak notes. Each comes at least four times,
 * as it was spelled, and is approached from its neighbours above and below in
 * the simplest key that has it.
 *
 * @param {{instrument: string, level: string, focus: string[], bpm: number,
 *   pacing: string, seed: number}} request `focus` has the weakest note first.
 */
export function drillFor({ instrument, level, focus, bpm, pacing, seed }) {
  const { low, high, tops } = INSTRUMENTS[instrument];
  const midis = focus.map(midiOf);
  const targets = focus
    .filter((_, index) => midis.indexOf(midis[index]) === index)
    .slice(0, MOST_FOCUS_NOTES)
    .sort((a, b) => midiOf(a) - midiOf(b));
  const key = keyFor(targets, { low, high });
  const bars =
    targets.length === 1 ? BARS_FOR_ONE_NOTE : BARS_FOR_EACH_OF_SEVERAL;

  const random = seededRandom(seed);
  const notes = [];
  for (const note of targets) {
    // No neighbour takes the player higher than the level or the note does.
    const top = Math.max(tops[level], midiOf(note));
    const neighbours = neighboursOf(note, key, { low, high: top });
    const previous = notes[notes.length - 1];
    notes.push(...approach(note, neighbours, 2 * bars, previous, random));
  }

  return {
    type: 'drill',
    instrument,
    params: {
      notes,
      focus: targets.map(midiOf),
      key: key.key,
      mode: 'major',
      level,
      bpm,
      metronome: true,
      pacing,
    },
  };
}
