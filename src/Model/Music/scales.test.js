import { fifthsOf, keyInMode } from './keys.js';
import { scaleFrom, spellInKey } from './scales.js';

test.each([
  ['Cb4', 'major', 'up', 'Cb4 Db4 Eb4 Fb4 Gb4 Ab4 Bb4 Cb5'],
  ['G#3', 'harmonicMinor', 'up', 'G#3 A#3 B3 C#4 D#4 E4 F##4 G#4'],
  [
    'C#4',
    'melodicMinor',
    'upDown',
    'C#4 D#4 E4 F#4 G#4 A#4 B#4 C#5 B4 A4 G#4 F#4 E4 D#4 C#4',
  ],
  [
    'Eb4',
    'chromatic',
    'upDown',
    'Eb4 E4 F4 F#4 G4 G#4 A4 A#4 B4 C5 C#5 D5 Eb5 D5 Db5 C5 B4 Bb4 A4 Ab4 G4 Gb4 F4 E4 Eb4',
  ],
])('%s %s %s', (tonic, mode, direction, notes) => {
  const scale = scaleFrom(tonic, { mode, octaves: 1, direction });
  expect(scale.join(' ')).toBe(notes);
});

test('raised notes stay out of the key signature', () => {
  expect(fifthsOf('G', 'melodicMinor')).toBe(-2);
  expect(spellInKey(67, 'G#', 'harmonicMinor')).toBe('F##4');
});

test('a key that a mode lacks becomes its other name', () => {
  expect(keyInMode('Db', 'naturalMinor')).toBe('C#');
  expect(keyInMode('A#', 'major')).toBe('Bb');
  expect(keyInMode('Cb', 'chromatic')).toBe('B');
});
