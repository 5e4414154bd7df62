import { createComb } from './createComb.js';
import { createDueFinder } from './createDueFinder.js';
import { createHeldRefiner } from './createHeldRefiner.js';
import {
  createPeriodFinder,
  isSamePeriod,
  MIN_CLARITY,
  WINDOW,
} from './createPeriodFinder.js';
import { copyPeak, createPeak } from './periodicity.js';

// A note this clear is followed without pitchy on every second reading.
const FOLLOW_CLARITY = 0.93;
// Two readings this clear make a note that may ring on under the next.
const HELD_CLARITY = 0.9;
const RINGING_READINGS = 8;
// Less clear than this, a reading may be two notes at once.
const MIXED_CLARITY = 0.92;
// If cancelling the old note leaves less of the energy, there is no new one.
const MIN_RESIDUE = 0.2;
// How far the search for a peak may reach beyond the window.
const MARGIN = 16;
// A plucked note is still the same one while it stays this clear and fades.
const FADING_CLARITY = 0.98;
const FADING_READINGS = 5;
const PLUCK_DB = 0.5;
// In a sound this much brighter than its level, harmonics at the top of the band
// hide the period. It is read from a smoothed copy.
const SHRILL_DB = 13;

/**
 * Reads the pitch of a band, once a hop.
 *
 * @returns {function(object, number)} Takes a frame with its `db` and `brightDb`, and the due
 *   note's Hz or NaN. Sets its `clarity`, `dueShare`, and its `hz` or null.
 */
export function createDetector(band, { lowHz, highHz, isPlucked }) {
  const finder = createPeriodFinder({
    shortest: band.rate / highHz,
    longest: band.rate / lowHz,
  });
  const { measure, search, refine } = finder;
  const dueFinder = createDueFinder(band, finder);
  const refineHeld = createHeldRefiner(band, isPlucked);
  const residue = createComb(WINDOW + MARGIN);
  const halfSmoothed = createComb(WINDOW + 2 * MARGIN);
  const smoothed = createComb(WINDOW + MARGIN);
  const best = createPeak();
  const other = createPeak();
  let lastPeriod = NaN;
  let lastDb = 0;
  let mayFollow = false;
  let fadingFor = 0;
  let lastedFor = 0;
  let heldPeriod = NaN;
  let sinceHeld = Infinity;

  function follow() {
    measure(band, lastPeriod, best);
    return best.height >= FOLLOW_CLARITY;
  }

  /** A string's second harmonic outlasts its first, but is no new note. */
  function keepOctave() {
    if (
      fadingFor >= FADING_READINGS &&
      isSamePeriod(2 * best.lag, lastPeriod)
    ) {
      measure(band, lastPeriod, other);
      if (other.height >= FADING_CLARITY) {
        copyPeak(other, best);
      }
    }
  }

  /** Looks for a new note under the last, and returns whether there is one. */
  function uncover() {
    const goesOn =
      best.height >= MIN_CLARITY && isSamePeriod(best.lag, heldPeriod);
    if (
      sinceHeld >= RINGING_READINGS ||
      best.height >= MIXED_CLARITY ||
      goesOn ||
      residue.apply(band, heldPeriod, -1) < MIN_RESIDUE
    ) {
      return false;
    }
    search(residue, lastPeriod, other);
    if (other.height <= best.height || isSamePeriod(other.lag, heldPeriod)) {
      return false;
    }
    copyPeak(other, best);
    return true;
  }

  return function detect(frame, dueHz) {
    const followed = mayFollow && follow();
    if (frame.db > lastDb + PLUCK_DB) {
      fadingFor = 0;
    }
    let heard = band;
    if (!followed) {
      if (frame.brightDb > frame.db + SHRILL_DB) {
        halfSmoothed.apply(band, 1, 1);
        smoothed.apply(halfSmoothed, 1, 1);
        heard = smoothed;
      }
      search(heard, lastPeriod, best);
      keepOctave();
    }
    const uncovered = uncover() ? residue : heard;
    const sound = dueFinder.find(band.rate / dueHz, best) ?? uncovered;
    const isPitched = best.height >= MIN_CLARITY;
    let period = isPitched ? refine(sound, best.lag) : NaN;
    lastedFor = isSamePeriod(period, lastPeriod) ? lastedFor + 1 : 0;
    if (lastedFor > 0 && sound === band) {
      period = refineHeld(period, lastedFor * band.hop, best.height);
    }
    const isHeld =
      sound === band &&
      best.height >= HELD_CLARITY &&
      isSamePeriod(period, lastPeriod);

    heldPeriod = isHeld ? period : heldPeriod;
    sinceHeld = isHeld ? 0 : sinceHeld + 1;
    fadingFor = isHeld && isPlucked ? fadingFor + 1 : 0;
    mayFollow = !followed && sound === band && best.height >= FOLLOW_CLARITY;
    lastPeriod = period;
    lastDb = frame.db;
    frame.dueShare = dueFinder.share;
    frame.clarity = best.height;
    frame.hz = isPitched ? band.rate / period : null;
  };
}
