import { act, screen } from '@testing-library/react-native';

import { enter, renderScreen, settle, tap } from '../../../jest/render';
import {
  fakeMicrophone,
  fakePermissions,
  fakeSpeaker,
  fakeSystem,
} from '../../Device/testing/fakeDevice';
import { playTone } from '../../Model/Pitch/testing/player';
import { hear } from '../../State/Microphone/testing/hear';
import { LIGHT } from '../../Theme/themes';
import Tuner from './Tuner';

async function open(settings) {
  const app = await renderScreen(Tuner, { settings, leadsTo: ['Elsewhere'] });
  await settle();
  return app;
}

async function after(change) {
  act(change);
  await settle();
}

test('measures against the reference, which is saved', async () => {
  const { repository } = await open();
  await hear(playTone(442, 800));
  expect(screen.getByText('+8 cents')).toBeTruthy();

  await enter('Reference A', '442');
  await hear(playTone(442, 800));
  expect(
    screen.getByLabelText('Pitch needle, A 4, 0 cents, In tune: stay there'),
  ).toBeTruthy();
  expect(screen.getByText('442.0 Hz')).toBeTruthy();
  expect(await repository.loadSettings()).toMatchObject({ referenceHz: 442 });
  expect(fakeMicrophone.startCount).toBe(1);
});

test.each([
  [441, 'inTune'],
  [438, 'nearMark'],
  [446, 'off'],
])('at a tolerance of 5, %d Hz colours the needle %s', async (hz, color) => {
  await open({ toleranceCents: 5 });
  await hear(playTone(hz, 600));
  expect(screen.getByTestId('needle')).toHaveStyle({
    backgroundColor: LIGHT.colors[color],
  });
});

test.each([
  [-58, 'Too quiet: move closer'],
  [6, 'Too loud: move back'],
])('a level of %d dB is said in words', async (levelDb, words) => {
  await open();
  await hear(new Int16Array(fakeMicrophone.sampleRate));
  await hear(playTone(440, 1500, { levelDb, noiseDb: -90 }));
  expect(screen.getByText(words)).toBeTruthy();
  await hear(new Int16Array(3 * fakeMicrophone.sampleRate));
  expect(screen.queryByText(words)).toBeNull();
  expect(screen.getByText('Listening…')).toBeTruthy();
});

test('lets go of the microphone and the tone while it is out of view', async () => {
  const { navigation } = await open({ instrument: 'cello' });
  await tap('C2');
  expect(fakeSpeaker.playing).toHaveLength(1);

  await after(() => navigation.navigate('Elsewhere'));
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSpeaker.loaded).toHaveLength(0);
  await after(() => navigation.goBack());
  expect(fakeMicrophone.isOpen).toBe(true);

  await after(() => fakeSystem.toBackground());
  expect(fakeMicrophone.isOpen).toBe(false);
  await after(() => fakeSystem.toForeground());
  expect(fakeMicrophone.isOpen).toBe(true);
});

test('says when the microphone is lost, and tries again', async () => {
  await open();
  await after(() => fakeMicrophone.interrupt('failed'));
  expect(screen.getByText(/The microphone stopped/)).toBeTruthy();
  await tap('Try again');
  expect(fakeMicrophone.isOpen).toBe(true);
});

test('asks for the microphone, then listens', async () => {
  fakePermissions.status = 'denied';
  await open();
  expect(fakeMicrophone.startCount).toBe(0);
  await tap('Allow microphone');
  expect(fakeMicrophone.isOpen).toBe(true);
});
