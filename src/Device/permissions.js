import { Platform } from 'react-native';
import {
  check,
  openSettings as openSystemSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

/** False in a browser, where a page cannot open its own site settings. */
export const CAN_OPEN_SETTINGS = true;

const MICROPHONE =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

function statusOf(result) {
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  return result === RESULTS.DENIED ? 'denied' : 'blocked';
}

/**
 * 'denied' means that asking may still help, and 'blocked' that only the
 * system's settings can. Android reveals 'blocked' only when asked.
 *
 * @returns {Promise<'granted'|'denied'|'blocked'>}
 */
export function checkMicrophone() {
  return check(MICROPHONE).then(statusOf, () => 'denied');
}

/** Shows the system's question if it may, and answers as `checkMicrophone`. */
export function requestMicrophone() {
  return request(MICROPHONE).then(statusOf, () => 'denied');
}

/** Opens the app's page in the system's settings. */
export function openSettings() {
  return openSystemSettings('application').catch(() => {});
}
