import FFT from 'fft.js';

import {
  CLICK_MS,
  clickEnvelope,
  clickPartials,
  SESSION_BAND,
} from '../Sound/click.js';
import { CENTRE_HZ } from './createBaseband.js';

/** Baseband samples searched for one click: about 640 ms. */
export const WINDOW = 2048;

// A peak is compared with the correlation from 1 to 6 ms away, on the side
// where that is stronger.
const GUARD = 3;
const SURROUND = 16;

let shared = null;

/** The transform's tables take a few ms to build, so they are built once. */
function sharedFft() {
  shared ??= new FFT(WINDOW);
  return shared;
}

function writeClick(out, click, rate) {
  const partials = clickPartials(click);
  const length = Math.floor((CLICK_MS * rate) / 1000);
  const { cos, sin } = Math;
  out.fill(0);
  for (const { hz, phase } of partials) {
    const step = (2 * Math.PI * (hz - CENTRE_HZ)) / rate;
    for (let i = 0; i < length; i++) {
      out[2 * i] += cos(step * i + phase);
      out[2 * i + 1] += sin(step * i + phase);
    }
  }
  for (let i = 0; i < length; i++) {
    const gain = clickEnvelope((1000 * i) / rate);
    out[2 * i] *= gain;
    out[2 * i + 1] *= gain;
  }
}

/**
 * The cross-spectrum with only its phases kept. Every frequency then has one
 * vote, and a loud note, which fills few of them, can't outvote the click.
 */
function crossPhases(out, heard, known, rate) {
  const { sqrt } = Math;
  const edge = ((SESSION_BAND.highHz - CENTRE_HZ) * WINDOW) / rate;
  for (let bin = 0; bin < WINDOW; bin++) {
    const i = 2 * bin;
    const re = heard[i] * known[i] + heard[i + 1] * known[i + 1];
    const im = heard[i + 1] * known[i] - heard[i] * known[i + 1];
    const size = sqrt(re * re + im * im);
    const isInBand = size > 0 && (bin < edge || bin > WINDOW - edge);
    // Conjugated, so that a forward transform serves as the inverse.
    out[i] = isInBand ? re / size : 0;
    out[i + 1] = isInBand ? -im / size : 0;
  }
}

/**
 * How far each lag stands above its surroundings. A clap or a plucked string
 * raises the correlation over the click's whole length; only the click itself
 * raises it at one lag.
 */
function sharpnessOf(correlation) {
  const sums = new Float64Array(WINDOW + 1);
  for (let i = 0; i < WINDOW; i++) {
    const re = correlation[2 * i];
    const im = correlation[2 * i + 1];
    sums[i + 1] = sums[i] + re * re + im * im;
  }
  const sharpness = new Float32Array(WINDOW);
  const reach = GUARD + SURROUND;
  const mean = sums[WINDOW] / WINDOW;
  for (let i = reach; i < WINDOW - reach && mean > 0; i++) {
    const before = sums[i - GUARD] - sums[i - reach];
    const after = sums[i + reach + 1] - sums[i + GUARD + 1];
    const around = (before > after ? before : after) / SURROUND;
    sharpness[i] = (sums[i + 1] - sums[i]) / (around > mean ? around : mean);
  }
  return sharpness;
}

/**
 * Looks for a known click in a window of the baseband. It yields after each
 * step of about a millisecond, so that the work is spread over chunks.
 *
 * @returns {Generator<void, Float32Array>} For each sample of the window, the
 *   evidence that the click begins there: about 1 where it doesn't.
 */
export function* matchClick(click, baseband, first) {
  const fft = sharedFft();
  yield;
  const [signal, heard, known] = [0, 1, 2].map(
    () => new Float32Array(2 * WINDOW),
  );
  writeClick(signal, click, baseband.rate);
  yield;
  fft.transform(known, signal);
  do {
    yield;
  } while (baseband.count() < first + WINDOW);
  baseband.read(first, signal);
  yield;
  fft.transform(heard, signal);
  yield;
  crossPhases(signal, heard, known, baseband.rate);
  yield;
  fft.transform(heard, signal);
  yield;
  return sharpnessOf(heard);
}
