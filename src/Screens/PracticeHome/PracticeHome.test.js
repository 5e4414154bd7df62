import { screen } from '@testing-library/react-native';

import { renderScreen, tap, testRepository } from '../../../jest/render';
import { storeHistory } from '../../Storage/testing/practiceHistory';
import PracticeHome from './PracticeHome';

const leadsTo = ['Session', 'ScaleSetup', 'RandomSetup', 'Pieces', 'Metronome'];

async function showAfterPractice() {
  await storeHistory(await testRepository(), { sessions: 12, days: 3 });
  return renderScreen(PracticeHome, { leadsTo });
}

test.each([
  ['Scales', 'ScaleSetup', undefined],
  ['Random notes', 'RandomSetup', undefined],
  ['Pieces', 'Pieces', undefined],
  ['Orchestra mode', 'Pieces', { ensemble: true }],
  ['Metronome', 'Metronome', undefined],
  ['Import MusicXML', 'Pieces', { startImport: true }],
])('%s leads to %s', async (label, name, params) => {
  const { route } = await renderScreen(PracticeHome, { leadsTo });
  await tap(new RegExp(label));
  expect([route().name, route().params]).toEqual([name, params]);
});

test('a newcomer is one tap from a scale', async () => {
  const { route } = await renderScreen(PracticeHome, { leadsTo });
  await screen.findByText(/^Begin with a scale/);
  await tap('Play now');
  expect(route().params.exercise.type).toBe('scale');
});

test('suggests a drill, with its reason', async () => {
  const { route } = await showAfterPractice();
  await screen.findByText(/^Your second finger is too low/);
  await tap('Play now');
  expect(route().params.exercise.params.focus).toContain(66);
});

test('one tap repeats the last exercise', async () => {
  const { route, repository } = await showAfterPractice();
  const last = await repository.lastSession('violin');
  await screen.findByText(`${Math.round(last.accuracyPct)}%`);
  await tap('Repeat last exercise');
  expect(route().params).toEqual({ exercise: last.exercise });
});
