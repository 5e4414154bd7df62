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

// Android's check calls every refusal 'denied'. Only asking reveals one that is
// for good, so that answer is kept until the player may have changed it.
let isBlocked = false;

function statusOf(result) {
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  return result === RESULTS.DENIED && !isBlocked ? 'denied' : 'blocked';
}

/**
 * 'denied' means that asking may still help, and 'blocked' that only the
 * system's settings can.
 *
 * @returns {Promise<'granted'|'denied'|'blocked'>}
 */
export function checkMicrophone() {
  return check(MICROPHONE).then(statusOf, () => 'denied');
}

/** Shows the system's question if it may, and answers as `checkMicrophone`. */
export async function requestMicrophone() {
  const result = await request(MICROPHONE).catch(() => RESULTS.DENIED);
  isBlocked = result === RESULTS.BLOCKED;
  return statusOf(result);
}

/** Opens the app's page in the system's settings. */
export function openSettings() {
  isBlocked = false;
  return openSystemSettings('application').catch(() => {});
}
