import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { withParams } from '../Exercises/variants.js';
import { exerciseItem, HAND_OVER_SECONDS, isWaiting } from './dayItems.js';
import { easierThan } from './easierThan.js';
import { isEasy } from './easyNotes.js';
import { isPoor } from './grades.js';
import { withinMinutes } from './withinMinutes.js';

/** The items that every day has time for: up to the step's first run in time. */
function openingOf(planned) {
  const step = planned.findIndex(
    ({ role, exercise }) =>
      role === 'step' && exercise.params.pacing === 'timed',
  );
  const homework = planned.map(({ role }) => role).lastIndexOf('homework');
  return planned.slice(0, 1 + Math.max(step, homework, 1));
}

function isDrill({ exercise }) {
  return exercise.type === 'drill';
}

/** The drill follows the opening. Advice that comes later waits for tomorrow. */
export function isDrillAhead({ planned, runs, skipped }) {
  const opening = openingOf(planned);
  const played = runs.map(({ exercise }) => exerciseIdentity(exercise));
  const isPast = ({ key, identity }) =>
    skipped.includes(key) ||
    (played.includes(identity) &&
      opening.every((item) => item.identity !== identity));
  return !runs.some(isDrill) && !planned.slice(opening.length).some(isPast);
}

/**
 * Gives each item the first run of its exercise that is still free, and puts a
 * repeat after each poor one.
 */
function withRuns(items, { runs, skipped, isTuned }, settings) {
  const free = runs.map((run) => [exerciseIdentity(run.exercise), run]);
  const lastRuns = new Map(free);

  /** What had to be slowed down stays so for the rest of the day. */
  function atLastTempo(item) {
    const { role, exercise, key, identity } = item;
    const bpm = lastRuns.get(identity)?.exercise.params.bpm;
    if (role === 'homework' || !(bpm < exercise?.params.bpm)) {
      return item;
    }
    const slower = withParams(exercise, { bpm });
    return { ...item, ...exerciseItem(role, slower, key) };
  }

  function settle(item) {
    if (item.role === 'strings' && isTuned) {
      return { ...item, isDone: true };
    }
    const isSkipped = skipped.includes(item.key);
    const index = free.findIndex(([identity]) => identity === item.identity);
    if (isSkipped || index < 0) {
      return { ...item, isDone: isSkipped, isSkipped };
    }
    const [[, run]] = free.splice(index, 1);
    const seconds = run.durationSec + HAND_OVER_SECONDS;
    return { ...item, exercise: run.exercise, run, seconds, isDone: true };
  }

  return items.flatMap((planned) => {
    const item = settle(atLastTempo(planned));
    if (!item.run || !isPoor(item.run) || item.role === 'easy') {
      return item;
    }
    const sofar = runs.slice(0, 1 + runs.indexOf(item.run));
    const easier = easierThan(sofar, items, settings);
    const repeat = exerciseItem(item.role, easier, `${item.key}+`);
    // A run in Wait for me has nothing easier, and comes again if there is time.
    const isOwed = !isWaiting(item);
    const settled = settle({ ...repeat, isRepeat: true, isOwed });
    // A shortened repeat is another exercise, but its tempo holds for the whole.
    if (
      settled.run &&
      !isWaiting(settled) &&
      lastRuns.get(item.identity) === item.run
    ) {
      lastRuns.set(item.identity, settled.run);
    }
    return [item, settled];
  });
}

/**
 * The day as the playing has left it. A poor run is repeated, advice brings a
 * drill, and a day with no good run ends on something easy. What these take is
 * made up by dropping the last rounds.
 *
 * @param {Item[]} day.planned From `planDay`.
 * @param {object[]} day.runs The day's completed sessions, oldest first.
 * @param {string[]} day.skipped The keys of the items that were skipped.
 * @param {boolean} day.isTuned Every open string has its tick.
 * @param {?object} day.drill The drill on the current advice, while
 *   `isDrillAhead`.
 * @param {object[]} day.easy From `easyNotes`, while no run has been good.
 * @returns {Item[]} Each with `isDone`, and then `isSkipped` or its `run`.
 */
export function followDay(day, settings) {
  const { planned, runs } = day;
  const opening = openingOf(planned);
  const drill = runs.find(isDrill)?.exercise ?? day.drill;
  const easy = runs.map(({ exercise }) => exercise).filter(isEasy);
  const items = [
    ...opening.map((item) => ({ ...item, isOpening: true })),
    drill && exerciseItem('drill', drill),
    ...planned.slice(opening.length),
    ...[...easy, ...day.easy].map((exercise, index) =>
      exerciseItem('easy', exercise, `easy#${index}`),
    ),
  ];
  const wanted = withRuns(items.filter(Boolean), day, settings);
  const [strings, ...rest] = withinMinutes(wanted, day, settings);
  // A string that slips after the last exercise doesn't open the day again.
  const isOver = rest.every(({ isDone }) => isDone);
  return [{ ...strings, isDone: strings.isDone || isOver }, ...rest];
}
