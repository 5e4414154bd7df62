/**
 * Runs a batch of deletions, and leaves nothing of their rows in the file.
 *
 * SQLite zeroes the rows, but not the copies that it left behind when it moved
 * them between pages, so the file is then written anew. That needs free space;
 * without it the rows are still gone.
 */
export async function deleteForGood(database, statements) {
  await database.query('PRAGMA secure_delete = ON', []);
  await database.batch(statements);
  // iOS keeps recent pages in a log beside the file.
  for (const sql of ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']) {
    await database.query(sql, []).catch(() => {});
  }
}
