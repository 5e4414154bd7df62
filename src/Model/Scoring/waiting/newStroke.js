// Tells a new stroke on one pitch from the same one going on. No beat says when
// it is due, so the sound alone must show it: a stroke dips, is dull and rough
// for a moment, and leaves the note even and clear. A word or a touched string
// makes no dip, and vibrato goes on making them.
import { clamp, meanBy, medianOf } from '../../numbers.js';
import { weigh } from '../../Pitch/weigh.js';
import { slot } from '../createTrace.js';
import { isSamePitch } from '../samePitch.js';
import { roughnessOf } from '../strokeCues.js';

const { abs, log10, log1p, max, min, sign } = Math;

/** For the odds of a new stroke. `npm run fit` prints them. */
const STROKE_WEIGHTS = {
  bias: -8.27,
  ownFall: 0.15,
  ownRise: 0.41,
  rise: 1.83,
  step: -0.44,
  swingBefore: -1.46,
  brightSpan: 1.99,
  brightRise: 1.03,
  brightSwingAfter: -1.34,
  roughness: 1.02,
  roughnessAfter: -0.47,
  hiddenAfter: -0.89,
};
// A change of octave may be the detector's slip, but adds these where it is written.
const LEAP_ODDS = 4;
const LEAP_CENTS = 600;

/** A tone is weighed at this age. */
export const STROKE_FRAMES = 15;
// A stroke reaches 120 ms to either side of a tone's start, and is compared with
// 360 ms before that, and with what has followed.
const REACH_FRAMES = 6;
const BEFORE_FRAMES = 18;
// Beyond these limits, a cue says no more.
const LEAST_DB = -6;
const MOST_DB = 25;
const LEAST_SHARE = 0.1;
// A note that comes back this much louder than a break of 100 ms was not just hidden.
const RETURN_DB = 6;
const BREAK_FRAMES = 5;

function logDb(db) {
  return sign(db) * log1p(abs(clamp(db, LEAST_DB, MOST_DB)));
}

function spanOf(values) {
  return max(...values) - min(...values);
}

/** The trace's slots before a tone's start, around it, and since. */
function slotsAround(trace, { first, onsetMs }) {
  const from = min(first, trace.frameAt(onsetMs)) - REACH_FRAMES;
  const to = first + REACH_FRAMES;
  return [
    [from - BEFORE_FRAMES, from],
    [from, to],
    [to, trace.count],
  ].map(([start, end]) =>
    Array.from({ length: end - start }, (_, i) => slot(start + i)),
  );
}

/** The level of the note at `cents`, without whatever else sounds. */
function ownDbAt(trace, at, cents) {
  const share =
    trace.dueShare[at] ||
    (isSamePitch(trace.cents[at], cents) ? trace.clarity[at] : 0);
  return trace.dipDb[at] + 10 * log10(max(share, LEAST_SHARE));
}

/** The cues that STROKE_WEIGHTS weigh. */
export function newStrokeCues(trace, tone) {
  const parts = slotsAround(trace, tone);
  const read = (valueAt) => parts.map((slots) => slots.map(valueAt));
  const [earlierDb, db, laterDb] = read((at) => trace.dipDb[at]);
  const [earlierOwn, own, laterOwn] = read((at) =>
    ownDbAt(trace, at, tone.cents),
  );
  const [, bright, laterBright] = read((at) => trace.brightDb[at]);
  const [, clarity, laterClarity] = read((at) => trace.clarity[at]);
  const isHidden = (at) => !isSamePitch(trace.cents[at], tone.cents);
  return {
    ownFall: logDb(min(...earlierOwn) - min(...own)),
    ownRise: logDb(min(...laterOwn) - min(...own)),
    rise: logDb(medianOf(laterDb) - min(...db)),
    step: logDb(medianOf(laterDb) - medianOf(earlierDb)),
    swingBefore: logDb(spanOf(earlierDb)),
    brightSpan: logDb(spanOf(bright)),
    brightRise: logDb(max(...laterBright) - min(...bright)),
    brightSwingAfter: logDb(spanOf(laterBright)),
    roughness: roughnessOf(min(...clarity)),
    roughnessAfter: meanBy(laterClarity, roughnessOf),
    hiddenAfter: meanBy(parts[2], isHidden),
  };
}

function followsBreak(trace, tone) {
  const [, around, later] = slotsAround(trace, tone);
  const floorDb = medianOf(later.map((at) => trace.db[at])) - RETURN_DB;
  const isBreak = (at) =>
    trace.db[at] < floorDb && !isSamePitch(trace.cents[at], tone.cents);
  return around.filter(isBreak).length >= BREAK_FRAMES;
}

function isLeap(trace, earlier, tone) {
  const [, , later] = slotsAround(trace, tone);
  // The due note may also be found among the harmonics of the one before.
  const isFound = medianOf(later.map((at) => trace.dueShare[at])) > 0;
  return abs(tone.cents - earlier.cents) > LEAP_CENTS && !isFound;
}

/** Whether a tone that is STROKE_FRAMES old began with a new stroke. */
export function isNewStroke(trace, earlier, tone, { leapsOctave }) {
  if (!earlier || followsBreak(trace, tone)) {
    return true;
  }
  const odds = weigh(STROKE_WEIGHTS, newStrokeCues(trace, tone));
  return (
    odds + (leapsOctave && isLeap(trace, earlier, tone) ? LEAP_ODDS : 0) > 0
  );
}
