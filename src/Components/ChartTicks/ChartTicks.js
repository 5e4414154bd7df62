import { StyleSheet } from 'react-native';

import ChartText from '../ChartText';

/** The room that a chart leaves for its ticks, on its left. */
export const TICKS_WIDTH = 38;

const styles = StyleSheet.create({
  ticks: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    textAlign: 'right',
    width: TICKS_WIDTH - 5,
  },
});

/**
 * The evenly spaced values of a plot's axis, as the lines of one text.
 *
 * @param {string[]} props.texts From the top down.
 * @param {{top: number, height: number}} props.plot In points.
 */
export default function ChartTicks({ texts, plot }) {
  const lineHeight = plot.height / (texts.length - 1);
  return (
    <ChartText
      aria-hidden
      style={[styles.ticks, { lineHeight, top: plot.top - lineHeight / 2 }]}
    >
      {texts.join('\n')}
    </ChartText>
  );
}
