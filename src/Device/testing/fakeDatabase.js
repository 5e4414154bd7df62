import { openDatabase as openInMemory } from '../database.node';

const FRESH = {
  /** While set, opening rejects with it. */
  openFailure: null,
  /** While set, whatever is not a SELECT rejects with it. */
  writeFailure: null,
  /** While set, every SELECT rejects with it. */
  readFailure: null,
  /** The database that was last set aside. */
  setAside: null,
};

let stored = null;

/** Real SQLite that keeps its rows across an app restart, until `reset`. */
export const fakeDatabase = {
  ...FRESH,

  /** The database itself, which no failure above affects. */
  open() {
    stored ??= openInMemory();
    return stored;
  },

  /** Puts the bytes of a file in its place. */
  install(bytes) {
    stored = openInMemory(bytes);
  },

  reset() {
    Object.assign(this, FRESH);
    stored = null;
  },
};

function failWith(failure) {
  if (failure) {
    throw failure;
  }
}

export async function openDatabase() {
  failWith(fakeDatabase.openFailure);
  const database = await fakeDatabase.open();
  return {
    async query(sql, params) {
      const isRead = /^\s*(SELECT|WITH|PRAGMA)/i.test(sql);
      failWith(isRead ? fakeDatabase.readFailure : fakeDatabase.writeFailure);
      return database.query(sql, params);
    },
    async batch(statements) {
      failWith(fakeDatabase.writeFailure);
      return database.batch(statements);
    },
    async erase(fill) {
      fakeDatabase.setAside = null;
      await database.erase(fill);
    },
    async close() {},
  };
}

export async function replaceDatabase(fill) {
  const [replacement, damaged] = [openInMemory(), await fakeDatabase.open()];
  const outcome = await fill(await replacement, damaged);
  fakeDatabase.setAside = damaged;
  stored = replacement;
  return outcome;
}
