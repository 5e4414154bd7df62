import { fingerLine } from '../Instruments/fingerLine.js';

/** How often the left hand shifts between the scored notes of a plan. */
export function countShifts({ exercise, notes }) {
  const spellings = notes.map(({ spelling }) => spelling);
  const { position } = exercise.params;
  return fingerLine(exercise.instrument, spellings, { position }).filter(
    ({ shifted }) => shifted,
  ).length;
}
