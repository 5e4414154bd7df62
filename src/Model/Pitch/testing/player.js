import { midiToHz } from '../../Music/frequency.js';
import { seededRandom } from '../../Music/random.js';

// Looking Math up for every sample is slow inside Jest's sandbox.
const { ceil, cos, exp, floor, hypot, max, min, round, sin, sqrt } = Math;
const { LN10, PI, SQRT2 } = Math;

const FULL_SCALE = 32767;
const BOWED = [1, 0.6, 0.45, 0.3, 0.2, 0.12];
const ATTACK_MS = 12;
const RELEASE_MS = 20;
const SWELL_HZ = 0.7;
const TAIL_MS = 500;
const WAVE_SIZE = 4096;

/** A level in dBFS as a sample value. */
export function amplitudeOf(db) {
  return FULL_SCALE * 10 ** (db / 20);
}

/** Rounds to 16 bits, clipping as a microphone would. */
export function toPcm(signal) {
  const pcm = new Int16Array(signal.length);
  for (let i = 0; i < pcm.length; i++) {
    pcm[i] = max(-FULL_SCALE, min(FULL_SCALE, round(signal[i])));
  }
  return pcm;
}

/** One period of the given harmonics, with an RMS of 1. */
function waveOf(harmonics) {
  const wave = new Float32Array(WAVE_SIZE + 1);
  const rms = hypot(...harmonics) / SQRT2;
  harmonics.forEach((size, index) => {
    const step = (2 * PI * (index + 1)) / WAVE_SIZE;
    for (let i = 0; i <= WAVE_SIZE; i++) {
      wave[i] += (size / rms) * sin(step * i + index * index);
    }
  });
  return wave;
}

function bendAt(ms, note) {
  const { vibratoCents = 0, vibratoHz = 5.5 } = note;
  const { slideCents = 0, slideMs = 80 } = note;
  const slide = ms < slideMs ? (1 + cos((PI * ms) / slideMs)) / 2 : 0;
  const vibrato = sin((2 * PI * vibratoHz * ms) / 1000);
  return slideCents * slide + vibratoCents * vibrato;
}

function addNote(signal, note, { sampleRate, referenceHz, levelDb }) {
  const { midi, cents = 0, durationMs, decayMs = Infinity } = note;
  const { attackMs = ATTACK_MS, releaseMs = RELEASE_MS, swellDb = 0 } = note;
  const hz = (note.hz ?? midiToHz(midi, referenceHz)) * 2 ** (cents / 1200);
  const audible = floor((0.45 * sampleRate) / hz);
  const wave = waveOf((note.harmonics ?? BOWED).slice(0, audible));
  const amplitude = amplitudeOf(note.levelDb ?? levelDb);
  const first = round((note.onsetMs * sampleRate) / 1000);
  const length = round((durationMs * sampleRate) / 1000);
  let phase = 0;
  for (let i = 0; i < length && first + i < signal.length; i++) {
    const ms = (1000 * i) / sampleRate;
    const edges = min(1, ms / attackMs, (durationMs - ms) / releaseMs);
    const at = floor(phase);
    const value = wave[at] + (phase - at) * (wave[at + 1] - wave[at]);
    const swell = swellDb && swellDb * sin((2 * PI * SWELL_HZ * ms) / 1000);
    const gain = exp((swell * LN10) / 20 - ms / decayMs);
    signal[first + i] += amplitude * edges * gain * value;
    phase += (WAVE_SIZE * hz * 2 ** (bendAt(ms, note) / 1200)) / sampleRate;
    phase %= WAVE_SIZE;
  }
}

/**
 * Plays notes as a microphone would hear them. A plan's notes can be passed
 * as they are. Each note fades in and out within its own duration, so equal
 * notes with no gap sound like bow changes.
 *
 * @param {object[]} notes Each has `midi` or `hz`, `onsetMs`, `durationMs`,
 *   and optionally `cents`, `levelDb`, `harmonics` (amplitudes, fundamental
 *   first), `vibratoCents`, `vibratoHz`, `slideCents` and `slideMs` (starts
 *   that far off), `attackMs`, `releaseMs`, `decayMs` (plucked) and `swellDb`
 *   (a level that wavers as under a real bow).
 * @param {object} [options] `startMs` is the time of the notes' 0. `lengthMs`
 *   defaults to half a second past the last note. Levels are RMS in dBFS.
 * @returns {Int16Array}
 */
export function playNotes(notes, options = {}) {
  const { sampleRate = 44100, referenceHz = 440, startMs = 0 } = options;
  const { levelDb = -20, noiseDb = -70, seed = 1 } = options;
  const ends = notes.map((note) => note.onsetMs + note.durationMs);
  const lengthMs = options.lengthMs ?? startMs + max(0, ...ends) + TAIL_MS;
  const signal = new Float32Array(round((lengthMs * sampleRate) / 1000));
  const random = seededRandom(seed);
  const noise = sqrt(12) * amplitudeOf(noiseDb);
  for (let i = 0; i < signal.length; i++) {
    signal[i] = noise * (random() - 0.5);
  }
  for (const note of notes) {
    const placed = { ...note, onsetMs: startMs + note.onsetMs };
    addNote(signal, placed, { sampleRate, referenceHz, levelDb });
  }
  return toPcm(signal);
}

/** One steady note from the first sample to the last. */
export function playTone(hz, durationMs, options = {}) {
  return playNotes([{ hz, onsetMs: 0, durationMs }], {
    lengthMs: durationMs,
    ...options,
  });
}

/** The sum of several recordings, as long as the longest. */
export function mix(...tracks) {
  const sum = new Float32Array(max(...tracks.map((t) => t.length)));
  for (const track of tracks) {
    for (let i = 0; i < track.length; i++) {
      sum[i] += track[i];
    }
  }
  return toPcm(sum);
}

/** Cuts a recording into the chunks that a microphone would deliver. */
export function chunksOf(samples, size = 2048) {
  return Array.from({ length: ceil(samples.length / size) }, (_, i) =>
    samples.subarray(i * size, (i + 1) * size),
  );
}

/** A second-order high-pass, as in a phone's microphone. */
export function highPass(samples, hz, sampleRate = 44100) {
  const leak = exp((-2 * PI * hz) / sampleRate);
  const once = (signal) => {
    let out = 0;
    return signal.map(
      (x, i) => (out = leak * (out + x - (signal[i - 1] ?? 0))),
    );
  };
  return toPcm(once(once(Float32Array.from(samples))));
}
