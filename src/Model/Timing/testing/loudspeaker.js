import { reverberate } from './room.js';
import { decodeWav } from '../../Sound/testing/decodeWav.js';

const TAPS = 8;
const PHASES = 512;
const KERNEL = Float32Array.from({ length: 2 * TAPS * PHASES + 1 }, (_, i) => {
  const x = Math.PI * (i / PHASES - TAPS);
  return x === 0 ? 1 : (Math.sin(x) / x) * Math.cos(x / (2 * TAPS)) ** 2;
});

/** Spreads each sample over `out`, `ratio` apart and from `offset` on. */
function upsample(samples, out, ratio, offset) {
  const step = PHASES / ratio;
  samples.forEach((value, index) => {
    if (value !== 0) {
      const from = offset + (index - TAPS) * ratio;
      const end = Math.min(out.length, from + 2 * TAPS * ratio);
      for (let i = Math.max(0, Math.ceil(from)); i < end; i++) {
        out[i] += value * KERNEL[((i - from) * step + 0.5) | 0];
      }
    }
  });
}

/**
 * A Wav as a microphone hears it from a loudspeaker.
 *
 * @param {object} options
 * @param {number} options.atMs When its first sample arrives.
 * @param {number} options.gain The sample value of the file's full scale.
 * @param {number} [options.ppm] How much faster the speaker's clock runs.
 * @param {number} [options.clipAt] The share of full scale that it can give.
 * @param {(ms: number) => number} [options.volumeAt] A gain before clipping.
 * @param {object} [options.room] As `reverberate` takes it. Dry without.
 */
export function loudspeaker(wav, options) {
  const { sampleRate, length, atMs, gain, ppm = 0, clipAt = 1, room } = options;
  const { volumeAt } = options;
  const file = decodeWav(wav);
  const sound = new Float32Array(length);
  const ratio = sampleRate / file.sampleRate / (1 + ppm / 1e6);
  upsample(file.samples, sound, ratio, (atMs * sampleRate) / 1000);
  for (let i = 0; i < length; i++) {
    const value = volumeAt
      ? sound[i] * volumeAt((1000 * i) / sampleRate)
      : sound[i];
    sound[i] =
      gain * (value > clipAt ? clipAt : value < -clipAt ? -clipAt : value);
  }
  return room ? reverberate(sound, { ...room, sampleRate }) : sound;
}
