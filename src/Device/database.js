import SQLite from 'react-native-sqlite-storage';

import { deviceError } from './deviceError';

// On iOS, the library's default folder is left out of iCloud backups.
const FILE = { name: 'practice.db', location: 'default' };

// The library's own promises resolve even when opening fails, and it reports
// errors as strings, plain objects or nothing at all.
function settled(call, code = 'sqlFailed') {
  return new Promise((resolve, reject) => {
    call(resolve, (error) =>
      reject(deviceError(code, error?.message ?? error)),
    );
  });
}

/**
 * Opens the app's SQLite database. Rejects with the code 'cannotOpen'.
 *
 * `query(sql, params)` resolves to the rows as objects, and
 * `batch([[sql, params]])` applies all its statements or none. Android may
 * have SQLite 3.9, and binds the parameters of a SELECT as text.
 *
 * @returns {Promise<{query, batch, close}>}
 */
export async function openDatabase() {
  const connection = await settled(
    (resolve, reject) => SQLite.openDatabase({ ...FILE }, resolve, reject),
    'cannotOpen',
  );
  let isOpen = true;

  // The library queues calls on a closed database for ever.
  function whileOpen(call) {
    return settled(isOpen ? call : (_, reject) => reject('database is closed'));
  }

  async function query(sql, params = []) {
    const { rows } = await whileOpen((resolve, reject) =>
      connection.executeSql(sql, params, resolve, reject),
    );
    return rows.raw();
  }

  // Not `transaction()`, which commits at the first `await`.
  function batch(statements) {
    return whileOpen((resolve, reject) =>
      connection.sqlBatch(statements, resolve, reject),
    );
  }

  async function close() {
    // Closing is refused while a statement runs, so wait behind the queue.
    const drained = batch([]);
    isOpen = false;
    await drained;
    await settled((resolve, reject) => connection.close(resolve, reject));
  }

  return { query, batch, close };
}
