import initSqlite from '@sqlite.org/sqlite-wasm';

import { deviceError } from '../deviceError';

const POOL = 'intonation-trainer';
const FILE = '/practice.db';

// After a reload, the last page's worker takes a moment to let go.
const HANDOVER_MS = 3000;
const RETRY_MS = 50;

// Without this SQLite warns that another VFS, unused here, is unavailable.
globalThis.sqlite3ApiConfig = { warn() {} };

let database = null;

/** Resolves once this worker has the lock, which it keeps until it ends. */
function takeLock() {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(HANDOVER_MS);
    navigator.locks
      .request(POOL, { signal }, () => new Promise(() => resolve()))
      .catch((error) => reject(signal.aborted ? deviceError('inUse') : error));
  });
}

async function touchFiles(folder) {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') {
      await touchFiles(entry);
    } else {
      (await entry.createSyncAccessHandle()).close();
    }
  }
}

// The pool deletes its files when it fails to open one, and a dying worker's
// files can stay open for a little longer than its lock.
async function waitForFiles() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL, { create: true });
  const deadline = Date.now() + HANDOVER_MS;
  while (Date.now() < deadline) {
    try {
      return await touchFiles(folder);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  throw deviceError('inUse');
}

function query(sql, params = []) {
  return database.exec({
    sql,
    bind: params.length > 0 ? params : undefined,
    rowMode: 'object',
    returnValue: 'resultRows',
  });
}

const COMMANDS = {
  async open() {
    const [sqlite] = await Promise.all([
      initSqlite(),
      takeLock().then(waitForFiles),
    ]);
    const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL });
    database = new pool.OpfsSAHPoolDb(FILE);
  },
  query,
  batch(statements) {
    database.transaction(() => {
      statements.forEach(([sql, params]) => query(sql, params));
    });
  },
  close() {
    database.close();
  },
};

self.onmessage = async function answer({ data: { id, command, args } }) {
  try {
    self.postMessage({ id, result: await COMMANDS[command](...args) });
  } catch (error) {
    const failure = command === 'open' ? 'cannotOpen' : 'sqlFailed';
    const code = error.code === 'inUse' ? 'inUse' : failure;
    self.postMessage({ id, error: { code, message: error.message } });
  }
};
