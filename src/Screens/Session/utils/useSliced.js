import { startTransition, useEffect, useRef, useState } from 'react';

// Each new read-out makes React begin a sliced render again, so a slow phone
// might never finish one.
export const LONGEST_LAG_MS = 100;

/**
 * As `useDeferredValue`, with a deadline. What depends on the answer is drawn
 * in slices, between frames and chunks of sound, or in one go if that lags.
 */
export function useSliced(value) {
  const [shown, setShown] = useState(value);
  const latest = useRef(value);
  const isBehind = shown !== value;

  useEffect(
    function drawInSlices() {
      latest.current = value;
      startTransition(() => setShown(value));
    },
    [value],
  );

  useEffect(
    function catchUp() {
      if (!isBehind) {
        return undefined;
      }
      const timer = setInterval(() => setShown(latest.current), LONGEST_LAG_MS);
      return () => clearInterval(timer);
    },
    [isBehind],
  );

  return shown;
}
