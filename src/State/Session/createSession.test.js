import fc from 'fast-check';

import {
  fakeMicrophone,
  fakeSpeaker,
  fakeSystem,
} from '../../Device/testing/fakeDevice';
import { planExercise } from '../../Model/Exercises/planExercise';
import { mix, playNotes } from '../../Model/Pitch/testing/player';
import { hear, open, start, verdictsOf, wait } from './testing/openSession';
import { heldNote, scaleExercise, takeOf } from './testing/takes';

const timed = planExercise(scaleExercise());
const waiting = planExercise(scaleExercise({ pacing: 'waiting' }));

function expectAllReleased() {
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSpeaker.loaded).toHaveLength(0);
  expect(fakeSystem.backgroundListeners.size).toBe(0);
}

describe('a timed session', () => {
  test('counts in, judges every note and saves itself', async () => {
    const session = await start(timed);
    expect(session.phase).toBe('countIn');
    const changes = { 1: { cents: 35 }, 3: { cents: -35 }, 5: null };
    await hear(takeOf(timed, { changes }));

    expect(verdictsOf(session).join(' ')).toBe(
      'inTune sharp inTune flat inTune missed inTune inTune',
    );
    expect(session.beats.join('')).toBe('012301230123');
    const saved = await session.repository.getSession(
      session.outcome.sessionId,
    );
    expect(saved).toMatchObject({ state: 'completed', noteCount: 8 });
    expect(saved.notes[1]).toMatchObject({ spelling: 'D4', targetMidi: 62 });
    expectAllReleased();
  });

  test('never shows a well played scale as off when the note changes', async () => {
    const session = await start(timed);
    await hear(takeOf(timed));
    const off = session.pitches.filter(({ cents }) => Math.abs(cents) > 50);
    expect(session.pitches.length).toBeGreaterThan(150);
    expect(off.length).toBeLessThan(timed.notes.length);
  });

  test('never shows a note that is early but in time as a wrong one', async () => {
    const session = await start(timed);
    const changes = timed.notes.map(({ onsetMs }) => ({
      onsetMs: onsetMs - 130,
    }));
    await hear(takeOf(timed, { changes }));
    const off = session.pitches.filter(({ cents }) => Math.abs(cents) > 50);
    expect(session.pitches.length).toBeGreaterThan(150);
    expect(off.length).toBeLessThan(timed.notes.length);
  });

  test('resumes with a count-in at the first unjudged note', async () => {
    const session = await start(timed);
    await hear(takeOf(timed, { untilMs: 1900, changes: { 3: { cents: 40 } } }));
    session.pause();
    await wait();
    expect(session).toMatchObject({ phase: 'paused', targetIndex: 3 });
    expect(fakeMicrophone.isOpen).toBe(false);
    expect(fakeSpeaker.playing).toHaveLength(0);

    session.play();
    await wait();
    expect(session.phase).toBe('countIn');
    await hear(takeOf(timed, { fromMs: 1500 }));
    expect(session.results.map(({ index }) => index).join('')).toBe('01234567');
    expect(new Set(verdictsOf(session))).toEqual(new Set(['inTune']));
    expect(session.outcome.result.state).toBe('completed');
  });

  test('leaves paused time out of practice time', async () => {
    const session = await start(timed);
    await wait(2000);
    session.pause();
    await wait(600000);
    session.play();
    await wait(1000);
    session.stop();
    await wait();
    expect(session.outcome.result.durationSec).toBe(3);
  });

  test.each([
    [1400, 3, false],
    [2400, 5, true],
  ])('stopped at %d ms covers %d notes', async (untilMs, count, isSaved) => {
    const session = await start(timed);
    await hear(takeOf(timed, { untilMs }));
    session.stop();
    await wait();
    expect(session.outcome.result.state).toBe('aborted');
    expect(session.outcome.result.notes).toHaveLength(count);
    expect(session.outcome.sessionId !== null).toBe(isSaved);
  });

  test('measures the delay from the loudspeaker, and takes it off', async () => {
    fakeMicrophone.output = { kind: 'speaker', latencyMs: 0 };
    const session = await start(timed);
    const { samples, sampleRate } = fakeSpeaker.playing[0];
    const step = sampleRate / fakeMicrophone.sampleRate;
    const clicks = Int16Array.from(
      { length: samples.length / step },
      (_, n) => samples[Math.round(n * step)] / 4,
    );
    await fakeMicrophone.feedSilence(220);
    await hear(mix(clicks, takeOf(timed)));
    expect(session.delays).toHaveLength(1);
    expect(Math.abs(session.delays[0].speaker - 220)).toBeLessThan(25);
    expect(new Set(verdictsOf(session))).toEqual(new Set(['inTune']));
  });
});

