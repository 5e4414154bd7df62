import { Note } from 'tonal';

const SOLFEGE = ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'];
const LETTERS = {
  en: ['C', 'D', 'E', 'F', 'G', 'A', 'B'],
  de: ['C', 'D', 'E', 'F', 'G', 'A', 'H'],
  it: SOLFEGE,
  es: SOLFEGE,
  fr: ['Do', 'Ré', 'Mi', 'Fa', 'Sol', 'La', 'Si'],
};

// German flats that don't simply add "es" to the letter.
const GERMAN_FLATS = { Eb: 'Es', Ebb: 'Eses', Ab: 'As', Abb: 'Ases', Bb: 'B' };

function germanName({ pc, step, alt }) {
  const ending = alt > 0 ? 'is'.repeat(alt) : 'es'.repeat(-alt);
  return GERMAN_FLATS[pc] ?? LETTERS.de[step] + ending;
}

// Double accidentals repeat the sign, as phones' fonts lack 𝄪 and 𝄫.
function nameWithSigns({ step, alt }, language) {
  const signs = alt > 0 ? '♯'.repeat(alt) : '♭'.repeat(-alt);
  return (LETTERS[language] ?? LETTERS.en)[step] + signs;
}

/**
 * What a language calls a note: 'Bb3' is B♭3, B3 in German, Si♭3 in Italian.
 * Octave numbers are scientific in every language.
 *
 * @param {string} spelling With or without an octave.
 * @param {string} language
 * @param {{octave?: boolean}} [options] `octave: false` leaves the number out.
 */
export function noteName(spelling, language, { octave = true } = {}) {
  const note = Note.get(spelling);
  const name =
    language === 'de' ? germanName(note) : nameWithSigns(note, language);
  return octave ? name + (note.oct ?? '') : name;
}
