// A real appliance wavers as much as a bowed string. What gives it away is that
// it has no attack, or outlasts any bow, and that noise comes with it.
import { clamp } from '../numbers.js';
import {
  createSteadySound,
  extend,
  hasPitch,
  outlastsBow,
} from './steadySound.js';

const { abs, log2, min } = Math;

// Counts and rates are in frames of 20 ms.
// A microphone may open on zeros, and then the window has to fill.
const ZEROS_DB = -100;
const OPENING_MS = 500;
const FILLING_FRAMES = 3;
// The backdrop's level follows noise that creeps up, such as a kettle's. It is
// slower with a clear sound, which may be a player's crescendo.
const CREEP_DB = 0.1;
const CLEAR_CREEP_DB = 0.02;
// It falls quickly once the room is this much quieter, and its pitch is forgotten
// at the last figure.
const QUIETER_DB = 7;
const FALL_SHARE = 0.3;
const STOPPED_DB = 12;
// A sound is on that level within a margin that grows with the level's swing.
const LEAST_MARGIN_DB = 2.5;
const MARGIN_PER_SWING = 2.5;
const FIRST_SWING_DB = 2;
const SWING_FRAMES = 50;
const MOST_MARGIN_DB = 7;
// The margin is narrower until this long after a sound in front that lasted.
const PLAYING_MARGIN_DB = 4;
const REST_FRAMES = 100;
const PLAYED_FRAMES = 6;
// A sound in front ends with the dip or rise of a new stroke, or with another pitch.
const STROKE_DB = 3;
const STRAY_FRAMES = 3;

/** A reading that is less clear than this is mostly noise, or several pitches. */
export const MURKY = 0.9;

/**
 * Follows the sound that goes on behind the player, and the one in front of it.
 *
 * @returns {function(object): boolean} Takes each frame, and says whether its
 *   pitch is an appliance's.
 */
export function createBackdrop() {
  let heardFrames = 0;
  let levelDb = 0;
  let swingDb = FIRST_SWING_DB;
  let sincePlayed = Infinity;
  let strayFrames = 0;
  let back = createSteadySound();
  let front = createSteadySound();

  /** Returns whether the frame is no louder than the backdrop. */
  function followLevel({ db, atMs, clarity, isClicked }, isResting) {
    const marginDb = min(
      LEAST_MARGIN_DB + MARGIN_PER_SWING * swingDb,
      isResting ? MOST_MARGIN_DB : PLAYING_MARGIN_DB,
    );
    const aboveDb = db - levelDb;
    if (aboveDb < -QUIETER_DB) {
      levelDb += FALL_SHARE * aboveDb;
    } else if (aboveDb < marginDb && !isClicked) {
      const isNoise = isResting && (clarity < MURKY || atMs < OPENING_MS);
      levelDb += clamp(aboveDb, -CREEP_DB, isNoise ? CREEP_DB : CLEAR_CREEP_DB);
      swingDb += (abs(aboveDb) - swingDb) / SWING_FRAMES;
    }
    return aboveDb < marginDb;
  }

  /** A sound in front becomes the backdrop once it has outlasted a bow. */
  function followFront(frame, cents) {
    strayFrames = hasPitch(front, cents) ? 0 : strayFrames + 1;
    if (strayFrames > STRAY_FRAMES) {
      front.frames = 0;
    }
    if (strayFrames === 0 || front.frames === 0) {
      extend(front, frame, cents);
    }
    if (front.frames >= PLAYED_FRAMES) {
      sincePlayed = 0;
    }
    if (front.isAppliance && outlastsBow(front)) {
      [back, front] = [front, createSteadySound()];
      levelDb = back.db;
      swingDb = FIRST_SWING_DB;
      sincePlayed = Infinity;
    }
  }

  return function isBackdrop(frame) {
    const { db, hz, atMs, clarity } = frame;
    heardFrames = db < ZEROS_DB && atMs < OPENING_MS ? 0 : heardFrames + 1;
    if (heardFrames <= FILLING_FRAMES) {
      levelDb = db;
      return false;
    }
    const isResting = ++sincePlayed > REST_FRAMES;
    const isOnLevel = followLevel(frame, isResting);
    back.frames = levelDb < back.db - STOPPED_DB ? 0 : back.frames;
    front.frames = abs(db - front.db) > STROKE_DB ? 0 : front.frames;
    if (hz === null) {
      return false;
    }
    const cents = 1200 * log2(hz);
    const isAnyPitch = isResting && (back.frames === 0 || clarity < MURKY);
    if (!isOnLevel || !(isAnyPitch || hasPitch(back, cents))) {
      followFront(frame, cents);
      return false;
    }
    extend(back, frame, cents);
    front.frames = back.isAppliance ? 0 : front.frames;
    return back.isAppliance;
  };
}
