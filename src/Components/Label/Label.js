import { StyleSheet, Text } from 'react-native';

import { TYPE, useTheme } from '../../Theme';

const styles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(TYPE).map(([variant, { fontSize, fontWeight }]) => [
      variant,
      { fontSize, fontWeight },
    ]),
  ),
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

/**
 * All of the app's text. Other props go to `Text`.
 * @param {'display'|'title'|'heading'|'body'|'caption'} [props.variant]
 * @param {string} [props.color] The name of a theme colour.
 */
export default function Label({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...rest}
    />
  );
}
