import { scaleFrom } from '../Music/scales.js';
import { fingerLine } from './fingerLine.js';

/** The fingers, with a space at each new string and a dash at each shift. */
function written(fingering) {
  return fingering
    .map(({ finger, string, shifted }, index) => {
      const crosses = index > 0 && string !== fingering[index - 1].string;
      return (crosses ? ' ' : '') + (shifted ? '-' : '') + finger;
    })
    .join('');
}

test.each([
  ['violin', 'A4', 1, 1, '0123 0123'],
  ['violin', 'G3', 2, 1, '0123 0123 0123 012'],
  ['violin', 'Bb3', 2, 1, '23 0123 01234 1234'],
  ['violin', 'D4', 2, 1, '0123 0123 012-1234'],
  ['violin', 'D4', 2, 3, '234 1234 1234 1234'],
  ['violin', 'G3', 3, 1, '0123 0123 0123 012-123-1234'],
  ['violin', 'A3', 3, 1, '123 0123 0123 012-12-12-1234'],
  ['viola', 'C3', 2, 1, '0123 0123 0123 012'],
  ['cello', 'C2', 2, 1, '0134 0134 0124 012'],
  ['cello', 'D2', 2, 1, '124 0124 0134 0134'],
  ['cello', 'G2', 2, 1, '0134 0134 0124-134'],
  ['cello', 'C2', 3, 1, '0134 0134 0124 0124-124-123'],
  ['doubleBass', 'F1', 1, 0.5, '14 014 024'],
  ['doubleBass', 'G1', 1, 1, '2 012 014 0'],
  ['doubleBass', 'F1', 2, 0.5, '14 014 024 024-14-12'],
  ['guitar', 'C3', 1, 1, '3 023 02 01'],
  ['guitar', 'G2', 2, 2, '24 124 134 134 24 12'],
])(
  '%s: major from %s, %d octaves, position %d',
  (instrument, tonic, octaves, position, fingers) => {
    const scale = scaleFrom(tonic, { mode: 'major', octaves, direction: 'up' });
    expect(written(fingerLine(instrument, scale, { position }))).toBe(fingers);
  },
);

test('a violinist takes the fourth finger rather than cross for one note', () => {
  expect(written(fingerLine('violin', ['F#4', 'G4', 'A4', 'G4']))).toBe('2343');
});

test('passes over notes outside the range', () => {
  const fingering = fingerLine('violin', ['C3', 'D4', 'C8', 'E4']);
  expect(fingering.map((place) => place?.finger)).toEqual([
    undefined,
    0,
    undefined,
    1,
  ]);
  expect(fingerLine('violin', ['C3'])).toEqual([null]);
  expect(fingerLine('violin', [])).toEqual([]);
});

test.each([
  ['violin', 'G3'],
  ['cello', 'C2'],
  ['doubleBass', 'G1'],
  ['guitar', 'G2'],
])('a very long %s line needs few more shifts', (instrument, tonic) => {
  const shape = { mode: 'major', octaves: 2, direction: 'upDown' };
  const scale = scaleFrom(tonic, shape);
  const shiftsIn = (notes) =>
    fingerLine(instrument, notes).filter(({ shifted }) => shifted).length;
  const repeats = 100;
  expect(shiftsIn(Array(repeats).fill(scale).flat())).toBeLessThanOrEqual(
    repeats * (shiftsIn(scale) + 1),
  );
});

test('keeps to fixed places, unless a note cannot be played there', () => {
  const line = ['A4', 'B4', 'C#5', 'B4'];
  const inThird = { string: 1, finger: 3, position: 3 };
  const places = [{ finger: 0 }, inThird, null, { string: 3 }];
  expect(
    fingerLine('violin', line, { places, avoidShifts: true }),
  ).toMatchObject([{ string: 2, finger: 0 }, inThird, { finger: 4 }, inThird]);
});
