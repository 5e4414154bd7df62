import { createSessionDelays } from './outputDelays.js';

const SPEAKER = { kind: 'speaker', latencyMs: 30 };
const BLUETOOTH = { kind: 'bluetooth', latencyMs: 210 };

test("each output takes its own delay, or else the system's", () => {
  const delays = createSessionDelays({ speaker: 0 });
  expect(delays.forLeg(SPEAKER).storedDelayMs).toBe(0);
  expect(delays.isMeasured()).toBe(true);
  expect(delays.forLeg(BLUETOOTH).storedDelayMs).toBe(210);
  expect(delays.isMeasured()).toBe(false);
});

test.each([
  [{ bluetooth: 285 }, SPEAKER, 61, [{ speaker: 61 }]],
  [{ speaker: 90 }, SPEAKER, 61, []],
  [{}, SPEAKER, 540, []],
  [{}, BLUETOOTH, 61, []],
  [{ other: 285 }, { kind: 'other' }, 61, []],
])(
  'with %j kept, a count-in on %j at %d ms keeps %j',
  (kept, output, ms, added) => {
    const calls = [];
    const delays = createSessionDelays(kept, (each) => calls.push(each));
    delays.forLeg(output).onDelayMeasured(ms);

    expect(calls).toEqual(added);
    expect(delays.forLeg(output).storedDelayMs).toBe(ms);
    expect(delays.isMeasured()).toBe(true);
  },
);
