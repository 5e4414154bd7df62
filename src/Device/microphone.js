import { NativeModules, Platform } from 'react-native';
import AudioRecord from 'react-native-audio-record';

import { decodePcm } from '../Model/Pitch/pcm.js';
import { holdAudioSession } from './Audio/audioSession';
import { exclusiveMicrophone } from './Audio/exclusiveMicrophone';
import { deviceError } from './deviceError';

// The one rate that every Android device must support.
const SAMPLE_RATE = 44100;

// Estimates, for where the system reports no latency.
const USUAL_LATENCY_MS = Platform.OS === 'ios' ? 30 : 80;
const BLUETOOTH_LATENCY_MS = 150;

/**
 * Where the app's sound goes now.
 * @returns {Promise<import('../Model/Timing/outputDelays').Output>}
 */
export async function currentOutput() {
  const { kind, latencyMs } = await NativeModules.RNAudioRecord.getOutput();
  const usualMs =
    kind === 'bluetooth' ? BLUETOOTH_LATENCY_MS : USUAL_LATENCY_MS;
  return { kind, latencyMs: Math.round(latencyMs || usualMs) };
}

async function openInput({ onChunk, onInterrupted }) {
  const releaseSession = holdAudioSession();
  const subscriptions = [
    AudioRecord.on('data', (base64) => onChunk(decodePcm(base64))),
    AudioRecord.on('interrupted', onInterrupted),
  ];

  async function close() {
    await AudioRecord.stop();
    releaseSession();
    subscriptions.forEach((subscription) => subscription.remove());
  }

  try {
    AudioRecord.init({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
    });
    await AudioRecord.start();
    return { sampleRate: SAMPLE_RATE, output: await currentOutput(), close };
  } catch (error) {
    await close();
    const code = error.code === 'permission' ? 'permission' : 'unavailable';
    throw deviceError(code, error.message);
  }
}

/**
 * Starts listening, in place of whoever listened before.
 *
 * `onChunk` gets mono samples as an Int16Array that is valid only during the
 * call. `onInterrupted` gets 'interrupted' (a call, another app),
 * 'routeChanged' (headphones), 'silenced' (the system sends only silence) or
 * 'failed', and the microphone is then closed. Rejects with the code
 * 'permission' or 'unavailable'.
 *
 * @type {({onChunk, onInterrupted}) => Promise<{sampleRate, output, stop}>}
 */
export const startMicrophone = exclusiveMicrophone(openInput);
