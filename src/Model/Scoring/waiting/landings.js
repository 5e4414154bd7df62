// A landing is the start of an attempt, measured before the player can hear it
// and correct it.
import { foldCents } from '../../Music/frequency.js';
import { isPlayed } from '../../Pitch/createSoundFinder.js';
import { slot } from '../createTrace.js';
import { sustainOf } from '../sustain.js';
import { halvesOf, meanDb, soundsIn } from './frames.js';

const { abs, max } = Math;

/** A landing is measured over the first 400 ms. */
export const LANDING_FRAMES = 19;
// A shorter sound is a finger on its way. Another note must last longer.
const FEWEST_FRAMES = 9;
const FEWEST_FAR_FRAMES = 14;
const NEAR_CENTS = 80;
// If the pitch moves more from one half to the other, it has not landed yet.
const DRIFT_CENTS = 30;
// A sound this far below the player's level is a brushed string, or the room.
const FAINT_DB = 12;
// A brief one must be nearer, since it may be the last note dying away.
const BRIEF_FAINT_DB = 6;

/**
 * @typedef {object} Landing
 * @property {number} first Its first frame.
 * @property {boolean} isBrief
 * @property {number} db Its level.
 * @property {object[]} sounds The Sounds in it.
 * @property {object} sustain Its pitch, from `sustainOf`.
 */

/** @returns {?Landing} Null if the frames are too few, or still glide. */
export function landingOf(trace, frames, { targetCents }) {
  if (frames.length < FEWEST_FRAMES) {
    return null;
  }
  const [first] = frames;
  const near = trace.cents[slot(frames[frames.length >> 1])];
  const [early, late] = halvesOf(trace, frames, near);
  const cents = near + (early + late) / 2;
  const isFar = abs(foldCents(cents - targetCents)) > NEAR_CENTS;
  if (
    abs(early - late) > DRIFT_CENTS ||
    (isFar && frames.length < FEWEST_FAR_FRAMES)
  ) {
    return null;
  }
  const last = frames[frames.length - 1];
  const onsetMs = trace.centreOf(first - 1);
  return {
    first,
    isBrief: frames.length < FEWEST_FAR_FRAMES,
    db: meanDb(trace, frames),
    sounds: soundsIn(trace, frames),
    sustain: sustainOf(trace, { first, last, cents, onsetMs }),
  };
}

/** Whether a Sound is neither talk, an appliance nor a drone. */
export function isPlayers(sound) {
  return isPlayed(sound) && !sound.isDrone;
}

/**
 * The first landing that was the player's.
 * @param {number} playerDb The level of their notes, or -Infinity.
 */
export function firstLanding(landings, playerDb) {
  const played = landings.filter(({ sounds }) => sounds.some(isPlayers));
  const topDb = max(playerDb, ...played.map(({ db }) => db));
  return played
    .filter(
      ({ db, isBrief }) => db > topDb - (isBrief ? BRIEF_FAINT_DB : FAINT_DB),
    )
    .sort((a, b) => a.first - b.first)[0];
}
