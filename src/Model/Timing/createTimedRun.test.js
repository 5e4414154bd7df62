import { playNotes } from '../Pitch/testing/player.js';
import { backingFor } from '../Sound/backingFor.js';
import { createTimedRun } from './createTimedRun.js';
import { IMPOSTORS } from './testing/impostors.js';
import { meanOnsetErrorMs, quarterNotes } from './testing/plans.js';
import { loopFor, runLoop, simulateLoop } from './testing/simulateLoop.js';
import { playThrough, SITUATIONS } from './testing/situations.js';

function expectOnsetError({ verdicts }, ms) {
  expect(Math.abs(meanOnsetErrorMs(verdicts) - ms)).toBeLessThanOrEqual(15);
}

describe.each(Object.entries(SITUATIONS))('%s', (_, situation) => {
  test('a player on the heard beat is in time, at no delay', () => {
    const run = playThrough({ ...situation, bpm: 160, delayMs: 0 });
    expectOnsetError(run, 0);
    expect(run.verdicts.filter((v) => v.verdict !== 'inTune')).toEqual([]);
  });

  test('a player 200 ms behind reads 200, at a delay of 300 ms', () => {
    const run = playThrough({
      ...situation,
      bpm: 120,
      delayMs: 300,
      behindMs: 200,
    });
    expectOnsetError(run, 200);
    expect(run.verdicts.filter((v) => v.verdict !== 'late')).toEqual([]);
  });
});

test('the delay is measured even when it is longer than a beat', () => {
  const run = playThrough({ bpm: 240, delayMs: 290 });
  expect(Math.abs(run.measuredMs - 290)).toBeLessThan(5);
  expectOnsetError(run, 0);
});

test('a resumed run judges the notes that remain, under their own numbers', () => {
  const { verdicts } = playThrough({ bpm: 200, firstNote: 5 });
  expect(verdicts.map(({ index }) => index)).toEqual([5, 6, 7]);
});

test('time holds over ten minutes with the clocks 100 ppm apart', () => {
  const plan = quarterNotes({ count: 600, bpm: 60, metronome: false });
  const played = plan.notes.slice(-8);
  expectOnsetError(
    simulateLoop(plan, { played, ppm: 100, sampleRate: 11025 }),
    0,
  );
});

test.each(Object.keys(IMPOSTORS))(
  'with headphones, %s is not taken for the count-in',
  (name) => {
    for (let seed = 0; seed < 3; seed++) {
      const plan = { ...quarterNotes({ count: 1, bpm: 240 }), countInBars: 2 };
      const loop = loopFor(plan, { seed });
      expect(runLoop(loop, IMPOSTORS[name](loop)).measuredMs).toBeNull();
    }
  },
);

test('nothing is judged, and no time passes, until playback has begun', () => {
  const plan = quarterNotes({ bpm: 240 });
  const backing = backingFor(plan, { referenceHz: 440 });
  const onVerdict = jest.fn();
  const run = createTimedRun({
    plan,
    backing,
    sampleRate: 44100,
    referenceHz: 440,
    toleranceCents: 10,
    storedDelayMs: 80,
    clock: () => 0,
    onVerdict,
  });
  run.push(playNotes(plan.notes, { lengthMs: 4000 }));
  run.reportPosition(null);
  expect(run.nowMs()).toBeNull();

  run.reportPosition(100);
  expect(run.nowMs()).toBe(backing.startMs + 100 - 80);
  run.finish();
  expect(onVerdict).not.toHaveBeenCalled();
});
