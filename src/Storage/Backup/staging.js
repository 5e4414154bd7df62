import { marksFor, putRows } from '../sql.js';
import { RECORDS } from './records.js';

// Restored sessions and pieces wait in tables of their own, until one last
// transaction moves them. Their notes and scores go straight to their tables,
// where nothing finds them without the row that they belong to.

export const STAGED = ['session', 'piece'];

// Small steps need little room for their journal, which a full disk may have.
const CLEARED_AT_ONCE = 100;

export function createStaging() {
  return STAGED.flatMap((table) => [
    [`CREATE TABLE incoming_${table} AS SELECT * FROM ${table} WHERE 0`, []],
    [`CREATE UNIQUE INDEX incoming_${table}_id ON incoming_${table} (id)`, []],
  ]);
}

function childRowsOf({ table, row, children }) {
  const { parent, key, columns } = RECORDS[table].children;
  const names = Object.keys(columns);
  return (children[key] ?? []).map((_, index) => {
    const child = { [parent]: row.id };
    for (const name of names) {
      child[name] = children[name]?.[index];
    }
    return child;
  });
}

/** Statements that stage some records of one table. */
export function stage(table, records) {
  const { columns, children } = RECORDS[table];
  const rows = records.map(({ row }) =>
    Object.fromEntries(Object.keys(columns).map((name) => [name, row[name]])),
  );
  return [
    ...putRows(`incoming_${table}`, rows),
    ...putRows(children.table, records.flatMap(childRowsOf)),
  ];
}

/** Statements that move what is staged to where the app reads it. */
export function moveIn() {
  return STAGED.map((table) => [
    `INSERT OR REPLACE INTO ${table} SELECT * FROM incoming_${table}`,
    [],
  ]);
}

export function dropStaging() {
  return STAGED.map((table) => [`DROP TABLE incoming_${table}`, []]);
}

/** Removes what a restore staged, if it failed or the app was killed in it. */
export async function clearStaging(database) {
  const found = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name LIKE 'incoming_%'",
    [],
  );
  for (const { name } of found) {
    const { table, parent } = RECORDS[name.replace('incoming_', '')].children;
    const some = () =>
      database.query(`SELECT id FROM ${name} LIMIT ${CLEARED_AT_ONCE}`, []);
    for (let rows = await some(); rows.length > 0; rows = await some()) {
      const ids = rows.map(({ id }) => id);
      await database.batch([
        [`DELETE FROM ${table} WHERE ${parent} IN (${marksFor(ids)})`, ids],
        [`DELETE FROM ${name} WHERE id IN (${marksFor(ids)})`, ids],
      ]);
    }
    await database.batch([[`DROP TABLE ${name}`, []]]);
  }
}
