import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { needleZone } from '../../Model/Scoring/verdict';
import { useTexts } from '../../Translations/useTexts';
import { useSize } from '../useSize';
import { describeReadout } from './describeReadout';
import Dial from './Dial';
import { fitFace, WIDTH, ZONE_COLORS } from './face';
import Pointer from './Pointer';
import Readout from './Readout';

const UNMEASURED = { width: WIDTH, height: 184 };

const styles = StyleSheet.create({
  room: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  // Out of the flow, so that its size never changes the room it is fitted to.
  face: { left: 0, position: 'absolute', right: 0 },
  // The pointer's pivot lies far below the dial.
  dial: {
    alignSelf: 'center',
    height: '100%',
    overflow: 'hidden',
    position: 'absolute',
    top: 0,
  },
});

const Gauge = memo(function Gauge({ cents, ...dial }) {
  const { zone, scale } = dial;
  return (
    <View style={[styles.dial, { width: WIDTH * scale }]}>
      <Dial {...dial} />
      <Pointer
        cents={cents}
        color={ZONE_COLORS[zone] ?? 'separator'}
        scale={scale}
      />
    </View>
  );
});

/**
 * The cents needle with the note's name and Hz. It fills its parent, which
 * should be a card.
 * @param {Object} props.meter From `useMeter`.
 * @param {number} [props.inTuneCents] Narrows the green band, and leaves the
 *   red one where the tolerance puts it.
 * @param {boolean} [props.isOpening] The microphone is not open yet.
 */
function Needle({
  meter,
  toleranceCents,
  inTuneCents = toleranceCents,
  isOpening,
}) {
  const { t, format } = useTexts();
  const readout = useRecoilValue(meter.readoutState);
  const { size, ref, onLayout } = useSize();
  const { pitch } = readout;
  const zone = pitch && needleZone(pitch.cents, toleranceCents, inTuneCents);
  const side = pitch && zone !== 'inTune' ? Math.sign(pitch.cents) : 0;
  const words = describeReadout(
    { ...readout, isOpening },
    { zone, toleranceCents, inTuneCents },
    t,
    format,
  );
  const { scale, noteScale, textScale, top } = fitFace(size ?? UNMEASURED);

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={words.spoken}
      style={styles.room}
      onLayout={onLayout}
    >
      <View style={[styles.face, { paddingTop: top }]}>
        <Gauge
          cents={meter.cents}
          toleranceCents={toleranceCents}
          inTuneCents={inTuneCents}
          zone={zone}
          side={side}
          scale={scale}
        />
        <Readout
          words={words}
          zone={zone}
          noteScale={noteScale}
          scale={textScale}
        />
      </View>
    </View>
  );
}

export default memo(Needle);
