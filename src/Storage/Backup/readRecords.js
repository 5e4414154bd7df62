import { groupsOf } from '../../Model/groupsOf.js';
import { INTEGER, marksFor } from '../sql.js';
import { RECORDS } from './records.js';

/** How many rows of a table to read at once. One piece can be megabytes. */
export function pageSizeOf(table) {
  return table === 'piece' ? 1 : 100;
}

/** The next rows of a table, each with its `place`, which counts up from 1. */
export function rowsAfter(database, table, place, limit) {
  return database.query(
    `SELECT rowid AS place, * FROM ${table}
     WHERE rowid > ${INTEGER} ORDER BY rowid LIMIT ${limit}`,
    [place],
  );
}

/** A row and its children as a record, with the kept columns that hold a value. */
export function recordOf(table, row, childRows) {
  const { columns, children } = RECORDS[table];
  const values = Object.keys(columns).map((name) => [name, row[name] ?? null]);
  const lists = Object.keys(children.columns).map((name) => [
    name,
    childRows.map((child) => child[name] ?? null),
  ]);
  const hasValue = (value) => value !== null;
  return {
    table,
    row: Object.fromEntries(values.filter(([, value]) => hasValue(value))),
    children: Object.fromEntries(
      lists.filter(([, list]) => list.some(hasValue)),
    ),
  };
}

/** The records of some rows of a table. */
export async function recordsOf(database, table, rows) {
  const { table: childTable, parent, key } = RECORDS[table].children;
  const ids = rows.map(({ id }) => id);
  const childRows = await database.query(
    `SELECT * FROM ${childTable} WHERE ${parent} IN (${marksFor(ids)})
     ORDER BY ${parent}, ${key}`,
    ids,
  );
  const groups = groupsOf(childRows, (child) => child[parent]);
  return rows.map((row) => recordOf(table, row, groups.get(row.id) ?? []));
}
