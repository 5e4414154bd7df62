import { defaultExercise } from '../Model/Exercises/defaultExercise.js';
import { planExercise } from '../Model/Exercises/planExercise.js';
import { secondsOf } from '../Model/Routine/dayItems.js';
import { asHomework } from '../Model/Routine/homework.js';
import { noonOf } from '../Model/Statistics/days.js';
import { simulatedPlayer } from '../Model/Statistics/testing/simulatedPlayer.js';
import { openRepository } from './openRepository.js';
import {
  loadDay,
  loadDayOutcome,
  loadDayPlan,
  loadPlace,
} from './routineData.js';
import { diaryFaults } from './testing/diaryFaults.js';
import { resultOf } from './testing/practiceHistory.js';
import { FIRST_DAY, playerOn, practiseDays } from './testing/practiseDays.js';
import { strictDatabase } from './testing/strictDatabase.js';

const BEGINNER = { instrument: 'violin', level: 'beginner', minutes: 10 };
const D_MAJOR = { key: 'D', startOctave: 4, direction: 'upDown' };
const play = simulatedPlayer(1, { spread: 0, spreadMs: 0, toleranceCents: 20 });

// Ways to play: so many notes sharp and flat in turn, late, or with F for F♯.
const withOff = (count) => ({
  lean: ({ index }) => (index < count ? 30 * (-1) ** index : 0),
});
const FLAWLESS = {};
const GOOD = withOff(2);
const FAIR = withOff(5);
const POOR = withOff(99);
const LATE = { lateMs: 200 };
const WRONG = { lean: ({ spelling }) => (spelling === 'F#4' ? -100 : 0) };

let repository;
let minute;
beforeEach(async () => {
  repository = await openRepository(await strictDatabase());
  minute = 0;
});

function scale(choices) {
  const all = { ...D_MAJOR, pacing: 'timed', ...choices };
  return defaultExercise('scale', playerOn(0, BEGINNER), all);
}

async function store(day, exercise, habits, more) {
  const isWaiting = exercise.params.pacing === 'waiting';
  const notes = play(planExercise(exercise).notes, {
    ...habits,
    ...(isWaiting && { lateMs: null }),
  });
  const startedAt = noonOf(FIRST_DAY + day) + 60000 * minute++;
  const result = resultOf(exercise, notes, startedAt, {
    profileId: 'violin',
    level: 'beginner',
    toleranceCents: 20,
    ...more,
  });
  await repository.finishSession(result);
  return result;
}

async function dayOf(day, choices) {
  const player = playerOn(day, { ...BEGINNER, ...choices });
  const plan = await loadDayPlan(repository, player);
  const loaded = await loadDay(repository, player, plan);
  return { ...loaded, ...(await loadDayOutcome(repository, player, loaded)) };
}

async function playNext(day, habits, choices) {
  await store(day, (await dayOf(day, choices)).next.exercise, habits);
  return dayOf(day, choices);
}

async function stepNumber(choices) {
  const player = playerOn(0, { ...BEGINNER, ...choices });
  return (await loadPlace(repository, player, FIRST_DAY + 9)).current.index + 1;
}

