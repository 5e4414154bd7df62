import { isPlayed } from '../../Pitch/createSoundFinder.js';
import { createAttempts } from './createAttempts.js';
import { createPreviousWatch } from './createPreviousWatch.js';
import { dropFalseStart } from './dropFalseStart.js';
import { meanDb, soundsIn } from './frames.js';
import { holdOf } from './holdOf.js';
import {
  firstLanding,
  isPlayedLanding,
  LANDING_FRAMES,
  landingOf,
} from './landings.js';
import { coveredHoldOf, isSurePluck } from './plucks.js';

// A player may begin a note 200 ms before it is asked for.
const EARLY_FRAMES = 10;
// A sound this far below the player's notes must last 700 ms to pass.
const SOFT_DB = 15;
const SOFT_FRAMES = 35;
// A drone begins further below them than this. A plucked note only fades there.
const DRONE_DB = 6;
// No bow stroke is shorter.
const SHORTEST_STROKE_MS = 250;

/**
 * Listens for one note, from when it is asked for until it is closed.
 *
 * @param {object} hearing The listener's `trace` and `tones`, and the
 *   `background`.
 * @param {import('./createPreviousWatch.js').Previous} [previous]
 * @param {{toleranceCents: number, isPlucked: boolean}} rules
 */
export function createAwaitedNote(hearing, target, previous, rules) {
  const { trace, background } = hearing;
  const attempts = createAttempts(trace, land);
  const isPrevious = createPreviousWatch(hearing, previous, target);
  const playerDb = previous?.playerDb ?? -Infinity;
  const landings = [];
  // The player's last attempt, and the frames in which it was held in tune.
  let latest = null;
  let held = null;

  function land(attempt) {
    if (attempt.landing || attempt.isPrevious) {
      return;
    }
    const frames = attempt.frames.slice(-LANDING_FRAMES);
    const landing = landingOf(trace, frames, target, rules);
    if (landing && !background.explains(landing.sustain.cents, landing.db)) {
      attempt.landing = landing;
      landings.push(landing);
    }
  }

  function isSureString({ landing, frames }) {
    return rules.isPlucked && (landing?.isString || isSurePluck(trace, frames));
  }

  /** @param {?number[]} frames Those in which the attempt is in tune. */
  function isHeld(attempt, frames) {
    if (!frames) {
      return false;
    }
    const db = meanDb(trace, frames);
    const isUnderPlayer = (attempt.landing?.db ?? db) < playerDb - DRONE_DB;
    const isPlayers = (sound) =>
      isPlayed(sound) && !(sound.isDrone && isUnderPlayer);
    const isTooSoft =
      db < playerDb - SOFT_DB && attempt.frames.length < SOFT_FRAMES;
    const isString =
      soundsIn(trace, frames).some(isPlayers) || isSureString(attempt);
    if (isTooSoft || !isString) {
      return false;
    }
    land(attempt);
    held = attempt.landing ? frames : null;
    return held !== null;
  }

  /** Whether a pluck was in tune as another sound covered it. */
  function passesCovered(n) {
    const passed = attempts
      .all()
      .find(
        (attempt) =>
          !attempt.isPrevious &&
          isHeld(attempt, coveredHoldOf(trace, attempt, n, target, rules)),
      );
    latest = passed ?? latest;
    return passed !== undefined;
  }

  /**
   * Takes frame `n`.
   * @returns {?('previous'|'trying'|'held')} Null if it is nobody's note.
   */
  function hear(n) {
    const attempt = attempts.add(n, !background.has(n));
    if (rules.isPlucked && passesCovered(n)) {
      return 'held';
    }
    if (!attempt) {
      return null;
    }
    attempt.isPrevious = isPrevious(attempt, n);
    if (attempt.isPrevious) {
      return 'previous';
    }
    dropFalseStart(hearing, attempt, n);
    if (n - attempt.frames[0] + 1 >= LANDING_FRAMES) {
      land(attempt);
    }
    const isPassed = isHeld(attempt, holdOf(trace, attempt, target, rules));
    if (isPassed || (attempt.landing && isPlayedLanding(attempt.landing))) {
      latest = attempt;
    }
    return isPassed ? 'held' : 'trying';
  }

  /** @returns The first `landing`, if any, and this note as the `previous`. */
  function close() {
    attempts.closeAll();
    const landing =
      firstLanding(landings, held ? meanDb(trace, held) : playerDb) ??
      (held && latest.landing);
    const stroke = held ?? latest?.frames;
    const strokeMs = stroke ? trace.centreOf(stroke[0]) : -Infinity;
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
