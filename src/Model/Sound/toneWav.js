import { partialsWav, SAMPLE_RATE } from './partialsWav.js';

/** Long enough to tune a string by. */
export const TONE_MS = 1500;

// A phone's speaker gives next to nothing below 400 Hz, so a low note is
// carried by its harmonics: they keep their strength up to about here.
const BRIGHT_HZ = 700;
const MOST_HARMONICS = 24;
const HIGHEST_HZ = 0.45 * SAMPLE_RATE;
const PEAK = 0.85;
const POINTS_IN_PERIOD = 256;

/** The harmonics of a tone, with phases spread so that it is loud. */
function harmonicsOf(hz) {
  const length = Math.min(MOST_HARMONICS, Math.floor(HIGHEST_HZ / hz));
  const harmonics = Array.from({ length }, (_, i) => ({
    hz: (i + 1) * hz,
    gain: 1 / (1 + (((i + 1) * hz) / Math.max(BRIGHT_HZ, hz)) ** 2),
    phase: (Math.PI * i * i) / length,
  }));
  let peak = 0;
  for (let point = 0; point < POINTS_IN_PERIOD; point++) {
    const angle = (2 * Math.PI * point) / POINTS_IN_PERIOD;
    const value = harmonics.reduce(
      (sum, { gain, phase }, i) =>
        sum + gain * Math.sin((i + 1) * angle + phase),
      0,
    );
    peak = Math.max(peak, Math.abs(value));
  }
  return harmonics.map((h) => ({ ...h, gain: (h.gain * PEAK) / peak }));
}

/**
 * @param {object} tone
 * @param {number | number[]} tone.hz One pitch, or several to play in turn.
 * @param {number | number[]} tone.durationMs Of every pitch, or of each.
 * @returns {Wav} With the whole length as its `durationMs`.
 */
export function toneWav({ hz, durationMs }) {
  const harmonics = new Map();
  let endMs = 0;
  const partials = [hz].flat().flatMap((pitch, i) => {
    if (!harmonics.has(pitch)) {
      harmonics.set(pitch, harmonicsOf(pitch));
    }
    const span = { onsetMs: endMs, durationMs: durationMs[i] ?? durationMs };
    endMs += span.durationMs;
    return harmonics.get(pitch).map((harmonic) => ({ ...harmonic, ...span }));
  });
  return { ...partialsWav({ durationMs: endMs, partials }), durationMs: endMs };
}
