import { act, screen } from '@testing-library/react-native';

import { enter, renderScreen, settle, tap } from '../../../jest/render';
import { fakeMicrophone, fakeSpeaker } from '../../Device/testing/fakeDevice';
import { playAlongPlan } from '../../Model/Timing/playAlong';
import { hear } from '../../State/Microphone/testing/hear';
import { takeOf } from '../../State/Session/testing/takes';
import AudioDelay from './AudioDelay';

const plan = playAlongPlan('violin');

test('playing along sets the delay', async () => {
  const { repository } = await renderScreen(AudioDelay);
  await tap('Start');
  const notes = plan.notes.map((note) => ({
    ...note,
    onsetMs: note.onsetMs + 200,
    durationMs: 400,
  }));
  await hear(takeOf({ ...plan, notes }));

  expect(screen.getByText(/measured from your playing/)).toBeTruthy();
  const { audioDelayMs } = await repository.loadSettings();
  expect(Math.abs(audioDelayMs - 200)).toBeLessThan(30);
  expect(fakeMicrophone.isOpen).toBe(false);
});

test('silence keeps the delay that was typed', async () => {
  const { repository } = await renderScreen(AudioDelay);
  await enter('Audio delay', '90');
  await tap('Start');
  await hear(takeOf({ ...plan, notes: [] }));

  expect(screen.getByText(/Too few notes were heard/)).toBeTruthy();
  expect(await repository.loadSettings()).toMatchObject({ audioDelayMs: 90 });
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
