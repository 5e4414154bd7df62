import { LIMITS } from '../Settings/limits.js';
import { isGood, isPoor } from './grades.js';

const QUICKER = 1.08;
const A_LITTLE_SLOWER = 0.95;
const SLOWER = 0.85;
// As shares of the player's default tempo.
const SLOWEST = 0.7;
const QUICKEST_REVIEW = 1.5;
// Triplets have three notes to the beat.
const TRIPLET_SHARE = 0.7;

/** After this many days away, a step is taken more slowly again. */
export const LONG_BREAK_DAYS = 14;

function within(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}

function changeAfter(run, isPassed) {
  if (isGood(run)) {
    return QUICKER;
  }
  if (isPoor(run)) {
    return SLOWER;
  }
  return isPassed ? 1 : A_LITTLE_SLOWER;
}

/**
 * The tempo of a step, from its last run. It goes beyond the player's default
 * only once the step is passed.
 */
export function stepTempo(step, defaultBpm, isAfterBreak) {
  const isTriplets = step.exercise.params.rhythm === 'triplets';
  const usual = defaultBpm * (isTriplets ? TRIPLET_SHARE : 1);
  const last = step.record?.last;
  const change = isAfterBreak
    ? SLOWER
    : last && changeAfter(last, step.isPassed);
  const bpm = within(last ? last.bpm * change : usual, {
    min: usual * SLOWEST,
    max: usual * (step.isPassed ? QUICKEST_REVIEW : 1),
  });
  return Math.round(within(bpm, LIMITS.bpm));
}
