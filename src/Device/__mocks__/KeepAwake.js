import { useEffect } from 'react';

import { fakeSystem } from '../testing/fakeSystem';

export default function KeepAwake() {
  useEffect(function countWhileMounted() {
    fakeSystem.keepAwakeCount += 1;
    return () => {
      fakeSystem.keepAwakeCount -= 1;
    };
  }, []);
  return null;
}
