import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';

/** More would leave a short day no time for the path. */
export const MOST_HOMEWORK = 3;

/** A scale's params, less those that go on following the player's settings. */
export function asHomework({ params }) {
  const followed = params.drone ? ['level'] : ['level', 'tuning'];
  return Object.fromEntries(
    Object.entries(params).filter(([name]) => !followed.includes(name)),
  );
}

/** Where a scale is among the homework, at any tempo or pacing; else -1. */
export function homeworkIndex(homework, exercise) {
  const identityOf = (params) =>
    exerciseIdentity({ ...exercise, params: { ...params, pacing: 'timed' } });
  return homework.map(identityOf).indexOf(identityOf(exercise.params));
}
