import { Note } from 'tonal';

export const MODES = [
  'major',
  'naturalMinor',
  'harmonicMinor',
  'melodicMinor',
  'chromatic',
];

const MAJOR_KEYS = 'C C# Db D Eb E F F# Gb G Ab A Bb B Cb'.split(' ');
const MINOR_KEYS = 'C C# D D# Eb E F F# G G# Ab A A# Bb B'.split(' ');
const CHROMATIC_TONICS = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

export function isMinor(mode) {
  return mode.endsWith('Minor');
}

/** The tonics that a mode can be written on, by rising pitch from C. */
export function keysOf(mode) {
  if (mode === 'chromatic') {
    return CHROMATIC_TONICS;
  }
  return isMinor(mode) ? MINOR_KEYS : MAJOR_KEYS;
}

/** The key itself if the mode has it, else its other name: D♭ minor is C♯. */
export function keyInMode(key, mode) {
  const keys = keysOf(mode);
  return keys.includes(key)
    ? key
    : keys.find((other) => Note.chroma(other) === Note.chroma(key));
}

/** The key signature: the number of sharps, or minus the number of flats. */
export function fifthsOf(key, mode) {
  if (mode === 'chromatic') {
    return 0;
  }
  const [fifthsFromC] = Note.get(key).coord;
  return isMinor(mode) ? fifthsFromC - 3 : fifthsFromC;
}
