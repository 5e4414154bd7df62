import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { currentOutput } from '../../Device/microphone';
import { useSetting, useUpdateSettings } from '../settings';

// Headphones are only reported while the microphone is open, so this polls.
const CHECK_EVERY_MS = 1000;

/** @returns {(delays: object) => void} Keeps delays, by kind of output. */
export function useKeepDelays() {
  const updateSettings = useUpdateSettings();
  return useCallback(
    (delays) =>
      updateSettings(({ audioDelays }) => ({
        audioDelays: { ...audioDelays, ...delays },
      })),
    [updateSettings],
  );
}

/**
 * @returns {{output?: Output, keptMs?: number}} Where the app's sound goes now,
 *   once that is known, and the delay that is kept for it, if any.
 */
export function useOutputDelay() {
  const delays = useSetting('audioDelays');
  const { data: output } = useQuery({
    queryKey: ['output'],
    queryFn: currentOutput,
    enabled: useIsFocused(),
    refetchInterval: CHECK_EVERY_MS,
    staleTime: 0,
  });
  return { output, keptMs: delays[output?.kind] };
}
