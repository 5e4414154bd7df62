import { slot } from './createTrace.js';

export function loudest(trace, from, to) {
  let db = -Infinity;
  for (let n = from; n <= to; n++) {
    db = Math.max(db, trace.db[slot(n)]);
  }
  return db;
}

function loudestClear(trace, from, to) {
  let db = -Infinity;
  for (let n = from; n <= to; n++) {
    if (!trace.clicked[slot(n)]) db = Math.max(db, trace.db[slot(n)]);
  }
  return db;
}

export function attackAt(trace, n) {
  const dip = trace.dipDb[slot(n)];
  for (let k = -2; k <= 4; k++) {
    if (trace.dipDb[slot(n + k)] < dip) return 0;
  }
  const rise = loudestClear(trace, n + 1, n + 4) - dip;
  return rise >= 3 ? rise : 0;
}

export function traceOnset(trace, tone, previous) {
  const { hopMs, windowMs } = trace;
  const top = loudestClear(trace, tone.first, tone.last);
  const floor = Math.max(
    tone.first - 8,
    previous ? Math.min(previous.last - 2, tone.first) : -1,
  );
  let low = tone.first;
  for (let n = tone.first; n >= floor; n--) {
    const db = trace.dipDb[slot(n)];
    if (db < trace.dipDb[slot(low)] - 1) low = n;
    if (db < top - 15) {
      low = n;
      break;
    }
  }
  tone.attack = top - trace.dipDb[slot(low)];
  if (tone.attack >= 8) {
    return trace.timeOf(low) - 10;
  }
  const heardMs = trace.timeOf(tone.first) - hopMs / 2 - 0.8 * windowMs;
  if (!previous || tone.first - previous.last > 10) return heardMs;
  const leftMs =
    trace.timeOf(Math.min(previous.last, tone.first - 1)) +
    hopMs / 2 -
    0.4 * windowMs;
  return Math.min(heardMs, leftMs + 0.2 * (heardMs - leftMs)) - 10;
}
