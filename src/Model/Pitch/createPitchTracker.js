import { createFrameSource } from './createFrameSource.js';

/**
 * Follows the pitch of a stream of 16-bit samples, in chunks of any size.
 *
 * @param {object} options `onReading` gets `{atMs, hz, clarity, level}` about
 *   every 20 ms, in one reused object. `hz` is null when there is no pitch;
 *   `level` is 'silent', 'quiet', 'ok' or 'loud'.
 * @returns {{push: function(Int16Array)}}
 */
export function createPitchTracker({ sampleRate, instrument, onReading }) {
  const { push } = createFrameSource({
    sampleRate,
    instrument,
    onFrame: onReading,
  });
  return { push };
}
