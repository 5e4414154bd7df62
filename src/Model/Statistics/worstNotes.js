import { DRILL_NOTES } from './sessionRules.js';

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

/** The spellings of the worst notes that a finger could have put right. */
export function notesToDrill(notes) {
  const stopped = notes.filter(
    ({ verdict, finger }) =>
      finger !== 0 && (verdict === 'sharp' || verdict === 'flat'),
  );
  const spellings = worstNotes(stopped).map(({ spelling }) => spelling);
  return [...new Set(spellings)].slice(0, DRILL_NOTES);
}
