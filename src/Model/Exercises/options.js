/**
 * One value that a setup field offers.
 *
 * @typedef {{value: *, reason?: string}} Option `reason` says why the value
 *   can't be chosen at present.
 */

/** Options for `values`, ruled out with `reason` where `isPossible` fails. */
export function optionsWhere(values, isPossible, reason) {
  return values.map((value) =>
    isPossible(value) ? { value } : { value, reason },
  );
}

/** The possible value nearest to the wanted number; the earlier of two. */
export function nearestPossible(options, wanted) {
  return options
    .filter(({ reason }) => !reason)
    .map(({ value }) => value)
    .reduce((best, value) =>
      Math.abs(value - wanted) < Math.abs(best - wanted) ? value : best,
    );
}
