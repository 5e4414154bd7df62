import initSqlJs from 'sql.js';

// Off by default in SQLite, and reset whenever sql.js exports a database.
const ENFORCE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

/**
 * Opens an in-memory SQLite database, for tests and scripts.
 *
 * @param {Uint8Array} [bytes] A database file to start from.
 * @param {object} [engine] Another release of sql.js.
 * @returns The interface of database.js, and `toBytes()` for the file.
 */
export async function openDatabase(bytes, engine) {
  const { Database } = engine ?? (await initSqlJs());
  const database = new Database(bytes);
  database.run(ENFORCE_FOREIGN_KEYS);

  function run(sql, params = []) {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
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
    async close() {
      database.close();
    },
    toBytes() {
      const file = database.export();
      database.run(ENFORCE_FOREIGN_KEYS);
      return file;
    },
  };
}
