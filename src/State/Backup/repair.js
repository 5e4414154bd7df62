import {
  adoptReplacement,
  openDatabase,
  openReplacement,
} from '../../Device/database';
import { backupRefusal } from '../../Storage/Backup/format';
import { salvageDevice } from '../../Storage/Backup/salvage';
import { openRepository } from '../../Storage/openRepository';
import i18next from '../../Translations';
import { withPickedBackup } from './backupFiles';

function unreadable(error) {
  return { query: () => Promise.reject(error), close: async () => {} };
}

/**
 * Fills a new database, and only then sets the damaged one aside for it. If
 * anything fails, the damaged one is still in its place.
 */
async function rebuild(fill) {
  const database = await openReplacement();
  const damaged = await openDatabase().catch(unreadable);
  let outcome;
  try {
    const repository = await openRepository(database);
    const device = await salvageDevice(damaged, database);
    outcome = await fill(repository, damaged);
    const settings = await repository.loadSettings();
    if (settings) {
      const language = device.language ?? i18next.language;
      await repository.saveSettings({ ...settings, language, onboarded: true });
    }
  } finally {
    await database.close();
    await damaged.close();
  }
  await adoptReplacement();
  return outcome;
}

/** The ways out of a damaged database, as work for `useTransfer`. */
export const REPAIRS = {
  keep(options) {
    options.onProgress(0);
    return rebuild(async (repository, damaged) => {
      const added = await repository.salvage(damaged, options);
      if (!(await repository.loadSettings())) {
        throw backupRefusal('unreadable');
      }
      return added;
    });
  },

  restore: (options) =>
    withPickedBackup(
      (file) =>
        rebuild((repository) => repository.restoreBackup(file, options)),
      options,
    ),

  afresh: () => rebuild(async () => null),
};
