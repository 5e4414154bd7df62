// 40 seconds. A note held for longer is judged by its end.
const CAPACITY = 2048;

/** Where frame number `n` lies in a trace's arrays. */
export function slot(n) {
  return n & (CAPACITY - 1);
}

/**
 * The recent frames, numbered from 0. `cents` is the pitch as 100 times its
 * MIDI number, or NaN; `clicked` marks frames that a click disturbs.
 */
export function createTrace({ hopMs, windowMs }) {
  const trace = {
    hopMs,
    windowMs,
    count: 0,
    cents: new Float64Array(CAPACITY).fill(NaN),
    clarity: new Float32Array(CAPACITY),
    db: new Float32Array(CAPACITY).fill(-120),
    dipDb: new Float32Array(CAPACITY).fill(-120),
    clicked: new Uint8Array(CAPACITY),
    /** The stream time at which frame `n` was read: its window's end. */
    timeOf: (n) => (n + 1) * hopMs,
    oldest: () => Math.max(0, trace.count - CAPACITY),
    add(frame, cents, clicked) {
      const at = slot(trace.count++);
      trace.cents[at] = cents;
      trace.clarity[at] = frame.clarity;
      trace.db[at] = frame.db;
      trace.dipDb[at] = frame.dipDb;
      trace.clicked[at] = clicked ? 1 : 0;
    },
  };
  return trace;
}
