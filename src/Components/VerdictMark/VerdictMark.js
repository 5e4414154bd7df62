import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../Theme';

// Each mark is drawn in a square of this size, in steps from its middle.
const BOX = 20;
const DISC = 'm0 -9a9 9 0 0 0 0 18a9 9 0 0 0 0 -18z';
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

// `body` has the verdict's colour, and `cut` that of the surface behind it.
// A `markColor` is brighter than text may be.
const MARKS = {
  inTune: { color: 'inTune', body: DISC, cut: 'm-4.5 0.5l3.2 3.2l5.8 -7.2' },
  sharp: { color: 'off', body: 'm0 -8l8.5 15h-17z' },
  flat: { color: 'off', body: 'm0 8l8.5 -15h-17z' },
  late: {
    color: 'near',
    markColor: 'nearMark',
    body: DISC,
    cut: 'm0 -5.5v6h4.5',
  },
  missed: {
    color: 'secondaryText',
    body: 'm-6 -6l12 12m0 -12l-12 12',
    weight: 3.5,
  },
};

/** The colour of a verdict, from a theme's `colors`. */
export function verdictColor(verdict, colors) {
  return colors[MARKS[verdict].color];
}

/**
 * A verdict's mark inside an `Svg`, centred on `x` and `y`.
 * @param {{x, y}[]} [props.points] Several places for it instead, at no more cost.
 */
export function VerdictShape({ verdict, x, y, points = [{ x, y }], size }) {
  const { colors } = useTheme();
  const { body, cut, markColor, weight = 2 } = MARKS[verdict];
  const color = colors[markColor] ?? verdictColor(verdict, colors);
  const scale = size / BOX;
  const shared = { ...ROUND, transform: `scale(${scale})` };
  const atEach = (shape) =>
    points.map((at) => `M${at.x / scale} ${at.y / scale}${shape}`).join('');
  return (
    <>
      <Path
        testID={`verdict-${verdict}`}
        {...shared}
        d={atEach(body)}
        fill={color}
        stroke={color}
        strokeWidth={weight}
      />
      {cut && (
        <Path
          {...shared}
          d={atEach(cut)}
          fill="none"
          stroke={colors.surface}
          strokeWidth={2.6}
        />
      )}
    </>
  );
}

/**
 * A verdict told by shape as well as colour: a tick, a triangle pointing up or
 * down, a clock or a cross. Screen readers skip it, so put its word beside it.
 */
export default function VerdictMark({ verdict, size = BOX }) {
  return (
    <Svg aria-hidden width={size} height={size}>
      <VerdictShape verdict={verdict} x={size / 2} y={size / 2} size={size} />
    </Svg>
  );
}
