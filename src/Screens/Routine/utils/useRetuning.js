import { useEffect, useRef } from 'react';

import { withHeldString } from '../../../Model/Tuner/todaysTuning';
import { useAdviceOn } from '../../../State/Routine/queries';
import { useUpdateSettings } from '../../../State/settings';

/**
 * Takes the tick off a string that a run shows to have slipped, which brings
 * the day's check of the strings back. Only once, so that it cannot nag.
 */
export function useRetuning(result) {
  const advice = useAdviceOn(result);
  const updateSettings = useUpdateSettings();
  const hasAsked = useRef(false);

  useEffect(
    function untickStrings() {
      if (advice?.kind === 'tuning' && !hasAsked.current) {
        hasAsked.current = true;
        for (const { string } of advice.strings) {
          updateSettings((settings) => ({
            choices: withHeldString(settings, { string, cents: null }),
          }));
        }
      }
    },
    [advice, updateSettings],
  );
}
