import { sumOf } from '../numbers.js';

const FULL_SCALE = 32768;
// The low-pass filter is this many output samples long, which push unrolls.
const FILTER_SPAN = 4;
// As a share of the output rate. Aliasing keeps a period, so it may be gentle.
const CUTOFF = 0.31;
// A low-pass at this frequency removes the click, which lies above 1.7 kHz.
const MUFFLE_HZ = 600;
const CAPACITY = 16384;
const KEPT = 1024;
const CLIPPED = 32000;
// -120 dBFS, so that digital silence has a finite level.
const SILENCE = 1e-12;

/** A Hann-windowed sinc, cut into one piece for each output that it feeds. */
function lowPassPieces(factor) {
  const length = FILTER_SPAN * factor;
  const taps = Array.from({ length }, (_, i) => {
    const x = (i - (length - 1) / 2) / factor;
    const taper = Math.cos((Math.PI * x) / (FILTER_SPAN + 1)) ** 2;
    const angle = 2 * Math.PI * CUTOFF * x;
    return taper * (Math.sin(angle) / angle);
  });
  const gain = FULL_SCALE * sumOf(taps);
  return Array.from({ length: FILTER_SPAN }, (_, piece) =>
    Float64Array.from(
      taps.slice(piece * factor, (piece + 1) * factor),
      (tap) => tap / gain,
    ),
  );
}

/** Moves running sums to the front, and restarts them to keep them exact. */
function keepRecent(sums, from) {
  const spent = sums[from];
  for (let i = 0; i <= KEPT; i++) {
    sums[i] = sums[from + i] - spent;
  }
}

/**
 * Keeps the recent sound of one frequency band, at a reduced rate.
 *
 * `samples[end - 1]` is the newest sample, as a share of full scale, and at
 * least 1024 lie before `end`. `energy[i]` is the sum of the squares before
 * `samples[i]`, and `muffledEnergy` the same of the sound below a click's
 * frequencies. `clipped` tells whether the last hop reached full scale.
 *
 * @param {object} options `onHop` is called after every `hopMs` or just over.
 */
export function createBand({ sampleRate, bandRate, highPassHz, hopMs, onHop }) {
  const factor = Math.max(1, Math.round(sampleRate / bandRate));
  const rate = sampleRate / factor;
  const hop = Math.ceil((rate * hopMs) / 1000);
  const pieces = lowPassPieces(factor);
  const leak = Math.exp((-2 * Math.PI * highPassHz) / rate);
  const muffle = 1 - Math.exp((-2 * Math.PI * MUFFLE_HZ) / rate);
  const band = {
    rate,
    hop,
    samples: new Float32Array(CAPACITY),
    energy: new Float64Array(CAPACITY + 1),
    muffledEnergy: new Float64Array(CAPACITY + 1),
    end: KEPT,
    atMs: 0,
    clipped: false,
    push,
  };
  // The filters' memory between chunks.
  const memory = {
    phase: 0,
    filled: 0,
    sum1: 0,
    sum2: 0,
    sum3: 0,
    sum4: 0,
    low: 0,
    high: 0,
    soft1: 0,
    soft2: 0,
    soft3: 0,
  };
  let hops = 0;

  function finishHop() {
    band.end += hop;
    hops += 1;
    band.atMs = (1000 * hops * hop) / rate;
    onHop();
    band.clipped = false;
    if (band.end + hop > CAPACITY) {
      const from = band.end - KEPT;
      band.samples.copyWithin(0, from, band.end);
      keepRecent(band.energy, from);
      keepRecent(band.muffledEnergy, from);
      band.end = KEPT;
    }
  }

  // Runs for every input sample, so it works on locals alone.
  function push(pcm) {
    const { samples, energy, muffledEnergy } = band;
    const [first, second, third, fourth] = pieces;
    const length = pcm.length;
    const step = factor;
    let { phase, filled, sum1, sum2, sum3, sum4 } = memory;
    let { low, high, soft1, soft2, soft3 } = memory;
    for (let i = 0; i < length; i++) {
      const x = pcm[i];
      sum1 += x * first[phase];
      sum2 += x * second[phase];
      sum3 += x * third[phase];
      sum4 += x * fourth[phase];
      if (++phase === step) {
        high = leak * high + sum4 - low;
        low = sum4;
        sum4 = sum3;
        sum3 = sum2;
        sum2 = sum1;
        sum1 = 0;
        phase = 0;
        soft1 += muffle * (high - soft1);
        soft2 += muffle * (soft1 - soft2);
        soft3 += muffle * (soft2 - soft3);
        const at = band.end + filled;
        samples[at] = high;
        energy[at + 1] = energy[at] + high * high;
        muffledEnergy[at + 1] = muffledEnergy[at] + soft3 * soft3;
        if (x > CLIPPED || x < -CLIPPED) {
          band.clipped = true;
        }
        if (++filled === hop) {
          filled = 0;
          finishHop();
        }
      }
    }
    Object.assign(memory, { phase, filled, sum1, sum2, sum3, sum4 });
    Object.assign(memory, { low, high, soft1, soft2, soft3 });
  }

  return band;
}

function decibelsOf(power) {
  return 10 * Math.log10(Math.max(power, SILENCE));
}

/** The level in dBFS of the `length` samples before `end`. */
export function levelOf(energy, end, length) {
  return decibelsOf((energy[end] - energy[end - length]) / length);
}

/** That of the top of the band in the newest samples, by their fourth difference. */
export function brightLevelOf({ samples, end }, length) {
  let sum = 0;
  for (let i = end - length - 2; i < end - 2; i++) {
    const near = samples[i - 1] + samples[i + 1];
    const x = 6 * samples[i] - 4 * near + samples[i - 2] + samples[i + 2];
    sum += x * x;
  }
  return decibelsOf(sum / length);
}
