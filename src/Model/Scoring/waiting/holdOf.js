import { halvesOf, taperedOffset } from './frames.js';

// A bowed note is held for 360 ms from its attack, which averages two cycles of
// vibrato. A plucked one is steadier, and soon fades under the room's sounds.
const BOWED_FRAMES = 17;
const PLUCKED_FRAMES = 11;
// Another sound may hide the note for this long within the hold.
const HIDDEN_FRAMES = 13;
// Each half must be nearly in tune, or a glide through the target would pass.
const HALF_SLACK_CENTS = 5;

/** An attempt's latest frames if they hold the target in tune, or else null. */
export function holdOf(trace, { frames }, { targetCents }, rules) {
  const { toleranceCents, isPlucked } = rules;
  const length = isPlucked ? PLUCKED_FRAMES : BOWED_FRAMES;
  const held = frames.slice(-length);
  const isInTune =
    held[length - 1] - held[0] < length + HIDDEN_FRAMES &&
    Math.abs(taperedOffset(trace, held, targetCents)) <= toleranceCents &&
    halvesOf(trace, held, targetCents).every(
      (offset) => Math.abs(offset) <= toleranceCents + HALF_SLACK_CENTS,
    );
  return isInTune ? held : null;
}
