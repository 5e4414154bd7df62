import { closeStream, requestStream } from './Browser/requestStream.web';

/** See permissions.js. */
export const CAN_OPEN_SETTINGS = false;

// Safari and Firefox go on answering 'prompt' after a grant for one visit.
let wasGranted = false;

async function storedState() {
  try {
    return (await navigator.permissions.query({ name: 'microphone' })).state;
  } catch {
    return 'prompt';
  }
}

export async function checkMicrophone() {
  const state = await storedState();
  if (state === 'denied') {
    return 'blocked';
  }
  return state === 'granted' || wasGranted ? 'granted' : 'denied';
}

export async function requestMicrophone() {
  if ((await storedState()) === 'prompt') {
    try {
      closeStream(await requestStream());
      wasGranted = true;
    } catch (error) {
      // A missing microphone is no refusal: starting it says what is wrong.
      wasGranted = error.code !== 'permission';
    }
  }
  return checkMicrophone();
}

export async function openSettings() {}
