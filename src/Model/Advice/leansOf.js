import { isWrongNote } from '../Scoring/verdict.js';
import { hasPitch, isNow } from './triesOf.js';
import {
  isSameMistake,
  onSlippedStrings,
  OTHER_NOTE_CENTS,
} from './wrongNoteAdvice.js';

/** A try this far off can show that a wrong note beside it was no accident. */
const FAR_CENTS = 30;

/**
 * The tries that say where the player puts a note. A wrong note says nothing
 * of that, unless its finger or string is about as far off again and again.
 */
export function leansOf(tries) {
  const heard = tries.filter(hasPitch);
  const slipped = onSlippedStrings(heard.filter(isNow));
  const far = heard.filter(({ cents }) => Math.abs(cents) > FAR_CENTS);

  function recurs(one) {
    return far.some(
      (other) =>
        other !== one &&
        isSameMistake(one, other) &&
        Math.abs(one.cents + other.cents) < 2 * OTHER_NOTE_CENTS &&
        (other.note.finger === one.note.finger ||
          (other.age === one.age && other.note.string === one.note.string)),
    );
  }

  return heard.filter(
    (one) => !isWrongNote(one.cents) || slipped.has(one) || recurs(one),
  );
}

/** The spread, in cents, to expect of a player who has chosen a tolerance. */
export function expectedSpread({ toleranceCents }) {
  return Math.max(5, toleranceCents / 2);
}
