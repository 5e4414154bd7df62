import { Note } from 'tonal';

// A spelling is a sounding pitch as tonal writes it: 'F#4', 'Bb3', 'F##4'.
// The octave follows the letter, so B#3 and C4 are the same sound.

// A piece asks for the same few dozen thousands of times.
const MIDI_OF = new Map();

/** The MIDI number of a spelling. */
export function midiOf(spelling) {
  if (!MIDI_OF.has(spelling)) {
    MIDI_OF.set(spelling, Note.get(spelling).height);
  }
  return MIDI_OF.get(spelling);
}

/** The line or space of a spelling, in letter steps above C0. */
export function letterStepOf(spelling) {
  const { step, oct } = Note.get(spelling);
  return 7 * oct + step;
}

/** A spelling without its octave: 'F#4' gives 'F#'. */
export function pitchClassOf(spelling) {
  return Note.get(spelling).pc;
}

/** A pitch class such as 'B#', in the octave where it sounds as `midi`. */
export function spellAs(pitchClass, midi) {
  return pitchClass + (midi - midiOf(`${pitchClass}0`)) / 12;
}

// Places on the line of fifths, where C is 0, G is 1 and F is -1.
const F_FLAT = -8;
const B_SHARP = 12;
const FLATTEST_IN_C = -3; // C major borrows E♭ and B♭, but G♯, C♯ and F♯.
const PITCH_CLASSES = Array.from({ length: B_SHARP - F_FLAT + 1 }, (_, index) =>
  Note.transposeFifths('C', F_FLAT + index),
);

/**
 * Spells a bare MIDI number as a key would: B♭ with one flat, A♯ with five
 * sharps. Notes outside the key take the nearest name without a double
 * accidental.
 *
 * @param {number} midi An integer.
 * @param {number} [fifths] The key signature: sharps, or minus the flats.
 */
export function spellMidi(midi, fifths = 0) {
  const first = Math.min(
    Math.max(fifths + FLATTEST_IN_C, F_FLAT),
    B_SHARP - 11,
  );
  // Seven fifths make a semitone, octaves aside.
  const place = first + ((((7 * midi - first) % 12) + 12) % 12);
  return spellAs(PITCH_CLASSES[place - F_FLAT], midi);
}
