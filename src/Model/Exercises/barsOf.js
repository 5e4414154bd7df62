const TIME = [4, 4];
const BAR_LENGTH = 4;
// Times are rounded to this many a quarter, so that triplets add up to bars.
const TICKS = 10080;

/**
 * Sets a line in bars of 4/4. It ties notes over barlines, and fills the last
 * bar with a rest.
 *
 * @param {(string|{spelling?: string, duration?: number, place?: object})[]}
 *   line Lengths are in quarters, one by default. Without a spelling, an entry
 *   is a rest. `place` fixes a note's fingering; see fingerLine.
 */
export function barsOf(line, fifths) {
  const bars = [];
  let start = 0;
  function add({ spelling, duration = 1, place }) {
    const end = Math.round((start + duration) * TICKS) / TICKS;
    const pitches = spelling ? [spelling] : [];
    while (start < end) {
      if (start % BAR_LENGTH === 0) {
        const number = bars.length + 1;
        const length = BAR_LENGTH;
        bars.push({ number, start, length, time: TIME, fifths, events: [] });
      }
      const until = Math.min(end, bars.length * BAR_LENGTH);
      const event = { start, duration: until - start, pitches, place };
      bars[bars.length - 1].events.push({ ...event, tie: until < end });
      start = until;
    }
  }
  line.forEach((note) =>
    add(typeof note === 'string' ? { spelling: note } : note),
  );
  add({ duration: bars.length * BAR_LENGTH - start });
  return bars;
}
