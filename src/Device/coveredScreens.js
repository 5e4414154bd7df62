import { Platform } from 'react-native';

/**
 * Whether a navigator detaches the screens that another covers. In a browser that
 * gives them no size, and a long list then loses its place.
 */
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web';

/** Hides a tab that is not detached, also from the keyboard, and keeps its size. */
export const COVERED_TAB = DETACHES_COVERED_SCREENS
  ? null
  : { contentVisibility: 'hidden' };
