const STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 100];

export const PERCENT_TICKS = [0, 50, 100];

/** At most four round ticks from 0 that reach the largest value. */
export function ticksFor(values) {
  const largest = Math.max(1, ...values);
  const step =
    STEPS.find((size) => 3 * size >= largest) ?? 100 * Math.ceil(largest / 300);
  const count = Math.ceil(largest / step) + 1;
  return Array.from({ length: count }, (_, index) => index * step);
}
