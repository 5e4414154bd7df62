import { useNavigation } from '@react-navigation/native';

import Rows from '../../../../Components/Rows';
import { LIMITS } from '../../../../Model/Settings/limits';
import { useSetting, useUpdateSettings } from '../../../../State/settings';
import { useFollowDefaultTempo } from '../../../../State/Setup/useChoices';
import { useOutputDelay } from '../../../../State/Sound/useOutputDelay';
import { useTexts } from '../../../../Translations/useTexts';

/**
 * The default tempo and the audio delay. They render again whenever Settings
 * is left or entered, which the rest of it need not.
 */
export default function TimingRows() {
  const { t, format } = useTexts();
  const navigation = useNavigation();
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
