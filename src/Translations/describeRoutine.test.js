import { variationsOf } from '../Model/Routine/dayExercises';
import { stepsOf } from '../Model/Routine/steps';
import { firstSettings } from '../Model/Settings/settings';
import { reasonForNext, stepRow } from './describeRoutine';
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
