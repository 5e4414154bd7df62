import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import AdviceCard from '../../../../Components/AdviceCard';
import Button from '../../../../Components/Button';
import { isPraise } from '../../../../Model/Advice/adviceFor';
import { remedyFor } from '../../../../Model/Advice/remedyFor';
import { useBarOf } from '../../../../State/Session/useBarOf';
import { useUpdateSettings } from '../../../../State/settings';
import { describeAdvice } from '../../../../Translations/describeAdvice';
import { useTexts } from '../../../../Translations/useTexts';

const BUTTONS = {
  drill: { icon: 'play', text: 'advice.practise' },
  slower: { icon: 'play', text: 'advice.actions.slower' },
  waiting: { icon: 'play', text: 'advice.actions.waiting' },
  again: { icon: 'play', text: 'advice.actions.again' },
  tuning: { icon: 'play', text: 'advice.actions.tuning' },
  tune: { icon: 'speedometer-outline', text: 'advice.openTuner' },
  delay: { icon: 'timer-outline', text: 'advice.actions.delay' },
};

function lookOf(advice) {
  if (isPraise(advice)) {
    return { icon: 'checkmark-circle', color: 'inTune' };
  }
  return {
    icon: advice.kind === 'unheard' ? 'mic-off-outline' : 'bulb-outline',
  };
}

/** The one thing to learn from a session, and the button that works on it. */
export default function Advice({ advice, isPieceGone, onPlay }) {
  const { t, format } = useTexts();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const bar = useBarOf(advice.source, advice.note);
  const { headline, detail } = describeAdvice({ ...advice, bar }, t, format);
  const { action, exercise } = useMemo(() => remedyFor(advice), [advice]);
  const needsPiece = action !== 'delay' && Boolean(exercise?.params.pieceId);

  function act() {
    if (action === 'tune') {
      navigation.popTo('Tabs', { screen: 'TunerTab' });
    } else if (action === 'delay') {
      navigation.navigate('AudioDelay');
    } else {
      // Just tuning is only found under a drone, which proposes it by itself.
      if (action === 'tuning' && advice.tuning !== 'just') {
        updateSettings({ tuning: advice.tuning });
      }
      onPlay(exercise);
    }
  }

  return (
    <AdviceCard {...lookOf(advice)} title={headline} message={detail}>
      {action && !(isPieceGone && needsPiece) && (
        <Button
          icon={BUTTONS[action].icon}
          label={t(BUTTONS[action].text)}
          onPress={act}
        />
      )}
    </AdviceCard>
  );
}
