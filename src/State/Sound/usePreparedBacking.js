import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSetting } from '../settings';
import { prepareBacking } from './backingCache';

/** Renders a plan's backing, if it has one, while the screen is in view. */
export function usePreparedBacking(plan) {
  const referenceHz = useSetting('referenceHz');
  useFocusEffect(
    useCallback(
      () => (plan ? prepareBacking(plan, referenceHz) : undefined),
      [plan, referenceHz],
    ),
  );
}
