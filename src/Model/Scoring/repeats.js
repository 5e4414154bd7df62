// Tells a note that is played again from one that goes on.
import { weigh } from '../Pitch/weigh.js';
import { isSmoothChange, strokeCues } from './strokeCues.js';

// For the odds of a new stroke. `npm run fit` prints them.
const REPEAT_WEIGHTS = {
  bias: -4.49,
  rise: 0.67,
  gap: 2.9,
  swing: -1.49,
  brightness: 2.64,
  roughness: 0.86,
  roughnessAround: -0.67,
  jolt: 0.85,
  click: 1.55,
  wobbleAround: -0.94,
  shift: 2.27,
  step: 3.5,
};
const SMOOTH_ODDS = -1.3;
// A shorter note leaves too little around a smooth change to compare it with.
const SMOOTH_NOTE_MS = 450;
const NO_ATTACK_ODDS = -8;

/**
 * The log odds that a tone is a new note, though it has the last one's pitch.
 *
 * @param {number} noteMs The length of the written notes here. What lies around
 *   the stroke is not looked at so far away that it would be their own strokes.
 */
export function repeatOdds(trace, earlier, tone, noteMs) {
  const odds =
    tone.attack > 0
      ? weigh(REPEAT_WEIGHTS, strokeCues(trace, earlier, tone, noteMs))
      : NO_ATTACK_ODDS;
  return odds < SMOOTH_ODDS &&
    noteMs >= SMOOTH_NOTE_MS &&
    isSmoothChange(trace, tone, noteMs)
    ? SMOOTH_ODDS
    : odds;
}
