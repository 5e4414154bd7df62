import { midiOf } from '../Music/spelling.js';
import { digestOf } from './digestOf.js';
import { chanceOfT, meanOf, mergeSamples, pooledVariance } from './samples.js';

const MIN_TRIES = 3;
const MIN_CHANGE_CENTS = 3;

/** Both ways together: 5 % for a false "better", 5 % for a false "worse". */
const FALSE_CHANGE_CHANCE = 0.1;

function distancesOf(digests, focus) {
  return mergeSamples(
    digests
      .flatMap(({ tallies }) => tallies)
      .filter(({ midi }) => focus.includes(midi))
      .map((tally) => ({ ...tally, sum: tally.distance })),
  );
}

function changeBetween(before, now) {
  if (Math.min(before.count, now.count) < MIN_TRIES) {
    return 'tooFew';
  }
  const gain = meanOf(before) - meanOf(now);
  const { variance, freedom } = pooledVariance([before, now]);
  const error = Math.sqrt(variance * (1 / before.count + 1 / now.count));
  if (
    Math.abs(gain) < MIN_CHANGE_CENTS ||
    chanceOfT(gain / error, freedom) >= FALSE_CHANGE_CHANCE
  ) {
    return 'same';
  }
  return gain > 0 ? 'better' : 'worse';
}

/**
 * Whether a drill's notes were closer to their pitch than in recent sessions.
 *
 * @param earlier digests of the recent sessions
 * @returns `{change: 'better'|'same'|'worse'|'tooFew', focus: [spelling],
 *   centsBefore, centsNow}`, or null if the session was not a drill
 */
export function drillOutcome(result, earlier) {
  if (result.exercise.type !== 'drill') {
    return null;
  }
  const { focus, notes: spellings } = result.exercise.params;
  const before = distancesOf(earlier, focus);
  const now = distancesOf([digestOf(result.notes)], focus);
  return {
    change: changeBetween(before, now),
    focus: focus.map((midi) => spellings.find((s) => midiOf(s) === midi)),
    centsBefore: meanOf(before),
    centsNow: meanOf(now),
  };
}
