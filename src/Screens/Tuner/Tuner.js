import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Needle from '../../Components/Needle';
import Notice from '../../Components/Notice';
import Page from '../../Components/Page';
import PermissionCard from '../../Components/PermissionCard';
import TuningRows from '../../Components/TuningRows';
import { useMicrophonePermission } from '../../State/Microphone/useMicrophonePermission';
import { useSetting } from '../../State/settings';
import OpenStrings from './Components/OpenStrings';
import { useTuner } from './utils/useTuner';

const styles = StyleSheet.create({
  meter: { flexGrow: 1, maxHeight: 340, minHeight: 200, padding: 4 },
});

/** The needle against the nearest note, the open strings, and the tuning. */
export default function Tuner() {
  const { t } = useTranslation();
  const toleranceCents = useSetting('toleranceCents');
  const permission = useMicrophonePermission();
  const { meter, trouble, retry } = useTuner(permission);

  return (
    <Page>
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
      <OpenStrings />
      <TuningRows />
    </Page>
  );
}
