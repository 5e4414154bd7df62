// The recent means of one lasting pitch, and whether they fit an appliance.
import { foldCents } from '../Music/frequency.js';

const { abs, log10, min } = Math;

// One sound keeps within this of its pitch over the last few frames.
const SAME_CENTS = 70;
const PITCH_FRAMES = 10;
const MEAN_FRAMES = 25;
// Its level moves in any case while the window fills.
const FILLING_FRAMES = 3;
const EVENNESS_FRAMES = 100;
// A tone generator's level moves in a smaller share of its frames than this.
const EVEN_SHARE = 0.05;
// Noise comes with an appliance, and blurs it by at least this. The louder it is
// than the second figure, the more blur it takes.
const CLEAN_DB = -27;
const CLEAN_DBFS = -34;
const LEVEL_PER_BLUR = 1.6;
// Harmonics that speak for a string in this share of its first frames make it
// one, until it has outlasted a bow of 8 s.
const RICH_SHARE = 0.2;
const RICH_FRAMES = 100;
const BOW_FRAMES = 400;
// What has been an appliance for half a second stays one more easily.
const SURE_FRAMES = 25;
const SURE_DB = 3;
const SURE_EVEN_SHARE = 0.015;

/** Above this level, in dBFS, an even sound is no appliance. */
export const LOUDEST_DB = -26;

export function createSteadySound() {
  return {
    frames: 0,
    cents: 0,
    db: 0,
    fullDb: 0,
    blur: 0,
    richness: 0,
    unevenness: 0,
    isAppliance: false,
  };
}

export function hasPitch(sound, cents) {
  return sound.frames > 0 && abs(foldCents(cents - sound.cents)) < SAME_CENTS;
}

export function outlastsBow({ frames }) {
  return frames > BOW_FRAMES;
}

function fitsAppliance(sound, isFork) {
  const { frames, fullDb, blur, richness, unevenness } = sound;
  const isSure = sound.isAppliance && frames > SURE_FRAMES;
  const slackDb = isSure ? SURE_DB : 0;
  const isEven = unevenness < (isSure ? SURE_EVEN_SHARE : EVEN_SHARE);
  const blurDb = 10 * log10(blur) - CLEAN_DB + slackDb;
  return (
    (richness < RICH_SHARE || outlastsBow(sound)) &&
    blurDb > 0 &&
    fullDb < CLEAN_DBFS + LEVEL_PER_BLUR * blurDb &&
    !(isEven && (isFork || fullDb > LOUDEST_DB + slackDb))
  );
}

/** Adds a frame, at `cents` above 1 Hz. A stray pitch is left out of the mean. */
export function extend(sound, frame, cents) {
  if (sound.frames === 0 || hasPitch(sound, cents)) {
    sound.cents +=
      foldCents(cents - sound.cents) / min(sound.frames + 1, PITCH_FRAMES);
  }
  sound.frames += 1;
  const frames = min(sound.frames, MEAN_FRAMES);
  const hasMoved = frame.flatFrames === 0 && sound.frames > FILLING_FRAMES;
  sound.db += (frame.db - sound.db) / frames;
  sound.fullDb += (frame.fullDb - sound.fullDb) / frames;
  sound.blur += (frame.blur - sound.blur) / frames;
  if (sound.frames <= RICH_FRAMES) {
    sound.richness += (frame.isStringLike - sound.richness) / sound.frames;
  }
  sound.unevenness +=
    (hasMoved - sound.unevenness) / min(sound.frames, EVENNESS_FRAMES);
  sound.isAppliance = fitsAppliance(sound, frame.isFork);
}
