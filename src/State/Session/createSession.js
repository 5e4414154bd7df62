import { createNeedleAim } from '../../Model/Scoring/createNeedleAim';
import { createSessionDelays } from '../../Model/Timing/outputDelays';
import { createResults } from './createResults';
import { startMsOf, startTimedLeg } from './startTimedLeg';
import { startWaitingLeg } from './startWaitingLeg';

// A hands-free session stops after this many missed notes in a row.
const MISSED_UNTIL_GONE = 8;

/** Whether a session in this phase holds the microphone. */
export function isRunning(phase) {
  return phase === 'starting' || phase === 'countIn' || phase === 'playing';
}

/** Whether a session in this phase is about to hear, but doesn't yet. */
export function isOpening(phase) {
  return phase === 'ready' || phase === 'starting';
}

/**
 * Runs one session. It is played in legs, one from each start or resume, and
 * only a leg holds the microphone and the speaker. Any control may be called
 * in any phase; one that makes no sense there does nothing.
 *
 *     ready → starting → countIn → playing → ended
 *                ↑__________ paused ←__|
 *
 * @param {Object} options.recorder From `createSessionRecorder`.
 * @param {Object} options.display The screen's callbacks: `onState(state)`,
 *   `onBeat(beat)`, `onTime(nowMs, fromMs)`, `onReading(reading, pitch)` and
 *   `onHalt(resumeMs)`, which gets no time when the session ends.
 * @param {(delays: Object) => void} options.keepDelays By kind of output.
 * @param {boolean} [options.isHandsFree] Stops by itself when nobody plays, and
 *   stores nothing if nobody did.
 */
export function createSession({
  plan,
  settings: { referenceHz, toleranceCents, audioDelays },
  recorder,
  display,
  keepDelays,
  isHandsFree,
}) {
  const isWaiting = plan.pacing === 'waiting';
  const aim = createNeedleAim(plan, referenceHz, toleranceCents);
  const results = createResults({ plan, recorder, isHandsFree });
  const delays = createSessionDelays(audioDelays, keepDelays);
  let leg = null;
  // The verdict on the note that a pause cut short. Resume plays that note
  // again, but Stop keeps it. On the last note, a pause is a Stop.
  let cutShort = null;
  let isClosed = false;
  let state = {
    plan,
    referenceHz,
    toleranceCents,
    phase: 'ready',
    trouble: null,
    targetIndex: 0,
    // Whether the leg has got past its count-in and any opening rests.
    hasEntered: false,
    // The last target that the needle showed out of tune.
    offIndex: -1,
    isTonePlaying: false,
    results: [],
    outcome: null,
  };

  function update(change) {
    state = { ...state, results: results.all(), ...change };
    if (!isClosed) {
      display.onState(state);
    }
  }

  /** Closing a leg brings the verdicts on the notes that it had heard. */
  function closeLeg() {
    const closing = leg;
    leg = null;
    closing?.close();
    results.dropHeldBack();
    recorder.pause();
  }

  function pause(trouble = null) {
    if (!leg) {
      return;
    }
    closeLeg();
    const isLastCutShort = cutShort?.index === plan.notes.length - 1;
    if (!isWaiting && (results.isComplete() || isLastCutShort)) {
      end();
      return;
    }
    const targetIndex = isWaiting ? state.targetIndex : results.all().length;
    display.onHalt(startMsOf(plan, targetIndex));
    update({ phase: 'paused', trouble, targetIndex, isTonePlaying: false });
  }

  function end() {
    if (state.phase === 'ended') {
      return;
    }
    closeLeg();
    if (cutShort?.index === results.all().length) {
      results.add(cutShort);
    }
    display.onHalt();
    update({ phase: 'ended', trouble: null });
    recorder
      .finish(results.isComplete() ? 'completed' : 'aborted', {
        isDelayMeasured: isWaiting ? null : delays.isMeasured(),
      })
      .then((outcome) => update({ outcome }));
  }

  const events = {
    onBegin(phase) {
      recorder.start();
      update({ phase, hasEntered: isWaiting });
    },
    onBeat(beat, isCountIn) {
      display.onBeat(beat);
      if (!isCountIn && state.phase === 'countIn') {
        update({ phase: 'playing' });
      }
    },
    onEntry: () => update({ hasEntered: true }),
    onTarget(targetIndex, handoverMs) {
      aim.moveTo(targetIndex, handoverMs);
      update({ targetIndex });
    },
    onNearlyDue: aim.expect,
    onReading(reading) {
      if (leg) {
        display.onReading(reading, aim.measure(reading));
        const { offIndex, targetIndex } = state;
        if (offIndex !== targetIndex && targetIndex > 0 && aim.isOff()) {
          update({ offIndex: targetIndex });
        }
      }
    },
    onVerdict(verdict) {
      // A note resumed in Wait for me is judged twice; the first one counts.
      if (!isWaiting || verdict.index === results.all().length) {
        results.add(verdict);
        update({});
      }
    },
    onCutShort(verdict) {
      cutShort = verdict;
    },
    onAllJudged: results.storeAll,
    onTime(nowMs, fromMs) {
      display.onTime(nowMs, fromMs);
      results.storeOverdue(nowMs);
      if (isHandsFree && results.heldBackCount() >= MISSED_UNTIL_GONE) {
        end();
      }
    },
    onIdle: () => (isHandsFree ? end() : pause('idle')),
    onTrouble: pause,
    onEnd: end,
  };

  function play() {
    if (leg || state.phase === 'ended') {
      return;
    }
    cutShort = null;
    aim.moveTo(state.targetIndex);
    leg = (isWaiting ? startWaitingLeg : startTimedLeg)({
      plan,
      fromIndex: state.targetIndex,
      settings: { referenceHz, toleranceCents, isHandsFree },
      delays,
      events,
    });
    update({ phase: 'starting', trouble: null, hasEntered: false });
  }

  function setTonePlaying(isTonePlaying) {
    if (leg && isTonePlaying !== state.isTonePlaying) {
      leg.setTonePlaying?.(isTonePlaying);
      update({ isTonePlaying });
    }
  }

  return {
    firstState: state,
    controls: {
      /** Starts, or resumes at the first note that is still to be played. */
      play,
      /** After the last verdict there is nothing to resume, so it ends. */
      pause: () => pause(),
      /** Ends the session and saves it. `outcome` follows when that is done. */
      stop: end,
      skip: () => leg?.skip?.(),
      /** Nothing is heard while the app plays the target. */
      setTonePlaying,
      dismissTrouble: () => update({ trouble: null }),
    },
    /** Stops and saves, without calling the display, which has unmounted. */
    close() {
      isClosed = true;
      end();
    },
  };
}
