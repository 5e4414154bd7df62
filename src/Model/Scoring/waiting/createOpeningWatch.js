import { slot } from '../createTrace.js';

// The window is filling until this frame, and a microphone may open on zeros.
const FILLING_FRAMES = 2;
const ZEROS_DB = -100;
// For 300 ms, a sound was there first unless the room had been this much quieter.
const OPENING_FRAMES = 15;
const OPENING_DB = 25;
// A faint one may take a second to get a pitch, but it never jumps in level.
const FAINT_FRAMES = 50;
const FAINT_DB = 12;
const JUMP_DB = 5;
const JUMP_FRAMES = 4;
// One that was taken for an appliance gets its pitch at any time, with a level
// that has stayed within this much for 600 ms.
const EVEN_DB = 4;
const EVEN_FRAMES = 30;

/** Whether the pitch in frame `n` comes out of a sound that had long been there. */
function emergesAt(trace, n) {
  const db = trace.db[slot(n)];
  for (let k = n - 1; k >= n - EVEN_FRAMES; k--) {
    const at = slot(k);
    if (
      Math.abs(trace.db[at] - db) > EVEN_DB ||
      !Number.isNaN(trace.cents[at])
    ) {
      return false;
    }
  }
  return true;
}

/**
 * @returns {function(number): boolean} Takes each frame in turn, and says
 *   whether its sound was there before the player could have begun it.
 */
export function createOpeningWatch(trace) {
  let quietestDb = 0;
  let hasJumped = false;

  return function wasThereFirst(n) {
    const db = trace.db[slot(n)];
    if (n >= FILLING_FRAMES && db > ZEROS_DB) {
      quietestDb = Math.min(quietestDb, db);
    }
    if (n < OPENING_FRAMES) {
      return db < quietestDb + OPENING_DB;
    }
    hasJumped ||= db > trace.db[slot(n - JUMP_FRAMES)] + JUMP_DB;
    const isPitched = !Number.isNaN(trace.cents[slot(n)]);
    return (
      (n < FAINT_FRAMES && !hasJumped && db < quietestDb + FAINT_DB) ||
      (isPitched && emergesAt(trace, n))
    );
  };
}
