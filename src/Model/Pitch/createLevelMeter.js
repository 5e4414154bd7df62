// All levels are dBFS in the instrument's band; rates are per frame of 20 ms.
const AUDIBLE_DB = -66;
const QUIET_DB = -50;
// The room's own level is the lowest heard lately.
const ROOM_RISE_DB = 0.02;
const ABOVE_ROOM_DB = 5;
// A sound that never stops is the room's only if it is softer than this.
const DRONE_DB = -50;
const HUM_DB = -28;
const MAINS_HZ = [50, 60, 100, 120, 150, 180];
const MAINS_SPREAD = 0.012;
// The level's word stays for half a second, long enough to be read.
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

/** Tells the player's sound from the room's, and names its level. */
export function createLevelMeter() {
  let roomDb = 0;
  let peakDb = -Infinity;
  let sincePitch = Infinity;
  let sinceClipping = Infinity;

  function isRoom({ hz, db }) {
    const ceiling = isMains(hz) ? HUM_DB : DRONE_DB;
    return db < Math.min(roomDb + ABOVE_ROOM_DB, ceiling);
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

  /** Sets the frame's `level`, and takes away a pitch that is the room's. */
  function update(frame, clipped) {
    if (frame.db > AUDIBLE_DB || frame.centreMs > 100) {
      roomDb = Math.min(
        roomDb + ROOM_RISE_DB,
        frame.centreMs > 100 ? frame.db : 0,
      );
    }
    if (frame.hz !== null && isRoom(frame)) {
      frame.hz = null;
    }
    peakDb = Math.max(frame.db, peakDb - PEAK_FALL_DB);
    sincePitch = frame.hz === null ? sincePitch + 1 : 0;
    sinceClipping = clipped ? 0 : sinceClipping + 1;
    frame.level = name();
  }

  return { update, isAudible: (db) => db > AUDIBLE_DB };
}
