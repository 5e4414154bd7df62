import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NEEDLE_RANGE_CENTS as RANGE } from '../../State/Microphone/useMeter';
import { useTheme } from '../../Theme';
import { useTexts } from '../../Translations/useTexts';
import Label from '../Label';
import { BAND_RADIUS, DIAL_HEIGHT, pointAt, WIDTH, ZONE_COLORS } from './face';

const BAND_WIDTH = 14;
const TICK_RADIUS = BAND_RADIUS + 12;
const RESTING_OPACITY = 0.28;

const styles = StyleSheet.create({
  dial: { left: 0, position: 'absolute', top: 0 },
  end: { bottom: 0, position: 'absolute' },
});

/** One path of ticks, evenly spread over the range. */
function ticks(stepCents, length) {
  let path = '';
  for (let cents = -RANGE; cents <= RANGE; cents += stepCents) {
    const inner = pointAt(cents, TICK_RADIUS);
    const outer = pointAt(cents, TICK_RADIUS + length);
    path += `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
  }
  return path;
}

const SHORT_TICKS = ticks(5, 6);
const LONG_TICKS = ticks(25, 12);

function bandsFor(tolerance, inTune) {
  return [
    { zone: 'off', side: -1, from: -RANGE, to: -2 * tolerance },
    { zone: 'near', side: -1, from: -2 * tolerance, to: -inTune },
    { zone: 'inTune', side: 0, from: -inTune, to: inTune },
    { zone: 'near', side: 1, from: inTune, to: 2 * tolerance },
    { zone: 'off', side: 1, from: 2 * tolerance, to: RANGE },
  ];
}

function arc(from, to) {
  const start = pointAt(from, BAND_RADIUS);
  const end = pointAt(to, BAND_RADIUS);
  return `M${start.x} ${start.y}A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

const Band = memo(function Band({ zone, from, to, isLit }) {
  return (
    <Path
      d={arc(from, to)}
      fill="none"
      opacity={isLit ? 1 : RESTING_OPACITY}
      stroke={useTheme().colors[ZONE_COLORS[zone]]}
      strokeWidth={BAND_WIDTH}
    />
  );
});

const Ends = memo(function EndLabels({ scale }) {
  const { format } = useTexts();
  return Object.entries({ left: -RANGE, right: RANGE }).map(([edge, cents]) => (
    <Label
      key={edge}
      color="secondaryText"
      allowFontScaling={false}
      style={[
        styles.end,
        { [edge]: 10 * scale, fontSize: Math.max(11, 14 * scale) },
      ]}
    >
      {format.signed(cents)}
    </Label>
  ));
});

/** The scale behind the needle. The band that the needle is in lights up. */
export default function Dial({
  toleranceCents,
  inTuneCents,
  zone,
  side,
  scale,
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.dial}>
      <Svg
        width={WIDTH * scale}
        height={DIAL_HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${DIAL_HEIGHT}`}
      >
        {bandsFor(toleranceCents, inTuneCents).map((band) => (
          <Band
            key={band.from}
            {...band}
            isLit={band.zone === zone && band.side === side}
          />
        ))}
        <Path d={SHORT_TICKS} stroke={colors.muted} strokeWidth={1.25} />
        <Path d={LONG_TICKS} stroke={colors.secondaryText} strokeWidth={2.5} />
      </Svg>
      <Ends scale={scale} />
    </View>
  );
}
