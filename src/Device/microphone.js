import AudioRecord from 'react-native-audio-record';

import { decodePcm } from '../Model/Pitch/pcm.js';
import { exclusiveMicrophone } from './Audio/exclusiveMicrophone';
import { deviceError } from './deviceError';

// The one rate that every Android device must support.
const SAMPLE_RATE = 44100;

async function openInput({ onChunk, onInterrupted }) {
  const subscriptions = [
    AudioRecord.on('data', (base64) => onChunk(decodePcm(base64))),
    AudioRecord.on('interrupted', onInterrupted),
  ];

  async function close() {
    await AudioRecord.stop();
    subscriptions.forEach((subscription) => subscription.remove());
  }

  try {
    AudioRecord.init({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
    });
    await AudioRecord.start();
  } catch (error) {
    await close();
    const code = error.code === 'permission' ? 'permission' : 'unavailable';
    throw deviceError(code, error.message);
  }
  return { sampleRate: SAMPLE_RATE, close };
}

/**
 * Starts listening, in place of whoever listened before.
 *
 * `onChunk` gets mono samples as an Int16Array that is valid only during the
 * call. `onInterrupted` gets 'interrupted' (a call, another app),
 * 'routeChanged' (headphones) or 'failed', and the microphone is then closed.
 * Rejects with the code 'permission' or 'unavailable'.
 *
 * @type {function({onChunk, onInterrupted}): Promise<{sampleRate, stop}>}
 */
export const startMicrophone = exclusiveMicrophone(openInput);
