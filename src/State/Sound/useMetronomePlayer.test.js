import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../../jest/render';
import { fakeSpeaker, fakeSystem } from '../../Device/testing/fakeDevice';
import { clicksIn } from '../../Model/Sound/testing/measure';
import { useMetronomePlayer } from './useMetronomePlayer';

let metronome;

function Subject() {
  const [bpm, setBpm] = useState(60);
  const values = { bpm, beatsPerBar: 4, accent: true, subdivision: 1 };
  metronome = { ...useMetronomePlayer(values), setBpm };
  return null;
}

const playsOne = () =>
  waitFor(() => expect(fakeSpeaker.playing.length).toBe(1));

beforeEach(() => renderScreen(Subject));
afterEach(() => jest.useRealTimers());

test('is ready before the tap, and loops one sound for an hour', async () => {
  await waitFor(() => expect(fakeSpeaker.loaded.length).toBe(1));
  await act(async () => metronome.start());
  fakeSpeaker.advance(3600000);
  expect(fakeSpeaker.playing.length).toBe(1);
  expect(fakeSpeaker.played.length).toBe(1);

  act(() => metronome.stop());
  expect(fakeSpeaker.playing.length).toBe(0);
  screen.unmount();
  expect(fakeSpeaker.loaded.length).toBe(0);
});

test('a change of tempo takes over in mid-bar, with no silence', async () => {
  act(() => metronome.start());
  await playsOne();
  const [old] = fakeSpeaker.playing;
  fakeSpeaker.advance(6500);
  act(() => metronome.setBpm(119));
  act(() => metronome.setBpm(120));
  expect(fakeSpeaker.playing[0] === old).toBe(true);

  await waitFor(() => expect(fakeSpeaker.played.length).toBe(2));
  expect(fakeSpeaker.loaded.length).toBe(1);
  expect(clicksIn(fakeSpeaker.playing[0])).toHaveLength(1200);
  // Halfway through the third beat.
  expect(fakeSpeaker.playing[0].playback.elapsedMs).toBe(1250);
});

test('stops when the app is left', async () => {
  act(() => metronome.start());
  await playsOne();
  act(() => fakeSystem.toBackground());
  expect(metronome.isPlaying).toBe(false);
  expect(fakeSpeaker.playing.length).toBe(0);
});

test('stops when the system silences it, as for a call', async () => {
  await waitFor(() => expect(fakeSpeaker.loaded.length).toBe(1));
  jest.useFakeTimers();
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  await act(async () => metronome.start());
  await wait(2000);
  fakeSpeaker.advance(100);
  await wait(2000);
  expect(metronome.isPlaying).toBe(true);

  fakeSpeaker.playing[0].playback = null;
  await wait(1000);
  expect(metronome.isPlaying).toBe(false);
});

test('a failure is shown, and Start tries again', async () => {
  fakeSpeaker.failure = new Error('disk full');
  act(() => metronome.setBpm(70));
  act(() => metronome.start());
  await screen.findByText(/could not be played/);
  expect(metronome.isPlaying).toBe(false);

  fakeSpeaker.failure = null;
  act(() => metronome.start());
  await playsOne();
});
