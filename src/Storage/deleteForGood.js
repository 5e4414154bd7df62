/**
 * Runs a batch of deletions, and leaves nothing of their rows in the file.
 *
 * SQLite zeroes the rows, but not the copies that it left behind when it moved
 * them between pages, so the file is then written anew. That needs free space;
 * without it the rows are still gone.
 *
 * @param {number} [largestBytes] A larger file is not written anew, as that
 *   would take seconds.
 */
export async function deleteForGood(
  database,
  statements,
  largestBytes = Infinity,
) {
  const [{ page_count: pages }] = await database.query('PRAGMA page_count', []);
  const [{ page_size: size }] = await database.query('PRAGMA page_size', []);
  await database.query('PRAGMA secure_delete = ON', []);
  await database.batch(statements);
  const rewrite = pages * size <= largestBytes ? ['VACUUM'] : [];
  // iOS keeps recent pages in a log beside the file.
  for (const sql of [...rewrite, 'PRAGMA wal_checkpoint(TRUNCATE)']) {
    await database.query(sql, []).catch(() => {});
  }
}
