import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../../Components/Icon';
import Label from '../../../../Components/Label';
import Needle from '../../../../Components/Needle';
import { isOpening } from '../../../../State/Session/createSession';
import { useTexts } from '../../../../Translations/useTexts';
import { SessionContext } from '../../utils/sessionContext';
import PausedNotice from '../PausedNotice';

const ICONS = { tone: 'volume-high', byEar: 'ear-outline' };

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flex: 1,
    gap: 4,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});

function whyNoNeedle({ plan, isTonePlaying }) {
  if (isTonePlaying) {
    return 'tone';
  }
  return plan.exercise.params.byEar ? 'byEar' : null;
}

/** Stays true once stopped, or the needle would flash up before the result. */
function useIsPaused(phase) {
  const [wasPaused, setWasPaused] = useState(false);
  const isPaused = phase === 'paused' || (phase === 'ended' && wasPaused);
  if (isPaused !== wasPaused) {
    setWasPaused(isPaused);
  }
  return isPaused;
}

/** The needle, or the reason why there is none. */
export default function Meter() {
  const session = useContext(SessionContext);
  const { t } = useTexts();
  const { phase, meter, toleranceCents } = session;
  const reason = whyNoNeedle(session);
  const isPaused = useIsPaused(phase);

  if (isPaused) {
    return <PausedNotice session={session} />;
  }
  if (!reason) {
    return (
      <Needle
        meter={meter}
        toleranceCents={toleranceCents}
        isOpening={isOpening(phase)}
      />
    );
  }
  return (
    <View accessible style={styles.notice}>
      <Icon name={ICONS[reason]} color="muted" size={36} />
      <Label centered maxFontSizeMultiplier={1.3}>
        {t(`session.noNeedle.${reason}`)}
      </Label>
    </View>
  );
}
