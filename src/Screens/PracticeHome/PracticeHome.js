import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import BelowFold from '../../Components/BelowFold';
import Page from '../../Components/Page';
import Rows from '../../Components/Rows';
import { useLastSession } from '../../State/History/queries';
import { useToday } from '../../State/History/useToday';
import { useTexts } from '../../Translations/useTexts';
import LastSession from './Components/LastSession';
import ModeCard from './Components/ModeCard';
import Today from './Components/Today';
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

/** Today's practice, the last session, and the ways to practise. */
function PracticeHome({ navigation }) {
  const { t } = useTexts();
  const today = useToday();
  const { data: last } = useLastSession(today);

  function play(exercise) {
    navigation.navigate('Session', { exercise });
  }

  return (
    <Page>
      <WhoIsPlaying />
      <Today today={today} />
      {last && (
        <LastSession
          session={last}
          today={today}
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
      <BelowFold>
        <Rows
          rows={[
            {
              kind: 'link',
              icon: 'footsteps-outline',
              label: t('common.screens.Path'),
              onPress: () => navigation.navigate('Path'),
            },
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
              onPress: () =>
                navigation.navigate('Pieces', { startImport: true }),
            },
          ]}
        />
      </BelowFold>
    </Page>
  );
}

// Coming back here makes a new `route`, which this screen doesn't read.
export default memo(PracticeHome, (a, b) => a.navigation === b.navigation);
