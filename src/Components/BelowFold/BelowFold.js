import { startTransition, useEffect, useState } from 'react';

/** Draws what lies under a screen's first screenful after that is shown. */
export default function BelowFold({ children }) {
  const [isShown, setIsShown] = useState(false);
  // Not `useDeferredValue`, which doesn't wait inside a deferred render.
  useEffect(function showNext() {
    startTransition(() => setIsShown(true));
  }, []);
  return isShown && children;
}
