import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enter, renderScreen, settle, tap } from '../../../jest/render';
import { fakeSpeaker, fakeSystem } from '../../Device/testing/fakeDevice';
import Metronome from './Metronome';

async function start() {
  await tap('Start');
  await waitFor(() => expect(fakeSpeaker.playing).toHaveLength(1), {
    timeout: 20000,
  });
}

test('clicks in a loop with the screen awake, until stopped', async () => {
  await renderScreen(Metronome);
  await start();
  expect(fakeSpeaker.played[0].loop).toBe(true);
  expect(fakeSystem.keepAwakeCount).toBe(1);

  await tap('Stop');
  expect(fakeSpeaker.playing).toEqual([]);
  expect(fakeSystem.keepAwakeCount).toBe(0);
});

test('falls silent when another screen covers it', async () => {
  const { navigation } = await renderScreen(Metronome, { leadsTo: ['Other'] });
  await start();
  act(() => navigation.navigate('Other'));
  await settle();
  expect(fakeSpeaker.playing).toEqual([]);
});

test('starts from the default tempo, and saves what is changed', async () => {
  const { repository } = await renderScreen(Metronome, {
    settings: { defaultBpm: 96 },
  });
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('96');

  await enter('Tempo', '240');
  await enter('Beats per bar', '12');
  fireEvent(
    screen.getByLabelText('Accent the first beat'),
    'valueChange',
    false,
  );
  await tap('3 clicks per beat', 'radio');

  const { choices } = await repository.loadSettings();
  expect(choices).toEqual({
    metronome: { bpm: 240, beatsPerBar: 12, accent: false, subdivision: 3 },
  });
});

test('keeps its values whoever is playing', async () => {
  const choices = { metronome: { bpm: 52 } };
  await renderScreen(Metronome, {
    settings: { instrument: 'cello', level: 'advanced', choices },
  });
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('52');
});

test('refuses a bar of more than twelve beats', async () => {
  await renderScreen(Metronome);
  await enter('Beats per bar', '13');
  expect(screen.getByText('Enter a whole number from 1 to 12.')).toBeVisible();
});

test("opens with a session's tempo and bar, and doesn't keep them", async () => {
  const choices = { metronome: { bpm: 52 } };
  const { repository } = await renderScreen(Metronome, {
    params: { beat: { durationMs: 60000 / 84, beatsInBar: 16 } },
    settings: { choices },
  });
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('84');
  expect(screen.getByLabelText('Beats per bar')).toHaveDisplayValue('8');
  expect((await repository.loadSettings()).choices).toEqual(choices);

  await enter('Tempo', '90');
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('90');
});

test('lights the beat that is heard, after the delay of the output', async () => {
  await renderScreen(Metronome, {
    settings: { defaultBpm: 60, audioDelays: { wired: 200 } },
  });
  await start();
  for (const [ms, number] of [
    [2100, 2],
    [200, 3],
    [2000, 1],
  ]) {
    fakeSpeaker.advance(ms);
    await settle();
    expect(screen.getByLabelText(`Beat ${number} of 4`)).toBeTruthy();
  }
  await tap('Stop');
  expect(screen.queryByLabelText(/^Beat \d/)).toBeNull();
});
