import { NEEDLE_RANGE_CENTS } from '../../State/Microphone/useMeter';

// The needle is laid out at this size, in points, and scaled to its room. It
// swings around a pivot far below, so that the read-out fits under the arc.
export const WIDTH = 320;
export const DIAL_HEIGHT = 126;
// The read-out begins inside the dial.
export const READOUT_TOP = 72;
const READOUT_HEIGHT = 112;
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

/** Scales the face to its room. Spare height goes to the read-out. */
export function fitFace({ width, height }) {
  const byHeight = height / (READOUT_TOP + READOUT_HEIGHT);
  const scale = Math.min(width / WIDTH, byHeight, LARGEST_SCALE);
  return { scale, textScale: Math.min(byHeight, scale * LARGEST_TEXT_GROWTH) };
}
