import { deviceError } from '../deviceError';
import { fakePermissions } from './fakePermissions';
import { fakeSpeaker } from './fakeSpeaker';

const CHUNK_SAMPLES = 1024;
// Enough for a short chain of promises, such as a poll of the speaker.
const MICROTASKS_PER_CHUNK = 10;

const FRESH = {
  sampleRate: 44100,
  output: { kind: 'wired', latencyMs: 0 },
  startCount: 0,
  isUnavailable: false,
  /** While set, opening waits for this promise. */
  opensAfter: null,
};

let listener = null;

/** The microphone in tests. It hears what it is fed, and nothing else. */
export const fakeMicrophone = {
  ...FRESH,

  get isOpen() {
    return listener !== null;
  },

  /** Delivers an Int16Array in chunks, and moves the speaker on as far. */
  async feed(samples) {
    for (let from = 0; from < samples.length; from += CHUNK_SAMPLES) {
      const chunk = samples.slice(from, from + CHUNK_SAMPLES);
      fakeSpeaker.advance((chunk.length / this.sampleRate) * 1000);
      listener?.onChunk(chunk);
      for (let turn = 0; turn < MICROTASKS_PER_CHUNK; turn++) {
        await null;
      }
    }
  },

  feedSilence(ms) {
    return this.feed(new Int16Array(Math.round((ms / 1000) * this.sampleRate)));
  },

  interrupt(reason = 'interrupted') {
    listener?.onInterrupted(reason);
  },

  reset() {
    Object.assign(this, FRESH);
    listener = null;
  },
};

export async function currentOutput() {
  return fakeMicrophone.output;
}

export async function openInput(callbacks) {
  if (fakePermissions.status !== 'granted') {
    throw deviceError('permission');
  }
  if (fakeMicrophone.isUnavailable) {
    throw deviceError('unavailable');
  }
  if (fakeMicrophone.opensAfter) {
    await fakeMicrophone.opensAfter;
  }
  fakeMicrophone.startCount += 1;
  listener = callbacks;
  return {
    sampleRate: fakeMicrophone.sampleRate,
    output: fakeMicrophone.output,
    close() {
      listener = null;
    },
  };
}
