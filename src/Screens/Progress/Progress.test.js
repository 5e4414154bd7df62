import { screen } from '@testing-library/react-native';

import {
  pick,
  renderScreen,
  settle,
  tap,
  testRepository,
} from '../../../jest/render';
import { fakeDatabase } from '../../Device/testing/fakeDevice';
import { planExercise } from '../../Model/Exercises/planExercise';
import { localDay, noonOf } from '../../Model/Statistics/days';
import {
  D_MAJOR,
  simulatedPlayer,
} from '../../Model/Statistics/testing/simulatedPlayer';
import { exerciseOf, resultOf } from '../../Storage/testing/practiceHistory';
import Progress from './Progress';

const SCALE = exerciseOf('scale', 'violin', { key: 'D' });
const leadsTo = ['Session', 'SessionResult', 'PracticeTab'];
const play = simulatedPlayer(1, { spread: 0, spreadMs: 0 });

/** Three days in a row with a flat F♯, after a worse day the week before. */
async function show(settings) {
  const repository = await testRepository();
  for (const daysAgo of [9, 2, 1, 0]) {
    const isOff = ({ spelling, finger }) =>
      spelling === 'F#4' || (daysAgo === 9 && finger === 1);
    const notes = play(D_MAJOR, { lean: (note) => (isOff(note) ? -16 : 0) });
    const startedAt = noonOf(localDay(Date.now()) - daysAgo);
    await repository.finishSession(
      resultOf(SCALE, notes, startedAt, { durationSec: 60 }),
    );
  }
  const shown = await renderScreen(Progress, { leadsTo, settings });
  // The list lays itself out over a few frames.
  await settle();
  await settle();
  return shown;
}

test('shows the week against the week before', async () => {
  await show();
  await screen.findByText('Violin · 3 sessions');
  for (const text of ['+25 pts', '−4.0 cents', '+2.0 min', '3']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('shows the path: what is passed, what is current and what is next', async () => {
  const step = exerciseOf('scale', 'violin', { direction: 'upDown' });
  const notes = play(planExercise(step).notes);
  const lastMonth = noonOf(localDay(Date.now()) - 30);
  const repository = await testRepository();
  await repository.finishSession(resultOf(step, notes, lastMonth));
  await renderScreen(Progress, { leadsTo });
  await screen.findByText('Step 1: D major');
  const texts = screen.getAllByText(/^(Step \d.*|Passed|100%|Now|Next)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    ...['Step 1: D major', 'Passed'],
    ...['Step 2: A major', 'Now'],
    ...['Step 3: D major, long tonic', 'Next'],
  ]);
});

test('each chart has its values as text', async () => {
  await show();
  const charts = await screen.findAllByRole('img');
  expect(charts.map(({ props }) => props['aria-label'])).toEqual([
    expect.stringMatching(/^Mean accuracy\.( [^:]+: 88%;?){3}$/),
    expect.stringMatching(/^Mean deviation in cents\.( [^:]+: 2.0;?){3}$/),
    expect.stringMatching(/^Minutes per day\.( [^:]+: 1.0;?){3}$/),
  ]);
});

test('the latest sessions are dated in words', async () => {
  await show();
  await screen.findByText(/^Today, 12:00/);
  expect(screen.getByText(/^Yesterday, 12:00/)).toBeTruthy();
});

test('filters by period and type', async () => {
  await show();
  await tap('30 days', 'radio');
  await screen.findByText('Violin · 4 sessions');
  await pick('Exercises', 'Pieces');
  await tap('Show all sessions');
  expect(await screen.findByText('Violin · 4 sessions')).toBeTruthy();
});

test('a weak note starts its drill', async () => {
  const { route } = await show();
  await tap(/0 of 3 in tune · 16 cents flat/);
  expect(route().params.exercise.params.focus).toEqual([66]);
});

test('the map leads to the same drill', async () => {
  const { route } = await show();
  await tap('F sharp 4, D string, 16 cents flat');
  await tap('Practise this');
  expect(route().params.exercise.params.focus).toEqual([66]);
});

test('another instrument has no sessions yet', async () => {
  const { route } = await show({ instrument: 'cello' });
  await screen.findByText('No sessions yet');
  await tap('Start practising');
  expect(route().name).toBe('PracticeTab');
});

test('a failed read offers a retry', async () => {
  await show();
  await screen.findByText('Violin · 3 sessions');
  fakeDatabase.readFailure = new Error('busy');
  await tap('All time', 'radio');
  await screen.findByText('Your sessions could not be read');
  fakeDatabase.readFailure = null;
  await tap('Try again');
  expect(await screen.findByText('Violin · 4 sessions')).toBeTruthy();
  expect(screen.queryByText('Try again')).toBeNull();
});

async function showOnly(habits, more) {
  const repository = await testRepository();
  for (const minute of [0, 1, 2]) {
    const startedAt = noonOf(localDay(Date.now())) + 60000 * minute;
    await repository.finishSession(
      resultOf(SCALE, play(D_MAJOR, habits), startedAt, more),
    );
  }
  const shown = await renderScreen(Progress, { leadsTo });
  await settle();
  return shown;
}

test('a note that was only late says so, and is drilled in time', async () => {
  const { route } = await showOnly({ lateMs: 300 });
  expect(await screen.findAllByText('late in 3 of 3 tries')).toHaveLength(5);
  await tap('B4');
  expect(route().params.exercise.params.pacing).toBe('timed');
});

test('with only stopped sessions, says why there is no chart of accuracy', async () => {
  await showOnly({}, { state: 'aborted' });
  await screen.findByText(/^Accuracy counts only sessions played to the end/);
  expect(await screen.findAllByRole('img')).toHaveLength(1);
});