describe('the path', () => {
  test('is entered by level', async () => {
    expect(await stepNumber()).toBe(1);
    expect(await stepNumber({ level: 'intermediate' })).toBe(15);
    expect(await stepNumber({ level: 'advanced' })).toBe(29);
  });

  test('takes good runs on two different days', async () => {
    await store(0, scale(), GOOD);
    await store(0, scale(), GOOD);
    await store(1, scale(), FAIR);
    expect(await stepNumber()).toBe(1);
    await store(2, scale(), GOOD);
    expect(await stepNumber()).toBe(2);
  });

  test('takes one flawless run set up by hand, until that is deleted', async () => {
    const { id } = await store(0, scale({ bpm: 90, drone: true }), FLAWLESS);
    expect(await stepNumber()).toBe(2);
    await repository.deleteSession(id);
    expect(await stepNumber()).toBe(1);
  });

  test.each([
    ['in Wait for me', { pacing: 'waiting' }, FLAWLESS, {}],
    ['only upwards', { direction: 'up' }, FLAWLESS, {}],
    ['off the beat', {}, LATE, {}],
    ['that were stopped', {}, FLAWLESS, { state: 'aborted' }],
    ['of another player', {}, FLAWLESS, { profileId: 'violin-x' }],
  ])('takes no runs %s', async (_, choices, habits, more) => {
    await store(0, scale(choices), habits, more);
    await store(1, scale(choices), habits, more);
    expect(await stepNumber()).toBe(1);
  });

  test('goes back from an entry that is too hard, unless it was chosen', async () => {
    const level = 'intermediate';
    const entry = scale({ key: 'A', startOctave: 3, octaves: 2 });
    for (let day = 0; day < 7; day++) {
      expect(await stepNumber({ level })).toBe(15);
      await store(day, entry, POOR);
    }
    expect(await stepNumber({ level })).toBe(11);
    const moved = { id: 'A3 major 2', level, atMs: 0 };
    expect(await stepNumber({ level, moved })).toBe(15);
  });

  test('has a chosen step passed anew, and then skips what is passed', async () => {
    await store(0, scale(), FLAWLESS);
    await store(0, scale({ key: 'A' }), FLAWLESS);
    const atMs = noonOf(FIRST_DAY + 1) - 1;
    const moved = { id: 'D4 major 1', level: 'beginner', atMs };
    expect(await stepNumber({ moved })).toBe(1);
    expect(await stepNumber({ moved, level: 'advanced' })).toBe(29);
    await store(1, scale(), FLAWLESS);
    expect(await stepNumber({ moved })).toBe(3);
  });
});

