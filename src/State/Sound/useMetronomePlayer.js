import { useCallback, useEffect, useState } from 'react';

import { onBackground } from '../../Device/appState';
import { metronomeWav } from '../../Model/Sound/metronomeWav';
import { SETTLE_MS, startLoading } from './startLoading';
import { useSoundFailure } from './useSoundFailure';

const CHECK_EVERY_MS = 500;
// One check may fall into the gap that Android leaves where it loops.
const STILL_CHECKS_UNTIL_SILENCED = 2;

/** On iOS a call stops a sound with no event, so this polls. Returns `stop`. */
function onSilenced(sound, listener) {
  let hasMoved = false;
  let stillChecks = 0;
  const timer = setInterval(async () => {
    const isMoving = (await sound.positionMs()) !== null;
    hasMoved ||= isMoving;
    stillChecks = isMoving ? 0 : stillChecks + 1;
    if (hasMoved && stillChecks === STILL_CHECKS_UNTIL_SILENCED) {
      listener();
    }
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/**
 * The metronome's sound. It is loaded ahead, so that `start` is heard at once,
 * and again whenever a value changes.
 *
 * @returns {{isPlaying: boolean, start: () => void, stop: () => void}}
 */
export function useMetronomePlayer({ bpm, beatsPerBar, accent, subdivision }) {
  const showFailure = useSoundFailure();
  const [isPlaying, setIsPlaying] = useState(false);
  const [sound, setSound] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const stop = useCallback(() => setIsPlaying(false), []);
  const start = useCallback(() => {
    setHasFailed(false);
    setIsPlaying(true);
  }, []);

  useEffect(
    function loadAhead() {
      if (hasFailed) {
        return undefined;
      }
      let loading = null;
      const timer = setTimeout(() => {
        const wav = metronomeWav({ bpm, beatsPerBar, accent, subdivision });
        loading = startLoading(wav);
        loading.loaded.then(
          (loaded) => loaded && setSound(loaded),
          function giveUpUntilStarted() {
            setHasFailed(true);
            stop();
            showFailure();
          },
        );
      }, SETTLE_MS);
      return () => {
        clearTimeout(timer);
        loading?.discard();
        setSound(null);
      };
    },
    [bpm, beatsPerBar, accent, subdivision, hasFailed, stop, showFailure],
  );

  useEffect(
    function playWhileStarted() {
      if (!isPlaying || !sound) {
        return undefined;
      }
      sound.play({ loop: true });
      const stopWatching = onSilenced(sound, stop);
      return () => {
        stopWatching();
        sound.stop();
      };
    },
    [isPlaying, sound, stop],
  );

  useEffect(
    function stopInBackground() {
      return onBackground(stop);
    },
    [stop],
  );

  return { isPlaying, start, stop };
}
