import { isPlayed } from '../../Pitch/createSoundFinder.js';
import { centsApart } from '../samePitch.js';
import { createAttempts } from './createAttempts.js';
import { createPluckWatch } from './createPluckWatch.js';
import { createPreviousWatch } from './createPreviousWatch.js';
import { dropFalseStart } from './dropFalseStart.js';
import { hasAttack, meanDb, soundsIn } from './frames.js';
import { holdOf } from './holdOf.js';
import {
  firstLanding,
  isPlayedLanding,
  LANDING_FRAMES,
  landingOf,
} from './landings.js';

/** A player may begin a note 200 ms before it is asked for. */
export const EARLY_FRAMES = 10;
// A sound this far below the player's notes must last 700 ms to pass.
const SOFT_DB = 15;
const SOFT_FRAMES = 35;
// On the guitar, one this far below with no attack is the last note fading.
const FADED_DB = 6;
// A landing belongs to a pluck that began within 100 ms of it.
const SAME_START_FRAMES = 5;
// A pitch within a whole tone of the target is a try at it.
const NEIGHBOUR_CENTS = 250;

/**
 * Listens for one note, from when it is asked for until it is closed.
 *
 * @param {object} hearing The listener's `trace` and `tones`, the `background`,
 *   the `recording` and the `referenceHz`.
 * @param {import('./createPreviousWatch.js').Previous} [previous]
 * @param {{toleranceCents: number, isPlucked: boolean}} rules
 */
export function createAwaitedNote(hearing, target, previous, rules) {
  const { trace, background } = hearing;
  const attempts = createAttempts(trace, land);
  const isPrevious = createPreviousWatch(hearing, previous, target);
  const watchPlucks = createPluckWatch(hearing, target, rules);
  const playerDb = previous?.playerDb ?? -Infinity;
  const landings = new Set();
  // The player's last attempt, and where it was held in tune: from which frame,
  // how loud, and after what landing.
  let latest = null;
  let held = null;

  const isPlayers = ({ sustain, db }) =>
    !background.explains(sustain.cents, db);

  /**
   * A soft wrong note that is held for long comes to be taken for a drone. It
   * still counts if it is near the target, or began cleanly and can be weighed
   * against the player's level.
   */
  const outlivesSkip = (landing) =>
    isPlayers(landing) ||
    (Number.isFinite(playerDb) && !landing.mayBeEcho) ||
    centsApart(landing.sustain.cents, target.targetCents) < NEIGHBOUR_CENTS;

  function land(attempt) {
    if (attempt.landing || attempt.isPrevious) {
      return;
    }
    const frames = attempt.frames.slice(-LANDING_FRAMES);
    const landing = landingOf(hearing, frames, target, rules);
    if (landing && isPlayers(landing)) {
      attempt.landing = landing;
      landings.add(landing);
    }
  }

  /** Whether an attempt is the player's, by the frames in which it is in tune. */
  function mayPass({ landing, frames }, inTune) {
    const db = meanDb(trace, inTune);
    const isTooSoft = db < playerDb - SOFT_DB && frames.length < SOFT_FRAMES;
    const isFaded =
      rules.isPlucked &&
      (landing?.db ?? db) < playerDb - FADED_DB &&
      !hasAttack(trace, frames[0]);
    return soundsIn(trace, inTune).some(isPlayed) && !isTooSoft && !isFaded;
  }

  /** @param {?object} pluck The latest Pluck. */
  function hearAttempt(attempt, n, pluck) {
    dropFalseStart(hearing, attempt, n, pluck);
    if (background.has(n)) {
      return;
    }
    // As a pluck fades into a drone, the detector comes to read the drone.
    const isDrowned =
      pluck?.isInTune === false &&
      (pluck.landing ?? attempt.landing) &&
      background.hasDrone();
    const inTune =
      !isDrowned && !pluck?.isOut && holdOf(hearing, attempt, target, rules);
    const isHeld = inTune && mayPass(attempt, inTune);
    if (isHeld || n - attempt.frames[0] + 1 >= LANDING_FRAMES) {
      land(attempt);
    }
    const { landing } = attempt;
    if (landing && isHeld) {
      held = { first: inTune[0], db: meanDb(trace, inTune), landing };
    }
    if (landing && (isHeld || isPlayedLanding(landing))) {
      latest = attempt;
    }
  }

  function hearPluck({ first, isInTune, landing: proven }) {
    const isItsOwn = (each) =>
      Math.abs(each.first - first) < SAME_START_FRAMES && isPlayedLanding(each);
    if (proven && isPlayers(proven)) {
      landings.add(proven);
    }
    const landing = isInTune && [...landings].find(isItsOwn);
    if (landing && landing.db >= playerDb - SOFT_DB) {
      held = { first, db: landing.db, landing };
      latest = null;
    }
  }

  /**
   * Takes frame `n`.
   * @returns {?('previous'|'trying'|'held')} Null if it is nobody's note.
   */
  function hear(n) {
    const attempt = attempts.add(n, !background.has(n));
    const wasBefore = isPrevious(attempt, n);
    if (attempt) {
      attempt.isPrevious = wasBefore;
    }
    const tried = attempt?.isPrevious ? null : attempt;
    const plucks = rules.isPlucked ? watchPlucks(n, tried) : [];
    if (tried) {
      hearAttempt(tried, n, plucks[plucks.length - 1]);
    }
    plucks.forEach(hearPluck);
    return held ? 'held' : attempt && (tried ? 'trying' : 'previous');
  }

  /** Takes the frames from `first` on afresh, until the note is held. */
  function hearFrom(first) {
    attempts.closeAll();
    let heard = null;
    for (let n = Math.max(0, first); n < trace.count && !held; n++) {
      heard = hear(n);
    }
    return heard;
  }

  /** @returns The first `landing`, if any, and this note as the `previous`. */
  function close() {
    attempts.closeAll();
    const landing = held
      ? (firstLanding([...landings], held.db) ?? held.landing)
      : firstLanding([...landings].filter(outlivesSkip), playerDb);
    const db = landing?.db ?? playerDb;
    const isBowed = held && !rules.isPlucked;
    const missedCents = held ? null : landing?.sustain.cents;
    return {
      landing,
      previous: {
        targetCents: target.targetCents,
        cents: latest?.cents ?? missedCents ?? target.targetCents,
        untilMs: trace.timeOf(trace.count - 1 - EARLY_FRAMES),
        bowedMs: isBowed ? trace.centreOf(latest.frames[0]) : undefined,
        playerDb: Number.isFinite(playerDb) ? (playerDb + db) / 2 : db,
      },
    };
  }

  return { hear, hearFrom, close };
}
