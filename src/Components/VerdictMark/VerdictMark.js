import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../Theme';

// Each mark is drawn in a square of this size, around the origin.
const BOX = 20;
const DISC = 'M0 -9A9 9 0 0 0 0 9A9 9 0 0 0 0 -9Z';

// `body` has the verdict's colour, and `cut` that of the surface behind it.
// A `markColor` is brighter than text may be.
const MARKS = {
  inTune: { color: 'inTune', body: DISC, cut: 'M-4.5 0.5L-1.3 3.7L4.5 -3.5' },
  sharp: { color: 'off', body: 'M0 -8L8.5 7H-8.5Z' },
  flat: { color: 'off', body: 'M0 8L8.5 -7H-8.5Z' },
  late: {
    color: 'near',
    markColor: 'nearMark',
    body: DISC,
    cut: 'M0 -5.5V0.5H4.5',
  },
  missed: { color: 'secondaryText', body: 'M-6 -6L6 6M6 -6L-6 6', weight: 3.5 },
};

/** The colour of a verdict, from a theme's `colors`. */
export function verdictColor(verdict, colors) {
  return colors[MARKS[verdict].color];
}

/** A verdict's mark inside an `Svg`, centred on `x` and `y`. */
export function VerdictShape({ verdict, x, y, size }) {
  const { colors } = useTheme();
  const { body, cut, markColor, weight = 2 } = MARKS[verdict];
  const color = colors[markColor] ?? verdictColor(verdict, colors);
  return (
    <G
      testID={`verdict-${verdict}`}
      transform={`translate(${x} ${y}) scale(${size / BOX})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={body} fill={color} stroke={color} strokeWidth={weight} />
      {cut && (
        <Path d={cut} fill="none" stroke={colors.surface} strokeWidth={2.6} />
      )}
    </G>
  );
}

/**
 * A verdict told by shape as well as colour: a tick, a triangle pointing up or
 * down, a clock or a cross. Screen readers skip it, so put its word beside it.
 */
export default function VerdictMark({ verdict, size = BOX }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <VerdictShape verdict={verdict} x={size / 2} y={size / 2} size={size} />
      </Svg>
    </View>
  );
}
