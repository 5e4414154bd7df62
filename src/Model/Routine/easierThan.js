import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { inWaitForMe, slowerThan } from '../Exercises/variants.js';
import { playingSeconds } from './dayItems.js';

// A mean deviation below this share of the tolerance leaves few notes off.
const SOUND_PITCH = 0.7;

/**
 * The repeat of a poor run: in Wait for me to mend its pitch, or slower if that
 * was sound, the day has it in Wait for me anyway, or it would take over
 * `mostSeconds` there.
 */
export function easierThan(run, items, settings, mostSeconds) {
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
    playingSeconds(waiting) > mostSeconds ||
    items.some((item) => item.identity === identity);
  return goesSlower ? slowerThan(exercise) : waiting;
}
