import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';

import { needleZone } from '../../Model/Scoring/verdict';
import { spokenNoteName } from '../../Translations/musicWords';
import { useFormat } from '../../Translations/useFormat';
import Dial from './Dial';
import { HEIGHT, WIDTH, ZONE_COLORS } from './face';
import Pointer from './Pointer';
import Readout from './Readout';

const LARGEST_SCALE = 1.7;

const styles = StyleSheet.create({
  room: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  // Out of the flow, so that its size never changes the room it is fitted to.
  face: { overflow: 'hidden', position: 'absolute' },
});

/** What to change, if anything. A bad level comes first: it spoils the pitch. */
function adviceKey({ pitch, level }, zone) {
  if (level === 'quiet' || level === 'loud') {
    return `tuner.level.${level}`;
  }
  if (pitch && zone !== 'inTune') {
    return pitch.cents > 0 ? 'tuner.needle.sharp' : 'tuner.needle.flat';
  }
  return null;
}

function spoken(pitch, advice, t, format) {
  const heard = pitch
    ? [
        spokenNoteName(pitch.spelling, t, format.language),
        `${format.signed(pitch.cents)} ${t('common.units.cents')}`,
        advice ?? t('common.verdicts.inTune'),
      ]
    : [advice ?? t('tuner.needle.listening')];
  return [t('tuner.needle.label'), ...heard].join(', ');
}

/**
 * The cents needle with the note's name and Hz. It fills its parent, which
 * should be a card.
 * @param {Object} props.meter From `useMeter`.
 */
function Needle({ meter, toleranceCents }) {
  const { t } = useTranslation();
  const format = useFormat();
  const readout = useRecoilValue(meter.readoutState);
  const [scale, setScale] = useState(1);
  const { pitch } = readout;
  const zone = pitch && needleZone(pitch.cents, toleranceCents);
  const side = pitch && zone !== 'inTune' ? Math.sign(pitch.cents) : 0;
  const key = adviceKey(readout, zone);
  const advice = key && t(key);

  function fit({ nativeEvent: { layout } }) {
    setScale(
      Math.min(layout.width / WIDTH, layout.height / HEIGHT, LARGEST_SCALE) ||
        scale,
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={spoken(pitch, advice, t, format)}
      style={styles.room}
      onLayout={fit}
    >
      <View
        style={[styles.face, { width: WIDTH * scale, height: HEIGHT * scale }]}
      >
        <Dial toleranceCents={toleranceCents} zone={zone} side={side} />
        <Pointer
          cents={meter.cents}
          color={ZONE_COLORS[zone] ?? 'muted'}
          scale={scale}
        />
        <Readout pitch={pitch} advice={advice} zone={zone} scale={scale} />
      </View>
    </View>
  );
}

export default memo(Needle);
