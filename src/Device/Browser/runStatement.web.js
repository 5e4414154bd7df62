const encoder = new TextEncoder();

/**
 * Runs one statement, and returns its rows as objects. The library's own `exec`
 * checks and converts each value through several wrappers, which took most of a
 * backup's time, so values go through SQLite's own functions here.
 */
export function runStatement({ capi, wasm }, database, sql, params) {
  const { exports: sqlite } = wasm;
  const statement = database.prepare(sql);
  const { pointer } = statement;

  function bindText(text, index) {
    const room = 3 * text.length + 1;
    const at = wasm.alloc(room);
    const memory = new Uint8Array(wasm.memory.buffer, at, room);
    const { written } = encoder.encodeInto(text, memory);
    sqlite.sqlite3_bind_text(
      pointer,
      index,
      at,
      written,
      capi.SQLITE_TRANSIENT,
    );
    wasm.dealloc(at);
  }

  // A parameter that is not bound is null.
  function bind(value, index) {
    if (typeof value === 'string') {
      bindText(value, index);
    } else if (typeof value !== 'number') {
      statement.bind(index, value);
    } else if (Number.isSafeInteger(value)) {
      sqlite.sqlite3_bind_int64(pointer, index, BigInt(value));
    } else {
      sqlite.sqlite3_bind_double(pointer, index, value);
    }
  }

  function valueAt(column) {
    switch (sqlite.sqlite3_column_type(pointer, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT:
        return wasm.cstrToJs(sqlite.sqlite3_column_text(pointer, column));
      default:
        return sqlite.sqlite3_column_double(pointer, column);
    }
  }

  try {
    params.forEach((value, index) => value !== null && bind(value, index + 1));
    const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows = [];
    while (statement.step()) {
      const row = {};
      names.forEach((name, column) => (row[name] = valueAt(column)));
      rows.push(row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
