import { defaultExercise } from '../Exercises/defaultExercise.js';
import { randomNotes, stepScale, variationsOf } from './dayExercises.js';
import {
  exerciseItem,
  fitsIn,
  overrunAfter,
  secondsOf,
  stringsItem,
} from './dayItems.js';
import { reviewsDue } from './reviewsDue.js';
import { LONG_BREAK_DAYS, stepTempo } from './stepTempo.js';

// An exercise is planned at most once for each so many minutes of the day.
const MINUTES_A_RUN = 4;
// A long day goes round a few reviews, and not through the whole path.
const MINUTES_A_REVIEW = 2;
// A day is full when no more than this is left.
const SLACK_SECONDS = 15;

/** Whether nothing on the path has been played for a long time. */
function isAfterBreak({ steps }, day) {
  const days = steps.flatMap(({ record }) => record?.last.day ?? []);
  return days.length > 0 && day - Math.max(...days) > LONG_BREAK_DAYS;
}

/**
 * What a day is made of, as items: those of its `opening`, and those of its
 * `round(n)`, counted from 0.
 */
function materialOf({ place, settings, homework, minutes, day }) {
  const isBack = isAfterBreak(place, day);
  const due = reviewsDue(place, day);
  // Beyond the end of the path, the most overdue step leads the day.
  const step = place.current ?? due.shift();
  const role = place.current ? 'step' : 'review';

  function inTime(some) {
    const bpm = stepTempo(some, settings.defaultBpm, isBack);
    return stepScale(some, settings, { bpm });
  }

  const scale = exerciseItem(role, inTime(step));
  // What is made of the scale is never quicker than it is.
  const bpm = Math.min(scale.exercise.params.bpm, settings.defaultBpm);
  const turns = variationsOf(step, settings, bpm)
    .map((exercise) => exerciseItem(role, exercise))
    .concat(scale);
  const reviews = due
    .slice(0, Math.ceil(minutes / MINUTES_A_REVIEW))
    .map((some) => exerciseItem('review', inTime(some)));
  const reading = {
    day,
    bpm,
    knowsRhythm: place.steps
      .slice(0, step.index + 1)
      .some(({ exercise }) => exercise.params.rhythm),
  };
  const isNew = place.current && (!step.record || isBack);
  const waits = isNew && settings.level === 'beginner';

  return {
    opening: [
      ...homework.map((params) =>
        exerciseItem('homework', defaultExercise('scale', settings, params)),
      ),
      isBack && reviews[0],
      waits &&
        exerciseItem(role, stepScale(step, settings, { pacing: 'waiting' })),
      scale,
    ],
    round: (turn) => [
      reviews[turn % reviews.length],
      exerciseItem('random', randomNotes(step, settings, { ...reading, turn })),
      turns[turn % turns.length],
    ],
  };
}

/**
 * The day as it stands before anything is played: the open strings, homework
 * and the step, and then rounds of a review, random notes and the step again
 * until the minutes are full.
 *
 * @param day `{place, settings, homework, minutes, day}`; the place is from
 *   `placeOnPath`, by the sessions before this day.
 * @returns {Item[]}
 */
export function planDay(day) {
  const { settings, minutes } = day;
  const { opening, round } = materialOf(day);
  const items = [stringsItem(settings.instrument)];
  const overrun = overrunAfter([], { ...settings, minutes });
  const secondsLeft = () => 60 * minutes - secondsOf(items);

  function add(item) {
    const { identity } = item;
    const runs = items.filter((some) => some.identity === identity).length;
    if (runs < Math.floor(minutes / MINUTES_A_RUN)) {
      items.push({ ...item, key: `${identity}#${runs}` });
    }
  }

  opening.filter(Boolean).forEach(add);
  // The last gap may be too short for anything, so the rounds are limited.
  for (let turn = 0; turn < 2 * minutes; turn++) {
    if (secondsLeft() <= SLACK_SECONDS) {
      break;
    }
    for (const item of round(turn)) {
      if (item && fitsIn(secondsLeft(), item, overrun)) {
        add(item);
      }
    }
  }
  return items;
}
