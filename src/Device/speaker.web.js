import { toByteArray } from 'base64-js';

import { joinParts } from './Audio/joinParts';
import { audioContext } from './Browser/audioContext.web';

// A start in the past is moved to the present, which would falsify the
// position. This is longer than the audio thread renders in one go.
const START_LEAD_SECONDS = 0.025;

// Decoding resamples to the hardware's rate, at up to 12 MB a minute. Longer
// sounds keep their own rate, and are resampled more coarsely as they play.
const LONGEST_RESAMPLED_SECONDS = 300;
const SAMPLE_RATE_OFFSET = 24;

/** See speaker.js. A browser loops with no gap, but holds it all in memory. */
export const LOOP_MS = 2 * 60 * 1000;

function decoderFor(file, context) {
  const sampleRate = new DataView(file).getUint32(SAMPLE_RATE_OFFSET, true);
  const seconds = file.byteLength / Int16Array.BYTES_PER_ELEMENT / sampleRate;
  return seconds > LONGEST_RESAMPLED_SECONDS
    ? new OfflineAudioContext(1, 1, sampleRate)
    : context;
}

async function decode(wav) {
  const context = audioContext();
  const parts = [];
  for (const part of joinParts(wav)) {
    if (parts.length > 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    parts.push(toByteArray(part));
  }
  const file = await new Blob(parts).arrayBuffer();
  return decoderFor(file, context).decodeAudioData(file);
}

/** See speaker.js. */
export async function loadSound(wav) {
  let buffer = await decode(wav);
  let source = null;
  let startsAt = 0;

  function stop() {
    if (source) {
      source.onended = null;
      source.stop();
      source.disconnect();
      source = null;
    }
  }

  function play({ loop = false, fromMs = 0, onEnd } = {}) {
    stop();
    if (!buffer) {
      return;
    }
    const context = audioContext();
    source = new AudioBufferSourceNode(context, { buffer, loop });
    source.onended = function finish() {
      stop();
      onEnd?.();
    };
    source.connect(context.destination);
    const when = context.currentTime + START_LEAD_SECONDS;
    source.start(when, fromMs / 1000);
    startsAt = when - fromMs / 1000;
  }

  async function positionMs() {
    if (source?.context.state !== 'running') {
      return null;
    }
    const elapsed = source.context.currentTime - startsAt;
    const seconds = source.loop ? elapsed % buffer.duration : elapsed;
    return seconds > 0 && seconds < buffer.duration ? seconds * 1000 : null;
  }

  function release() {
    stop();
    buffer = null;
  }

  return { play, stop, positionMs, release };
}
