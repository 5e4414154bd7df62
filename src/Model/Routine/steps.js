import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { FIRST_POSITION } from '../Instruments/positions.js';
import { PATHS } from './paths.js';

/**
 * @typedef {object} Step
 * @property {string} id Its text in paths.js.
 * @property {number} index Its place on the path, from 0.
 * @property {string} level The level that it belongs to.
 * @property {boolean} hasTwin Another step is the same in another octave.
 * @property {object} exercise The scale in time, without a tempo.
 * @property {string} identity Sessions stored under it count for the step.
 */

function paramsOf(text) {
  const [start, mode, octaves, ...more] = text.split(' ');
  const { position, ...variant } = Object.fromEntries(
    more.map((choice) => choice.split('=')),
  );
  return {
    key: start.slice(0, -1),
    startOctave: Number(start.slice(-1)),
    mode,
    octaves: Number(octaves),
    position: Number(position ?? FIRST_POSITION),
    direction: 'upDown',
    pacing: 'timed',
    ...variant,
  };
}

/** @returns {Step[]} An instrument's path. */
export function stepsOf(instrument) {
  const steps = Object.entries(PATHS[instrument]).flatMap(([level, ids]) =>
    ids.map((id) => ({ id, level })),
  );
  const names = steps.map(({ id }) => id.replace(/\d/, ''));
  return steps.map((step, index) => {
    const hasTwin = names.filter((name) => name === names[index]).length > 1;
    const exercise = { type: 'scale', instrument, params: paramsOf(step.id) };
    return {
      ...step,
      index,
      hasTwin,
      exercise,
      identity: exerciseIdentity(exercise),
    };
  });
}
