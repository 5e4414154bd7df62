const LIST_LENGTH = 5;

// Ranks in cents. A missed note says less than a wrong or very sour one, and
// a late note in tune comes after every note that is out of tune.
const MISSED_RANK = 30;

function rank({ verdict, centsOffset }) {
  return verdict === 'missed' ? MISSED_RANK : Math.abs(centsOffset);
}

/** A session's notes that most need work, the worst first. A lost place blames none. */
export function worstNotes(notes) {
  return notes
    .filter(({ verdict, isAdrift }) => verdict !== 'inTune' && !isAdrift)
    .sort((a, b) => rank(b) - rank(a) || a.index - b.index)
    .slice(0, LIST_LENGTH);
}
