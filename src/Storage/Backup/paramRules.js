import { exerciseIdentity } from '../../Model/Exercises/exerciseIdentity.js';
import { filedExercise } from '../../Model/Exercises/kinds.js';
import {
  NOTE_COUNT,
  RANDOM_RHYTHMS,
  SEED,
} from '../../Model/Exercises/randomSetup.js';
import { SCALE_RHYTHMS } from '../../Model/Exercises/scaleRhythms.js';
import { LEVELS } from '../../Model/Instruments/levels.js';
import { positionsOf } from '../../Model/Instruments/positions.js';
import { MODES } from '../../Model/Music/keys.js';
import { PATTERNS } from '../../Model/Music/patterns.js';
import { midiOf } from '../../Model/Music/spelling.js';
import { TUNINGS } from '../../Model/Music/tunings.js';
import { isAllowed } from '../../Model/Settings/limits.js';
import { instrumentOf } from '../../Model/Settings/profiles.js';
import {
  flag,
  id,
  listOf,
  matching,
  midi,
  number,
  oneOf,
  optional,
  shaped,
  spelling,
  text,
  whole,
} from './rules.js';

export const within = (limit) => (value) =>
  typeof value === 'number' && isAllowed(value, limit);

export const place = {
  string: optional(whole(0, 5)),
  finger: optional(whole(0, 5)),
  position: optional(number(0, 99)),
};

export const level = oneOf(Object.keys(LEVELS));
const count = whole(0, 1e9);
const orNull = (rule) => (value) => value === null || rule(value);

/** The fields of exercises' params and of saved choices, which share names. */
export const FIELDS = {
  key: matching(/^[A-G][#b]?$/),
  mode: oneOf(MODES),
  pattern: oneOf(Object.keys(PATTERNS)),
  rhythm: oneOf([...Object.keys(SCALE_RHYTHMS), ...RANDOM_RHYTHMS]),
  octaves: whole(1, 3),
  startOctave: whole(0, 7),
  position: number(0, 12),
  direction: oneOf(['up', 'upDown']),
  noteValue: number(1 / 16, 4),
  low: midi,
  high: midi,
  count: within(NOTE_COUNT),
  seed: within(SEED),
  notes: listOf(spelling, 256),
  focus: listOf(midi, 16),
  places: listOf(optional(shaped(place)), 256),
  before: shaped({
    tries: count,
    inTune: count,
    cents: orNull(number(-20000, 20000)),
  }),
  level,
  bpm: number(1, 1000),
  pacing: oneOf(['timed', 'waiting']),
  metronome: flag,
  drone: flag,
  byEar: flag,
  tuning: oneOf(TUNINGS),
  pieceId: id,
  title: text(1000),
  partId: text(1000),
  part: shaped({
    name: text(1e5),
    number: orNull(count),
    staff: orNull(count),
    voice: orNull((voice) => voice === 'all' || count(voice)),
  }),
  shift: whole(-48, 48),
  staff: whole(0, 32),
  voice: whole(0, 99),
  barFrom: count,
  barTo: count,
  isWhole: flag,
  tempoPct: number(10, 400),
};

const PIECE_NEEDS = ['pieceId', 'title', 'partId', 'barFrom', 'barTo'];
const NEEDS = {
  scale: ['key', 'mode', 'octaves', 'startOctave', 'position', 'noteValue'],
  random: ['key', 'mode', 'low', 'high', 'count', 'seed', 'level'],
  drill: ['key', 'mode', 'notes', 'focus', 'level'],
  piece: PIECE_NEEDS,
  orchestra: PIECE_NEEDS,
};

const FIELD_RULES = new Map(Object.entries(FIELDS));

// These have a default where they are absent, which null would not get.
const NEVER_NULL = ['pattern', 'rhythm', 'places'];

/** Whether an exercise has the params that its kind needs, and only sound ones. */
export function isParams({ type, instrument, params }) {
  const isField = ([name, value]) =>
    value === null
      ? !NEVER_NULL.includes(name)
      : (FIELD_RULES.get(name)?.(value) ?? true);
  return (
    ['bpm', 'pacing', ...NEEDS[type]].every(
      (name) => (params[name] ?? null) !== null,
    ) &&
    Object.entries(params).every(isField) &&
    (type !== 'scale' || positionsOf(instrument).includes(params.position)) &&
    (params.focus ?? []).every((weak) =>
      params.notes.some((note) => midiOf(note) === weak),
    )
  );
}

/** Whether a session's row describes the exercise that it is filed under. */
export function hasItsExercise(row) {
  const params = JSON.parse(row.params);
  const instrument = instrumentOf(row.profile_id);
  const exercise = filedExercise(row.type, instrument, params);
  return isParams(exercise) && exerciseIdentity(exercise) === row.exercise_id;
}
