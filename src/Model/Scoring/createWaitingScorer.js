import { INSTRUMENTS } from '../Instruments/instruments.js';
import { createListener } from './createListener.js';
import { judge, missed } from './judge.js';
import { targetsOf } from './targets.js';
import {
  createAwaitedNote,
  EARLY_FRAMES,
} from './waiting/createAwaitedNote.js';
import { createBackground } from './waiting/createBackground.js';
import { createRecording } from './waiting/createRecording.js';

// The room rings on after the app's own tone.
const ROOM_TAIL_MS = 150;
const KEPT_TONES = 16;
// A longer chunk is split, or its end would overwrite its start in the recording.
const LONGEST_CHUNK = 4096;

/**
 * Scores notes at the player's own pace: each waits until it has been held in
 * tune, and gets the verdict of the first landing on it.
 *
 * @param {object} options As for `createScorer`. A reading also says whether it
 *   `isPrevious`: the note before, still held or played again.
 * @param {function(number)} [options.onAdvance] Gets the next note's index
 *   after each verdict.
 * @param {object} [options.previousNote] The one before the first, on resuming.
 */
export function createWaitingScorer(options) {
  const { notes, previousNote, instrument, toleranceCents, isOwnSound } =
    options;
  const { referenceHz, onReading, onVerdict, onAdvance } = options;
  const targets = targetsOf(notes);
  const rules = { toleranceCents, isPlucked: INSTRUMENTS[instrument].fretted };
  let next = 0;
  let deafUntilMs = 0;
  let isPrevious = false;

  const listener = createListener(
    { ...options, onReading: null },
    screen,
    onHeard,
    () => targets[next]?.targetCents,
  );
  const { trace, tones } = listener;
  const recording = createRecording(options.sampleRate);
  const background = createBackground(trace, rules);
  const hearing = { trace, tones, background, recording, referenceHz };
  let previous = previousNote && {
    targetCents: previousNote.targetCents,
    cents: previousNote.targetCents,
    untilMs: -Infinity,
  };
  let awaited = awaitNext();

  function awaitNext() {
    const target = targets[next];
    return target && createAwaitedNote(hearing, target, previous, rules);
  }

  function screen(frame) {
    if (frame.atMs < deafUntilMs || isOwnSound?.(frame)) {
      frame.hz = null;
    }
    return false;
  }

  function verdictOn(landing) {
    const target = targets[next];
    return landing
      ? judge(target, landing.sustain, null, options)
      : missed(target);
  }

  function advance() {
    const closed = awaited.close();
    const verdict = verdictOn(closed.landing);
    next += 1;
    previous = closed.previous;
    awaited = awaitNext();
    awaited?.hearFrom(trace.count - EARLY_FRAMES);
    onVerdict(verdict);
    onAdvance?.(verdict.index + 1);
  }

  function hear() {
    const playedFrom = background.update({
      targetCents: targets[next].targetCents,
      previousCents: previous?.targetCents,
      isFirst: next === 0,
    });
    return next === 0 && playedFrom !== null
      ? awaited.hearFrom(playedFrom)
      : awaited.hear(trace.count - 1);
  }

  function onHeard(frame) {
    while (tones.length > KEPT_TONES) {
      tones.shift();
    }
    const heard = awaited && hear();
    isPrevious = heard ? heard === 'previous' : isPrevious;
    frame.isPrevious = isPrevious;
    onReading?.(frame);
    if (heard === 'held' && awaited) {
      advance();
    }
  }

  function push(chunk) {
    for (let at = 0; at < chunk.length; at += LONGEST_CHUNK) {
      const piece = chunk.subarray(at, at + LONGEST_CHUNK);
      recording.push(piece);
      listener.push(piece);
    }
  }

  return {
    push,
    /** Moves on. The note keeps its first landing, and is missed without one. */
    skip() {
      if (awaited) {
        advance();
      }
    },
    /** Ignores the next `ms` of sound, in which the app plays the target. */
    deafen(ms) {
      deafUntilMs = trace.timeOf(trace.count - 1) + ms + ROOM_TAIL_MS;
      recording.ignoreUntil(deafUntilMs);
    },
    /** Ends the exercise, with the current note's verdict if it has one. */
    finish() {
      const landing = awaited?.close().landing;
      awaited = null;
      if (landing) {
        onVerdict(verdictOn(landing));
      }
    },
  };
}
