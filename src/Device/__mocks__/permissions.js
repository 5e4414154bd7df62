import { fakePermissions } from '../testing/fakePermissions';

export const CAN_OPEN_SETTINGS = true;

export async function checkMicrophone() {
  return fakePermissions.status;
}

export async function requestMicrophone() {
  fakePermissions.requestCount += 1;
  if (fakePermissions.status === 'denied') {
    fakePermissions.status = fakePermissions.answer;
  }
  return fakePermissions.status;
}

export async function openSettings() {
  fakePermissions.settingsOpenedCount += 1;
}
