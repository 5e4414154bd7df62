import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { onForeground } from '../../Device/appState';
import { createPitchTracker } from '../../Model/Pitch/createPitchTracker';
import { listen } from '../Microphone/listen';

/**
 * Reads the pitch while the screen is in view and the microphone is allowed.
 * @param {(reading: object) => void} onReading See `createPitchTracker`. Its
 *   time starts again whenever `isListening` turns true.
 * @returns `isListening`, the `trouble` that stopped it, if any, and `retry`
 */
export function useReadings({ status, recheck }, instrument, onReading) {
  const isFocused = useIsFocused();
  const [trouble, setTrouble] = useState(null);
  const isListening = isFocused && status === 'granted' && !trouble;
  const read = useEffectEvent(onReading);

  useEffect(
    function listenInView() {
      if (!isListening) {
        return undefined;
      }
      let tracker = null;
      return listen({
        onOpen(sampleRate) {
          tracker = createPitchTracker({
            sampleRate,
            instrument,
            onReading: (reading) => read(reading),
          });
        },
        onChunk: (samples) => tracker.push(samples),
        onTrouble(reason) {
          setTrouble(reason);
          recheck();
        },
      });
    },
    [isListening, instrument, recheck],
  );

  useEffect(
    function tryAgainOnReturn() {
      setTrouble(null);
      return onForeground(() => setTrouble(null));
    },
    [isFocused, status],
  );

  return {
    isListening,
    trouble: trouble === 'background' ? null : trouble,
    retry: () => setTrouble(null),
  };
}
