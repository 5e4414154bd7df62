import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { NEEDLE_RANGE_CENTS as RANGE } from '../../State/Microphone/useMeter';
import { useTheme } from '../../Theme';
import { BAND_RADIUS, HEIGHT, pointAt, WIDTH, ZONE_COLORS } from './face';

const BAND_WIDTH = 14;
const RESTING_OPACITY = 0.28;
const TICK_CENTS = 5;
const TICKS = Array.from(
  { length: (2 * RANGE) / TICK_CENTS + 1 },
  (_, index) => index * TICK_CENTS - RANGE,
);

function bandsFor(tolerance) {
  return [
    { zone: 'off', side: -1, from: -RANGE, to: -2 * tolerance },
    { zone: 'near', side: -1, from: -2 * tolerance, to: -tolerance },
    { zone: 'inTune', side: 0, from: -tolerance, to: tolerance },
    { zone: 'near', side: 1, from: tolerance, to: 2 * tolerance },
    { zone: 'off', side: 1, from: 2 * tolerance, to: RANGE },
  ];
}

function arc(from, to) {
  const start = pointAt(from, BAND_RADIUS);
  const end = pointAt(to, BAND_RADIUS);
  return `M${start.x} ${start.y}A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

function Tick({ cents }) {
  const { colors } = useTheme();
  const isLong = cents % (RANGE / 2) === 0;
  const inner = pointAt(cents, BAND_RADIUS + 12);
  const outer = pointAt(cents, BAND_RADIUS + (isLong ? 24 : 18));
  return (
    <Line
      x1={inner.x}
      y1={inner.y}
      x2={outer.x}
      y2={outer.y}
      stroke={cents === 0 ? colors.text : colors.muted}
      strokeLinecap="round"
      strokeWidth={isLong ? 2.5 : 1.25}
    />
  );
}

/** The scale behind the needle. The band that the needle is in lights up. */
function Dial({ toleranceCents, zone, side }) {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {bandsFor(toleranceCents).map((band) => (
          <Path
            key={band.from}
            d={arc(band.from, band.to)}
            fill="none"
            opacity={
              band.zone === zone && band.side === side ? 1 : RESTING_OPACITY
            }
            stroke={colors[ZONE_COLORS[band.zone]]}
            strokeWidth={BAND_WIDTH}
          />
        ))}
        {TICKS.map((cents) => (
          <Tick key={cents} cents={cents} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(Dial);
