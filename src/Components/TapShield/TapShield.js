import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The taps of a double tap are up to this far apart, as on Android.
const DOUBLE_TAP_MS = 300;

const shields = new Set();

/** Call it when something new may have come to lie under the finger. */
export function shieldTaps() {
  shields.forEach((raise) => raise());
}

/**
 * An `onPress` that raises the shield. A busy phone may aim the second tap
 * before the shield is drawn, so that one is told by its touch's own time.
 */
export function usePressOnce(onPress) {
  const pressedAtMs = useRef(-Infinity);
  return function pressOnce(event) {
    const atMs = event?.nativeEvent?.timestamp;
    if (atMs - pressedAtMs.current < DOUBLE_TAP_MS) {
      return;
    }
    pressedAtMs.current = atMs;
    shieldTaps();
    onPress(event);
  };
}

/**
 * Covers its parent for a moment, at first and after `shieldTaps`, so that the
 * second tap of a double tap presses nothing. The app has one as its last
 * child, and so has a dialog, which is a window of its own.
 */
export default function TapShield() {
  const [timesRaised, setTimesRaised] = useState(1);

  useEffect(function listen() {
    const raise = () => setTimesRaised((times) => times + 1);
    shields.add(raise);
    return () => shields.delete(raise);
  }, []);

  useEffect(
    function lowerSoon() {
      const timer = timesRaised && setTimeout(setTimesRaised, DOUBLE_TAP_MS, 0);
      return () => clearTimeout(timer);
    },
    [timesRaised],
  );

  // Android would flatten a view that draws nothing, and let the tap through.
  return (
    timesRaised > 0 && (
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        testID="tapShield"
      />
    )
  );
}
