import { useCallback, useState } from 'react';

/** @returns {[size, onLayout]} A view's size in points, null until measured. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A browser reports no size for a screen that is covered by another.
    if (width > 0 && height > 0) {
      setSize((old) =>
        old?.width === width && old.height === height ? old : { width, height },
      );
    }
  }, []);
  return [size, onLayout];
}
