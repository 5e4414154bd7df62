import { notesOfKey } from '../Music/scales.js';
import { midiOf, pitchClassOf } from '../Music/spelling.js';
import { isWrongNote, octavesOut } from '../Scoring/verdict.js';
import { groupsOf, meanBy } from '../Statistics/samples.js';
import { focusOn } from './focusOn.js';
import { hasPitch, isNow, splitBy } from './triesOf.js';

/** Nearer than this, a finger aimed at the right note and fell far short. */
export const OTHER_NOTE_CENTS = 80;

/** A peg that has slipped takes its string this far at most. */
const SLIPPED_CENTS = 250;
const SAME_MISTAKE_CENTS = 35;

const RECENT_RUNS = 4;
const FEWEST_NOTES = 3;
const OCTAVE_SHARE = 1 / 3;
const MANY_SHARE = 1 / 3;
const MOST_NAMED = 3;

/** Much of the run was played in another octave, which the score forgives. */
export function octaveAdvice({ result, tries }) {
  const heard = tries.filter(hasPitch);
  const byOctave = groupsOf(heard, ({ note }) =>
    octavesOut(note.detectedHz, note.targetMidi, result.referenceHz),
  );
  const fewest = Math.max(FEWEST_NOTES, OCTAVE_SHARE * heard.length);
  const [octaves, out] =
    [...byOctave].find(([by, all]) => by !== 0 && all.length >= fewest) ?? [];
  return out
    ? { kind: 'octave', octaves, count: out.length, note: out[0].note }
    : null;
}

/** Whether two tries are off by about as much, the same way. */
export function isSameMistake(a, b) {
  return Math.abs(a.cents - b.cents) <= SAME_MISTAKE_CENTS;
}

/** The tries on each string whose every note is as far off as the open string. */
export function onSlippedStrings(heard) {
  return splitBy(heard, 'string')
    .filter((onString) => {
      const open = onString.find(({ isOpen }) => isOpen);
      return (
        onString.length > 1 &&
        isWrongNote(open?.cents) &&
        Math.abs(open.cents) <= SLIPPED_CENTS &&
        onString.every((other) => isSameMistake(open, other))
      );
    })
    .flat();
}

function stepOf({ cents }) {
  return Math.round(cents / 100);
}

function classOf({ note }) {
  return pitchClassOf(note.spelling);
}

/** The note has a sharp or a flat, and was played without it. */
function isNatural(one) {
  const { spelling, targetMidi } = one.note;
  return midiOf(spelling.replace(/[#b]+/, '')) === targetMidi + stepOf(one);
}

/** Forgetting F♯ and forgetting C♯ are one mistake. */
function mistakeOf(one) {
  return isNatural(one) ? 'natural' : `${classOf(one)} ${stepOf(one)}`;
}

function areOtherNotes(wrong) {
  return meanBy(wrong, ({ cents }) => Math.abs(cents)) >= OTHER_NOTE_CENTS;
}

/** Twice in most of its tries, or more often in a quarter of them. */
function recurs(wrong, heard) {
  const classes = new Set(wrong.map(classOf));
  const share =
    wrong.length / heard.filter((t) => classes.has(classOf(t))).length;
  return wrong.length >= FEWEST_NOTES
    ? share >= 1 / 4
    : wrong.length === 2 && share > 1 / 2;
}

/** The mistakes of this run that recur among some tries, the commonest first. */
function recurringMistakes(heard) {
  const slipped = onSlippedStrings(heard.filter(isNow));
  const wrong = heard.filter(
    (one) => isWrongNote(one.cents) && !slipped.includes(one),
  );
  const fingers = groupsOf(heard, ({ note }) => note.finger);
  // A finger that is 60 cents flat lands beyond 80 now and then.
  const isFingerShort = (one) => {
    const alike = fingers
      .get(one.note.finger)
      .filter((other) => isSameMistake(one, other));
    return !areOtherNotes(alike);
  };
  return [...groupsOf(wrong, mistakeOf).values()]
    .filter((same) => same.some(isNow) && recurs(same, heard))
    .filter((same) => areOtherNotes(same) && !same.every(isFingerShort))
    .map((same) => same.filter(isNow))
    .sort((a, b) => b.length - a.length);
}

function isInKey({ note }, { key, mode = 'chromatic' }) {
  const [low, high] = [note.targetMidi, note.targetMidi];
  return (
    mode !== 'chromatic' &&
    notesOfKey({ key, mode, low, high }).includes(note.spelling)
  );
}

/** A wrong note that recurs, or so many that none stands out. */
export function wrongNoteAdvice(run) {
  const { result, tries, recent } = run;
  const heard = tries.filter(hasPitch);
  const mistakes = recurringMistakes(heard);
  const [same] =
    mistakes.length > 0
      ? mistakes
      : recurringMistakes(
          recent.filter((one) => hasPitch(one) && one.age < RECENT_RUNS),
        );
  if (same && mistakes.length <= MOST_NAMED) {
    const firsts = [...groupsOf(same, classOf).values()].map(([one]) => one);
    const { params } = result.exercise;
    return {
      kind: 'wrongNote',
      isKeySignature: firsts.every((t) => isNatural(t) && isInKey(t, params)),
      notes: firsts.map((one) => ({
        ...one.note,
        step: stepOf(one),
        isNatural: isNatural(one),
      })),
      ...focusOn(same, run),
    };
  }
  const slipped = onSlippedStrings(heard);
  const wrong = heard.filter(
    (one) => isWrongNote(one.cents) && !slipped.includes(one),
  );
  return wrong.length >= Math.max(FEWEST_NOTES, MANY_SHARE * tries.length) &&
    areOtherNotes(wrong)
    ? { kind: 'manyWrong', count: wrong.length, total: tries.length }
    : null;
}
