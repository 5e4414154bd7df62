import { scaleFrom } from '../Music/scales.js';
import { randomMelody } from './randomMelody.js';
import { randomSetup } from './randomSetup.js';
import { scaleSetup } from './scaleSetup.js';

/**
 * What to practise, as JSON that always rebuilds the same notes.
 *
 * @typedef {object} Exercise
 * @property {'scale'|'random'|'drill'|'piece'|'orchestra'} type
 * @property {string} instrument
 * @property {object} params Every kind has `pacing` ('timed' or 'waiting'),
 *   `bpm` and `metronome`. The rest are listed where the kind is made.
 */

const PIECE = {
  isPiece: true,
  material: ({ pieceId, partId, staff, barFrom, barTo, voice }) =>
    [pieceId, partId, staff, barFrom, barTo].concat(voice ?? []),
};

/**
 * - `filedUnder`: its type in the database and in Progress's filter.
 * - `setup`: settles a player's choices, and has the defaults.
 * - `line`: its notes, for barsOf. A piece's come from its file instead.
 * - `material`: what, of its params, makes it another exercise.
 * - `isInKey`: its results count for the statistics of its key.
 * - `isRun`: fingered as scale books do, with their shifts even for a beginner.
 */
const KINDS = {
  scale: {
    filedUnder: 'scale',
    setup: scaleSetup,
    line: (params) =>
      scaleFrom(params.key + params.startOctave, params).map((spelling) => ({
        spelling,
        duration: params.noteValue,
      })),
    material: ({ key, startOctave, mode, octaves, direction, position }) =>
      [key + startOctave, mode].concat(octaves, direction, position),
    isInKey: true,
    isRun: true,
  },
  random: {
    filedUnder: 'random',
    setup: randomSetup,
    line: randomMelody,
    material: ({ key, mode, low, high, count, level }) =>
      [mode === 'chromatic' ? '' : key, mode].concat(low, high, count, level),
    isInKey: true,
  },
  drill: {
    filedUnder: 'random',
    line: ({ notes }) => notes,
    material: ({ focus }) => ['drill', ...[...focus].sort((a, b) => a - b)],
  },
  piece: { ...PIECE, filedUnder: 'piece' },
  orchestra: { ...PIECE, filedUnder: 'orchestra' },
};

/** An exercise's row in the table of kinds. Throws on an unknown type. */
export function kindOf({ type }) {
  if (!KINDS[type]) {
    throw new Error(`Unknown kind of exercise: ${type}`);
  }
  return KINDS[type];
}

/** The exercise that was stored under a type. Only a drill lists its notes. */
export function filedExercise(filedUnder, instrument, params) {
  return { type: params.notes ? 'drill' : filedUnder, instrument, params };
}
