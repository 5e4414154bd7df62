import { memo } from 'react';
import { View } from 'react-native';

import Card from '../../../../Components/Card';
import Needle from '../../../../Components/Needle';
import Page from '../../../../Components/Page';
import { ScrollingStaff } from '../../../../Components/Staff';
import { themedStyles } from '../../../../Theme';
import { useScreenShape } from '../../utils/useScreenShape';
import Pace from '../Pace';
import PausedNotice from '../PausedNotice';
import Status from '../Status';
import TitleBar from '../TitleBar';
import Transport from '../Transport';
import WaitingControls from '../WaitingControls';

const GAP = 8;

const useStyles = themedStyles((colors) => ({
  cards: { flex: 1, gap: GAP, paddingBottom: GAP, paddingHorizontal: GAP },
  sideways: { flexDirection: 'row' },
  music: { flex: 1 },
  staff: { borderBottomWidth: 1, borderColor: colors.fill, flex: 1 },
  below: { gap: GAP, height: '44%' },
  // With a second row of buttons.
  belowWaiting: { gap: GAP, height: '51%' },
  beside: { gap: GAP, width: '42%' },
  meter: { flex: 1, padding: GAP / 2 },
}));

/** What the player sees from the music stand, upright or sideways. */
function SessionLayout({ session }) {
  const styles = useStyles();
  const { isSideways } = useScreenShape();
  const { plan, phase, targetIndex } = session;
  const isPaused = phase === 'paused';
  const isWaiting = plan.pacing === 'waiting';
  const below = isWaiting ? styles.belowWaiting : styles.below;

  return (
    <Page scrolls={false}>
      <TitleBar exercise={plan.exercise} />
      <View style={[styles.cards, isSideways && styles.sideways]}>
        <Card flush style={styles.music}>
          <Pace session={session} />
          <View style={styles.staff}>
            <ScrollingStaff
              plan={plan}
              position={session.position}
              targetIndex={targetIndex}
              verdicts={session.results}
            />
          </View>
          <Status session={session} />
        </Card>
        <View style={isSideways ? styles.beside : below}>
          <Card flush style={styles.meter}>
            {isPaused ? (
              <PausedNotice session={session} />
            ) : (
              <Needle
                meter={session.meter}
                toleranceCents={session.toleranceCents}
              />
            )}
          </Card>
          {isWaiting && <WaitingControls session={session} />}
          <Transport phase={phase} controls={session.controls} />
        </View>
      </View>
    </Page>
  );
}

export default memo(SessionLayout);
