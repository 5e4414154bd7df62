import { onBackground } from '../../Device/appState';
import { startMicrophone } from '../../Device/microphone';

// Checks are counted, not timed, so that a busy JavaScript thread, which holds
// up chunks and timers alike, doesn't pass for a dead microphone.
const CHECK_EVERY_MS = 500;
const EMPTY_CHECKS_UNTIL_LOST = 4;
// A Bluetooth headset can take seconds to open.
const CHECKS_TO_OPEN = 12;

const INTERRUPTIONS = {
  failed: 'microphoneLost',
  interrupted: 'interrupted',
  routeChanged: 'routeChanged',
  silenced: 'microphoneSilenced',
};

/**
 * Opens the microphone until it is closed or runs into trouble. Closing is
 * safe at any moment, even while it opens, and no callback follows it.
 * @param {Object} handlers
 * @param {(sampleRate: number, output: Output) => void} handlers.onOpen before
 *   the first chunk
 * @param {(samples: Int16Array) => void} handlers.onChunk
 * @param {(trouble: string) => void} handlers.onTrouble once, after closing,
 *   with a key of the `session.trouble` texts
 * @returns {() => void} closes the microphone
 */
export function listen({ onOpen, onChunk, onTrouble }) {
  let isClosed = false;
  let microphone = null;
  let emptyChecks = 0;
  const watchdog = setInterval(checkForChunks, CHECK_EVERY_MS);
  const stopWatchingApp = onBackground(() => fail('background'));

  function close() {
    if (!isClosed) {
      isClosed = true;
      stopWatchingApp();
      clearInterval(watchdog);
      microphone?.stop();
    }
  }

  function fail(trouble) {
    if (!isClosed) {
      close();
      onTrouble(trouble);
    }
  }

  function checkForChunks() {
    emptyChecks += 1;
    if (microphone && emptyChecks > EMPTY_CHECKS_UNTIL_LOST) {
      fail('microphoneLost');
    } else if (emptyChecks > CHECKS_TO_OPEN) {
      fail('microphoneFailed');
    }
  }

  function passOn(samples) {
    if (microphone && !isClosed) {
      emptyChecks = 0;
      onChunk(samples);
    }
  }

  function adopt(opened) {
    if (isClosed) {
      opened.stop();
      return;
    }
    microphone = opened;
    emptyChecks = 0;
    onOpen(opened.sampleRate, opened.output);
  }

  startMicrophone({
    onChunk: passOn,
    onInterrupted: (reason) => fail(INTERRUPTIONS[reason]),
  }).then(adopt, (error) =>
    fail(error.code === 'permission' ? 'permission' : 'microphoneFailed'),
  );

  return close;
}
