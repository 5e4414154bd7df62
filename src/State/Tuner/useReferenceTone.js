import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { onBackground } from '../../Device/appState';
import { useTonePlayer } from '../Sound/useTonePlayer';

// Time enough to put the phone down and bow the string against it.
const TONE_MS = 3000;
// After its end, the tone is still on its way from a wireless speaker, and
// rings in the room.
const ECHO_MS = 700;

/**
 * The tuner's own tone, which falls silent when the screen is left.
 * @returns `play(hz)`, `isSounding`, and `isIn(reading)`, which must be given
 *   every reading and tells whether the tone or its echo may be in it
 */
export function useReferenceTone() {
  const { playHz, stop } = useTonePlayer();
  const [isSounding, setIsSounding] = useState(false);
  // Readings come between renders, so they go by this and not by the state.
  const tone = useRef({ turn: 0, isOn: false, heardAtMs: -Infinity }).current;

  const setIsOn = useCallback(
    (isOn) => {
      tone.isOn = isOn;
      setIsSounding(isOn);
    },
    [tone],
  );

  useFocusEffect(
    useCallback(
      function stopOnLeaving() {
        function silence() {
          stop();
          setIsOn(false);
          tone.heardAtMs = -Infinity;
        }
        const unsubscribe = onBackground(silence);
        return () => {
          unsubscribe();
          silence();
        };
      },
      [setIsOn, stop, tone],
    ),
  );

  async function play(hz) {
    const turn = ++tone.turn;
    setIsOn(true);
    const onEnd = () => setIsOn(false);
    const lengthMs = await playHz(hz, { noteMs: TONE_MS, onEnd });
    if (lengthMs === null && turn === tone.turn) {
      setIsOn(false);
    }
  }

  function isIn({ atMs }) {
    if (tone.isOn) {
      tone.heardAtMs = atMs;
    }
    return Math.abs(atMs - tone.heardAtMs) < ECHO_MS;
  }

  return { play, isSounding, isIn };
}
