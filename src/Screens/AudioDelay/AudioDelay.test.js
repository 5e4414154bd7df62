import { act, screen } from '@testing-library/react-native';

import { enter, renderScreen, settle, tap } from '../../../jest/render';
import { fakeMicrophone, fakeSpeaker } from '../../Device/testing/fakeDevice';
import { playAlongPlan } from '../../Model/Timing/playAlong';
import { hear } from '../../State/Microphone/testing/hear';
import { takeOf } from '../../State/Session/testing/takes';
import AudioDelay from './AudioDelay';

const plan = playAlongPlan('violin');

test('playing along sets the delay of the output in use', async () => {
  fakeMicrophone.output = { kind: 'bluetooth', latencyMs: 150 };
  const settings = { audioDelays: { speaker: 61 } };
  const { repository } = await renderScreen(AudioDelay, { settings });
  expect(screen.getByLabelText('Bluetooth')).toHaveDisplayValue('150');
  await tap('Start');
  const notes = plan.notes.map((note) => ({
    ...note,
    onsetMs: note.onsetMs + 200,
    durationMs: 400,
  }));
  await hear(takeOf({ ...plan, notes }));

  expect(screen.getByText(/measured from your playing/)).toBeTruthy();
  const { audioDelays } = await repository.loadSettings();
  expect(audioDelays.speaker).toBe(61);
  expect(Math.abs(audioDelays.bluetooth - 200)).toBeLessThan(30);
  expect(fakeMicrophone.isOpen).toBe(false);

  await enter('Bluetooth', '285');
  expect(screen.queryByText(/measured from your playing/)).toBeNull();
});

test('silence keeps the delay that was typed', async () => {
  const { repository } = await renderScreen(AudioDelay);
  await enter('Wired headphones', '90');
  await tap('Start');
  await hear(takeOf({ ...plan, notes: [] }));

  expect(screen.getByText(/Too few notes were heard/)).toBeTruthy();
  expect(await repository.loadSettings()).toMatchObject({
    audioDelays: { wired: 90 },
  });
});

test('leaving stops the clicks and the microphone', async () => {
  const { navigation } = await renderScreen(AudioDelay, {
    leadsTo: ['Elsewhere'],
  });
  await tap('Start');
  expect(fakeSpeaker.playing).toHaveLength(1);
  act(() => navigation.navigate('Elsewhere'));
  await settle();
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSpeaker.loaded).toHaveLength(0);
});
