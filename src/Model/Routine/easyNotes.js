import { planExercise } from '../Exercises/planExercise.js';
import { sumOf } from '../numbers.js';
import { randomIn, seedOf, stepScale } from './dayExercises.js';

// Two of ten may slip, and the run is still good.
const COUNT = 10;
const PITCHES = 3;
// Three neighbours in a scale span no more, in semitones.
const WIDEST = 4;
const MOST_A_DAY = 2;
const FIRST_SCALES = 2;

/** Whether an exercise is one that `easyNotes` makes. */
export function isEasy({ type, params: { count, pacing, low, high } }) {
  return (
    type === 'random' &&
    pacing === 'waiting' &&
    count === COUNT &&
    high - low <= WIDEST
  );
}

/** Each three neighbours of a step's scale, with how far their fingers lean. */
function groupsIn(step, settings, leans) {
  const { notes } = planExercise(
    stepScale(step, settings, { direction: 'up' }),
  );
  const tonic = notes[0].midi;
  return notes.slice(PITCHES - 1).map(({ midi }, index) => {
    const group = notes.slice(index, index + PITCHES);
    const low = group[0].midi;
    const doubt = sumOf(group, ({ finger }) => (leans[finger] ?? 0) ** 2);
    return { step, low, range: [low - tonic, midi - tonic], doubt };
  });
}

/**
 * The easy exercises that a day still has to offer, the surest first: a few
 * notes in Wait for me, on three neighbours from the path's first scales whose
 * fingers have been the least sharp or flat.
 *
 * @param {object[]} recent.runs The day's.
 * @param {Object<number, number>} recent.leans Each finger's mean cents.
 */
export function easyNotes(steps, settings, { day, runs, leans }) {
  const played = runs.map(({ exercise }) => exercise).filter(isEasy);
  const choices = { count: COUNT, pacing: 'waiting', seed: seedOf(day, 0) };
  return steps
    .slice(0, FIRST_SCALES)
    .flatMap((step) => groupsIn(step, settings, leans))
    .filter(({ low }) => played.every(({ params }) => params.low !== low))
    .sort((a, b) => a.doubt - b.doubt || a.low - b.low)
    .slice(0, Math.max(0, MOST_A_DAY - played.length))
    .map(({ step, range }) => randomIn(step, settings, range, choices));
}
