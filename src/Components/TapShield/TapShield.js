import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The taps of a double tap are up to this far apart, as on Android.
const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment, so that the second tap of a double tap can't
 * press whatever the first one brought under the finger. It must be the last
 * child. A new `key` raises it again.
 */
export default function TapShield() {
  const [isUp, setIsUp] = useState(true);

  useEffect(function lowerSoon() {
    const timer = setTimeout(setIsUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);

  // Android would flatten a view that draws nothing, and let the tap through.
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
