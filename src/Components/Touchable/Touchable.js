import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET, useTheme } from '../../Theme';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export default function Touchable({ style, disabled, ...rest }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.separator }}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
