import { memo } from 'react';
import { View } from 'react-native';

import Card from '../../../../Components/Card';
import Page from '../../../../Components/Page';
import { ScrollingStaff } from '../../../../Components/Staff';
import { themedStyles } from '../../../../Theme';
import { useScreenShape } from '../../utils/useScreenShape';
import Meter from '../Meter';
import Pace from '../Pace';
import Status from '../Status';
import TitleBar from '../TitleBar';
import Transport from '../Transport';
import WaitingControls from '../WaitingControls';

const GAP = 8;
const NO_MARKS = [];

const useStyles = themedStyles((colors) => ({
  cards: { flex: 1, gap: GAP, paddingBottom: GAP, paddingHorizontal: GAP },
  sideways: { flexDirection: 'row' },
  music: { flex: 1 },
  staff: { borderBottomWidth: 1, borderColor: colors.fill, flex: 1 },
  below: { gap: GAP },
  beside: { gap: GAP, width: '42%' },
  meter: { padding: GAP / 2 },
  tall: { flex: 1 },
}));

/** Upright, the music has most of the room. A pause's reason needs more lines. */
function meterHeightFor(screenHeight, trouble) {
  return Math.max(trouble ? 160 : 120, Math.round(0.22 * screenHeight));
}

/** What the player sees from the music stand, upright or sideways. */
function SessionLayout({ session, inRoutine }) {
  const styles = useStyles();
  const { isSideways, height } = useScreenShape();
  const { plan, phase, targetIndex } = session;
  const isWaiting = plan.pacing === 'waiting';
  const meterSize = isSideways
    ? styles.tall
    : { height: meterHeightFor(height, session.trouble) };

  return (
    <Page scrolls={false}>
      <TitleBar plan={plan} caption={inRoutine?.caption} />
      <View style={[styles.cards, isSideways && styles.sideways]}>
        <Card flush style={styles.music}>
          <Pace session={session} />
          <View style={styles.staff}>
            <ScrollingStaff
              plan={plan}
              position={session.position}
              targetIndex={targetIndex}
              verdicts={plan.exercise.params.byEar ? NO_MARKS : session.results}
            />
          </View>
          <Status session={session} />
        </Card>
        <View style={isSideways ? styles.beside : styles.below}>
          <Card flush style={[styles.meter, meterSize]}>
            <Meter session={session} />
          </Card>
          {isWaiting && <WaitingControls session={session} />}
          <Transport
            phase={phase}
            controls={session.controls}
            onSkip={inRoutine?.onSkip}
          />
        </View>
      </View>
    </Page>
  );
}

export default memo(SessionLayout);
