import { createTrace } from './createTrace.js';
import { strokeCues } from './strokeCues.js';

/** The shift of a stroke at frame 20, between these two pitches in cents. */
function shiftBetween(before, after) {
  const trace = createTrace({ hopMs: 20, windowMs: 40 });
  for (let n = 0; n < 40; n++) {
    const cents = n < 20 ? before : after;
    const levels = { db: -20, dipDb: -20, brightDb: -30, muffledDipDb: -20 };
    const hz = Number.isNaN(cents) ? null : 440;
    trace.add({ ...levels, hz, clarity: 0.99 }, cents, true, true);
  }
  const tone = { cents: 6900, count: 20, onsetMs: trace.timeOf(20) };
  return strokeCues(trace, tone, tone, 1000).shift;
}

test('a stroke shifts the pitch only if both of its sides have one', () => {
  expect(shiftBetween(6915, 6900)).toBeCloseTo(0.5);
  expect(shiftBetween(6915, NaN)).toBe(0);
  expect(shiftBetween(NaN, 6915)).toBe(0);
});
