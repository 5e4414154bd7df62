import { PitchDetector } from 'pitchy';
import { createComb } from './createComb.js';
import { copyPeak, createPeak, findPeak } from './periodicity.js';

const { abs, ceil, floor, max, min, round } = Math;

/** The samples that pitchy sees: two periods of the lowest note, at least. */
export const WINDOW = 256;
/** A reading that is less clear than this has no pitch. */
export const MIN_CLARITY = 0.8;

// pitchy takes the first peak that reaches this share of the highest.
const PEAK_SHARE = 0.85;
// A peak this low is given up: no multiple of it will reach MIN_CLARITY.
const HOPELESS = 0.6;
// Above this, no longer period can be much clearer.
const BEYOND_DOUBT = 0.985;
// The harmonics that pitchy may take for the note: their number and period.
const HIGHEST_HARMONIC = 5;
const SHORTEST_HARMONIC = 2.5;
// pitchy compares peaks at whole samples, so it can pass over short periods.
const SHORT_PERIOD = 30;
const MOST_PERIODS = 7;
// A period of so few samples is measured again on a smoothed copy of the sound.
const TINY_PERIOD = 6;
const HIDDEN_HEIGHT = 0.2;
const TINY_SLACK = 0.1;
const SMOOTHING_MARGIN = 8;
// A multiple of the period always fits a little better, so it wins only if its
// error (1 - height) is under this share of the shorter period's. The share is
// larger for the period just heard, and smaller for a mere octave.
const SHARE_TO_STAY = 0.55;
const SHARE_TO_CHANGE = 0.22;
const OCTAVE_FACTOR = 0.7;
// The share when neither period is a multiple of the other, such as 3 to 2.
const SHARE_OF_RIVAL = 0.7;
// This much of a period's error is put down to noise and to sampling.
const NOISE = 0.01;
const SLACK_WEIGHT = 0.5;
// Against a shorter period that is unclear anyway, this gain is enough.
const RESCUE_GAIN = 0.1;
// Timing several periods at once divides the error; too many blur a vibrato.
const REFINING_PERIODS = 4;
const REFINING_SAMPLES = 56;
// A little over a quarter tone.
const SAME_PERIOD = 0.035;

export function isSamePeriod(a, b) {
  return abs(a / b - 1) < SAME_PERIOD;
}

/**
 * Finds the period of the newest samples of a sound such as a band. Periods
 * are in samples, from `shortest` to `longest`. Results are written into the
 * Peak that is passed.
 */
export function createPeriodFinder({ shortest, longest }) {
  const pitchy = PitchDetector.forFloat32Array(WINDOW);
  pitchy.clarityThreshold = PEAK_SHARE;
  const input = new Float32Array(WINDOW);
  const smoothed = createComb(WINDOW + SMOOTHING_MARGIN);
  const first = createPeak();
  const trial = createPeak();

  function measure(sound, lag, peak) {
    findPeak(sound, lag, 1 + 0.01 * lag, WINDOW - round(lag), peak);
  }

  function isBetter(long, short, lastPeriod) {
    if (short.height < MIN_CLARITY) {
      return long.height > short.height + RESCUE_GAIN;
    }
    const times = long.lag / short.lag;
    if (!isSamePeriod(times, round(times))) {
      return 1 - long.height < SHARE_OF_RIVAL * (1 - short.height);
    }
    const stays = isSamePeriod(long.lag, lastPeriod);
    const share =
      (stays ? SHARE_TO_STAY : SHARE_TO_CHANGE) *
      (long.lag < 2.5 * short.lag ? OCTAVE_FACTOR : 1);
    const unexplained = 1 - short.height - NOISE - SLACK_WEIGHT * short.slack;
    return 1 - long.height < share * unexplained;
  }

  /** Harmonics at the top of the band can hide a peak between two samples. */
  function measureShort(sound, lag) {
    findPeak(sound, lag, 0.5, WINDOW - round(lag), trial);
    if (lag < TINY_PERIOD && trial.height >= HIDDEN_HEIGHT) {
      const { slack } = trial;
      smoothed.apply(sound, 1, 1);
      measure(smoothed, lag, trial);
      trial.slack = max(slack, TINY_SLACK);
    }
  }

  /** Whether pitchy found several periods in place of one. */
  function tryFractions(sound, lastPeriod, best) {
    let isDivided = false;
    for (let n = 2; n <= MOST_PERIODS; n++) {
      const lag = first.lag / n;
      if (lag >= shortest && lag < SHORT_PERIOD) {
        measureShort(sound, lag);
        const fits =
          trial.height >= MIN_CLARITY && isSamePeriod(trial.lag, lag);
        if (fits && !isBetter(first, trial, lastPeriod)) {
          copyPeak(trial, best);
          best.lag = lag;
          isDivided = true;
        }
      }
    }
    return isDivided;
  }

  /** Looks for the fundamental, in case pitchy found a strong harmonic. */
  function tryMultiples(sound, lastPeriod, best) {
    for (let n = 2; n <= HIGHEST_HARMONIC && n * first.lag <= longest; n++) {
      measure(sound, n * first.lag, trial);
      if (trial.lag >= shortest && isBetter(trial, best, lastPeriod)) {
        copyPeak(trial, best);
      }
    }
  }

  /** Asks pitchy, and checks its octave. `lastPeriod` is NaN after a gap. */
  function search(sound, lastPeriod, best) {
    const { samples, end } = sound;
    for (let i = 0, j = end - WINDOW; j < end; i++, j++) {
      input[i] = samples[j];
    }
    const period = 1 / pitchy.findPitch(input, 1)[0];
    best.height = 0;
    if (!(period >= SHORTEST_HARMONIC && period <= longest)) {
      return;
    }
    measure(sound, period, first);
    if (first.lag < TINY_PERIOD) {
      first.slack = max(first.slack, TINY_SLACK);
    }
    // Above the instrument's range, a peak can only be a harmonic.
    if (first.lag >= shortest) {
      copyPeak(first, best);
    }
    if (
      first.height >= HOPELESS &&
      !tryFractions(sound, lastPeriod, best) &&
      best.height < BEYOND_DOUBT
    ) {
      tryMultiples(sound, lastPeriod, best);
    }
  }

  /** The period more exactly, from the peak several periods away. */
  function refine(sound, period) {
    const wanted = max(REFINING_PERIODS, ceil(REFINING_SAMPLES / period));
    const most = min(wanted, floor(WINDOW / 2 / period));
    let best = period;
    for (let n = 1; n < most;) {
      n = min(most, REFINING_PERIODS * n);
      const lag = n * best;
      findPeak(sound, lag, min(8, best / 5), WINDOW - round(lag), trial);
      if (trial.height < HOPELESS) {
        break;
      }
      best = trial.lag / n;
    }
    return best;
  }

  return { measure, search, refine };
}
