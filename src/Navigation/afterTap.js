import { useDeferredValue } from 'react';

function AfterTap({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

/**
 * A `screenLayout` that answers a tap at once with the new header, and renders
 * the screen under it in slices that leave room for frames.
 */
export function afterTap({ children }) {
  return <AfterTap>{children}</AfterTap>;
}

/**
 * The layout of a screen that has no header to answer with, or that must ask for
 * its data before it has anything to draw.
 */
export function atOnce({ children }) {
  return children;
}
