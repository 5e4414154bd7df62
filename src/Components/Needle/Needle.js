import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { needleZone } from '../../Model/Scoring/verdict';
import { useFormat } from '../../Translations/useFormat';
import { useSize } from '../useSize';
import { describeReadout } from './describeReadout';
import Dial from './Dial';
import { fitFace, READOUT_TOP, WIDTH, ZONE_COLORS } from './face';
import Pointer from './Pointer';
import Readout from './Readout';

const UNFITTED = { scale: 1, textScale: 1 };

const styles = StyleSheet.create({
  room: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  // Out of the flow, so that its size never changes the room it is fitted to.
  face: { overflow: 'hidden', position: 'absolute' },
});

/**
 * The cents needle with the note's name and Hz. It fills its parent, which
 * should be a card.
 * @param {Object} props.meter From `useMeter`.
 */
function Needle({ meter, toleranceCents }) {
  const { t } = useTranslation();
  const format = useFormat();
  const readout = useRecoilValue(meter.readoutState);
  const { size, ref, onLayout } = useSize();
  const { pitch } = readout;
  const zone = pitch && needleZone(pitch.cents, toleranceCents);
  const side = pitch && zone !== 'inTune' ? Math.sign(pitch.cents) : 0;
  const words = describeReadout(readout, { zone, toleranceCents }, t, format);
  const { scale, textScale } = size ? fitFace(size) : UNFITTED;
  const face = { paddingTop: READOUT_TOP * textScale, width: WIDTH * scale };

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={words.spoken}
      style={styles.room}
      onLayout={onLayout}
    >
      <View style={[styles.face, face]}>
        <Dial
          toleranceCents={toleranceCents}
          zone={zone}
          side={side}
          scale={scale}
        />
        <Pointer
          cents={meter.cents}
          color={ZONE_COLORS[zone] ?? 'separator'}
          scale={scale}
        />
        <Readout words={words} zone={zone} scale={textScale} />
      </View>
    </View>
  );
}

export default memo(Needle);
