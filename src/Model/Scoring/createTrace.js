// 40 seconds. A note held for longer is judged by its end.
const CAPACITY = 2048;
const SILENCE_DB = -120;

/** The most frames for which a click is taken to hide a note. */
export const HIDDEN_FRAMES = 12;

/** Where frame number `n` lies in a trace's arrays. */
export function slot(n) {
  return n & (CAPACITY - 1);
}

/**
 * The recent frames, numbered from 0, as one array for each field.
 *
 * - `cents`: the pitch as 100 times its MIDI number, or NaN.
 * - `clarity`, `db`, `dipDb`, `brightDb`, `dueShare` and `sound`: as in the frame.
 * - `played`: 1 where the pitch was taken for the player's.
 * - `shown`: 1 where the needle showed it, which may be a little sooner.
 * - `clicked`: 1 where a click disturbs the frame. If it hides the pitch,
 *   `dipDb` is estimated from below its frequencies,
 *   so that a bow change still shows.
 */
export function createTrace({ hopMs, windowMs }) {
  const trace = {
    hopMs,
    windowMs,
    count: 0,
    cents: new Float64Array(CAPACITY).fill(NaN),
    clarity: new Float32Array(CAPACITY),
    db: new Float32Array(CAPACITY).fill(SILENCE_DB),
    dipDb: new Float32Array(CAPACITY).fill(SILENCE_DB),
    brightDb: new Float32Array(CAPACITY).fill(SILENCE_DB),
    dueShare: new Float32Array(CAPACITY),
    sound: new Array(CAPACITY).fill(null),
    played: new Uint8Array(CAPACITY),
    shown: new Uint8Array(CAPACITY),
    clicked: new Uint8Array(CAPACITY),
    add,
    loudest,
    /** The stream time at which frame `n` was read: its window's end. */
    timeOf: (n) => (n + 1) * hopMs,
    centreOf: (n) => (n + 1) * hopMs - windowMs / 2,
    nowMs: () => trace.count * hopMs,
    /** The first frame read at or after a stream time. */
    frameAt: (ms) => Math.ceil(ms / hopMs) - 1,
    /** Frame `n`, or the oldest still kept. */
    kept: (n) => Math.max(n, trace.count - CAPACITY),
  };
  const heardDipDb = new Float32Array(CAPACITY);
  const muffledDipDb = new Float32Array(CAPACITY);
  // What muffling takes from the note that was last heard.
  let mufflingDb = 0;
  let lastPitched = -1;

  function unclick(n, lossDb) {
    const at = slot(n);
    if (trace.clicked[at]) {
      trace.dipDb[at] = Math.min(heardDipDb[at], muffledDipDb[at] + lossDb);
    }
  }

  function add(frame, cents, played, shown) {
    const n = trace.count++;
    const at = slot(n);
    trace.cents[at] = cents;
    trace.clarity[at] = frame.clarity;
    trace.db[at] = frame.db;
    trace.dipDb[at] = frame.dipDb;
    trace.brightDb[at] = frame.brightDb;
    trace.dueShare[at] = frame.dueShare;
    trace.sound[at] = frame.sound;
    trace.played[at] = played ? 1 : 0;
    trace.shown[at] = shown ? 1 : 0;
    trace.clicked[at] = frame.isClicked ? 1 : 0;
    heardDipDb[at] = frame.dipDb;
    muffledDipDb[at] = frame.muffledDipDb;
    if (frame.hz === null) {
      unclick(n, mufflingDb);
      return;
    }
    // The click may have hidden the start of this note, or the end of the last.
    const lossDb = frame.dipDb - frame.muffledDipDb;
    for (let k = Math.max(lastPitched + 1, n - HIDDEN_FRAMES); k < n; k++) {
      unclick(k, Math.max(lossDb, mufflingDb));
    }
    mufflingDb = lossDb;
    lastPitched = n;
  }

  /** The player's highest level in these frames, both included. */
  function loudest(from, to) {
    let most = SILENCE_DB;
    for (let n = trace.kept(from); n <= to; n++) {
      const at = slot(n);
      const isHidden = trace.clicked[at] && Number.isNaN(trace.cents[at]);
      const db = isHidden ? trace.dipDb[at] : trace.db[at];
      most = db > most ? db : most;
    }
    return most;
  }

  return trace;
}
