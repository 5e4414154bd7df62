import { crossBridge, EMITTER, nativeError } from './bridge';

// Both platforms aim at 1,024 samples, but a read may come back short.
const CHUNK_SAMPLES = [1024, 1024, 441, 1024, 1, 960];

/** RNAudioRecord's native half, as patched. */
export function createRecorder(emit, onTimePassed) {
  const recorder = {
    isRecording: false,
    options: null,
    /** The code that `start` rejects with, if any. */
    refusal: null,
    output: { kind: 'wired', latencyMs: null },

    /** Sends an Int16Array as base64 events, in uneven chunks. */
    async hear(samples) {
      for (let from = 0, count = 0; from < samples.length; count++) {
        const size = CHUNK_SAMPLES[count % CHUNK_SAMPLES.length];
        const chunk = samples.slice(from, from + size);
        from += size;
        onTimePassed((1000 * chunk.length) / recorder.options.sampleRate);
        if (recorder.isRecording) {
          emit('data', Buffer.from(chunk.buffer).toString('base64'));
        }
        await crossBridge();
      }
    },

    interrupt: (reason) => emit('interrupted', reason),

    module: {
      ...EMITTER,
      init(options) {
        recorder.options = options;
      },
      async start() {
        await crossBridge();
        if (recorder.refusal) {
          throw nativeError(recorder.refusal);
        }
        recorder.isRecording = true;
      },
      async getOutput() {
        await crossBridge();
        return recorder.output;
      },
      releaseSession: jest.fn(),
      async stop() {
        await crossBridge();
        recorder.isRecording = false;
      },
    },
  };
  return recorder;
}
