import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '../Theme';

/**
 * The width of a card on a page, known before layout, so that a chart is drawn
 * once. A browser's scroll bar can leave the card a little narrower.
 */
export function useCardWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}
