import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { secondsOf } from './dayItems.js';

/** More would leave a short day no time for the path. */
export const MOST_HOMEWORK = 3;

// Up to this share of its chosen minutes, a day counts as keeping to them.
const LONGEST_DAY = 1.25;

/** The minutes of a day that its homework makes too long; else null. */
export function overrunMinutes(items, chosenMinutes) {
  const ahead = items.filter(({ isDone }) => !isDone);
  const minutes = secondsOf(ahead) / 60;
  const hasHomework = ahead.some(({ role }) => role === 'homework');
  return hasHomework && minutes > LONGEST_DAY * chosenMinutes
    ? Math.round(minutes)
    : null;
}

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
