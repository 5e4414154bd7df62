import { Platform } from 'react-native';

/**
 * Whether a stack detaches the screens that another covers. In a browser that
 * gives them no size, and a long list then loses its place.
 */
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web';
