import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../Components/Button';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stop: { flexGrow: 1, minWidth: 60 },
  main: { flexBasis: '55%', flexGrow: 2, flexShrink: 1 },
});

/** Stop, and Pause or Resume. */
export default function Transport({ session: { phase, controls }, isCompact }) {
  const { t } = useTranslation();
  const isPaused = phase === 'paused';
  return (
    <View style={styles.row}>
      <Button
        icon="stop"
        iconOnly={isCompact}
        label={t('common.stop')}
        disabled={phase === 'ended'}
        style={styles.stop}
        onPress={controls.stop}
      />
      <Button
        kind="main"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'session.resume' : 'session.pause')}
        disabled={phase === 'ended'}
        style={styles.main}
        onPress={isPaused ? controls.play : controls.pause}
      />
    </View>
  );
}
