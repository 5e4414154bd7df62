import { useCallback } from 'react';

import i18next from '../../Translations';
import { useToast } from '../toast';

/** @returns {() => void} Tells the player that a sound could not be played. */
export function useSoundFailure() {
  const toast = useToast();
  return useCallback(
    () => toast(i18next.t('session.trouble.playbackFailed')),
    [toast],
  );
}
