// Finds where a note begins, and how firmly. An attack's strength is in dB.
import { clamp } from '../numbers.js';
import { HIDDEN_FRAMES, slot } from './createTrace.js';
import { isSamePitch } from './samePitch.js';

const { max, min } = Math;

/** The frames that `attackAt` needs on either side. */
export const ATTACK_REACH = 6;
// Of two dips this close together, only the deeper counts.
const ATTACK_SPACING = 4;
const MIN_ATTACK_DB = 2.5;
// A fresh bow or pluck is noisy, which counts like a dip of up to 6 dB.
const MAX_ROUGHNESS = 0.24;
const ROUGHNESS_DB = 25;
// A smooth bow change only blurs a clean note slightly: 1 - clarity grows by
// this ratio, from a floor that the detector's own noise sets.
const SLIGHT_BLUR = 0.03;
const BLUR_RATIO = 2.5;
const LEAST_BLUR = 0.001;
// The fall into a dip weighs less than the rise: every note ends in a fall.
const FALL_WEIGHT = 0.3;
// The search for a note's start goes back to this far below it, by clear steps.
const FOOT_DB = 15;
const STEP_DB = 1.4;
const SPLIT_TRACE_FRAMES = 3;
// A note begins this long before its foot, less up to the second figure if it
// then rises by the third in one frame.
const SLOW_FOOT_MS = 14;
const STEEP_FOOT_MS = 8;
const STEEP_DB = 12;
// A low string can scratch for 300 ms before it speaks.
const SCRATCH_FRAMES = 15;
// A bow that only brushes the string, this far below its first half second, has
// not begun the note.
const BRUSH_DB = 20;
const SWELL_FRAMES = 25;
// A smaller rise is a slur, whose start only the change of pitch tells.
const DETACHED_DB = 5.5;
// After a longer gap, the last tone's end says nothing about this one's start.
const SLUR_FRAMES = 15;
// The next note blurs up to this many of a slur's last frames: by this much when
// it has just entered, and by the last figure after a whole hop.
const BLURRED_FRAMES = 3;
const SLUR_BLUR = 0.02;
const FULL_BLUR = 0.2;
// Players aim at the click, so a start that it hides lies early in that time.
const HIDDEN_SHARE = 0.4;
// The dip before a tone is looked for at least, and at most, this far back.
const BRIDGE_FRAMES = 3;
const ATTACK_FRAMES = 8;
// A note that is covered shows in two frames as this share of the sound,
// at a level near its own.
const COVERED_SHARE = 0.45;
const COVERED_DB = 9;

function roughnessDb(trace, n) {
  const at = slot(n);
  const roughness = min(MAX_ROUGHNESS, 1 - trace.clarity[at]);
  return trace.clicked[at] ? 0 : ROUGHNESS_DB * roughness;
}

/** Level and clarity in one. The longer window shows a break a frame later. */
function firmness(trace, n) {
  return trace.dipDb[slot(n)] - roughnessDb(trace, n + 1);
}

/** The strength of a new attack at frame `n` within one pitch, or 0. */
export function attackAt(trace, n) {
  const dip = firmness(trace, n);
  let fall = 0;
  let rise = 0;
  for (let k = 1; k <= ATTACK_REACH; k++) {
    const before = firmness(trace, n - k) - dip;
    const after = firmness(trace, n + k) - dip;
    if (k <= ATTACK_SPACING && (before <= 0 || after < 0)) {
      return 0;
    }
    fall = max(fall, before);
    rise = max(rise, after);
  }
  const strength = rise + FALL_WEIGHT * (min(fall, 2 * rise) - rise);
  return strength >= MIN_ATTACK_DB ? strength : 0;
}

/** Walks back from a frame to where the rise towards `topDb` began. */
function footOf(trace, from, earliest, topDb) {
  let foot = from;
  for (let n = from; n >= earliest; n--) {
    const db = trace.dipDb[slot(n)];
    if (db < topDb - FOOT_DB) {
      return n;
    }
    if (db < trace.dipDb[slot(foot)] - STEP_DB) {
      foot = n;
    }
  }
  return foot;
}

/** A slow rise is under way at its foot. A steep one begins only after it. */
function timeOfFoot(trace, foot) {
  const riseDb = trace.dipDb[slot(foot + 1)] - trace.dipDb[slot(foot)];
  const steepness = clamp(riseDb / STEEP_DB, 0, 1);
  return trace.timeOf(foot) - SLOW_FOOT_MS + steepness * STEEP_FOOT_MS;
}

/**
 * When a slur left the pitch that was last read in frame `last`. Its clarity
 * falls as soon as the next enters, while the room may keep it on top.
 */
