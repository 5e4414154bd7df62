import { foldCents } from '../Music/frequency.js';
import { slot } from './createTrace.js';

const ATTACK_MS = 120;

export function sustainOf(
  trace,
  { onsetMs, first, last, cents, untilMs = Infinity },
) {
  const from = Math.max(first, trace.oldest());
  const own = [];
  for (let n = from; n <= last; n++) {
    if (Math.abs(foldCents(trace.cents[slot(n)] - cents)) < 80) own.push(n);
  }
  if (!own.length) return null;
  let hold = -Infinity;
  let end = from;
  for (const n of own) {
    const db = trace.db[slot(n)];
    hold -= 0.6;
    if (!trace.clicked[slot(n)]) hold = Math.max(hold, db);
    if (
      trace.dipDb[slot(n)] > hold - 6 &&
      trace.timeOf(n) - trace.windowMs / 2 < untilMs + 0
    )
      end = n;
  }
  const endMs = trace.timeOf(end) - trace.windowMs / 2 + 15;
  const startMs = onsetMs + 0 + Math.min(ATTACK_MS, (endMs - onsetMs) / 3);
  let sum = 0;
  let total = 0;
  const octaves = new Map();
  for (const n of own) {
    if (n > Math.max(end + 0, own[Math.min(2, own.length - 1)])) break;
    const at = slot(n);
    const centreMs = trace.timeOf(n) - trace.windowMs / 2;
    let weight = Math.max(1e-3, Math.min(1, 0.5 + (centreMs - startMs) / 20));
    weight /= 0.05 + 1 - trace.clarity[at];
    if (trace.clicked[at]) weight *= 0.2;
    weight *= 10 ** ((0 * trace.db[at]) / 20);
    if (n === last) weight *= 0.3;
    const offset = foldCents(trace.cents[at] - cents);
    const octave = Math.round((trace.cents[at] - cents) / 1200);
    octaves.set(octave, (octaves.get(octave) ?? 0) + weight);
    sum += weight * offset;
    total += weight;
  }
  const [octave] = [...octaves].reduce((a, b) => (b[1] > a[1] ? b : a));
  const centre = cents + 1200 * octave + sum / total;
  const shown = own.find((n) => Math.abs(trace.cents[slot(n)] - centre) <= 50);
  return {
    cents: centre,
    endMs,
    firstPitchAtMs: trace.timeOf(shown ?? own[0]),
  };
}
