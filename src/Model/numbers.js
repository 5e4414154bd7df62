export function sumOf(items, valueOf = (value) => value) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** The mean of a value of some items; null if there are none. */
export function meanBy(items, valueOf) {
  return items.length > 0 ? sumOf(items, valueOf) / items.length : null;
}

export function medianOf(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const last = sorted.length - 1;
  return (sorted[last >> 1] + sorted[(last + 1) >> 1]) / 2;
}

/** The value, or the limit that it has passed. If the limits cross, `min` wins. */
export function clamp(value, min, max) {
  return Math.max(min, Math.min(max, value));
}
