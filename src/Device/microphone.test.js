import { settle } from './testing/Native/bridge';
import { startPhone } from './testing/Native/startPhone';

const SAMPLES = Int16Array.from({ length: 5000 }, (_, i) => i * 13 - 32768);

let recorder;
let startMicrophone;

function listener() {
  const heard = [];
  return {
    heard,
    onChunk: (chunk) => heard.push(...chunk),
    onInterrupted: jest.fn(),
  };
}

beforeEach(() => {
  ({ recorder } = startPhone('android'));
  ({ startMicrophone } = require('./microphone'));
});

test('delivers every sample of uneven chunks, until stopped', async () => {
  const owner = listener();
  const microphone = await startMicrophone(owner);
  await recorder.hear(SAMPLES);
  const stopped = microphone.stop();
  await recorder.hear(SAMPLES);
  await stopped;

  expect(microphone.sampleRate).toBe(recorder.options.sampleRate);
  expect(owner.heard).toEqual([...SAMPLES]);
  expect(recorder.isRecording).toBe(false);
});

test('a new start takes over, and the old owner cannot stop it', async () => {
  const [first, second] = [listener(), listener()];
  const [old] = await Promise.all([first, second].map(startMicrophone));
  await old.stop();
  await recorder.hear(SAMPLES);

  expect(first.heard).toEqual([]);
  expect(first.onInterrupted).not.toHaveBeenCalled();
  expect(second.heard).toHaveLength(SAMPLES.length);
});

test('a start straight after a stop is not undone by it', async () => {
  (await startMicrophone(listener())).stop();
  await startMicrophone(listener());
  await settle();

  expect(recorder.isRecording).toBe(true);
});

test('an interruption closes the microphone and is reported once', async () => {
  const owner = listener();
  await startMicrophone(owner);
  recorder.interrupt('routeChanged');
  recorder.interrupt('failed');
  await settle();

  expect(owner.onInterrupted.mock.calls).toEqual([['routeChanged']]);
  expect(recorder.isRecording).toBe(false);
});

test.each([
  [{ kind: 'bluetooth', latencyMs: 211.6 }, 212],
  [{ kind: 'bluetooth', latencyMs: null }, 150],
  [{ kind: 'speaker', latencyMs: null }, 80],
])('the output %j has a latency of %d ms', async (reported, latencyMs) => {
  recorder.output = reported;
  const { output } = await startMicrophone(listener());
  expect(output).toEqual({ kind: reported.kind, latencyMs });
});

test('an interruption while it opens fails the start', async () => {
  const { start } = recorder.module;
  recorder.module.start = () =>
    start().then(() => recorder.interrupt('failed'));

  await expect(startMicrophone(listener())).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(recorder.isRecording).toBe(false);
});

test.each([
  ['permission', 'permission'],
  ['EUNSPECIFIED', 'unavailable'],
])(
  'a refusal (%s) rejects, and the next start works',
  async (refusal, code) => {
    recorder.refusal = refusal;
    await expect(startMicrophone(listener())).rejects.toMatchObject({ code });

    recorder.refusal = null;
    await startMicrophone(listener());
    expect(recorder.isRecording).toBe(true);
  },
);
