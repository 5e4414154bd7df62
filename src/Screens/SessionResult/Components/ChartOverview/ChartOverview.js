import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { verdictColor } from '../../../../Components/VerdictMark';
import { groupsOf } from '../../../../Model/groupsOf';
import { clamp } from '../../../../Model/numbers';
import { TOUCH_TARGET, useTheme } from '../../../../Theme';
import { yOfCents } from '../../utils/centsScale';

const HEIGHT = TOUCH_TARGET;
const MAX_STROKE = 4;
const MIN_WINDOW = 8;

/** A stroke for each note, as one path for each verdict. */
function pathsOf(notes, step) {
  const placed = notes.map(({ verdict, centsOffset }, place) => ({
    verdict,
    centsOffset,
    place,
  }));
  return [...groupsOf(placed, ({ verdict }) => verdict)].map(
    ([verdict, group]) => ({
      verdict,
      d: group
        .map(({ place, centsOffset }) => {
          const y = yOfCents(centsOffset, HEIGHT);
          const top = Math.min(y, HEIGHT / 2 - 2);
          const bottom = Math.max(y, HEIGHT / 2 + 2);
          return `M${(place + 0.5) * step} ${top}V${bottom}`;
        })
        .join(''),
    }),
  );
}

/**
 * A whole session in a strip, with a frame on the notes that the chart shows.
 * A touch moves the frame. Screen readers use the chart itself.
 *
 * @param {(place: number) => void} props.onPoint
 */
export default function ChartOverview({
  notes,
  width,
  first,
  inView,
  style,
  onPoint,
}) {
  const { colors } = useTheme();
  const step = width / notes.length;
  const paths = useMemo(() => pathsOf(notes, step), [notes, step]);
  const frame = Math.max(MIN_WINDOW, inView * step);

  function point({ nativeEvent }) {
    onPoint(nativeEvent.locationX / step);
  }

  return (
    <View
      aria-hidden
      style={style}
      onStartShouldSetResponder={() => true}
      onResponderGrant={point}
      onResponderMove={point}
    >
      <Svg width={width} height={HEIGHT} pointerEvents="none">
        <Rect width={width} height={HEIGHT} rx={4} fill={colors.background} />
        <Rect
          x={clamp(first * step, 0.5, width - frame - 0.5)}
          y={0.5}
          width={frame}
          height={HEIGHT - 1}
          rx={4}
          fill={colors.accentFill}
          stroke={colors.accent}
        />
        {paths.map(({ verdict, d }) => (
          <Path
            key={verdict}
            d={d}
            stroke={verdictColor(verdict, colors)}
            strokeWidth={clamp(0.6 * step, 0.6, MAX_STROKE)}
          />
        ))}
      </Svg>
    </View>
  );
}
