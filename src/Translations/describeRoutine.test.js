import { variationsOf } from '../Model/Routine/dayExercises';
import { stepsOf } from '../Model/Routine/steps';
import { firstSettings } from '../Model/Settings/settings';
import { playedCount, reasonForNext, stepRow } from './describeRoutine';
import { formatsFor } from './formatsFor';
import i18next from './index';

const t = i18next.getFixedT('en');
const [step] = stepsOf('violin');

test('only what can pass a step is announced as the step', () => {
  const exercises = [
    step.exercise,
    ...variationsOf(step, firstSettings('en'), 60),
  ];
  const reasons = exercises.map((exercise) => {
    const next = { key: 'next', role: 'step', exercise };
    const items = [{ role: 'strings' }, next];
    return reasonForNext({ items, next, place: { current: step } }, t);
  });
  expect(reasons).toEqual(['Step 1', 'In long notes', 'A variation']);
});

test.each([
  [false, { detail: 'Rhythm 60%', value: '72%' }],
  [true, { detail: 'Passed', value: undefined }],
])('a step shows its last score until it is passed: %s', (isPassed, row) => {
  const record = { last: { accuracyPct: 72, rhythmPct: 60 } };
  expect(
    stepRow({ ...step, isPassed, record }, {}, t, formatsFor('en')),
  ).toMatchObject(row);
});

test.each([
  [[100, 80, 50], '3 exercises played · 2 went well'],
  [[50], '1 exercise played'],
])('a day’s summary counts the good runs among %j', (scores, words) => {
  const items = scores.map((accuracyPct) => ({ run: { accuracyPct } }));
  expect(playedCount([{ role: 'strings' }, ...items], t)).toBe(words);
});
