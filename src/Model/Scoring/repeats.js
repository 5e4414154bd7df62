// Tells a note that is played again from one that goes on. Vibrato alone can
// swing a violin's level by 10 dB, and a smooth bow change hardly dips at all,
// so each sign of a new stroke is set against the same sign around it.
import { foldCents } from '../Music/frequency.js';
import { weigh } from '../Pitch/weigh.js';
import { framesOf } from './createToneFinder.js';
import { slot } from './createTrace.js';

const { abs, floor, log, max, min } = Math;

/** For the odds of a new stroke. `npm run fit` prints them. */
export const REPEAT_WEIGHTS = {
  bias: -5.58,
  rise: 1.99,
  gap: 3.41,
  swing: -1.46,
  roughness: 1.44,
  roughnessAround: -0.77,
  wobble: 1.2,
  wobbleBefore: -0.68,
  step: 5,
};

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
const SMOOTH_ODDS = -1.5;
const NO_ATTACK_ODDS = -8;

function logDb(db) {
  return log(1 + max(0, min(MAX_DB, db)));
}

/** The level, roughness and wobble of a tone's frames from `first` to `last`. */
function measure(trace, { cents }, first, until) {
  const last = min(until, trace.count - 1);
  const levels = [];
  const roughs = [];
  for (let n = first; n <= last; n++) {
    levels.push(trace.dipDb[slot(n)]);
    if (!trace.clicked[slot(n)]) {
      const roughness = min(MAX_ROUGHNESS, 1 - trace.clarity[slot(n)]);
      roughs.push(log(1 + roughness / LEAST_ROUGHNESS));
    }
  }
  const offsets = framesOf(trace, { first, last, cents }).map((n) =>
    foldCents(trace.cents[slot(n)] - cents),
  );
  const spread = max(0, max(...offsets) - min(...offsets));
  return {
    highDb: max(...levels),
    lowDb: min(...levels),
    endDb: levels[levels.length - 1],
    roughest: max(0, ...roughs),
    roughness: roughs.reduce((sum, each) => sum + each, 0) / roughs.length || 0,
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

/** The cues that REPEAT_WEIGHTS weigh. See `repeatOdds`. */
export function repeatCues(trace, earlier, tone, noteMs) {
  const [before, stroke, after] = around(trace, tone, QUICK, noteMs);
  const steadiness = min(1, min(tone.count, earlier.count) / STEADY_FRAMES);
  const riseDb = max(stroke.endDb, after.highDb) - stroke.lowDb;
  const stepCents = abs(foldCents(tone.cents - earlier.cents));
  return {
    rise: logDb(riseDb),
    gap: max(0, min(1, (riseDb - VIBRATO_DB) / MAX_DB)),
    swing:
      logDb(before.highDb - before.lowDb) + logDb(after.highDb - after.lowDb),
    roughness: stroke.roughest,
    roughnessAround: max(before.roughest, after.roughest),
    wobble: stroke.wobble,
    wobbleBefore: before.wobble,
    step: (steadiness * min(MAX_STEP_CENTS, stepCents)) / MAX_STEP_CENTS,
  };
}

function isSmoothChange(trace, tone, noteMs) {
  const [before, stroke, after] = around(trace, tone, SLOW, noteMs);
  return (
    min(before.highDb, after.highDb) - stroke.lowDb > SAG_DB &&
    stroke.roughest - max(before.roughness, after.roughness) > log(ROUGHER) &&
    stroke.wobble - max(before.wobble, after.wobble) > log(WOBBLIER)
  );
}

/**
 * The log odds that a tone is a new note, though it has the last one's pitch.
 *
 * @param {number} noteMs The length of the written notes here. What lies around
 *   the stroke is not looked at so far away that it would be their own strokes.
 */
export function repeatOdds(trace, earlier, tone, noteMs) {
  const odds =
    tone.attack > 0
      ? weigh(REPEAT_WEIGHTS, repeatCues(trace, earlier, tone, noteMs))
      : NO_ATTACK_ODDS;
  return odds < SMOOTH_ODDS && isSmoothChange(trace, tone, noteMs)
    ? SMOOTH_ODDS
    : odds;
}
