import { seededRandom } from '../../Music/random.js';
import { amplitudeOf, mix, playNotes } from '../../Pitch/testing/player.js';
import { heardAtMs } from './simulateLoop.js';

const BRIGHT = Array.from({ length: 40 }, (_, i) => 1 / (i + 1));

function beatsMs(loop) {
  return loop.backing.countIn.map(({ ms }) => heardAtMs(loop, ms));
}

function silence(loop, noiseDb = loop.noiseDb) {
  return playNotes([], { ...loop, noiseDb });
}

function bursts(loop, decayMs, shape) {
  const perMs = loop.sampleRate / 1000;
  const sound = Float32Array.from(silence(loop));
  for (const ms of beatsMs(loop)) {
    const first = Math.round(ms * perMs);
    for (let i = 0; i < 8 * decayMs * perMs; i++) {
      sound[first + i] +=
        amplitudeOf(-10) * shape(i) * Math.exp(-i / (decayMs * perMs));
    }
  }
  return mix(sound);
}

function notesOnBeats(loop, note) {
  const midi = 36 + (loop.seed % 48);
  const notes = beatsMs(loop).map((onsetMs) => ({
    midi,
    onsetMs,
    durationMs: 200,
    harmonics: BRIGHT,
    ...note,
  }));
  return playNotes(notes, loop);
}

/**
 * What a microphone may hear during a count-in that plays in headphones. All
 * but the noise falls exactly on the beats, which is the hardest case.
 */
export const IMPOSTORS = {
  noise: (loop) => silence(loop, -30),
  claps(loop) {
    const random = seededRandom(loop.seed + 100);
    return bursts(loop, 8, () => 2 * random() - 1);
  },
  taps: (loop) => bursts(loop, 0.05, () => 1),
  'another metronome': (loop) =>
    bursts(loop, 7, (i) => Math.sin(i * (0.25 + (loop.seed % 30) / 100))),
  pizzicato: (loop) => notesOnBeats(loop, { attackMs: 0.5, decayMs: 60 }),
  bowing: (loop) => notesOnBeats(loop, { vibratoCents: 30 }),
};
