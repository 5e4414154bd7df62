import { INSTRUMENTS } from '../Instruments/instruments.js';
import { placesInPosition } from '../Instruments/placements.js';
import { FIRST_POSITION, HALF_POSITION } from '../Instruments/positions.js';
import { midiOf } from '../Music/spelling.js';

// A position is worth keeping to for an octave, or failing that for a fifth.
const ENOUGH_NOTES = [8, 5];

/** The longest unbroken run of notes that lies in a position. */
function longestRun(spellings, instrument, position) {
  let longest = [];
  let run = [];
  for (const spelling of spellings) {
    const liesIn = placesInPosition(instrument, spelling, position).length > 0;
    run = liesIn ? [...run, spelling] : [];
    longest = run.length > longest.length ? run : longest;
  }
  return longest;
}

/**
 * The range that random notes first offer. Beginners get what they reach
 * without a shift. On the bass, first position has gaps (F, B♭, E♭ and A♭), so
 * the range stops short of them, and flat keys lie in half position instead.
 *
 * @param {string[]} spellings The key's notes on the instrument, lowest first.
 * @returns {{low: number, high: number}} MIDI numbers.
 */
export function usualRange({ instrument, level }, spellings) {
  const { low, tops } = INSTRUMENTS[instrument];
  const high = tops[level];
  if (level !== 'beginner') {
    return { low, high };
  }
  const known = spellings.filter((spelling) => midiOf(spelling) <= high);
  const runs = [FIRST_POSITION, HALF_POSITION].map((position) =>
    longestRun(known, instrument, position),
  );
  const [run] = ENOUGH_NOTES.flatMap((enough) =>
    runs.filter(({ length }) => length >= enough),
  );
  return run
    ? { low: midiOf(run[0]), high: midiOf(run[run.length - 1]) }
    : { low, high };
}
