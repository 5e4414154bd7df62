import { foldCents } from '../../Music/frequency.js';
import { slot } from '../createTrace.js';

// A sound was there first if its pitch is heard by this frame, and no frame
// before it was much quieter.
const OPENING_FRAMES = 15;
const QUIETER_DB = 25;
// The window is filling until this frame, and a microphone may open on zeros.
const FILLING_FRAMES = 2;
const ZEROS_DB = -100;
// Anything louder is a player who began early.
const LOUDEST_DB = -30;
const SAME_CENTS = 30;
// On the same pitch, the player is this much louder.
const OVER_DB = 5;
// It has stopped once the whole room is this much quieter.
const STOPPED_DB = 12;
const MEAN_FRAMES = 25;

/**
 * Follows a soft pitch that already sounds when the microphone opens, such as a
 * teacher's drone. Call `update` after each frame.
 */
export function createBackground(trace) {
  let quietestDb = 0;
  let sound = null;

  function hasPitch(cents) {
    return (
      sound !== null && Math.abs(foldCents(cents - sound.cents)) < SAME_CENTS
    );
  }

  /** Whether a pitch at this level is no more than the background. */
  function explains(cents, db) {
    return hasPitch(cents) && db < sound.db + OVER_DB;
  }

  function learn(n, cents, db) {
    if (n >= FILLING_FRAMES && db > ZEROS_DB) {
      quietestDb = Math.min(quietestDb, db);
    }
    if (!Number.isNaN(cents)) {
      const isBackground = db < LOUDEST_DB && db - quietestDb < QUIETER_DB;
      sound = isBackground ? { cents, db } : null;
    }
  }

  function update() {
    const n = trace.count - 1;
    const cents = trace.cents[slot(n)];
    const db = trace.db[slot(n)];
    if (n < OPENING_FRAMES) {
      learn(n, cents, db);
    } else if (db < sound?.db - STOPPED_DB) {
      sound = null;
    } else if (explains(cents, db)) {
      sound.db += (db - sound.db) / MEAN_FRAMES;
    }
  }

  /** Whether frame `n` holds no more than the background. */
  function has(n) {
    return explains(trace.cents[slot(n)], trace.db[slot(n)]);
  }

  return { update, explains, has };
}
