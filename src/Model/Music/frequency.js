const A4_MIDI = 69;
const CENTS_IN_OCTAVE = 1200;

/** The equal-tempered frequency of a MIDI number, given that of A4. */
export function midiToHz(midi, referenceHz) {
  return referenceHz * 2 ** ((midi - A4_MIDI) / 12);
}

/** The MIDI number of a frequency, with its fraction: 69.5 is A4 + 50 cents. */
export function hzToMidi(hz, referenceHz) {
  return A4_MIDI + 12 * Math.log2(hz / referenceHz);
}

/** How far `hz` lies above `targetHz`, in cents; negative when below. */
export function centsBetween(hz, targetHz) {
  return CENTS_IN_OCTAVE * Math.log2(hz / targetHz);
}

/** The same offset against the nearest octave of the target: -600 to 600. */
export function foldCents(cents) {
  return cents - CENTS_IN_OCTAVE * Math.round(cents / CENTS_IN_OCTAVE);
}
