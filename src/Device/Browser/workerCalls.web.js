import { deviceError } from '../deviceError';

// One worker holds all the files, for as long as the page is open.
let started = null;

function startWorker() {
  const worker = new Worker(
    new URL('./databaseWorker.web.js', import.meta.url),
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

/** Starts the worker ahead of its first use, which reports any failure. */
export function warmUp() {
  (started ??= startWorker()).catch(() => {});
}

/** Runs one of the database worker's commands. */
export async function inWorker(command, ...args) {
  const call = await (started ??= startWorker());
  return call(command, ...args);
}
