import { act, fireEvent, screen } from '@testing-library/react-native';

import { enter, renderScreen, settle, tap } from '../../../jest/render';
import {
  fakeMicrophone,
  fakePermissions,
  fakeSpeaker,
  fakeSystem,
} from '../../Device/testing/fakeDevice';
import { mix, playTone } from '../../Model/Pitch/testing/player';
import { todaysTuning } from '../../Model/Tuner/todaysTuning';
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
  await hear(playTone(442, 1200));
  expect(
    screen.getByLabelText('Pitch needle, A 4, 0 cents, In tune: stay there'),
  ).toBeTruthy();
  expect(screen.getByText('442.0 Hz')).toBeTruthy();
  expect(await repository.loadSettings()).toMatchObject({ referenceHz: 442 });
  expect(fakeMicrophone.startCount).toBe(1);
});

const aString = (cents, ms) => playTone(440 * 2 ** (cents / 1200), ms);

test.each([
  [-100, 'G♯4', 'A string: too low', 'Tighten it slowly'],
  [-18, 'A4', 'A string: too low', 'Tighten it slowly'],
  [2, 'A4', 'A string: in tune', 'In tune: stay there'],
  [110, 'B♭4', 'A string: far too high', 'Stop! Loosen it, or it may snap'],
])('guides an A string %d cents off', async (cents, ...words) => {
  const { repository } = await open();
  await hear(aString(cents, 1200));
  words.forEach((each) => expect(screen.getAllByText(each)[0]).toBeVisible());
  const isInTune = cents === 2;
  expect(screen.queryByLabelText('A4, in tune') !== null).toBe(isInTune);
  const today = todaysTuning(await repository.loadSettings(), Date.now());
  expect(today[2]?.cents).toBe(Math.abs(cents) < 50 ? cents : undefined);
});

test('the open strings follow the player’s tuning', async () => {
  await open({ instrument: 'cello', tuning: 'pythagorean' });
  await hear(playTone(65.41, 1200));
  expect(screen.getByText('C string: too high')).toBeTruthy();
  await hear(playTone(220 / 1.5 ** 3, 1500));
  expect(screen.getByText('C string: in tune')).toBeTruthy();
});

test('a switch gives the chromatic tuner', async () => {
  await open();
  fireEvent(screen.getByLabelText('Chromatic tuner'), 'valueChange', true);
  await settle();
  await hear(aString(-100, 800));
  expect(screen.getByLabelText(/G sharp 4, 0 cents, In tune/)).toBeTruthy();
  expect(screen.queryByText(/A string/)).toBeNull();
});

test('measures the tapped string, and never its own tone or echo', async () => {
  await open();
  await tap('A4');
  await hear(mix(aString(0, 2000), aString(-35, 2000)));
  expect(screen.getByText('A string: listen first')).toBeTruthy();
  await hear(aString(0, 1600));
  expect(screen.getByText('A string: play it')).toBeTruthy();
  expect(screen.queryByLabelText('A4, in tune')).toBeNull();
  await hear(aString(-450, 1000));
  expect(screen.getByText('A string: too low')).toBeTruthy();
});

// The guide's needle is green only where its words would say "in tune".
test.each([
  ['guide', 20, 2, 'inTune'],
  ['guide', 20, -18, 'nearMark'],
  ['guide', 20, 45, 'off'],
  ['guide', 5, 14, 'off'],
  ['chromatic', 20, -18, 'inTune'],
  ['chromatic', 5, -8, 'nearMark'],
  ['chromatic', 5, 23, 'off'],
])('%s needle at ±%d: %d cents is %s', async (mode, limit, cents, color) => {
  const tuner = { isChromatic: mode === 'chromatic' };
  await open({ toleranceCents: limit, choices: { tuner } });
  await hear(aString(cents, 600));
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
  expect(fakeSystem.keepAwakeCount).toBe(1);

  await after(() => navigation.navigate('Elsewhere'));
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSpeaker.loaded).toHaveLength(0);
  expect(fakeSystem.keepAwakeCount).toBe(0);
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
  await tap('Continue');
  expect(fakeMicrophone.isOpen).toBe(true);
});
