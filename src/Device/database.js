import SQLite from 'react-native-sqlite-storage';

import { deviceError } from './deviceError';
import * as databaseFiles from './Files/databaseFiles';
import { replaceableDatabase } from './Files/replaceableDatabase';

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

export const { openDatabase, replaceDatabase } = replaceableDatabase({
  ...databaseFiles,
  connect,
});
