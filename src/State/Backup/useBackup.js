import { useReloadProfiles } from '../profiles';
import { useRepository } from '../repository';
import { saveBackup, withPickedBackup } from './backupFiles';
import { useTransfer } from './useTransfer';

/** `save()` and `restore()`, with the `transfer` that shows how they go. */
export function useBackup() {
  const repository = useRepository();
  const reload = useReloadProfiles();
  const transfer = useTransfer();

  async function restoreFrom(file, options) {
    const added = await repository.restoreBackup(file, options);
    // Should this fail, the next launch tries again.
    await repository.recoverSessions().catch(() => {});
    await reload();
    return added;
  }

  return {
    transfer,
    save: () =>
      transfer.start('save', (options) => saveBackup(repository, options)),
    restore: () =>
      transfer.start('restore', (options) =>
        withPickedBackup((file) => restoreFrom(file, options), options),
      ),
  };
}
