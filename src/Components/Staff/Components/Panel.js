import Svg, { Path } from 'react-native-svg';

import { SPACE } from '../../../Model/Notation/units';
import { useTheme } from '../../../Theme';

const LINE_YS = [0, 1, 2, 3, 4].map((line) => line * SPACE);

/**
 * A stretch of staff, in notation units.
 *
 * @param {{top: number, bottom: number, scale: number}} props.band The ys that
 *   are shown, and how many points a unit is.
 * @param {number} [props.linesTo] Where the lines end, if before `width`.
 * @param {React.ReactNode} [props.behind] What lies under the lines.
 */
export default function Panel({
  band,
  width,
  linesTo = width,
  behind,
  children,
}) {
  const { colors } = useTheme();
  const { top, bottom, scale } = band;
  return (
    <Svg
      width={width * scale}
      height={(bottom - top) * scale}
      viewBox={`0 ${top} ${width} ${bottom - top}`}
      preserveAspectRatio="none"
    >
      {behind}
      <Path
        d={LINE_YS.map((y) => `M0 ${y}H${linesTo}`).join('')}
        stroke={colors.muted}
      />
      {children}
    </Svg>
  );
}
