import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Needle from '../../Components/Needle';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import PermissionCard from '../../Components/PermissionCard';
import TuningRows from '../../Components/TuningRows';
import { useMicrophonePermission } from '../../State/Microphone/useMicrophonePermission';
import { useSetting } from '../../State/settings';
import { GUTTER } from '../../Theme';
import OpenStrings from './Components/OpenStrings';
import { useTuner } from './utils/useTuner';

const styles = StyleSheet.create({
  upright: { flexGrow: 1, gap: GUTTER },
  sideways: { flexDirection: 'row', flexGrow: 1, gap: GUTTER },
  column: { gap: GUTTER },
  half: { flex: 1 },
  main: { flexGrow: 1 },
  meter: { flexGrow: 1, minHeight: 200, padding: 4 },
});

/** The needle against the nearest note, the open strings, and the tuning. */
export default function Tuner() {
  const { t } = useTranslation();
  const toleranceCents = useSetting('toleranceCents');
  const permission = useMicrophonePermission();
  const { meter, trouble, retry } = useTuner(permission);
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;

  return (
    <Page>
      <View style={isSideways ? styles.sideways : styles.upright}>
        <View style={isSideways ? styles.half : styles.main}>
          {permission.isMissing ? (
            <PermissionCard permission={permission} />
          ) : (
            <Card flush style={styles.meter}>
              {trouble ? (
                <Notice
                  title={t('tuner.notListening')}
                  message={t(`session.trouble.${trouble}`)}
                >
                  <Button label={t('common.retry')} onPress={retry} />
                </Notice>
              ) : (
                <Needle meter={meter} toleranceCents={toleranceCents} />
              )}
            </Card>
          )}
        </View>
        <View style={[styles.column, isSideways && styles.half]}>
          <OpenStrings />
          <TuningRows />
        </View>
      </View>
    </Page>
  );
}
