import FFT from 'fft.js';

import { seededRandom } from '../../Music/random.js';

const SIZE = 2 ** 17;
const FIRST_REFLECTION_MS = 3;

function impulseResponse({ sampleRate, rt60Ms, directDb, seed }) {
  const random = seededRandom(seed);
  const length = Math.round((rt60Ms * sampleRate) / 1000);
  const first = (FIRST_REFLECTION_MS * sampleRate) / 1000;
  const response = Float64Array.from({ length }, (_, i) =>
    i < first ? 0 : (random() - 0.5) * 10 ** ((-3 * i) / length),
  );
  const tail = response.reduce((sum, value) => sum + value * value, 0);
  response[0] = Math.sqrt(tail * 10 ** (directDb / 10));
  const size = Math.sqrt(tail + response[0] ** 2);
  return response.map((value) => value / size);
}

/**
 * A sound as heard across a room, at the same mean power.
 *
 * @param {object} room `directDb` is the direct sound above the reverberation.
 * @returns {Float32Array}
 */
export function reverberate(samples, room) {
  const { sampleRate = 44100, rt60Ms = 500, directDb = 5, seed = 1 } = room;
  const response = impulseResponse({ sampleRate, rt60Ms, directDb, seed });
  const fft = new FFT(SIZE);
  const [block, filter, spectrum] = [0, 1, 2].map(
    () => new Float64Array(2 * SIZE),
  );
  response.forEach((value, i) => (block[2 * i] = value));
  fft.transform(filter, block);

  // Two stretches go through each transform, as its real and imaginary parts.
  const hop = SIZE - response.length;
  const { length } = samples;
  const out = new Float32Array(length + 2 * SIZE);
  for (let at = 0; at < length; at += 2 * hop) {
    block.fill(0);
    for (let i = 0; i < hop && at + i < length; i++) {
      block[2 * i] = samples[at + i];
      block[2 * i + 1] = at + hop + i < length ? samples[at + hop + i] : 0;
    }
    fft.transform(spectrum, block);
    for (let i = 0; i < 2 * SIZE; i += 2) {
      const re = spectrum[i];
      spectrum[i] = re * filter[i] - spectrum[i + 1] * filter[i + 1];
      spectrum[i + 1] = re * filter[i + 1] + spectrum[i + 1] * filter[i];
    }
    fft.inverseTransform(block, spectrum);
    for (let i = 0; i < SIZE; i++) {
      out[at + i] += block[2 * i];
      out[at + hop + i] += block[2 * i + 1];
    }
  }
  return out.subarray(0, length);
}
