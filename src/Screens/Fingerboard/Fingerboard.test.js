import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen, settle, tap } from '../../../jest/render';
import { fakeSpeaker, fakeSystem } from '../../Device/testing/fakeDevice';
import Fingerboard from './Fingerboard';
import { melodyFor } from './utils/melodies';

const F_SHARP = 'F sharp 4, second finger on the D string';
const G = 'G 4, third finger on the D string';

async function pick(label, option) {
  await tap(new RegExp(`^${label}`));
  await tap(option, 'radio');
}

function highlighted() {
  return within(screen.getByTestId('current-spot'))
    .getAllByText(/./)
    .map(({ props }) => props.children);
}

function lastSoundMs() {
  return fakeSpeaker.played.at(-1).durationMs;
}

test('a tap names a note, shows its finger and plays it', async () => {
  await renderScreen(Fingerboard);
  await tap(F_SHARP);
  expect(screen.getByText('F♯4 / G♭4')).toBeVisible();
  expect(screen.getByText('second finger on the D string')).toBeVisible();
  expect(highlighted()).toEqual(['F♯', 2]);
  expect(fakeSpeaker.playing).toHaveLength(1);
});

test('the finger follows the position', async () => {
  await renderScreen(Fingerboard);
  await tap(G);
  await pick('Position', '3rd position');
  expect(highlighted()).toEqual(['G', 1]);
});

test('with no key, every black key is a sharp, on its easier finger', async () => {
  await renderScreen(Fingerboard);
  expect(screen.queryByText(/♭/)).toBeNull();
  await tap('A sharp 3, second finger on the G string');
  expect(screen.getByText('A♯3 / B♭3')).toBeVisible();
});

test('a key spells its notes and leaves the others unnamed', async () => {
  await renderScreen(Fingerboard);
  await pick('Key', 'A♭ major');
  expect(screen.getAllByText('D♭').length).toBeGreaterThan(0);
  expect(screen.queryByText('E')).toBeNull();
  await tap('E 5, open E string, not in the key');
  expect(highlighted()).toEqual(['E', 0]);
});

test('notes tapped in turn are played back, and can be cleared', async () => {
  await renderScreen(Fingerboard);
  await pick('Play melody', 'Your own');
  for (const note of [F_SHARP, G, F_SHARP]) {
    await tap(note);
  }
  await tap('Listen');
  expect(lastSoundMs()).toBeCloseTo(1500, -2);

  await tap('Clear the melody');
  expect(fakeSpeaker.playing).toEqual([]);
  expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
});

test('a long melody keeps its first notes, and says when it is full', async () => {
  await renderScreen(Fingerboard);
  await pick('Play melody', 'Your own');
  const note = screen.getByRole('button', { name: G });
  for (let taps = 0; taps < 65; taps++) {
    fireEvent.press(note);
  }
  await settle();
  expect(screen.getByText(/64 of 64/)).toBeVisible();
  expect(screen.getByText(/The melody is full at 64 notes/)).toBeVisible();
});

test('position and key are kept for the next launch', async () => {
  const { repository } = await renderScreen(Fingerboard);
  await pick('Position', '3rd position');
  await pick('Key', 'F major');
  const { choices } = await repository.loadSettings();
  screen.unmount();
  await renderScreen(Fingerboard, { settings: { choices } });
  expect(screen.getByText('3rd position')).toBeVisible();
  expect(screen.getByText('F major')).toBeVisible();
});

test('the header names the position that a melody has shifted to', async () => {
  const choices = { 'fingerboard.doubleBass': { position: 4 } };
  await renderScreen(Fingerboard, {
    settings: { instrument: 'doubleBass', choices },
  });
  await pick('Play melody', 'Minuet (Petzold)');
  const notes = melodyFor('minuet', 'doubleBass', 4);
  const shift = notes.findIndex(({ hand }) => hand.position !== 4);
  expect(shift).toBeGreaterThanOrEqual(0);
  for (let step = 0; step < shift; step++) {
    fireEvent.press(screen.getByTestId('current-spot'));
  }
  await settle();
  expect(screen.queryByText('4th position')).toBeNull();
});

test('a bundled melody waits for each highlighted note', async () => {
  await renderScreen(Fingerboard);
  await pick('Play melody', 'Ode to Joy');
  await tap(G);
  expect(screen.getByText(/1 of 30/)).toBeVisible();
  await tap(F_SHARP);
  await tap(F_SHARP);
  expect(highlighted()).toEqual(['G', 3]);
});

test('listening moves the highlight, until the app is left', async () => {
  await renderScreen(Fingerboard);
  await pick('Play melody', 'Ode to Joy');
  await tap('Listen');
  await screen.findByText(/([2-9]|\d\d) of 30/, {}, { timeout: 20000 });
  expect(lastSoundMs()).toBeCloseTo(32 * 600, -2);

  act(() => fakeSystem.toBackground());
  await settle();
  expect(fakeSpeaker.playing).toEqual([]);
  expect(screen.getByRole('button', { name: 'Listen' })).toBeVisible();
});
