import { defaultExercise } from '../Exercises/defaultExercise.js';
import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { longNotes, randomNotes, stepScale } from './dayExercises.js';
import { exerciseItem, secondsOf, stringsItem } from './dayItems.js';
import { reviewsDue } from './reviewsDue.js';
import { LONG_BREAK_DAYS, stepTempo } from './stepTempo.js';

// An exercise is planned at most once for each so many minutes of the day.
const MINUTES_A_RUN = 4;
// A long day goes round a few reviews, and not through the whole path.
const MINUTES_A_REVIEW = 2;

/** Whether nothing on the path has been played for a long time. */
function isAfterBreak({ steps }, day) {
  const days = steps.flatMap(({ record }) => record?.last.day ?? []);
  return days.length > 0 && day - Math.max(...days) > LONG_BREAK_DAYS;
}

/**
 * The day as it stands before anything is played: the open strings, homework
 * and the step, and then rounds of reviews, random notes and the step again
 * until the minutes are full.
 *
 * @param place From `placeOnPath`, by the sessions before this day.
 * @returns {Item[]}
 */
export function planDay({ place, settings, homework, minutes, day }) {
  const isBack = isAfterBreak(place, day);
  const due = reviewsDue(place, day);
  // Beyond the end of the path, the most overdue step leads the day.
  const step = place.current ?? due.shift();
  const stepRole = place.current ? 'step' : 'review';
  const reviews = due.slice(0, Math.ceil(minutes / MINUTES_A_REVIEW));
  const knowsRhythm = place.steps
    .slice(0, step.index + 1)
    .some(({ exercise }) => exercise.params.rhythm);

  const items = [stringsItem(settings.instrument)];
  const mostRuns = Math.floor(minutes / MINUTES_A_RUN);
  let reviewTurn = 0;
  let randomTurn = 0;

  function add(role, exercise) {
    const identity = exerciseIdentity(exercise);
    const runs = items.filter((item) => item.identity === identity).length;
    if (runs < mostRuns) {
      items.push(exerciseItem(role, exercise, `${identity}#${runs}`));
    }
  }

  function inTime(some) {
    const bpm = stepTempo(some, settings.defaultBpm, isBack);
    return stepScale(some, settings, { bpm });
  }

  function addReview() {
    if (reviews.length > 0) {
      add('review', inTime(reviews[reviewTurn++ % reviews.length]));
    }
  }

  const scale = inTime(step);
  // Reading is never quicker than the scale that it is taken from.
  const bpm = Math.min(scale.params.bpm, settings.defaultBpm);

  function addRandom() {
    const options = { day, bpm, knowsRhythm, turn: randomTurn++ };
    add('random', randomNotes(step, settings, options));
  }

  const round = [
    addReview,
    addRandom,
    () => add(stepRole, longNotes(step, settings)),
    addReview,
    addRandom,
    () => add(stepRole, scale),
  ];

  for (const params of homework) {
    add('homework', defaultExercise('scale', settings, params));
  }
  if (isBack) {
    addReview();
  }
  const isNew = place.current && (!step.record || isBack);
  if (isNew && settings.level === 'beginner') {
    add(stepRole, stepScale(step, settings, { pacing: 'waiting' }));
  }
  add(stepRole, scale);
  // At a very quick tempo the material may run out before the minutes do.
  const mostTurns = 2 * minutes * round.length;
  for (let turn = 0; turn < mostTurns; turn++) {
    if (secondsOf(items) >= 60 * minutes) {
      break;
    }
    round[turn % round.length]();
  }
  return items;
}
