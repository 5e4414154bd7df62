import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../Theme';
import { BAND_RADIUS, DEGREES_PER_CENT, PIVOT_Y, WIDTH } from './face';

const LENGTH = 60;
// With a rim in the card's colour, which parts it from the band beneath.
const THICKNESS = 12;
const RIM = 2.5;

// Lets a browser turn the needle as a picture, as phones do anyway.
const styles = StyleSheet.create({
  pointer: { position: 'absolute', willChange: 'transform' },
});

/** The moving part. It follows the shared value `cents` with no render. */
function Pointer({ cents, color, scale }) {
  const { colors } = useTheme();
  const arm = BAND_RADIUS * scale;
  const swing = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${cents.value * DEGREES_PER_CENT}deg` },
      { translateY: -arm },
    ],
  }));
  const atPivot = {
    backgroundColor: colors[color],
    borderColor: colors.surface,
    borderRadius: (THICKNESS / 2) * scale,
    borderWidth: RIM * scale,
    height: LENGTH * scale,
    left: ((WIDTH - THICKNESS) / 2) * scale,
    top: (PIVOT_Y - LENGTH / 2) * scale,
    width: THICKNESS * scale,
  };
  return (
    <Animated.View testID="needle" style={[styles.pointer, atPivot, swing]} />
  );
}

export default memo(Pointer);
