import { TUNINGS } from '../../Model/Music/tunings.js';
import { DAY_MINUTES } from '../../Model/Routine/routineChoices.js';
import { LIMITS } from '../../Model/Settings/limits.js';
import { FIELDS, isParams, level, within } from './paramRules.js';
import {
  accepts,
  flag,
  isObject,
  listOf,
  number,
  oneOf,
  shaped,
  text,
  time,
  whole,
} from './rules.js';

const stringReading = shaped({ cents: number(-1200, 1200), atMs: time });

const choiceRules = (instrument) =>
  new Map(
    Object.entries({
      ...FIELDS,
      line: whole(0, 1e6),
      bpm: within(LIMITS.bpm),
      beatsPerBar: whole(1, 12),
      subdivision: whole(1, 4),
      accent: flag,
      minutes: oneOf(DAY_MINUTES),
      homework: listOf(
        (params) => isParams({ type: 'scale', instrument, params }),
        9,
      ),
      moved: shaped({ id: text(200), level, atMs: time }),
      today: shaped({
        day: whole(0, 3e6),
        skipped: listOf(text(200), 999),
        extraMinutes: number(0, 1e6),
      }),
      // Today's tuning, under the number of each string.
      ...Array(6).fill(stringReading),
    }),
  );

export const SETTINGS = {
  level,
  toleranceCents: within(LIMITS.toleranceCents),
  defaultBpm: within(LIMITS.bpm),
  referenceHz: within(LIMITS.referenceHz),
  tuning: oneOf(TUNINGS),
  choices: isObject,
};

function entriesWhere(record, isKept) {
  return Object.entries(record).filter(([name, value]) => isKept(value, name));
}

/** A profile's settings, without those and the choices that break a rule. */
export function soundSettings(settings, instrument) {
  const rules = choiceRules(instrument);
  const sound = Object.fromEntries(
    Object.keys(SETTINGS)
      .filter((name) => accepts(SETTINGS[name], settings[name]))
      .map((name) => [name, settings[name]]),
  );
  const isSoundField = (value, name) =>
    value !== null && accepts(rules.get(name) ?? (() => true), value);
  const forms = entriesWhere(sound.choices ?? {}, isObject).map(
    ([form, fields]) => [
      form,
      Object.fromEntries(entriesWhere(fields, isSoundField)),
    ],
  );
  return { ...sound, choices: Object.fromEntries(forms) };
}
