import { createBackdrop, MURKY } from './createBackdrop.js';
import { createMotorCues } from './createMotorCues.js';
import { isPlayed } from './createSoundFinder.js';
import { likeness } from './periodicity.js';
import { LOUDEST_DB } from './steadySound.js';

const { abs, acos, log10, max, min, round, sqrt, PI } = Math;

// Levels are in dBFS; rates are per frame of 20 ms.
// The room's own level is the lowest heard lately.
const ROOM_RISE_DB = 0.02;
const ABOVE_ROOM_DB = 5;
// The first frames are low only because the window is still filling.
const FILLING_MS = 80;
// Phones differ in gain, but an appliance never stands far above the room's
// noise, which blurs it by this much.
const NEAR_ROOM_DB = 24;
const NOISE_BLUR = 0.005;
// What is faint enough for one in any room: any sound, a nearly pure whine,
// and mains hum that is already there when the microphone opens.
const BUZZ_DB = -48;
const WHINE_DB = -38;
const HUM_DB = -28;
// So is a sound below this level that has a motor's signs and any noise at all.
const MOTOR_DB = -31;
const MOTOR_BLUR = 0.0007;
// Below this, even a rich sound must change its timbre to be a string.
const DISTANT_DB = -54;
// A nearly pure sound's mean frequency is at most this many times its pitch.
const PURE = 1.6;
// An appliance's level stays within this, plus what noise adds to a reading.
const FLAT_DB = 0.25;
const NOISY_DB = 3.5;
// For this long after a click, a higher level is only the click ringing.
const CLICK_FRAMES = 20;
const FLAT_MEAN_FRAMES = 32;
// A soft sound that has been flat for this long is an appliance. So is any
// other below WHINE_DB, once it has been flat for longer than a bow lasts.
const SWITCHED_ON_FRAMES = 40;
const OUTLASTING_FRAMES = 120;
// A tuning fork or a tone generator is as even as a fridge. It is known by being
// purer, within half a semitone of 440 Hz, louder than this and clear of noise.
const FORK_PURE = 1.05;
const FORK_HZ = 440;
const FORK_SPREAD = 0.03;
const FORK_DB = -54;
const FORK_CLARITY = 0.975;

/**
 * Learns what the room sounds like without the player: noise, hum, and any
 * appliance that switches on.
 *
 * @param {object} options As for `createFrameSource`.
 * @returns {function(object, ?object)} Takes a frame and the Sound of the one
 *   before. Takes away a pitch that is the room's. Sets its fields from
 *   `fullDb` to `flatFrames`.
 */
export function createRoomWatch(
  band,
  highPassHz,
  { hearsFork = false, opensEarly },
) {
  const isBackdrop = createBackdrop();
  const readMotor = createMotorCues();
  let roomDb = 0;
  let applianceDb = -Infinity;
  let flatDb = 0;
  let flatFrames = 0;
  let sinceClick = Infinity;

  /** The mean frequency over the pitch, from how fast the wave changes. */
  function richnessOf({ hz, clarity }) {
    const period = band.rate / hz;
    const lag = max(1, round(period / 8));
    const turn = acos(max(-1, min(1, likeness(band, lag, 256) / clarity)));
    return (turn * period) / (2 * PI * lag);
  }

  /** Sampling blurs a bright tone too, which is no sign of noise. */
  function blurOf({ db, brightDb, clarity }) {
    return (1 - clarity) / (1 + 2 * 10 ** ((brightDb - db) / 10));
  }

  /** Until the room is heard alone, its noise shows only in the tone. */
  function isNearRoom({ db, fullDb, isModest }) {
    return db < roomDb + ABOVE_ROOM_DB
      ? isModest
      : db < roomDb + NEAR_ROOM_DB && fullDb < LOUDEST_DB;
  }

  function describe(frame) {
    const { db, hz } = frame;
    const richness = richnessOf(frame);
    const fullDb = db + 10 * log10(1 + (highPassHz / hz) ** 2);
    const blur = blurOf(frame);
    const { isWhine, isMains, isLively } = readMotor(frame, richness);
    const faintDb = richness < PURE ? WHINE_DB : BUZZ_DB;
    const isMotor = isWhine && blur > MOTOR_BLUR;
    const isFork =
      hearsFork &&
      abs(hz / FORK_HZ - 1) < FORK_SPREAD &&
      fullDb > FORK_DB &&
      frame.clarity > FORK_CLARITY &&
      richness < FORK_PURE;
    frame.fullDb = fullDb;
    frame.blur = blur;
    frame.isFork = isFork;
    frame.isStringLike =
      !opensEarly && !isMains && (richness >= PURE || isLively);
    frame.isWhine = isWhine || (fullDb < DISTANT_DB && !isLively);
    frame.isMains = isMains;
    frame.isModest = fullDb < LOUDEST_DB && blur > NOISE_BLUR;
    frame.isNearRoom = !isFork && isNearRoom(frame);
    frame.isFaint = !isFork && fullDb < (isMotor ? MOTOR_DB : faintDb);
  }

  function isRoom(frame, lastSound) {
    const { db, fullDb, clarity, isFaint, isMains } = frame;
    const enough = lastSound?.mayBeMachine
      ? SWITCHED_ON_FRAMES
      : OUTLASTING_FRAMES;
    if ((frame.isNearRoom || fullDb < WHINE_DB) && flatFrames >= enough) {
      applianceDb = flatDb;
    }
    return (
      db < applianceDb + ABOVE_ROOM_DB ||
      (db < roomDb + ABOVE_ROOM_DB &&
        (clarity < MURKY || isFaint || (isMains && fullDb < HUM_DB)))
    );
  }

  function followLevel({ db, clarity, isClicked }) {
    sinceClick = isClicked ? 0 : sinceClick + 1;
    if (
      sinceClick < CLICK_FRAMES &&
      db > flatDb &&
      flatFrames > CLICK_FRAMES / 2
    ) {
      flatFrames += 1;
      return;
    }
    const noiseDb = NOISY_DB * sqrt(min(1 - MURKY, 1 - clarity));
    flatFrames = abs(db - flatDb) < FLAT_DB + noiseDb ? flatFrames + 1 : 0;
    flatDb += (db - flatDb) / min(flatFrames + 1, FLAT_MEAN_FRAMES);
  }

  return function watch(frame, lastSound) {
    followLevel(frame);
    frame.flatFrames = flatFrames;
    if (frame.atMs > FILLING_MS) {
      const riseDb = isPlayed(lastSound) ? 0 : ROOM_RISE_DB;
      roomDb = min(roomDb + riseDb, frame.db);
    }
    if (frame.db < applianceDb - ABOVE_ROOM_DB) {
      applianceDb = -Infinity;
    }
    if (frame.hz !== null) {
      describe(frame);
    }
    const isEven =
      frame.hz !== null && !frame.isFork && isRoom(frame, lastSound);
    if (isBackdrop(frame) || isEven) {
      frame.hz = null;
    }
  };
}
