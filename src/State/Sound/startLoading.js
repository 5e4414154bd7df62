import { loadSound } from '../../Device/speaker';

/** Settings are often changed in quick steps; only the last is worth a sound. */
export const SETTLE_MS = 150;

/**
 * Loads a sound that may turn out not to be wanted.
 *
 * @param {Wav} wav
 * @returns {{loaded: Promise<object | null>, discard: () => void}} `discard`
 *   stops the rendering, or releases the sound if it has loaded. `loaded`
 *   resolves to null if that came first.
 */
export function startLoading(wav) {
  let isDiscarded = false;
  let sound = null;

  function* whileWanted() {
    for (const part of wav) {
      if (isDiscarded) {
        throw new Error('The sound is no longer wanted.');
      }
      yield part;
    }
  }

  function discard() {
    isDiscarded = true;
    sound?.release();
    sound = null;
  }

  async function load() {
    try {
      sound = await loadSound(whileWanted());
    } catch (error) {
      if (!isDiscarded) {
        throw error;
      }
    }
    if (isDiscarded) {
      discard();
    }
    return sound;
  }

  return { loaded: load(), discard };
}
