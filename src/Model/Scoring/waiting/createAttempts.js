import { foldCents } from '../../Music/frequency.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';

const { max, min } = Math;

// A frame joins the attempt whose pitch is this near, which holds a vibrato.
const SAME_CENTS = 60;
// That pitch follows the last 200 ms, so a finger may slide.
const MEAN_FRAMES = 10;
// An attempt outlives a bow stop, a touched string or a word of 400 ms.
const GAP_FRAMES = 20;
// What falls this far below a level that fades as a string does is the room.
const RELEASE_DB = 10;
const FADE_DB = 0.7;
// An attempt keeps four seconds of frames.
const KEPT_FRAMES = 200;

/**
 * One pitch that the player may be trying, in any octave. Several can be open
 * at once, so that another sound can interrupt a note without ending it.
 *
 * @typedef {object} Attempt
 * @property {number[]} frames Those that have its pitch, oldest first.
 * @property {number} cents Its pitch lately, as in the trace.
 * @property {boolean} [isPrevious] Whether it is the note before.
 * @property {?object} [landing] Its Landing, once that is measured.
 */

/**
 * Sorts a trace's frames into Attempts.
 *
 * @param {function(Attempt)} onClose Gets each attempt that has fallen silent.
 */
export function createAttempts(trace, onClose) {
  let open = [];

  function close(isOver) {
    open.filter(isOver).forEach(onClose);
    open = open.filter((attempt) => !isOver(attempt));
  }

  function nearestTo(cents) {
    let nearest = null;
    let least = SAME_CENTS;
    for (const attempt of open) {
      const distance = centsApart(cents, attempt.cents);
      if (distance < least) {
        least = distance;
        nearest = attempt;
      }
    }
    return nearest;
  }

  function extend(attempt, n, cents) {
    const db = trace.db[slot(n)];
    const heldDb = attempt.topDb - FADE_DB * (n - attempt.last);
    if (db < heldDb - RELEASE_DB) {
      return null;
    }
    attempt.topDb = max(db, heldDb);
    attempt.last = n;
    attempt.count += 1;
    attempt.cents +=
      foldCents(cents - attempt.cents) / min(attempt.count, MEAN_FRAMES);
    if (attempt.frames.push(n) > KEPT_FRAMES) {
      attempt.frames.shift();
    }
    return attempt;
  }

  return {
    /**
     * @param {boolean} mayBegin Whether the frame may open an attempt.
     * @returns {?Attempt} The one that frame `n` has joined.
     */
    add(n, mayBegin) {
      close(({ last }) => n - last > GAP_FRAMES);
      const cents = trace.cents[slot(n)];
      let attempt = nearestTo(cents);
      if (!attempt && mayBegin && !Number.isNaN(cents)) {
        const topDb = -Infinity;
        attempt = { frames: [], last: n, count: 0, cents, topDb };
        open.push(attempt);
      }
      return attempt && extend(attempt, n, cents);
    },

    closeAll: () => close(() => true),
  };
}
