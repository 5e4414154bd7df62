// Tells a string from a voice. Speech glides and is brief, and one syllable can
// pass for a note, so the seconds before it count too.
import { clamp } from '../numbers.js';

const { abs, log, log2, min } = Math;

/** For the odds of a string against a voice. `npm run fit` prints them. */
export const VOICE_WEIGHTS = {
  bias: -0.03,
  length: 1.51,
  wander: -2.55,
  height: 2.37,
  glideIn: -1.08,
  faintness: -2.83,
  heldLately: 1.29,
  heldBefore: 0.68,
  glidedBefore: -2.1,
};

// The step in pitch from one frame to the next: held, gliding, or a leap.
const HELD_CENTS = 7;
const GLIDE_CENTS = 18;
const LEAP_CENTS = 250;
// Hardly a syllable keeps its pitch for this many frames. Wide vibrato does.
const SYLLABLE_FRAMES = 15;
// A shorter sound glides by vibrato if it has this many frames, and neither
// glides in nor out.
const VIBRATO_FRAMES = 8;
const LONGEST_FRAMES = 30;
// What the counts of held and gliding frames keep in each frame: they look back
// about 0.4 and 3 seconds.
const LATELY = 0.95;
const BEFORE = 0.993;
// The mean step is taken on a log scale, and trusted fully after a few steps.
const STEP_FLOOR_CENTS = 1.5;
const USUAL_LOG_STEP = 2;
const TRUSTED_STEPS = 4;
const MEAN_STEPS = 12;
// Talk lies below this pitch.
const VOICE_TOP_HZ = 400;
const MOST_FAINTNESS_DB = 20;
const USUAL_FAINTNESS_DB = 5;

function fade(counts) {
  counts.lately *= LATELY;
  counts.before *= BEFORE;
}

function add(counts) {
  counts.lately += 1;
  counts.before += 1;
}

function move(from, to) {
  to.lately += from.lately;
  to.before += from.before;
  from.lately = 0;
  from.before = 0;
}

/**
 * Follows the cues that VOICE_WEIGHTS weigh.
 *
 * @returns {{age: function, read: function}} Call `age` on every frame, and then
 *   `read` if it has a pitch. It returns one reused object.
 */
export function createVoiceCues() {
  const cues = {};
  const held = { lately: 0, before: 0 };
  const glided = { lately: 0, before: 0 };
  // The current sound's glides. They are dropped if it outlasts a syllable.
  const gliding = { lately: 0, before: 0 };
  let logStep = 0;
  let beganInGlide = false;
  let lastFrames = 0;

  function age() {
    fade(held);
    fade(glided);
    fade(gliding);
  }

  function count(size, frames) {
    if (frames > SYLLABLE_FRAMES) {
      move(gliding, held);
      add(held);
    } else if (size < HELD_CENTS) {
      add(held);
    } else if (size > GLIDE_CENTS) {
      add(gliding);
    }
  }

  /**
   * @param {object} sound The Sound that the frame has just joined.
   * @param {number} step In cents, from the last frame that had a pitch.
   * @param {boolean} isJoined Whether that was the frame just before.
   */
  function read({ hz }, { frames, faintDb }, step, isJoined) {
    const size = abs(step);
    const isGlide = isJoined && size < LEAP_CENTS;
    if (frames === 1) {
      const wasVibrato =
        lastFrames >= VIBRATO_FRAMES && !beganInGlide && !isGlide;
      move(gliding, wasVibrato ? held : glided);
      beganInGlide = isGlide;
    } else {
      const change = log(STEP_FLOOR_CENTS + size) - logStep;
      logStep += change / min(frames - 1, MEAN_STEPS);
    }
    lastFrames = frames;
    const trust = min(1, (frames - 1) / TRUSTED_STEPS);
    cues.length = min(frames, LONGEST_FRAMES) / LONGEST_FRAMES;
    cues.wander = trust * (logStep - USUAL_LOG_STEP);
    cues.height = clamp(log2(hz / VOICE_TOP_HZ), 0, 1);
    cues.glideIn = beganInGlide ? 1 / frames : 0;
    cues.faintness = clamp(
      (faintDb - USUAL_FAINTNESS_DB) / MOST_FAINTNESS_DB,
      0,
      1,
    );
    cues.heldLately = log(1 + held.lately);
    cues.heldBefore = log(1 + held.before);
    cues.glidedBefore = log(1 + glided.before);
    if (isGlide) {
      count(size, frames);
    }
    return cues;
  }

  return { age, read };
}
