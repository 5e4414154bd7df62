import {
  GRACE_SCALE,
  MIDDLE_LINE,
  SPACE,
  STAFF_HEIGHT,
  STEM_LENGTH,
  UP,
} from './units.js';

// A beam rises by at most this much from end to end.
export const MAX_BEAM_RISE = SPACE;
export const FINGER_HEIGHT = 13;
export const HAND_SIGN_HEIGHT = 13;
export const TUPLET_HEIGHT = 12;
// Between a finger or tuplet number and the notes or the staff.
export const NUMBER_GAP = 5;

// What clefs and key signatures take; the guitar's clef has an 8 under it.
const CLEF_TOP = -20;
const CLEF_BOTTOM = { treble8: 67, other: 60 };
// A head, and the dot in the space beside it.
const HEAD_REACH = 8;
const FLAT_REACH = 18;
const ACCIDENTAL_REACH = 15;
const TIE_REACH = 14;
const BEAM_PITCH = 7.5;
const LOWEST_REST = 52;

function stemReach(group) {
  const [{ isGrace, value }] = group;
  if (value >= 4) {
    return 0;
  }
  const shortest = Math.min(...group.map((symbol) => symbol.value));
  const extraBeams = Math.max(0, -Math.log2(shortest) - 2);
  return (
    STEM_LENGTH * (isGrace ? GRACE_SCALE : 1) +
    extraBeams * (BEAM_PITCH + 2) +
    (group.length > 1 ? MAX_BEAM_RISE : 3)
  );
}

/** The highest and lowest y that a group of notes can reach when engraved. */
function reachOf(group) {
  const [{ isRest, stem }] = group;
  if (isRest) {
    return { top: -SPACE, bottom: LOWEST_REST };
  }
  const stems = stemReach(group);
  let top = 0;
  let bottom = STAFF_HEIGHT;
  for (const { heads } of group) {
    for (const { y, accidental, tiedTo } of heads) {
      const hasSign = accidental !== undefined;
      const around = tiedTo ? TIE_REACH : HEAD_REACH;
      top = Math.min(top, y - (hasSign ? FLAT_REACH : around));
      bottom = Math.max(bottom, y + (hasSign ? ACCIDENTAL_REACH : around));
      // However far out a head is, its stem reaches the middle line.
      if (stem === UP) {
        top = Math.min(top, Math.min(y, MIDDLE_LINE + STEM_LENGTH) - stems);
      } else {
        bottom = Math.max(
          bottom,
          Math.max(y, MIDDLE_LINE - STEM_LENGTH) + stems,
        );
      }
    }
  }
  return { top, bottom };
}

/**
 * The `top` and `bottom` y between which all of a score's ink will lie. It is
 * known before any bar is engraved, so the staff never moves or clips.
 */
export function heightsOf(bars) {
  let top = CLEF_TOP;
  let bottom = CLEF_BOTTOM[bars[0].symbols[0].clef] ?? CLEF_BOTTOM.other;
  for (const bar of bars) {
    const below = bar.tuplets.length > 0 ? NUMBER_GAP + TUPLET_HEIGHT : 0;
    const above = bar.symbols.some(({ handSign }) => handSign)
      ? NUMBER_GAP + HAND_SIGN_HEIGHT
      : 0;
    for (const group of bar.groups) {
      const reach = reachOf(group);
      const hasFinger = group.some(({ finger }) => finger !== undefined);
      top = Math.min(
        top,
        reach.top - above - (hasFinger ? NUMBER_GAP + FINGER_HEIGHT : 0),
      );
      bottom = Math.max(bottom, reach.bottom + below);
    }
  }
  return { top: top - 1, bottom: bottom + 1 };
}
