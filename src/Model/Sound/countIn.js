/** Times this close together are the same moment, whatever rounding did. */
export const SAME_MS = 1;

// One click sets no tempo, and is too little to measure the delay by.
const FEWEST_CLICKS = 2;

/**
 * The beats that lead up to `fromMs`: whole bars' worth, in the tempo and
 * metre in force there, running on into the plan's own beats. When `fromMs`
 * lies between two beats, the beat that it belongs to is counted as well.
 *
 * @returns {{ms, beat, beatsInBar, durationMs}[]} In plan time.
 */
export function countInFor({ beats, countInBars }, fromMs) {
  const begun = beats.filter(({ ms }) => ms <= fromMs + SAME_MS);
  const { ms, beat, beatsInBar, durationMs } = begun.pop();
  const last = Math.floor((fromMs - SAME_MS - ms) / durationMs);
  const isOnBeat = ms + (last + 1) * durationMs <= fromMs + SAME_MS;
  const length =
    Math.max(FEWEST_CLICKS, countInBars * beatsInBar) + (isOnBeat ? 0 : 1);
  return Array.from({ length }, (_, i) => {
    const step = last - (length - 1 - i);
    return {
      ms: ms + step * durationMs,
      beat: (((beat + step) % beatsInBar) + beatsInBar) % beatsInBar,
      beatsInBar,
      durationMs,
    };
  });
}
