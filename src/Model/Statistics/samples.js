// A sample is `{count, sum, squares}`, which SQL can add up as well.

/** A spread under this is taken for luck; it would make any mean look sure. */
const MIN_SPREAD = 2;

/** Beyond this the t distribution hardly changes, and its series gets long. */
const MAX_FREEDOM = 200;

export function mergeSamples(samples) {
  const merged = { count: 0, sum: 0, squares: 0 };
  for (const { count, sum, squares } of samples) {
    merged.count += count;
    merged.sum += sum;
    merged.squares += squares;
  }
  return merged;
}

/** Null for an empty sample. */
export function meanOf({ count, sum }) {
  return count > 0 ? sum / count : null;
}

/** The chance of Student's t falling further from 0, either way. */
export function chanceOfT(t, degreesOfFreedom) {
  if (degreesOfFreedom < 1) {
    return 1;
  }
  const freedom = Math.min(degreesOfFreedom, MAX_FREEDOM);
  const angle = Math.atan(Math.abs(t) / Math.sqrt(freedom));
  const cos = Math.cos(angle);
  const isOdd = freedom % 2 === 1;
  let series = 0;
  let term = isOdd ? cos : 1;
  for (let power = isOdd ? 1 : 0; power <= freedom - 2; power += 2) {
    series += term;
    term *= (cos * cos * (power + 1)) / (power + 2);
  }
  const inside = Math.sin(angle) * series;
  return 1 - (isOdd ? (2 / Math.PI) * (angle + inside) : inside);
}

/** The chance of a mean this far from 0 in a player who has no bias. */
export function chanceOfMean(sample) {
  const { count, sum, squares } = sample;
  const scatter = (squares - (sum * sum) / count) / Math.max(1, count - 1);
  const error = Math.sqrt(Math.max(MIN_SPREAD ** 2, scatter) / count);
  return chanceOfT(meanOf(sample) / error, count - 1);
}
