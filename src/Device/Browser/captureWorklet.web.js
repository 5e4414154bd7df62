/* global AudioWorkletProcessor, registerProcessor */

// As on phones: about 20 ms.
const CHUNK_SAMPLES = 1024;
const RENDER_QUANTUM = new Float32Array(128);
const FULL_SCALE = 32767;

/** Runs on the audio thread, and posts its input as 16-bit chunks. */
class Capture extends AudioWorkletProcessor {
  constructor() {
    super();
    this.chunk = new Int16Array(CHUNK_SAMPLES);
    this.filled = 0;
  }

  process([channels]) {
    // Samples are the session's clock, so a gap in the input counts as silence.
    const samples = channels[0] ?? RENDER_QUANTUM;
    for (let index = 0; index < samples.length; index++) {
      const clipped = Math.max(-1, Math.min(1, samples[index]));
      this.chunk[this.filled++] = Math.round(clipped * FULL_SCALE);
      if (this.filled === CHUNK_SAMPLES) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', Capture);
