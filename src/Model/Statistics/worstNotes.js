import { DRILL_NOTES, leanOf } from './sessionRules.js';
import { isOpen } from './tallies.js';

const LIST_LENGTH = 5;

// Ranks in cents. A missed note says less than a wrong or very sour one, and
// a late note in tune comes after every note that is out of tune.
const MISSED_RANK = 30;

function rank({ verdict, centsOffset }) {
  return verdict === 'missed' ? MISSED_RANK : Math.abs(centsOffset);
}

/** A session's notes that most need work, the worst first. */
export function worstNotes(notes) {
  return notes
    .filter(({ verdict }) => verdict !== 'inTune')
    .sort((a, b) => rank(b) - rank(a) || a.index - b.index)
    .slice(0, LIST_LENGTH);
}

/**
 * What to work on when no habit shows: the open strings if one of them was
 * furthest off, else the worst notes that a finger could have put right.
 *
 * @returns `{areOpen, spellings}`; there may be no spellings
 */
export function notesToMend(notes) {
  // A wrong note in place of an open string says nothing of its tuning.
  const sour = notes.filter(
    (note) =>
      ['sharp', 'flat'].includes(note.verdict) &&
      !(isOpen(note) && leanOf(note) === null),
  );
  const areOpen = sour.length > 0 && isOpen(worstNotes(sour)[0]);
  const spellings = worstNotes(
    sour.filter((note) => isOpen(note) === areOpen),
  ).map(({ spelling }) => spelling);
  return { areOpen, spellings: [...new Set(spellings)].slice(0, DRILL_NOTES) };
}
