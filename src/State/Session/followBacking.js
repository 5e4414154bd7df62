import { POLL_MS } from '../../Model/Timing/createTimedRun';
import { listen } from '../Microphone/listen';
import { takeBacking } from '../Sound/backingCache';

// How long the player's position may stand still before playback counts as
// failed. Bluetooth speakers are slow to wake, so the start gets longer.
const START_WITHIN_MS = 4000;
const STALL_MS = 1200;
// The last verdict comes 300 ms after the last note, and should be seen.
const END_AFTER_MS = 700;

/** The beat that `ms` falls in, if any. */
function beatAt(beats, ms) {
  return beats.find((beat) => ms >= beat.ms && ms < beat.ms + beat.durationMs);
}

/**
 * Plays a plan's count-in, clicks and accompaniment, and keeps a timed run
 * fed with the microphone and the player's position. No callback follows
 * `close`, the end or trouble, and each of them releases both devices.
 *
 * @param {number} [options.fromMs] Plan time at which the count-in leads in.
 * @param {({backing, sampleRate, output}) => Object} options.createRun
 * @param {() => boolean} [options.isDone] False holds off the end, for a player
 *   who is behind.
 * @param {() => void} [options.onBegin] Playback has been asked to start.
 * @param {(nowMs: number) => void} [options.onTime] Plan time, at each chunk.
 * @param {(beat: Object, isCountIn: boolean) => void} options.onBeat
 * @param {(run: Object) => void} options.onEnd
 * @param {(trouble: string) => void} options.onTrouble
 * @returns {{close: Function, finish: Function}} `finish` finishes the run.
 */
export function followBacking({
  plan,
  fromMs = 0,
  referenceHz,
  createRun,
  isDone = () => true,
  onBegin,
  onTime,
  onBeat,
  onEnd,
  onTrouble,
}) {
  let isClosed = false;
  let microphone = null;
  let backing = null;
  let sound = null;
  let run = null;
  let beat = null;
  let sincePollMs = 0;
  let positionMs = null;
  let stillForMs = 0;

  function close() {
    if (!isClosed) {
      isClosed = true;
      closeMicrophone();
      sound?.release();
    }
  }

  function fail(trouble) {
    if (!isClosed) {
      close();
      onTrouble(trouble);
    }
  }

  // iOS changes its audio route as the microphone opens, so that goes first.
  function beginWhenReady() {
    if (microphone && sound) {
      run = createRun({ backing, ...microphone });
      sound.play();
      onBegin?.();
    }
  }

  function notePosition(newMs) {
    if (isClosed || run.nowMs() > plan.durationMs) {
      return;
    }
    if (newMs && newMs !== positionMs) {
      positionMs = newMs;
      stillForMs = 0;
      run.reportPosition(newMs);
      return;
    }
    stillForMs += POLL_MS;
    if (stillForMs > (positionMs === null ? START_WITHIN_MS : STALL_MS)) {
      fail('playbackFailed');
    }
  }

  function followTime(nowMs) {
    if (nowMs >= plan.durationMs + END_AFTER_MS && isDone()) {
      close();
      onEnd(run);
      return;
    }
    onTime?.(nowMs);
    // The clock may step back a little; the beat never does.
    if (!beat || nowMs >= beat.ms + beat.durationMs) {
      const counted = beatAt(backing.countIn, nowMs);
      const next = counted ?? (nowMs >= fromMs && beatAt(plan.beats, nowMs));
      if (next) {
        beat = next;
        onBeat(beat, Boolean(counted));
      }
    }
  }

  function push(samples) {
    if (!run) {
      return;
    }
    run.push(samples);
    sincePollMs += (1000 * samples.length) / microphone.sampleRate;
    if (sincePollMs >= POLL_MS) {
      sincePollMs %= POLL_MS;
      sound.positionMs().then(notePosition, () => fail('playbackFailed'));
    }
    const nowMs = run.nowMs();
    if (nowMs !== null && !isClosed) {
      followTime(nowMs);
    }
  }

  const closeMicrophone = listen({
    onOpen(sampleRate, output) {
      microphone = { sampleRate, output };
      beginWhenReady();
    },
    onChunk: push,
    onTrouble: fail,
  });

  takeBacking(plan, { fromMs, referenceHz }).then(
    (taken) => {
      if (isClosed) {
        taken.sound.release();
      } else {
        ({ backing, sound } = taken);
        beginWhenReady();
      }
    },
    () => fail('playbackFailed'),
  );

  return { close, finish: () => run?.finish() };
}
