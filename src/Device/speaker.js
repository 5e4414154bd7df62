import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Sound from 'react-native-sound';

import { holdAudioSession } from './Audio/audioSession';
import { joinParts } from './Audio/joinParts';
import { deviceError } from './deviceError';

const FOLDER = `${CachesDirectoryPath}/sounds`;
const LOOP_FOREVER = -1;

/** How long to make a steady sound. Android leaves a gap where it loops. */
export const LOOP_MS = 10 * 60 * 1000;

let leftoversRemoved = null;
let fileCount = 0;

// `unlink` rejects a missing file, and the system may empty the cache.
function remove(path) {
  return unlink(path).catch(() => {});
}

async function writeWav(path, wav) {
  // A killed app leaves its files behind.
  leftoversRemoved ??= remove(FOLDER);
  await leftoversRemoved;
  await mkdir(FOLDER);
  for (const part of joinParts(wav)) {
    await appendFile(path, part, 'base64');
  }
}

function openPlayer(path) {
  return new Promise((resolve, reject) => {
    // The base path must be '': a callback in its place joins the path.
    const player = new Sound(path, '', (error) =>
      error
        ? reject(deviceError('cannotPlay', error.message))
        : resolve(player),
    );
  });
}

function controlsFor(player, path) {
  let playback = null;

  function endPlayback() {
    playback?.releaseSession();
    playback = null;
  }

  function stop() {
    if (playback) {
      endPlayback();
      player.stop();
    }
  }

  function play({ loop = false, fromMs = 0, onEnd } = {}) {
    // Android ignores `play` on a busy player.
    stop();
    if (!player.isLoaded()) {
      return;
    }
    const started = { releaseSession: holdAudioSession() };
    playback = started;
    player.setNumberOfLoops(loop ? LOOP_FOREVER : 0);
    if (fromMs > 0) {
      player.setCurrentTime(fromMs / 1000);
    }
    player.play(function finish() {
      if (playback === started) {
        endPlayback();
        onEnd?.();
      }
    });
  }

  async function positionMs() {
    const asked = playback;
    if (!asked) {
      return null;
    }
    const [seconds, isPlaying] = await new Promise((resolve) =>
      player.getCurrentTime((...answer) => resolve(answer)),
    );
    // Android says it is playing, at 0, while the output is still starting.
    const isMoving = playback === asked && isPlaying && seconds > 0;
    return isMoving ? seconds * 1000 : null;
  }

  function release() {
    if (player.isLoaded()) {
      endPlayback();
      player.release();
      remove(path);
    }
  }

  return { play, stop, positionMs, release };
}

/**
 * Readies a sound for playing. The caller must release it.
 *
 * `play({loop, fromMs, onEnd})` starts anew each time, and calls `onEnd` only
 * if the sound plays out. `positionMs()` resolves to null unless the
 * sound is moving. Nothing has an effect after `release()`.
 *
 * @param {Iterable<string>} wav The base64 parts of one WAV file.
 * @returns {Promise<{play, stop, positionMs, release}>}
 */
export async function loadSound(wav) {
  const path = `${FOLDER}/${fileCount++}.wav`;
  try {
    await writeWav(path, wav);
    return controlsFor(await openPlayer(path), path);
  } catch (error) {
    await remove(path);
    throw error;
  }
}