describe('a day', () => {
  const pacings = ({ items }) =>
    items
      .filter(({ role }) => role === 'step')
      .map(({ exercise }) => exercise.params.pacing);

  test('has only a beginner play a new step in Wait for me first', async () => {
    expect(pacings(await dayOf(0)).slice(0, 2)).toEqual(['waiting', 'timed']);
    const advanced = await dayOf(0, { level: 'advanced' });
    expect(pacings(advanced)).not.toContain('waiting');
  });

  test('stays as it was when its step is passed', async () => {
    const keys = ({ items }) => items.map(({ key }) => key);
    const before = await dayOf(0);
    await playNext(0, FLAWLESS);
    const after = await playNext(0, FLAWLESS);
    expect(keys(after)).toEqual(keys(before));
    expect(after.next.key).toBe(before.items[3].key);
    expect(after.passed.map(({ id }) => id)).toEqual(['D4 major 1']);
    expect(after.tomorrow.id).toBe('A4 major 1');
  });

  test('brings a passed step back quicker, but slower after a break', async () => {
    await store(0, scale(), FLAWLESS);
    const review = async (day) =>
      (await dayOf(day)).items.find(({ role }) => role === 'review').exercise;
    expect((await review(1)).params).toMatchObject({ ...D_MAJOR, bpm: 65 });
    expect((await review(30)).params.bpm).toBe(51);
    expect((await dayOf(30)).next.role).toBe('review');
  });

  test.each([
    ['pitch', POOR, { pacing: 'waiting' }],
    ['rhythm', LATE, { pacing: 'timed', bpm: 48 }],
  ])('repeats a run with poor %s, once', async (_, habits, params) => {
    await store(-1, scale(), GOOD);
    const { next } = await playNext(0, habits);
    expect(next).toMatchObject({ isRepeat: true, exercise: { params } });
    expect((await playNext(0, habits)).next.isRepeat).toBeUndefined();
  });

  test('repeats a poor run even when the minutes are used up', async () => {
    await store(-1, scale(), GOOD);
    await store(0, scale(), POOR, { durationSec: 600 });
    expect((await dayOf(0)).next).toMatchObject({ isRepeat: true });
  });

  test('keeps a tempo that had to be slowed', async () => {
    await playNext(0, FLAWLESS);
    await playNext(0, LATE);
    const { items } = await playNext(0, GOOD);
    const again = items.filter(
      ({ identity }) => identity === items[2].identity,
    );
    expect(again.map(({ exercise }) => exercise.params.bpm)).toEqual([
      60, 48, 48,
    ]);
  });

  test('drills what the step has shown, once', async () => {
    await playNext(0, WRONG);
    const { next } = await playNext(0, WRONG);
    expect(next).toMatchObject({ role: 'drill' });
    expect(next.exercise.params.focus).toContain(66);
    const { items } = await playNext(0, WRONG);
    const open = items.filter(({ isDone, isRepeat }) => !isDone && !isRepeat);
    expect(open.map(({ role }) => role)).not.toContain('drill');
  });

  test('ends on something easy until a run has been good', async () => {
    const roles = ({ items }) => items.map(({ role }) => role);
    expect(roles(await playNext(0, FAIR)).pop()).toBe('easy');
    expect(roles(await playNext(0, GOOD))).not.toContain('easy');
  });

  test('makes the easy ones of fingers that have been in tune', async () => {
    const flatSecond = { lean: ({ finger }) => (finger === 2 ? -35 : 0) };
    const { items } = await playNext(0, flatSecond);
    const easy = items.filter(({ role }) => role === 'easy');
    expect(new Set(easy.map(({ identity }) => identity)).size).toBe(2);
    const { notes } = planExercise(easy[0].exercise);
    expect(notes.map(({ finger }) => finger)).not.toContain(2);

    await store(0, easy[0].exercise, FLAWLESS);
    const left = (await dayOf(0)).items.filter(({ role }) => role === 'easy');
    expect(left).toMatchObject([{ isDone: true }]);
  });

  test('begins with the homework, as it was pinned', async () => {
    const pinned = scale({ key: 'F', bpm: 44, rhythm: 'dotted' });
    const { next } = await dayOf(0, { homework: [asHomework(pinned)] });
    expect(next).toMatchObject({ role: 'homework', exercise: pinned });
  });

  test('forgets yesterday’s skips', async () => {
    const { next } = await dayOf(0);
    const today = { day: FIRST_DAY, skipped: [next.key], extraMinutes: 0 };
    expect((await dayOf(0, { today })).next.key).not.toBe(next.key);
    expect((await dayOf(1, { today })).next.key).toBe(next.key);
  });

  test('tells of a better score at the tempo that it set after a poor run', async () => {
    await store(0, scale(), POOR);
    const { exercise } = (await dayOf(1)).items.find(
      ({ role }) => role === 'step',
    );
    await store(1, exercise, GOOD);
    expect((await dayOf(1)).gains).toMatchObject([
      { field: 'accuracyPct', isSlower: true },
    ]);
  });

  test('tells of a better score, but not of one bought by a much slower tempo', async () => {
    await store(0, scale(), FAIR);
    await store(1, scale(), GOOD);
    expect((await dayOf(1)).gains).toMatchObject([{ field: 'accuracyPct' }]);
    await store(2, scale({ bpm: 40 }), FLAWLESS);
    expect((await dayOf(2)).gains).toEqual([]);
  });

  test.each([5, 10, 15, 20])(
    'fills %d minutes from the first',
    async (minutes) => {
      const { items } = await dayOf(0, { minutes });
      expect(Math.abs(secondsOf(items) - 60 * minutes)).toBeLessThan(40);
    },
  );
});

test.each([
  ['quick', 'guitar', 'beginner', 30],
  ['struggling', 'cello', 'beginner', 7],
  ['average', 'doubleBass', 'advanced', 7],
])('serves a %s %s pupil', async (kind, instrument, level, days) => {
  const choices = { instrument, level, minutes: 5 };
  const diary = await practiseDays(
    repository,
    { kind, days, seed: 1 },
    choices,
  );
  expect(diaryFaults(diary, { kind, ...choices })).toEqual([]);
});
