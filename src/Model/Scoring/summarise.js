import { meanBy } from '../numbers.js';
import { IN_TIME_MS } from './verdict.js';

function percentOf(values, test) {
  return meanBy(values, (value) => (test(value) ? 100 : 0));
}

/**
 * A session's figures, unrounded. Accuracy is over all notes; mean cents and
 * rhythm are over those that have an offset or an onset error, and are null
 * when none has.
 *
 * @param {object[]} noteResults With `verdict`, `centsOffset`, `onsetErrorMs`.
 */
export function summarise(noteResults) {
  const counts = { inTune: 0, sharp: 0, flat: 0, missed: 0, late: 0 };
  for (const { verdict } of noteResults) {
    counts[verdict] += 1;
  }
  function sizesOf(field) {
    return noteResults
      .map((note) => note[field])
      .filter(Number.isFinite)
      .map(Math.abs);
  }
  return {
    noteCount: noteResults.length,
    accuracyPct: percentOf(noteResults, (n) => n.verdict === 'inTune') ?? 0,
    meanAbsCents: meanBy(sizesOf('centsOffset')),
    rhythmPct: percentOf(sizesOf('onsetErrorMs'), (ms) => ms <= IN_TIME_MS),
    counts,
  };
}
