import initSqlJs from 'sql.js';

import { sourceOf } from '../Model/MusicXml/sourceOf.js';

/**
 * Opens an in-memory SQLite database, for tests and scripts.
 *
 * @param {Uint8Array} [bytes] A database file to start from.
 * @param {object} [engine] Another release of sql.js.
 * @returns A phone's database, with `openFile()` for the file that it started
 *   from, and `toBytes()` for the file as it is.
 */
export async function openDatabase(bytes, engine) {
  const { Database } = engine ?? (await initSqlJs());
  let database = new Database(bytes);

  function run(sql, params = []) {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      let names;
      while (statement.step()) {
        // `getAsObject` would ask for the names again at each row.
        names ??= statement.getColumnNames();
        const row = {};
        statement.get().forEach((value, index) => (row[names[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async query(sql, params) {
      return run(sql, params);
    },
    async batch(statements) {
      run('BEGIN');
      try {
        statements.forEach(([sql, params]) => run(sql, params));
        run('COMMIT');
      } catch (error) {
        run('ROLLBACK');
        throw error;
      }
    },
    async erase(fill) {
      const replacement = await openDatabase(undefined, engine);
      await fill(replacement);
      database.close();
      database = new Database(replacement.toBytes());
      await replacement.close();
    },
    async close() {
      database.close();
    },
    openFile: async () => sourceOf(bytes),
    toBytes: () => database.export(),
  };
}
