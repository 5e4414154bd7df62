import { slot } from '../createTrace.js';
import { createAttempts } from './createAttempts.js';
import { createPreviousWatch } from './createPreviousWatch.js';
import { meanDb, soundsIn } from './frames.js';
import { holdOf } from './holdOf.js';
import {
  firstLanding,
  isPlayers,
  LANDING_FRAMES,
  landingOf,
} from './landings.js';

// A player may begin a note 200 ms before it is asked for.
const EARLY_FRAMES = 10;
// What came this far below the present level, on its pitch, was a false start.
const FALSE_START_DB = 14;
// A sound this far below the player's notes must last 700 ms to pass.
const SOFT_DB = 15;
const SOFT_FRAMES = 35;
// No bow stroke is shorter.
const SHORTEST_STROKE_MS = 250;

/**
 * Listens for one note, from when it is asked for until it is closed.
 *
 * @param {object} hearing The listener's `trace` and `tones`, and the
 *   `background`.
 * @param {import('./createPreviousWatch.js').Previous} [previous]
 */
export function createAwaitedNote(hearing, target, previous, toleranceCents) {
  const { trace, background } = hearing;
  const attempts = createAttempts(trace, land);
  const isPrevious = createPreviousWatch(hearing, previous, target);
  const playerDb = previous?.playerDb ?? -Infinity;
  const landings = [];
  // The player's last attempt, and its level if it was held in tune.
  let latest = null;
  let heldDb = null;

  function land(attempt) {
    if (attempt.landing || attempt.isPrevious) {
      return;
    }
    const frames = attempt.frames.slice(-LANDING_FRAMES);
    const landing = landingOf(trace, frames, target);
    if (landing && !background.explains(landing.sustain.cents, landing.db)) {
      attempt.landing = landing;
      landings.push(landing);
    }
  }

  function dropFalseStart(attempt, n) {
    const floorDb = trace.db[slot(n)] - FALSE_START_DB;
    if (attempt.landing?.db < floorDb) {
      attempt.landing = null;
    }
    while (!attempt.landing && trace.db[slot(attempt.frames[0])] < floorDb) {
      attempt.frames.shift();
    }
  }

  function isHeld(attempt) {
    const frames = holdOf(trace, attempt, target, toleranceCents);
    if (!frames || !soundsIn(trace, frames).some(isPlayers)) {
      return false;
    }
    const db = meanDb(trace, frames);
    if (db < playerDb - SOFT_DB && attempt.frames.length < SOFT_FRAMES) {
      return false;
    }
    land(attempt);
    heldDb = attempt.landing ? db : null;
    return heldDb !== null;
  }

  /**
   * Takes frame `n`.
   * @returns {?('previous'|'trying'|'held')} Null if it is nobody's note.
   */
  function hear(n) {
    const at = slot(n);
    const mayBegin = !background.explains(trace.cents[at], trace.db[at]);
    const attempt = attempts.add(n, mayBegin);
    if (!attempt) {
      return null;
    }
    attempt.isPrevious = isPrevious(attempt, n);
    if (attempt.isPrevious) {
      return 'previous';
    }
    dropFalseStart(attempt, n);
    if (n - attempt.frames[0] + 1 >= LANDING_FRAMES) {
      land(attempt);
    }
    const isPassed = isHeld(attempt);
    if (isPassed || attempt.landing?.sounds.some(isPlayers)) {
      latest = attempt;
    }
    return isPassed ? 'held' : 'trying';
  }

  /** @returns The first `landing`, if any, and this note as the `previous`. */
  function close() {
    attempts.closeAll();
    const landing =
      firstLanding(landings, heldDb ?? playerDb) ??
      (heldDb === null ? null : latest.landing);
    const strokeMs = latest ? trace.centreOf(latest.frames[0]) : -Infinity;
    const db = landing?.db ?? playerDb;
    return {
      landing,
      previous: {
        targetCents: target.targetCents,
        cents: latest?.cents ?? landing?.sustain.cents ?? target.targetCents,
        untilMs: Math.max(
          trace.timeOf(trace.count - 1 - EARLY_FRAMES),
          strokeMs + SHORTEST_STROKE_MS,
        ),
        playerDb: Number.isFinite(playerDb) ? (playerDb + db) / 2 : db,
      },
    };
  }

  for (let n = Math.max(0, trace.count - EARLY_FRAMES); n < trace.count; n++) {
    hear(n);
  }
  return { hear, close };
}
