import { StyleSheet } from 'react-native';

import Label from '../Label';

export const CHART_TEXT_HEIGHT = 14;

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: CHART_TEXT_HEIGHT, textAlign: 'center' },
});

/**
 * Small text on a chart. It doesn't grow with the system's text; the chart's own
 * label says it all.
 */
export default function ChartText({ style, ...rest }) {
  return (
    <Label
      allowFontScaling={false}
      color="secondaryText"
      style={[styles.text, style]}
      {...rest}
    />
  );
}
