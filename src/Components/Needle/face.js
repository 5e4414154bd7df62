import { NEEDLE_RANGE_CENTS } from '../../State/Microphone/useMeter';

// The needle is laid out at this size, in points, and scaled to its room. It
// swings around a pivot far below, so that the read-out fits under the arc.
export const WIDTH = 320;
export const DIAL_HEIGHT = 126;
// The read-out begins inside the dial.
const READOUT_TOP = 72;
export const NOTE_HEIGHT = 66;
export const CENTS_HEIGHT = 24;
export const ADVICE_HEIGHT = 22;
export const PIVOT_Y = 236;
export const BAND_RADIUS = 196;
export const DEGREES_PER_CENT = 42 / NEEDLE_RANGE_CENTS;

/** The point at some distance from the pivot, in the direction of `cents`. */
export function pointAt(cents, radius) {
  const angle = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return {
    x: WIDTH / 2 + radius * Math.sin(angle),
    y: PIVOT_Y - radius * Math.cos(angle),
  };
}

/** The theme's colour for the marks of each of `needleZone`'s zones. */
export const ZONE_COLORS = { inTune: 'inTune', near: 'nearMark', off: 'off' };

const LARGEST_SCALE = 1.7;
// Beyond this the longest note name would touch the ends of the dial.
const LARGEST_TEXT_GROWTH = 1.3;
// The words stay legible in any room: the dial and the note's name give way.
const SMALLEST_TEXT_SCALE = 0.9;
const SMALLEST_NOTE_HEIGHT = 32;

/**
 * Scales the face to its room. Spare height goes to the read-out.
 * @returns The scales of the dial, the note's name and the words, and the
 *   `top` of the read-out.
 */
export function fitFace({ width, height }) {
  const wordsHeight = CENTS_HEIGHT + ADVICE_HEIGHT;
  const byHeight = height / (READOUT_TOP + NOTE_HEIGHT + wordsHeight);
  const byWidth = Math.min(width / WIDTH, LARGEST_SCALE);
  if (byHeight >= SMALLEST_TEXT_SCALE) {
    const scale = Math.min(byWidth, byHeight);
    const noteScale = Math.min(byHeight, scale * LARGEST_TEXT_GROWTH);
    const textScale = Math.max(noteScale, SMALLEST_TEXT_SCALE);
    return { scale, noteScale, textScale, top: READOUT_TOP * noteScale };
  }
  const textScale = SMALLEST_TEXT_SCALE;
  const free = Math.max(0, height - wordsHeight * textScale);
  const forDial = Math.max(free / 2, free - SMALLEST_NOTE_HEIGHT);
  const scale = Math.min(byWidth, textScale, forDial / READOUT_TOP);
  const top = READOUT_TOP * scale;
  const noteScale = Math.min(textScale, (free - top) / NOTE_HEIGHT);
  return { scale, noteScale, textScale, top };
}
