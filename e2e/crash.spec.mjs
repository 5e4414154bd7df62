import { historyFile } from '../bench/historyFile.mjs';
import { openDatabase } from '../src/Device/database.node.js';
import { openRepository } from '../src/Storage/openRepository.js';
import { installDatabase, leaveApp } from './harness/installDatabase.mjs';
import { expect, test } from './harness/test.mjs';

const SESSIONS = 100;

/** Runs in the worker. From a chosen write on, nothing reaches the disk. */
function countWrites() {
  let left = Infinity;
  const handles = new Set();
  self.addEventListener('message', ({ data }) => {
    left = data.stopAt ?? left;
    // The browser takes its time to free the files of a worker that it ends.
    if (data.isOver) {
      handles.forEach((handle) => handle.close());
      self.close();
    }
  });
  const { createSyncAccessHandle } = globalThis.FileSystemFileHandle.prototype;
  globalThis.FileSystemFileHandle.prototype.createSyncAccessHandle =
    async function remember() {
      const handle = await createSyncAccessHandle.call(this);
      handles.add(handle);
      return handle;
    };
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  for (const name of ['write', 'truncate']) {
    const real = prototype[name];
    prototype[name] = function unlessStopped(...args) {
      if (left-- > 0) {
        return real.apply(this, args);
      }
      self.postMessage({ hasStopped: true });
      return args[0].byteLength;
    };
  }
}

/** Runs in the page: what a new worker finds, and whether its batch was cut. */
async function openThenWrite({ script, statements, stopAt }) {
  const worker = new Worker(script, { type: 'module' });
  let hasStopped = false;
  function call(command, args, more) {
    worker.postMessage({ command, args: ['/practice.db', ...args], ...more });
    return new Promise((resolve) => {
      worker.onmessage = ({ data }) =>
        data.hasStopped ? (hasStopped = true) : resolve(data);
    });
  }
  await call('start', []);
  await call('open', []);
  const found = [
    await call('query', ['PRAGMA integrity_check']),
    await call('query', ['SELECT COUNT(*) FROM session']),
  ].map(({ result, error }) => error?.message ?? Object.values(result[0])[0]);
  await call('query', ['SELECT 1'], { stopAt });
  await call('batch', [statements]);
  worker.postMessage({ isOver: true });
  return { found, hasStopped };
}

async function deletionOfASession(bytes) {
  const database = await openDatabase(bytes);
  const repository = await openRepository(database);
  const { id } = await repository.lastSession('violin');
  let statements;
  database.batch = async (batch) => (statements = batch);
  await repository.deleteSession(id);
  return statements;
}

test('a crash at any write of a commit leaves all of it or none', async ({
  app,
  page,
}) => {
  test.slow();
  const bytes = await historyFile({ sessions: SESSIONS, days: 30 });
  const statements = await deletionOfASession(bytes);
  await installDatabase(page, bytes);
  const worker = page.workers().at(-1).url();
  await leaveApp(page);
  // A route would turn the browser's cache off.
  await page.unrouteAll();
  const script = await page.evaluate(
    (code) =>
      URL.createObjectURL(new Blob([code], { type: 'text/javascript' })),
    `import '${worker}'; (${countWrites})();`,
  );

  let stopAt = 0;
  for (let hasStopped = true; hasStopped; stopAt++) {
    const run = await page.evaluate(openThenWrite, {
      script,
      statements,
      stopAt,
    });
    expect(run.found, `after a stop at write ${stopAt - 1}`).toEqual([
      'ok',
      expect.any(Number),
    ]);
    expect([SESSIONS, SESSIONS - 1]).toContain(run.found[1]);
    hasStopped = run.hasStopped;
  }
  expect(stopAt).toBeGreaterThan(39);

  await page.goto('./');
  await app.tab('Progress');
  await app.tap('All time', 'radio');
  await expect(app.text(`Violin · ${SESSIONS - 1} sessions`)).toBeVisible();
});
