/** The most parameters that SQLite 3.9 binds to one statement. */
const MAX_PARAMETERS = 999;

/** A whole-number parameter of a SELECT: Android binds those as text. */
export const INTEGER = 'CAST(? AS INTEGER)';

/** Holds for the sessions that have figures and count in statistics. */
export const FINISHED = "state IN ('completed', 'aborted')";

/** Holds for the finished sessions in which some note was heard. */
export const HEARD = 'mean_abs_cents IS NOT NULL';

/** The condition for a profile's rows, which `allOf` must never leave out. */
export function ofProfile(profileId) {
  if (!profileId) {
    throw new Error('A read of the history needs a profileId');
  }
  return ['profile_id = ?', profileId];
}

/** A parameter mark for each of some values: '?,?,?'. */
export function marksFor(values) {
  return values.map(() => '?').join(',');
}

/**
 * Statements that write rows, replacing those with the same key.
 *
 * @param {string} table
 * @param {object[]} rows values by column, the same columns in each
 */
export function putRows(table, rows) {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const marks = `(${marksFor(columns)})`;
  const rowsAtOnce = Math.floor(MAX_PARAMETERS / columns.length);
  const statements = [];
  for (let from = 0; from < rows.length; from += rowsAtOnce) {
    const some = rows.slice(from, from + rowsAtOnce);
    statements.push([
      `INSERT OR REPLACE INTO ${table} (${columns.join(',')})
       VALUES ${some.map(() => marks).join(',')}`,
      some.flatMap((row) => columns.map((column) => row[column] ?? null)),
    ]);
  }
  return statements;
}

/**
 * Joins `[condition, ...params]` with AND, leaving out each condition whose
 * first parameter is null or undefined. Returns `[sql, params]`.
 */
export function allOf(conditions) {
  const used = conditions.filter(
    (condition) => condition.length === 1 || (condition[1] ?? null) !== null,
  );
  return [
    used.map(([sql]) => sql).join(' AND '),
    used.flatMap(([, ...params]) => params),
  ];
}
