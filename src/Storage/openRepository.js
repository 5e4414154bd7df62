import { entitlementStore } from './entitlementStore.js';
import { MIGRATIONS } from './migrations.js';
import { pieceStore } from './pieceStore.js';
import { profileStore } from './profileStore.js';
import { sessionReader } from './sessionReader.js';
import { sessionWriter } from './sessionWriter.js';
import { statisticsReader } from './statisticsReader.js';

const PRACTICE_TABLES = [
  'note_total',
  'note_result',
  'session',
  'exercise',
  'piece_score',
  'piece',
];

function openingError(code, cause) {
  const error = new Error(`The database could not be opened: ${code}`);
  return Object.assign(error, { code, cause });
}

async function readVersion(database) {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE name = 'migration'",
    [],
  );
  if (tables.length === 0) {
    return 0;
  }
  const [{ version }] = await database.query(
    'SELECT MAX(version) AS version FROM migration',
    [],
  );
  return version;
}

/** Applies the missing steps, each whole or not at all; returns the version found. */
async function migrate(database) {
  const found = await readVersion(database);
  for (let version = found + 1; version <= MIGRATIONS.length; version++) {
    await database.batch([
      ...MIGRATIONS[version - 1].map((sql) => [sql, []]),
      ['INSERT INTO migration (version) VALUES (?)', [version]],
    ]);
  }
  return found;
}

/**
 * Brings the schema up to date and returns every read and write of the app.
 * Rejects with `error.code` 'newerVersion' or 'cannotOpen', and then leaves
 * the data as it is.
 *
 * @param database `{query, batch}`, from Device/database
 */
export async function openRepository(database) {
  const found = await migrate(database).catch((cause) => {
    throw openingError('cannotOpen', cause);
  });
  if (found > MIGRATIONS.length) {
    throw openingError('newerVersion');
  }
  return {
    ...profileStore(database),
    ...entitlementStore(database),
    ...pieceStore(database),
    ...sessionWriter(database),
    ...sessionReader(database),
    ...statisticsReader(database),

    /** Removes sessions and imported pieces; settings and PRO stay. */
    deletePracticeData() {
      return database.batch(
        PRACTICE_TABLES.map((table) => [`DELETE FROM ${table}`, []]),
      );
    },
  };
}
