import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GUTTER, useTheme } from '../../Theme';
import ChartText, { CHART_TEXT_HEIGHT } from '../ChartText';
import ChartTicks, { TICKS_WIDTH } from '../ChartTicks';
import { useCardWidth } from '../useCardWidth';
import { barsPath, dotsPath, linePaths } from './chartPaths';

/** Room above and below the plot, for a dot on its edge. */
const MARGIN = 9;
const GAP = 4;
const MAX_BAR_WIDTH = 22;
const REST_DOT_RADIUS = 1.5;

/** So few points have room for their values, their labels and full-size dots. */
const FEW_POINTS = 7;

const styles = StyleSheet.create({
  chart: { paddingLeft: TICKS_WIDTH, paddingTop: GAP },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: { flex: 1 },
  values: { height: CHART_TEXT_HEIGHT },
  value: { position: 'absolute' },
});

/**
 * A line or bars over evenly spaced points, in a card. The line is dashed across
 * points without a value. Values stand above the plot, where no line runs.
 *
 * @param {string} props.description What the chart shows, for screen readers.
 * @param {'line'|'bars'} props.kind
 * @param {{value: ?number, label?: string, isRest?: boolean}[]} props.points
 *   Each of a few points has a `label`; of many, the first, middle and last.
 *   `isRest` puts a grey dot under the axis.
 * @param {number[]} props.ticks Ascending in even steps; they bound the plot.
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
  height = 100,
}) {
  const { colors } = useTheme();
  const width = useCardWidth() - 2 * GUTTER - TICKS_WIDTH;
  const bottom = MARGIN + height;
  const step = width / points.length;
  const areFew = points.length <= FEW_POINTS;

  function yOf(value) {
    const range = ticks[ticks.length - 1] - ticks[0];
    return bottom - ((value - ticks[0]) / range) * height;
  }

  const placed = points.map(({ value, isRest }, index) => ({
    value,
    isRest,
    index,
    x: (index + 0.5) * step,
    y: value === null ? bottom + MARGIN - 3 : yOf(value),
  }));
  const filled = placed.filter(({ value }) => value !== null);
  const rests = placed.filter(({ isRest }) => isRest);
  const { joined, bridged } = linePaths(kind === 'line' ? filled : []);
  const marks =
    kind === 'line'
      ? dotsPath(filled, areFew ? 4 : Math.min(2.5, step / 2))
      : barsPath(filled, Math.min(0.7 * step, MAX_BAR_WIDTH), bottom);
  const stroke = { fill: 'none', stroke: colors.accent };
  const top = GAP + (areFew ? CHART_TEXT_HEIGHT : 0) + MARGIN;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <ChartTicks
        texts={ticks.map((tick) => writeTick(tick)).reverse()}
        plot={{ top, height }}
      />
      {areFew && (
        <View style={styles.values}>
          {filled.map(({ value, index }) => (
            <ChartText
              key={index}
              bold
              color="text"
              style={[
                styles.value,
                {
                  left: `${(100 * index) / points.length}%`,
                  width: `${100 / points.length}%`,
                },
              ]}
            >
              {write(value)}
            </ChartText>
          ))}
        </View>
      )}
      <Svg
        width="100%"
        height={bottom + MARGIN}
        viewBox={`0 0 ${width} ${bottom + MARGIN}`}
        preserveAspectRatio="none"
      >
        <Path
          d={ticks.map((tick) => `M0 ${yOf(tick)}H${width}`).join('')}
          stroke={colors.fill}
        />
        {rests.length > 0 && (
          <Path d={dotsPath(rests, REST_DOT_RADIUS)} fill={colors.muted} />
        )}
        {joined !== '' && <Path d={joined} {...stroke} strokeWidth={2} />}
        {bridged !== '' && (
          <Path d={bridged} {...stroke} strokeDasharray="2 3" />
        )}
        <Path d={marks} fill={colors.accent} />
      </Svg>
      <View style={styles.row}>
        {points.map(
          ({ label }, index) =>
            label && (
              <ChartText key={index} style={areFew && styles.cell}>
                {label}
              </ChartText>
            ),
        )}
      </View>
    </View>
  );
}