function timeOfSlur(trace, last) {
  const blurOf = (n) => 1 - trace.clarity[slot(n)];
  let usual = Infinity;
  for (let n = last - BLURRED_FRAMES; n <= last; n++) {
    usual = min(usual, blurOf(n));
  }
  const isBlurred = (n) => blurOf(n) > 2 * usual + SLUR_BLUR;
  let n = last + 1;
  while (n > last + 1 - BLURRED_FRAMES && isBlurred(n - 1)) {
    n -= 1;
  }
  const changeMs = trace.centreOf(last);
  if (!isBlurred(n) || trace.clicked[slot(n)] || trace.clicked[slot(n - 1)]) {
    return changeMs;
  }
  const enteredHops = (1 + min(1, (blurOf(n) - usual) / FULL_BLUR)) / 2;
  return (changeMs + trace.timeOf(n) - enteredHops * trace.hopMs) / 2;
}

/** Whether a clean note blurs at frame `n`, as in a smooth bow change. */
export function blursAt(trace, n) {
  const blurOf = (k) => 1 - trace.clarity[slot(k)] + LEAST_BLUR;
  const blur = blurOf(n);
  let before = Infinity;
  let after = Infinity;
  for (let k = 1; k <= ATTACK_REACH; k++) {
    if (blurOf(n - k) >= blur || blurOf(n + k) > blur) {
      return false;
    }
    before = min(before, blurOf(n - k));
    after = min(after, blurOf(n + k));
  }
  return (
    !trace.clicked[slot(n)] &&
    blur < SLIGHT_BLUR &&
    blur > BLUR_RATIO * max(before, after)
  );
}

/** The stream time at which the attack that `attackAt` found began. */
export function onsetOfAttack(trace, n) {
  const topDb = trace.loudest(n, n + ATTACK_REACH);
  return timeOfFoot(trace, footOf(trace, n + 1, n - SPLIT_TRACE_FRAMES, topDb));
}

/**
 * Sets a new tone's `onsetMs` and `attack`. It began before the detector was
 * sure of it: where the level began to rise, or else where the last tone ended.
 *
 * @param {number} lastHeard The last frame of the tone before, or -Infinity.
 */
export function traceOnset(trace, tone, lastHeard) {
  const { first, last } = tone;
  const topDb = trace.loudest(first, last);
  const before = min(lastHeard, first - 1);
  // A click may have hidden the pitch for a while.
  let from = first;
  while (
    from > max(before + 1, first - HIDDEN_FRAMES) &&
    trace.clicked[slot(from - 1)]
  ) {
    from -= 1;
  }
  const backTo = (frames) => max(min(from, first - frames), before, -1);
  const foot = footOf(trace, first, backTo(SCRATCH_FRAMES), topDb);
  if (topDb - trace.dipDb[slot(foot)] >= DETACHED_DB) {
    tone.onsetMs = timeOfFoot(trace, foot);
  } else {
    const changeMs =
      from - before <= SLUR_FRAMES
        ? timeOfSlur(trace, before)
        : trace.centreOf(from - 1);
    tone.onsetMs = changeMs + HIDDEN_SHARE * (first - from) * trace.hopMs;
  }
  tone.attack = 0;
  const earliest = min(backTo(ATTACK_FRAMES), first - BRIDGE_FRAMES);
  for (let n = earliest; n <= first; n++) {
    const dip = trace.dipDb[slot(n)] - roughnessDb(trace, n);
    tone.attack = max(tone.attack, topDb - dip);
  }
}

/** A whole note's onset, moved past a start that is too faint to count. */
export function audibleOnset(trace, { first, last, onsetMs }) {
  const start = trace.frameAt(onsetMs);
  const topDb = trace.loudest(first, min(last, start + SWELL_FRAMES));
  let n = start;
  while (n < last && trace.loudest(n + 1, n + 1) < topDb - BRUSH_DB) {
    n += 1;
  }
  return n > start + 1 ? trace.centreOf(n) : onsetMs;
}

/**
 * The onset of the note that was due at `dueMs`, if it was there before its
 * pitch came through: under a word or a scratch, or before a bow stop. It was
 * not while the note before, at `lastCents`, was still heard.
 */
export function coveredOnset(trace, note, dueMs, lastCents) {
  const leastDb = trace.loudest(note.first, note.last) - COVERED_DB;
  const isThere = (n) =>
    (trace.dueShare[slot(n)] > COVERED_SHARE ||
      isSamePitch(trace.cents[slot(n)], note.cents)) &&
    trace.db[slot(n)] > leastDb;
  const isLast = (n) => isSamePitch(trace.cents[slot(n)], lastCents);
  const earliest = trace.kept(trace.frameAt(dueMs));
  let { onsetMs } = note;
  for (let n = trace.frameAt(onsetMs) - 2; n >= earliest && !isLast(n); n--) {
    if (isThere(n) && (isThere(n + 1) || isThere(n + 2))) {
      onsetMs = trace.centreOf(n - 1);
    }
  }
  return onsetMs;
}
