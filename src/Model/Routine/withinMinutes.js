import { sumOf } from '../numbers.js';
import {
  fitsIn,
  HAND_OVER_SECONDS,
  isWaiting,
  playingSeconds,
  secondsOf,
  SLOWEST_PACE,
} from './dayItems.js';
import { isGood, isPoor } from './grades.js';

function mustStay({ role, isDone, isOwed, isOpening }) {
  return isDone || isOwed || isOpening || role === 'easy';
}

/** Lengthens what is left in Wait for me, if it has been taking longer today. */
function atOwnPace(items, runs) {
  const waited = runs.filter(isWaiting);
  const taken = sumOf(waited, ({ durationSec }) => durationSec);
  const planned = sumOf(waited, ({ exercise }) => playingSeconds(exercise));
  const pace = taken > planned ? Math.min(taken / planned, SLOWEST_PACE) : 1;
  return items.map((item) =>
    isWaiting(item) && !item.isDone
      ? {
          ...item,
          seconds:
            HAND_OVER_SECONDS + pace * (item.seconds - HAND_OVER_SECONDS),
        }
      : item,
  );
}

/**
 * Drops what the minutes no longer hold. On a day that is going badly,
 * nothing in time is begun without room for its repeat.
 */
export function withinMinutes(wanted, { runs, minutes }) {
  const items = atOwnPace(wanted, runs);
  const expectsRepeat =
    runs.some(isPoor) || runs.filter(isGood).length < runs.length / 2;
  let left = 60 * minutes - secondsOf(items.filter(mustStay));
  return items.filter((item) => {
    if (mustStay(item)) {
      return true;
    }
    const fits =
      expectsRepeat && !isWaiting(item)
        ? left > 2 * item.seconds
        : fitsIn(left, item);
    left -= fits ? item.seconds : 0;
    return fits;
  });
}
