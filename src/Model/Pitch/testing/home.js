// What else sounds in a home, as notes for `playNotes`.
import { seededRandom } from '../../Music/random.js';

const VOWEL = [0.6, 1, 0.8, 0.3, 0.2, 0.1];

/** One syllable, whose pitch glides by `slideCents` down to `midi`. */
export function syllable(midi, onsetMs, levelDb, slideCents = 300) {
  const edges = { attackMs: 30, releaseMs: 50 };
  const glide = { durationMs: 240, slideMs: 280, slideCents };
  return { midi, onsetMs, levelDb, harmonics: VOWEL, ...edges, ...glide };
}

/** Syllables around `midi`, some of which cross any note nearby. */
export function talk(midi, lengthMs, levelDb, seed = 1) {
  const random = seededRandom(seed);
  const between = (low, high) => low + (high - low) * random();
  const syllables = [];
  for (let ms = 100; ms < lengthMs; ms += between(260, 420)) {
    const slideCents = (random() < 0.5 ? -1 : 1) * between(150, 450);
    const db = levelDb + between(-4, 4);
    syllables.push(syllable(midi + between(-2, 2), ms, db, slideCents));
  }
  return syllables;
}

/** A fridge or a fan, which is switched on at `onsetMs` and stays on. */
export function whine(midi, onsetMs, levelDb) {
  return { midi, onsetMs, levelDb, durationMs: 60000, harmonics: [1, 0.3] };
}

/** A major triad on a piano or guitar, at `levelDb` for each of its notes. */
export function chord(root, onsetMs, durationMs, levelDb) {
  const struck = { onsetMs, durationMs, levelDb, attackMs: 2, decayMs: 600 };
  return [0, 4, 7].map((step) => ({ ...struck, midi: root + step }));
}

/** A plucked string, whose partials are stretched by its `stiffness`. */
export function stiffString(hz, onsetMs, durationMs, stiffness) {
  return Array.from({ length: 24 }, (_, i) => ({
    hz: hz * (i + 1) * Math.sqrt(1 + stiffness * ((i + 1) ** 2 - 1)),
    onsetMs,
    durationMs,
    harmonics: [1],
    levelDb: i === 0 ? -42 : -26 - 12 * Math.log10(i + 1),
    attackMs: 2,
    decayMs: 1200,
  }));
}
