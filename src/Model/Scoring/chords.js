// Weighs whether a tone is only a chord on someone's piano or guitar: it is softer
// than the player, holds other pitches, and dies away evenly.
import { clamp, meanBy } from '../numbers.js';

const { max, min, sqrt } = Math;

// The fade is read over a note's first second, short of its edges, if that leaves
// enough frames.
const MOST_MS = 1000;
const EDGE_FRAMES = 4;
const FEWEST_FRAMES = 14;
// A struck string fades between these rates, in dB/s, and a room much faster.
const SLOWEST_FADE = 7;
const FASTEST_FADE = 28;
const FADE_MARGIN = 2.5;
// A bow's diminuendo strays further than this from a straight line.
const STRAY_DB = 1.3;
const STRAY_MARGIN_DB = 0.5;
// A chord lies further below the player than this, or than the second figure
// if their own notes fade too.
const FAINT_DB = 2;
const PLUCKED_FAINT_DB = 6;
const COST_PER_DB = 1;
// It reads as its root, or lower still. Or else the due note is found in it, and
// this much of the sound is other pitches.
const ROOT_CENTS = 300;
const REST_SHARE = 0.2;
// Two signs count as that many dB of faintness: a wrong pitch as far down as a
// chord's common fundamental, and other pitches before the player's level is known.
const UNDERTONE_CENTS = 1400;
const UNDERTONE_DB = 12;
const DB_PER_REST = 35;

/** From 0 to 1, how surely all that sounds in a note's time is dying away. */
export function fadingOf(trace, onsetMs, durationMs) {
  const first = trace.kept(trace.frameAt(onsetMs) + EDGE_FRAMES);
  const end = trace.frameAt(onsetMs + min(durationMs, MOST_MS)) - EDGE_FRAMES;
  const length = min(end, trace.count) - first;
  if (length < FEWEST_FRAMES) {
    return 0;
  }
  const points = Array.from({ length }, (_, i) => ({
    seconds: ((i - (length - 1) / 2) * trace.hopMs) / 1000,
    db: trace.loudest(first + i, first + i),
  }));
  const meanDb = meanBy(points, ({ db }) => db);
  const fade =
    -meanBy(points, ({ seconds, db }) => seconds * db) /
    meanBy(points, ({ seconds }) => seconds ** 2);
  const strayDb = sqrt(
    meanBy(points, ({ seconds, db }) => (db - meanDb + fade * seconds) ** 2),
  );
  const within = min(fade - SLOWEST_FADE, FASTEST_FADE - fade);
  return (
    clamp(within / FADE_MARGIN, 0, 1) *
    clamp((STRAY_DB - strayDb) / STRAY_MARGIN_DB, 0, 1)
  );
}

/**
 * The cost, in the units of gain.js, of taking what may be a chord for a note.
 *
 * @param {number} wrong From 0 for the right pitch to 1 for another.
 */
export function chordCost(target, candidate, wrong) {
  const { targetCents, fading, plucking, isPlaying } = target;
  const { cents, faintDb, restShare } = candidate;
  const isRoot = cents < targetCents - ROOT_CENTS;
  const signsDb =
    (cents < targetCents - UNDERTONE_CENTS
      ? wrong * (1 - plucking) * UNDERTONE_DB
      : 0) + (isPlaying ? 0 : DB_PER_REST * max(0, restShare - REST_SHARE));
  const leastDb = FAINT_DB + plucking * (PLUCKED_FAINT_DB - FAINT_DB);
  return (
    COST_PER_DB *
    max(0, faintDb + signsDb - leastDb) *
    fading *
    (isRoot ? 1 : min(1, restShare / REST_SHARE) ** 2)
  );
}
