import { addAllToTotals } from '../noteTotals.js';
import { marksFor } from '../sql.js';
import { backupRefusal } from './format.js';
import { isSound, RECORDS } from './records.js';
import { placeProfiles, profileFrom } from './restoreProfiles.js';
import {
  clearStaging,
  createStaging,
  dropStaging,
  moveIn,
  stage,
  STAGED,
} from './staging.js';

const STAGED_AT_ONCE = 100;
const MAX_PROFILES = 1000;

// SQLite sorts the notes of this many sessions in memory, to sum them.
const SUMMED_AT_ONCE = 500;

/** By id, those of some records that are stored or staged already. */
async function knownAmong(database, table, records) {
  const { table: childTable, parent } = RECORDS[table].children;
  const ids = records.map(({ row }) => row.id);
  const owner = table === 'session' ? 'profile_id' : 'NULL';
  const rows = await database.query(
    `SELECT id, ${owner} AS home,
       EXISTS (SELECT 1 FROM ${childTable} WHERE ${parent} = known.id) AS isWhole
     FROM ${table} known WHERE id IN (${marksFor(ids)})
     UNION ALL SELECT id, NULL, 1 FROM incoming_${table} WHERE id IN (${marksFor(ids)})`,
    [...ids, ...ids],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

function addSessionsToTotals(count) {
  const some =
    's.id IN (SELECT id FROM incoming_session WHERE rowid BETWEEN ? AND ?)';
  return Array.from({ length: Math.ceil(count / SUMMED_AT_ONCE) }, (_, step) =>
    addAllToTotals(some, [
      step * SUMMED_AT_ONCE + 1,
      (step + 1) * SUMMED_AT_ONCE,
    ]),
  );
}

/**
 * Adds the records that the database lacks: all of them or, if anything fails,
 * none. A record that breaks a rule is left out, and counted.
 *
 * @param {(take) => Promise<number>} supply Hands lists of records to `take`,
 *   and resolves to how many it could not read.
 * @param [options.onDamage] Is given that count before anything changes, if it
 *   is not 0, and may reject.
 * @returns How many `sessions` and `pieces` were added, and how many `leftOut`.
 */
export async function restoreRecords(database, supply, { pace, onDamage }) {
  const found = {
    profiles: new Map(),
    activeId: null,
    homes: new Map(),
    bringing: new Set(),
  };
  const added = { session: 0, piece: 0 };
  let leftOut = 0;

  function noteProfile(row, settings) {
    found.profiles.set(row.id, profileFrom(row, settings));
    found.activeId = row.is_active ? row.id : found.activeId;
    if (found.profiles.size > MAX_PROFILES) {
      throw backupRefusal('tooLarge');
    }
  }

  async function stageMissing(table, records) {
    const known = await knownAmong(database, table, records);
    const missing = records.filter(({ row, children }) => {
      const { home, isWhole } = known.get(row.id) ?? {};
      if (home) {
        found.homes.set(row.profile_id, home);
      }
      // A session that lost its notes to damage gets them back.
      const isMissing =
        !known.has(row.id) || (!isWhole && children.note_index?.length > 0);
      known.set(row.id, { isWhole: true });
      return isMissing;
    });
    if (missing.length > 0) {
      await database.batch(stage(table, missing));
    }
    added[table] += missing.length;
    if (table === 'session') {
      missing.forEach(({ row }) => found.bringing.add(row.profile_id));
    }
  }

  async function take(records) {
    const sound = { session: [], piece: [] };
    for (const record of records) {
      await pace();
      if (!(await isSound(record, pace))) {
        leftOut += 1;
      } else if (record.table === 'instrument_profile') {
        noteProfile(record.row, record.children);
      } else {
        sound[record.table].push(record);
      }
    }
    for (const table of STAGED) {
      while (sound[table].length > 0) {
        await stageMissing(table, sound[table].splice(0, STAGED_AT_ONCE));
      }
    }
  }

  async function commit() {
    [...found.bringing]
      .filter((id) => !found.profiles.has(id))
      .forEach((id) => noteProfile({ id }));
    await pace();
    await database.batch([
      ...(await placeProfiles(database, found)),
      [
        'INSERT OR IGNORE INTO exercise SELECT exercise_id, type, params FROM incoming_session',
        [],
      ],
      ...moveIn(),
      ...addSessionsToTotals(added.session),
      ...dropStaging(),
    ]);
  }

  try {
    await clearStaging(database);
    await database.batch(createStaging());
    const unread = await supply(take);
    leftOut += unread;
    if (leftOut > 0) {
      await onDamage?.(leftOut);
    }
    await commit();
    return {
      sessions: added.session,
      pieces: added.piece,
      leftOut,
    };
  } catch (error) {
    // Should this fail too, the next launch tries again.
    await clearStaging(database).catch(() => {});
    throw error;
  }
}
