import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import Page from '../../Components/Page';
import PlayerRows from '../../Components/PlayerRows';
import Rows from '../../Components/Rows';
import TuningRows from '../../Components/TuningRows';
import { useLegalRows } from '../../Components/useLegalRows';
import { LIMITS } from '../../Model/Settings/limits';
import { useSetting, useUpdateSettings } from '../../State/settings';
import { useFollowDefaultTempo } from '../../State/Setup/useChoices';
import { useOutputDelay } from '../../State/Sound/useOutputDelay';
import { useFormat } from '../../Translations/useFormat';
import DataRows from './Components/DataRows';
import SubscriptionRows from './Components/SubscriptionRows';

/** Every setting, as a grouped list. */
export default function Settings({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const legalRows = useLegalRows();
  const name = useSetting('name');
  const defaultBpm = useSetting('defaultBpm');
  const { keptMs } = useOutputDelay();
  const update = useUpdateSettings();
  const followDefaultTempo = useFollowDefaultTempo();

  return (
    <Page>
      <Rows
        rows={[
          {
            kind: 'link',
            icon: 'people-outline',
            label: t('common.screens.Profiles'),
            detail: name,
            onPress: () => navigation.navigate('Profiles'),
          },
        ]}
      />
      <PlayerRows kind="picker" title={t('settings.player')} />
      <TuningRows offersTunings title={t('settings.pitch')} />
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
      <SubscriptionRows />
      <DataRows />
      <Rows
        title={t('settings.about')}
        rows={[
          {
            kind: 'link',
            label: t('common.screens.Help'),
            onPress: () => navigation.navigate('Help'),
          },
          ...legalRows,
          {
            kind: 'link',
            label: t('common.screens.Licences'),
            onPress: () => navigation.navigate('Licences'),
          },
          { kind: 'text', label: t('settings.version'), value: version },
        ]}
      />
    </Page>
  );
}
