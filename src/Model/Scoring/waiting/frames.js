// Measures a list of frames of one pitch. Offsets ignore octaves.
import { foldCents } from '../../Music/frequency.js';
import { meanBy, medianOf } from '../../numbers.js';
import { slot } from '../createTrace.js';

// Two notes at once can read as their common fundamental: a third or a fifth of
// one's frequency, or an octave under that.
const UNDERTONES_CENTS = [1902, 2786, 3102];
const UNDERTONE_SPREAD_CENTS = 50;
// An attack rises this much, within this many frames of the first.
const ATTACK_DB = 4;
const ATTACK_FRAMES = 5;
// A pitch under another is found as less than this share, in at least so many frames.
const UNDER_SHARE = 0.45;
const UNDER_FRAMES = 3;

/** Whether a reading may be the note at `noteCents`, mixed with another. */
export function isUndertone(cents, noteCents) {
  return UNDERTONES_CENTS.some(
    (below) => Math.abs(noteCents - below - cents) < UNDERTONE_SPREAD_CENTS,
  );
}

function offsetOf(trace, n, cents) {
  return foldCents(trace.cents[slot(n)] - cents);
}

export function meanDb(trace, frames) {
  return meanBy(frames, (n) => trace.db[slot(n)]);
}

/** How much of the sound has the pitch that was read. */
export function usualShare(trace, frames) {
  return medianOf(
    frames.map((n) => trace.dueShare[slot(n)] || trace.clarity[slot(n)]),
  );
}

/** Whether the pitch had to be looked for under a louder one. */
export function liesUnder(trace, frames) {
  const shares = frames.map((n) => trace.dueShare[slot(n)]).filter(Boolean);
  return shares.length >= UNDER_FRAMES && medianOf(shares) < UNDER_SHARE;
}

/** The mean distance above `cents` of the first half, and of the second. */
export function halvesOf(trace, frames, cents) {
  const middle = frames.length >> 1;
  return [frames.slice(0, middle), frames.slice(middle)].map((half) =>
    meanBy(half, (n) => offsetOf(trace, n, cents)),
  );
}

/** That of all, tapered so that half a cycle of vibrato doesn't tip it. */
export function taperedOffset(trace, frames, cents) {
  let sum = 0;
  let total = 0;
  frames.forEach((n, i) => {
    const weight = Math.min(i + 1, frames.length - i);
    sum += weight * offsetOf(trace, n, cents);
    total += weight;
  });
  return sum / total;
}

/** Whether the level rises as frame `first` begins. */
export function hasAttack(trace, first) {
  let lowestDb = 0;
  for (let n = first - 2 * ATTACK_FRAMES; n <= first; n++) {
    lowestDb = Math.min(lowestDb, trace.db[slot(n)]);
  }
  return trace.loudest(first, first + ATTACK_FRAMES) > lowestDb + ATTACK_DB;
}

/** The Sounds that the frames belong to: see `createSoundFinder`. */
export function soundsIn(trace, frames) {
  return [...new Set(frames.map((n) => trace.sound[slot(n)]))];
}
