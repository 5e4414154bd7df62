// Tells a note that is played again from one that goes on. Vibrato alone can
// swing a violin's level by 10 dB, so a dip is not enough. The weights come
// from a logistic regression on recorded takes: see docs/scoring.md.
import { foldCents } from '../Music/frequency.js';
import { framesOf } from './createToneFinder.js';
import { slot } from './createTrace.js';

const { abs, floor, log, max, min } = Math;

const BIAS = 0.3;
// For: a firm attack, a fall into it, a break in clarity, a step in pitch.
const PER_LOG_ATTACK = 3.8;
const MAX_ATTACK_DB = 30;
const PER_FALL_DB = 0.4;
const MAX_FALL_DB = 20;
const PER_ROUGHNESS = 10;
const MAX_ROUGHNESS = 0.3;
const PER_STEP_CENT = 0.24;
const STEADY_FRAMES = 10;
// Against: a level that swings before and after as well, and vibrato.
const PER_LOG_SWING = 4.3;
const MAX_SWING_DB = 15;
const PER_LOG_VIBRATO = 1.4;
const LEAST_VIBRATO_CENTS = 5;
const MAX_VIBRATO_CENTS = 60;
// The attack itself takes this many frames on either side of its onset.
const ATTACK_FRAMES = 5;
const SWING_BEFORE_FRAMES = 14;
const SWING_AFTER_FRAMES = 11;

function levelsOf(trace, from, to) {
  const levels = [];
  for (let n = from; n <= min(to, trace.count - 1); n++) {
    levels.push(trace.dipDb[slot(n)]);
  }
  return levels;
}

function spanOf(values, most) {
  return values.length ? min(most, max(...values) - min(...values)) : 0;
}

function swingOf(trace, from, to) {
  return spanOf(levelsOf(trace, from, to), MAX_SWING_DB);
}

function vibratoOf(trace, first, last, { cents }) {
  const frames = framesOf(trace, { first, last, cents });
  const offsets = frames.map((n) => foldCents(trace.cents[slot(n)] - cents));
  return spanOf(offsets, MAX_VIBRATO_CENTS);
}

function fallAt(trace, n) {
  const high = max(...levelsOf(trace, n - ATTACK_FRAMES - 1, n));
  return min(MAX_FALL_DB, high - min(...levelsOf(trace, n - 1, n + 3)));
}

function roughnessAt(trace, n) {
  let most = 0;
  for (let k = n - 1; k < min(n + ATTACK_FRAMES, trace.count); k++) {
    most = trace.clicked[slot(k)]
      ? most
      : max(most, 1 - trace.clarity[slot(k)]);
  }
  return min(MAX_ROUGHNESS, most);
}

/**
 * The log odds that a tone is a new note, though it has the last one's pitch.
 *
 * @param {number} noteMs The length of the written notes here. The swing is not
 *   looked for so far away that it would be their own attacks.
 */
export function repeatOdds(trace, before, tone, noteMs) {
  const n = trace.frameAt(tone.onsetMs);
  const reach = floor(noteMs / trace.hopMs) - ATTACK_FRAMES;
  const from = n - min(reach, SWING_BEFORE_FRAMES);
  const to = n + min(reach, SWING_AFTER_FRAMES);
  const swingDb =
    swingOf(trace, from, n - ATTACK_FRAMES) +
    swingOf(trace, n + ATTACK_FRAMES, to);
  const vibratoCents = vibratoOf(trace, from, n - 3, tone);
  const steadiness = min(1, min(tone.count, before.count) / STEADY_FRAMES);
  return (
    BIAS +
    PER_LOG_ATTACK * log(max(1, min(MAX_ATTACK_DB, tone.attack))) +
    PER_FALL_DB * fallAt(trace, n) +
    PER_ROUGHNESS * roughnessAt(trace, n) +
    PER_STEP_CENT * steadiness * abs(foldCents(tone.cents - before.cents)) -
    PER_LOG_SWING * log(1 + swingDb) -
    PER_LOG_VIBRATO * log(LEAST_VIBRATO_CENTS + vibratoCents)
  );
}
