import { notesOfKey } from '../Music/scales.js';
import { midiOf, pitchClassOf } from '../Music/spelling.js';
import { isWrongNote } from '../Scoring/verdict.js';
import { groupsOf } from '../groupsOf.js';
import { meanBy } from '../numbers.js';
import { focusOn } from './focusOn.js';
import { hasPitch, isNow, isLately, splitBy } from './triesOf.js';

/** Nearer than this, a finger aimed at the right note and fell far short. */
export const OTHER_NOTE_CENTS = 80;

/** A peg that has slipped takes its string this far at most. */
export const SLIPPED_CENTS = 250;
const SLIPPED_SHARE = 0.85;
const SAME_MISTAKE_CENTS = 35;

const FEWEST_NOTES = 3;
const MANY_SHARE = 1 / 3;

// Many wrong notes are still taken one by one if a few mistakes make most of them.
const MOST_NAMED = 3;
const NAMED_SHARE = 2 / 3;

/** Whether two tries are off by about as much, the same way. */
export function isSameMistake(a, b) {
  return Math.abs(a.cents - b.cents) <= SAME_MISTAKE_CENTS;
}

/** Whether nearly all of some tries are as far off as an open string among them. */
function followOpenString(some) {
  const open = some.find(({ isOpen }) => isOpen);
  return (
    some.length > 1 &&
    isWrongNote(open?.cents) &&
    Math.abs(open.cents) <= SLIPPED_CENTS &&
    some.filter((one) => isSameMistake(open, one)).length >=
      SLIPPED_SHARE * some.length
  );
}

/** The Set of tries on strings that are a quarter tone or more out of tune. */
export function onSlippedStrings(heard) {
  return new Set(
    [heard, ...splitBy(heard, 'string')].filter(followOpenString).flat(),
  );
}

/** The wrong notes among some tries that no string's tuning explains. */
function wrongAmong(heard) {
  const slipped = onSlippedStrings(heard.filter(isNow));
  return heard.filter((one) => isWrongNote(one.cents) && !slipped.has(one));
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
  // A note may be right in one octave and wrong in another, on another finger.
  const midis = new Set(wrong.map(({ note }) => note.targetMidi));
  const share =
    wrong.length /
    heard.filter(({ note }) => midis.has(note.targetMidi)).length;
  return wrong.length >= FEWEST_NOTES
    ? share >= 1 / 4
    : wrong.length === 2 && share > 1 / 2;
}

/** The mistakes of this run that recur among some tries, the commonest first. */
function recurringMistakes(heard) {
  const wrong = wrongAmong(heard);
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

/** Sharps and flats sort as a key signature writes them. */
function signatureRank({ note: { spelling } }) {
  return (spelling.includes('b') ? 'BEADGCF' : 'FCGDAEB').indexOf(spelling[0]);
}

function describeMistake(same, run) {
  const firsts = [...groupsOf(same, classOf).values()]
    .map(([one]) => one)
    .sort((a, b) => signatureRank(a) - signatureRank(b));
  const { params } = run.result.exercise;
  const isKeySignature = firsts.every(
    (one) => isNatural(one) && isInKey(one, params),
  );
  const { focus, before } = focusOn(same, run);
  // A key is told whole. Otherwise only what the drill has room for is named.
  const drilled = focus.map(({ spelling }) => pitchClassOf(spelling));
  const notes = firsts
    .filter((one) => isKeySignature || drilled.includes(classOf(one)))
    .map((one) => ({
      ...one.note,
      step: stepOf(one),
      isNatural: isNatural(one),
    }));
  return { kind: 'wrongNote', isKeySignature, notes, focus, before };
}

/** A wrong note that recurs, or so many that none stands out. */
export function wrongNoteAdvice(run) {
  const { tries, recent } = run;
  const heard = tries.filter(hasPitch);
  const wrong = wrongAmong(heard);
  if (wrong.length === 0) {
    return null;
  }
  const mistakes = recurringMistakes(heard);
  const same =
    mistakes[0] ??
    recurringMistakes(
      recent.filter((one) => hasPitch(one) && isLately(one)),
    )[0];
  const named = mistakes.slice(0, MOST_NAMED).flat();
  const areMany =
    wrong.length >= Math.max(FEWEST_NOTES, MANY_SHARE * tries.length) &&
    areOtherNotes(wrong);
  if (areMany && named.length < NAMED_SHARE * wrong.length) {
    return { kind: 'manyWrong', count: wrong.length, total: tries.length };
  }
  return same ? describeMistake(same, run) : null;
}

/** The first wrong note of a run in which none recurs. */
export function strayNoteAdvice(run) {
  const wrong = run.tries.find(
    ({ cents }) => Math.abs(cents) >= OTHER_NOTE_CENTS,
  );
  return wrong ? { ...describeMistake([wrong], run), kind: 'strayNote' } : null;
}
