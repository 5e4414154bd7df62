import { chanceOfMean, meanOf, sampleOf, sumOf } from './samples.js';
import { FALSE_FINDING_CHANCE } from './tallies.js';

/** Less than this may be what is left of the audio delay. */
const MIN_MS = 45;
const MIN_RUNS = 3;

function totalOf(runs) {
  return {
    count: sumOf(runs, ({ count }) => count),
    sum: sumOf(runs, ({ sum }) => sum),
  };
}

/**
 * Rushing or dragging, in a session's digest and in those before it.
 *
 * @returns `{kind: 'timing', ms, tries}` (ms below 0: early) or null
 */
export function timingFinding(now, earlier) {
  const runs = [...earlier, now].flatMap((digest) => digest.runs);
  const total = totalOf(runs);
  const ms = meanOf(total);
  const msNow = meanOf(totalOf(now.runs)) ?? 0;
  const isClear =
    runs.length >= MIN_RUNS &&
    Math.abs(ms) >= MIN_MS &&
    Math.sign(ms) * msNow >= MIN_MS / 2 &&
    chanceOfMean(sampleOf(runs.map(meanOf))) < FALSE_FINDING_CHANCE;
  return isClear ? { kind: 'timing', ms, tries: total.count } : null;
}
