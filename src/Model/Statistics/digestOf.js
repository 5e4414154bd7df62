import { groupsOf, sampleOf, sumOf } from './samples.js';
import { leanOf } from './sessionRules.js';

/** A try counts as sharp or flat from this on. */
export const CLEAR_CENTS = 4;

// A player who is behind stays behind for a few notes, so single notes are
// not separate evidence. Runs of notes are.
const RUN_LENGTH = 8;

function tallyOf(notes) {
  const { targetMidi: midi, spelling, string, finger } = notes[0];
  const leans = notes.map(leanOf);
  return {
    midi,
    spelling,
    string,
    finger,
    ...sampleOf(leans),
    distance: sumOf(leans, Math.abs),
    sharp: leans.filter((lean) => lean >= CLEAR_CENTS).length,
    flat: leans.filter((lean) => lean <= -CLEAR_CENTS).length,
  };
}

function runsOf(errors) {
  const count = Math.floor(errors.length / RUN_LENGTH) || 1;
  const edge = (run) => Math.round((run * errors.length) / count);
  return Array.from({ length: count }, (_, run) =>
    errors.slice(edge(run), edge(run + 1)),
  )
    .filter((run) => run.length > 0)
    .map((run) => ({ count: run.length, sum: sumOf(run) }));
}

/**
 * All that advice needs to know of a session's notes.
 *
 * @returns `{tallies, runs}`. A tally is the sample of the leans, in cents, of
 *   one pitch on one string and finger, with the sum of their sizes
 *   (`distance`) and how many were `sharp` and `flat`. A run is the `count`
 *   and `sum` of the onset errors, in ms, of notes that follow each other.
 */
export function digestOf(notes) {
  const places = groupsOf(
    notes.filter((note) => leanOf(note) !== null),
    ({ targetMidi, string, finger }) => `${targetMidi} ${string} ${finger}`,
  );
  const errors = notes.map(({ onsetErrorMs }) => onsetErrorMs);
  return {
    tallies: [...places.values()].map(tallyOf),
    runs: runsOf(errors.filter(Number.isFinite)),
  };
}
