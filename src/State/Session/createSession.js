import { DEFAULT_DELAY_MS } from '../../Device/speaker';
import { createNeedleAim } from '../../Model/Scoring/createNeedleAim';
import { noteResultOf } from '../../Model/Scoring/noteResultOf';
import { startMsOf, startTimedLeg } from './startTimedLeg';
import { startWaitingLeg } from './startWaitingLeg';

/** Whether a session in this phase holds the microphone. */
export function isRunning(phase) {
  return phase === 'starting' || phase === 'countIn' || phase === 'playing';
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
 * @param {(delayMs: number) => void} options.onDelayMeasured
 */
export function createSession({
  plan,
  settings: { referenceHz, toleranceCents, audioDelayMs },
  recorder,
  display,
  onDelayMeasured,
}) {
  const isWaiting = plan.pacing === 'waiting';
  const aim = createNeedleAim(plan, referenceHz);
  let storedDelayMs = audioDelayMs ?? DEFAULT_DELAY_MS;
  let leg = null;
  let isClosed = false;
  let state = {
    plan,
    referenceHz,
    toleranceCents,
    phase: 'ready',
    trouble: null,
    targetIndex: 0,
    results: [],
    outcome: null,
  };

  function update(change) {
    state = { ...state, ...change };
    if (!isClosed) {
      display.onState(state);
    }
  }

  function isAllJudged() {
    return state.results.length === plan.notes.length;
  }

  /** Gives up the running leg, for the caller to pause or stop. */
  function takeLeg() {
    const taken = leg;
    leg = null;
    recorder.pause();
    return taken;
  }

  function pause(trouble = null) {
    if (!leg) {
      return;
    }
    if (!isWaiting && isAllJudged()) {
      end();
      return;
    }
    takeLeg().pause();
    const targetIndex = isWaiting ? state.targetIndex : state.results.length;
    display.onHalt(startMsOf(plan, targetIndex));
    update({ phase: 'paused', trouble, targetIndex });
  }

  function end() {
    if (state.phase !== 'ended') {
      const ending = isAllJudged() ? 'completed' : 'aborted';
      takeLeg()?.stop();
      display.onHalt();
      update({ phase: 'ended', trouble: null });
      recorder.finish(ending).then((outcome) => update({ outcome }));
    }
  }

  const events = {
    onBegin(phase) {
      recorder.start();
      update({ phase });
    },
    onBeat(beat, isCountIn) {
      display.onBeat(beat);
      if (!isCountIn && state.phase === 'countIn') {
        update({ phase: 'playing' });
      }
    },
    onTarget(targetIndex, handoverMs) {
      aim.moveTo(targetIndex, handoverMs);
      update({ targetIndex });
    },
    onNearlyDue: aim.expect,
    onReading(reading) {
      if (leg) {
        display.onReading(reading, aim.measure(reading));
      }
    },
    onVerdict(verdict) {
      // A note resumed in Wait for me is judged twice; the first one counts.
      if (verdict.index === state.results.length) {
        const result = noteResultOf(verdict, plan.notes[verdict.index]);
        recorder.addNote(result);
        update({ results: [...state.results, result] });
      }
    },
    onDelayMeasured(delayMs) {
      storedDelayMs = delayMs;
      onDelayMeasured(delayMs);
    },
    onTime: display.onTime,
    onTrouble: pause,
    onEnd: end,
  };

  function play() {
    if (leg || state.phase === 'ended') {
      return;
    }
    aim.moveTo(state.targetIndex);
    leg = (isWaiting ? startWaitingLeg : startTimedLeg)({
      plan,
      fromIndex: state.targetIndex,
      settings: { referenceHz, toleranceCents, storedDelayMs },
      events,
    });
    update({ phase: 'starting', trouble: null });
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
      /** Ignores the next `ms` of sound, while the app plays the target. */
      deafen: (ms) => leg?.deafen?.(ms),
    },
    /** Stops and saves, without calling the display, which has unmounted. */
    close() {
      isClosed = true;
      end();
    },
  };
}
