import { Platform } from 'react-native';

/** Whether the system's own headers have their title in the middle. */
export const TITLE_IS_CENTRED = Platform.OS === 'ios';

/** VoiceOver knows no role 'tab', and reads a tab as a selected button. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The earliest word of the keyboard. Android gives none until it has moved. */
export const KEYBOARD_EVENTS =
  Platform.OS === 'ios'
    ? { show: 'keyboardWillShow', hide: 'keyboardWillHide' }
    : { show: 'keyboardDidShow', hide: 'keyboardDidHide' };
