import {
  beatAt,
  carriedOverMs,
  metronomeWav,
} from '../../Model/Sound/metronomeWav';
import { SETTLE_MS, startLoading } from './startLoading';

// Often enough for a light to seem to come with its click.
const POLL_MS = 30;
// On iOS a call stops a sound with no event. Android's gap at a loop is shorter.
const SILENCED_AFTER_MS = 900;

/**
 * The metronome's sound, which is loaded ahead so that `start` is heard at once.
 * When a value changes, the old sound goes on until the new one has loaded, and
 * that takes over at the same place in the bar.
 *
 * @param {(beat: ?number) => void} events.onBeat The beat being heard, if any.
 * @param {() => void} events.onSilenced The system has stopped the sound.
 * @param {() => void} events.onFailure A sound could not be loaded.
 */
export function createMetronome({ onBeat, onSilenced, onFailure }) {
  let wanted = null;
  let settling = null;
  let loading = null;
  // The loaded `{values, sound}`, which may lag behind those wanted.
  let current = null;
  let polling = null;

  function cancelLoading() {
    clearTimeout(settling);
    loading?.discard();
    settling = loading = null;
  }

  function replaceCurrent(next) {
    current?.sound.release();
    current = next;
  }

  async function load(values) {
    const started = startLoading(metronomeWav(values));
    loading = started;
    const sound = await started.loaded.catch(function giveUpUntilStarted() {
      cancelLoading();
      replaceCurrent(null);
      onFailure();
    });
    const oldMs = await current?.sound.positionMs();
    if (sound && loading === started) {
      settling = loading = null;
      if (polling) {
        const fromMs = oldMs ? carriedOverMs(oldMs, current.values, values) : 0;
        sound.play({ loop: true, fromMs });
      }
      replaceCurrent({ values, sound });
    }
  }

  function change(values) {
    wanted = values;
    cancelLoading();
    settling = setTimeout(load, SETTLE_MS, values);
    if (!polling) {
      replaceCurrent(null);
    }
  }

  function stop() {
    clearInterval(polling);
    polling = null;
    current?.sound.stop();
    onBeat(null);
  }

  /** @param {number} delayMs How long after its position a click is heard. */
  function start(delayMs) {
    let stillMs = -Infinity;

    async function poll() {
      const polled = current;
      const ms = await polled?.sound.positionMs();
      if (!polling || polled !== current) {
        return;
      }
      stillMs = ms ? 0 : stillMs + POLL_MS;
      if (ms) {
        onBeat(beatAt(ms - delayMs, polled.values));
      } else if (stillMs > SILENCED_AFTER_MS) {
        onSilenced();
      }
    }

    stop();
    polling = setInterval(poll, POLL_MS);
    current?.sound.play({ loop: true });
    if (!current && !settling) {
      change(wanted);
    }
  }

  function close() {
    stop();
    cancelLoading();
    replaceCurrent(null);
  }

  return { change, start, stop, close };
}
