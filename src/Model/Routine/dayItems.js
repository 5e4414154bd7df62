import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { kindOf } from '../Exercises/kinds.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { meanBy, sumOf } from '../numbers.js';
import { isGood } from './grades.js';

/**
 * One thing to do on a day.
 *
 * @typedef {object} Item
 * @property {'strings'|'homework'|'step'|'drill'|'review'|'random'|'easy'} role
 * @property {string} key The same whenever the day is worked out again.
 * @property {?object} exercise Null for the open strings.
 * @property {string} [identity] The exercise's.
 * @property {number} seconds How long it should take, with the card after it.
 * @property {boolean} [isOpening] Every day has time for it.
 * @property {boolean} [isRepeat] It follows a poor run.
 * @property {boolean} [isOwed] It is a repeat that no lack of time drops.
 */

/** The time on the card between two exercises, to read it and lift the bow. */
export const HAND_OVER_SECONDS = 7;

/** A slow player takes up to so many times as long in Wait for me. */
export const SLOWEST_PACE = 2;

// The share of its minutes by which a repeat may lengthen a day that goes well.
const OVERRUN = 0.17;
// A player with no good run is taken to lose so much on each open string.
const SECONDS_LOST_A_STRING = 11;
// A run and its slower repeat, in lengths of the run.
const WITH_REPEAT = 2.2;

const COUNT_IN_BEATS = 4;
const SECONDS_A_STRING = 7;
const SECONDS_A_WAITING_NOTE = 2;

/** The beats of each note. Even random notes are known without making them. */
function durationsOf(exercise) {
  const { type, instrument, params } = exercise;
  return type === 'random' && params.rhythm !== 'mixed'
    ? Array(params.count).fill(1)
    : kindOf(exercise)
        .line(params, instrument)
        .map(({ duration = 1 }) => duration);
}

/** How long an exercise should take, without the card after it. */
export function playingSeconds(exercise) {
  const { pacing, bpm } = exercise.params;
  const durations = durationsOf(exercise);
  if (pacing === 'waiting') {
    return durations.length * SECONDS_A_WAITING_NOTE;
  }
  return ((COUNT_IN_BEATS + sumOf(durations)) * 60) / bpm;
}

export function stringsItem(instrument) {
  const seconds = INSTRUMENTS[instrument].strings.length * SECONDS_A_STRING;
  return { role: 'strings', key: 'strings', exercise: null, seconds };
}

export function exerciseItem(role, exercise, key = role) {
  const seconds = playingSeconds(exercise) + HAND_OVER_SECONDS;
  return { role, key, exercise, identity: exerciseIdentity(exercise), seconds };
}

/** Whether an item or a run is in Wait for me. */
export function isWaiting({ exercise }) {
  return exercise?.params.pacing === 'waiting';
}

export function secondsOf(items) {
  return sumOf(items, ({ seconds }) => seconds);
}

/** The seconds by which a repeat may outlast the minutes, after some runs. */
export function overrunAfter(runs, { instrument, minutes }) {
  const good = meanBy(runs, (run) => Number(isGood(run))) ?? 1;
  const lost = INSTRUMENTS[instrument].strings.length * SECONDS_LOST_A_STRING;
  return OVERRUN * 60 * minutes - (1 - good) * lost;
}

/**
 * Whether there is time for an item. One in Wait for me takes as long as the
 * player needs, so all of it must fit. Of one in time half must, and its
 * repeat must end within the overrun.
 */
export function fitsIn(secondsLeft, item, overrun) {
  return isWaiting(item)
    ? secondsLeft > item.seconds
    : secondsLeft > item.seconds / 2 &&
        secondsLeft + overrun > WITH_REPEAT * item.seconds;
}
