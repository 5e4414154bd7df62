import { screen } from '@testing-library/react-native';

import { enter, pick, renderScreen, tap } from '../../../jest/render';
import RandomSetup from './RandomSetup';

async function open(settings) {
  const opened = await renderScreen(RandomSetup, {
    settings,
    leadsTo: ['Session'],
  });
  await screen.findByText('Pace', {}, { timeout: 20000 });
  return opened;
}

test('every field reaches the exercise', async () => {
  const { route } = await open({ instrument: 'cello', level: 'intermediate' });
  await pick('Key', 'F');
  await tap('More choices');
  await pick('Rhythm', 'Mixed, with rests');
  await pick('Lowest note', 'F2');
  await pick('Highest note', 'B♭3');
  await enter('Number of notes', '24');
  await enter('Seed', '1234');
  await enter('Tempo', '50');
  await tap('Start');
  expect(route().params.exercise).toEqual({
    type: 'random',
    instrument: 'cello',
    params: {
      key: 'F',
      mode: 'major',
      low: 41,
      high: 58,
      count: 24,
      seed: 1234,
      level: 'intermediate',
      bpm: 50,
      metronome: true,
      pacing: 'timed',
      rhythm: 'mixed',
      drone: false,
      byEar: false,
      tuning: 'equal',
    },
  });
});

test('a typed seed is kept until new notes are drawn', async () => {
  const { repository } = await open();
  const saved = async () =>
    (await repository.loadSettings()).choices['random.violin.beginner'];
  await enter('Seed', '1234');
  expect(await saved()).toEqual({ seed: 1234 });
  await tap('New notes');
  expect(screen.getByLabelText('Seed')).not.toHaveDisplayValue('1234');
  expect(await saved()).toEqual({});
});

test('chromatic notes have no key', async () => {
  await open();
  await pick('Mode', 'Chromatic');
  expect(screen.getByText('Chromatic random notes')).toBeOnTheScreen();
  expect(screen.getByText('Chromatic notes have no key.')).toBeDisabled();
});

test('refuses a count outside 8 to 64', async () => {
  const { route } = await open();
  await enter('Number of notes', '65');
  expect(screen.getByRole('alert')).toHaveTextContent(/from 8 to 64/);
  await tap('Start');
  expect(screen.getByRole('alert')).toHaveTextContent(/is still 16/);
  await tap('Start');
  expect(route().params.exercise.params.count).toBe(16);
});
