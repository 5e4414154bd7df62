import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { createOpeningWatch } from './createOpeningWatch.js';
import { NEAR_CENTS } from './landings.js';

const SAME_CENTS = 30;
// On the same pitch, the player is this much louder, and on another this much.
const OVER_DB = 5;
const BESIDE_DB = 2;
// It has stopped once the whole room is this much quieter, or once
// another pitch has been softer than it for 200 ms.
const STOPPED_DB = 12;
const ABSENT_FRAMES = 10;
// It settles in 200 ms, twice as long as a pluck takes to peak. After a second,
// a rise in level is followed only slowly, since it may be the player coming in.
const SETTLING_FRAMES = 10;
const PEAK_FRAMES = 5;
const SWELLING_FRAMES = 50;
const MEAN_FRAMES = 20;
const RISE_FRAMES = 100;
// An even tone's level wavers by less than this.
const SWELL_DB = 1;
// Anything louder may be the player, unless it goes on under them. This is the
// level in the instrument's band: by its full level, a low drone would pass notes.
const SOFT_DB = -30;
// A pitch that sounds for 300 ms when nobody asked for it is a drone, if it began
// 3 s ago or something this much louder has covered it.
const UNASKED_FRAMES = 15;
const LASTING_FRAMES = 150;
const COVERING_DB = 8;
// One that stops within 6 s, and that nobody played over, was the player.
const BOW_FRAMES = 300;

/**
 * Follows the softest pitch since the room was last quiet, and works out whether
 * it is someone else's drone. Call `update` after each frame.
 */
export function createBackground(trace, { isPlucked }) {
  const wasThereFirst = createOpeningWatch(trace);
  let sound = null;

  const hasDrone = () => sound?.isDrone === true;

  function isSound(cents, db) {
    return (
      centsApart(cents, sound.cents) < SAME_CENTS && db < sound.db + OVER_DB
    );
  }

  /** Whether a pitch at this level is no more than a drone. */
  function explains(cents, db) {
    return hasDrone() && isSound(cents, db);
  }

  /** Whether frame `n` is a drone, or the due note found among its harmonics. */
  function has(n) {
    const db = trace.db[slot(n)];
    return trace.dueShare[slot(n)] > 0 && db < sound?.db + BESIDE_DB
      ? hasDrone()
      : explains(trace.cents[slot(n)], db);
  }

  /** A first note is read in its own octave or the next, and a pluck fades. */
  function isFalseFirstNote(n, { targetCents, isFirst }) {
    const octaves = Math.round((sound.cents - targetCents) / 1200);
    const swells =
      sound.db >= trace.loudest(sound.first, n - PEAK_FRAMES) + SWELL_DB;
    return (
      isFirst &&
      centsApart(sound.cents, targetCents) < SAME_CENTS &&
      (octaves < 0 || octaves > 1 || (isPlucked && swells))
    );
  }

  function begin(first, cents, db, isDrone) {
    const since = isDrone ? 0 : first;
    sound = { first, since, cents, db, isDrone, unasked: 0, absent: 0 };
  }

  function settle(n, cents, db, due) {
    const isSettled = n - sound.first === SETTLING_FRAMES - 1;
    Object.assign(sound, { cents, db });
    sound.isDrone ||= isSettled && isFalseFirstNote(n, due);
    sound.isDrone &&= db < SOFT_DB;
  }

  function follow(n, db, { targetCents, previousCents = targetCents }) {
    const isSlow = db > sound.db && n - sound.first > SWELLING_FRAMES;
    const isAskedFor = [targetCents, previousCents].some(
      (asked) => centsApart(sound.cents, asked) < NEAR_CENTS,
    );
    sound.db += (db - sound.db) / (isSlow ? RISE_FRAMES : MEAN_FRAMES);
    sound.unasked += isAskedFor ? 0 : 1;
    sound.absent = 0;
  }

  function takePitch(n, cents, db, due) {
    const isNew = n - sound.first < SETTLING_FRAMES;
    if (isNew && centsApart(cents, sound.cents) > SAME_CENTS) {
      begin(n, cents, db, false);
    } else if (isNew) {
      settle(n, cents, db, due);
    } else if (isSound(cents, db)) {
      follow(n, db, due);
    } else if (db < sound.db && !has(n)) {
      sound.absent += 1;
    } else if (db > sound.db + COVERING_DB && !sound.wasCovered) {
      Object.assign(sound, { wasCovered: true, unasked: 0 });
    }
  }

  /**
   * @param {object} due The `targetCents`, the `previousCents` if any, and
   *   whether the note `isFirst` since the microphone opened.
   * @returns {?number} If a supposed drone has just proved to be the player,
   *   the frame in which it began.
   */
  function update(due) {
    const n = trace.count - 1;
    const cents = trace.cents[slot(n)];
    const db = trace.db[slot(n)];
    const isOpening = wasThereFirst(n) && db < SOFT_DB;
    if (db < sound?.db - STOPPED_DB || sound?.absent > ABSENT_FRAMES) {
      const { isDrone, wasCovered, since } = sound;
      sound = null;
      return isDrone && !wasCovered && n - since < BOW_FRAMES ? since : null;
    }
    if (!Number.isNaN(cents) && (isOpening || !sound)) {
      begin(n, cents, db, isOpening);
    } else if (!Number.isNaN(cents)) {
      takePitch(n, cents, db, due);
    }
    if (sound?.unasked >= UNASKED_FRAMES) {
      const hasLasted = n - sound.first > LASTING_FRAMES && sound.db < SOFT_DB;
      sound.isDrone ||= hasLasted || sound.wasCovered === true;
    }
    return null;
  }

  return { update, hasDrone, explains, has };
}
