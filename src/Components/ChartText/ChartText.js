import { StyleSheet } from 'react-native';

import Label from '../Label';

export const CHART_TEXT_HEIGHT = 14;

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: CHART_TEXT_HEIGHT, position: 'absolute' },
});

/**
 * Small text laid over a chart, in a box from `left`, its middle at `y`. It
 * doesn't grow with the system's text; the chart's own label says it all.
 */
export default function ChartText({ left, width, y, align, ...rest }) {
  const top = y - CHART_TEXT_HEIGHT / 2;
  return (
    <Label
      allowFontScaling={false}
      color="secondaryText"
      style={[styles.text, { left, top, width, textAlign: align ?? 'center' }]}
      {...rest}
    />
  );
}
