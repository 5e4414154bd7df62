import { groupsOf, meanOf, mergeSamples, pooledVariance } from './samples.js';

/**
 * The chance that each of the four kinds of finding may be a false one. Their
 * sum is far below 5 %, because a player gets a new look after each session.
 */
export const FALSE_FINDING_CHANCE = 0.002;

/** In cents; null if there are no tallies. */
export function meanLean(tallies) {
  return meanOf(mergeSamples(tallies));
}

export function isOpen({ finger }) {
  return finger === 0;
}

/** How much tries differ from each other within each group of tallies. */
export function noiseWithin(groups) {
  return pooledVariance(groups.map(mergeSamples));
}

/** Tallies in lists, one for each value of a field. */
export function splitBy(tallies, field) {
  return [...groupsOf(tallies, (tally) => tally[field]).values()];
}
