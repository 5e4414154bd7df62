const FULL_SCALE = 32768;
// The low-pass filter is this many output samples long, which push unrolls.
const FILTER_SPAN = 4;
// Of the output rate. Aliased partials keep their period, so a soft edge does.
const CUTOFF = 0.31;
const CAPACITY = 16384;
const KEPT = 4096;
const CLIPPED = 32000;

/** A Hann-windowed sinc, cut into one piece for each output that it feeds. */
function lowPassPieces(factor) {
  const length = FILTER_SPAN * factor;
  const taps = Array.from({ length }, (_, i) => {
    const x = (i - (length - 1) / 2) / factor;
    const taper = Math.cos((Math.PI * x) / (FILTER_SPAN + 1)) ** 2;
    const angle = 2 * Math.PI * CUTOFF * x;
    return taper * (Math.sin(angle) / angle);
  });
  const gain = FULL_SCALE * taps.reduce((sum, tap) => sum + tap);
  return Array.from({ length: FILTER_SPAN }, (_, piece) =>
    Float64Array.from(
      taps.slice(piece * factor, (piece + 1) * factor),
      (tap) => tap / gain,
    ),
  );
}

/**
 * Keeps the recent sound of one frequency band, at a reduced rate.
 *
 * `samples[end - 1]` is the newest sample, as a share of full scale, and at
 * least 4096 lie before `end`. `energy[i]` is the sum of the squares before
 * `samples[i]`. `clipped` tells whether the last hop reached full scale.
 *
 * @param {object} options `onHop` is called after every `hopMs` or just over.
 */
export function createBand({ sampleRate, bandRate, highPassHz, hopMs, onHop }) {
  const factor = Math.max(1, Math.round(sampleRate / bandRate));
  const rate = sampleRate / factor;
  const hop = Math.ceil((rate * hopMs) / 1000);
  const pieces = lowPassPieces(factor);
  const leak = Math.exp((-2 * Math.PI * highPassHz) / rate);
  const sums = new Float64Array(FILTER_SPAN);
  const band = {
    rate,
    hop,
    samples: new Float32Array(CAPACITY),
    energy: new Float64Array(CAPACITY + 1),
    end: KEPT,
    atMs: 0,
    clipped: false,
    push,
  };
  const state = { phase: 0, filled: 0, low: 0, high: 0, hops: 0 };

  function finishHop() {
    band.end += hop;
    state.hops += 1;
    band.atMs = (1000 * state.hops * hop) / rate;
    onHop();
    band.clipped = false;
    if (band.end + hop > CAPACITY) {
      const from = band.end - KEPT;
      const spent = band.energy[from];
      band.samples.copyWithin(0, from, band.end);
      for (let i = 0; i <= KEPT; i++) {
        band.energy[i] = band.energy[from + i] - spent;
      }
      band.end = KEPT;
    }
  }

  // Runs for every input sample, so it works on locals alone.
  function push(pcm) {
    const { samples, energy } = band;
    const [first, second, third, fourth] = pieces;
    const length = pcm.length;
    const step = factor;
    let { phase, filled, low, high } = state;
    let [sum1, sum2, sum3, sum4] = sums;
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
        const at = band.end + filled;
        samples[at] = high;
        energy[at + 1] = energy[at] + high * high;
        if (x > CLIPPED || x < -CLIPPED) {
          band.clipped = true;
        }
        if (++filled === hop) {
          filled = 0;
          finishHop();
        }
      }
    }
    sums.set([sum1, sum2, sum3, sum4]);
    Object.assign(state, { phase, filled, low, high });
  }

  return band;
}

/** The level in dBFS of `length` samples that end `back` before the newest. */
export function levelOf({ energy, end }, length, back = 0) {
  const sum = energy[end - back] - energy[end - back - length];
  return 10 * Math.log10(Math.max(sum / length, 1e-12));
}
