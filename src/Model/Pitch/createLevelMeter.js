// Levels are in dBFS; rates are per frame of 20 ms.
const AUDIBLE_DB = -70;
const QUIET_DB = -50;
// The room's own level is the lowest heard lately.
const ROOM_RISE_DB = 0.02;
const ABOVE_ROOM_DB = 5;
// The first frames are low only because the window is still filling.
const FILLING_MS = 80;
// A sound that never stops is the room's only if it is this unclear, or softer
// than these.
const MURKY = 0.9;
const DRONE_DB = -52;
const HUM_DB = -28;
const MAINS_HZ = [50, 60, 100, 120, 150, 180];
const MAINS_SPREAD = 0.012;
// The level's name stays for half a second, long enough to be read.
const HOLD_FRAMES = 25;
const PEAK_FALL_DB = 0.1;

function isMains(hz) {
  for (let i = 0; i < MAINS_HZ.length; i++) {
    if (Math.abs(hz / MAINS_HZ[i] - 1) < MAINS_SPREAD) {
      return true;
    }
  }
  return false;
}

/** Whether a level is worth looking for a pitch in. */
export function isAudible(db) {
  return db > AUDIBLE_DB;
}

/**
 * Tells the player's sound from the room's, and names its level.
 *
 * @returns {function(object, boolean)} Takes a frame and whether it clipped.
 *   Sets the frame's `level`, and takes away a pitch that is the room's.
 */
export function createLevelMeter(highPassHz) {
  let roomDb = 0;
  let peakDb = -Infinity;
  let sincePitch = Infinity;
  let sinceClipping = Infinity;

  /** A note's level before the band's high-pass took from it. */
  function fullDb({ hz, db }) {
    return db + 10 * Math.log10(1 + (highPassHz / hz) ** 2);
  }

  function isRoom(frame) {
    return (
      frame.db < roomDb + ABOVE_ROOM_DB &&
      (frame.clarity < MURKY ||
        fullDb(frame) < (isMains(frame.hz) ? HUM_DB : DRONE_DB))
    );
  }

  function name() {
    if (sinceClipping < HOLD_FRAMES) {
      return 'loud';
    }
    if (sincePitch >= HOLD_FRAMES) {
      return 'silent';
    }
    return peakDb < QUIET_DB ? 'quiet' : 'ok';
  }

  return function meter(frame, clipped) {
    if (frame.atMs > FILLING_MS) {
      roomDb = Math.min(roomDb + ROOM_RISE_DB, frame.db);
    }
    if (frame.hz !== null && isRoom(frame)) {
      frame.hz = null;
    }
    const isPlayed = frame.hz !== null;
    peakDb = Math.max(
      isPlayed ? fullDb(frame) : -Infinity,
      peakDb - PEAK_FALL_DB,
    );
    sincePitch = isPlayed ? 0 : sincePitch + 1;
    // A click that clips is not the player's fault.
    sinceClipping = clipped && isPlayed ? 0 : sinceClipping + 1;
    frame.level = name();
  };
}
