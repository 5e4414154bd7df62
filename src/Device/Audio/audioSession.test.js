import { toneWav } from '../../Model/Sound/toneWav';
import { startPhone } from '../testing/Native/startPhone';

let releaseSession;
let wait;

async function startApp(platform) {
  ({ releaseSession } = startPhone(platform).recorder.module);
  const { IDLE_MS } = require('./audioSession');
  wait = () => jest.advanceTimersByTime(IDLE_MS);
  const { loadSound } = require('../speaker');
  const { startMicrophone } = require('../microphone');
  return {
    sound: await loadSound(toneWav({ hz: 440, durationMs: 100 })),
    listen: () => startMicrophone({ onChunk() {} }),
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('iOS gives the session back once nothing plays or listens', async () => {
  const { sound, listen } = await startApp('ios');
  sound.play();
  sound.stop();
  const microphone = await listen();
  wait();
  sound.play();
  await microphone.stop();
  wait();
  expect(releaseSession).not.toHaveBeenCalled();

  sound.release();
  wait();
  expect(releaseSession).toHaveBeenCalledTimes(1);
});

test('Android has no session to give back', async () => {
  const { listen } = await startApp('android');
  await (await listen()).stop();
  wait();
  expect(releaseSession).not.toHaveBeenCalled();
});
