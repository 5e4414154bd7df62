import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Rows from '../../../../Components/Rows';
import { LIMITS } from '../../../../Model/Settings/limits';
import { useSetting, useUpdateSettings } from '../../../../State/settings';
import { useFollowDefaultTempo } from '../../../../State/Setup/useChoices';
import { useOutputDelay } from '../../../../State/Sound/useOutputDelay';
import { useFormat } from '../../../../Translations/useFormat';

/**
 * The default tempo and the audio delay. They render again whenever Settings
 * is left or entered, which the rest of it need not.
 */
export default function TimingRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const defaultBpm = useSetting('defaultBpm');
  const { keptMs } = useOutputDelay();
  const update = useUpdateSettings();
  const followDefaultTempo = useFollowDefaultTempo();

  return (
    <Rows
      title={t('settings.timing')}
      rows={[
        {
          kind: 'number',
          label: t('settings.defaultTempo'),
          unit: t('common.units.bpm'),
          limit: LIMITS.bpm,
          value: defaultBpm,
          onChange: (bpm) => update({ defaultBpm: bpm }),
          onSettle: followDefaultTempo,
        },
        {
          kind: 'link',
          label: t('common.screens.AudioDelay'),
          detail:
            keptMs === undefined
              ? t('settings.notMeasured')
              : `${format.number(keptMs)} ${t('common.units.ms')}`,
          onPress: () => navigation.navigate('AudioDelay'),
        },
      ]}
    />
  );
}
