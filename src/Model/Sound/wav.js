import base64 from 'base64-js';

/**
 * @typedef {Iterable<string>} Wav Base64 parts, made as they are asked for,
 *   that together are one 16-bit mono WAV file.
 */

/**
 * Three samples are eight base64 characters with no padding, so stretches of
 * whole groups can be encoded apart and joined as text.
 */
export const GROUP_SAMPLES = 3;
export const GROUP_CHARS = 8;

// A JUNK chunk, which players skip, fills the header to a whole number of groups.
// Silent samples would do that too, but click wherever the sound loops.
export const HEADER_BYTES = 54;
const FULL_SCALE = 32767;

/** The number of samples nearest to `ms` that is a whole number of groups. */
export function samplesIn(ms, sampleRate) {
  return GROUP_SAMPLES * Math.round((ms * sampleRate) / 1000 / GROUP_SAMPLES);
}

/** Encodes samples from -1 to 1, clipping any beyond. */
export function encodeSamples(samples) {
  const { length } = samples;
  const pcm = new Int16Array(length);
  for (let i = 0; i < length; i++) {
    const value = samples[i];
    pcm[i] = FULL_SCALE * (value > 1 ? 1 : value < -1 ? -1 : value);
  }
  return base64.fromByteArray(new Uint8Array(pcm.buffer));
}

function encodeHeader(sampleRate, length) {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  const dataBytes = 2 * length;
  const writeText = (at, text) =>
    bytes.set(
      Array.from(text, (letter) => letter.charCodeAt(0)),
      at,
    );
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, 2 * sampleRate, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  writeText(36, 'JUNK');
  view.setUint32(40, 2, true);
  writeText(46, 'data');
  view.setUint32(50, dataBytes, true);
  return base64.fromByteArray(bytes);
}

/**
 * @param {number} sampleRate
 * @param {number} length In samples.
 * @param {() => Iterable<string>} encodeParts Yields the encoded samples.
 * @returns {Wav} It can be read any number of times.
 */
export function wavOf(sampleRate, length, encodeParts) {
  function* read() {
    yield encodeHeader(sampleRate, length);
    yield* encodeParts();
  }
  return { [Symbol.iterator]: read };
}
