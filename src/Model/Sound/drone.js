import { midiToHz } from '../Music/frequency.js';
import { encodeSamples, samplesIn, wavOf } from './wav.js';

// The drone is harmonics of a root in the octave from D3, which puts them where
// a phone's speaker works. Their mix is unlike a string's, with no first and a
// weak second, so that Model/Echo can tell the two apart.
const LOWEST_ROOT_CENTS = 4950;
const GAINS = { 2: 0.1, 3: 0.15, 4: 0.2, 6: 0.07, 8: 0.08 };

const SAMPLE_RATE = 8000;
const CYCLE_SECONDS = 2;

/** Whole periods in whole samples, which costs under 0.2 cents of pitch. */
function cycleOf({ targetCents }, referenceHz) {
  const octaves = Math.floor((targetCents - LOWEST_ROOT_CENTS) / 1200);
  const exactHz = midiToHz(targetCents / 100 - 12 * octaves, referenceHz);
  const periods = Math.round(CYCLE_SECONDS * exactHz);
  const length = samplesIn((1000 * periods) / exactHz, SAMPLE_RATE);
  return { length, rootHz: (periods * SAMPLE_RATE) / length };
}

/**
 * @param {{targetCents: number}} drone A plan's.
 * @returns {{rootHz: number, partials: {hz: number, gain: number}[]}}
 */
export function droneSound(drone, referenceHz) {
  const { rootHz } = cycleOf(drone, referenceHz);
  const partials = Object.entries(GAINS).map(([harmonic, gain]) => ({
    hz: harmonic * rootHz,
    gain,
  }));
  return { rootHz, partials };
}

/**
 * The drone alone, to be played in a loop. One cycle is encoded and repeated as
 * text, so minutes of sound take milliseconds.
 *
 * @param {number} loopMs About how long it is.
 * @returns {Wav}
 */
export function droneWav(drone, referenceHz, loopMs) {
  const { length } = cycleOf(drone, referenceHz);
  const cycles = Math.ceil(loopMs / 1000 / CYCLE_SECONDS);

  function* encodeParts() {
    const cycle = new Float32Array(length);
    const { sin } = Math;
    for (const { hz, gain } of droneSound(drone, referenceHz).partials) {
      const step = (2 * Math.PI * hz) / SAMPLE_RATE;
      for (let i = 0; i < length; i++) {
        cycle[i] += gain * sin(step * i);
      }
    }
    yield* Array(cycles).fill(encodeSamples(cycle));
  }

  return wavOf(SAMPLE_RATE, cycles * length, encodeParts);
}
