import { INSTRUMENTS } from '../Instruments/instruments.js';
import { isWrongNote } from '../Scoring/verdict.js';
import { groupsOf } from '../groupsOf.js';
import { meanBy } from '../numbers.js';
import { fairOffsets } from './fairTunings.js';

/**
 * One note of a run, as advice sees it.
 *
 * @typedef {object} Try
 * @property {import('../Scoring/noteResultOf.js').NoteResult} note
 * @property {?number} cents Null if it was missed, or the place was lost.
 * @property {boolean} isLost It was played out of step with the music.
 * @property {boolean} isOpen
 * @property {number} age 0 in the run under review, 1 in the one before it.
 * @property {number} day
 * @property {number} progress From 0 at the first note to 1 at the last.
 * @property {boolean} isAway The hand has left the position that it began in.
 * @property {?object} from The note that the hand shifted from, if it just did.
 * @property {Object<string, number>} fair See `fairOffsets`.
 */

/** A habit that has just begun would be lost among all the recent runs. */
export const LATEST_RUNS = 4;

/** So many wrong notes in a row, each another note of the line, are no chance. */
const LOST_RUN = 3;

/** How many notes from its own place a lost player is looked for. */
const OFFSETS = Array.from({ length: 65 }, (_, index) => index - 32);

function isPitchOf(played, other) {
  const semitones = played.targetMidi + Math.round(played.centsOffset / 100);
  return other !== undefined && (semitones - other.targetMidi) % 12 === 0;
}

/**
 * The wrong notes that are the line itself, played from another place. The
 * scorer flags these, but sessions stored by 1.0 have no flags.
 */
function displacedNotes(notes) {
  const heard = notes.flatMap(({ centsOffset }, place) =>
    centsOffset === null ? [] : place,
  );
  const displaced = new Set();
  for (let start = 0; start + LOST_RUN <= heard.length; start++) {
    const run = heard.slice(start, start + LOST_RUN);
    const fitsAt = (by) =>
      run.every((at) => isPitchOf(notes[at], notes[at + by]));
    if (
      run.every((at) => isWrongNote(notes[at].centsOffset)) &&
      OFFSETS.some(fitsAt)
    ) {
      run.forEach((at) => displaced.add(notes[at]));
    }
  }
  return displaced;
}

/** The notes of a result as tries; `age` counts runs back from the newest. */
export function triesOf({ exercise, notes, day }, age = 0) {
  // Wait for me keeps the place itself.
  const displaced = displacedNotes(
    exercise.params.pacing === 'waiting' ? [] : notes,
  );
  const { strings } = INSTRUMENTS[exercise.instrument];
  const home = notes.find(({ finger }) => finger > 0)?.position;
  const offsetsOf = fairOffsets(exercise);
  let lastStopped = null;
  return notes.map((note, place) => {
    const isAdrift = Boolean(note.isAdrift) || displaced.has(note);
    const isOpen = note.targetMidi === strings[note.string];
    const hasShifted =
      !isOpen && lastStopped !== null && lastStopped.position !== note.position;
    const from = hasShifted ? lastStopped : null;
    lastStopped = isOpen ? lastStopped : note;
    return {
      note,
      cents: isAdrift ? null : note.centsOffset,
      isLost: isAdrift || Boolean(note.slip),
      isOpen,
      age,
      day,
      progress: place / Math.max(1, notes.length - 1),
      isAway: !isOpen && note.position !== home,
      from,
      fair: offsetsOf(note),
    };
  });
}

export function hasPitch({ cents }) {
  return cents !== null;
}

export function isNow({ age }) {
  return age === 0;
}

/** Whether a try is from the last few runs, this one included. */
export function isLately({ age }) {
  return age < LATEST_RUNS;
}

/** Tries in lists, one for each value of a field of their notes. */
export function splitBy(tries, field) {
  return [...groupsOf(tries, ({ note }) => note[field]).values()];
}

/** Null if there are no tries. */
export function meanCents(tries) {
  return meanBy(tries, ({ cents }) => cents);
}

export function daysIn(tries) {
  return new Set(tries.map(({ day }) => day)).size;
}
