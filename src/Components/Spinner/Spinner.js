import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../Theme';

const ROOM = { justifyContent: 'center', minHeight: 20 };
// Most waits are shorter, and a spinner would only flicker.
const QUIET_MS = 400;

/**
 * Shows that something is under way.
 * @param {string} [props.label] What that is. With it, the spinner stands in
 *   for content, and turns only if that is slow to come. Without it, it answers
 *   a tap at once, and screen readers skip it.
 */
export default function Spinner({ label, style }) {
  const { colors } = useTheme();
  const [isTurning, setIsTurning] = useState(!label);
  useEffect(
    function turnSoon() {
      const timer = !isTurning && setTimeout(setIsTurning, QUIET_MS, true);
      return () => clearTimeout(timer);
    },
    [isTurning],
  );
  const spoken = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
  };
  // On phones ActivityIndicator ignores the aria props, and View doesn't.
  return (
    <View style={[ROOM, style]} {...spoken}>
      {isTurning && (
        <View aria-hidden>
          <ActivityIndicator color={colors.accent} />
        </View>
      )}
    </View>
  );
}
