import { fakeSpeaker } from '../../Device/testing/fakeDevice';
import { quarterNotes } from '../../Model/Timing/testing/plans';
import { KEEP_MS, prepareBacking, takeBacking } from './backingCache';
import { SETTLE_MS } from './startLoading';

const referenceHz = 440;
const plan = quarterNotes();

async function prepare(...args) {
  const letGo = prepareBacking(...args);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return letGo;
}

test('a session takes the sound that its setup prepared, once', async () => {
  await prepare(plan, referenceHz);
  const [prepared] = fakeSpeaker.loaded;

  const { sound } = await takeBacking(plan, { referenceHz });
  expect(fakeSpeaker.loaded).toHaveLength(1);
  expect(fakeSpeaker.loaded[0]).toBe(prepared);

  prepareBacking(null);
  sound.play();
  expect(fakeSpeaker.playing).toHaveLength(1);
});

test('only the latest choice is kept', async () => {
  await prepare(quarterNotes({ bpm: 60 }), referenceHz);
  prepareBacking(quarterNotes({ bpm: 61 }), referenceHz);
  await prepare(quarterNotes({ bpm: 240 }), referenceHz);
  expect(fakeSpeaker.loaded).toHaveLength(1);
  expect(fakeSpeaker.loaded[0].durationMs).toBeLessThan(5000);

  await prepare({ ...plan, pacing: 'waiting' }, referenceHz);
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

test('is released soon after the last screen that wanted it lets go', async () => {
  const letGoOfOld = await prepare(quarterNotes({ bpm: 60 }), referenceHz);
  const letGo = await prepare(plan, referenceHz);
  letGoOfOld();
  await jest.advanceTimersByTimeAsync(KEEP_MS);
  letGo();
  expect(fakeSpeaker.loaded).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(KEEP_MS);
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

test('a backing for another start is rendered anew', async () => {
  await prepare(plan, referenceHz);
  const { backing } = await takeBacking(plan, {
    fromMs: 1200,
    referenceHz,
  });
  expect(backing.fromMs).toBe(1200);
  expect(fakeSpeaker.loaded).toHaveLength(1);
});

test('a failure in setup is tried again, and one at the start is reported', async () => {
  fakeSpeaker.failure = new Error('disk full');
  await prepare(plan, referenceHz);
  await expect(takeBacking(plan, { referenceHz })).rejects.toThrow('disk full');

  await prepare(plan, referenceHz);
  fakeSpeaker.failure = null;
  await takeBacking(plan, { referenceHz });
  expect(fakeSpeaker.loaded).toHaveLength(1);
});
