import { memo } from 'react';
import { View } from 'react-native';

import Card from '../../../../Components/Card';
import Page from '../../../../Components/Page';
import { themedStyles } from '../../../../Theme';
import { useScreenShape } from '../../utils/useScreenShape';
import Meter from '../Meter';
import Music from '../Music';
import Pace from '../Pace';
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
  below: { gap: GAP },
  beside: { gap: GAP, width: '42%' },
  meter: { padding: GAP / 2 },
  tall: { flex: 1 },
}));

/** Upright, the music has most of the room. A pause's reason needs more lines. */
function meterHeightFor(screenHeight, hasTrouble) {
  return Math.max(hasTrouble ? 160 : 120, Math.round(0.22 * screenHeight));
}

/** What the player sees from the music stand, upright or sideways. */
function SessionLayout({ plan, hasTrouble, inRoutine }) {
  const styles = useStyles();
  const { isSideways, height } = useScreenShape();
  const isWaiting = plan.pacing === 'waiting';
  const meterSize = isSideways
    ? styles.tall
    : { height: meterHeightFor(height, hasTrouble) };

  return (
    <Page scrolls={false}>
      <TitleBar plan={plan} caption={inRoutine?.caption} />
      <View style={[styles.cards, isSideways && styles.sideways]}>
        <Card flush style={styles.music}>
          <Pace />
          <View style={styles.staff}>
            <Music />
          </View>
          <Status />
        </Card>
        <View style={isSideways ? styles.beside : styles.below}>
          <Card flush style={[styles.meter, meterSize]}>
            <Meter />
          </Card>
          {isWaiting && <WaitingControls />}
          <Transport onSkip={inRoutine?.onSkip} />
        </View>
      </View>
    </Page>
  );
}

export default memo(SessionLayout);
