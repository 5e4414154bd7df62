import { createFrameSource } from './createFrameSource.js';
import { isPlayed } from './createSoundFinder.js';

/**
 * Follows the pitch of a stream of 16-bit samples, in chunks of any size.
 *
 * @param {object} options `onReading` gets `{atMs, hz, clarity, level}` about
 *   every 20 ms, in one reused object. `hz` is null unless a string or a
 *   tuning A sounds; `level` is 'silent', 'quiet', 'ok' or 'loud'.
 * @returns {{push: function(Int16Array)}}
 */
export function createPitchTracker({ sampleRate, instrument, onReading }) {
  const { push } = createFrameSource({
    sampleRate,
    instrument,
    hearsFork: true,
    onFrame(frame) {
      frame.hz = isPlayed(frame.sound) ? frame.hz : null;
      onReading(frame);
    },
  });
  return { push };
}
