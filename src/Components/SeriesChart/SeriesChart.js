import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../Theme';
import ChartText, { CHART_TEXT_HEIGHT } from '../ChartText';
import { useSize } from '../useSize';
import { barsPath, dotsPath, linePaths } from './chartPaths';

const AXIS_WIDTH = 40;
const AXIS_GAP = 6;
const TOP = 20;
const UNDER_PLOT = 12;
const LABEL_WIDTH = 64;
const MAX_BAR_WIDTH = 22;
const REST_DOT_RADIUS = 1.5;

/** A point this wide has room for its value and for a full-size dot. */
const ROOMY_STEP = 32;

/**
 * A line or bars over evenly spaced points. The line is dashed across points
 * without a value.
 *
 * @param {string} props.description What the chart shows, for screen readers.
 * @param {'line'|'bars'} props.kind
 * @param {{value: ?number, label?, note?, isRest?}[]} props.points
 *   `label` and `note` are written under the axis; `isRest` puts a grey dot there.
 * @param {number[]} props.ticks Ascending; the first and last bound the plot.
 * @param {(value: number) => string} props.write Words a value.
 * @param {(tick: number) => string} [props.writeTick] Where ticks read differently.
 * @param {number} [props.height] Of the plot, in points.
 */
export default function SeriesChart({
  description,
  kind,
  points,
  ticks,
  write,
  writeTick = write,
  height = 110,
}) {
  const { colors } = useTheme();
  const { size, ref, onLayout } = useSize();
  const width = size?.width ?? 0;
  const bottom = TOP + height;
  const labelY = bottom + UNDER_PLOT + CHART_TEXT_HEIGHT / 2;
  const lines = points.some(({ note }) => note) ? 2 : 1;
  const fullHeight = bottom + UNDER_PLOT + lines * CHART_TEXT_HEIGHT;
  const step = (width - AXIS_WIDTH) / points.length;
  const isRoomy = step >= ROOMY_STEP;

  function yOf(value) {
    const range = ticks[ticks.length - 1] - ticks[0];
    return bottom - ((value - ticks[0]) / range) * height;
  }

  const placed = points.map((point, index) => ({
    ...point,
    index,
    x: AXIS_WIDTH + (index + 0.5) * step,
    y: point.value === null ? bottom + UNDER_PLOT / 2 : yOf(point.value),
  }));
  const filled = placed.filter(({ value }) => value !== null);
  const rests = placed.filter(({ isRest }) => isRest);
  const grid = ticks.map((tick) => `M${AXIS_WIDTH} ${yOf(tick)}H${width}`);
  const { joined, bridged } = linePaths(filled);
  const stroke = { fill: 'none', stroke: colors.accent };

  function textAt({ x, index }, y, text, props) {
    const left = Math.min(x - LABEL_WIDTH / 2, width - LABEL_WIDTH);
    const isPushedIn = left < x - LABEL_WIDTH / 2;
    const box =
      isPushedIn && isRoomy
        ? { left: x - step / 2, width: step }
        : { left, width: LABEL_WIDTH, align: isPushedIn ? 'right' : 'center' };
    return (
      Boolean(text) && (
        <ChartText key={index} y={y} {...box} {...props}>
          {text}
        </ChartText>
      )
    );
  }

  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={description}
      style={{ height: fullHeight }}
      onLayout={onLayout}
    >
      {width > AXIS_WIDTH && (
        <>
          <Svg width={width} height={fullHeight}>
            <Path d={grid.join('')} stroke={colors.fill} />
            <Path d={grid[0]} stroke={colors.separator} />
            <Path d={dotsPath(rests, REST_DOT_RADIUS)} fill={colors.muted} />
            {kind === 'bars' ? (
              <Path
                d={barsPath(
                  filled,
                  Math.min(0.7 * step, MAX_BAR_WIDTH),
                  bottom,
                )}
                fill={colors.accent}
              />
            ) : (
              <>
                <Path d={joined} {...stroke} strokeWidth={2} />
                <Path d={bridged} {...stroke} strokeDasharray="2 3" />
                <Path
                  d={dotsPath(filled, isRoomy ? 4 : Math.min(2.5, step / 2))}
                  fill={colors.accent}
                />
              </>
            )}
          </Svg>
          {ticks.map((tick) => (
            <ChartText
              key={tick}
              align="right"
              left={0}
              width={AXIS_WIDTH - AXIS_GAP}
              y={yOf(tick)}
            >
              {writeTick(tick)}
            </ChartText>
          ))}
          {isRoomy &&
            filled.map((point) =>
              textAt(point, point.y - 13, write(point.value), {
                bold: true,
                color: 'text',
              }),
            )}
          {placed.map((point) => textAt(point, labelY, point.label))}
          {placed.map((point) =>
            textAt(point, labelY + CHART_TEXT_HEIGHT, point.note),
          )}
        </>
      )}
    </View>
  );
}
