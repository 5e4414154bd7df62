import { centsBetween, foldCents, hzToMidi, midiToHz } from './frequency.js';

test('A4 is the reference, and an octave doubles it', () => {
  expect(midiToHz(69, 442)).toBe(442);
  expect(midiToHz(57, 415)).toBe(207.5);
  expect(hzToMidi(midiToHz(28, 466), 466)).toBeCloseTo(28, 9);
});

test('446 Hz is 23.4 cents above 440', () => {
  expect(centsBetween(446, 440)).toBeCloseTo(23.4, 1);
});

test.each([
  [1210, 10],
  [-2395, 5],
  [700, -500],
  [-30, -30],
])('%d cents are %d from the nearest octave', (cents, folded) => {
  expect(foldCents(cents)).toBe(folded);
});
