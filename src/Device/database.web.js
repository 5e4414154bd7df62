import { deviceError } from './deviceError';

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

  return { call, end };
}

/**
 * See database.js. The file is in the origin's private file system, which one
 * connection holds at a time: a second is rejected with the code 'inUse'.
 */
export async function openDatabase() {
  const { call, end } = startWorker();
  try {
    await call('open');
  } catch (error) {
    end(error);
    throw error;
  }
  return {
    query: (sql, params) => call('query', sql, params),
    batch: (statements) => call('batch', statements),
    async close() {
      await call('close');
      end(deviceError('sqlFailed', 'database is closed'));
    },
  };
}
