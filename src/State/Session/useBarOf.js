import { usePlan } from './usePlan';

/**
 * The number of the bar in which a played note of a piece begins. Undefined for
 * any other exercise, and if the piece is not at hand or now reads otherwise.
 */
export function useBarOf(exercise, note) {
  const { plan } = usePlan(note && exercise.params.pieceId ? exercise : null);
  if (!plan || plan.notes[note.index]?.midi !== note.targetMidi) {
    return undefined;
  }
  return plan.score.bars.find(({ events }) =>
    events.some(({ noteIndex }) => noteIndex === note.index),
  ).number;
}
