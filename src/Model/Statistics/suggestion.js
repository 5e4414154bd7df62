import { remedyFor } from '../Advice/remedyFor.js';
import { defaultExercise } from '../Exercises/defaultExercise.js';
import { kindOf } from '../Exercises/kinds.js';
import { keyOf } from './sessionRules.js';

/** After this many days away, old habits say little. */
const LONG_BREAK_DAYS = 14;

/**
 * What to play next: the remedy for the last finding, else the weakest key,
 * else a change from last time. The same data gives the same answer.
 *
 * @returns `{reason, exercise}`, with `finding` or `weakKey` where the reason
 *   has that name
 */
export function suggestionFor({ last, advice, weakKeys, today }, settings) {
  if (!last || today - last.day > LONG_BREAK_DAYS) {
    const exercise = defaultExercise('scale', settings);
    return { reason: last ? 'back' : 'first', exercise };
  }
  const seed = last.startedAt % 10000;
  const remedy = advice?.isFault && remedyFor(advice).exercise;
  // A piece may have been deleted or locked since.
  if (remedy && !kindOf(remedy).isPiece) {
    return { reason: 'finding', finding: advice, exercise: remedy };
  }
  const justPlayed = last.day === today ? keyOf(last.exercise) : null;
  const weakKey = weakKeys.find(({ key }) => key !== justPlayed);
  if (weakKey) {
    const [key, mode] = weakKey.key.split(' ');
    const exercise = defaultExercise('scale', settings, { key, mode });
    return { reason: 'weakKey', weakKey, exercise };
  }
  if (last.exercise.type === 'scale') {
    const { key, mode } = last.exercise.params;
    const exercise = defaultExercise('random', settings, { key, mode, seed });
    return { reason: 'afterScale', exercise };
  }
  return { reason: 'warmUp', exercise: defaultExercise('scale', settings) };
}
