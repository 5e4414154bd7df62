import { toneWav } from '../Model/Sound/toneWav.js';
import { settle } from './testing/Native/bridge';
import { PLATFORMS, startPhone } from './testing/Native/startPhone';

const tone = (durationMs = 1000) => toneWav({ hz: 440, durationMs });

// iOS gives the audio session back on a timer, which must not outlive a test.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'Date'] });

describe.each(PLATFORMS)('on %s', (platform) => {
  let disk;
  let players;
  let loadSound;

  async function pass(ms) {
    players.advance(ms);
    await settle();
  }

  beforeEach(() => {
    ({ disk, players } = startPhone(platform));
    ({ loadSound } = require('./speaker'));
  });

  test('the player gets a long WAV byte for byte', async () => {
    await loadSound(tone(20000));
    const parts = Array.from(tone(20000), (part) =>
      Buffer.from(part, 'base64'),
    );

    expect(players.all[0].file.equals(Buffer.concat(parts))).toBe(true);
  });

  test('has a position only while the sound is moving', async () => {
    const sound = await loadSound(tone());
    const onEnd = jest.fn();
    expect(await sound.positionMs()).toBeNull();
    sound.play({ onEnd });
    expect(await sound.positionMs()).toBeNull();

    await pass(players.startLatencyMs + 250);
    expect(await sound.positionMs()).toBe(250);

    await pass(2000);
    expect(await sound.positionMs()).toBeNull();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('starts from a given time', async () => {
    const sound = await loadSound(tone());
    sound.play({ fromMs: 400 });
    await pass(players.startLatencyMs + 100);
    expect(await sound.positionMs()).toBe(500);
  });

  test('playing a busy sound starts it again', async () => {
    const sound = await loadSound(tone());
    const [first, second] = [jest.fn(), jest.fn()];
    sound.play({ onEnd: first });
    await pass(500);
    const stale = sound.positionMs();
    sound.play({ onEnd: second });
    await pass(players.startLatencyMs + 10);

    expect(await stale).toBeNull();
    expect(await sound.positionMs()).toBe(10);
    await pass(2000);
    expect(first).not.toHaveBeenCalled();
    expect(second).toHaveBeenCalledTimes(1);
  });

  test('loops until stopped, and then plays once', async () => {
    const sound = await loadSound(tone());
    const onEnd = jest.fn();
    sound.play({ loop: true, onEnd });
    await pass(5500);
    expect(players.all[0].isPlaying).toBe(true);

    sound.stop();
    sound.play();
    await pass(5500);
    expect(players.all[0].isPlaying).toBe(false);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('release frees the player and its file, for good', async () => {
    const sound = await loadSound(tone());
    const onEnd = jest.fn();
    sound.play({ onEnd });
    sound.release();
    sound.release();
    sound.play({ onEnd });
    sound.stop();
    await pass(2000);

    expect(await sound.positionMs()).toBeNull();
    expect(onEnd).not.toHaveBeenCalled();
    expect([players.all.length, disk.files.size]).toEqual([0, 0]);
  });

  test('removes what a killed app left, but not its own sounds', async () => {
    disk.files.set('/caches/sounds/0.wav', Buffer.from('left over'));
    disk.files.set('/caches/sounds/7.wav', Buffer.from('left over'));
    await Promise.all([loadSound(tone()), loadSound(tone())]);

    expect([players.all.length, disk.files.size]).toEqual([2, 2]);
  });

  test('a full disk or a bad file rejects and leaves nothing', async () => {
    await expect(loadSound(['AAAA'])).rejects.toMatchObject({
      code: 'cannotPlay',
    });
    disk.freeBytes = 0;
    await expect(loadSound(tone())).rejects.toMatchObject({ code: 'ENOSPC' });

    expect(disk.files.size).toBe(0);
  });
});
