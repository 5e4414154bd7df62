import { defaultExercise } from '../Exercises/defaultExercise.js';
import { exerciseItem, playingSeconds, stringsItem } from './dayItems.js';
import { followDay } from './followDay.js';

const SETTINGS = { instrument: 'violin', level: 'advanced', defaultBpm: 60 };
const MINUTES = 10;
const LONG = defaultExercise('scale', SETTINGS, {
  key: 'G',
  octaves: 3,
  direction: 'upDown',
  noteValue: 2,
});

function runOf(exercise, rhythmPct) {
  const pitch = { accuracyPct: 100, meanAbsCents: 1, toleranceCents: 8 };
  const durationSec = playingSeconds(exercise);
  return { exercise, ...pitch, rhythmPct, durationSec };
}

function dayAfter(runs) {
  const planned = [
    stringsItem('violin'),
    exerciseItem('step', LONG),
    exerciseItem('step', LONG, 'again'),
  ];
  return followDay(
    { planned, runs, minutes: MINUTES, skipped: [], drill: null, easy: [] },
    { ...SETTINGS, minutes: MINUTES },
  );
}

test('a long scale that was repeated upwards only keeps the slower tempo', () => {
  const poor = runOf(LONG, 0);
  const repeat = dayAfter([poor])[2].exercise;
  expect(repeat.params.direction).toBe('up');
  expect(repeat.params.bpm).toBeLessThan(60);

  const again = dayAfter([poor, runOf(repeat, 100)])[3].exercise;
  expect(again.params).toEqual({ ...LONG.params, bpm: repeat.params.bpm });
});

test('what was dropped comes after the easy closer only if much time is left', () => {
  const easy = defaultExercise('random', SETTINGS, {
    key: 'D',
    low: 62,
    high: 66,
    count: 10,
    pacing: 'waiting',
  });
  const review = defaultExercise('scale', SETTINGS, { key: 'A' });
  const planned = [
    stringsItem('violin'),
    exerciseItem('step', LONG),
    exerciseItem('review', review),
  ];
  const runs = [{ ...runOf(LONG, 70), durationSec: 190 }, runOf(easy, null)];
  const rolesOf = (minutes) =>
    followDay(
      { planned, runs, minutes, skipped: [], drill: null, easy: [] },
      SETTINGS,
    ).map(({ role }) => role);
  expect(rolesOf(5)).toEqual(['strings', 'step', 'easy']);
  expect(rolesOf(10)).toContain('review');
});
