import { CLICK_MS, renderClick } from './click.js';
import {
  encodeSamples,
  GROUP_CHARS,
  GROUP_SAMPLES,
  samplesIn,
  wavOf,
} from './wav.js';

// Few enough writes for a long file, and none that holds the thread for long.
const PART_CHARS = 256 * 1024;
const ENCODED_ZERO = 'A';

/**
 * Clicks with silence between. Each kind of click is encoded once and spliced
 * between runs of encoded silence, so minutes of sound take milliseconds.
 *
 * @param {object} track
 * @param {number} [track.startMs] The time of the first sample.
 * @param {() => Iterable<{ms: number, click: Click}>} track.listClicks In
 *   order. A click that would overlap the one before it is left out.
 * @returns {Wav}
 */
export function clickWav({ sampleRate, startMs = 0, durationMs, listClicks }) {
  const length = samplesIn(durationMs, sampleRate);
  const clickLength = samplesIn(CLICK_MS, sampleRate);

  function* encodeParts() {
    const silence = ENCODED_ZERO.repeat(PART_CHARS);
    const encoded = new Map();
    let pieces = [];
    let room = PART_CHARS;
    let written = 0;

    function add(piece) {
      pieces.push(piece);
      room -= piece.length;
      written += (piece.length / GROUP_CHARS) * GROUP_SAMPLES;
    }

    function takePart() {
      const part = pieces.join('');
      pieces = [];
      room = PART_CHARS;
      return part;
    }

    function* restUntil(sample) {
      while (written < sample) {
        if (room <= 0) {
          yield takePart();
        }
        const chars = ((sample - written) / GROUP_SAMPLES) * GROUP_CHARS;
        add(silence.slice(0, Math.min(chars, room)));
      }
    }

    for (const { ms, click } of listClicks()) {
      const at = samplesIn(ms - startMs, sampleRate);
      if (at >= written && at + clickLength <= length) {
        yield* restUntil(at);
        const isNew = !encoded.has(click);
        if (isNew) {
          encoded.set(click, encodeSamples(renderClick(click, sampleRate)));
        }
        add(encoded.get(click));
        if (isNew) {
          // Rendering a click is slow, so each part holds at most one new click.
          yield takePart();
        }
      }
    }
    yield* restUntil(length);
    yield takePart();
  }

  return wavOf(sampleRate, length, encodeParts);
}
