import { hzToMidi } from '../Music/frequency.js';
import { FREE_BEFORE_MS } from '../Sound/accompaniment.js';

// A notch opens a little before its partial is due. It stays while the room
// rings, but is gone by the time that the player needs its pitch.
const BEFORE_MS = 20;
const RINGING_MS = FREE_BEFORE_MS;

// Wide enough to follow a note's attack, and narrow enough to spare the
// semitone beside it.
const WIDTH = 0.04;
const NARROWEST_HZ = 12;

// What is left of the accompaniment has less than this share of the power
// that was taken out. On the player's own note, which it avoids, it has less.
const LEFT_OVER = 0.7;
const LEFT_OVER_ON_TARGET = 0.3;
const ON_TARGET_SEMITONES = 0.55;
const TARGET_LINGERS_MS = 80;

// The power taken out is held as a room would hold it, with an RT60 of 0.75 s.
const FALL_DB_PER_MS = 0.08;
const SMOOTHING_MS = 20;

const FULL_SCALE = 32767;

function createNotch(hz, sampleRate) {
  const widthHz = Math.max(NARROWEST_HZ, WIDTH * hz);
  const gain = 1 / (1 + Math.tan((Math.PI * widthHz) / sampleRate));
  const twiceCos = 2 * Math.cos((2 * Math.PI * hz) / sampleRate);
  return { gain, twiceCos, state1: 0, state2: 0, untilMs: -Infinity };
}

// Runs for every sample and notch, so it works on locals alone.
function applyNotch(notch, samples, length) {
  const { gain, twiceCos } = notch;
  const feed1 = gain * twiceCos;
  const feed2 = 2 * gain - 1;
  let { state1, state2 } = notch;
  for (let i = 0; i < length; i++) {
    const state = samples[i] + feed1 * state1 - feed2 * state2;
    samples[i] = gain * (state - twiceCos * state1 + state2);
    state2 = state1;
    state1 = state;
  }
  notch.state1 = state1;
  notch.state2 = state2;
}

/**
 * Takes the app's own accompaniment out of what the microphone hears. A room
 * changes a sinusoid's level and phase but not its frequency, so a notch on
 * each sounding partial works in any room, with nothing to learn.
 *
 * @param {object} options
 * @param {Partial[]} options.partials In plan time, in order of onset.
 * @param {object[]} options.notes The player's, in order.
 * @param {number} options.longestChunk In samples.
 */
export function createEchoFilter(options) {
  const { partials, notes, referenceHz, sampleRate, longestChunk } = options;
  const notches = new Map();
  const work = new Float64Array(longestChunk);
  const cleaned = new Int16Array(longestChunk);
  let next = 0;
  let oldestNote = 0;
  let nowMs = 0;
  let removedPower = 0;
  let echoPower = 0;

  function placeNotches(fromMs, toMs) {
    while (partials[next]?.onsetMs < toMs + BEFORE_MS) {
      const { hz, onsetMs, durationMs } = partials[next++];
      const notch = notches.get(hz) ?? createNotch(hz, sampleRate);
      notch.untilMs = Math.max(
        notch.untilMs,
        onsetMs + durationMs + RINGING_MS,
      );
      notches.set(hz, notch);
    }
    notches.forEach(
      ({ untilMs }, hz) => untilMs < fromMs && notches.delete(hz),
    );
  }

  /**
   * @param {Int16Array} chunk
   * @param {number} fromMs The plan time that is heard as the chunk begins.
   * @returns {Int16Array} Valid until the next call.
   */
  function clean(chunk, fromMs) {
    const { length } = chunk;
    const lengthMs = (1000 * length) / sampleRate;
    nowMs = fromMs + lengthMs;
    placeNotches(fromMs, nowMs);
    const samples = work;
    const out = cleaned;
    samples.set(chunk);
    notches.forEach((notch) => applyNotch(notch, samples, length));
    let removed = 0;
    for (let i = 0; i < length; i++) {
      const value = samples[i];
      const difference = chunk[i] - value;
      removed += difference * difference;
      out[i] =
        value > FULL_SCALE
          ? FULL_SCALE
          : value < -FULL_SCALE
            ? -FULL_SCALE
            : value;
    }
    const kept = Math.exp(-lengthMs / SMOOTHING_MS);
    removedPower = kept * removedPower + ((1 - kept) * removed) / length;
    const fall = 10 ** ((-FALL_DB_PER_MS * lengthMs) / 10);
    echoPower = Math.max(removedPower, fall * echoPower);
    return out.subarray(0, length);
  }

  function isTarget(hz) {
    const isOver = (note) =>
      note && note.onsetMs + note.durationMs + TARGET_LINGERS_MS < nowMs;
    while (isOver(notes[oldestNote])) {
      oldestNote += 1;
    }
    const midi = hzToMidi(hz, referenceHz);
    for (let i = oldestNote; notes[i]?.onsetMs < nowMs; i++) {
      if (Math.abs(midi - notes[i].midi) < ON_TARGET_SEMITONES) {
        return true;
      }
    }
    return false;
  }

  /** Whether a reading of the cleaned sound is only what the notches left. */
  function isOwnSound({ hz, rms }) {
    const share = isTarget(hz) ? LEFT_OVER_ON_TARGET : LEFT_OVER;
    return (rms * FULL_SCALE) ** 2 < share * echoPower;
  }

  return { clean, isOwnSound };
}
