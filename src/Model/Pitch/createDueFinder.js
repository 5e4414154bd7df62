// Finds the note that is due where a drone, a chord or a ringing string sounds
// with it. Two pitches at once have no clear period, or only a long common one.
import { createComb } from './createComb.js';
import { isSamePeriod, MIN_CLARITY, WINDOW } from './createPeriodFinder.js';
import { copyPeak, createPeak, findPeak } from './periodicity.js';

const { round } = Math;

// A reading this clear is one pitch, unless it is a multiple of the due period.
const ALONE = 0.9;
const MOST_PERIODS = 8;
// The due note is looked for within about a quarter tone.
const REACH = 0.03;
// It must be this much of the sound by itself. A note that is really played an
// octave or two too low repeats partly at the due period, so that takes more.
const LEAST_SHARE = 0.45;
const OCTAVE_SHARE = 0.75;
// A string that rings a fourth higher works against the due period, and the two
// read as the twelfth below. That takes less, unless it was the note before.
const FOURTH_SHARE = 0.15;
// What is left without the due note must have a period this clear.
const OTHER_CLARITY = 0.5;
// A note that fades under the other pitch is kept while this much is left, and
// through so many readings that fail.
const LEAST_LEFT = 0.04;
const KEPT_READINGS = 5;
const MARGIN = 16;

/**
 * @param {object} finder From `createPeriodFinder`.
 * @returns {{find: function, share: number}} `find` takes the due period and the
 *   best Peak so far. If it finds the due note, it writes that into the peak and
 *   returns the sound in which it can be measured. `share` is how well an
 *   unclear sound repeated at the due period, or else 0.
 */
export function createDueFinder(band, { search }) {
  const dueFinder = { find, share: 0 };
  const without = createComb(WINDOW + MARGIN);
  const due = createPeak();
  const other = createPeak();
  const alone = createPeak();
  let otherPeriod = NaN;
  let foundPeriod = NaN;
  let sinceFound = Infinity;
  let sinceFailed = Infinity;

  function heightAt(sound, period, peak) {
    findPeak(sound, period, 0.5 + REACH * period, WINDOW - round(period), peak);
    return isSamePeriod(peak.lag, period) ? peak.height : 0;
  }

  function isClearWithoutOther(period) {
    return (
      otherPeriod > 0 &&
      !isSamePeriod(otherPeriod, period) &&
      without.apply(band, otherPeriod, -1) > LEAST_LEFT &&
      heightAt(without, period, alone) >= MIN_CLARITY
    );
  }

  /** Cancels the note to find the other pitch, so that that can be cancelled. */
  function separate(period) {
    // This asks pitchy again, so after a failure it rests for a reading.
    if (sinceFailed === 1) {
      return false;
    }
    without.apply(band, period, -1);
    search(without, otherPeriod, other);
    otherPeriod = other.height >= OTHER_CLARITY ? other.lag : NaN;
    const isClear = isClearWithoutOther(period);
    sinceFailed = isClear ? sinceFailed : 0;
    return isClear;
  }

  function commonShare(times, { lag }) {
    if (times === 2 || times === 4) {
      return OCTAVE_SHARE;
    }
    return times === 3 && !isSamePeriod(lag, foundPeriod)
      ? FOURTH_SHARE
      : LEAST_SHARE;
  }

  function lookFor(period, best, isKept) {
    const times = round(best.lag / period);
    const isCommon =
      best.height >= MIN_CLARITY &&
      times <= MOST_PERIODS &&
      isSamePeriod(best.lag, times * period);
    const isAlone = !isCommon && best.height >= ALONE;
    if (isAlone && !isKept) {
      return null;
    }
    due.height = isAlone ? 0 : heightAt(band, period, due);
    const isThere =
      due.height >= (isCommon ? commonShare(times, best) : LEAST_SHARE);
    if (
      ((isThere || isKept) && isClearWithoutOther(period)) ||
      (isThere && separate(due.lag))
    ) {
      copyPeak(alone, best);
      return without;
    }
    if (isThere && isCommon) {
      best.lag = due.lag;
      return band;
    }
    return null;
  }

  function isRead(period, { lag, height }) {
    return height >= MIN_CLARITY && isSamePeriod(lag, period);
  }

  function find(period, best) {
    sinceFound += 1;
    sinceFailed += 1;
    due.height = 0;
    const isKept = sinceFound <= KEPT_READINGS;
    const isSameNote = isSamePeriod(period, foundPeriod);
    const isSettled = isRead(period, best);
    let sound =
      period > 0 && !isSettled
        ? lookFor(period, best, isKept && isSameNote)
        : null;
    dueFinder.share = due.height;
    // The note before may still be held when the next falls due.
    if (
      !sound &&
      !isSettled &&
      isKept &&
      !isSameNote &&
      !isRead(foundPeriod, best)
    ) {
      sound = lookFor(foundPeriod, best, false);
    }
    if (sound || isSettled) {
      foundPeriod = best.lag;
      sinceFound = sound ? 0 : sinceFound;
    }
    return sound;
  }

  return dueFinder;
}
