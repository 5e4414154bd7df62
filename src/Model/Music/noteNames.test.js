import { noteName } from './noteNames.js';

test.each([
  ['en', 'B4 B♭3 E♭4 A♭4 F♯4 F♯♯4 B♯3 C♭4 D4'],
  ['de', 'H4 B3 Es4 As4 Fis4 Fisis4 His3 Ces4 D4'],
  ['it', 'Si4 Si♭3 Mi♭4 La♭4 Fa♯4 Fa♯♯4 Si♯3 Do♭4 Re4'],
  ['es', 'Si4 Si♭3 Mi♭4 La♭4 Fa♯4 Fa♯♯4 Si♯3 Do♭4 Re4'],
  ['fr', 'Si4 Si♭3 Mi♭4 La♭4 Fa♯4 Fa♯♯4 Si♯3 Do♭4 Ré4'],
])('names notes in %s', (language, names) => {
  const spellings = 'B4 Bb3 Eb4 Ab4 F#4 F##4 B#3 Cb4 D4'.split(' ');
  expect(spellings.map((note) => noteName(note, language)).join(' ')).toBe(
    names,
  );
});

test('leaves the octave out when asked, or when there is none', () => {
  expect(noteName('F#4', 'en', { octave: false })).toBe('F♯');
  expect(noteName('Bb', 'de')).toBe('B');
});
