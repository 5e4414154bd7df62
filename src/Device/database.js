import SQLite from 'react-native-sqlite-storage';

import { deviceError } from './deviceError';
import {
  deleteDatabase,
  deleteSetAside,
  moveDatabase,
  setAside,
} from './Files/databaseFiles';

const CURRENT = 'practice.db';
const REPLACEMENT = 'replacement.db';

// The library's own promises resolve even when opening fails, and it reports
// errors as strings, plain objects or nothing at all.
function settled(call, code = 'sqlFailed') {
  return new Promise((resolve, reject) => {
    call(resolve, (error) =>
      reject(deviceError(code, error?.message ?? error)),
    );
  });
}

async function connect(name) {
  // On iOS, the library's default folder is left out of iCloud backups.
  const file = { name, location: 'default' };
  const connection = await settled(
    (resolve, reject) => SQLite.openDatabase(file, resolve, reject),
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
    if (isOpen) {
      // Closing is refused while a statement runs, so wait behind the queue.
      // On a damaged file even an empty batch fails.
      const drained = batch([]).catch(() => {});
      isOpen = false;
      await drained;
      await settled((resolve, reject) => connection.close(resolve, reject));
    }
  }

  return { query, batch, close };
}

/**
 * Opens the app's SQLite database. Rejects with the code 'cannotOpen'.
 *
 * `query(sql, params)` resolves to the rows as objects, and
 * `batch([[sql, params]])` applies all its statements or none. Android may
 * have SQLite 3.9, and binds the parameters of a SELECT as text. `erase()`
 * deletes the file and those set aside, and goes on with an empty one.
 *
 * @returns {Promise<{query, batch, erase, close}>}
 */
export async function openDatabase() {
  let connection = await connect(CURRENT);
  return {
    query: (sql, params) => connection.query(sql, params),
    batch: (statements) => connection.batch(statements),
    close: () => connection.close(),
    async erase() {
      await connection.close();
      try {
        await deleteSetAside();
        await deleteDatabase(REPLACEMENT);
        await deleteDatabase(CURRENT);
      } finally {
        connection = await connect(CURRENT);
      }
    },
  };
}

/** Opens a new, empty database beside the app's own. */
export async function openReplacement() {
  await deleteDatabase(REPLACEMENT);
  return connect(REPLACEMENT);
}

/** Sets the app's database aside for the replacement. Both must be closed. */
export async function adoptReplacement() {
  await setAside(CURRENT);
  await moveDatabase(REPLACEMENT, CURRENT);
}
