import { openDatabase } from '../../Device/database.node.js';

const MAX_PARAMETERS = 999;
const TOO_NEW =
  /\bON CONFLICT\b|\bOVER\b|\bRETURNING\b|\bFILTER\b|\bjson_\w+\(|\bIIF\(|\bNULLS (FIRST|LAST)\b|\b(TRUE|FALSE)\b|\bSTRICT\b|\bRENAME COLUMN\b|\bDROP COLUMN\b/i;

function check(sql, params) {
  const withoutTexts = sql.replace(/'[^']*'/g, '');
  if (TOO_NEW.test(withoutTexts) || params.length > MAX_PARAMETERS) {
    throw new Error(`Not for SQLite 3.9: ${sql}`);
  }
  if (sql.split('?').length - 1 !== params.length) {
    throw new Error(`Wrong number of parameters: ${sql}`);
  }
}

/**
 * An in-memory database with the limits of Android's: old SQL, few parameters,
 * and queries that get theirs as text.
 */
export async function strictDatabase(bytes) {
  const database = await openDatabase(bytes);
  return {
    ...database,
    async query(sql, params = []) {
      check(sql, params);
      const asText = params.map((value) => String(value ?? ''));
      return database.query(sql, asText);
    },
    async batch(statements) {
      statements.forEach(([sql, params]) => check(sql, params));
      return database.batch(statements);
    },
  };
}

/** Every row of every table, to compare a database with itself. */
export async function contentsOf(database) {
  const contents = {};
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  for (const { name } of tables) {
    contents[name] = await database.query(`SELECT * FROM ${name}`);
  }
  return contents;
}

/**
 * A database whose nth statement fails, which rolls back the batch that it is
 * in. Unless it `recovers`, every later write fails too, as if the app had
 * been killed there. `hasFailed()` says whether it got that far.
 */
export function failingAt(database, nth, { recovers = false } = {}) {
  let written = 0;
  return {
    ...database,
    hasFailed: () => written > nth,
    batch(statements) {
      return database.batch(
        statements.map((statement) => {
          const place = written++;
          const fails = recovers ? place === nth : place >= nth;
          return fails ? ['INSERT INTO nowhere VALUES (1)', []] : statement;
        }),
      );
    },
  };
}
