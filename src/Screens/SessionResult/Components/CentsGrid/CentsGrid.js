import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import ChartTicks, { TICKS_WIDTH } from '../../../../Components/ChartTicks';
import { useTheme } from '../../../../Theme';
import { useTexts } from '../../../../Translations/useTexts';
import { yOfCents } from '../../utils/centsScale';

const styles = StyleSheet.create({
  grid: { left: TICKS_WIDTH, position: 'absolute', top: 0 },
});

/**
 * What lies behind a plot of cents: its ticks, its lines and the tolerance band.
 *
 * @param {{top: number, height: number}} props.plot
 * @param {number[]} props.ticks Evenly spaced, from the top down through 0.
 * @param [props.children] Shapes to draw on it.
 */
export default function CentsGrid({
  plot,
  ticks,
  toleranceCents,
  width,
  children,
}) {
  const { colors } = useTheme();
  const { format } = useTexts();
  const yOf = (cents) => plot.top + yOfCents(cents, plot.height, ticks[0]);
  const lineAt = (cents) => `M0 ${yOf(cents)}H${width}`;
  return (
    <>
      <ChartTicks
        texts={ticks.map((cents) => format.signed(cents))}
        plot={plot}
      />
      <Svg
        aria-hidden
        width={width}
        height={2 * plot.top + plot.height}
        style={styles.grid}
      >
        <Path d={ticks.map(lineAt).join('')} stroke={colors.fill} />
        <Path
          d={lineAt(0)}
          stroke={colors.inTuneFill}
          strokeWidth={yOf(-toleranceCents) - yOf(toleranceCents)}
        />
        <Path d={lineAt(0)} stroke={colors.muted} />
        {children}
      </Svg>
    </>
  );
}
