import { useWindowDimensions } from 'react-native';

// Above this, two labelled buttons no longer fit side by side.
const LARGE_TEXT_SCALE = 1.3;

/** What decides the screen's layout, and which buttons lose their words. */
export function useScreenShape() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    height,
    isSideways: width > height,
    hasLargeText: fontScale > LARGE_TEXT_SCALE,
  };
}
