import { WINDOW } from './createPeriodFinder.js';
import { createPeak, findPeak } from './periodicity.js';

const { ceil, floor, min, round } = Math;

// Other pitches pull less on a period that is timed over several of them. More
// than these would blur a vibrato.
const PERIODS = 4;
// A peak under this share of the reading's clarity is not the note's.
const LEAST_SHARE = 0.8;
const REACH = 8;
const SIZE = 1000;
// A plucked string is stiff, so its upper partials are sharp. A moving mean over this share of
// the period leaves the lowest few, which are not.
const SMOOTHING = 0.08;

/**
 * Times a low note again once it has lasted, over more periods than fit into
 * pitchy's window.
 *
 * @returns {function(number, number, number): number} Takes the period, how
 *   many samples the note has lasted and its clarity. Returns the exact period.
 */
export function createHeldRefiner(band, isPlucked) {
  const peak = createPeak();
  const smoothed = {
    samples: new Float32Array(SIZE),
    energy: new Float64Array(SIZE + 1),
    end: 0,
  };

  /** The newest `length` samples, through a triangle of two moving means. */
  function smooth(length, width) {
    const { samples: heard, end } = band;
    const { samples, energy } = smoothed;
    const from = end - length;
    let slope = 0;
    let sum = 0;
    let power = 0;
    for (let i = 0; i < length; i++) {
      slope += heard[from + i];
      if (i >= width) {
        slope -= 2 * heard[from + i - width];
        slope += i >= 2 * width ? heard[from + i - 2 * width] : 0;
      }
      sum += slope;
      samples[i] = sum;
      power += sum * sum;
      energy[i + 1] = power;
    }
    smoothed.end = length;
    return smoothed;
  }

  return function refineHeld(period, lasted, clarity) {
    const width = isPlucked ? round(SMOOTHING * period) : 0;
    const margin = WINDOW + 2 * (REACH + width);
    const periods = min(PERIODS, floor(min(lasted, SIZE - margin) / period));
    const lag = periods * period;
    if (periods < 1 || (width < 2 && periods <= floor(WINDOW / 2 / period))) {
      return period;
    }
    const sound = width < 2 ? band : smooth(ceil(lag) + margin, width);
    findPeak(sound, lag, min(REACH, period / 5), WINDOW, peak);
    return peak.height < LEAST_SHARE * clarity ? period : peak.lag / periods;
  };
}
