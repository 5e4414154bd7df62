import { version } from '../../../package.json';
import BelowFold from '../../Components/BelowFold';
import Page from '../../Components/Page';
import PlayerRows from '../../Components/PlayerRows';
import Rows from '../../Components/Rows';
import TuningRows from '../../Components/TuningRows';
import { useLegalRows } from '../../Components/useLegalRows';
import { useSetting } from '../../State/settings';
import { useTexts } from '../../Translations/useTexts';
import DataRows from './Components/DataRows';
import SubscriptionRows from './Components/SubscriptionRows';
import TimingRows from './Components/TimingRows';

/** Every setting, as a grouped list. */
export default function Settings({ navigation }) {
  const { t } = useTexts();
  const legalRows = useLegalRows();
  const name = useSetting('name');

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
      <BelowFold>
        <TimingRows />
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
      </BelowFold>
    </Page>
  );
}
