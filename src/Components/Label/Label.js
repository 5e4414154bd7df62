import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';

import { TYPE, useInks } from '../../Theme';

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

/** A browser reads an alert out by itself. A phone must be told to. */
function AlertText(props) {
  useEffect(
    function announce() {
      AccessibilityInfo.announceForAccessibility(props.children);
    },
    [props.children],
  );
  return <Text {...props} />;
}

/**
 * All of the app's text. Other props go to `Text`. With the role 'alert', its
 * child must be one string.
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
  const inks = useInks();
  const Words = rest.role === 'alert' ? AlertText : Text;
  return (
    <Words
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[
        styles[variant],
        bold && styles.bold,
        centered && styles.centered,
        inks[color],
        style,
      ]}
      {...rest}
    />
  );
}
