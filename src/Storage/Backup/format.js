// A backup is lines of JSON: a header, the records, and a last line that counts
// them. docs/storage.md describes it.

export const FORMAT = 'intonation-trainer-backup';

/** Goes up whenever a backup gains something that an older app would drop. */
export const VERSION = 1;

export const MAX_BACKUP_BYTES = 1024 ** 3;

/** @param {'foreign'|'cutOff'|'newer'|'tooLarge'|'unreadable'} reason */
export function backupRefusal(reason) {
  const error = new Error(`The backup was refused: ${reason}`);
  return Object.assign(error, { refusal: reason });
}
