// Tells a soft note from a louder one that is dying away in the room.
import { isSamePitch } from './samePitch.js';

const { max, min } = Math;

// An echo is softer than what came just before, and goes on fading.
const JUST_BEFORE_FRAMES = 15;
const ECHO_FRAMES = 40;
const ECHO_DB = 9;
const FADE_FRAMES = 10;
const FADE_DB = 3;
const ECHO_DOUBT_PER_DB = 0.37;

/** The doubt that a tone is more than an earlier sound dying away. */
export function echoDoubtOf(trace, { first, last }) {
  const early = min(last, first + FADE_FRAMES / 2);
  const late = min(last, first + 2 * FADE_FRAMES);
  const topDb = trace.loudest(first, early);
  const rises = topDb > trace.loudest(first - JUST_BEFORE_FRAMES, first - 3);
  const lasts = trace.loudest(first + FADE_FRAMES, late) > topDb - FADE_DB;
  if (rises || lasts) {
    return 0;
  }
  const dropDb = trace.loudest(first - ECHO_FRAMES, first - 1) - topDb;
  return ECHO_DOUBT_PER_DB * max(0, dropDb - ECHO_DB);
}

/** Whether a tone's pitch had sounded louder shortly before it. */
export function wasRinging(trace, tones, i) {
  const { first, last, cents } = tones[i];
  return tones.some(
    (tone, k) =>
      k < i &&
      first - tone.last < ECHO_FRAMES &&
      isSamePitch(tone.cents, cents) &&
      trace.loudest(tone.first, tone.last) > trace.loudest(first, last),
  );
}
