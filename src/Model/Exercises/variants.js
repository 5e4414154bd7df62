// An exercise again, a little different.

import { TEMPO_PCT } from '../Pieces/pieceExercise.js';
import { LIMITS } from '../Settings/limits.js';
import { kindOf } from './kinds.js';

const SLOWER = 0.8;

export function withParams(exercise, params) {
  return { ...exercise, params: { ...exercise.params, ...params } };
}

/** The same notes a fifth slower, as far as setup allows, and with the click. */
export function slowerThan(exercise) {
  const { bpm, tempoPct } = exercise.params;
  if (!kindOf(exercise).isPiece) {
    const less = Math.max(LIMITS.bpm.min, Math.round(SLOWER * bpm));
    return withParams(exercise, { bpm: less, metronome: true });
  }
  // The orchestra keeps its tempo, so the part is practised alone.
  const pct = Math.max(
    TEMPO_PCT.min,
    TEMPO_PCT.stride * Math.round((SLOWER * tempoPct) / TEMPO_PCT.stride),
  );
  return withParams(
    { ...exercise, type: 'piece' },
    { tempoPct: pct, bpm: Math.round((bpm * pct) / tempoPct), metronome: true },
  );
}

/** In Wait for me. Setup takes away what needs a beat, such as a rhythm. */
export function inWaitForMe(exercise, settings) {
  const waiting = withParams(exercise, { pacing: 'waiting' });
  const { setup } = kindOf(exercise);
  return setup ? setup(settings, waiting.params).exercise : waiting;
}
