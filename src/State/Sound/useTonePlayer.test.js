import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/render';
import { fakeSpeaker } from '../../Device/testing/fakeDevice';
import { amplitudeAt } from '../../Model/Sound/testing/measure';
import { useTonePlayer } from './useTonePlayer';

let player;

function Subject() {
  player = useTonePlayer();
  return null;
}

beforeEach(() => renderScreen(Subject, { settings: { referenceHz: 415 } }));

test('plays at the reference pitch, and releases the sound at its end', async () => {
  const onEnd = jest.fn();
  expect(await player.playMidi(69, { noteMs: 800, onEnd })).toBe(800);
  const [tone] = fakeSpeaker.played;
  expect(amplitudeAt(tone, 415, 0, 800)).toBeGreaterThan(
    100 * amplitudeAt(tone, 440, 0, 800),
  );

  fakeSpeaker.advance(900);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

test('of two quick taps only the second sounds', async () => {
  const taps = [player.playHz(200), player.playHz([300, 400], { noteMs: 100 })];
  expect(await Promise.all(taps)).toEqual([null, 200]);
  expect(fakeSpeaker.played).toHaveLength(1);
  expect(fakeSpeaker.loaded).toHaveLength(1);
});

test('leaving the screen releases a tone that is still loading', async () => {
  const tap = player.playHz(200);
  screen.unmount();
  expect(await tap).toBeNull();
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

test('a failure is shown', async () => {
  fakeSpeaker.failure = new Error('no output');
  await act(() => player.playHz(200));
  expect(screen.getByText(/could not be played/)).toBeTruthy();
});
