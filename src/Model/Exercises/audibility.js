import { midiToHz } from '../Music/frequency.js';
import { MS_IN_MINUTE } from './tempoMap.js';

const SHORTEST_MS = 125;
const FEWEST_PERIODS = 8;
// Fixed, so that retuning the app never changes which notes are scored.
const NOMINAL_REFERENCE_HZ = 440;
const ROUNDING_MS = 1e-6;

function shortestAudibleMs(midi) {
  const periodMs = 1000 / midiToHz(midi, NOMINAL_REFERENCE_HZ);
  return Math.max(SHORTEST_MS, FEWEST_PERIODS * periodMs);
}

/** Whether a note of this pitch lasts long enough for the app to judge it. */
export function isLongEnough(midi, durationMs) {
  return durationMs + ROUNDING_MS >= shortestAudibleMs(midi);
}

/** The fastest whole tempo at which a note of so many quarters is judged. */
export function fastestBpm(midi, quarters) {
  return Math.floor((quarters * MS_IN_MINUTE) / shortestAudibleMs(midi));
}
