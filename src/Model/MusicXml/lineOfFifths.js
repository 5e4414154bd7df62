import { Note } from 'tonal';

import { spellAs } from '../Music/spelling.js';

// Keys and spellings are places on the line of fifths: F is -1, C is 0, G is 1.

// F double flat to B double sharp.
const FLATTEST = -15;
const PITCH_CLASSES = Array.from({ length: 35 }, (_, index) =>
  Note.transposeFifths('C', FLATTEST + index),
);

/** The same sound with the fewest accidentals; twelve fifths change nothing. */
export function simplestFifths(fifths) {
  return fifths - 12 * Math.round(fifths / 12);
}

/** The spelling of a MIDI number that lies at `fifths`, such as 'F#4'. */
export function spellAt(midi, fifths) {
  return spellAs(
    PITCH_CLASSES[fifths - FLATTEST] ??
      PITCH_CLASSES[simplestFifths(fifths) - FLATTEST],
    midi,
  );
}
