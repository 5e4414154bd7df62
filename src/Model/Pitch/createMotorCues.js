// The signs of a motor that hold even while its level wavers.
import { isSamePeriod } from './createPeriodFinder.js';

const { abs, min, sqrt } = Math;

const MAINS_HZ = [50, 60, 100, 120, 150, 180];
const MAINS_SPREAD = 0.005;
// Any other whine's mean frequency is at most this many times its pitch. A low
// string may be as thin through a phone's microphone.
const THIN = 1.5;
const LOWEST_WHINE_HZ = 152;
// Once the room has filled, its last few frames keep within these of its means,
// plus what noise adds. A string's harmonics come and go, and it swells or fades.
const RICHNESS_SHARE = 0.025;
const NOISY_SHARE = 0.12;
const PITCH_SHARE = 0.008;
const WAVER_DB = 4;
const RECENT_FRAMES = 4;
const MEAN_FRAMES = 50;
// A motor is nearly at its level after this many frames. A bow rises further.
const FIRST_FRAMES = 4;
const SWELL_DB = 4;
// After such a change, it counts as lively for this many frames.
const LIVELY_FRAMES = 150;

/** A room takes this many frames to fill with a sound that is switched on. */
export const FILLING_FRAMES = 14;

function approach(means, { hz, db }, richness, frames) {
  means.hz += (hz - means.hz) / frames;
  means.db += (db - means.db) / frames;
  means.richness += (richness - means.richness) / frames;
}

/**
 * @returns {function(object, number): {isMains, isLively, isWhine}} Takes each
 *   frame that has a pitch, and its mean frequency over that pitch. Returns one
 *   reused object.
 */
export function createMotorCues() {
  const cues = { isWhine: false, isMains: false, isLively: false };
  const recent = { hz: 0, db: 0, richness: 0 };
  const usual = { ...recent };
  let firstDb = 0;
  let frames = 0;
  let livelyUntil = 0;

  const isUsual = (hz) => abs(usual.hz / hz - 1) < MAINS_SPREAD;

  function hasChanged({ clarity }) {
    const share = RICHNESS_SHARE + NOISY_SHARE * sqrt(1 - clarity);
    return (
      abs(recent.richness / usual.richness - 1) > share ||
      abs(recent.hz / usual.hz - 1) > PITCH_SHARE ||
      abs(recent.db - usual.db) > WAVER_DB ||
      recent.db > firstDb + SWELL_DB
    );
  }

  return function read(frame, richness) {
    if (!isSamePeriod(frame.hz, usual.hz)) {
      frames = 0;
      livelyUntil = 0;
    } else if (frame.isClicked) {
      return cues;
    }
    frames += 1;
    firstDb = frames === FIRST_FRAMES ? frame.db : firstDb;
    approach(recent, frame, richness, min(frames, RECENT_FRAMES));
    if (frames <= FILLING_FRAMES) {
      Object.assign(usual, recent);
    } else {
      const known = RECENT_FRAMES + frames - FILLING_FRAMES;
      approach(usual, frame, richness, min(known, MEAN_FRAMES));
      livelyUntil = hasChanged(frame) ? frames + LIVELY_FRAMES : livelyUntil;
    }
    cues.isMains = MAINS_HZ.some(isUsual);
    const isThin = recent.richness < THIN && usual.hz > LOWEST_WHINE_HZ;
    cues.isLively = frames <= livelyUntil;
    cues.isWhine = (isThin || cues.isMains) && !cues.isLively;
    return cues;
  };
}
