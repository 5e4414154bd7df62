import { useEffect, useRef } from 'react';

import { withHeldString } from '../../../Model/Tuner/todaysTuning';
import { useAdviceOn } from '../../../State/Routine/queries';
import { useRoutineChoices } from '../../../State/Routine/useRoutineChoices';
import { useUpdateSettings } from '../../../State/settings';

/**
 * Takes the tick off a string that a run shows to have slipped, which brings
 * the day's check of the strings back, even if it was skipped. Only once, so
 * that it cannot nag.
 */
export function useRetuning(result, day) {
  const advice = useAdviceOn(result);
  const updateSettings = useUpdateSettings();
  const { unskip } = useRoutineChoices(day);
  const hasAsked = useRef(false);

  useEffect(
    function untickStrings() {
      if (advice?.kind === 'tuning' && !hasAsked.current) {
        hasAsked.current = true;
        unskip('strings');
        for (const { string } of advice.strings) {
          updateSettings((settings) => ({
            choices: withHeldString(settings, { string, cents: null }),
          }));
        }
      }
    },
    [advice, unskip, updateSettings],
  );
}
