import { midiToHz } from '../Music/frequency.js';
import { decodeWav } from './testing/decodeWav.js';
import { amplitudeAt } from './testing/measure.js';
import { TONE_MS, toneWav } from './toneWav.js';

const E1 = 28;
const G7 = 103;

test.each([415, 440.5, 466])(
  'tones lie within half a cent at A = %d',
  (referenceHz) => {
    for (let midi = E1; midi <= G7; midi += 5) {
      const hz = midiToHz(midi, referenceHz);
      const sound = decodeWav(toneWav({ hz, durationMs: TONE_MS }));
      const [flat, exact, sharp] = [-1, 0, 1].map((cents) =>
        amplitudeAt(sound, hz * 2 ** (cents / 1200), 100, 1400),
      );
      expect(exact).toBeGreaterThan(Math.max(flat, sharp));
    }
  },
);

test('a bass E1 is loud above 400 Hz, where a phone can play it', () => {
  const hz = midiToHz(E1, 440);
  const sound = decodeWav(toneWav({ hz, durationMs: TONE_MS }));
  const heard = Array.from({ length: 30 }, (_, i) =>
    amplitudeAt(sound, (10 + i) * hz, 100, 1400),
  );
  const rms = Math.hypot(...heard) / Math.SQRT2;
  expect(20 * Math.log10(rms)).toBeGreaterThan(-15);
});

test('a tone fades in and out, and never clips', () => {
  const { samples } = decodeWav(toneWav({ hz: 196, durationMs: 500 }));
  const sizes = samples.map(Math.abs);
  expect(Math.max(...sizes)).toBeLessThan(0.9);
  expect(Math.max(...sizes.slice(0, 8), ...sizes.slice(-8))).toBeLessThan(0.03);
});

test('several pitches play in turn, each for its own length', () => {
  const wav = toneWav({ hz: [300, 500], durationMs: [600, 300] });
  const sound = decodeWav(wav);
  expect(wav.durationMs).toBe(900);
  expect(amplitudeAt(sound, 300, 0, 600)).toBeGreaterThan(0.2);
  expect(amplitudeAt(sound, 300, 600, 900)).toBeLessThan(0.01);
  expect(amplitudeAt(sound, 500, 600, 900)).toBeGreaterThan(0.2);
});
