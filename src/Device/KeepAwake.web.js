import { useEffect } from 'react';

import { onForeground } from './appState';

/** See KeepAwake.js. Does nothing in a browser that refuses the wake lock. */
export default function KeepAwake() {
  useEffect(function holdWakeLock() {
    let lock;
    function request() {
      lock = navigator.wakeLock?.request('screen').catch(() => null);
    }
    request();
    // The browser drops the lock whenever the page is hidden.
    const unsubscribe = onForeground(request);
    return function releaseWakeLock() {
      unsubscribe();
      lock?.then((held) => held?.release());
    };
  }, []);
  return null;
}
