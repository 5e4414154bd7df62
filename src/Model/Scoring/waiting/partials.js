// The detector reads all partials at once, and so leans toward a drone or a chord
// that shares some. The strongest of those that rose with a note are its own.
import { midiToHz } from '../../Music/frequency.js';
import { usualShare } from './frames.js';

const { abs, ceil, max, sqrt } = Math;

const HARMONICS = [1, 2, 3, 4];
// An own partial is this many times as strong as it was just before the note.
const RISEN = 3;
const BEFORE_MS = [180, 80];
// One that lies further from the note is another sound's.
const FURTHEST_CENTS = 90;
// Own partials overrule the detector if they have this share of the strongest
// partial's power, are steady, and lie further out by the last figure.
const OVERRULING_SHARE = 0.5;
const STEADY_CENTS = 14;
const OVERRULING_CENTS = 14;
// A drone that is known to be there is sure to pull, so less is enough.
const DRONE_CENTS = 6;
// A note that is this much of the sound has nothing to lean toward.
const ALONE_SHARE = 0.996;

/**
 * Prepares to measure the note that begins at frame `first`, near `nearCents`.
 *
 * @returns {function(number, number): object} Gives the own partials' `cents`,
 *   `power` and `share` from one frame to another. `cents` is NaN without any.
 */
export function partialsOf(hearing, first, nearCents) {
  const { trace, recording, referenceHz } = hearing;
  const hz = midiToHz(nearCents / 100, referenceHz);
  const measure = (fromMs, toMs) =>
    HARMONICS.map((k) => recording.partialAt(k * hz, fromMs, toMs));
  const before = measure(...BEFORE_MS.map((ms) => trace.centreOf(first) - ms));

  return function read(from, to) {
    const partials = measure(trace.timeOf(from - 1), trace.timeOf(to));
    let sum = 0;
    let total = 0;
    partials.forEach(({ power, cents }, i) => {
      const own = power - RISEN * before[i].power;
      if (own > 0 && abs(cents) < FURTHEST_CENTS) {
        sum += own ** 2 * cents;
        total += own ** 2;
      }
    });
    return {
      cents: nearCents + sum / total,
      power: sqrt(total),
      share: sqrt(total) / max(...partials.map(({ power }) => power)),
    };
  };
}

/**
 * The `offset` from the target that the detector read in `frames`, unless the
 * note's own partials in their last two thirds are clearly further out.
 */
export function trueOffset(hearing, first, frames, targetCents, offset) {
  if (usualShare(hearing.trace, frames) > ALONE_SHARE) {
    return offset;
  }
  const read = partialsOf(hearing, first, targetCents + offset);
  const endOf = (thirds) => frames[ceil((thirds * frames.length) / 3) - 1];
  const [early, late] = [1, 2]
    .map((third) => read(endOf(third) + 1, endOf(third + 1)))
    .map(({ cents, share }) => (share > OVERRULING_SHARE ? cents : NaN));
  const own = (early + late) / 2 - targetCents;
  const margin = hearing.background.hasDrone() ? DRONE_CENTS : OVERRULING_CENTS;
  const isClear =
    abs(early - late) < STEADY_CENTS && abs(own) > abs(offset) + margin;
  return isClear ? own : offset;
}
