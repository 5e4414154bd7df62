import { wasHeard } from '../Statistics/sessionRules.js';

/** The least accuracy and rhythm, in percent, of each grade above poor. */
export const GRADE_PCT = { flawless: 100, good: 80, fair: 60 };

function reaches({ accuracyPct, rhythmPct }, grade) {
  // Wait for me has no rhythm.
  return Math.min(accuracyPct, rhythmPct ?? 100) >= GRADE_PCT[grade];
}

export function isGood(run) {
  return reaches(run, 'good');
}

export function isPoor(run) {
  return !reaches(run, 'fair');
}

/** Whether a result has a grade: it was not stopped, and somebody played. */
export function wasPlayedThrough(result) {
  return result.state === 'completed' && wasHeard(result);
}
