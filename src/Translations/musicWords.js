import { Note } from 'tonal';

import { INSTRUMENTS } from '../Model/Instruments/instruments';
import { HALF_POSITION } from '../Model/Instruments/positions';
import { isMinor } from '../Model/Music/keys';
import { noteName } from '../Model/Music/noteNames';
import { spellMidi } from '../Model/Music/spelling';

// Strings and fingers come in lower case, to stand inside a sentence.

const ACCIDENTALS = {
  '#': 'sharp',
  '##': 'doubleSharp',
  b: 'flat',
  bb: 'doubleFlat',
};
const IRREGULAR_POSITIONS = {
  [HALF_POSITION]: 'half',
  1: 'first',
  2: 'second',
  3: 'third',
};

/** "D major", "h-Moll harmonisch". The mode 'minor' names no form of minor. */
export function keyName(key, mode, t, language) {
  const tonic = noteName(key, language);
  const isLowerCase = language === 'de' && (mode === 'minor' || isMinor(mode));
  return t(`music.keys.${mode}`, {
    tonic: isLowerCase ? tonic.toLowerCase() : tonic,
  });
}

/** A note in words, for screen readers: "F sharp 4". */
export function spokenNoteName(spelling, t, language) {
  const { letter, acc, pc, oct } = Note.get(spelling);
  // German names are words already.
  const name =
    language === 'de' || !ACCIDENTALS[acc]
      ? noteName(pc, language)
      : t(`music.accidentals.${ACCIDENTALS[acc]}`, {
          letter: noteName(letter, language),
        });
  return oct === undefined ? name : `${name} ${oct}`;
}

/** "D", "Sol" */
export function openStringName(instrument, string, language) {
  const open = INSTRUMENTS[instrument].strings[string];
  return noteName(spellMidi(open), language, { octave: false });
}

/** A string's note, and which it is where two share it, as on the guitar. */
function stringWords(instrument, string, language) {
  const { strings } = INSTRUMENTS[instrument];
  const open = strings[string];
  const twin = strings.find(
    (midi) => midi !== open && (midi - open) % 12 === 0,
  );
  const side = open < twin ? 'low' : 'high';
  return {
    note: openStringName(instrument, string, language),
    kind: twin === undefined ? 'plain' : side,
  };
}

/** "D string", "low E string" */
export function stringName(instrument, string, t, language) {
  const { note, kind } = stringWords(instrument, string, language);
  return t(`music.strings.${kind}`, { note });
}

/** "second finger", "open string" */
export function fingerName(finger, t) {
  return t(`music.fingers.${finger}`);
}

/** "second finger on the D string", "open D string" */
export function placeName({ instrument, string, finger }, t, language) {
  if (finger === 0) {
    return t('music.openString', {
      string: stringName(instrument, string, t, language),
    });
  }
  const { note, kind } = stringWords(instrument, string, language);
  return t(`music.onString.${kind}`, { note, finger: fingerName(finger, t) });
}

/** "3rd position" */
export function positionName(position, t) {
  const form = IRREGULAR_POSITIONS[position] ?? 'higher';
  return t(`music.positions.${form}`, { position });
}
