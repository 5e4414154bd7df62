import { halvesOf, taperedOffset } from './frames.js';
import { trueOffset } from './partials.js';

const { abs } = Math;

// A bowed note is held for 360 ms from its attack, which averages two cycles of
// vibrato. A plucked one is steadier, and soon fades under the room's sounds.
const BOWED_FRAMES = 17;
const PLUCKED_FRAMES = 11;
// Another sound may hide the note for this long within the hold.
const HIDDEN_FRAMES = 13;
// Each half must be nearly in tune, or a glide through the target would pass.
const HALF_SLACK_CENTS = 5;

/** An attempt's latest frames if they hold the target in tune, or else null. */
export function holdOf(hearing, { frames }, { targetCents }, rules) {
  const { trace } = hearing;
  const { toleranceCents, isPlucked } = rules;
  const length = isPlucked ? PLUCKED_FRAMES : BOWED_FRAMES;
  const held = frames.slice(-length);
  const offset = taperedOffset(trace, held, targetCents);
  const isInTune =
    held[length - 1] - held[0] < length + HIDDEN_FRAMES &&
    abs(offset) <= toleranceCents &&
    halvesOf(trace, held, targetCents).every(
      (half) => abs(half) <= toleranceCents + HALF_SLACK_CENTS,
    ) &&
    abs(trueOffset(hearing, frames[0], held, targetCents, offset)) <=
      toleranceCents;
  return isInTune ? held : null;
}
