import { readBackup } from './Backup/readBackup.js';
import { restoreRecords } from './Backup/restoreRecords.js';
import { salvageRecords } from './Backup/salvage.js';
import { clearStaging } from './Backup/staging.js';
import { writeBackup } from './Backup/writeBackup.js';
import { entitlementStore } from './entitlementStore.js';
import { eraseHistory } from './eraseHistory.js';
import { MIGRATIONS } from './migrations.js';
import { pathReader } from './pathReader.js';
import { pieceStore } from './pieceStore.js';
import { profileStore } from './profileStore.js';
import { sessionReader } from './sessionReader.js';
import { sessionWriter } from './sessionWriter.js';
import { statisticsReader } from './statisticsReader.js';

function openingError(code, cause) {
  const error = new Error(cause?.message ?? code);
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
 * @param database `{query, batch, erase}`, from Device/database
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
    ...pathReader(database),

    /** Removes sessions and imported pieces; profiles, settings and PRO stay. */
    deletePracticeData: () => eraseHistory(database, migrate),

    saveBackup: (append, options) => writeBackup(database, append, options),

    /** Takes a file's `{size, read}`; see `restoreRecords` for the answer. */
    restoreBackup: (file, options) =>
      restoreRecords(
        database,
        (take) => readBackup(file, take, options),
        options,
      ),

    /** Takes what a damaged database still gives. */
    salvage: (damaged, options) =>
      restoreRecords(
        database,
        (take) => salvageRecords(damaged, database, take, options),
        { pace: options.pace },
      ),

    /** At launch: removes what is left of a restore that the app was killed in. */
    recoverRestore: () => clearStaging(database),
  };
}
