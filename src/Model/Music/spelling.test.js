import { midiOf, spellMidi } from './spelling.js';

test('the octave follows the letter', () => {
  expect(['B#3', 'Cb4', 'F##4'].map(midiOf)).toEqual([60, 59, 67]);
});

test.each([
  [70, -1, 'Bb4'],
  [70, 5, 'A#4'],
  [66, 0, 'F#4'],
  [66, -5, 'Gb4'],
  [60, 7, 'B#3'],
  [59, -6, 'Cb4'],
])('%d with a signature of %d is %s', (midi, fifths, spelling) => {
  expect(spellMidi(midi, fifths)).toBe(spelling);
});

test('every spelling sounds as its number, with one accidental at most', () => {
  for (let fifths = -7; fifths <= 7; fifths++) {
    for (let midi = 28; midi <= 103; midi++) {
      const spelling = spellMidi(midi, fifths);
      expect(spelling).toMatch(/^[A-G][#b]?\d$/);
      expect(midiOf(spelling)).toBe(midi);
    }
  }
});
