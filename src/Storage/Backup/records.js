import { INSTRUMENTS } from '../../Model/Instruments/instruments.js';
import { midiOf } from '../../Model/Music/spelling.js';
import { isBundled } from '../../Model/Pieces/readBundledPiece.js';
import {
  instrumentOf,
  MAX_NAME_LENGTH,
} from '../../Model/Settings/profiles.js';
import { DAY_MS } from '../../Model/Statistics/days.js';
import { hasItsExercise, place } from './paramRules.js';
import {
  accepts,
  id,
  json,
  listOf,
  matching,
  midi,
  number,
  oneOf,
  optional,
  shaped,
  spelling,
  text,
  time,
  whole,
} from './rules.js';
import { isScore } from './scoreRules.js';
import { SETTINGS } from './settingRules.js';

const bit = oneOf([0, 1]);
const instrument = oneOf(Object.keys(INSTRUMENTS));
const profileId = (value) => id(value) && instrument(instrumentOf(value));
const percent = optional(number(0, 100));
const cents = number(-20000, 20000);
const ms = optional(whole(-1e9, 1e9));

/**
 * What a backup holds: each row of three tables, with the rows of a second
 * table that belong to it. `columns` has the rule of each column that is kept.
 */
export const RECORDS = {
  instrument_profile: {
    columns: {
      id: profileId,
      name: optional(text(MAX_NAME_LENGTH)),
      is_active: bit,
    },
    children: {
      table: 'setting',
      parent: 'owner',
      key: 'name',
      columns: { name: text(100), value: json(() => true) },
    },
  },
  piece: {
    columns: {
      id: (value) => id(value) && !isBundled(value),
      title: text(1000),
      composer: optional(text(1000)),
      source: oneOf(['imported']),
      instrument_kinds: json(listOf(instrument, 5)),
      difficulty: whole(1, 5),
      music_xml: id,
      parts: json(listOf(shaped({ partId: text(1000), name: text(1e5) }), 999)),
      is_ensemble: bit,
      created_at: time,
    },
    children: {
      table: 'piece_score',
      parent: 'piece_id',
      key: 'position',
      columns: { position: whole(0, 1e6), chunk: text(500000) },
    },
  },
  session: {
    columns: {
      id,
      exercise_id: text(2000),
      profile_id: profileId,
      type: oneOf(['scale', 'random', 'piece', 'orchestra']),
      params: text(20000),
      music_key: optional(
        matching(/^[A-G][#b]? (major|(natural|harmonic|melodic)Minor)$/),
      ),
      whole_piece_id: optional(id),
      level: SETTINGS.level,
      reference_hz: SETTINGS.referenceHz,
      tolerance_cents: SETTINGS.toleranceCents,
      started_at: time,
      day: whole(-1, 3e6),
      duration_sec: whole(0, 1e9),
      state: oneOf(['running', 'paused', 'completed', 'aborted']),
      note_count: optional(whole(0, 1e6)),
      in_tune_count: optional(whole(0, 1e6)),
      accuracy_pct: percent,
      mean_abs_cents: optional(number(0, 20000)),
      rhythm_pct: percent,
      is_delay_measured: optional(bit),
      string_cents: optional(json(listOf(optional(cents), 6))),
    },
    children: {
      table: 'note_result',
      parent: 'session_id',
      key: 'note_index',
      columns: {
        note_index: whole(0, 1e6),
        target_midi: midi,
        target_onset_ms: ms,
        spelling,
        ...place,
        verdict: oneOf(['inTune', 'sharp', 'flat', 'missed', 'late']),
        detected_hz: optional(number(1, 24000)),
        cents_offset: optional(cents),
        onset_error_ms: ms,
        lean_tenths: optional(whole(-1000, 1000)),
        slip: optional(whole(-1e6, 1e6)),
        is_adrift: optional(bit),
        contour: optional(matching(/^\[(-?\d{1,5}(,-?\d{1,5}){0,99})?\]$/)),
      },
    },
  },
};

/** Every other table and column, with why a backup does without it. */
export const NOT_KEPT = {
  migration: 'belongs to the file',
  entitlement: 'comes from the store',
  exercise: 'follows from the sessions',
  note_total: 'follows from the notes',
  'instrument_profile.kind': 'follows from the id',
  'instrument_profile.strings': 'follows from the id',
  'instrument_profile.positions': 'follows from the id',
  'instrument_profile.fretted': 'follows from the id',
  'session.digest': 'is no longer read',
};

/** Children are kept as a list for each column, and as none if all are null. */
function areChildren({ key, columns }, lists) {
  const keys = lists[key] ?? [];
  return (
    new Set(keys).size === keys.length &&
    Object.entries(columns).every(([name, rule]) =>
      lists[name]
        ? listOf(rule, keys.length)(lists[name]) &&
          lists[name].length === keys.length
        : keys.length === 0 || rule(null),
    )
  );
}

/** A session may have lost all its notes to a damaged file, but not some. */
function isSession(row, notes) {
  const { note_index: indexes = [], string = [], verdict = [] } = notes;
  const { strings } = INSTRUMENTS[instrumentOf(row.profile_id)];
  const isFinished = row.state === 'completed' || row.state === 'aborted';
  return (
    hasItsExercise(row) &&
    Math.abs(row.day - row.started_at / DAY_MS) < 2 &&
    string.every((index) => index < strings.length) &&
    verdict.every(
      (name, index) =>
        name === 'missed' ||
        (notes.cents_offset[index] !== null &&
          notes.detected_hz[index] !== null),
    ) &&
    notes.spelling?.every(
      (name, index) => midiOf(name) === notes.target_midi[index],
    ) !== false &&
    (!isFinished ||
      (whole(0, row.note_count)(row.in_tune_count) &&
        typeof row.accuracy_pct === 'number' &&
        [0, row.note_count].includes(indexes.length)))
  );
}

function isWellFormed({ table, row, children }) {
  const kind = RECORDS[table];
  return (
    shaped(kind.columns)(row) &&
    areChildren(kind.children, children) &&
    (table !== 'session' || isSession(row, children)) &&
    (table !== 'piece' || children.position.every((at, index) => at === index))
  );
}

/**
 * Whether a record, from a file that anyone may have written, is one that the
 * app could have stored.
 *
 * @param record `{table, row, children}`, or anything else
 */
export async function isSound(record, pace) {
  return (
    accepts(isWellFormed, record) &&
    (record.table !== 'piece' || isScore(record.children.chunk ?? [], pace))
  );
}
