import { midiToHz } from '../Music/frequency.js';
import { quarterNotes } from '../Timing/testing/plans.js';
import { backingFor } from './backingFor.js';
import { decodeWav } from './testing/decodeWav.js';
import { amplitudeAt, clicksIn } from './testing/measure.js';

const referenceHz = 415;

describe('clicks', () => {
  test.each([
    [true, 0, 12],
    [false, 0, 4],
    [true, 3, 9],
  ])(
    'metronome %s, from note %d: %d fall on the beats',
    (metronome, firstNote, count) => {
      const plan = quarterNotes({ bpm: 97, metronome });
      const fromMs = plan.notes[firstNote].onsetMs;
      const backing = backingFor(plan, { fromMs, referenceHz });
      const sound = decodeWav(backing.wav);
      const clicks = clicksIn(sound);

      expect(clicks).toHaveLength(count);
      clicks.forEach(({ ms }, i) => {
        const beatMs = fromMs + ((i - 4) * 60000) / 97;
        expect(Math.abs(backing.startMs + ms - beatMs)).toBeLessThan(1);
        expect(backing.clicksMs[i]).toBeCloseTo(beatMs);
      });
      const lengthMs = (1000 * sound.samples.length) / sound.sampleRate;
      expect(backing.startMs + lengthMs).toBeGreaterThan(
        plan.durationMs + 1000,
      );
    },
  );
});

describe('accompaniment', () => {
  // The player has G4 in the first second and G5 in the eighth.
  function render(midi, fromMs = 0) {
    const plan = {
      ...quarterNotes({ bpm: 60, metronome: false }),
      accompaniment: [
        { midi, targetCents: 100 * midi, onsetMs: 0, durationMs: 8000 },
      ],
    };
    const { wav, startMs } = backingFor(plan, { fromMs, referenceHz });
    const sound = decodeWav(wav);
    return (pitch, from, to) =>
      amplitudeAt(
        sound,
        midiToHz(pitch, referenceHz),
        from - startMs,
        to - startMs,
      );
  }

  test('sounds at the reference pitch, with no seam between blocks', () => {
    const level = render(60);
    expect(level(60, 100, 2500)).toBeGreaterThan(0.4);
    expect(level(60.2, 100, 2500)).toBeLessThan(0.005);
  });

  test('gives way where it would double the player, and only there', () => {
    const level = render(55);
    expect(level(55, 0, 1000)).toBeGreaterThan(0.3);
    expect(level(67, 0, 1000)).toBeLessThan(0.001);
    expect(level(67, 1200, 2200)).toBeGreaterThan(0.15);
  });

  test('a bass note is carried by octaves that a phone can play', () => {
    expect(render(28)(64, 100, 2000)).toBeGreaterThan(0.15);
  });

  test('after a pause, a held note waits for the count-in to end', () => {
    const level = render(60, 5000);
    expect(level(60, 4100, 4900)).toBeLessThan(0.001);
    expect(level(60, 5100, 5900)).toBeGreaterThan(0.4);
  });
});
