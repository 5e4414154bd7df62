import { isWrongNote, octavesOut } from '../Scoring/verdict.js';
import { groupsOf } from '../groupsOf.js';
import { hasPitch } from './triesOf.js';
import { SLIPPED_CENTS } from './wrongNoteAdvice.js';

// The right line, played higher or lower than it is written.

const FEWEST_NOTES = 3;
const OCTAVE_SHARE = 1 / 3;
const TRANSPOSED_SHARE = 3 / 4;

/** The line was begun on another note, as on the wrong string. */
export function transposedAdvice({ tries }) {
  // Such notes may fit another part of the line, and so pass for a lost place.
  const heard = tries.filter(({ note }) => note.centsOffset !== null);
  const byStep = groupsOf(heard, ({ note }) =>
    Math.round(note.centsOffset / 100),
  );
  const fewest = Math.max(FEWEST_NOTES, TRANSPOSED_SHARE * heard.length);
  const [step] = [...byStep].find(([, all]) => all.length >= fewest) ?? [0];
  return 100 * Math.abs(step) > SLIPPED_CENTS
    ? { kind: 'transposed', step, note: tries[0].note }
    : null;
}

/** Much of the run was played in another octave, which the score forgives. */
export function octaveAdvice({ result, tries }) {
  const heard = tries.filter(hasPitch);
  const byOctave = groupsOf(
    heard.filter(({ cents }) => !isWrongNote(cents)),
    ({ note }) =>
      octavesOut(note.detectedHz, note.targetMidi, result.referenceHz),
  );
  const fewest = Math.max(FEWEST_NOTES, OCTAVE_SHARE * heard.length);
  const [octaves, out] =
    [...byOctave].find(([by, all]) => by !== 0 && all.length >= fewest) ?? [];
  return out
    ? { kind: 'octave', octaves, count: out.length, note: out[0].note }
    : null;
}
