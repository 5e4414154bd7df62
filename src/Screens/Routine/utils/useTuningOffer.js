import { useState } from 'react';

import { remedyFor } from '../../../Model/Advice/remedyFor';
import { useAdviceOn } from '../../../State/Routine/queries';
import { useUpdateSettings } from '../../../State/settings';
import { describeAdvice } from '../../../Translations/describeAdvice';
import { useTexts } from '../../../Translations/useTexts';

/**
 * The props of a Dialog that offers to judge the player by the tuning that a
 * run shows them to follow; else null. It asks only once, so that it cannot nag.
 *
 * @param {Function} onAccepted Gets the run's exercise in that tuning.
 */
export function useTuningOffer(result, onAccepted) {
  const { t, format } = useTexts();
  const advice = useAdviceOn(result);
  const updateSettings = useUpdateSettings();
  const [isAnswered, setIsAnswered] = useState(false);
  // Just tuning belongs to an exercise with a drone, and not to the settings.
  if (
    isAnswered ||
    advice?.kind !== 'temperament' ||
    advice.tuning === 'just'
  ) {
    return null;
  }

  function accept() {
    setIsAnswered(true);
    updateSettings({ tuning: advice.tuning });
    onAccepted(remedyFor(advice).exercise);
  }

  const { headline, detail } = describeAdvice(advice, t, format);
  return {
    title: headline,
    message: detail,
    actions: [{ label: t('advice.actions.tuning'), onPress: accept }],
    onClose: () => setIsAnswered(true),
  };
}
