import { entitlementStore } from '../entitlementStore.js';
import { DEVICE, putSettings, settingsOf } from '../profileStore.js';
import { pageSizeOf, recordOf, recordsOf, rowsAfter } from './readRecords.js';
import { RECORDS } from './records.js';

// A page holds some twenty rows. Past this many unreadable places in a row,
// the search takes steps twice as long.
const MISSES_A_STEP = 32;
const LAST_PLACE = 2 ** 31;

const orElse = (promise, fallback) => promise.catch(() => fallback);

/** Calls back with the rows of a table, stepping over those that can't be read. */
async function scan(database, table, onRows) {
  let place = 0;
  let misses = 0;
  while (place < LAST_PLACE) {
    const next = (limit) =>
      orElse(rowsAfter(database, table, place, limit), null);
    const rows =
      (misses === 0 && (await next(pageSizeOf(table)))) || (await next(1));
    if (rows?.length === 0) {
      return;
    }
    if (rows) {
      await onRows(rows);
      place = Math.max(place + 1, rows[rows.length - 1].place);
      misses = 0;
    } else {
      place += 2 ** Math.floor(misses++ / MISSES_A_STEP);
    }
  }
}

/** Where a session's notes are lost or only partly there, its figures remain. */
async function readableRecord(database, table, row) {
  const alone = recordOf(table, row, []);
  const [record] = await orElse(recordsOf(database, table, [row]), [alone]);
  const isCut = row.note_count > record.children.note_index?.length;
  return isCut ? alone : record;
}

/** The settings of release 1.0, if the damage kept them from being migrated. */
async function unmigratedSettings(database) {
  const [row] = await orElse(
    database.query(
      `SELECT level, reference_hz AS referenceHz, default_bpm AS defaultBpm,
         tolerance_cents AS toleranceCents, choices FROM settings`,
      [],
    ),
    [],
  );
  return Object.entries(row ?? {}).map(([name, value]) => ({
    name,
    value: name === 'choices' ? value : JSON.stringify(value),
  }));
}

/** Hands over every record that a damaged database still gives, unchecked. */
export async function salvageRecords(database, take, { onProgress }) {
  const shared = await unmigratedSettings(database);
  const [{ last }] = await orElse(
    database.query('SELECT MAX(rowid) AS last FROM session', []),
    [{ last: Infinity }],
  );
  for (const table of Object.keys(RECORDS)) {
    await scan(database, table, async (rows) => {
      const records = [];
      for (const row of rows) {
        records.push(
          table === 'instrument_profile' && shared.length > 0
            ? recordOf(table, row, shared)
            : await readableRecord(database, table, row),
        );
      }
      await take(records);
      if (table === 'session') {
        onProgress(Math.min(1, rows[0].place / last));
      }
    });
  }
  return 0;
}

/** Copies the device's settings and PRO, as far as they can be read; returns the former. */
export async function salvageDevice(damaged, database) {
  const entitlement = await orElse(
    entitlementStore(damaged).loadEntitlement(),
    null,
  );
  if (entitlement) {
    await entitlementStore(database).saveEntitlement(entitlement);
  }
  const settings = await orElse(settingsOf(damaged, DEVICE), {});
  await database.batch(putSettings(DEVICE, settings));
  return settings;
}
