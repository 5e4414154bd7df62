import { centsBetween, foldCents, midiToHz } from '../Music/frequency.js';
import { droneSound, droneWav } from './drone.js';
import { decodeWav } from './testing/decodeWav.js';
import { amplitudeAt } from './testing/measure.js';

test("every drone is on its tonic, where a phone's speaker carries it", () => {
  for (let targetCents = 2800; targetCents < 8000; targetCents += 101.955) {
    for (const referenceHz of [415, 440, 466]) {
      const { rootHz, partials } = droneSound({ targetCents }, referenceHz);
      const tonicHz = midiToHz(targetCents / 100, referenceHz);
      const loudest = partials.reduce((a, b) => (b.gain > a.gain ? b : a));
      for (const hz of [rootHz, loudest.hz]) {
        expect(Math.abs(foldCents(centsBetween(hz, tonicHz)))).toBeLessThan(
          0.2,
        );
      }
      expect(loudest.hz).toBeGreaterThan(500);
    }
  }
});

test('the loop holds each partial at one phase, also where it starts over', () => {
  const drone = { targetCents: 6294.1 };
  const { sampleRate, samples } = decodeWav(droneWav(drone, 442, 6000));
  expect(samples.length / sampleRate).toBeCloseTo(6, 1);
  const twice = { sampleRate, samples: [...samples, ...samples] };
  for (const { hz, gain } of droneSound(drone, 442).partials) {
    expect(amplitudeAt(twice, hz, 0, 11900)).toBeCloseTo(gain, 3);
  }
});
