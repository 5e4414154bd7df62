import { HEADER_BYTES } from '../wav.js';

const SAMPLE_RATE_AT = 24;

/** Reads a Wav part by part, as a phone writes it. Samples run from -1 to 1. */
export function decodeWav(wav) {
  const file = Buffer.concat(
    Array.from(wav, (part) => Buffer.from(part, 'base64')),
  );
  const pcm = new Int16Array(
    new Uint8Array(file.subarray(HEADER_BYTES)).buffer,
  );
  const samples = new Float32Array(pcm.length);
  for (let i = 0; i < pcm.length; i++) {
    samples[i] = pcm[i] / 32767;
  }
  return { sampleRate: file.readUInt32LE(SAMPLE_RATE_AT), samples, pcm };
}
