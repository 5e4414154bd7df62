import { isAllowed, LIMITS } from '../Settings/limits.js';

/**
 * @typedef {object} Output Where the app's sound goes.
 * @property {'speaker'|'wired'|'bluetooth'|'other'} kind
 * @property {number} latencyMs The delay as the system reports it, or a guess.
 */

// A measurement of a very short delay can fall this far below zero.
const SCATTER_MS = 25;

/** A measured delay as Settings holds it, or null if it is out of range. */
export function storableDelay(ms) {
  const whole = Math.round(ms < -SCATTER_MS ? ms : Math.max(0, ms));
  return isAllowed(whole, LIMITS.audioDelayMs) ? whole : null;
}

/**
 * Chooses the delay for each leg of one session, for when its count-in goes
 * unheard: the one heard earlier in the session, or the one kept for that kind
 * of output, or the system's.
 *
 * @param {object} kept Delays in ms, by kind of output.
 * @param {(delays: object) => void} onKeep Gets a delay to add to them.
 */
export function createSessionDelays(kept, onKeep) {
  const known = { ...kept };
  const used = new Set();

  /** @returns The delay's options of `createTimedRun`. */
  function forLeg({ kind, latencyMs }) {
    used.add(kind);
    return {
      storedDelayMs: known[kind] ?? latencyMs,
      onDelayMeasured(ms) {
        const isFirst = known[kind] === undefined;
        known[kind] = ms;
        // Another output that can be heard may be headphones the next time.
        if (isFirst && kind === 'speaker' && storableDelay(ms) !== null) {
          onKeep({ speaker: storableDelay(ms) });
        }
      },
    };
  }

  /** Whether no leg rested on the system's figure alone. Null with no leg. */
  function isMeasured() {
    return used.size === 0 ? null : [...used].every((kind) => kind in known);
  }

  return { forLeg, isMeasured };
}
