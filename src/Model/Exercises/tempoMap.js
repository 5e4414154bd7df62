export const MS_IN_MINUTE = 60000;

/**
 * Turns musical time into clock time.
 *
 * @param {{at: number, bpm: number}[]} tempos In order. The first also holds
 *   before its own start.
 * @returns {(quarters: number) => number} Milliseconds from the score's start.
 */
export function tempoMap(tempos) {
  const spans = [];
  for (const { at, bpm } of tempos) {
    const last = spans[spans.length - 1];
    spans.push({
      at: last ? at : 0,
      ms: last ? last.ms + (at - last.at) * last.quarterMs : 0,
      quarterMs: MS_IN_MINUTE / bpm,
    });
  }

  return function msAt(quarters) {
    let low = 0;
    let high = spans.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (spans[middle].at <= quarters) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    const { at, ms, quarterMs } = spans[low];
    return ms + (quarters - at) * quarterMs;
  };
}
