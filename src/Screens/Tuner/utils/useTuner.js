import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { onForeground } from '../../../Device/appState';
import { createPitchTracker } from '../../../Model/Pitch/createPitchTracker';
import { listen } from '../../../State/Microphone/listen';
import { useMeter } from '../../../State/Microphone/useMeter';
import { useSetting } from '../../../State/settings';
import { createSteadier } from './createSteadier';

/**
 * Listens while the tuner is in view and the microphone is allowed.
 * @returns the needle's `meter`, and the `trouble` that stopped it, if any
 */
export function useTuner({ status, recheck }) {
  const instrument = useSetting('instrument');
  const referenceHz = useSetting('referenceHz');
  const isFocused = useIsFocused();
  const meter = useMeter('tuner');
  const [trouble, setTrouble] = useState(null);
  const shouldListen = isFocused && status === 'granted' && !trouble;

  // In a ref, so that a new reference doesn't reopen the microphone.
  const steady = useRef(null);
  useEffect(
    function followReference() {
      steady.current = createSteadier(referenceHz);
    },
    [referenceHz, shouldListen],
  );

  useEffect(
    function listenInView() {
      if (!shouldListen) {
        return undefined;
      }
      let tracker = null;
      const close = listen({
        onOpen(sampleRate) {
          tracker = createPitchTracker({
            sampleRate,
            instrument,
            onReading: (reading) =>
              meter.show(reading, steady.current(reading)),
          });
        },
        onChunk: (samples) => tracker.push(samples),
        onTrouble(reason) {
          setTrouble(reason);
          recheck();
        },
      });
      return function release() {
        close();
        meter.clear();
      };
    },
    [shouldListen, instrument, meter, recheck],
  );

  useEffect(
    function tryAgainOnReturn() {
      setTrouble(null);
      return onForeground(() => setTrouble(null));
    },
    [isFocused, status],
  );

  return {
    meter,
    trouble: trouble === 'background' ? null : trouble,
    retry: () => setTrouble(null),
  };
}
