import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import { useTexts } from '../../../../Translations/useTexts';
import { useScreenShape } from '../../utils/useScreenShape';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stop: { flexGrow: 1, flexShrink: 1, minWidth: 60 },
  main: { flexBasis: '55%', flexGrow: 2, flexShrink: 1 },
});

/** Stop, or Skip exercise if there is an `onSkip`, and Pause or Resume. */
function Transport({ phase, controls, onSkip }) {
  const { t } = useTexts();
  const { isSideways, hasLargeText } = useScreenShape();
  const isPaused = phase === 'paused';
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
        disabled={phase === 'ended'}
        style={styles.stop}
      />
      <Button
        kind="main"
        iconOnly={isSideways && hasLargeText}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'session.resume' : 'session.pause')}
        disabled={phase === 'ended'}
        style={styles.main}
        onPress={isPaused ? controls.play : controls.pause}
      />
    </View>
  );
}

export default memo(Transport);
