import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import { useTexts } from '../../../../Translations/useTexts';
import { SessionContext } from '../../utils/sessionContext';
import { useScreenShape } from '../../utils/useScreenShape';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stop: { flexGrow: 1, flexShrink: 1, minWidth: 60 },
  main: { flexBasis: '55%', flexGrow: 2, flexShrink: 1 },
});

const Buttons = memo(function Buttons({ isPaused, isEnded, controls, onSkip }) {
  const { t } = useTexts();
  const { isSideways, hasLargeText } = useScreenShape();
  const iconOnly = isSideways || hasLargeText;
  const leave = onSkip
    ? {
        icon: iconOnly && 'play-forward',
        label: t('routine.skipExercise'),
        onPress: onSkip,
      }
    : { icon: 'stop', label: t('common.stop'), onPress: controls.stop };
  return (
    <View style={styles.row}>
      <Button
        {...leave}
        iconOnly={iconOnly}
        disabled={isEnded}
        style={styles.stop}
      />
      <Button
        kind="main"
        iconOnly={isSideways && hasLargeText}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'session.resume' : 'session.pause')}
        disabled={isEnded}
        style={styles.main}
        onPress={isPaused ? controls.play : controls.pause}
      />
    </View>
  );
});

/** Stop, or Skip exercise if there is an `onSkip`, and Pause or Resume. */
export default function Transport({ onSkip }) {
  const { phase, controls } = useContext(SessionContext);
  return (
    <Buttons
      isPaused={phase === 'paused'}
      isEnded={phase === 'ended'}
      controls={controls}
      onSkip={onSkip}
    />
  );
}
