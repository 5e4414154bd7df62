import { INSTRUMENTS } from '../Instruments/instruments.js';
import { FIRST_POSITION, positionSign } from '../Instruments/positions.js';
import { midiOf } from '../Music/spelling.js';

// Signs are set in the system's font, so their widths are upper bounds: of each
// character of a position, and of a string's name such as "(Sol)".
const SIGN_WIDTHS = { I: 5.5, other: 10, string: 31 };

function widthOf({ position, string }) {
  return [...(position ?? '')].reduce(
    (sum, character) => sum + (SIGN_WIDTHS[character] ?? SIGN_WIDTHS.other),
    string === null ? 0 : SIGN_WIDTHS.string,
  );
}

/** A reader looks for a note on the highest string that has it. */
function isOnUsualString(instrument, { pitches, string }) {
  const next = INSTRUMENTS[instrument].strings[string + 1];
  return next === undefined || midiOf(pitches[0]) < next;
}

/**
 * Gives a `handSign` to each symbol at which the hand moves: the `position` as
 * it is printed, at a shift or at a start outside first position; and the
 * `string`, where the hand comes to an unusual one outside first position.
 * The symbol's `signWidth` is the room that it takes.
 */
export function markHandSigns(symbols, instrument) {
  let before = { position: FIRST_POSITION };
  for (const symbol of symbols) {
    const { event } = symbol;
    if (event.finger > 0 && event !== before) {
      const moves = event.shifted || event.position !== before.position;
      const needsString =
        (moves || event.string !== before.string) &&
        event.position > FIRST_POSITION &&
        !isOnUsualString(instrument, event);
      if (moves || needsString) {
        symbol.handSign = {
          position: moves ? positionSign(event.position) : null,
          string: needsString ? event.string : null,
        };
        symbol.signWidth = widthOf(symbol.handSign);
      }
      before = event;
    }
  }
}
