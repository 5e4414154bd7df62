import { kindOf } from './kinds.js';

/**
 * A text that is equal for "the same exercise": the same instrument, type,
 * material and pacing. Seed, metronome and speed (tempo and note value) don't
 * make a new one. Sessions are stored under it, so its form must not change.
 */
export function exerciseIdentity(exercise) {
  const { instrument, params } = exercise;
  const { filedUnder, material } = kindOf(exercise);
  return [instrument, filedUnder, params.pacing, ...material(params)].join('|');
}
