import { mixedRhythm } from './mixedRhythm.js';
import { randomMelody } from './randomMelody.js';
import { randomSetup } from './randomSetup.js';
import { runOf, scaleLine } from './scaleLine.js';
import { scaleSetup } from './scaleSetup.js';

/**
 * What to practise, as JSON that always rebuilds the same notes.
 *
 * @typedef {object} Exercise
 * @property {'scale'|'random'|'drill'|'piece'|'orchestra'} type
 * @property {string} instrument
 * @property {object} params Every kind has `pacing` ('timed' or 'waiting'),
 *   `bpm` and `metronome`, and may have `tuning`, `drone` and `byEar`. The rest
 *   are listed where the kind is made.
 */

/** The choices that came after 1.0, where they differ from what it played. */
function variantOf({ pattern = 'scale', rhythm = 'even' }) {
  return [pattern, rhythm].filter((name) => !['scale', 'even'].includes(name));
}

function scaleMaterial(params) {
  const { key, startOctave, mode, octaves, direction, position } = params;
  const shape = [key + startOctave, mode, octaves, direction, position];
  return [...shape, ...variantOf(params)];
}

function randomMaterial(params) {
  const { key, mode, low, high, count, level } = params;
  const tonic = mode === 'chromatic' ? '' : key;
  return [tonic, mode, low, high, count, level, ...variantOf(params)];
}

function randomLine(params) {
  const melody = randomMelody(params);
  return params.rhythm === 'mixed' ? mixedRhythm(melody, params) : melody;
}

function drillLine({ notes, places = [] }) {
  return notes.map((note, index) =>
    places[index] ? { spelling: note, place: places[index] } : note,
  );
}

const PIECE = {
  isPiece: true,
  material: ({ pieceId, partId, staff, barFrom, barTo, voice }) =>
    [pieceId, partId, staff, barFrom, barTo].concat(voice ?? []),
};

/**
 * - `filedUnder`: its type in the database and in Progress's filter.
 * - `setup`: settles a player's choices, and has the defaults.
 * - `line(params, instrument)`: its notes, for barsOf. A piece's come from its file instead.
 * - `material`: what, of its params, makes it another exercise.
 * - `isInKey`: its results count for the statistics of its key.
 * - `run(params)`: its sort of run, if it is fingered as scale books do.
 */
const KINDS = {
  scale: {
    filedUnder: 'scale',
    setup: scaleSetup,
    line: scaleLine,
    material: scaleMaterial,
    isInKey: true,
    run: runOf,
  },
  random: {
    filedUnder: 'random',
    setup: randomSetup,
    line: randomLine,
    material: randomMaterial,
    isInKey: true,
  },
  drill: {
    filedUnder: 'random',
    line: drillLine,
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
