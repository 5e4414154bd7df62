import { halvesOf, taperedOffset } from './frames.js';

// 360 ms from the attack: long enough to average two cycles of vibrato.
const HOLD_FRAMES = 17;
// Another sound may hide the note for the rest of this time.
const SPAN_FRAMES = 30;
// Each half must be nearly in tune, or a glide through the target would pass.
const HALF_SLACK_CENTS = 5;

/** An attempt's latest frames if they hold the target in tune, or else null. */
export function holdOf(trace, { frames }, { targetCents }, toleranceCents) {
  const held = frames.slice(-HOLD_FRAMES);
  const isInTune =
    held[HOLD_FRAMES - 1] - held[0] < SPAN_FRAMES &&
    Math.abs(taperedOffset(trace, held, targetCents)) <= toleranceCents &&
    halvesOf(trace, held, targetCents).every(
      (offset) => Math.abs(offset) <= toleranceCents + HALF_SLACK_CENTS,
    );
  return isInTune ? held : null;
}
