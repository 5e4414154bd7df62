import { useState } from 'react';

import HandOver from '../../Components/HandOver';
import { wasPlayedThrough } from '../../Model/Routine/grades';
import { wasHeard } from '../../Model/Statistics/sessionRules';
import { useTexts } from '../../Translations/useTexts';
import ExerciseSession from './Components/ExerciseSession';

/**
 * Plays `route.params.exercise`, then opens its result. With `repeats` it plays
 * it again and again, until the player stops or ends it.
 */
export default function Session({ navigation, route }) {
  const { t } = useTexts();
  const { exercise, repeats } = route.params;
  const [between, setBetween] = useState(null);
  const [lastSaved, setLastSaved] = useState(null);

  function showResult({ sessionId, result }) {
    navigation.replace('SessionResult', sessionId ? { sessionId } : { result });
  }

  function finish(outcome) {
    const { sessionId, result } = outcome;
    if (repeats && sessionId && wasPlayedThrough(result)) {
      setLastSaved(outcome);
      setBetween(result);
    } else if (repeats && !wasHeard(result)) {
      setBetween(result);
    } else {
      showResult(outcome);
    }
  }

  return between ? (
    <HandOver
      result={between}
      next={{ exercise, reason: t('routine.again.plain') }}
      onGo={() => setBetween(null)}
      onEnd={() => (lastSaved ? showResult(lastSaved) : navigation.goBack())}
    />
  ) : (
    <ExerciseSession
      exercise={exercise}
      isHandsFree={repeats}
      onFinish={finish}
    />
  );
}
