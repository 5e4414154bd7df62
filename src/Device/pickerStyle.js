import { Platform } from 'react-native';

/** Whether the system's picker is a wheel in the page, not a menu over it. */
export const PICKER_IS_WHEEL = Platform.OS === 'ios';
