import { FREE_BEFORE_MS } from '../Sound/accompaniment.js';

// A notch opens a little before its partial is due. It stays while the room
// rings, but is gone by the time that the player needs its pitch.
const BEFORE_MS = 20;
const RINGING_MS = FREE_BEFORE_MS;

// Wide enough to follow the attack of a sixteenth, and narrow enough to leave
// most of the semitone beside it.
const WIDTH = 0.06;
const NARROWEST_HZ = 12;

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

/** The power of the sinusoid that a notch is taking out, as Goertzel has it. */
function powerIn({ gain, twiceCos, state1, state2 }) {
  const stored = state1 ** 2 + state2 ** 2 - twiceCos * state1 * state2;
  return 2 * (1 - gain) ** 2 * stored;
}

/**
 * Keeps a notch filter on each partial for as long as it sounds.
 *
 * @param {Partial[]} partials In plan time, in order of onset.
 */
export function createNotches(partials, sampleRate) {
  const notches = new Map();
  let next = 0;

  /** Filters, in place, `length` samples that span these plan times. */
  function apply(samples, length, fromMs, toMs) {
    while (partials[next]?.onsetMs < toMs + BEFORE_MS) {
      const { hz, onsetMs, durationMs } = partials[next++];
      const notch = notches.get(hz) ?? createNotch(hz, sampleRate);
      notch.untilMs = Math.max(
        notch.untilMs,
        onsetMs + durationMs + RINGING_MS,
      );
      notches.set(hz, notch);
    }
    notches.forEach((notch, hz) => {
      if (notch.untilMs < fromMs) {
        notches.delete(hz);
      } else {
        applyNotch(notch, samples, length);
      }
    });
  }

  /** Calls `visit(hz, power)` with what each notch is taking out. */
  function forEachPower(visit) {
    notches.forEach((notch, hz) => visit(hz, powerIn(notch)));
  }

  return { apply, forEachPower };
}
