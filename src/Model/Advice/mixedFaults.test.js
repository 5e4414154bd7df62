import { planExercise } from '../Exercises/planExercise.js';
import { pieceExercise } from '../Pieces/pieceExercise.js';
import { planPiece } from '../Pieces/planPiece.js';
import { readBundledPiece } from '../Pieces/readBundledPiece.js';
import { simulatedPlayer } from '../Statistics/testing/simulatedPlayer.js';
import { adviceFor } from './adviceFor.js';
import { remedyFor } from './remedyFor.js';
import { planOf, sessionOf } from './testing/pupils.js';

// Runs with more than one thing wrong, or with too few notes for statistics.

function scale(key, more) {
  return planOf('scale', 'violin', 'intermediate', {
    key,
    direction: 'up',
    ...more,
  });
}

/** @param lean A note's cents, or a list of them. */
function adviceOn(plan, lean, more) {
  const notes = simulatedPlayer(1, { spread: 0, spreadMs: 0 })(plan.notes, {
    lean: Array.isArray(lean) ? ({ index }) => lean[index] : lean,
    ...more,
  });
  return adviceFor(sessionOf(plan, notes));
}

describe('strings that are out come before a hand that is further out', () => {
  // The cents of a real beginner's scales.
  test.each([
    ['G', [-27, -65, -84, -63, -18, -54, -30, -51]],
    ['G', [-35, -49, -3, -28, -18, -32, 8, -31]],
    ['D', [-20, -51, -48, -50, -16, -43, -37, -23]],
  ])('in %s major at %j', (key, cents) => {
    expect(adviceOn(scale(key), cents)).toMatchObject({
      kind: 'tuning',
      strings: [{ cents: cents[0] }, { cents: cents[4] }],
    });
  });

  test('but not if only the open notes are, which may have been fingered', () => {
    const lean = ({ finger }) => -30 * (finger === 0);
    expect(adviceOn(scale('D'), lean).kind).not.toBe('tuning');
  });
});

test('a note that is wrong in one octave only is a habit', () => {
  const plan = scale('G', { octaves: 2, direction: 'upDown' });
  const lean = ({ spelling }) => 100 * (spelling === 'C5');
  expect(adviceOn(plan, lean).kind).toBe('wrongNote');
});

test('one wrong note is named, but not as a habit', () => {
  const lean = ({ spelling }) => -100 * (spelling === 'F#4');
  expect(adviceOn(scale('G'), lean)).toMatchObject({
    isFault: false,
    isKeySignature: true,
    focus: [{ spelling: 'F#4' }],
  });
});

test('no place is lost in Wait for me', () => {
  const plan = scale('D', { pacing: 'waiting' });
  const lean = [0, 0, 0, 0, -200, -200, -200, 0];
  expect(adviceOn(plan, lean, { lateMs: null }).kind).toBe('manyWrong');
});

test('a first note held through the count-in hides no lateness', () => {
  const plan = scale('D');
  const notes = simulatedPlayer(1, { spread: 0, spreadMs: 0, lateMs: 240 })(
    plan.notes,
  );
  notes[0].onsetErrorMs = -4000;
  expect(adviceFor(sessionOf(plan, notes))).toMatchObject({
    kind: 'late',
    ms: 240,
  });
});

test('playing flat in a flat key is not Pythagorean tuning', () => {
  const plan = scale('Ab', { direction: 'upDown' });
  const lean = ({ index }) => (index % 2 ? -16 : -8);
  expect(adviceOn(plan, lean).kind).not.toBe('temperament');
});

test('a drill that is nearly as far off is not called closer', () => {
  const flat = (cents) => (note) => cents * (note.finger === 2);
  const { exercise } = remedyFor(adviceOn(scale('D'), flat(-60)));
  const drill = planExercise(exercise);
  expect(adviceOn(drill, flat(-52)).outcome).toBe('notYet');
  expect(adviceOn(drill, flat(-25)).outcome).toBe('closer');
});

test('a drill from a piece is in its key, and has every note that is named', () => {
  const piece = readBundledPiece('ensemble-bach-air');
  const exercise = pieceExercise(piece, 'piece', 'violin');
  const plan = planPiece(piece, exercise, 'intermediate');
  plan.exercise.params.level = 'intermediate';

  const flat = adviceOn(plan, ({ spelling }) => -35 * (spelling === 'B4'));
  expect(remedyFor(flat).exercise.params).toMatchObject({ key: 'D' });

  const naturals = adviceOn(plan, (note) => -100 * note.spelling.includes('#'));
  const letters = (notes) => new Set(notes.map(({ spelling }) => spelling[0]));
  expect(letters(naturals.notes)).toEqual(letters(naturals.focus));
});
