const SMOOTHING_MS = 30;
// A steady sinusoid stays near its own mean over this time.
const STEADY_OVER_MS = 100;
const LEARN_MS = 120;

// While somebody plays, a difference under this share of the amplitude is the
// room or the clocks drifting. A larger one is the player, and moves the
// estimate by only so much of its amplitude in a second.
const DRIFT = 0.25;
const CREEP_PER_MS = 0.00015;

// A gap in the sound, or a nudged phone, gives the drone a new phase while the
// player goes on. A sinusoid that keeps still, and is not much stronger than the
// drone was alone, is the drone again. Both limits are shares of that power.
const MOST_OF_ALONE = 1.5;
const STILL = 0.05;
const STILL_OVER_MS = 120;

const powerOf = (re, im) => (re * re + im * im) / 2;

/** How far a mean over `overMs` moves towards the value of a block. */
export function smoothingOf(blockMs, overMs = SMOOTHING_MS) {
  return blockMs / (overMs + blockMs / 2);
}

/**
 * Learns the amplitude and phase with which one steady sinusoid reaches the
 * microphone, and subtracts it. Unlike a notch, that leaves a player on the same
 * pitch whole. Amplitudes are complex, with their phase at sample 0.
 *
 * Both loops use two-term recurrences, since Math.cos is slow on Hermes.
 */
export function createCanceller(hz, sampleRate, blockLength) {
  const step = (2 * Math.PI * hz) / sampleRate;
  const blockMs = (1000 * blockLength) / sampleRate;
  const known = { re: 0, im: 0 };
  const left = { re: 0, im: 0 };
  const mean = { re: 0, im: 0 };
  const slowMean = { re: 0, im: 0 };
  const block = { re: 0, im: 0 };
  let alonePower = 0;

  const valueAt = (n) =>
    known.re * Math.cos(step * n) - known.im * Math.sin(step * n);

  /** Cleans `length` samples in place, of which the first is number `first`. */
  function subtract(samples, length, first) {
    const twiceCos = 2 * Math.cos(step);
    let before = valueAt(first - 1);
    let value = valueAt(first);
    for (let i = 0; i < length; i++) {
      samples[i] -= value;
      const next = twiceCos * value - before;
      before = value;
      value = next;
    }
  }

  /** Adds what is left of it in the cleaned samples to the block (Goertzel). */
  function measure(samples, length, first) {
    const twiceCos = 2 * Math.cos(step);
    let last = 0;
    let before = 0;
    for (let i = 0; i < length; i++) {
      const next = samples[i] + twiceCos * last - before;
      before = last;
      last = next;
    }
    const end = step * (first + length);
    const scale = 2 / blockLength;
    block.re += scale * (last * Math.cos(end - step) - before * Math.cos(end));
    block.im -= scale * (last * Math.sin(end - step) - before * Math.sin(end));
  }

  /**
   * @returns The smoothed powers of all that is `heard` at this frequency, of
   *   the part that is `unexplained`, and of how far it has just `moved`.
   */
  function endBlock() {
    for (const axis of ['re', 'im']) {
      left[axis] += smoothingOf(blockMs) * (block[axis] - left[axis]);
      mean[axis] +=
        smoothingOf(blockMs, STEADY_OVER_MS) *
        (known[axis] + left[axis] - mean[axis]);
      slowMean[axis] +=
        smoothingOf(blockMs, STILL_OVER_MS) * (mean[axis] - slowMean[axis]);
      block[axis] = 0;
    }
    const re = known.re + left.re;
    const im = known.im + left.im;
    return {
      heard: powerOf(re, im),
      unexplained: powerOf(left.re, left.im),
      moved: powerOf(re - mean.re, im - mean.im),
    };
  }

  function rateUnderPlayer() {
    const off = Math.hypot(left.re, left.im) / Math.hypot(known.re, known.im);
    const rate = 1 / LEARN_MS / (1 + (off / DRIFT) ** 4);
    // With nothing known or heard, `off` is not a number.
    return Math.min(1 / LEARN_MS, Math.max(rate, CREEP_PER_MS / off)) || 0;
  }

  function isDroneAgain() {
    const power = powerOf(mean.re, mean.im);
    const moved = powerOf(mean.re - slowMean.re, mean.im - slowMean.im);
    return power < MOST_OF_ALONE * alonePower && moved < STILL * alonePower;
  }

  /**
   * Moves the estimate towards what is heard: freely only if that is the drone.
   * @param {number} freeBelow Under this power, whatever is heard may be.
   */
  function learn(isAlone, freeBelow) {
    const isFree =
      isAlone || isDroneAgain() || powerOf(mean.re, mean.im) < freeBelow;
    const share = blockMs * (isFree ? 1 / LEARN_MS : rateUnderPlayer());
    for (const axis of ['re', 'im']) {
      known[axis] += share * left[axis];
      left[axis] *= 1 - share;
    }
    if (isAlone) {
      alonePower = powerOf(known.re, known.im);
    }
  }

  return { subtract, measure, endBlock, learn };
}
