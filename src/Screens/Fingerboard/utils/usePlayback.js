import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { onBackground } from '../../../Device/appState';
import { useTonePlayer } from '../../../State/Sound/useTonePlayer';

/**
 * Sounds one note or a melody, and falls silent when the screen is left.
 *
 * @param {(note: object) => number} centsOf From `targetPitches`.
 * @returns {object} `playNote(note)`, `playMelody(notes)`, `stop()`, and
 *   `sounding`: the index of the melody's note that is heard, or null.
 */
export function usePlayback(centsOf) {
  const { playMidi, stop: silence } = useTonePlayer();
  const [sounding, setSounding] = useState(null);
  // The timers of the melody that is playing; a new list for each start.
  const timers = useRef([]);

  const stop = useCallback(() => {
    timers.current.forEach(clearTimeout);
    timers.current = [];
    setSounding(null);
    silence();
  }, [silence]);

  useFocusEffect(
    useCallback(
      function stopOnLeaving() {
        const unsubscribe = onBackground(stop);
        return () => {
          unsubscribe();
          stop();
        };
      },
      [stop],
    ),
  );

  function playNote(note) {
    stop();
    playMidi(centsOf(note) / 100);
  }

  async function playMelody(notes) {
    stop();
    setSounding(0);
    const mine = timers.current;
    const lengthMs = await playMidi(
      notes.map((note) => centsOf(note) / 100),
      { noteMs: notes.map(({ durationMs }) => durationMs) },
    );
    if (timers.current !== mine) {
      return;
    }
    if (lengthMs === null) {
      stop();
      return;
    }
    let endMs = 0;
    notes.forEach(({ durationMs }, index) => {
      endMs += durationMs;
      const next = index + 1 < notes.length ? index + 1 : null;
      mine.push(setTimeout(() => setSounding(next), endMs));
    });
  }

  return { sounding, playNote, playMelody, stop };
}
