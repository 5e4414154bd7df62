import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../Theme';

const CENTRED = { justifyContent: 'center' };

/**
 * Shows that something is under way.
 * @param {string} [props.label] What that is. Without it, screen readers skip
 *   the spinner.
 */
export default function Spinner({ label, style }) {
  const { colors } = useTheme();
  const spoken = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
  };
  // On phones ActivityIndicator ignores the aria props, and View doesn't.
  return (
    <View style={[CENTRED, style]} {...spoken}>
      <View aria-hidden>
        <ActivityIndicator color={colors.accent} />
      </View>
    </View>
  );
}
