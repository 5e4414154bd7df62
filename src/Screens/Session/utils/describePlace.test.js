import { Note } from 'tonal';

import i18next from '../../../Translations';
import { describePlace } from './describePlace';

test.each([
  ['violin', 62, 1, 0, 1, 'Open D string'],
  ['violin', 63, 1, 1, 1, 'D string, low 1'],
  ['violin', 64, 1, 1, 1, 'D string, finger 1'],
  ['violin', 65, 1, 2, 1, 'D string, low 2'],
  ['violin', 66, 1, 2, 1, 'D string, high 2'],
  ['viola', 54, 0, 3, 1, 'C string, high 3'],
  ['violin', 81, 3, 1, 3, 'E string, finger 1 · 3rd position'],
  ['cello', 51, 2, 1, 1, 'D string, low 1'],
  ['cello', 44, 1, 1, 0.5, 'G string, finger 1 · Half position'],
  ['cello', 42, 0, 4, 1, 'C string, high 4'],
  ['doubleBass', 43, 3, 0, 0.5, 'Open G string'],
  ['doubleBass', 48, 3, 4, 1, 'G string, high 4'],
  ['doubleBass', 49, 3, 1, 4, 'G string, low 1 · 4th position'],
  ['doubleBass', 50, 3, 1, 4, 'G string, finger 1 · 4th position'],
  ['cello', 53, 2, 2, 1, 'D string, finger 2'],
  ['guitar', 43, 0, 3, 1, 'Low E string, fret 3'],
])('%s %d', (instrument, midi, string, finger, position, words) => {
  const note = {
    midi,
    spelling: Note.fromMidi(midi),
    string,
    finger,
    position,
  };
  expect(describePlace(instrument, note, i18next.t, 'en')).toBe(words);
});
