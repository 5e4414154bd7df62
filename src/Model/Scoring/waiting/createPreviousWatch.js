import { foldCents } from '../../Music/frequency.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { isWrongNote } from '../verdict.js';
import { isUndertone } from './frames.js';
import { isNewStroke, STROKE_FRAMES } from './newStroke.js';

// A finger that has moved this far, and is this near the next semitone, is trying
// for it.
const STEP_CENTS = 20;
const TRYING_CENTS = 86;
// The note before may drift, more slowly than a finger steps.
const DRIFT_FRAMES = 40;
// A bow that sets off again before a note could be held had only stopped.
const BOW_STOP_MS = 380;

/**
 * The note before the awaited one.
 *
 * @typedef {object} Previous
 * @property {number} targetCents
 * @property {number} cents Where the player last had it.
 * @property {number} untilMs A stroke that began by this time belongs to it.
 * @property {number} [bowedMs] When the bow stroke that passed it began.
 * @property {number} [playerDb] The level of the player's notes so far.
 */

function isSameNote(a, b) {
  return !isWrongNote(centsApart(a, b));
}

/**
 * Tells the note before, held or bowed again, from a try at the target.
 *
 * @param {?Previous} previous
 * @returns {function(?object, number): boolean} Takes the Attempt that a frame
 *   joined, and each frame in turn. It takes the previous note's frames out of
 *   the attempt.
 */
export function createPreviousWatch({ trace, tones }, previous, target) {
  if (!previous) {
    return () => false;
  }
  const { targetCents } = target;
  const { bowedMs = -Infinity } = previous;
  const untilMs = target.leapsOctave
    ? previous.untilMs
    : Math.max(previous.untilMs, bowedMs + BOW_STOP_MS);
  let lastCents = previous.cents;
  let needsStroke = isSameNote(previous.targetCents, targetCents);
  let stroke = null;

  function hasPreviousPitch(cents) {
    if (isSameNote(cents, targetCents)) {
      return false;
    }
    return centsApart(cents, targetCents) < TRYING_CENTS
      ? centsApart(cents, lastCents) < STEP_CENTS
      : isSameNote(cents, lastCents) || isSameNote(cents, previous.targetCents);
  }

  function newStrokeAt(n) {
    return tones.find(
      (tone, i) =>
        n - tone.first === STROKE_FRAMES &&
        tone.onsetMs > untilMs &&
        isSameNote(tone.cents, lastCents) &&
        isNewStroke(trace, tones[i - 1], tone, target),
    );
  }

  return function isPrevious(attempt, n) {
    stroke ||= needsStroke && newStrokeAt(n);
    if (!attempt) {
      return false;
    }
    if (
      needsStroke &&
      !attempt.landing &&
      isSameNote(attempt.cents, lastCents)
    ) {
      if (stroke) {
        needsStroke = false;
        attempt.frames = attempt.frames.filter((k) => k >= stroke.first);
      }
      return needsStroke;
    }
    const isMixed = isUndertone(trace.cents[slot(n)], previous.targetCents);
    if (!isMixed && !hasPreviousPitch(attempt.cents)) {
      return false;
    }
    if (isSameNote(attempt.cents, lastCents)) {
      lastCents += foldCents(attempt.cents - lastCents) / DRIFT_FRAMES;
    }
    attempt.frames = [n];
    return true;
  };
}
