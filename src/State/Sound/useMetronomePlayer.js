import { useEffect, useMemo, useState } from 'react';

import { onBackground } from '../../Device/appState';
import { createMetronome } from './createMetronome';
import { useOutputDelay } from './useOutputDelay';
import { useSoundFailure } from './useSoundFailure';

/**
 * Plays `createMetronome`'s sound with these values.
 *
 * @returns {{isPlaying: boolean, beat: ?number, start, stop}} `beat` counts from
 *   0 in the bar.
 */
export function useMetronomePlayer({ bpm, beatsPerBar, accent, subdivision }) {
  const showFailure = useSoundFailure();
  const { output, keptMs } = useOutputDelay();
  const [isPlaying, setIsPlaying] = useState(false);
  const [beat, setBeat] = useState(null);

  const metronome = useMemo(() => {
    function halt() {
      created.stop();
      setIsPlaying(false);
    }
    const created = createMetronome({
      onBeat: setBeat,
      onSilenced: halt,
      onFailure() {
        halt();
        showFailure();
      },
    });
    return { ...created, stop: halt };
  }, [showFailure]);

  function start() {
    metronome.start(keptMs ?? output?.latencyMs ?? 0);
    setIsPlaying(true);
  }

  useEffect(
    function loadAhead() {
      metronome.change({ bpm, beatsPerBar, accent, subdivision });
    },
    [metronome, bpm, beatsPerBar, accent, subdivision],
  );

  useEffect(
    function stopInBackground() {
      const stopWatching = onBackground(metronome.stop);
      return () => {
        stopWatching();
        metronome.close();
      };
    },
    [metronome],
  );

  return { isPlaying, beat, start, stop: metronome.stop };
}
