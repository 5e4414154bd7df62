import { foldCents } from '../Music/frequency.js';

// A little over a quarter tone.
const SAME_PITCH_CENTS = 58;

/** The distance between two pitches in cents, ignoring octaves. */
export function centsApart(a, b) {
  return Math.abs(foldCents(a - b));
}

/** Whether two pitches in cents may be one note, in any octave. NaN is none. */
export function isSamePitch(a, b) {
  return centsApart(a, b) < SAME_PITCH_CENTS;
}
