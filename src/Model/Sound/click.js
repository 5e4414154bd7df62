import { seededRandom } from '../Music/random.js';
import { samplesIn } from './wav.js';

/**
 * A click is a burst of noise, so that it is never taken for a note.
 *
 * @typedef {{lowHz: number, highHz: number, gain: number, seed: number}} Click
 */

export const CLICK_MS = 30;

/** Above most fundamentals, and where a phone's speaker is at its loudest. */
export const SESSION_BAND = { lowHz: 1700, highHz: 4300 };

const ATTACK_MS = 0.5;
const DECAY_MS = 14;
const ACCENT_GAIN = 0.95;
const BEAT_GAIN = 0.6;

/**
 * The click of a practice session. Clicks of different seeds sound alike, but
 * a matched filter tells them apart.
 */
export function sessionClick(seed, isAccented) {
  return { ...SESSION_BAND, seed, gain: isAccented ? ACCENT_GAIN : BEAT_GAIN };
}

/** A click's loudness, from 0 to 1, `ms` after it begins. */
export function clickEnvelope(ms) {
  const edges = Math.min(1, ms / ATTACK_MS, (CLICK_MS - ms) / DECAY_MS);
  return Math.max(0, edges) * Math.exp(-ms / DECAY_MS);
}

/**
 * The equally strong sinusoids that make up a click's noise. They lie so close
 * together that their sum doesn't repeat within the click.
 *
 * @returns {{hz: number, phase: number}[]}
 */
export function clickPartials({ lowHz, highHz, seed }) {
  const random = seededRandom(seed);
  const spacingHz = 1000 / CLICK_MS;
  const length = Math.floor((highHz - lowHz) / spacingHz);
  return Array.from({ length }, (_, i) => ({
    hz: lowHz + (i + 0.5) * spacingHz,
    phase: 2 * Math.PI * random(),
  }));
}

/** @returns {Float32Array} The click's samples, which peak at its gain. */
export function renderClick(click, sampleRate) {
  const samples = new Float32Array(samplesIn(CLICK_MS, sampleRate));
  const { length } = samples;
  const { cos } = Math;
  for (const { hz, phase } of clickPartials(click)) {
    const step = (2 * Math.PI * hz) / sampleRate;
    for (let i = 0; i < length; i++) {
      samples[i] += cos(step * i + phase);
    }
  }
  const shaped = samples.map(
    (value, i) => value * clickEnvelope((1000 * i) / sampleRate),
  );
  const peak = Math.max(...shaped.map(Math.abs));
  return shaped.map((value) => (value * click.gain) / peak);
}
