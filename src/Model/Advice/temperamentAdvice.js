import { sumOf } from '../numbers.js';
import { varianceOf } from './explainPitch.js';
import { fairTunings } from './fairTunings.js';
import { expectedSpread, leansOf } from './leansOf.js';
import { isLately, meanCents } from './triesOf.js';

/** Variances by which another tuning must fit better than the session's own. */
const OVER_OWN = 9;

function squaresIn(tries, tuning) {
  return sumOf(tries, ({ cents, fair }) => (cents - (fair[tuning] ?? 0)) ** 2);
}

/** The player follows another fair tuning, and is marked down for it. */
export function temperamentAdvice({ result, tries, recent }) {
  const [own, ...others] = fairTunings(result.exercise);
  const now = leansOf(tries);
  const outIn = (tuning) =>
    now.filter(
      ({ cents, fair }) =>
        Math.abs(cents - fair[tuning]) > result.toleranceCents,
    ).length;
  const mending = others.filter((tuning) => 2 * outIn(tuning) < outIn(own));
  if (mending.length === 0) {
    return null;
  }

  function isClearIn(some, tuning) {
    const squares = squaresIn(some, tuning);
    const variance = varianceOf(squares, some.length, expectedSpread(result));
    const ownSquares = squaresIn(some, own);
    // Playing flat or sharp throughout can look like a tuning of flats or sharps.
    const leaning = some.length * meanCents(some) ** 2;
    return ownSquares - squares >= Math.max(OVER_OWN * variance, leaning);
  }

  const lately = leansOf(recent.filter(isLately));
  const [tuning] = mending
    .filter((one) => isClearIn(now, one) || isClearIn(lately, one))
    .sort((a, b) => squaresIn(now, a) - squaresIn(now, b));
  return tuning
    ? { kind: 'temperament', tuning, count: outIn(own) - outIn(tuning) }
    : null;
}
