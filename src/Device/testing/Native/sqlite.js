import { openDatabase } from '../../database.node';
import { crossBridge } from './bridge';

const ANDROID_WRITE = /^\s*(insert|update|delete)\s/i;

const FOLDERS = { ios: '/library/LocalDatabase', android: '/app/databases' };

let oldEngine = null;

/** Loaded on first use, as that is slow and prints a line. */
function engineOf(platform) {
  return platform === 'android' ? (oldEngine ??= require('sqlite-3.8')) : null;
}

/**
 * The SQLite module's native half, on real SQLite. Android's is 3.8.7, just
 * older than Android 7's, so SQL that is too new fails as it would there.
 */
export function createSqlite(platform, { databases }) {
  function bind(sql, params) {
    const isBoundAsText = platform === 'android' && !ANDROID_WRITE.test(sql);
    return params.map((value) =>
      isBoundAsText ? String(value ?? '') : (value ?? null),
    );
  }

  // A statement that fails is reported inside a success, and the rest go on.
  async function execute(name, { qid, sql, params }) {
    try {
      const rows = await (
        await sqlite.open(name)
      ).query(sql, bind(sql, params));
      const isLeftOut = platform === 'android' && rows.length === 0;
      return { qid, type: 'success', result: isLeftOut ? {} : { rows } };
    } catch (error) {
      // The old engine throws strings.
      const message = error.message ?? error;
      return { qid, type: 'error', result: { message } };
    }
  }

  const sqlite = {
    options: null,
    /** While set, opening and every whole batch fail with this text. */
    breakdown: null,

    /** The database itself. */
    open(name) {
      const path = `${FOLDERS[platform]}/${name}`;
      if (!databases.has(path)) {
        databases.set(path, openDatabase(undefined, engineOf(platform)));
      }
      return databases.get(path);
    },

    module: {
      async open(options, succeed, fail) {
        await crossBridge();
        sqlite.options = options;
        (sqlite.breakdown ? fail : succeed)(sqlite.breakdown);
      },
      async backgroundExecuteSqlBatch({ dbargs, executes }, succeed, fail) {
        await crossBridge();
        if (sqlite.breakdown) {
          fail(sqlite.breakdown);
          return;
        }
        const results = [];
        for (const statement of executes) {
          results.push(await execute(dbargs.dbname, statement));
        }
        succeed(results);
      },
      async close(options, succeed) {
        await crossBridge();
        succeed('database removed');
      },
    },
  };
  return sqlite;
}
