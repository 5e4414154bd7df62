import { midiToHz } from '../Music/frequency.js';

const SHORTEST_MS = 125;
const FEWEST_PERIODS = 8;
// Fixed, so that retuning the app never changes which notes are scored.
const NOMINAL_REFERENCE_HZ = 440;
const ROUNDING_MS = 1e-6;

/** The shortest note of this pitch, in ms, that the app can judge. */
export function shortestAudibleMs(midi) {
  const periodMs = 1000 / midiToHz(midi, NOMINAL_REFERENCE_HZ);
  return Math.max(SHORTEST_MS, FEWEST_PERIODS * periodMs);
}

export function isLongEnough(midi, durationMs) {
  return durationMs + ROUNDING_MS >= shortestAudibleMs(midi);
}
