import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { inWaitForMe, slowerThan } from '../Exercises/variants.js';
import { sumOf } from '../numbers.js';
import { HAND_OVER_SECONDS, playingSeconds, SLOWEST_PACE } from './dayItems.js';

// A mean deviation below this share of the tolerance leaves few notes off.
const SOUND_PITCH = 0.7;
// There is always time for a repeat of this share of the day.
const SHORT_WAIT = 1 / 10;
// For the open strings and the easy exercises.
const KEPT_SECONDS = 100;

/**
 * How long a repeat in Wait for me may be planned to take after a day's runs.
 * Only the past counts, so the answer is the same when it is worked out again.
 */
function secondsToWait(runs, { minutes }) {
  const used = sumOf(runs, (run) => run.durationSec + HAND_OVER_SECONDS);
  const left = 60 * minutes - used - KEPT_SECONDS;
  return Math.max(left / SLOWEST_PACE, SHORT_WAIT * 60 * minutes);
}

/**
 * The repeat of a poor run: in Wait for me to mend its pitch, or slower if that
 * was sound, the day has it in Wait for me anyway, or has no time for that.
 *
 * @param {object[]} runs The day's, up to the poor one.
 */
export function easierThan(runs, items, settings) {
  const run = runs[runs.length - 1];
  const { exercise, meanAbsCents, toleranceCents } = run;
  if (exercise.params.pacing === 'waiting') {
    return exercise;
  }
  if (meanAbsCents < SOUND_PITCH * toleranceCents) {
    return slowerThan(exercise);
  }
  const { level } = exercise.params;
  const waiting = inWaitForMe(exercise, { ...settings, level });
  const identity = exerciseIdentity(waiting);
  const goesSlower =
    playingSeconds(waiting) > secondsToWait(runs, settings) ||
    items.some((item) => item.identity === identity);
  return goesSlower ? slowerThan(exercise) : waiting;
}
