import { isWrongNote } from '../Scoring/verdict.js';

/** A smaller share of missed notes is a slip, and no more. */
const MISSED_SHARE = 1 / 3;
const FEWEST_MISSED = 3;
const FEWEST_LOST = 2;

function isMissed({ note }) {
  return note.verdict === 'missed';
}

function lostIn(tries) {
  const lost = tries.filter(({ isLost }) => isLost);
  return lost.length >= FEWEST_LOST ? lost : [];
}

/** Nothing was heard, or nothing from some note on, or much was not. */
export function heardAdvice({ tries }) {
  const count = tries.filter(isMissed).length;
  if (count === tries.length) {
    return { kind: 'unheard' };
  }
  const isMuch = count >= Math.max(FEWEST_MISSED, MISSED_SHARE * tries.length);
  if (!isMuch || lostIn(tries).length > 0) {
    return null;
  }
  const tail = tries.slice(-count);
  const kind = tail.every(isMissed) ? 'brokeOff' : 'missed';
  return { kind, count, total: tries.length, note: tail[0].note };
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
