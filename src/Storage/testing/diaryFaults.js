import { kindOf } from '../../Model/Exercises/kinds.js';
import { RANDOM_MODES } from '../../Model/Exercises/randomSetup.js';
import { INSTRUMENTS } from '../../Model/Instruments/instruments.js';
import { PATTERNS } from '../../Model/Music/patterns.js';
import { isGood, isPoor } from '../../Model/Routine/grades.js';
import { summarise } from '../../Model/Scoring/summarise.js';
import { simulatedPlayer } from '../../Model/Statistics/testing/simulatedPlayer.js';

// What the routine must hold to, as checks of a diary from `practiseDays`. Each
// returns a sentence for every breach.

const QUARTER = 0.25;
const REPLAYS = 50;

/** The keys of the scales in some days, such as 'D' and 'E minor'. */
export function keysIn(diary) {
  const keys = diary
    .flatMap(({ runs }) => runs.map(({ exercise }) => exercise))
    .filter(
      ({ type, params }) => type === 'scale' && params.mode !== 'chromatic',
    )
    .map(
      ({ params }) => params.key + (params.mode === 'major' ? '' : ' minor'),
    );
  return new Set(keys);
}

/** The exercise with the largest share of the sessions of any seven days. */
export function mostRepeated(diary) {
  let most = { share: 0 };
  const lastStart = diary[diary.length - 1].day - 6;
  for (const { day: from } of diary.filter(({ day }) => day <= lastStart)) {
    const runs = diary
      .filter(({ day }) => day >= from && day < from + 7)
      .flatMap((some) => some.runs);
    const counts = {};
    for (const { identity } of runs) {
      counts[identity] = (counts[identity] ?? 0) + 1;
      const share = counts[identity] / runs.length;
      most = share > most.share ? { identity, share, from } : most;
    }
  }
  return most;
}

function quickStart(diary) {
  const within = (days) => diary.filter(({ day }) => day < days);
  const has = (days, name, value) =>
    within(days).some(({ runs }) =>
      runs.some(({ exercise }) => exercise.params[name] === value),
    );
  return [
    !has(3, 'pacing', 'timed') && 'nothing in time within 3 days',
    keysIn(within(30)).size < 6 && 'fewer than 6 keys within 30 days',
    !has(30, 'pattern', 'arpeggio') && 'no arpeggio within 30 days',
  ];
}

function variety(diary) {
  const { identity, share, from } = mostRepeated(diary);
  return share > QUARTER && `from day ${from}, ${identity} is ${share} of all`;
}

function lengths(diary, minutes) {
  return diary
    .filter(({ seconds }) => Math.abs(seconds / 60 / minutes - 1) > QUARTER)
    .map(({ day, seconds }) => `day ${day} lasts ${seconds} s`);
}

/** The rule for passing, worked out again from the runs alone. */
function promotions(diary) {
  return diary.slice(1).map(({ day, step }, index) => {
    const left = diary[index].step;
    if (!left || step?.index <= left.index) {
      return false;
    }
    const runsOn = ({ runs }) =>
      runs.filter(({ identity }) => identity === left.identity);
    const before = diary.slice(0, index + 1).map(runsOn);
    const isEarned =
      before.filter((runs) => runs.some(isGood)).length >= 2 ||
      before.flat().some((run) => run.accuracyPct + run.rhythmPct === 200);
    return !isEarned && `day ${day} moves on from a failed ${left.id}`;
  });
}

/** Whether the pupil, just as they were, plays a run well more often than not. */
function isInReach({ plan, habits }) {
  const play = simulatedPlayer(1, habits);
  const replays = Array.from({ length: REPLAYS }, () => play(plan.notes));
  return replays.map(summarise).filter(isGood).length > REPLAYS / 2;
}

function successes(diary) {
  return diary
    .filter(({ runs }) => !runs.some(isGood) && !runs.some(isInReach))
    .map(({ day }) => `day ${day} has nothing that can be done well`);
}

function repeats(diary) {
  const isLeft = (run, index, runs) =>
    isPoor(run) &&
    run.rhythmPct !== null &&
    !run.isRepeat &&
    !runs[index + 1]?.isRepeat;
  return diary
    .filter(({ runs }) => runs.some(isLeft))
    .map(({ day }) => `day ${day} doesn't repeat a poor run in time`);
}

function isPlayable({ exercise, plan }) {
  const { type, instrument, params } = exercise;
  const { low, tops } = INSTRUMENTS[instrument];
  const modes =
    type === 'scale' ? PATTERNS[params.pattern].modes : RANDOM_MODES;
  return (
    !kindOf(exercise).isPiece &&
    (type === 'drill' || modes.includes(params.mode)) &&
    plan.unscored.length === 0 &&
    plan.notes.length > 0 &&
    plan.notes.every(
      ({ midi, finger }) =>
        midi >= low && midi <= tops[params.level] && Number.isInteger(finger),
    )
  );
}

function playability(diary) {
  return diary
    .flatMap(({ runs }) => runs.filter((run) => !isPlayable(run)))
    .map(({ identity }) => `${identity} can't be played`);
}

/** @returns {string[]} Empty if the routine served this pupil as it should. */
export function diaryFaults(diary, { kind, level, minutes }) {
  const faults = [
    kind === 'quick' && level === 'beginner' && quickStart(diary),
    variety(diary),
    lengths(diary, minutes),
    promotions(diary),
    successes(diary),
    repeats(diary),
    playability(diary),
  ];
  return [...new Set(faults.flat().filter(Boolean))];
}
