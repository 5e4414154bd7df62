import { scaleFrom } from '../Music/scales.js';
import { fingerLine } from './fingerLine.js';

test('a violinist takes the fourth finger rather than cross for one note', () => {
  const fingering = fingerLine('violin', ['F#4', 'G4', 'A4', 'G4']);
  expect(fingering.map(({ finger }) => finger)).toEqual([2, 3, 4, 3]);
});

test('a guitarist shifts rather than stretch to the fifth fret', () => {
  const line = ['C4', 'F4', 'G4', 'A4', 'G4', 'A4'];
  const fingering = fingerLine('guitar', line, { avoidShifts: true });
  expect(fingering[3].position).toBeGreaterThan(1);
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
