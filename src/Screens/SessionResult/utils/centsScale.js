/** The chart reaches this far each way, like the needle. */
export const RANGE_CENTS = 50;

/**
 * Where an offset lies in a plot, from its top. What is beyond the range stays
 * at the edge, and a missed note lies on the centre line.
 */
export function yOfCents(cents, height) {
  const shown = Math.max(-RANGE_CENTS, Math.min(RANGE_CENTS, cents ?? 0));
  return (height / 2) * (1 - shown / RANGE_CENTS);
}
