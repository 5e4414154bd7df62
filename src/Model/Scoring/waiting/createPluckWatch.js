import { foldCents } from '../../Music/frequency.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { createPluck } from './createPluck.js';
import { NEAR_CENTS } from './landings.js';

// An attack rises this much within 60 ms.
const RISE_DB = 5;
const RISE_FRAMES = 3;
// Any sound rises as the microphone opens.
const OPENING_FRAMES = 10;
// It was a pluck if the detector comes near the target for 60 ms within 800 ms.
const NOTICED_FRAMES = 3;
const LATEST_FRAMES = 40;
// Words may come before a pluck or after it, so several are followed.
const MOST_PLUCKS = 3;

/** Finds the Plucks near the target, and keeps them up to date. */
export function createPluckWatch(hearing, target, rules) {
  const { trace } = hearing;
  const plucks = [];
  let attack = null;

  function risesAt(n) {
    return trace.db[slot(n)] > trace.db[slot(n - RISE_FRAMES)] + RISE_DB;
  }

  function isTry({ frames, cents }, n) {
    return (
      n - attack < LATEST_FRAMES &&
      frames[frames.length - NOTICED_FRAMES] >= attack &&
      centsApart(cents, target.targetCents) < NEAR_CENTS
    );
  }

  /**
   * Takes frame `n`, and the Attempt at the target that it joined, if any.
   * @returns {Pluck[]} The latest last.
   */
  return function watch(n, attempt) {
    if (n > OPENING_FRAMES && risesAt(n) && !risesAt(n - 1)) {
      attack = n;
    }
    if (attack !== null && attempt && isTry(attempt, n)) {
      const { targetCents } = target;
      const near = targetCents + foldCents(attempt.cents - targetCents) / 2;
      plucks.push(createPluck(hearing, attack, near, target, rules));
      plucks.splice(0, plucks.length - MOST_PLUCKS);
      attack = null;
    }
    plucks.forEach((pluck) => pluck.follow(n));
    return plucks;
  };
}
