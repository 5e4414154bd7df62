// Finds the note that is due where a drone, a chord or a ringing string sounds
// with it. Two pitches at once have no clear period, or only a long common one.
import { createComb } from './createComb.js';
import { isSamePeriod, MIN_CLARITY, WINDOW } from './createPeriodFinder.js';
import { copyPeak, createPeak, findPeak } from './periodicity.js';

const { round } = Math;

// A reading this clear is one pitch, unless it is a multiple of the due period.
const ALONE = 0.9;
// The due note is looked for within about a quarter tone.
const REACH = 0.03;
// It must be this much of the sound by itself. A note that is really played an
// octave too low repeats partly at the due period too, so that takes more.
const LEAST_SHARE = 0.45;
const OCTAVE_SHARE = 0.75;
const MOST_PERIODS = 8;
// What is left without the due note must have a period this clear.
const OTHER_CLARITY = 0.5;
const MARGIN = 16;

/**
 * @param {object} finder From `createPeriodFinder`.
 * @returns {{find: function, share: number}} `find` takes the due period and the
 *   best Peak so far. If it finds the due note, it writes that into the peak and
 *   returns the sound in which it can be measured. `share` is how well an
 *   unclear sound repeated at the due period, or else 0.
 */
export function createDueFinder(band, { measure, search }) {
  const without = createComb(WINDOW + MARGIN);
  const due = createPeak();
  const other = createPeak();
  const alone = createPeak();
  const dueFinder = { find, share: 0 };
  let otherPeriod = NaN;

  function measureDue(sound, period, peak) {
    findPeak(sound, period, 0.5 + REACH * period, WINDOW - round(period), peak);
    return isSamePeriod(peak.lag, period) ? peak.height : 0;
  }

  function isClearWithoutOther() {
    if (!(otherPeriod > 0) || isSamePeriod(otherPeriod, due.lag)) {
      return false;
    }
    without.apply(band, otherPeriod, -1);
    return measureDue(without, due.lag, alone) >= MIN_CLARITY;
  }

  /** Cancels the due note to find the other pitch, and then cancels that. */
  function separate() {
    if (isClearWithoutOther()) {
      return true;
    }
    without.apply(band, due.lag, -1);
    search(without, otherPeriod, other);
    otherPeriod = other.height >= OTHER_CLARITY ? other.lag : NaN;
    return isClearWithoutOther();
  }

  function find(period, best) {
    dueFinder.share = 0;
    const isPitched = best.height >= MIN_CLARITY;
    const times = round(best.lag / period);
    const isCommon =
      isPitched &&
      times <= MOST_PERIODS &&
      isSamePeriod(best.lag, times * period);
    if (!(period > 0) || (isCommon ? times === 1 : best.height >= ALONE)) {
      return null;
    }
    const share = measureDue(band, period, due);
    dueFinder.share = share;
    if (
      share <
      (isCommon && times % 2 === 0 && times < 6 ? OCTAVE_SHARE : LEAST_SHARE)
    ) {
      return null;
    }
    if (isCommon) {
      best.lag = due.lag;
      return band;
    }
    if (!separate()) {
      return null;
    }
    copyPeak(alone, best);
    return without;
  }

  return dueFinder;
}
