// Notices that the player has repeated or left out a note and carried on: the
// last notes are wrong where they are written, and right at another time.
import { foldCents } from '../Music/frequency.js';
import { slot } from './createTrace.js';
import { isWrongNote } from './verdict.js';

const { abs, max, min, round, sign } = Math;

/** How many notes back a slip may have begun, and marks may be corrected. */
export const SLIP_MEMORY = 8;
const MAX_SLIP = 2;
// A shift is found from the start of one of the last few tones of this length.
const ANCHOR_TONES = 6;
const ANCHOR_FRAMES = 4;
// A note is heard in its time if it has this share of the player's frames.
const SAME_CENTS = 60;
const HEARD_SHARE = 0.5;
const FEWEST_FRAMES = 3;
// One note that fits no better is forgiven between those that do.
const MISFIT_COST = 1.5;
// The evidence counts the notes that fit the shift, and the faults it explains.
// Less is needed to return to the beat, and at the end, where no more can come.
const TO_SLIP = 5;
const TO_RETURN = 4;
const AT_THE_END = 3;

/** Whether a verdict found no note, or another than the written one. */
export function isFault({ verdict, centsOffset }) {
  return verdict === 'missed' || isWrongNote(centsOffset);
}

function isSame(cents, { targetCents }) {
  return abs(foldCents(cents - targetCents)) < SAME_CENTS;
}

function middleOf({ onsetMs, durationMs }) {
  return onsetMs + durationMs / 2;
}

function isHeard(trace, target, startMs) {
  const fromMs = target.onsetMs + startMs;
  const to = min(trace.count, trace.frameAt(fromMs + target.durationMs));
  let played = 0;
  let same = 0;
  for (let n = trace.kept(max(0, trace.frameAt(fromMs))); n < to; n++) {
    if (trace.shown[slot(n)]) {
      played += 1;
      same += isSame(trace.cents[slot(n)], target) ? 1 : 0;
    }
  }
  return same >= max(FEWEST_FRAMES, HEARD_SHARE * played);
}

/**
 * Creates the search for a slip.
 *
 * @param {object[]} targets The written notes.
 * @param {{verdict, progress}[]} marks What has been judged so far.
 * @returns {function(number): ?{from, resumesAt, slip, shiftMs}} Takes the
 *   origin. The marks from position `from` on are wrong, and the notes between
 *   it and `resumesAt` were left out.
 */
export function createSlipFinder({ trace, tones }, targets, marks) {
  const oldest = () => max(0, marks.length - SLIP_MEMORY);

  /** Shifts that would make a recent tone one of the notes nearby. */
  function shiftsToTry(originMs) {
    const nearby = targets.slice(oldest(), marks.length + 2 * MAX_SLIP + 1);
    const noteMs = max(...nearby.map(({ durationMs }) => durationMs));
    return tones
      .filter(({ count }) => count >= ANCHOR_FRAMES)
      .slice(-ANCHOR_TONES)
      .flatMap(({ cents, onsetMs }) =>
        nearby
          .filter((target) => isSame(cents, target))
          .map((target) => onsetMs - originMs - target.onsetMs),
      )
      .filter((ms) => abs(ms) < (MAX_SLIP + 0.5) * noteMs);
  }

  /** The run of notes up to now that is best heard at this shift. */
  function runAt(startMs) {
    let last = min(targets.length, marks.length + 2 * MAX_SLIP) - 1;
    while (last >= 0 && middleOf(targets[last]) + startMs > trace.nowMs()) {
      last -= 1;
    }
    const run = { first: last, last, fit: 0 };
    let fit = 0;
    for (let t = last; t >= oldest() && fit >= 0; t--) {
      // A repeated pitch also fits a note that is only held, so it adds nothing.
      const isNew =
        t === last || !isSame(targets[t + 1].targetCents, targets[t]);
      fit += isHeard(trace, targets[t], startMs) ? Number(isNew) : -MISFIT_COST;
      if (fit >= run.fit && fit > 0) {
        Object.assign(run, { first: t, fit });
      }
    }
    return run;
  }

  /** Whether a note was tried in its own time, even if it was then repeated. */
  function wasTried(t) {
    const { verdict } = marks[t];
    const cents = targets[t].targetCents + verdict.centsOffset;
    const isLastAgain =
      isFault(verdict) && t > 0 && isSame(cents, targets[t - 1]);
    return verdict.verdict !== 'missed' && !isLastAgain;
  }

  /** How many of the last notes are wrong by one and the same interval. */
  function transposedCount() {
    const offsets = marks
      .slice(oldest())
      .map(({ verdict }) => verdict.centsOffset);
    const last = offsets[offsets.length - 1];
    const other = offsets
      .reverse()
      .findIndex(
        (cents) => !isWrongNote(cents) || abs(cents - last) > SAME_CENTS,
      );
    return other < 0 ? offsets.length : other;
  }

  function weighShift(shiftMs, originMs) {
    const { first, last, fit } = runAt(originMs + shiftMs);
    if (fit === 0 || fit < transposedCount()) {
      return { spare: -Infinity };
    }
    const runStartMs = targets[first].onsetMs + shiftMs;
    const isBeforeRun = (t) =>
      middleOf(targets[t]) + marks[t].progress.shiftMs < runStartMs;
    let from = oldest();
    while (
      from < marks.length &&
      isBeforeRun(from) &&
      (from < first || wasTried(from))
    ) {
      from += 1;
    }
    const faults = marks.slice(from).filter(({ verdict }) => isFault(verdict));
    const around = targets.slice(max(0, from - MAX_SLIP), max(from, first) + 1);
    const noteMs = max(...around.map(({ durationMs }) => durationMs));
    const slip = round(abs(shiftMs) / noteMs);
    const needed = slip === 0 ? TO_RETURN : TO_SLIP;
    const isAtEnd =
      last === targets.length - 1 &&
      slip === 1 &&
      faults.length === marks.length - from;
    const isPossible =
      slip <= MAX_SLIP &&
      faults.length >= (isAtEnd ? 1 : 2) &&
      (fit > 2 || faults.some(({ verdict }) => verdict.verdict !== 'missed')) &&
      abs(shiftMs - marks[marks.length - 1].progress.shiftMs) > noteMs / 2;
    return {
      from,
      resumesAt: first,
      slip: slip && sign(shiftMs) * slip,
      shiftMs: slip && shiftMs,
      spare: isPossible
        ? fit + faults.length - (isAtEnd ? AT_THE_END : needed)
        : -Infinity,
    };
  }

  return function findSlip(originMs) {
    let best = null;
    for (const shiftMs of shiftsToTry(originMs)) {
      const slip = weighShift(shiftMs, originMs);
      best = slip.spare >= 0 && !(best?.spare >= slip.spare) ? slip : best;
    }
    return best;
  };
}
