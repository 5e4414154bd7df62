import { sumOf } from '../../Model/numbers.js';
import { backupRefusal, FORMAT, MAX_BACKUP_BYTES, VERSION } from './format.js';
import { pageSizeOf, recordsOf, rowsAfter } from './readRecords.js';
import { RECORDS } from './records.js';

const TABLES = Object.keys(RECORDS);

/**
 * Writes every profile, imported piece and session, a page at a time.
 *
 * @param {(text: string) => Promise} append
 * @param options `pace` is from `createPacer`; `onProgress` takes 0 to 1
 * @returns How many `sessions` and `pieces` it holds.
 */
export async function writeBackup(database, append, { pace, onProgress }) {
  const [counts] = await database.query(
    `SELECT ${TABLES.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`)}`,
    [],
  );
  const total = sumOf(TABLES, (table) => counts[table]);
  let records = 0;
  let length = 0;

  async function writeLines(values) {
    const text = values.map((value) => `${JSON.stringify(value)}\n`).join('');
    length += text.length;
    if (length > MAX_BACKUP_BYTES) {
      throw backupRefusal('tooLarge');
    }
    await append(text);
  }

  await writeLines([{ format: FORMAT, version: VERSION }]);
  for (const table of TABLES) {
    const after = (place) =>
      rowsAfter(database, table, place, pageSizeOf(table));
    let rows = await after(0);
    while (rows.length > 0) {
      await writeLines(await recordsOf(database, table, rows));
      records += rows.length;
      onProgress(records / total);
      await pace();
      rows = await after(rows[rows.length - 1].place);
    }
  }
  await writeLines([{ end: FORMAT, records }]);
  return { sessions: counts.session, pieces: counts.piece };
}
