// A plucked note is loudest at its start, and then fades under whatever else
// sounds. So it is known by its start, and passed by the last that was heard.
import { slot } from '../createTrace.js';
import { countNear, halvesOf, hasAttack, meanDb } from './frames.js';

// A pluck is heard for 160 ms. It peaks within 120 ms, and then falls.
const FEWEST_FRAMES = 7;
const PEAK_FRAMES = 6;
const FALL_DB = 2;
// A fret keeps a pitch this steady for this many frames, and a voice doesn't.
const STEADY_CENTS = 6;
const STEADY_FRAMES = 12;
// A note is covered once it has gone unheard for 100 ms, unless the room has
// become this much quieter, as it does when the string is damped.
const COVERED_FRAMES = 5;
const DAMPED_DB = 5;
// So many last frames show where a note has got to.
const LAST_FRAMES = 4;

/** Whether frames of one pitch begin with an attack, and then fade. */
export function isPluck(trace, frames) {
  const [first] = frames;
  return (
    frames.length >= FEWEST_FRAMES &&
    hasAttack(trace, first) &&
    meanDb(trace, frames.slice(-LAST_FRAMES)) <
      trace.loudest(first, first + PEAK_FRAMES) - FALL_DB
  );
}

/**
 * Whether they are also too steady for a word. Talk cuts a note into Sounds
 * that are each too brief to prove a string, so this weighs them together.
 */
export function isSurePluck(trace, frames) {
  return (
    isPluck(trace, frames) &&
    countNear(trace, frames, STEADY_CENTS) >= STEADY_FRAMES
  );
}

/**
 * A plucked Attempt's last frames, if they were in tune and frame `n` shows
 * that another sound has covered it. Otherwise null.
 */
export function coveredHoldOf(trace, { frames, last }, n, target, rules) {
  const isCovered =
    n - last === COVERED_FRAMES &&
    trace.db[slot(n)] > trace.db[slot(last)] - DAMPED_DB;
  if (!isCovered || !isPluck(trace, frames)) {
    return null;
  }
  const held = frames.slice(-LAST_FRAMES);
  const isInTune = halvesOf(trace, held, target.targetCents).every(
    (offset) => Math.abs(offset) <= rules.toleranceCents,
  );
  return isInTune ? held : null;
}
