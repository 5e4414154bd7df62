import { useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '../Theme';

const USUAL_HEIGHT = 54;
// Below this a phone lies sideways, and its content needs every line.
const SHORT_WINDOW = 480;

/** The height of the header and of the tab bar, without the system's insets. */
export function useBars() {
  const { width, height } = useWindowDimensions();
  const isSlim = width > height && height < SHORT_WINDOW;
  return { isSlim, barHeight: isSlim ? TOUCH_TARGET : USUAL_HEIGHT };
}
