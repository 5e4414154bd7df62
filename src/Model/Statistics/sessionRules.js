import { kindOf } from '../Exercises/kinds.js';
import { isWrongNote } from '../Scoring/verdict.js';

export const MIN_ABORTED_NOTES = 4;

/** Whether a session that has ended belongs in the history. */
export function isWorthSaving({ state, notes }) {
  return notes.length >= (state === 'completed' ? 1 : MIN_ABORTED_NOTES);
}

/** False if every note was missed, which says nothing about any one of them. */
export function wasHeard({ notes }) {
  return notes.some(({ verdict }) => verdict !== 'missed');
}

/** A note's cents as evidence of a tendency: null if missed or a wrong note. */
export function leanOf({ centsOffset }) {
  return centsOffset === null || isWrongNote(centsOffset) ? null : centsOffset;
}

/** 'F# harmonicMinor', or null for an exercise that is in no key, or a drill. */
export function keyOf(exercise) {
  const { key, mode } = exercise.params;
  const hasKey = kindOf(exercise).isInKey && mode !== 'chromatic';
  return hasKey ? `${key} ${mode}` : null;
}
