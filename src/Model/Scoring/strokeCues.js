// The signs of a new stroke on one pitch. Vibrato alone can swing a violin's
// level by 10 dB, and a smooth bow change hardly dips at all, so each sign is
// set against the same sign around it.
import { foldCents } from '../Music/frequency.js';
import { clamp, meanBy } from '../numbers.js';
import { framesOf } from './createToneFinder.js';
import { slot } from './createTrace.js';

const { abs, floor, log, max, min } = Math;

// A stroke takes this many frames on either side of its onset, and is compared
// with the frames from there to the second figure.
const QUICK = { half: 4, reach: 13 };
const SLOW = { half: 10, reach: 22 };
const STEADY_FRAMES = 10;
// A deeper dip than this is a gap, which no vibrato makes.
const VIBRATO_DB = 12;
// Beyond these limits, a cue says no more.
const MAX_DB = 25;
const MAX_CENTS = 60;
const MAX_STEP_CENTS = 30;
const MAX_ROUGHNESS = 0.3;
// Below these, a cue is only the detector's own noise.
const LEAST_CENTS = 2;
const LEAST_ROUGHNESS = 0.001;
// A smooth bow change shows in three ways at once: the level sags by this much,
// and the roughness and the pitch's wobble grow by these factors.
const SAG_DB = 2.5;
const ROUGHER = 3.2;
const WOBBLIER = 2;

function logDb(db) {
  return log(1 + clamp(db, 0, MAX_DB));
}

/** How unclear a frame is, on a log scale. */
export function roughnessOf(clarity) {
  return log(1 + min(MAX_ROUGHNESS, 1 - clarity) / LEAST_ROUGHNESS);
}

function stepOf(cents) {
  return min(1, abs(cents) / MAX_STEP_CENTS);
}

/** The sharpest turn in a series of pitches. Vibrato turns smoothly. */
function joltOf(offsets) {
  const turns = offsets
    .slice(2)
    .map((cents, i) => abs(cents - 2 * offsets[i + 1] + offsets[i]));
  return log(1 + min(MAX_CENTS, max(0, ...turns)));
}

/** The level, roughness and pitch of a tone's frames from `first` to `until`. */
function measure(trace, { cents }, first, until) {
  const last = min(until, trace.count - 1);
  const levels = [];
  const roughs = [];
  let brightestDb = -Infinity;
  let dullestDb = Infinity;
  let isClicked = false;
  for (let n = first; n <= last; n++) {
    const at = slot(n);
    levels.push(trace.dipDb[at]);
    if (trace.clicked[at]) {
      isClicked = true;
    } else {
      roughs.push(roughnessOf(trace.clarity[at]));
    }
    // A click is bright too, and so is its reverberation.
    brightestDb = max(brightestDb, isClicked ? -Infinity : trace.brightDb[at]);
    dullestDb = min(dullestDb, trace.brightDb[at]);
  }
  const offsets = framesOf(trace, { first, last, cents }).map((n) =>
    foldCents(trace.cents[slot(n)] - cents),
  );
  const spread = max(0, max(...offsets) - min(...offsets));
  return {
    highDb: max(...levels),
    lowDb: min(...levels),
    endDb: levels[levels.length - 1],
    brightSpanDb: brightestDb - dullestDb,
    isClicked,
    roughest: max(0, ...roughs),
    roughness: meanBy(roughs) ?? 0,
    offsets,
    wobble: log(LEAST_CENTS + min(MAX_CENTS, spread)),
  };
}

/** A tone's start, and what lies before and after it within its notes. */
function around(trace, tone, { half, reach }, noteMs) {
  const n = trace.frameAt(tone.onsetMs);
  const far = min(reach, floor(noteMs / trace.hopMs) - QUICK.half - 1);
  return [
    measure(trace, tone, n - far, n - half - 1),
    measure(trace, tone, n - half, n + half),
    measure(trace, tone, n + half + 1, n + far),
  ];
}

/** The cues of a quick stroke, such as a pluck. See `repeatOdds`. */
export function strokeCues(trace, earlier, tone, noteMs) {
  const [before, stroke, after] = around(trace, tone, QUICK, noteMs);
  const steadiness = min(1, min(tone.count, earlier.count) / STEADY_FRAMES);
  const riseDb = max(stroke.endDb, after.highDb) - stroke.lowDb;
  const spanDb = stroke.isClicked ? riseDb : stroke.highDb - stroke.lowDb;
  const roughestAround = max(before.roughest, after.roughest);
  const [from, to] = [meanBy(before.offsets), meanBy(after.offsets)];
  return {
    rise: logDb(riseDb),
    gap: clamp((riseDb - VIBRATO_DB) / MAX_DB, 0, 1),
    swing:
      logDb(before.highDb - before.lowDb) + logDb(after.highDb - after.lowDb),
    // The upper harmonics die with the bow, while the room holds the level up.
    brightness: logDb(max(stroke.brightSpanDb, spanDb)),
    roughness: stroke.roughest,
    roughnessAround: stroke.isClicked ? 0 : roughestAround,
    jolt: stroke.isClicked ? 0 : joltOf(stroke.offsets),
    click: stroke.isClicked ? 1 : 0,
    wobbleAround: max(before.wobble, after.wobble),
    shift: from === null || to === null ? 0 : stepOf(to - from),
    step: steadiness * stepOf(foldCents(tone.cents - earlier.cents)),
  };
}

/** Whether a tone begins with a bow change that is too smooth for those cues. */
export function isSmoothChange(trace, tone, noteMs) {
  const [before, stroke, after] = around(trace, tone, SLOW, noteMs);
  return (
    min(before.highDb, after.highDb) - stroke.lowDb > SAG_DB &&
    stroke.roughest - max(before.roughness, after.roughness) > log(ROUGHER) &&
    stroke.wobble - max(before.wobble, after.wobble) > log(WOBBLIER)
  );
}
