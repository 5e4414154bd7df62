import { defaultExercise } from '../Exercises/defaultExercise.js';
import { drillFor } from '../Exercises/drillFor.js';
import { kindOf } from '../Exercises/kinds.js';
import { LEVELS } from '../Instruments/levels.js';
import { keyOf } from './sessionRules.js';

/** After this many days away, old habits say little. */
const LONG_BREAK_DAYS = 14;

/** A drill on some spellings, at the player's level and tempo. */
export function drillOn(focus, { instrument, level, defaultBpm }, seed) {
  const { pacing } = LEVELS[level];
  return drillFor({ instrument, level, focus, bpm: defaultBpm, pacing, seed });
}

/** The scale of a key as keyOf writes it. */
export function scaleIn(musicKey, settings) {
  const [key, mode] = musicKey.split(' ');
  return defaultExercise('scale', settings, { key, mode });
}

/**
 * The exercise that works on a finding, or null if the remedy is to tune.
 *
 * @param exercise the one that the finding came from
 */
export function remedyFor(finding, exercise, settings, seed) {
  if (finding.kind === 'tuning') {
    return null;
  }
  if (finding.kind === 'timing') {
    return { ...exercise, params: { ...exercise.params, metronome: true } };
  }
  const { instrument } = exercise;
  return drillOn(finding.focus, { ...settings, instrument }, seed);
}

function isWorthActingOn(finding, last, today) {
  const wasToday = last.day === today;
  if (finding.kind === 'tuning') {
    return wasToday;
  }
  return !(wasToday && last.exercise.type === 'drill');
}

/**
 * What to play next: the remedy for the last finding, else the weakest key,
 * else a change from last time. The same data gives the same answer.
 *
 * @returns `{reason, exercise}`, with `finding` or `weakKey` where the reason
 *   has that name; the exercise is null if the player should tune
 */
export function suggestionFor({ last, finding, weakKeys, today }, settings) {
  if (!last || today - last.day > LONG_BREAK_DAYS) {
    const exercise = defaultExercise('scale', settings);
    return { reason: last ? 'back' : 'first', exercise };
  }
  const seed = last.startedAt % 10000;
  if (finding && isWorthActingOn(finding, last, today)) {
    // A piece may have been deleted or locked since, and a scale never is.
    const source = kindOf(last.exercise).isPiece
      ? defaultExercise('scale', settings, { pacing: 'timed' })
      : last.exercise;
    const exercise = remedyFor(finding, source, settings, seed);
    return { reason: 'finding', finding, exercise };
  }
  const justPlayed = last.day === today ? keyOf(last.exercise) : null;
  const weakKey = weakKeys.find(({ key }) => key !== justPlayed);
  if (weakKey) {
    const exercise = scaleIn(weakKey.key, settings);
    return { reason: 'weakKey', weakKey, exercise };
  }
  if (last.exercise.type === 'scale') {
    const { key, mode } = last.exercise.params;
    const exercise = defaultExercise('random', settings, { key, mode, seed });
    return { reason: 'afterScale', exercise };
  }
  return { reason: 'warmUp', exercise: defaultExercise('scale', settings) };
}
