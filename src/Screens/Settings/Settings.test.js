import { fireEvent, screen } from '@testing-library/react-native';

import { enter, pick, renderScreen, tap } from '../../../jest/render';
import { fakeDatabase } from '../../Device/testing/fakeDevice';
import Settings from './Settings';

test('a level sets its tolerance and tempo', async () => {
  const { repository } = await renderScreen(Settings);
  await pick('Instrument', 'Cello');
  await pick('Level', 'Advanced');
  expect(await repository.loadSettings()).toMatchObject({
    instrument: 'cello',
    level: 'advanced',
    toleranceCents: 8,
    defaultBpm: 88,
  });
});

test.each(['442,5', '442.5', ' 442.5 '])(
  '"%s" is saved as 442.5',
  async (text) => {
    const { repository } = await renderScreen(Settings);
    await enter('Reference A', text);
    expect((await repository.loadSettings()).referenceHz).toBe(442.5);
  },
);

test.each([
  ['Reference A', '414', /from 415 to 466, in steps of 0.5/],
  ['Reference A', '442.3', /from 415 to 466, in steps of 0.5/],
  ['Tolerance', '21', /from 1 to 20/],
  ['Tolerance', '5x', /from 1 to 20/],
  ['Default tempo', '300', /from 30 to 240/],
])('%s refuses %s with the allowed range', async (label, text, message) => {
  const settings = { choices: { metronome: { bpm: 100 } } };
  const { repository } = await renderScreen(Settings, { settings });
  const before = await repository.loadSettings();
  await enter(label, text);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await repository.loadSettings()).toEqual(before);
});

test('a tuning is saved and explained', async () => {
  const { repository } = await renderScreen(Settings);
  await pick('Tuning', 'Pythagorean');
  expect((await repository.loadSettings()).tuning).toBe('pythagorean');
  expect(screen.getByText(/^Pythagorean tuning has pure/)).toBeOnTheScreen();
});

test('a guitar has no choice of tuning, and is told why', async () => {
  await renderScreen(Settings, { settings: { instrument: 'guitar' } });
  expect(screen.queryByLabelText('Tuning')).toBeNull();
  expect(screen.getByText(/^Frets set a guitar/)).toBeOnTheScreen();
});

test('the buttons step a number, and stop at its limit', async () => {
  const { repository } = await renderScreen(Settings);
  await tap('Increase: Reference A');
  expect((await repository.loadSettings()).referenceHz).toBe(440.5);
  expect(
    screen.getByRole('button', { name: 'Increase: Tolerance' }),
  ).toBeDisabled();
});

test("a new default tempo replaces this player's chosen tempos", async () => {
  const choices = {
    metronome: { bpm: 100, accent: false },
    'scale.violin.beginner': { bpm: 100, key: 'G' },
    'random.violin.beginner': { bpm: 100 },
    'scale.cello.beginner': { bpm: 100 },
  };
  const { repository } = await renderScreen(Settings, {
    settings: { choices },
  });
  await enter('Default tempo', '80');
  expect((await repository.loadSettings()).choices).toEqual({
    metronome: { accent: false },
    'scale.violin.beginner': { key: 'G' },
    'random.violin.beginner': {},
    'scale.cello.beginner': { bpm: 100 },
  });
});

test.each(['5', '25'])(
  'a level replaces a tolerance of %s whose field is still open',
  async (text) => {
    await renderScreen(Settings);
    fireEvent.changeText(screen.getByLabelText('Tolerance'), text);
    await pick('Level', 'Advanced');
    expect(screen.getByLabelText('Tolerance')).toHaveDisplayValue('8');
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('a failed save says so, and the retry saves it', async () => {
  const { repository } = await renderScreen(Settings);
  fakeDatabase.writeFailure = new Error('disk full');
  await tap('Increase: Default tempo');
  expect(screen.getByText(/could not be saved/)).toBeVisible();

  fakeDatabase.writeFailure = null;
  await tap('Try again');
  expect((await repository.loadSettings()).defaultBpm).toBe(61);
});
