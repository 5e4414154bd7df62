import { deviceError } from '../deviceError';

// Processing meant for speech takes a held note for noise and fades it out.
const UNPROCESSED = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/**
 * Opens the microphone, asking for it if need be. Rejects with the code
 * 'permission' or 'unavailable'.
 */
export async function requestStream() {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    const isRefused = error.name === 'NotAllowedError';
    throw deviceError(isRefused ? 'permission' : 'unavailable', error.message);
  }
}

export function closeStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}
