import { placesInPosition } from './placements.js';

test.each([
  ['violin', 'F#4', 1, [[1, 2]]],
  ['violin', 'Gb4', 1, [[1, 3]]],
  [
    'violin',
    'A4',
    1,
    [
      [1, 4],
      [2, 0],
    ],
  ],
  ['violin', 'A4', 3, [[1, 2]]],
  ['violin', 'G3', 3, []],
  ['violin', 'A3', 0.5, [[0, 2]]],
  ['cello', 'E2', 1, [[0, 3]]],
  ['cello', 'E4', 4, [[3, 1]]],
  ['doubleBass', 'B2', 1, [[3, 4]]],
  ['doubleBass', 'F1', 1, []],
  ['guitar', 'C3', 7, [[0, 2]]],
])('%s %s in position %d', (instrument, note, position, expected) => {
  const places = placesInPosition(instrument, note, position);
  expect(places.map(({ string, finger }) => [string, finger])).toEqual(
    expected,
  );
});

test('marks a cellist’s extensions as stretches', () => {
  expect(placesInPosition('cello', 'F#2', 1)).toMatchObject([
    { string: 0, stop: 6, finger: 4, stretch: true },
  ]);
});
