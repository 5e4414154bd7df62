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
  const found = { hz: null, clarity: 0, fresh: false };
  const plain = { lag: 0, height: 0 };
  const other = { lag: 0, height: 0 };
  const SIZE = WINDOW + 16;
  const rest = {
    samples: new Float32Array(SIZE),
    energy: new Float64Array(SIZE + 1),
    end: SIZE,
  };
  let last = 0,
    lastHeight = 0,
    followed = false,
    held = 0,
    sinceHeld = 99,
    recent = false;

  function measure(sound, lag, reach) {
    findPeak(sound, lag, reach, WINDOW - Math.round(lag), peak);
  }

  function search(sound, out) {
    const { samples, end } = sound;
    for (let i = 0, j = end - WINDOW; i < WINDOW; i++, j++) {
      input[i] = samples[j];
    }
    const period = 1 / pitchy.findPitch(input, 1)[0];
    out.height = 0;
    if (!(period >= shortest && period <= 1 * longest)) return;
    measure(sound, period, 1);
    const base = peak.height;
    let doubt = peak.doubt;
    out.lag = peak.lag;
    out.height = base;
    if (base < 0.6) return;
    const found = out.lag;
    for (let n = 2; n <= 5; n++) {
      const lag = found / n;
      if (lag >= shortest && lag < 30) {
        measure(sound, lag, 0.5);
        if (
          peak.height >= MIN_CLARITY &&
          Math.abs(peak.lag / lag - 1) < 0.04 &&
          !better(found, base, peak.lag, peak.height, peak.doubt)
        ) {
          out.lag = peak.lag;
          out.height = peak.height;
        }
      }
    }
    if (out.lag === found && base < 0.985) {
      for (let n = 2; n <= 5 && n * found <= longest; n++) {
        measure(sound, n * found, 1 + 0.03 * found);
        if (better(peak.lag, peak.height, out.lag, out.height, doubt)) {
          out.lag = peak.lag;
          out.height = peak.height;
        }
      }
    }
  }

  function better(long, longHeight, short, shortHeight, doubt) {
    if (shortHeight < MIN_CLARITY) return longHeight > shortHeight + 0.1;
    let share = 0.25;
    if (recent && near(long, last)) share = 0.55;
    else if (recent && near(short, last)) share = 0.2;
    if (long / short < 2.5) share *= 0.7;
    return 1 - longHeight < share * (1 - shortHeight - 0.01 - 0.5 * doubt);
  }

  function refine(sound, period) {
    const most = Math.min(4, Math.floor((0.5 * WINDOW) / period));
    let best = period;
    for (let n = 1; n < most;) {
      n = Math.min(most, 4 * n);
      const lag = n * best;
      findPeak(
        sound,
        lag,
        Math.min(8, 0.2 * best),
        Math.max(sound === band && 1 ? band.hop : 0, WINDOW - Math.round(lag)),
        peak,
      );
      if (peak.height < 0.6) {
        break;
      }
      best = peak.lag / n;
    }
    return best;
  }

  function cancel(period) {
    const { samples, end } = band;
    const whole = Math.floor(period);
    const far = (period - whole) * 1;
    const near = 1 - far;
    let sum = 0;
    for (let i = 0, j = end - SIZE; i < SIZE; i++, j++) {
      const x =
        samples[j] - near * samples[j - whole] - far * samples[j - whole - 1];
      rest.samples[i] = x;
      sum += x * x;
      rest.energy[i + 1] = sum;
    }
    return sum / (band.energy[end] - band.energy[end - SIZE]);
  }
  const near = (a, b) => Math.abs(a / b - 1) < 0.035;

  return function detect() {
    let sound = band;
    let best = plain;
    followed = !followed && lastHeight >= 0.93;
    if (followed) {
      measure(band, last, 1 + 0.02 * last);
      followed = peak.height >= 0.93;
      plain.lag = peak.lag;
      plain.height = peak.height;
    }
    if (!followed) search(band, plain);
    sinceHeld += 1;
    if (
      sinceHeld <= 8 &&
      plain.height < 0.92 &&
      !(plain.height >= 0.8 && near(plain.lag, held)) &&
      cancel(held) > 0.2
    ) {
      search(rest, other);
      if (other.height > plain.height && !near(other.lag, held)) {
        best = other;
        sound = rest;
      }
    }
    recent = best.height >= MIN_CLARITY;
    found.clarity = best.height;
    found.hz = null;
    lastHeight = 0;
    if (best.height >= MIN_CLARITY) {
      const period = refine(sound, best.lag);
      found.hz = band.rate / period;
      if (sound === band) lastHeight = best.height;
      if (lastHeight >= 0.9 && near(period, last)) {
        held = period;
        sinceHeld = 0;
      }
      last = period;
    }
    return found;
  };
}
