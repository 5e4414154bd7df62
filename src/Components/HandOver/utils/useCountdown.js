import { useEffect, useEffectEvent, useState } from 'react';

import { onBackground } from '../../../Device/appState';
import { HAND_OVER_SECONDS } from '../../../Model/Routine/dayItems';

// After a pause the card has been read, and only the bow is to be lifted.
const AFTER_PAUSE_SECONDS = 3;

/**
 * Counts the seconds to the next exercise. Leaving the app pauses it.
 * @param {boolean} options.isReady At zero it waits for this to be true.
 */
export function useCountdown({ startsPaused, isReady, onZero }) {
  const [seconds, setSeconds] = useState(HAND_OVER_SECONDS);
  const [isPaused, setIsPaused] = useState(startsPaused);
  const goOn = useEffectEvent(onZero);
  const isDue = seconds === 0 && isReady && !isPaused;

  useEffect(function pauseOnLeaving() {
    return onBackground(() => setIsPaused(true));
  }, []);

  useEffect(
    function tick() {
      if (!isPaused) {
        const lower = () => setSeconds((left) => Math.max(0, left - 1));
        const timer = setInterval(lower, 1000);
        return () => clearInterval(timer);
      }
    },
    [isPaused],
  );

  useEffect(
    function goOnAtZero() {
      if (isDue) {
        goOn();
      }
    },
    [isDue],
  );

  return {
    seconds,
    isPaused,
    pause: () => setIsPaused(true),
    resume() {
      setSeconds(AFTER_PAUSE_SECONDS);
      setIsPaused(false);
    },
  };
}