describe('trouble pauses with its reason', () => {
  test.each([
    ['background', () => fakeSystem.toBackground()],
    ['interrupted', () => fakeMicrophone.interrupt('interrupted')],
    ['routeChanged', () => fakeMicrophone.interrupt('routeChanged')],
    ['microphoneLost', () => fakeMicrophone.interrupt('failed')],
    ['microphoneLost', () => wait(3000)],
    [
      'playbackFailed',
      () => {
        fakeSpeaker.loaded[0].playback = null;
        return fakeMicrophone.feedSilence(1400);
      },
    ],
  ])('%s', async (trouble, cause) => {
    const session = await start(timed);
    await fakeMicrophone.feedSilence(500);
    await cause();
    await wait();
    expect(session).toMatchObject({ phase: 'paused', trouble, results: [] });
    expect(fakeMicrophone.isOpen).toBe(false);
    expect(fakeSpeaker.playing).toHaveLength(0);
  });

  test.each([
    ['microphoneFailed', fakeMicrophone, 'isUnavailable', true],
    ['playbackFailed', fakeSpeaker, 'failure', new Error('no space')],
    ['playbackFailed', fakeSpeaker, 'startLatencyMs', Infinity],
  ])('%s at the start, and recovers', async (trouble, device, field, fault) => {
    device[field] = fault;
    const session = await start(timed);
    await fakeMicrophone.feedSilence(4500);
    expect(session).toMatchObject({ phase: 'paused', trouble, results: [] });
    expectAllReleased();

    device.reset();
    session.play();
    await wait();
    expect(session).toMatchObject({ phase: 'countIn', trouble: null });
    session.stop();
  });
});

describe('a waiting session', () => {
  test('waits for the note, and keeps the first landing', async () => {
    const session = await start(waiting);
    await hear(heldNote(60, -40));
    expect(session).toMatchObject({ phase: 'playing', targetIndex: 0 });
    await hear(heldNote(60));
    session.skip();
    for (const { midi } of waiting.notes.slice(2)) {
      await hear(heldNote(midi));
    }
    expect(verdictsOf(session).slice(0, 3)).toEqual([
      'flat',
      'missed',
      'inTune',
    ]);
    expect(session.outcome.result.state).toBe('completed');
    expect(fakeSpeaker.played).toHaveLength(0);
    expectAllReleased();
  });

  test('pauses when the player has walked away', async () => {
    fakeMicrophone.sampleRate = 16000;
    const session = await start(waiting);
    await fakeMicrophone.feedSilence(121000);
    expect(session).toMatchObject({ phase: 'paused', trouble: 'idle' });
  });

  test('keeps a landing across a pause, once', async () => {
    const session = await start(waiting);
    await hear(heldNote(60, 40));
    session.pause();
    session.play();
    await wait();
    expect(session.targetIndex).toBe(0);
    await hear(heldNote(60));
    await hear(heldNote(62));
    expect(verdictsOf(session)).toEqual(['sharp', 'inTune']);
    session.stop();
  });

  test('shows a semitone taken too short as flat of the awaited note', async () => {
    const session = await start(waiting);
    for (const midi of [60, 62, 64]) {
      await hear(heldNote(midi));
    }
    await hear(heldNote(65, -60));
    expect(session.pitches.at(-10).target).toBe('F4');
    expect(session.pitches.at(-10).cents).toBeCloseTo(-60, 0);
    session.stop();
  });

  test('after a pause, takes the note before for no try', async () => {
    const session = await start(waiting);
    await hear(heldNote(60));
    session.pause();
    session.play();
    await wait();
    await hear(heldNote(60));
    await hear(heldNote(62));
    expect(verdictsOf(session)).toEqual(['inTune', 'inTune']);
    session.stop();
  });

  test('keeps the needle on a note that is held after it has passed', async () => {
    const session = await start(waiting);
    await hear(playNotes([{ midi: 60, onsetMs: 100, durationMs: 2000 }]));
    expect(session.targetIndex).toBe(1);
    expect(session.pitches.every(({ cents }) => Math.abs(cents) < 20)).toBe(
      true,
    );
    expect(session.pitches[0].awaited).toBeUndefined();
    expect(session.pitches.at(-1).awaited).toBe('D4');
    session.stop();
  });
});

test('200 sessions of taps in any order leave nothing open', async () => {
  const STEPS = {
    play: (session) => session.play(),
    pause: (session) => session.pause(),
    stop: (session) => session.stop(),
    skip: (session) => session.skip(),
    leave: () => fakeSystem.toBackground(),
    call: () => fakeMicrophone.interrupt(),
    microtask: () => null,
    moment: () => wait(),
    second: () => wait(1000),
    chunk: () => fakeMicrophone.feedSilence(25),
  };
  const names = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 12,
  });
  const plans = fc.constantFrom(
    planExercise(scaleExercise({ bpm: 240 })),
    waiting,
  );

  await fc.assert(
    fc.asyncProperty(plans, names, async (plan, steps) => {
      const session = await open(plan);
      session.play();
      for (const name of steps) {
        const pending = STEPS[name](session);
        if (pending !== undefined) {
          await pending;
        }
        expect(fakeSpeaker.playing.length).toBeLessThan(2);
      }
      session.stop();
      await wait(1000);
      fakeSpeaker.played = [];
      expect(session.outcome).not.toBeNull();
      expectAllReleased();
      expect(jest.getTimerCount()).toBe(0);
    }),
    { numRuns: 200, seed: 1 },
  );
});
