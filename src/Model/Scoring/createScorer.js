import { createClickMask } from './createClickMask.js';
import { createListener } from './createListener.js';
import {
  createNoteReader,
  LOOK_AHEAD_MS,
  MEMORY_MS,
  START,
} from './createNoteReader.js';
import { createReporter } from './createReporter.js';
import { createSlipFinder, isFault, SLIP_MEMORY } from './createSlipFinder.js';
import { missed } from './judge.js';
import { targetsOf } from './targets.js';
import { isWrongNote } from './verdict.js';

// Without a count-in, a recording opens early if its first note is this far in.
const EARLY_MS = 1000;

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
  const opensEarly = clicksMs.length > 0 || targets[0]?.onsetMs >= EARLY_MS;
  const listener = createListener(
    { ...options, opensEarly },
    screen,
    onHeard,
    dueCents,
  );
  const { trace, tones } = listener;
  const mask = createClickMask(trace, clicksMs, targets[0]?.onsetMs);
  // One for each note judged so far, as `readNote` returns them.
  const marks = [];
  const reporter = createReporter(onVerdict);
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
    const untilMs = nowMs();
    let t = marks.length;
    while (targets[t + 1]?.onsetMs < untilMs) {
      t += 1;
    }
    return targets[t]?.onsetMs < untilMs ? targets[t].targetCents : undefined;
  }

  /** Takes back the marks since a slip, so that those notes are read again. */
  function followSlip() {
    const found = findSlip(originMs);
    if (found) {
      const { from, resumesAt, slip, shiftMs } = found;
      const { usedFrame } = marks[from - 1]?.progress ?? START;
      progress = { ...START, usedFrame, isPlaying: true, slip, shiftMs };
      marks.length = from;
      for (const target of targets.slice(from, resumesAt)) {
        marks.push({ target, verdict: missed(target), progress });
      }
      onShift?.(shiftMs);
    }
    return Boolean(found);
  }

  function markWhile(isReady) {
    while (marks.length < targets.length && isReady(targets[marks.length])) {
      const mark = readNote(marks.length, progress, originMs);
      marks.push(mark);
      progress = mark.progress;
    }
  }

  function judgeWhile(isReady) {
    markWhile(isReady);
    if (marks.slice(-2).some(isFault) && followSlip()) {
      markWhile(isReady);
    }
    reporter.report(marks);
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
    judgeWhile(isPast);
    markWhile(({ onsetMs }) => onsetMs <= nowMs());
    const isCutOff = (t) =>
      marks[t]?.verdict.verdict === 'missed' && !isOver(targets[t], 0);
    while (isCutOff(marks.length - 1)) {
      marks.pop();
    }
    reporter.report(marks);
    reporter.withdraw(targets.slice(marks.length));
  }

  /** Says at which stream time the notes' 0 reaches the microphone. */
  function setOrigin(streamMs) {
    originMs = streamMs;
  }

  return { push: listener.push, setOrigin, finish };
}
