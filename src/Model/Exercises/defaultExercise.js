import { kindOf } from './kinds.js';

/**
 * The exercise that a setup screen first offers to a player.
 *
 * @param {'scale'|'random'} type
 * @param {{instrument: string, level: string, defaultBpm: number}} settings
 * @param {object} [choices] Parameters to have instead, as far as possible.
 */
export function defaultExercise(type, settings, choices) {
  return kindOf({ type }).setup(settings, choices).exercise;
}
