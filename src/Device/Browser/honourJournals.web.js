/**
 * Has SQLite roll back a commit that a crash cut short. The pool of files
 * always answers that another connection is writing, so SQLite takes the
 * journal for that connection's and leaves it alone. There never is another.
 *
 * @param database Just opened, and not yet read.
 */
export function honourJournals({ capi, wasm }, database) {
  const stack = wasm.pstack.pointer;
  try {
    const answer = wasm.pstack.allocPtr();
    const request = capi.SQLITE_FCNTL_FILE_POINTER;
    capi.sqlite3_file_control(database.pointer, 'main', request, answer);
    const file = new capi.sqlite3_file(wasm.peekPtr(answer));
    new capi.sqlite3_io_methods(file.$pMethods).installMethod(
      'xCheckReservedLock',
      function answerNo(_, isReserved) {
        wasm.poke32(isReserved, 0);
        return capi.SQLITE_OK;
      },
    );
  } finally {
    wasm.pstack.restore(stack);
  }
}
