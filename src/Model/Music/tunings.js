import { Note } from 'tonal';

import { midiOf } from './spelling.js';

export const TUNINGS = ['equal', 'pythagorean', 'just'];

const centsOf = (ratio) => 1200 * Math.log2(ratio);
const PURE_FIFTH_EXCESS = centsOf(3 / 2) - 700;
const SYNTONIC_COMMA = centsOf(81 / 80);

// The commas by which just intervals differ from Pythagorean ones, by their
// fifths above the tonic: 5/3, 5/4 and 15/8 lie lower, and 9/5, 6/5 and 8/5
// higher.
const COMMAS = { 3: -1, 4: -1, 5: -1, '-2': 1, '-3': 1, '-4': 1 };

function fifthsAboveA(spelling) {
  return Note.get(spelling).coord[0] - 3;
}

/**
 * A note's pitch in cents, where the reference A is 6900 in every tuning.
 *
 * @param {string} [tuning] Equal if absent.
 * @param {string} [tonic] Without one, just tuning is Pythagorean.
 */
export function tunedCents(spelling, tuning = 'equal', tonic) {
  const equal = 100 * midiOf(spelling);
  if (tuning === 'equal') {
    return equal;
  }
  const fifths = fifthsAboveA(spelling);
  const isJust = tuning === 'just' && Boolean(tonic);
  const commas = isJust ? (COMMAS[fifths - fifthsAboveA(tonic)] ?? 0) : 0;
  return equal + fifths * PURE_FIFTH_EXCESS + commas * SYNTONIC_COMMA;
}
