import { PitchDetector } from 'pitchy';
import { findPeak } from './periodicity.js';

export const WINDOW = 256;
export const MIN_CLARITY = 0.8;

export function createDetector(band, { lowHz, highHz }) {
  const pitchy = PitchDetector.forFloat32Array(WINDOW);
  pitchy.clarityThreshold = 0.85;
  const input = new Float32Array(WINDOW);
  const longest = band.rate / lowHz;
  const shortest = band.rate / highHz;
  const peak = { lag: 0, height: 0 };
  const found = { hz: null, clarity: 0 };

  function measure(lag, reach) {
    findPeak(band, lag, reach, WINDOW - Math.round(lag), peak);
  }

  function chooseOctave(period) {
    let best = period;
    let height = found.clarity;
    for (let n = 2; n <= 5; n++) {
      const lag = period / n;
      if (lag >= shortest && lag < 12) {
        measure(lag, 0.5);
        if (
          peak.height > found.clarity - 0.06 &&
          Math.abs(peak.lag / lag - 1) < 0.04
        ) {
          best = peak.lag;
          height = peak.height;
        }
      }
    }
    if (best === period && height < 0.97) {
      for (let n = 2; n <= 3 && n * period <= longest; n++) {
        measure(n * period, 1 + 0.03 * period);
        if (1 - peak.height < 0.4 * (1 - height) - 0.01) {
          best = peak.lag;
          height = peak.height;
        }
      }
    }
    found.clarity = height;
    return best;
  }

  function refine(period) {
    const most = Math.min(16, Math.floor((0.5 * WINDOW) / period));
    let best = period;
    for (let n = 1; n < most;) {
      n = Math.min(most, 4 * n);
      const lag = n * best;
      findPeak(
        band,
        lag,
        0.2 * best,
        Math.max(band.hop, WINDOW - Math.round(lag)),
        peak,
      );
      if (peak.height < 0.6) {
        break;
      }
      best = peak.lag / n;
    }
    return best;
  }

  return function detect() {
    const { samples, end, rate } = band;
    for (let i = 0, j = end - WINDOW; i < WINDOW; i++, j++) {
      input[i] = samples[j];
    }
    const result = pitchy.findPitch(input, rate);
    const period = rate / result[0];
    found.hz = null;
    found.clarity = 0;
    if (period >= shortest && period <= longest) {
      measure(period, 1);
      found.clarity = peak.height;
      const chosen = chooseOctave(peak.lag);
      if (found.clarity >= MIN_CLARITY) {
        found.hz = rate / refine(chosen);
      }
    }
    return found;
  };
}
