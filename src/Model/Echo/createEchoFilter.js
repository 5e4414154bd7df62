import { createEchoGate } from './createEchoGate.js';
import { createNotches } from './createNotches.js';
import { createSpeakerWatch } from './createSpeakerWatch.js';
import { isHeadphones } from './isHeadphones.js';

const FULL_SCALE = 32767;

/**
 * Takes the app's own accompaniment out of what the microphone hears. A room
 * changes a sinusoid's level and phase but not its frequency, so a notch on
 * each sounding partial works in any room, with nothing to learn.
 *
 * With headphones it changes nothing, until it is told of a loudspeaker or
 * notices one.
 *
 * @param {object} options
 * @param {Partial[]} options.partials In plan time, in order of onset.
 * @param {object[]} options.notes The player's, in order.
 * @param {Output} options.output
 * @param {number} options.longestChunk In samples.
 */
export function createEchoFilter(options) {
  const { partials, notes, referenceHz, sampleRate, longestChunk } = options;
  const notches = createNotches(partials, sampleRate);
  const gate = createEchoGate(notes, referenceHz);
  const hearsSpeaker = createSpeakerWatch(notches, referenceHz);
  const work = new Float64Array(longestChunk);
  const cleaned = new Int16Array(longestChunk);
  let isEngaged = !isHeadphones(options.output);

  /**
   * @param {Int16Array} chunk
   * @param {number} fromMs The plan time that is heard as the chunk begins.
   * @returns {Int16Array} Valid until the next call.
   */
  function clean(chunk, fromMs) {
    const { length } = chunk;
    const toMs = fromMs + (1000 * length) / sampleRate;
    const samples = work;
    const out = cleaned;
    samples.set(chunk);
    notches.apply(samples, length, fromMs, toMs);
    let removed = 0;
    let kept = 0;
    for (let i = 0; i < length; i++) {
      const value = samples[i];
      const difference = chunk[i] - value;
      removed += difference * difference;
      kept += value * value;
      out[i] =
        value > FULL_SCALE
          ? FULL_SCALE
          : value < -FULL_SCALE
            ? -FULL_SCALE
            : value;
    }
    gate.update(removed / length / FULL_SCALE ** 2, fromMs, toMs);
    isEngaged ||= hearsSpeaker(kept / (kept + removed), toMs - fromMs);
    return isEngaged ? out.subarray(0, length) : chunk;
  }

  return {
    clean,
    /** Says that the loudspeaker is in use. */
    engage() {
      isEngaged = true;
    },
    /** Whether a frame of the cleaned sound is only what the notches left. */
    isOwnSound: (frame) => isEngaged && !gate.admits(frame),
  };
}
