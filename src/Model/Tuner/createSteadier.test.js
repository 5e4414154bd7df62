import { midiToHz } from '../Music/frequency.js';
import { createSteadier } from './createSteadier.js';

function steadied(midis) {
  const steady = createSteadier(440);
  return midis.map((midi, n) =>
    steady({ atMs: 20 * n, hz: midiToHz(midi, 440) }),
  );
}

test('a wobble of six cents either way moves the needle by under one', () => {
  const wobble = Array.from(
    { length: 100 },
    (_, n) => 69 + 0.06 * Math.sin(n / 1.4),
  );
  const cents = steadied(wobble)
    .slice(20)
    .map((pitch) => Math.abs(pitch.cents));
  expect(Math.max(...cents)).toBeLessThan(1);
});

test('a stray octave is ignored, and a new string is followed at once', () => {
  const shown = steadied([69, 69, 81, 69, 62, 62, 62, 62]);
  expect(shown.map(({ spelling }) => spelling).join(' ')).toBe(
    'A4 A4 A4 A4 A4 A4 D4 D4',
  );
  expect(shown[7].cents).toBeCloseTo(0);
});
