const CURRENT = 'practice.db';
const REPLACEMENT = 'replacement.db';

/**
 * The app's database, on one platform's files. It is only ever removed once its
 * replacement is whole, so a replacement that is found alone takes its place.
 *
 * @param files `connect`, `openFile`, `exists`, `remove` and `setAside` take a
 *   name, and `move` two. `deleteSetAside` takes none.
 */
export function replaceableDatabase(files) {
  /** Finishes a replacement, or removes what is left of a failed one. */
  async function settle() {
    if (!(await files.exists(REPLACEMENT))) {
      return;
    }
    if (await files.exists(CURRENT)) {
      await files.remove(REPLACEMENT);
    } else {
      // Its journal may still be there.
      await files.remove(CURRENT);
      await files.move(REPLACEMENT, CURRENT);
    }
  }

  async function connect() {
    await settle();
    return files.connect(CURRENT);
  }

  async function writeReplacement(fill) {
    await files.remove(REPLACEMENT);
    try {
      const replacement = await files.connect(REPLACEMENT);
      return await fill(replacement).finally(replacement.close);
    } catch (error) {
      await files.remove(REPLACEMENT);
      throw error;
    }
  }

  /**
   * Opens the app's SQLite database. Rejects with the code 'cannotOpen'.
   *
   * `query(sql, params)` resolves to the rows as objects, and
   * `batch([[sql, params]])` applies all its statements or none. Android may
   * have SQLite 3.9, and binds the parameters of a SELECT as text.
   * `erase(fill)` deletes the file and those set aside, and goes on with a new
   * one that `fill(database)` has written.
   *
   * @returns {Promise<{query, batch, erase, close}>}
   */
  async function openDatabase() {
    let connection = await connect();
    return {
      query: (sql, params) => connection.query(sql, params),
      batch: (statements) => connection.batch(statements),
      close: () => connection.close(),
      async erase(fill) {
        await files.deleteSetAside();
        const hadRoom = await writeReplacement(fill).then(
          () => true,
          () => false,
        );
        await connection.close();
        try {
          await files.remove(CURRENT);
          if (!hadRoom) {
            await writeReplacement(fill);
          }
        } finally {
          connection = await connect();
        }
      },
    };
  }

  /**
   * Has `fill(database, damaged)` write a new database, and only then sets the
   * app's own aside for it. That must be closed. Resolves to what `fill` does.
   * `damaged` has `query`, and `openFile()` for its bytes as `{size, read}`.
   */
  async function replaceDatabase(fill) {
    const damaged = await files.connect(CURRENT).catch((error) => ({
      query: () => Promise.reject(error),
      async close() {},
    }));
    const outcome = await writeReplacement((database) =>
      fill(database, { ...damaged, openFile: () => files.openFile(CURRENT) }),
    ).finally(damaged.close);
    await files.setAside(CURRENT);
    await settle();
    return outcome;
  }

  return { openDatabase, replaceDatabase };
}
