import { screen } from '@testing-library/react-native';

import { renderScreen, tap, testRepository } from '../../../jest/render';
import { storeHistory } from '../../Storage/testing/practiceHistory';
import PracticeHome from './PracticeHome';

const leadsTo = [
  'Session',
  'ScaleSetup',
  'RandomSetup',
  'Pieces',
  'Metronome',
  'Routine',
  'Path',
];

async function showAfterPractice() {
  await storeHistory(await testRepository(), { sessions: 12, days: 3 });
  return renderScreen(PracticeHome, { leadsTo });
}

test.each([
  ['Scales', 'ScaleSetup', undefined],
  ['Random notes', 'RandomSetup', undefined],
  ['Pieces', 'Pieces', undefined],
  ['Orchestra mode', 'Pieces', { ensemble: true }],
  ['Your path', 'Path', undefined],
  ['Metronome', 'Metronome', undefined],
  ['Import MusicXML', 'Pieces', { startImport: true }],
])('%s leads to %s', async (label, name, params) => {
  const { route } = await renderScreen(PracticeHome, { leadsTo });
  await tap(new RegExp(label));
  expect([route().name, route().params]).toEqual([name, params]);
});

test('a newcomer is one tap from a day that fills the chosen minutes', async () => {
  const { route } = await renderScreen(PracticeHome, { leadsTo });
  const minutes = () =>
    screen
      .getAllByText(/min$/)
      .slice(0, -1)
      .map(({ props }) => parseFloat(props.children.replace('½', '.5')))
      .reduce((sum, some) => sum + some);
  await screen.findByText('Step 1: D major');
  expect(Math.abs(minutes() - 5)).toBeLessThanOrEqual(1);
  await tap(/^15/, 'radio');
  expect(Math.abs(minutes() - 15)).toBeLessThanOrEqual(1);
  await tap('Start today’s practice');
  expect(route().name).toBe('Routine');
});

test('the day has a drill on the current advice', async () => {
  await showAfterPractice();
  expect(await screen.findByText(/^Drill on .*F♯4/)).toBeTruthy();
});

test('one tap repeats the last exercise', async () => {
  const { route, repository } = await showAfterPractice();
  const last = await repository.lastSession('violin');
  await screen.findByText(`${Math.round(last.accuracyPct)}%`);
  await tap('Repeat last exercise');
  expect(route().params).toEqual({ exercise: last.exercise });
});
