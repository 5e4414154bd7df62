import { Platform } from 'react-native';

/** Whether the system's own headers have their title in the middle. */
export const TITLE_IS_CENTRED = Platform.OS === 'ios';
