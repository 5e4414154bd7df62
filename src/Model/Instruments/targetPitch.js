import { spellMidi } from '../Music/spelling.js';
import { tunedCents } from '../Music/tunings.js';
import { INSTRUMENTS } from './instruments.js';

/**
 * The tuning that holds when one is asked for. Frets allow only equal
 * temperament, and just tuning needs a key.
 *
 * @param {{tuning?: string, key?: string, mode?: string}} params
 */
export function tuningInEffect(instrument, { tuning = 'equal', key, mode }) {
  if (INSTRUMENTS[instrument].fretted) {
    return 'equal';
  }
  const hasKey = Boolean(key) && mode !== 'chromatic';
  return tuning === 'just' && !hasKey ? 'pythagorean' : tuning;
}

/** The open strings' pitches in cents, lowest first. */
export function openStringCents(instrument, tuning) {
  return INSTRUMENTS[instrument].strings.map((midi) =>
    tunedCents(spellMidi(midi), tuningInEffect(instrument, { tuning })),
  );
}

/**
 * Gives notes their pitch in cents, where the reference A is 6900. A note
 * fingered 0 has its string's.
 *
 * @param {{tuning?: string, key?: string, mode?: string}} params An exercise's.
 * @returns {(note: {spelling: string, string?: number, finger?: number}) => number}
 */
export function targetPitches(instrument, params) {
  const tuning = tuningInEffect(instrument, params);
  const open = openStringCents(instrument, tuning);
  return ({ spelling, string, finger }) =>
    finger === 0 ? open[string] : tunedCents(spelling, tuning, params.key);
}
