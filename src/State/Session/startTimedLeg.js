import { IN_TIME_MS } from '../../Model/Scoring/verdict';
import { createTimedRun } from '../../Model/Timing/createTimedRun';
import { followBacking } from './followBacking';

// A note is in time up to 150 ms late, and takes 100 ms more to be detected.
const HANDOVER_MS = 250;

/** Where a leg begins: at its first note, or at the top with any rests. */
export function startMsOf(plan, fromIndex) {
  return fromIndex === 0 ? 0 : plan.notes[fromIndex].onsetMs;
}

/** When the player first has something to play, scored or not. */
export function entryMsOf(plan, fromIndex) {
  const { onsetMs } = plan.notes[fromIndex];
  const greyMs = fromIndex === 0 ? plan.unscored[0]?.onsetMs : undefined;
  return Math.min(onsetMs, greyMs ?? Infinity);
}

/**
 * One stretch of a timed session, from a count-in to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.delays From `createSessionDelays`.
 * @param {Object} options.events See `createSession`.
 */
export function startTimedLeg({ plan, fromIndex, settings, delays, events }) {
  const { notes } = plan;
  const { referenceHz, toleranceCents } = settings;
  const fromMs = startMsOf(plan, fromIndex);
  let entryMs = entryMsOf(plan, fromIndex);
  let targetIndex = fromIndex;
  // How far a player who has slipped is behind the music, and so where they are.
  let shiftMs = 0;
  let playerMs = -Infinity;
  let isDone = false;
  let isClosed = false;

  function nextOnsetMs() {
    return notes[targetIndex + 1]?.onsetMs ?? Infinity;
  }

  function followTarget() {
    const before = targetIndex;
    while (
      targetIndex > fromIndex &&
      playerMs < notes[targetIndex].onsetMs - IN_TIME_MS
    ) {
      targetIndex -= 1;
    }
    while (playerMs >= nextOnsetMs()) {
      targetIndex += 1;
    }
    if (targetIndex !== before) {
      events.onTarget(targetIndex, HANDOVER_MS);
    }
    if (playerMs >= nextOnsetMs() - IN_TIME_MS) {
      events.onNearlyDue(targetIndex + 1);
    }
  }

  function followTime(nowMs) {
    playerMs = nowMs - shiftMs;
    if (nowMs >= entryMs - IN_TIME_MS) {
      entryMs = Infinity;
      events.onEntry();
    }
    followTarget();
    events.onTime(nowMs, fromMs);
  }

  function passOn(verdict) {
    const { onsetMs, durationMs } = notes[verdict.index];
    if (!isClosed || isDone || playerMs >= onsetMs + durationMs) {
      events.onVerdict(verdict);
    } else if (verdict.verdict !== 'missed') {
      events.onCutShort(verdict);
    }
  }

  const playback = followBacking({
    plan,
    fromMs,
    referenceHz,
    createRun: (devices) =>
      createTimedRun({
        ...devices,
        ...delays.forLeg(devices.output),
        plan,
        referenceHz,
        toleranceCents,
        onReading: events.onReading,
        onVerdict: passOn,
        onShift: (ms) => (shiftMs = ms),
        onDone() {
          if (!isClosed) {
            isDone = true;
            events.onAllJudged();
          }
        },
      }),
    isDone: () => isDone,
    onBegin: () => events.onBegin('countIn'),
    onTime: followTime,
    onBeat: events.onBeat,
    onEnd: events.onEnd,
    onTrouble: events.onTrouble,
  });

  return {
    close() {
      isClosed = true;
      playback.close();
      playback.finish();
    },
  };
}
