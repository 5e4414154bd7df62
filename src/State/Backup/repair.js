import { replaceDatabase } from '../../Device/database';
import { backupRefusal } from '../../Storage/Backup/format';
import { salvageDevice } from '../../Storage/Backup/salvage';
import { openRepository } from '../../Storage/openRepository';
import i18next from '../../Translations';
import { withPickedBackup } from './backupFiles';

/** If anything fails, the damaged database is still in its place. */
function rebuild(fill) {
  return replaceDatabase(async (database, damaged) => {
    const repository = await openRepository(database);
    const device = await salvageDevice(damaged, database);
    const outcome = await fill(repository, damaged);
    const settings = await repository.loadSettings();
    if (settings) {
      const language = device.language ?? i18next.language;
      await repository.saveSettings({ ...settings, language, onboarded: true });
    }
    return outcome;
  });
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
