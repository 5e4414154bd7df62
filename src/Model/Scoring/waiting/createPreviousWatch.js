import { foldCents } from '../../Music/frequency.js';
import { candidatesOf, doubtAs } from '../candidates.js';
import { isWrongNote } from '../verdict.js';

const { abs } = Math;

// A finger that has moved this far toward the next semitone is trying for it.
const STEP_CENTS = 20;
const SEMITONE_CENTS = 100;
// The note before may drift, more slowly than a finger steps.
const DRIFT_FRAMES = 40;
// A new stroke is weighed between these ages, on every third frame.
const YOUNGEST_STROKE_FRAMES = 10;
const OLDEST_STROKE_FRAMES = 25;
const WEIGH_EVERY = 3;
// With more doubt than this, a repeated note is the last one still sounding.
const MAX_DOUBT = 2;

/**
 * The note before the awaited one.
 *
 * @typedef {object} Previous
 * @property {number} targetCents
 * @property {number} cents Where the player last had it.
 * @property {number} untilMs A stroke that began by this time belongs to it.
 * @property {number} [playerDb] The level of the player's notes so far.
 */

function distance(a, b) {
  return abs(foldCents(a - b));
}

function isSameNote(a, b) {
  return !isWrongNote(distance(a, b));
}

/**
 * Tells the note before, held or bowed again, from a try at the target.
 *
 * @param {?Previous} previous
 * @returns {function(object, number): boolean} Takes an Attempt and its newest
 *   frame. It takes the previous note's frames out of the attempt.
 */
export function createPreviousWatch({ trace, tones }, previous, target) {
  if (!previous) {
    return () => false;
  }
  const { targetCents } = target;
  let lastCents = previous.cents;
  let needsStroke = isSameNote(previous.targetCents, targetCents);

  function hasPreviousPitch(cents) {
    if (isSameNote(cents, targetCents)) {
      return false;
    }
    return distance(cents, targetCents) < SEMITONE_CENTS - STEP_CENTS
      ? distance(cents, lastCents) < STEP_CENTS
      : isSameNote(cents, lastCents) || isSameNote(cents, previous.targetCents);
  }

  function newStrokeAt(n) {
    const from = tones.findIndex(
      ({ first, onsetMs }) =>
        onsetMs > previous.untilMs && n - first < OLDEST_STROKE_FRAMES,
    );
    return (from < 0 ? [] : candidatesOf(trace, tones, from)).find(
      (candidate) =>
        n - candidate.first >= YOUNGEST_STROKE_FRAMES &&
        isSameNote(candidate.cents, lastCents) &&
        doubtAs(target, candidate) <= MAX_DOUBT,
    );
  }

  return function isPrevious(attempt, n) {
    if (needsStroke && isSameNote(attempt.cents, lastCents)) {
      const stroke = n % WEIGH_EVERY === 0 && newStrokeAt(n);
      if (stroke) {
        needsStroke = false;
        attempt.frames = attempt.frames.filter((k) => k >= stroke.first);
      }
      return needsStroke;
    }
    if (!hasPreviousPitch(attempt.cents)) {
      return false;
    }
    if (isSameNote(attempt.cents, lastCents)) {
      lastCents += foldCents(attempt.cents - lastCents) / DRIFT_FRAMES;
    }
    attempt.frames = [n];
    return true;
  };
}
