import { sourceOf } from '../Model/MusicXml/readMusicXml';
import { deviceError } from './deviceError';
import { replaceableDatabase } from './Files/replaceableDatabase';

// One worker holds all the files, for as long as the page is open.
let started = null;

function startWorker() {
  const worker = new Worker(
    new URL('./Browser/databaseWorker.web.js', import.meta.url),
    { type: 'module' },
  );
  const waiting = new Map();
  let lastId = 0;
  let endedBy = null;

  function end(error) {
    endedBy = error;
    started = null;
    worker.terminate();
    waiting.forEach(({ reject }) => reject(error));
    waiting.clear();
  }

  function call(command, ...args) {
    return new Promise((resolve, reject) => {
      if (endedBy) {
        throw endedBy;
      }
      worker.postMessage({ id: ++lastId, command, args });
      waiting.set(lastId, { resolve, reject });
    });
  }

  worker.onerror = (event) => end(deviceError('cannotOpen', event.message));
  worker.onmessage = function settle({ data: { id, result, error } }) {
    const caller = waiting.get(id);
    waiting.delete(id);
    if (error) {
      caller?.reject(deviceError(error.code, error.message));
    } else {
      caller?.resolve(result);
    }
  };

  return call('start').then(
    () => call,
    (error) => {
      end(error);
      throw error;
    },
  );
}

async function inWorker(command, ...args) {
  const call = await (started ??= startWorker());
  return call(command, ...args);
}

/** A command for the worker that takes files, which its pool has under '/'. */
function onFiles(command) {
  return (...names) => inWorker(command, ...names.map((name) => `/${name}`));
}

async function connect(name) {
  const file = `/${name}`;
  await inWorker('open', file);
  return {
    query: (sql, params) => inWorker('query', file, sql, params),
    batch: (statements) => inWorker('batch', file, statements),
    close: () => inWorker('close', file),
  };
}

// The files are in the origin's private file system, which one page holds at a
// time: a second is rejected with the code 'inUse'.
export const { openDatabase, replaceDatabase } = replaceableDatabase({
  connect,
  openFile: (name) => onFiles('bytes')(name).then(sourceOf),
  exists: onFiles('exists'),
  remove: onFiles('remove'),
  move: onFiles('move'),
  setAside: onFiles('setAside'),
  deleteSetAside: onFiles('deleteSetAside'),
});
