// Notices that the player has repeated or left out a note and carried on: the
// last notes are wrong where they are written, and right at another time.
import { slot } from './createTrace.js';
import { isSamePitch } from './samePitch.js';

const { abs, max, min, round, sign } = Math;

/** How many notes back a slip may have begun, and marks may be corrected. */
export const SLIP_MEMORY = 8;
const MAX_SLIP = 2;
// A note that is nearer than this to the written one is only a step taken short.
const SLIP_CENTS = 70;
// A shift is found from the start of one of the last few tones of this length.
const ANCHOR_TONES = 6;
const ANCHOR_FRAMES = 4;
// A note is heard in its time if it has this share of the player's frames.
const HEARD_SHARE = 0.5;
const FEWEST_FRAMES = 3;
// The evidence for a shift counts 1 for each note that is heard at it, and 1
// for each fault that it explains. These count against it: a note between the
// others that is not heard, and a right mark that it takes back.
const UNHEARD_COST = 1.5;
const RIGHT_MARK_COST = 2;
// The evidence that is needed to leave the beat, to return to it, and to be
// one note out at the end, where no more can come.
const TO_SLIP = 5;
const TO_RETURN = 4;
const AT_THE_END = 3;
// Silence alone is no sign of a slip, unless this many notes follow it.
const AFTER_SILENCE = 3;

function isWrong({ target, verdict }) {
  return target.isScored && abs(verdict.centsOffset) > SLIP_CENTS;
}

function isMissed({ target, verdict }) {
  return target.isScored && verdict.verdict === 'missed';
}

/** Whether a mark found no note, or another than the written one. */
export function isFault(mark) {
  return isWrong(mark) || isMissed(mark);
}

function middleOf({ onsetMs, durationMs }) {
  return onsetMs + durationMs / 2;
}

function longestOf(targets) {
  return max(...targets.map(({ durationMs }) => durationMs));
}

function isHeard(trace, { onsetMs, durationMs, targetCents }, startMs) {
  const from = trace.kept(max(0, trace.frameAt(startMs + onsetMs)));
  const to = min(trace.count, trace.frameAt(startMs + onsetMs + durationMs));
  let played = 0;
  let same = 0;
  for (let n = from; n < to; n++) {
    if (trace.played[slot(n)]) {
      played += 1;
      same += isSamePitch(trace.cents[slot(n)], targetCents) ? 1 : 0;
    }
  }
  return same >= max(FEWEST_FRAMES, HEARD_SHARE * played);
}

/** How many of the last marks are wrong by one and the same interval. */
function transposedCount(marks) {
  const { centsOffset } = marks[marks.length - 1].verdict;
  const other = [...marks]
    .reverse()
    .findIndex(
      (mark) =>
        !isWrong(mark) || !isSamePitch(mark.verdict.centsOffset, centsOffset),
    );
  return other < 0 ? marks.length : other;
}

/**
 * @param {object[]} targets The written notes.
 * @param {{target, verdict, progress}[]} marks What has been judged so far.
 * @returns {function(number): ?{from, resumesAt, slip, shiftMs}} Takes the
 *   origin. The marks from position `from` on are wrong, and the notes between
 *   it and `resumesAt` were left out.
 */
