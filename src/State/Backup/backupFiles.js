import { createTextFile, pickLargeFile } from '../../Device/files';
import { DAY_MS, localDay } from '../../Model/Statistics/days';
import { MAX_BACKUP_BYTES } from '../../Storage/Backup/format';

/** Resolves to what the backup holds, or to null if the player backs out. */
export async function saveBackup(repository, options) {
  options.onProgress(0);
  const [date] = new Date(localDay(Date.now()) * DAY_MS)
    .toISOString()
    .split('T');
  const file = await createTextFile(`intonation-backup-${date}.jsonl`);
  try {
    const held = await repository.saveBackup(file.append, options);
    return (await file.save()) ? held : null;
  } finally {
    // The system empties its cache folder in time, should this fail.
    await file.discard().catch(() => {});
  }
}

/**
 * Has the player pick a backup. Resolves to null if they back out.
 * @param {(file: object) => Promise} restore
 */
export async function withPickedBackup(restore, { onProgress }) {
  const picked = await pickLargeFile(MAX_BACKUP_BYTES);
  if (!picked) {
    return null;
  }
  try {
    onProgress(0);
    return await restore(await picked.open());
  } finally {
    await picked.discard().catch(() => {});
  }
}
