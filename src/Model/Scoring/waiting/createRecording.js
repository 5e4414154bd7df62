const { atan2, cos, exp, floor, log2, max, round, sin, PI } = Math;

// Seven seconds, at a rate that holds the lowest partials.
const RATE = 4410;
const CAPACITY = 32768;
const HIGHEST_HZ = 1500;
// A partial is picked out by two resonators of this half width in a row.
const WIDTH = 0.04;
const NARROWEST_HZ = 6;
const SETTLING_MS = 80;

/** Keeps the recent sound, so that single partials can be measured in it. */
export function createRecording(sampleRate) {
  const factor = round(sampleRate / RATE);
  const rate = sampleRate / factor;
  const kept = new Float32Array(CAPACITY);
  const memory = { count: 0, phase: 0, sum: 0 };
  let ignoredUntilMs = -Infinity;

  // Runs for every sample, so it works on locals alone.
  function push(pcm) {
    const samples = kept;
    const step = factor;
    const mask = CAPACITY - 1;
    const { length } = pcm;
    let { count, phase, sum } = memory;
    for (let i = 0; i < length; i++) {
      sum += pcm[i];
      if (++phase === step) {
        samples[count++ & mask] = sum;
        phase = 0;
        sum = 0;
      }
    }
    Object.assign(memory, { count, phase, sum });
  }

  /**
   * @returns The mean `power` near `hz` between two stream times, and how many
   *   `cents` above `hz` it lies.
   */
  function partialAt(hz, fromMs, toMs) {
    if (hz > HIGHEST_HZ || fromMs < ignoredUntilMs) {
      return { power: 0, cents: 0 };
    }
    const samples = kept;
    const mask = CAPACITY - 1;
    // Rounding up could reach a sample that has not been written yet.
    const [start, from, to] = [fromMs - SETTLING_MS, fromMs, toMs].map((ms) =>
      floor((ms * rate) / 1000),
    );
    const turn = (2 * PI * hz) / rate;
    const pole = exp((-2 * PI * max(NARROWEST_HZ, WIDTH * hz)) / rate);
    const poleRe = pole * cos(turn);
    const poleIm = pole * sin(turn);
    let [re1, im1, re2, im2, along, across] = [0, 0, 0, 0, 0, 0];
    for (let i = start; i < to; i++) {
      const re = poleRe * re1 - poleIm * im1 + samples[i & mask];
      im1 = poleIm * re1 + poleRe * im1;
      re1 = re;
      const nextRe = poleRe * re2 - poleIm * im2 + re1;
      const nextIm = poleIm * re2 + poleRe * im2 + im1;
      if (i >= from) {
        along += nextRe * re2 + nextIm * im2;
        across += nextIm * re2 - nextRe * im2;
      }
      re2 = nextRe;
      im2 = nextIm;
    }
    return {
      power: (Math.hypot(along, across) * (1 - pole) ** 4) / (to - from),
      cents: 1200 * log2(atan2(across, along) / turn) || 0,
    };
  }

  return {
    push,
    partialAt,
    /** Whatever sounds before this stream time has no partials. */
    ignoreUntil(ms) {
      ignoredUntilMs = ms;
    },
  };
}
