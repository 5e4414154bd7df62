import { foldCents } from '../../Music/frequency.js';
import { candidatesOf, doubtAs } from '../candidates.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { isWrongNote } from '../verdict.js';
import { isUndertone } from './frames.js';

const { max, min } = Math;

// A finger that has moved this far, and is this near the next semitone, is trying
// for it.
const STEP_CENTS = 20;
const TRYING_CENTS = 86;
// The note before may drift, more slowly than a finger steps.
const DRIFT_FRAMES = 40;
// A new stroke is weighed between these ages, on every third frame.
const YOUNGEST_STROKE_FRAMES = 13;
const OLDEST_STROKE_FRAMES = 30;
const WEIGH_EVERY = 3;
// No beat says when a repeated note is due. So a stroke must be nearly beyond
// doubt in a tone that dips all the time, as with vibrato, and less so the
// longer the tone had been even.
const UNEVEN_DOUBT = 1;
const EVEN_DOUBT = 3;
const UNEVEN_FRAMES = 12;
const EVEN_FRAMES = 50;

/**
 * The note before the awaited one.
 *
 * @typedef {object} Previous
 * @property {number} targetCents
 * @property {number} cents Where the player last had it.
 * @property {number} untilMs A stroke that began by this time belongs to it.
 * @property {number} [playerDb] The level of the player's notes so far.
 */

function isSameNote(a, b) {
  return !isWrongNote(centsApart(a, b));
}

/** @param {object} [before] The tone before the candidate. */
function isStroke(candidate, before, target) {
  const share =
    ((before?.count ?? 0) - UNEVEN_FRAMES) / (EVEN_FRAMES - UNEVEN_FRAMES);
  const allowed =
    UNEVEN_DOUBT + (EVEN_DOUBT - UNEVEN_DOUBT) * max(0, min(1, share));
  // A change of octave that is not written is a slip of the detector.
  const isOctave = candidate.isOctave && target.leapsOctave;
  return doubtAs(target, { ...candidate, isOctave }) <= allowed;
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
    return centsApart(cents, targetCents) < TRYING_CENTS
      ? centsApart(cents, lastCents) < STEP_CENTS
      : isSameNote(cents, lastCents) || isSameNote(cents, previous.targetCents);
  }

  function newStrokeAt(n) {
    const from = tones.findIndex(
      ({ first, onsetMs }) =>
        onsetMs > previous.untilMs && n - first < OLDEST_STROKE_FRAMES,
    );
    return (from < 0 ? [] : candidatesOf(trace, tones, from)).find(
      (candidate, i) =>
        n - candidate.first >= YOUNGEST_STROKE_FRAMES &&
        isSameNote(candidate.cents, lastCents) &&
        isStroke(candidate, tones[from + i - 1], target),
    );
  }

  return function isPrevious(attempt, n) {
    if (
      needsStroke &&
      !attempt.landing &&
      isSameNote(attempt.cents, lastCents)
    ) {
      const stroke = n % WEIGH_EVERY === 0 && newStrokeAt(n);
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
