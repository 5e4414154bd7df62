import { Platform } from 'react-native';

/** Whether the system's picker is a wheel in the page, not a menu over it. */
export const PICKER_IS_WHEEL = Platform.OS === 'ios';

/** As good as invisible. TalkBack skips a view with no opacity at all. */
export const UNSEEN_OPACITY = Platform.OS === 'android' ? 0.01 : 0;
