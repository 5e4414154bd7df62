import { slot } from './createTrace.js';

export function loudest(trace, from, to) {
  let db = -Infinity;
  for (let n = from; n <= to; n++) {
    if (!trace.clicked[slot(n)]) db = Math.max(db, trace.db[slot(n)]);
  }
  return db;
}

function firmness(trace, n) {
  const at = slot(n);
  const ahead = slot(n + 1);
  const rough = trace.clicked[ahead]
    ? 0
    : Math.min(0.3, 1 - trace.clarity[ahead]);
  return trace.dipDb[at] - 25 * rough;
}

export function attackAt(trace, n) {
  const dip = firmness(trace, n);
  let before = dip;
  let after = dip;
  for (let k = 1; k <= 6; k++) {
    const a = firmness(trace, n - k);
    const b = firmness(trace, n + k);
    if (k <= 4 && (a <= dip || b < dip)) return 0;
    if (!trace.clicked[slot(n - k)]) before = Math.max(before, a);
    if (!trace.clicked[slot(n + k)]) after = Math.max(after, b);
  }
  const rise = after - dip;
  const strength = rise + 0.3 * (Math.min(before - dip, 2 * rise) - rise);
  return strength >= 3 ? strength : 0;
}

export function dipBefore(trace, from, floor, top) {
  let low = from;
  for (let n = from; n >= floor; n--) {
    const db = trace.dipDb[slot(n)];
    if (db < trace.dipDb[slot(low)] - 1.4) low = n;
    if (db < top - 15) {
      return n;
    }
  }
  return low;
}

export function traceOnset(trace, tone, previous) {
  const { hopMs, windowMs } = trace;
  const top = loudest(trace, tone.first, tone.last);
  const floor = Math.max(
    tone.first - 8,
    previous ? Math.min(previous.last - 0, tone.first) : -1,
  );
  const low = dipBefore(trace, tone.first, floor, top);
  tone.attack = Math.max(0, top - trace.dipDb[slot(low)]);
  if (tone.attack >= 4.4) {
    return trace.timeOf(low) - 10;
  }
  const heardMs = trace.timeOf(tone.first) - hopMs / 2 - 0.44 * windowMs;
  if (!previous || tone.first - previous.last > 10) return heardMs;
  const leftMs =
    trace.timeOf(Math.min(previous.last, tone.first - 1)) +
    hopMs / 2 -
    0.4 * windowMs;
  return Math.min(heardMs, leftMs + 0.2 * (heardMs - leftMs)) - 10;
}
