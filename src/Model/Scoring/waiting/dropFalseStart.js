import { slot } from '../createTrace.js';
import { hasAttack } from './frames.js';
import { isPlayedLanding } from './landings.js';

// What came this far below the present level was a brush of the string.
const BRUSH_DB = 14;
// A sound that ended with lower log odds of being a string was talk.
const TALK_ODDS = -1;

/**
 * Forgets whatever had an Attempt's pitch before the player really began: a
 * word, the background or a brushed string. Frame `n` is its newest.
 *
 * @param {object} [pluck] The latest Pluck.
 */
export function dropFalseStart({ trace, background }, attempt, n, pluck) {
  const { landing, frames } = attempt;
  if (frames[0] < pluck?.first && !hasAttack(trace, frames[0])) {
    attempt.frames = frames.filter((k) => k >= pluck.first);
    attempt.landing = null;
    return;
  }
  const before = frames[frames.length - 2] ?? n;
  const sound = trace.sound[slot(before)];
  const wasTalk = sound !== trace.sound[slot(n)] && sound.odds < TALK_ODDS;
  const floorDb = trace.db[slot(n)] - BRUSH_DB;
  const isTalkLanding = wasTalk && landing && !isPlayedLanding(landing);
  if (landing && !isTalkLanding && landing.db >= floorDb) {
    return;
  }
  attempt.landing = null;
  if (wasTalk || (background.has(before) && !background.has(n))) {
    attempt.frames = [n];
  }
  while (trace.db[slot(attempt.frames[0])] < floorDb) {
    attempt.frames.shift();
  }
}
