import { isWrongNote } from '../Scoring/verdict.js';

/** A smaller share of missed notes is a slip, and no more. */
const MISSED_SHARE = 1 / 3;
const FEWEST_MISSED = 3;
const FEWEST_LOST = 2;

function lostIn(tries) {
  const lost = tries.filter(({ isLost }) => isLost);
  return lost.length >= FEWEST_LOST ? lost : [];
}

/** Nothing was heard, or much was not, though the place was kept. */
export function heardAdvice({ tries }) {
  const count = tries.filter(({ note }) => note.verdict === 'missed').length;
  if (count === tries.length) {
    return { kind: 'unheard' };
  }
  const isMuch = count >= Math.max(FEWEST_MISSED, MISSED_SHARE * tries.length);
  return isMuch && lostIn(tries).length === 0
    ? { kind: 'missed', count, total: tries.length }
    : null;
}

/** Where the player fell out of step, and whether the notes were the right ones. */
export function placeAdvice({ tries }) {
  const [first] = lostIn(tries);
  if (!first) {
    return null;
  }
  // A player who stops falls silent before being heard in the wrong place.
  let start = tries.indexOf(first);
  while (tries[start - 1]?.note.verdict === 'missed') {
    start -= 1;
  }
  const written = new Set(tries.map(({ note }) => note.targetMidi % 12));
  const wereNotesRight = tries.every(({ note, cents }) =>
    cents === null
      ? written.has((note.targetMidi + Math.round(note.centsOffset / 100)) % 12)
      : !isWrongNote(cents),
  );
  return { kind: 'place', note: tries[start].note, wereNotesRight };
}
