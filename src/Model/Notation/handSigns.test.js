import { planScore } from '../Exercises/planScore.js';
import { layoutScore } from './layoutScore.js';
import { scoreOf } from './testing/scores.js';

/** Each note is `[spelling, string, finger, position]`. */
function signsOf(instrument, notes) {
  const written = scoreOf([notes.map(([note]) => `${note}:1`).join(' ')]);
  written.bars[0].events.forEach((event, index) => {
    const [, string, finger, position] = notes[index];
    event.place = { string, finger, position };
  });
  const { score } = planScore(
    { ...written, instrument },
    { exercise: { params: {} } },
  );
  return layoutScore(score).bars[0].symbols.map(({ handSign }) => handSign);
}

test('first position has no signs, even for a fourth finger', () => {
  expect(
    signsOf('violin', [
      ['F#4', 1, 2, 1],
      ['G4', 1, 3, 1],
      ['A4', 1, 4, 1],
      ['B4', 2, 1, 1],
    ]),
  ).toEqual([undefined, undefined, undefined, undefined]);
});

test('a shift shows its position, there and back', () => {
  expect(
    signsOf('violin', [
      ['G5', 3, 2, 1],
      ['A5', 3, 1, 3],
      ['B5', 3, 2, 3],
      ['G5', 3, 2, 1],
    ]),
  ).toEqual([
    undefined,
    { position: 'III', string: null },
    undefined,
    { position: 'I', string: null },
  ]);
});

test('a string is named where a higher one has the note too', () => {
  expect(
    signsOf('violin', [
      ['B4', 1, 3, 3],
      ['C#5', 1, 4, 3],
      ['D5', 2, 1, 3],
      ['C#5', 1, 4, 3],
    ]),
  ).toEqual([
    { position: 'III', string: 1 },
    undefined,
    undefined,
    { position: null, string: 1 },
  ]);
});

test("the bass's positions in between are halves", () => {
  const signs = signsOf('doubleBass', [
    ['Ab2', 3, 1, 0.5],
    ['Bb2', 3, 4, 0.5],
    ['B2', 3, 1, 2.5],
    ['C3', 3, 2, 2.5],
  ]);
  expect(signs.map((sign) => sign?.position)).toEqual([
    '½',
    undefined,
    'II½',
    undefined,
  ]);
});

test('the cello counts on above the seventh position', () => {
  const signs = signsOf('cello', [
    ['A4', 3, 1, 7],
    ['C5', 3, 1, 9],
    ['E5', 3, 5, 12],
  ]);
  expect(signs.map(({ position }) => position)).toEqual(['VII', 'IX', 'XII']);
});
