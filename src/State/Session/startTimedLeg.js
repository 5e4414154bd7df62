import { IN_TIME_MS } from '../../Model/Scoring/verdict';
import { createTimedRun } from '../../Model/Timing/createTimedRun';
import { followBacking } from './followBacking';

// A note is in time up to 150 ms late, and takes 100 ms more to be detected.
const HANDOVER_MS = 250;

/** Where a leg begins: at its first note, or at the top with any rests. */
export function startMsOf(plan, fromIndex) {
  return fromIndex === 0 ? 0 : plan.notes[fromIndex].onsetMs;
}

/**
 * One stretch of a timed session, from a count-in to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.events See `createSession`.
 */
export function startTimedLeg({ plan, fromIndex, settings, events }) {
  const { notes } = plan;
  const { referenceHz, toleranceCents, storedDelayMs } = settings;
  const fromMs = startMsOf(plan, fromIndex);
  let targetIndex = fromIndex;

  function nextOnsetMs() {
    return notes[targetIndex + 1]?.onsetMs ?? Infinity;
  }

  function followTime(nowMs) {
    const before = targetIndex;
    while (nowMs >= nextOnsetMs()) {
      targetIndex += 1;
    }
    if (targetIndex !== before) {
      events.onTarget(targetIndex, HANDOVER_MS);
    }
    if (nowMs >= nextOnsetMs() - IN_TIME_MS) {
      events.onNearlyDue(targetIndex + 1);
    }
    events.onTime(nowMs, fromMs);
  }

  const playback = followBacking({
    plan,
    fromMs,
    referenceHz,
    createRun: (devices) =>
      createTimedRun({
        ...devices,
        plan,
        referenceHz,
        toleranceCents,
        storedDelayMs,
        onReading: events.onReading,
        onVerdict: events.onVerdict,
        onDelayMeasured: events.onDelayMeasured,
      }),
    onBegin: () => events.onBegin('countIn'),
    onTime: followTime,
    onBeat: events.onBeat,
    onEnd(run) {
      run.finish();
      events.onEnd();
    },
    onTrouble: events.onTrouble,
  });

  return {
    // A note cut off by a pause stays unjudged, and is played again.
    pause: playback.close,
    stop() {
      playback.close();
      playback.finish();
    },
  };
}
