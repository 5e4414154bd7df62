import { INSTRUMENTS } from '../Instruments/instruments.js';
import { firstNoteOf, PATTERNS } from '../Music/patterns.js';
import { SCALE_RHYTHMS } from './scaleRhythms.js';

/** The spellings of a scale or of another pattern, in playing order. */
export function scaleNotes(params, instrument) {
  const { notes } = PATTERNS[params.pattern ?? 'scale'];
  return notes(firstNoteOf(params), params, INSTRUMENTS[instrument]);
}

/** How a scale or pattern moves, which decides how it is fingered. */
export function runOf({ pattern = 'scale', mode }) {
  if (pattern !== 'scale') {
    return pattern === 'thirds' ? 'thirds' : 'leaps';
  }
  return mode === 'chromatic' ? 'chromatic' : 'steps';
}

/** The same notes in their rhythm, as barsOf takes them. */
export function scaleLine(params, instrument) {
  const spellings = scaleNotes(params, instrument);
  const oneOctave = { ...params, octaves: 1, direction: 'up' };
  const perOctave = scaleNotes(oneOctave, instrument).length - 1;
  return SCALE_RHYTHMS[params.rhythm ?? 'even']
    .lengths(spellings, perOctave)
    .map((length, index) => ({
      spelling: spellings[index],
      duration: length * params.noteValue,
    }));
}
