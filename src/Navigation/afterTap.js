import { useDeferredValue } from 'react';

// These have no header to answer with, or nothing to draw until their data comes.
// Scale setup is whole sooner without a frame for its header alone.
const AT_ONCE = new Set([
  'Tabs',
  'Session',
  'Routine',
  'SessionResult',
  'PracticeHome',
  'Path',
  'Pieces',
  'PieceSetup',
  'ScaleSetup',
  'Progress',
]);

function AfterTap({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

/**
 * A `screenLayout` that answers a tap at once with the new header, and renders
 * the screen under it in slices that leave room for frames.
 */
export function afterTap({ route, children }) {
  return AT_ONCE.has(route.name) ? children : <AfterTap>{children}</AfterTap>;
}
