import { LIMITS } from '../Settings/limits.js';
import { clamp } from '../numbers.js';
import { isGood, isPoor } from './grades.js';

const QUICKER = 1.08;
const A_LITTLE_SLOWER = 0.95;
/** The most that a day slows a step by. */
export const SLOWER = 0.85;
// As shares of the player's default tempo.
const SLOWEST = 0.7;
const QUICKEST_REVIEW = 1.5;
// Triplets have three notes to the beat.
const TRIPLET_SHARE = 0.7;

/** After this many days away, a step is taken more slowly again. */
export const LONG_BREAK_DAYS = 14;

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
  const bpm = clamp(
    last ? last.bpm * change : usual,
    usual * SLOWEST,
    usual * (step.isPassed ? QUICKEST_REVIEW : 1),
  );
  return Math.round(clamp(bpm, LIMITS.bpm.min, LIMITS.bpm.max));
}
