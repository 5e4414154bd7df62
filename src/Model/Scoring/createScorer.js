import { markAdrift } from './adrift.js';
import { createClickMask } from './createClickMask.js';
import { createListener } from './createListener.js';
import { createNoteReader, LOOK_AHEAD_MS, START } from './createNoteReader.js';
import { createSlipFinder, isFault, SLIP_MEMORY } from './findSlip.js';
import { missed } from './judge.js';
import { targetsOf } from './targets.js';
import { isWrongNote } from './verdict.js';

// Tones that ended this long before any note that may be read no longer matter.
const MEMORY_MS = 1500;
// A note's pitch is expected from this long before it is due.
const DUE_EARLY_MS = 0;

/**
 * Scores a stream of 16-bit samples against written notes. Chunks of any size
 * give the same verdicts.
 *
 * @param {object} options Besides these, `sampleRate`, `instrument`,
 *   `referenceHz`, `toleranceCents`, and `onReading` as for a pitch tracker.
 * @param {{midi, onsetMs, durationMs, index?}[]} options.notes
 * @param {object[]} [options.unscored] Notes that are played but not judged.
 * @param {number[]} [options.clicksMs] In order, with those of the count-in.
 * @param {function(object)} options.onVerdict Called for each note, in order,
 *   and again for a recent one if the player turns out to have lost the place.
 * @param {function(number)} [options.onShift] Told by how many ms the player is
 *   now followed behind (+) or ahead (-) of the written times.
 * @param {function} [options.onDone] Called once the last verdict is final.
 * @param {function(object): boolean} [options.isOwnSound] Asked about each
 *   Frame that has a pitch; true takes the pitch away.
 */
export function createScorer(options) {
  const { notes, unscored = [], clicksMs = [] } = options;
  const { onVerdict, onShift, onDone, isOwnSound } = options;
  const targets = targetsOf(notes, unscored);
  const listener = createListener(options, screen, onHeard, dueCents);
  const { trace, tones } = listener;
  const mask = createClickMask(trace, clicksMs, targets[0]?.onsetMs);
  // For each note judged so far, its verdict and the progress after it.
  const marks = [];
  // The verdicts as they were last reported.
  const reported = [];
  const readNote = createNoteReader(listener, targets, options);
  const findSlip = createSlipFinder(listener, targets, marks);
  let progress = START;
  let originMs = 0;
  let isDone = targets.length === 0;

  /** The time in the music, as the player has it. */
  function nowMs() {
    return trace.nowMs() - originMs - progress.shiftMs;
  }

  function isOver({ onsetMs, durationMs }, marginMs) {
    return nowMs() >= onsetMs + durationMs + marginMs;
  }

  function screen(frame) {
    mask.update(frame, originMs);
    if (frame.hz !== null && (mask.covers || isOwnSound?.(frame))) {
      frame.hz = null;
    }
    return mask.disturbs;
  }

  function dueCents() {
    const untilMs = nowMs() + DUE_EARLY_MS;
    let t = marks.length;
    while (targets[t + 1]?.onsetMs < untilMs) {
      t += 1;
    }
    return targets[t]?.onsetMs < untilMs ? targets[t].targetCents : undefined;
  }

  function report(position, verdict) {
    const before = reported[position];
    const isNews = ['verdict', 'centsOffset', 'slip', 'isAdrift'].some(
      (field) => verdict[field] !== before?.[field],
    );
    reported[position] = verdict;
    if (isNews && targets[position].isScored) {
      onVerdict(verdict);
    }
  }

  function reportMarks() {
    const from = Math.max(0, marks.length - SLIP_MEMORY);
    const verdicts = marks.slice(from).map(({ verdict }) => verdict);
    markAdrift(verdicts).forEach((verdict, i) => {
      marks[from + i].verdict = verdict;
      report(from + i, verdict);
    });
  }

  function markNext() {
    const mark = readNote(marks.length, progress, originMs);
    marks.push(mark);
    progress = mark.progress;
  }

  /** Takes back the marks since a slip, so that those notes are read again. */
  function followSlip() {
    const found = findSlip(originMs);
    if (found) {
      const { from, resumesAt, slip, shiftMs } = found;
      const { usedFrame } = marks[from - 1]?.progress ?? START;
      progress = { ...START, usedFrame, slip, shiftMs };
      marks.length = from;
      for (const target of targets.slice(from, resumesAt)) {
        marks.push({ verdict: missed(target), progress });
      }
      onShift?.(shiftMs);
    }
    return Boolean(found);
  }

  function markWhile(isReady) {
    while (marks.length < targets.length && isReady(targets[marks.length])) {
      markNext();
    }
  }

  function judgeWhile(isReady) {
    markWhile(isReady);
    if (
      marks.slice(-2).some(({ verdict }) => isFault(verdict)) &&
      followSlip()
    ) {
      markWhile(isReady);
    }
    reportMarks();
  }

  function forgetOldTones() {
    const { onsetMs } = targets[Math.max(0, marks.length - SLIP_MEMORY)];
    const neededMs = Math.min(
      trace.nowMs(),
      onsetMs + originMs + Math.min(0, progress.shiftMs),
    );
    while (tones.length && trace.timeOf(tones[0].last) < neededMs - MEMORY_MS) {
      tones.shift();
    }
  }

  function isPast(target) {
    return isOver(target, LOOK_AHEAD_MS);
  }

  /** After a wrong last note, the right one may still come, a note behind. */
  function isEndKnown() {
    const last = targets[targets.length - 1];
    const isWrong = isWrongNote(marks[marks.length - 1].verdict.centsOffset);
    return !isWrong || isOver(last, last.durationMs + LOOK_AHEAD_MS);
  }

  function onHeard() {
    if (isDone) {
      return;
    }
    const next = targets[marks.length];
    if (next ? isPast(next) : isEndKnown()) {
      judgeWhile(isPast);
      isDone = marks.length === targets.length && isEndKnown();
    }
    forgetOldTones();
    if (isDone) {
      onDone?.();
    }
  }

  /** Judges the notes that have begun, short of one not yet heard. */
  function finish() {
    if (isDone) {
      return;
    }
    isDone = true;
    const hasBegun = ({ onsetMs }) => onsetMs <= nowMs();
    markWhile(hasBegun);
    const isCutOff = (t) =>
      marks[t]?.verdict.verdict === 'missed' && !isOver(targets[t], 0);
    while (isCutOff(marks.length - 1)) {
      marks.pop();
    }
    reportMarks();
    // A mark that a slip took back was on a note that is still to be played.
    for (let t = marks.length; t < reported.length; t++) {
      report(t, missed(targets[t]));
    }
  }

  /** Says at which stream time the notes' 0 reaches the microphone. */
  function setOrigin(streamMs) {
    originMs = streamMs;
  }

  return { push: listener.push, setOrigin, finish };
}
