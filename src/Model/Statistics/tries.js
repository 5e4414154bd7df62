import { groupsOf, meanOf, pooledVariance, sampleOf } from './samples.js';
import { leanOf } from './sessionRules.js';

/**
 * The chance that each of the four kinds of finding may be a false one. Their
 * sum is far below 5 %, because a player gets a new look after each session.
 */
export const FALSE_FINDING_CHANCE = 0.002;

/** The notes that show a tendency, each with its `lean` in cents. */
export function triesOf(notes) {
  return notes
    .map((note) => ({ ...note, lean: leanOf(note) }))
    .filter(({ lean }) => lean !== null);
}

export function leansOf(tries) {
  return sampleOf(tries.map(({ lean }) => lean));
}

export function meanLean(tries) {
  return meanOf(leansOf(tries));
}

export function isOpen({ finger }) {
  return finger === 0;
}

/** How much tries that share a key differ from each other. */
export function noiseWithin(tries, keyOf) {
  return pooledVariance([...groupsOf(tries, keyOf).values()].map(leansOf));
}
