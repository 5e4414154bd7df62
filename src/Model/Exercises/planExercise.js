import { fifthsOf } from '../Music/keys.js';
import { barsOf } from './barsOf.js';
import { kindOf } from './kinds.js';
import { planScore } from './planScore.js';

/** The plan of a scale, a random-note exercise or a drill; see planScore. */
export function planExercise(exercise) {
  const { instrument, params } = exercise;
  const { key, mode, level, bpm } = params;
  const { line, run } = kindOf(exercise);
  const bars = barsOf(line(params, instrument), fifthsOf(key, mode));
  const tempos = [{ at: 0, bpm }];
  return planScore(
    { instrument, level, tempos, bars, isExercise: true },
    { exercise, run: run?.(params) },
  );
}
