import { planExercise } from '../Exercises/planExercise.js';
import { sumOf } from '../Statistics/samples.js';
import { randomIn, seedOf, stepScale } from './dayExercises.js';

// Two of ten may slip, and the run is still good.
const COUNT = 10;
const PITCHES = 3;
// Three neighbours in a scale span no more, in semitones.
const WIDEST = 4;
const MOST_A_DAY = 2;

/** Whether an exercise is one that `easyNotes` makes. */
export function isEasy({ type, params: { count, pacing, low, high } }) {
  return (
    type === 'random' &&
    pacing === 'waiting' &&
    count === COUNT &&
    high - low <= WIDEST
  );
}

/**
 * The easy exercises that a day still has to offer, the surest first: a few
 * notes in Wait for me, on three neighbours of a step's scale whose fingers have
 * been the least sharp or flat.
 *
 * @param {object[]} recent.runs The day's.
 * @param {Object<number, number>} recent.leans Each finger's mean cents.
 */
export function easyNotes(step, settings, { day, runs, leans }) {
  const played = runs.map(({ exercise }) => exercise).filter(isEasy);
  const { notes } = planExercise(
    stepScale(step, settings, { direction: 'up' }),
  );
  const choices = { count: COUNT, pacing: 'waiting', seed: seedOf(day, 0) };
  const tonic = notes[0].midi;
  return notes
    .slice(PITCHES - 1)
    .map(({ midi }, index) => ({
      low: notes[index].midi,
      high: midi,
      doubt: sumOf(
        notes.slice(index, index + PITCHES),
        ({ finger }) => (leans[finger] ?? 0) ** 2,
      ),
    }))
    .filter(({ low }) => played.every(({ params }) => params.low !== low))
    .sort((a, b) => a.doubt - b.doubt || a.low - b.low)
    .slice(0, Math.max(0, MOST_A_DAY - played.length))
    .map(({ low, high }) =>
      randomIn(step, settings, [low - tonic, high - tonic], choices),
    );
}
