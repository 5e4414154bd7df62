import { SESSION_BAND } from '../Sound/click.js';

export const CENTRE_HZ = (SESSION_BAND.lowHz + SESSION_BAND.highHz) / 2;

// A little over the band's width, in complex samples a second.
const WANTED_RATE = 3150;

// Five seconds of samples: the search can't begin before the first positions.
const KEPT = 16384;

/**
 * Keeps the click's band of the microphone's sound, shifted down to 0 Hz and
 * thinned to a fourteenth of the samples, which makes matching it cheap.
 */
export function createBaseband(sampleRate) {
  const factor = Math.round(sampleRate / WANTED_RATE);
  const rate = sampleRate / factor;
  const turn = (2 * Math.PI * CENTRE_HZ) / sampleRate;
  const ring = new Float32Array(2 * KEPT);
  let count = 0;

  // A band-pass of three periods, worked out only where a sample is kept.
  const span = 3 * factor;
  const hann = (i) => Math.sin((Math.PI * (i + 0.5)) / span) ** 2;
  const tapsRe = Array.from(
    { length: span },
    (_, i) => hann(i) * Math.cos(turn * i),
  );
  const tapsIm = Array.from(
    { length: span },
    (_, i) => -hann(i) * Math.sin(turn * i),
  );
  let held = new Float32Array(span);
  let heldLength = factor;

  function push(chunk) {
    const length = heldLength + chunk.length;
    if (held.length < length) {
      const larger = new Float32Array(length + span);
      larger.set(held);
      held = larger;
    }
    const samples = held;
    samples.set(chunk, heldLength);
    let at = 0;
    for (; at + span <= length; at += factor) {
      let re = 0;
      let im = 0;
      for (let i = 0; i < span; i++) {
        const value = samples[at + i];
        re += value * tapsRe[i];
        im += value * tapsIm[i];
      }
      const cos = Math.cos(turn * factor * count);
      const sin = Math.sin(turn * factor * count);
      const slot = 2 * (count++ % KEPT);
      ring[slot] = re * cos + im * sin;
      ring[slot + 1] = im * cos - re * sin;
    }
    samples.copyWithin(0, at, length);
    heldLength = length - at;
  }

  /** Fills `out` (re, im, re, …) from sample `first` on; zeros where none is kept. */
  function read(first, out) {
    const from = Math.max(first, 0, count - KEPT);
    const to = Math.min(first + out.length / 2, count);
    out.fill(0);
    for (let i = from; i < to; i++) {
      out[2 * (i - first)] = ring[2 * (i % KEPT)];
      out[2 * (i - first) + 1] = ring[2 * (i % KEPT) + 1];
    }
  }

  return { rate, push, read, count: () => count };
}
