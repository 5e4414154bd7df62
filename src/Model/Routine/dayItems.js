import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { kindOf } from '../Exercises/kinds.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';

/**
 * One thing to do on a day.
 *
 * @typedef {object} Item
 * @property {'strings'|'homework'|'step'|'drill'|'review'|'random'|'easy'} role
 * @property {string} key The same whenever the day is worked out again.
 * @property {?object} exercise Null for the open strings.
 * @property {string} [identity] The exercise's.
 * @property {number} seconds How long it should take, with the card after it.
 * @property {boolean} [isRepeat] It follows a poor run.
 */

/** The time on the card between two exercises, to read it and lift the bow. */
export const HAND_OVER_SECONDS = 7;

const COUNT_IN_BEATS = 4;
const SECONDS_A_STRING = 7;
const SECONDS_A_WAITING_NOTE = 2;

function playingSeconds(exercise) {
  const { instrument, params } = exercise;
  const line = kindOf(exercise).line(params, instrument);
  if (params.pacing === 'waiting') {
    return line.length * SECONDS_A_WAITING_NOTE;
  }
  const beats = line.reduce((sum, { duration = 1 }) => sum + duration, 0);
  return ((COUNT_IN_BEATS + beats) * 60) / params.bpm;
}

export function stringsItem(instrument) {
  const seconds = INSTRUMENTS[instrument].strings.length * SECONDS_A_STRING;
  return { role: 'strings', key: 'strings', exercise: null, seconds };
}

export function exerciseItem(role, exercise, key = role) {
  const seconds = playingSeconds(exercise) + HAND_OVER_SECONDS;
  return { role, key, exercise, identity: exerciseIdentity(exercise), seconds };
}

export function secondsOf(items) {
  return items.reduce((sum, { seconds }) => sum + seconds, 0);
}

/**
 * Whether there is time for an item: for half of it, or for all of one in Wait
 * for me, which takes as long as the player needs.
 */
export function fitsIn(secondsLeft, { exercise, seconds }) {
  const share = exercise.params.pacing === 'waiting' ? 1 : 1 / 2;
  return secondsLeft > share * seconds;
}
