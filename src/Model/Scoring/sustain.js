import { foldCents } from '../Music/frequency.js';
import { meanBy } from '../numbers.js';
import { framesOf } from './createToneFinder.js';
import { slot } from './createTrace.js';

const { abs, floor, max, min, round } = Math;

// The attack is the first third of a note, or this long at most.
const ATTACK_MS = 120;
// The release is what falls this far below a level that fades as a string does.
const RELEASE_DB = 4.4;
const FADE_DB = 0.9;
// The glide to the next note takes at most this share of a note.
const EXIT_SHARE = 0.35;
// It lies this far beyond the rest, and further if that is too short to show a
// whole cycle of vibrato.
const EXIT_CENTS = 10;
const SHORT_EXIT_CENTS = 30;
const VIBRATO_FRAMES = 9;
const FEWEST_FRAMES = 3;
// A frame of clarity 0.8 weighs half as much as a perfect one.
const UNCLARITY = 0.2;
const NEEDLE_CENTS = 50;
const CONTOUR_POINTS = 16;

function withoutRelease(trace, frames, untilMs) {
  let heldDb = -Infinity;
  let count = 0;
  frames.forEach((n, i) => {
    heldDb = max(heldDb - FADE_DB, trace.loudest(n, n));
    const isHeld = trace.dipDb[slot(n)] > heldDb - RELEASE_DB;
    if (isHeld && trace.centreOf(n) < untilMs) {
      count = i + 1;
    }
  });
  return frames.slice(0, max(count, FEWEST_FRAMES));
}

/** Drops a glide at the end: frames further out than the note went before. */
function withoutExit(trace, frames) {
  const kept = frames.length - floor(EXIT_SHARE * frames.length);
  const base = trace.cents[slot(frames[kept - 1])];
  const offsets = frames.map((n) => foldCents(trace.cents[slot(n)] - base));
  const body = offsets.slice(floor(kept / 4), kept);
  const margin = body.length < VIBRATO_FRAMES ? SHORT_EXIT_CENTS : EXIT_CENTS;
  const low = min(...body) - margin;
  const high = max(...body) + margin;
  let count = frames.length;
  while (
    count > kept &&
    (offsets[count - 1] < low || offsets[count - 1] > high)
  ) {
    count -= 1;
  }
  return frames.slice(0, count);
}

/** The mean offsets from `cents` over equal shares of these frames. */
function contourOf(trace, frames, cents) {
  const length = min(CONTOUR_POINTS, frames.length);
  const edge = (point) => round((point * frames.length) / length);
  return Array.from({ length }, (_, point) => {
    const share = frames.slice(edge(point), edge(point + 1));
    return meanBy(share, (n) => foldCents(trace.cents[slot(n)] - cents));
  });
}

/**
 * A note's sustained centre: its mean pitch without attack and release, in the
 * octave that was heard the most.
 *
 * @param {object} note A tone, or several joined.
 * @param {number} [untilMs] Where the next note begins.
 * @returns {?{cents: number, firstPitchAtMs: number, contour: number[]}} With
 *   the time at which the needle first showed it, and how the pitch moved
 *   around `cents`. Null if the trace no longer holds the note.
 */
export function sustainOf(trace, note, untilMs = Infinity) {
  const frames = framesOf(trace, note);
  if (frames.length === 0) {
    return null;
  }
  const held = withoutExit(trace, withoutRelease(trace, frames, untilMs));
  const lengthMs = trace.centreOf(held[held.length - 1] + 1) - note.onsetMs;
  const startMs = note.onsetMs + min(ATTACK_MS, lengthMs / 3);
  const octaves = new Map();
  let sum = 0;
  let total = 0;
  for (const n of held) {
    const share = 0.5 + (trace.centreOf(n) - startMs) / trace.hopMs;
    const weight =
      max(1e-3, min(1, share)) / (UNCLARITY + 1 - trace.clarity[slot(n)]);
    const offset = trace.cents[slot(n)] - note.cents;
    const octave = round(offset / 1200);
    octaves.set(octave, (octaves.get(octave) ?? 0) + weight);
    sum += weight * foldCents(offset);
    total += weight;
  }
  const [octave] = [...octaves].reduce((a, b) => (b[1] > a[1] ? b : a));
  const cents = note.cents + 1200 * octave + sum / total;
  const shown = frames.find(
    (n) =>
      trace.shown[slot(n)] && abs(trace.cents[slot(n)] - cents) <= NEEDLE_CENTS,
  );
  return {
    cents,
    firstPitchAtMs: trace.timeOf(shown ?? note.last),
    contour: contourOf(trace, held, cents),
  };
}
