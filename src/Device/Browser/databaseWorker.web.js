import initSqlite from '@sqlite.org/sqlite-wasm';

import { deviceError } from '../deviceError';
import { honourJournals } from './honourJournals.web';
import { runStatement } from './runStatement.web';

const POOL = 'intonation-trainer';
const ASIDE = 'intonation-trainer-damaged';

// After a reload, the last page's worker takes a moment to let go.
const HANDOVER_MS = 3000;
const RETRY_MS = 50;

// Without this SQLite warns that another VFS, unused here, is unavailable.
globalThis.sqlite3ApiConfig = { warn() {} };

let sqlite = null;
let pool = null;
const databases = new Map();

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

// A dying worker's files can stay open for a little longer than its lock.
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

function open(file) {
  close(file);
  databases.set(file, new pool.OpfsSAHPoolDb(file));
  honourJournals(sqlite, databases.get(file));
}

function close(file) {
  databases.get(file)?.close();
  databases.delete(file);
}

function remove(file) {
  close(file);
  pool.unlink(file);
  pool.unlink(`${file}-journal`);
}

function connectionTo(file) {
  if (!databases.has(file)) {
    throw new Error('database is closed');
  }
  return databases.get(file);
}

function query(file, sql, params = []) {
  return runStatement(sqlite, connectionTo(file), sql, params);
}

/** The pool can't rename, so this copies a file out of it. */
async function setAside(file) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(ASIDE, { create: true });
  const copy = await folder.getFileHandle(`${Date.now()}.db`, { create: true });
  const handle = await copy.createSyncAccessHandle();
  try {
    handle.write(pool.exportFile(file));
    handle.flush();
  } finally {
    handle.close();
  }
  remove(file);
}

async function deleteSetAside() {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(ASIDE, { recursive: true }).catch((error) => {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
  });
}

async function start() {
  [sqlite] = await Promise.all([initSqlite(), takeLock().then(waitForFiles)]);
  // Its errors reach the caller, so it need not log them too.
  pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL, verbosity: 0 });
}

// The first message arrives only once the page has run the app's code.
const starting = start();
starting.catch(() => {});

const COMMANDS = {
  start: () => starting,
  open,
  close,
  remove,
  query,
  batch(file, statements) {
    connectionTo(file).transaction(() => {
      statements.forEach(([sql, params]) => query(file, sql, params));
    });
  },
  bytes: (file) => pool.exportFile(file),
  exists: (file) => pool.getFileNames().includes(file),
  // The copy gets its name only once it is whole.
  move(from, to) {
    pool.importDb(to, pool.exportFile(from));
    remove(from);
  },
  setAside,
  deleteSetAside,
};

self.onmessage = async function answer({ data: { id, command, args } }) {
  try {
    self.postMessage({ id, result: await COMMANDS[command](...args) });
  } catch (error) {
    const failure = ['start', 'open'].includes(command)
      ? 'cannotOpen'
      : 'sqlFailed';
    const code = error.code === 'inUse' ? 'inUse' : failure;
    self.postMessage({ id, error: { code, message: error.message } });
  }
};
