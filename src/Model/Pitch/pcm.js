import base64 from 'base64-js';

/**
 * Decodes a microphone chunk of little-endian 16-bit samples.
 *
 * @param {string} chunk Base64, without line breaks.
 * @returns {Int16Array}
 */
export function decodePcm(chunk) {
  const bytes = base64.toByteArray(chunk);
  return new Int16Array(bytes.buffer, 0, bytes.length >> 1);
}