export function createSlipFinder({ trace, tones }, targets, marks) {
  const oldest = () => max(0, marks.length - SLIP_MEMORY);
  const furthest = () => min(targets.length, marks.length + 2 * MAX_SLIP);

  /** Shifts that would make a recent tone one of the notes nearby. */
  function shiftsToTry(originMs) {
    const nearby = targets.slice(oldest(), furthest());
    const mostMs = (MAX_SLIP + 0.5) * longestOf(nearby);
    return tones
      .filter(({ count }) => count >= ANCHOR_FRAMES)
      .slice(-ANCHOR_TONES)
      .flatMap(({ cents, onsetMs }) =>
        nearby
          .filter(({ targetCents }) => isSamePitch(cents, targetCents))
          .map((target) => onsetMs - originMs - target.onsetMs),
      )
      .filter((ms) => abs(ms) < mostMs);
  }

  /** The run of notes up to now that is best heard if they start at `startMs`. */
  function runAt(startMs) {
    let last = furthest() - 1;
    while (last >= 0 && middleOf(targets[last]) + startMs > trace.nowMs()) {
      last -= 1;
    }
    const run = { first: last, last, fit: 0 };
    let fit = 0;
    for (let t = last; t >= oldest() && fit >= 0; t--) {
      const { isScored, targetCents } = targets[t];
      // A repeated pitch also fits a note that is only held, so it adds nothing.
      const isNew = t === last || targets[t + 1].targetCents !== targetCents;
      if (isScored) {
        fit += isHeard(trace, targets[t], startMs) ? +isNew : -UNHEARD_COST;
      }
      if (fit > 0 && fit >= run.fit) {
        Object.assign(run, { first: t, fit });
      }
    }
    return run;
  }

  /** Whether a note was tried in its own time, even if it was then repeated. */
  function wasTried(t) {
    const cents = targets[t].targetCents + marks[t].verdict.centsOffset;
    const isLastAgain =
      isWrong(marks[t]) && isSamePitch(cents, targets[t - 1]?.targetCents);
    return !isMissed(marks[t]) && !isLastAgain;
  }

  /** The first mark that a run from position `first` takes back. */
  function firstWrongMark(first, shiftMs) {
    const runMs = targets[first].onsetMs + shiftMs;
    const stands = (t) =>
      middleOf(targets[t]) + marks[t].progress.shiftMs < runMs &&
      (t < first || wasTried(t));
    let from = oldest();
    while (from < marks.length && stands(from)) {
      from += 1;
    }
    return from;
  }

  /** Whether a run ends the line. One that is ahead must also end the playing. */
  function isEnding(last, undone, shiftMs) {
    const { target, verdict } = undone.filter(isWrong).pop() ?? {};
    const cents = target?.targetCents + verdict?.centsOffset;
    return (
      last === targets.length - 1 &&
      (shiftMs > 0 || isSamePitch(cents, targets[last].targetCents))
    );
  }

  /** The evidence for a run, less what is needed. */
  function spareEvidence({ last, fit }, undone, slip, shiftMs) {
    const faults = undone.filter(isFault).length;
    const rights =
      undone.filter(({ target }) => target.isScored).length - faults;
    const isAtEnd =
      slip === 1 && rights === 0 && isEnding(last, undone, shiftMs);
    if (
      faults < (isAtEnd ? 1 : 2) ||
      (fit < AFTER_SILENCE && !undone.some(isWrong))
    ) {
      return -Infinity;
    }
    const needed = slip === 0 ? TO_RETURN : TO_SLIP;
    const evidence = fit + faults - RIGHT_MARK_COST * rights;
    return evidence - (isAtEnd ? AT_THE_END : needed);
  }

  function weighShift(shiftMs, originMs) {
    const run = runAt(originMs + shiftMs);
    // A scale that is begun a tone too low fits one note behind, in parts.
    if (run.fit < max(1, transposedCount(marks.slice(oldest())))) {
      return null;
    }
    const from = firstWrongMark(run.first, shiftMs);
    const noteMs = longestOf(
      targets.slice(max(0, from - MAX_SLIP), max(from, run.first) + 1),
    );
    const slip = round(abs(shiftMs) / noteMs);
    const changeMs = shiftMs - marks[marks.length - 1].progress.shiftMs;
    if (slip > MAX_SLIP || abs(changeMs) < noteMs / 2) {
      return null;
    }
    return {
      from,
      resumesAt: run.first,
      slip: slip && sign(shiftMs) * slip,
      shiftMs: slip && shiftMs,
      spare: spareEvidence(run, marks.slice(from), slip, shiftMs),
    };
  }

  return function findSlip(originMs) {
    return shiftsToTry(originMs)
      .map((shiftMs) => weighShift(shiftMs, originMs))
      .filter((found) => found?.spare >= 0)
      .reduce(
        (best, found) => (best?.spare >= found.spare ? best : found),
        null,
      );
  };
}
