import { useEffect, useMemo } from 'react';

import { midiToHz } from '../../Model/Music/frequency';
import { TONE_MS, toneWav } from '../../Model/Sound/toneWav';
import { useSetting } from '../settings';
import { startLoading } from './startLoading';
import { useSoundFailure } from './useSoundFailure';

function createTonePlayer(onFailure) {
  let current = null;

  function stop() {
    current?.discard();
    current = null;
  }

  async function playHz(hz, { noteMs = TONE_MS, onEnd } = {}) {
    stop();
    const wav = toneWav({ hz, durationMs: noteMs });
    const loading = startLoading(wav);
    current = loading;
    const sound = await loading.loaded.catch(onFailure);
    if (!sound || current !== loading) {
      return null;
    }
    sound.play({
      onEnd() {
        stop();
        onEnd?.();
      },
    });
    return wav.durationMs;
  }

  return { playHz, stop };
}

/**
 * Plays reference tones, one sound at a time.
 *
 * `playHz` and `playMidi` take a pitch, or a list to play in turn, and
 * optionally `{noteMs, onEnd}`, where `noteMs` may be a list too. They resolve
 * as playback starts, to its length in ms, or to null if it was replaced or
 * failed.
 */
export function useTonePlayer() {
  const referenceHz = useSetting('referenceHz');
  const showFailure = useSoundFailure();
  const player = useMemo(() => createTonePlayer(showFailure), [showFailure]);

  useEffect(
    function stopOnLeaving() {
      return player.stop;
    },
    [player],
  );

  return useMemo(() => {
    function playMidi(midi, options) {
      const hz = [midi].flat().map((each) => midiToHz(each, referenceHz));
      return player.playHz(hz, options);
    }
    return { ...player, playMidi };
  }, [player, referenceHz]);
}
