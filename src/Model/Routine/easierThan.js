import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { inWaitForMe, slowerThan, withParams } from '../Exercises/variants.js';
import { sumOf } from '../numbers.js';
import {
  HAND_OVER_SECONDS,
  overrunAfter,
  playingSeconds,
  SLOWEST_PACE,
  stringsItem,
} from './dayItems.js';
import { isGood } from './grades.js';

// A mean deviation below this share of the tolerance leaves few notes off.
const SOUND_PITCH = 0.7;
const LONG_SHARE_OF_DAY = 1 / 8;
// What a day keeps for its easy exercises, until a run has been good.
const EASY_SECONDS = 70;

/**
 * How long a repeat in Wait for me may be planned to take after a day's runs.
 * Only the past counts, so the answer is the same when it is worked out again.
 */
function secondsToWait(runs, settings) {
  const { instrument, minutes } = settings;
  const used = sumOf(runs, (run) => run.durationSec + HAND_OVER_SECONDS);
  const kept =
    stringsItem(instrument).seconds + (runs.some(isGood) ? 0 : EASY_SECONDS);
  const left = 60 * minutes + overrunAfter(runs, settings) - used - kept;
  return left / SLOWEST_PACE;
}

/** A long scale is repeated upwards only, or it would be all of a short day. */
function shortened(exercise, { minutes }) {
  const isLong =
    exercise.type === 'scale' &&
    playingSeconds(exercise) > LONG_SHARE_OF_DAY * 60 * minutes;
  return isLong ? withParams(exercise, { direction: 'up' }) : exercise;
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
  const slower = shortened(slowerThan(exercise), settings);
  if (meanAbsCents < SOUND_PITCH * toleranceCents) {
    return slower;
  }
  const { level } = exercise.params;
  const whole = inWaitForMe(exercise, { ...settings, level });
  const identity = exerciseIdentity(whole);
  const waiting = shortened(whole, settings);
  const goesSlower =
    playingSeconds(waiting) > secondsToWait(runs, settings) ||
    items.some((item) => item.identity === identity);
  return goesSlower ? slower : waiting;
}
