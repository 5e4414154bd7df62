import { metronomeWav } from './metronomeWav.js';
import { decodeWav } from './testing/decodeWav.js';
import { clicksIn } from './testing/measure.js';

const TEN_MINUTES_MS = 600000;

function render(values) {
  const sound = decodeWav(metronomeWav({ accent: true, ...values }));
  const durationMs = (1000 * sound.samples.length) / sound.sampleRate;
  return { clicks: clicksIn(sound), durationMs };
}

test.each([
  { bpm: 30, beatsPerBar: 12, subdivision: 1 },
  { bpm: 97, beatsPerBar: 7, subdivision: 3 },
  { bpm: 240, beatsPerBar: 1, subdivision: 4 },
])('%j is whole bars, ten minutes long, within 1 ms of the grid', (values) => {
  const { clicks, durationMs } = render(values);
  const stepMs = 60000 / values.bpm / values.subdivision;
  const errors = clicks.map(({ ms }, i) => Math.abs(ms - i * stepMs));
  expect(Math.max(...errors)).toBeLessThan(1);
  expect(clicks.length % (values.beatsPerBar * values.subdivision)).toBe(0);
  expect(Math.abs(durationMs - clicks.length * stepMs)).toBeLessThan(1);
  expect(durationMs).toBeGreaterThanOrEqual(TEN_MINUTES_MS);
});

test('the accent stands above the beats, and they above the subdivisions', () => {
  const values = { bpm: 60, beatsPerBar: 2, subdivision: 2 };
  const peaksOf = ({ clicks }) => clicks.slice(0, 5).map(({ peak }) => peak);
  const [accent, between, beat, , nextBar] = peaksOf(render(values));
  expect(accent).toBeGreaterThan(beat);
  expect(beat).toBeGreaterThan(between);
  expect(nextBar).toBe(accent);
  expect(peaksOf(render({ ...values, accent: false }))[0]).toBe(beat);
});
