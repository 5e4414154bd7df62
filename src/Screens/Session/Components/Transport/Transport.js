import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';
import { useScreenShape } from '../../utils/useScreenShape';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stop: { flexGrow: 1, minWidth: 60 },
  main: { flexBasis: '55%', flexGrow: 2, flexShrink: 1 },
});

/** Stop, and Pause or Resume. */
function Transport({ phase, controls }) {
  const { t } = useTranslation();
  const { isSideways, hasLargeText } = useScreenShape();
  const isPaused = phase === 'paused';
  return (
    <View style={styles.row}>
      <Button
        icon="stop"
        iconOnly={isSideways || hasLargeText}
        label={t('common.stop')}
        disabled={phase === 'ended'}
        style={styles.stop}
        onPress={controls.stop}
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
