import { INSTRUMENTS } from '../../../Model/Instruments/instruments';

/** How far up its string a note is: 0 if open, NaN if the string is unknown. */
export function semitoneOf({ string, midi }, instrument) {
  return midi - INSTRUMENTS[instrument].strings[string];
}
