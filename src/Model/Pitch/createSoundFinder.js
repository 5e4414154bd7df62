import { foldCents } from '../Music/frequency.js';
import { FILLING_FRAMES } from './createMotorCues.js';
import { createVoiceCues, VOICE_WEIGHTS } from './createVoiceCues.js';
import { weigh } from './weigh.js';

const { abs, log2, max, min } = Math;

// A sound goes on while it stays this near its mean, with gaps this short.
const SAME_SOUND_CENTS = 60;
const MEAN_FRAMES = 25;
const MAX_GAP_FRAMES = 3;
// From these log odds on, a sound is taken for a string. It takes more when
// nobody has played for a while.
const STRING_ODDS = 1.5;
const FIRST_ODDS = 2.7;
// Odds that a sound has reached at this age no longer fall.
const SETTLED_FRAMES = 10;
// No syllable keeps its pitch for so long, whatever the other cues say.
const SURE_FRAMES = 60;
const SURE_ODDS = 4;
// The player's level is that of the loudest recent note; it falls 0.5 dB/s.
const PLAYER_FALL_DB = 0.01;
// An appliance lies further below the player than this, or than the second
// figure unless it is faint.
const NEAR_PLAYER_DB = 10;
const FAR_BELOW_DB = 15;
// The notes of a melody follow within this many frames, even under a click.
const MELODY_GAP_FRAMES = 8;
// A sound has stopped once the level is this far below it.
const STOPPED_DB = 6;
/** A sound of fewer frames is no note. */
export const NOTE_FRAMES = 4;
// The player is still playing during a rest this long, and their next note
// raises the level by this much.
const REST_FRAMES = 100;
const RISE_DB = 4;
// A sound that lasts this long may be a drone, which shows again in every gap.
const DRONE_FRAMES = 90;
const DRONE_CENTS = 25;
const UNDER_PLAYER_DB = 7;
const DRONE_SWING_DB = 8;

/**
 * One pitch from its start to its end, and what seems to make it. The fields
 * change as more of it is heard.
 *
 * @typedef {object} Sound
 * @property {number} beganMs In stream time.
 * @property {number} frames How many have had its pitch.
 * @property {number} cents Its mean pitch in any octave, counted from 1 Hz.
 * @property {number} db Its highest level.
 * @property {number} meanDb Its level over the last half second.
 * @property {number} faintDb How far its highest lies below the player's level.
 * @property {number} modesty The share of its frames that have `isModest`.
 * @property {number} odds The log odds of a string against a voice.
 * @property {boolean} isString Whether those odds are high enough.
 * @property {boolean} mayBeMachine It is soft, and so far as even as a fridge.
 * @property {boolean} isDrone It sounded for long before, under the player.
 */

/** Whether the needle shows a sound, which may be null. */
export function isPlayed(sound) {
  return (
    sound !== null &&
    sound.isString &&
    !sound.mayBeMachine &&
    !(sound.isDrone && sound.faintDb > UNDER_PLAYER_DB)
  );
}

/**
 * Groups frames into Sounds, and tells the player's from talk and appliances.
 *
 * @returns {function(object)} Takes a frame, and sets its `sound` and its
 *   `voiceCues`, or null if it has no pitch.
 */
