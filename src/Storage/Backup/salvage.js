import { entitlementStore } from '../entitlementStore.js';
import { SETTINGS_OF_RELEASE_1 } from '../migrations.js';
import { DEVICE, putSettings } from '../profileStore.js';
import { pageSizeOf, recordOf, recordsOf, rowsAfter } from './readRecords.js';
import { RECORDS } from './records.js';
import { rowsOnPage } from './rowsOnPage.js';
import { accepts, json, shaped } from './rules.js';

// A page holds some twenty rows. Past this many unreadable places in a row,
// the search takes steps twice as long.
const MISSES_A_STEP = 32;
const LAST_PLACE = 2 ** 31;

// Phones have the small pages, and the browser has the large ones.
const SMALL_PAGE = 4096;
const LARGE_PAGE = 8192;

const orElse = (promise, fallback) => promise.catch(() => fallback);

/**
 * Calls back with the rows of a table, stepping over those that can't be read.
 * Resolves to whether SQLite could get into the table at all.
 */
async function scan(database, table, onRows) {
  // With the schema lost, there is nothing to step over.
  if (
    !(await orElse(database.query(`SELECT 1 FROM ${table} WHERE 0`, []), null))
  ) {
    return false;
  }
  let place = 0;
  let misses = 0;
  let isReached = false;
  while (place < LAST_PLACE) {
    const next = (limit) =>
      orElse(rowsAfter(database, table, place, limit), null);
    const rows =
      (misses === 0 && (await next(pageSizeOf(table)))) || (await next(1));
    isReached ||= rows !== null;
    if (rows?.length === 0) {
      break;
    }
    if (rows) {
      await onRows(rows);
      place = Math.max(place + 1, rows[rows.length - 1].place);
      misses = 0;
    } else {
      place += 2 ** Math.floor(misses++ / MISSES_A_STEP);
    }
  }
  return isReached;
}

/**
 * The same without SQLite: the rows on any page that look like the table's.
 * @param model A sound database, for the order of the columns.
 */
async function scanPages(file, model, table, onRows) {
  const columns = await model.query(`PRAGMA table_info(${table})`, []);
  const named = (values) =>
    Object.fromEntries(columns.map(({ name }, index) => [name, values[index]]));
  const isOfTable = (row) => accepts(shaped(RECORDS[table].columns), row);
  for (let from = 0; from < file.size; from += SMALL_PAGE) {
    const length = Math.min(LARGE_PAGE, file.size - from);
    const rows = rowsOnPage(await file.read(from, length));
    await onRows(rows.map(named).filter(isOfTable), from / file.size);
  }
}

/** Where a session's notes are lost or only partly there, its figures remain. */
async function readableRecord(database, table, row) {
  const alone = recordOf(table, row, []);
  const [record] = await orElse(recordsOf(database, table, [row]), [alone]);
  const isCut = row.note_count > record.children.note_index?.length;
  return isCut ? alone : record;
}

/** The rows of `setting`, or of a file that never migrated from release 1.0. */
async function readableSettings(database, owner) {
  const rows = [];
  for (const select of ['SELECT * FROM setting', ...SETTINGS_OF_RELEASE_1]) {
    rows.push(...(await orElse(database.query(select, []), [])));
  }
  const isJson = json(() => true);
  return rows.filter(
    (row) => row.owner === owner && accepts(isJson, row.value),
  );
}

/**
 * Hands over every record that a damaged database still gives, unchecked.
 * @param damaged `{query, openFile}`
 */
export async function salvageRecords(damaged, model, take, options) {
  const { pace, onProgress } = options;
  const [{ last }] = await orElse(
    damaged.query('SELECT MAX(rowid) AS last FROM session', []),
    [{ last: Infinity }],
  );
  for (const table of Object.keys(RECORDS)) {
    async function takeRows(rows, share = rows[0].place / last) {
      await pace();
      const records = [];
      for (const row of rows) {
        records.push(
          table === 'instrument_profile'
            ? recordOf(table, row, await readableSettings(damaged, row.id))
            : await readableRecord(damaged, table, row),
        );
      }
      await take(records);
      if (table === 'session') {
        onProgress(Math.min(1, share));
      }
    }
    if (!(await scan(damaged, table, takeRows))) {
      await scanPages(await damaged.openFile(), model, table, takeRows);
    }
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
  const rows = await readableSettings(damaged, DEVICE);
  const settings = Object.fromEntries(
    rows.map(({ name, value }) => [name, JSON.parse(value)]),
  );
  await database.batch(putSettings(DEVICE, settings));
  return settings;
}
