// A landing is the start of an attempt, measured before the player can hear it
// and correct it.
import { foldCents } from '../../Music/frequency.js';
import { isPlayed } from '../../Pitch/createSoundFinder.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { sustainOf } from '../sustain.js';
import {
  halvesOf,
  hasAttack,
  isUndertone,
  liesUnder,
  meanDb,
  soundsIn,
} from './frames.js';
import { trueOffset } from './partials.js';

const { abs, max } = Math;

/** A landing is measured over the first 400 ms. */
export const LANDING_FRAMES = 19;
// A shorter sound is a finger on its way. Another note, or one that is
// interrupted, must last longer.
const FEWEST_FRAMES = 9;
const FEWEST_FAR_FRAMES = 14;
/** Further than this from the target is another note. */
export const NEAR_CENTS = 80;
// If the pitch moves more from one half to the other, it has not landed yet.
const DRIFT_CENTS = 30;
// A sound this far below the player's level is a brushed string, or the room.
const FAINT_DB = 12;
// One that may be the last note dying away, or a sound that this uncovers, must
// be nearer.
const DOUBTFUL_FAINT_DB = 4;
// One that could well be a word needs these log odds of being a string.
const DOUBTFUL_ODDS = 3.5;
const BREAK_FRAMES = 3;

/**
 * @typedef {object} Landing
 * @property {number} first Its first frame.
 * @property {boolean} [isString] It is a Pluck, and needs no Sounds.
 * @property {boolean} mayBeWord It is brief, interrupted or another note.
 * @property {boolean} mayBeEcho It is brief, or it is another note or a guitar's
 *   and has no clean start.
 * @property {number} db Its level.
 * @property {object[]} sounds The Sounds in it.
 * @property {object} sustain Its pitch, from `sustainOf`.
 */

/** @returns {?Landing} Null if the frames are too few, or still glide. */
export function landingOf(hearing, frames, { targetCents }, rules) {
  const { trace } = hearing;
  if (frames.length < FEWEST_FRAMES) {
    return null;
  }
  const [first] = frames;
  const last = frames[frames.length - 1];
  const near = trace.cents[slot(frames[frames.length >> 1])];
  const [early, late] = halvesOf(trace, frames, near);
  const cents = near + (early + late) / 2;
  const isFar = centsApart(cents, targetCents) > NEAR_CENTS;
  const isBroken = last - first >= frames.length + BREAK_FRAMES;
  const isBrief = frames.length < FEWEST_FAR_FRAMES;
  // The bow may sound the next string along with the note before.
  const soundsAlong = !rules.isPlucked && liesUnder(trace, frames);
  if (
    abs(early - late) > DRIFT_CENTS ||
    (isBrief && (isFar || isBroken)) ||
    isUndertone(cents, targetCents) ||
    soundsAlong
  ) {
    return null;
  }
  const onsetMs = trace.centreOf(first - 1);
  const sustain = sustainOf(trace, { first, last, cents, onsetMs });
  if (!isFar) {
    const offset = foldCents(sustain.cents - targetCents);
    sustain.cents +=
      trueOffset(hearing, first, frames, targetCents, offset) - offset;
  }
  return {
    first,
    mayBeWord: isBrief || isBroken || isFar,
    mayBeEcho:
      isBrief ||
      (isFar && isBroken) ||
      ((isFar || rules.isPlucked) && !hasAttack(trace, first)),
    db: meanDb(trace, frames),
    sounds: soundsIn(trace, frames),
    sustain,
  };
}

/** Whether a landing is neither talk nor an appliance. */
export function isPlayedLanding({ sounds, mayBeWord, isString }) {
  return (
    isString ||
    sounds.some(
      (sound) => isPlayed(sound) && (!mayBeWord || sound.odds >= DOUBTFUL_ODDS),
    )
  );
}

/**
 * The first landing that was the player's.
 * @param {number} playerDb The level of their notes, or -Infinity.
 */
export function firstLanding(landings, playerDb) {
  const played = landings.filter(isPlayedLanding);
  const topDb = max(playerDb, ...played.map(({ db }) => db));
  return played
    .filter(
      ({ db, mayBeEcho }) =>
        db > topDb - (mayBeEcho ? DOUBTFUL_FAINT_DB : FAINT_DB),
    )
    .sort((a, b) => a.first - b.first)[0];
}
