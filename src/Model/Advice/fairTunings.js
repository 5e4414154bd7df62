import { targetPitches, tuningInEffect } from '../Instruments/targetPitch.js';

/** The tunings that a good player may follow in an exercise, its own first. */
export function fairTunings({ instrument, params }) {
  const underDrone = params.drone ? ['just'] : [];
  const tunings = [params.tuning, 'equal', 'pythagorean', ...underDrone].map(
    (tuning) => tuningInEffect(instrument, { ...params, tuning }),
  );
  return [...new Set(tunings)];
}

/**
 * Says where each fair tuning puts a note of an exercise.
 *
 * @returns {(note: object) => Object<string, number>} By tuning, in cents from
 *   the note's target.
 */
export function fairOffsets(exercise) {
  const { instrument, params } = exercise;
  const tunings = fairTunings(exercise);
  const pitches = tunings.map((tuning) =>
    targetPitches(instrument, { ...params, tuning }),
  );
  const known = new Map();
  return function offsetsOf(note) {
    const key = note.finger === 0 ? note.string : note.spelling;
    if (!known.has(key)) {
      const target = pitches[0](note);
      const offsets = tunings.map((name, i) => [
        name,
        pitches[i](note) - target,
      ]);
      known.set(key, Object.fromEntries(offsets));
    }
    return known.get(key);
  };
}

/** How far a try lies beyond every fair tuning, upward (1) or downward (-1). */
export function beyondFair({ cents, fair }, side) {
  return Math.min(...Object.values(fair).map((to) => side * (cents - to)));
}
