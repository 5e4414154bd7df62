import { sumOf } from '../numbers.js';
import {
  fitsIn,
  HAND_OVER_SECONDS,
  isWaiting,
  overrunAfter,
  playingSeconds,
  secondsOf,
  SLOWEST_PACE,
} from './dayItems.js';
import { isEasy } from './easyNotes.js';

// To end on an easy exercise, a day may fall short by this share.
const SHORTFALL = 0.2;

function mustStay({ role, isDone, isOwed, isOpening }) {
  return isDone || isOwed || isOpening || role === 'easy';
}

/**
 * Lengthens what is left in Wait for me, if it has been taking longer today.
 * The open strings are not timed, so they are taken to have been as slow.
 */
function atOwnPace(items, runs) {
  const waited = runs.filter(isWaiting);
  const taken = sumOf(waited, ({ durationSec }) => durationSec);
  const planned = sumOf(waited, ({ exercise }) => playingSeconds(exercise));
  const pace = taken > planned ? Math.min(taken / planned, SLOWEST_PACE) : 1;
  return items.map((item) =>
    item.role === 'strings' || (isWaiting(item) && !item.isDone)
      ? {
          ...item,
          seconds:
            HAND_OVER_SECONDS + pace * (item.seconds - HAND_OVER_SECONDS),
        }
      : item,
  );
}

/** Drops what the minutes no longer hold. */
export function withinMinutes(wanted, { runs, minutes }, { instrument }) {
  const items = atOwnPace(wanted, runs);
  const overrun = overrunAfter(runs, { instrument, minutes });
  let left = 60 * minutes - secondsOf(items.filter(mustStay));
  const last = runs[runs.length - 1];
  const isAfterEasy = last && isEasy(last.exercise);
  if (isAfterEasy && left < SHORTFALL * 60 * minutes) {
    return items.filter(mustStay);
  }
  return items.filter((item) => {
    if (mustStay(item)) {
      return true;
    }
    const fits = !(isAfterEasy && item.isRepeat) && fitsIn(left, item, overrun);
    left -= fits ? item.seconds : 0;
    return fits;
  });
}
