import { useEffect, useState } from 'react';

const COUNTS = [0, 1, Infinity];

/**
 * How many of the form's groups to render: none in the frame that answers the
 * tap, then the first, which fills a small screen, and then all of them.
 */
export function useGroupCount() {
  const [stage, setStage] = useState(0);
  useEffect(
    function advance() {
      if (stage < COUNTS.length - 1) {
        const frame = requestAnimationFrame(() => setStage(stage + 1));
        return () => cancelAnimationFrame(frame);
      }
    },
    [stage],
  );
  return COUNTS[stage];
}
