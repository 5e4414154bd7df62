/**
 * The newest `size` samples of a sound, with a delayed copy of itself added. It has a
 * band's `samples`, `energy` and `end`, and is filled by `apply`.
 */
export function createComb(size) {
  const samples = new Float32Array(size);
  const energy = new Float64Array(size + 1);

  /**
   * A gain of -1 cancels every harmonic of a note whose period is the delay.
   * A gain of 1 with a delay of one sample takes out the top of the band.
   *
   * @returns {number} The result's energy as a share of the sound's.
   */
  function apply(sound, delay, gain) {
    const { samples: heard, end } = sound;
    const whole = Math.floor(delay);
    const far = gain * (delay - whole);
    const near = gain - far;
    let sum = 0;
    for (let i = 0, j = end - size; j < end; i++, j++) {
      const x = heard[j] + near * heard[j - whole] + far * heard[j - whole - 1];
      samples[i] = x;
      sum += x * x;
      energy[i + 1] = sum;
    }
    return sum / (sound.energy[end] - sound.energy[end - size]);
  }

  return { samples, energy, end: size, apply };
}