export function createSoundFinder() {
  const voice = createVoiceCues();
  let sound = null;
  let before = null;
  let drone = null;
  let gap = Infinity;
  // The part of that gap in which the sound was only hidden.
  let hidden = 0;
  let lastCents = 0;
  let playerDb = -Infinity;
  let sincePlayed = Infinity;
  // The lowest level since the player last sounded.
  let lowestDb = 0;

  function begin(cents, { db, atMs }) {
    before =
      gap <= MELODY_GAP_FRAMES && sound.frames >= NOTE_FRAMES ? sound : null;
    sound = {
      beganMs: atMs,
      frames: 0,
      cents,
      db,
      meanDb: db,
      faintDb: 0,
      modesty: 0,
      odds: 0,
      isString: false,
      mayBeMachine: abs(playerDb - db) > NEAR_PLAYER_DB,
      isDrone: false,
    };
  }

  function extend(cents, { db, isModest }) {
    sound.frames += 1;
    sound.cents +=
      foldCents(cents - sound.cents) / min(sound.frames, MEAN_FRAMES);
    sound.db = max(sound.db, db);
    sound.meanDb += (db - sound.meanDb) / min(sound.frames, MEAN_FRAMES);
    sound.modesty += (isModest - sound.modesty) / sound.frames;
    sound.faintDb = max(0, playerDb - sound.db);
  }

  function weighVoice(cues) {
    const odds = weigh(VOICE_WEIGHTS, cues);
    const isSettled = sound.frames > SETTLED_FRAMES && sound.isString;
    sound.odds = max(
      odds,
      isSettled ? sound.odds : -Infinity,
      sound.frames >= SURE_FRAMES ? SURE_ODDS : -Infinity,
    );
    const isFirst = sincePlayed > REST_FRAMES;
    sound.isString = sound.odds >= (isFirst ? FIRST_ODDS : STRING_ODDS);
  }

  /** A machine is soft, keeps its level, and plays no melody. */
  function weighMachine({ db, isFaint, isNearRoom, flatFrames, isWhine }) {
    const isAside = sincePlayed > REST_FRAMES || sound.faintDb > FAR_BELOW_DB;
    const isSoft = isFaint || (isNearRoom && isAside);
    const isMelody =
      sound.frames === NOTE_FRAMES &&
      before !== null &&
      abs(foldCents(before.cents - sound.cents)) > SAME_SOUND_CENTS &&
      flatFrames < FILLING_FRAMES &&
      abs(before.db - sound.db) < NEAR_PLAYER_DB;
    const hasMoved =
      flatFrames === 0 && !isWhine && sound.frames > FILLING_FRAMES;
    if (isMelody) {
      before.mayBeMachine = false;
    }
    // The player's next note rises out of a dip. A machine is only uncovered.
    const isNextNote = sincePlayed < REST_FRAMES && db > lowestDb + RISE_DB;
    if (!isSoft || hasMoved || isMelody || isNextNote) {
      sound.mayBeMachine = false;
    }
  }

  function weighDrone() {
    sound.isDrone =
      drone !== null &&
      abs(foldCents(sound.cents - drone.cents)) < DRONE_CENTS &&
      sound.meanDb < drone.db + DRONE_SWING_DB &&
      max(drone.db, sound.meanDb) < playerDb - UNDER_PLAYER_DB;
    const hasFaded = sound.meanDb < sound.db - UNDER_PLAYER_DB;
    if (sound.frames === DRONE_FRAMES && drone === null && !hasFaded) {
      drone = { cents: sound.cents, db: sound.meanDb };
    }
  }

  /** Neither a machine nor a drone stops. */
  function noticeStops({ db }) {
    if (sound?.frames >= NOTE_FRAMES && db < sound.db - STOPPED_DB) {
      sound.mayBeMachine = false;
    }
    if (db < drone?.db - DRONE_SWING_DB) {
      drone = null;
    }
  }

  /** Whether a click, or its ringing, covers a sound that may go on under it. */
  function isHidden({ db, isClicked }) {
    return (
      sound?.frames > SETTLED_FRAMES &&
      (isClicked || (hidden > 0 && db > sound.meanDb))
    );
  }

  return function find(frame) {
    gap += 1;
    playerDb -= PLAYER_FALL_DB;
    sincePlayed += 1;
    lowestDb = min(lowestDb, frame.db);
    voice.age();
    frame.sound = null;
    frame.voiceCues = null;
    noticeStops(frame);
    if (frame.hz === null) {
      hidden += isHidden(frame) ? 1 : 0;
      return;
    }
    const cents = 1200 * log2(frame.hz);
    if (
      gap - hidden > MAX_GAP_FRAMES ||
      abs(foldCents(cents - sound.cents)) > SAME_SOUND_CENTS
    ) {
      begin(cents, frame);
    }
    extend(cents, frame);
    const step = foldCents(cents - lastCents);
    frame.sound = sound;
    frame.voiceCues = voice.read(frame, sound, step, gap === 1);
    weighVoice(frame.voiceCues);
    weighMachine(frame);
    weighDrone();
    if (sound.frames > SETTLED_FRAMES && isPlayed(sound)) {
      playerDb = max(playerDb, frame.db);
      sincePlayed = 0;
      lowestDb = frame.db;
    }
    gap = 0;
    hidden = 0;
    lastCents = cents;
  };
}
