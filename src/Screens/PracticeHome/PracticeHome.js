import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LoadingState from '../../Components/LoadingState';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import { useHome } from '../../State/History/queries';
import { usePreparedRepeat } from '../../State/Session/usePreparedRepeat';
import LastSession from './Components/LastSession';
import ModeCard from './Components/ModeCard';
import Suggestion from './Components/Suggestion';
import WhoIsPlaying from './Components/WhoIsPlaying';

const MODES = [
  { name: 'scale', icon: 'trending-up', route: ['ScaleSetup'] },
  { name: 'random', icon: 'shuffle', route: ['RandomSetup'] },
  { name: 'piece', icon: 'book-outline', route: ['Pieces'] },
  {
    name: 'orchestra',
    icon: 'people-outline',
    route: ['Pieces', { ensemble: true }],
  },
];

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

/** Today's suggestion, the last session, and the ways to practise. */
export default function PracticeHome({ navigation }) {
  const { t } = useTranslation();
  const home = useHome();
  usePreparedRepeat(home.data?.last?.exercise);

  function play(exercise) {
    navigation.navigate('Session', { exercise });
  }

  return (
    <Page>
      <WhoIsPlaying />
      {home.data ? (
        <Suggestion
          history={home.data}
          onPlay={play}
          onTune={() => navigation.navigate('TunerTab')}
        />
      ) : (
        <LoadingState query={home} />
      )}
      {home.data?.last && (
        <LastSession
          session={home.data.last}
          today={home.data.today}
          onOpen={(sessionId) =>
            navigation.navigate('SessionResult', { sessionId })
          }
          onRepeat={play}
        />
      )}
      <View style={styles.modes}>
        {MODES.map(({ name, icon, route }) => (
          <ModeCard
            key={name}
            icon={icon}
            title={t(`home.modes.${name}`)}
            about={t(`home.about.${name}`)}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </View>
      <Rows
        rows={[
          {
            kind: 'link',
            icon: 'timer-outline',
            label: t('common.screens.Metronome'),
            onPress: () => navigation.navigate('Metronome'),
          },
          {
            kind: 'link',
            icon: 'download-outline',
            label: t('home.import'),
            badge: t('common.pro'),
            onPress: () => navigation.navigate('Pieces', { startImport: true }),
          },
        ]}
      />
    </Page>
  );
}
