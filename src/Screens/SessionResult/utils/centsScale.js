import { clamp } from '../../../Model/numbers';

/** The chart reaches this far each way, like the needle. */
export const RANGE_CENTS = 50;

/**
 * Where an offset lies in a plot, from its top. What is beyond the range stays
 * at the edge, and a missed note lies on the centre line.
 */
export function yOfCents(cents, height, range = RANGE_CENTS) {
  const shown = clamp(cents ?? 0, -range, range);
  return (height / 2) * (1 - shown / range);
}
