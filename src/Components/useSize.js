import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Measures the view that is given `onLayout`. If it is given `ref` too, its
 * content is in the first frame, which is later by that much.
 * @returns `{size, onLayout, ref}`, with the size in points, null until measured
 */
export function useSize() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);

  const keep = useCallback(function keepSize({ width, height }) {
    // A browser reports no size for a screen that is covered by another.
    if (width > 0 && height > 0) {
      setSize((old) =>
        old?.width === width && old.height === height ? old : { width, height },
      );
    }
  }, []);

  useLayoutEffect(
    function measureBeforePaint() {
      const view = ref.current;
      keep({ width: view?.offsetWidth, height: view?.offsetHeight });
    },
    [keep],
  );

  return { size, ref, onLayout: (event) => keep(event.nativeEvent.layout) };
}
