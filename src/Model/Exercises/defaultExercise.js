import { randomSetup } from './randomSetup.js';
import { scaleSetup } from './scaleSetup.js';

/**
 * The exercise that a setup screen first offers to a player.
 *
 * @param {'scale'|'random'} type
 * @param {{instrument: string, level: string, defaultBpm: number}} settings
 * @param {object} [choices] Parameters to have instead, as far as possible.
 */
export function defaultExercise(type, settings, choices) {
  const setup = type === 'scale' ? scaleSetup : randomSetup;
  return setup(settings, choices).exercise;
}
