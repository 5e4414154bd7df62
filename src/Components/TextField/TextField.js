import { TextInput } from 'react-native';

import {
  RADIUS,
  TOUCH_TARGET,
  TYPE,
  themedStyles,
  useTheme,
} from '../../Theme';

const useStyles = themedStyles((colors) => ({
  field: {
    backgroundColor: colors.fill,
    borderRadius: RADIUS,
    color: colors.text,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));

/** A line of typed text. Other props go to `TextInput`. */
export default function TextField({ label, style, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      maxFontSizeMultiplier={TYPE.body.maxScale}
      placeholderTextColor={colors.secondaryText}
      returnKeyType="done"
      style={[styles.field, style]}
      {...rest}
    />
  );
}
