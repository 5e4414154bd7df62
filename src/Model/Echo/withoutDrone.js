import { droneSound } from '../Sound/drone.js';
import { createCanceller, smoothingOf } from './createCanceller.js';
import { createDroneWatch } from './createDroneWatch.js';
import { isHeadphones } from './isHeadphones.js';

const FULL_SCALE = 32767;
const BLOCK_MS = 12;
// An overdriven speaker adds this harmonic of the root, which misleads the
// detector on low notes.
const DISTORTION_HARMONIC = 5;
// Steady partials move by less than this share of their power.
const STEADY = 0.02;
// A player may begin with the drone and never rest. Until it has been heard
// alone, a partial with less than this share of the sound is taken for it.
const WEAK = 0.2;
// A reading looks back over a window, which may still hold the drone's remains.
const LINGERS_MS = 40;
const TONE_RINGS_MS = 100;

/**
 * Makes a scorer that never hears the drone: it is subtracted from the samples,
 * and what remains has no pitch while the drone sounds alone.
 *
 * @param {Function} createAnyScorer `createScorer` or `createWaitingScorer`.
 * @param {object} options The scorer's, the plan's `drone` (or null) and the
 *   `output` that plays it.
 */
export function withoutDrone(createAnyScorer, { drone, output, ...options }) {
  if (!drone) {
    return createAnyScorer(options);
  }
  const { sampleRate, referenceHz } = options;
  const { rootHz, partials } = droneSound(drone, referenceHz);
  // In whole periods of the root, no partial leaks into another's measurement.
  const periods = Math.round((BLOCK_MS * rootHz) / 1000);
  const blockLength = Math.round((periods * sampleRate) / rootHz);
  const lengthMs = (1000 * blockLength) / sampleRate;
  const cancellers = [
    DISTORTION_HARMONIC * rootHz,
    ...partials.map(({ hz }) => hz),
  ].map((hz) => createCanceller(hz, sampleRate, blockLength));
  const watch = createDroneWatch(output.kind === 'speaker');
  const work = new Float64Array(blockLength);
  const cleaned = new Int16Array(blockLength);
  let count = 0;
  let energy = 0;
  let power = 0;
  let sinceAloneMs = Infinity;
  let deafForMs = 0;

  const scorer = createAnyScorer({
    ...options,
    isOwnSound: () => sinceAloneMs <= LINGERS_MS,
  });

  function endBlock() {
    power += smoothingOf(lengthMs) * (energy / blockLength - power);
    energy = 0;
    const [, ...powers] = cancellers.map((canceller) => canceller.endBlock());
    deafForMs -= lengthMs;
    if (deafForMs > 0) {
      return;
    }
    const totalOf = (name) => powers.reduce((sum, p) => sum + p[name], 0);
    const isAlone = watch.isAlone({
      lengthMs,
      power,
      heard: powers.map(({ heard }) => heard),
      unexplained: powers.map(({ unexplained }) => unexplained),
      isSteady: totalOf('moved') < STEADY * totalOf('heard'),
    });
    sinceAloneMs = isAlone ? 0 : sinceAloneMs + lengthMs;
    const freeBelow =
      watch.isKnown() || isHeadphones(output) ? 0 : WEAK * power;
    cancellers.forEach((canceller) => canceller.learn(isAlone, freeBelow));
  }

  // Runs for every sample, so its loop works on locals alone.
  function clean(piece) {
    const { length } = piece;
    const samples = work;
    const out = cleaned;
    const most = FULL_SCALE;
    samples.set(piece);
    cancellers.forEach(({ subtract }) => subtract(samples, length, count));
    cancellers.forEach(({ measure }) => measure(samples, length, count));
    let sum = 0;
    for (let i = 0; i < length; i++) {
      const value = samples[i];
      sum += piece[i] * piece[i];
      out[i] = value > most ? most : value < -most ? -most : value;
    }
    energy += sum;
    count += length;
    return out.subarray(0, length);
  }

  function push(chunk) {
    for (let at = 0; at < chunk.length;) {
      const end = at + blockLength - (count % blockLength);
      const piece = clean(chunk.subarray(at, end));
      if (count % blockLength === 0) {
        endBlock();
      }
      scorer.push(piece);
      at = end;
    }
  }

  /** The app's tone is as steady as the drone, and must not be learnt as it. */
  function deafen(ms) {
    deafForMs = ms + TONE_RINGS_MS;
    scorer.deafen(ms);
  }

  return { ...scorer, push, deafen };
}
