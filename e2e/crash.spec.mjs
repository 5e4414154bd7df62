import { historyFile } from '../bench/historyFile.mjs';
import { openDatabase } from '../src/Device/database.node.js';
import { openRepository } from '../src/Storage/openRepository.js';
import { installDatabase, leaveApp } from './harness/installDatabase.mjs';
import { expect, test } from './harness/test.mjs';

// Few, since the whole file is read again after each stop.
const SESSIONS = 10;

/**
 * Runs in the worker. From write `stopAt` on, nothing reaches the disk. On
 * `restart`, SQLite's pool forgets all that it knows and reads its files anew,
 * as a new worker would, only sooner.
 */
function addCrashes() {
  let left = Infinity;
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  for (const name of ['write', 'truncate']) {
    const real = prototype[name];
    prototype[name] = function unlessStopped(...args) {
      return left-- > 0 ? real.apply(this, args) : args[0].byteLength;
    };
  }

  let pool;
  // eslint-disable-next-line no-extend-native -- Only the pool gets this property.
  Object.defineProperty(Object.prototype, 'OpfsSAHPoolDb', {
    set(value) {
      pool = Object.defineProperty(this, 'OpfsSAHPoolDb', { value });
    },
  });

  const answer = self.onmessage;
  self.onmessage = async ({ data }) => {
    left = data.stopAt ?? left;
    if (data.command !== 'restart') {
      return answer({ data });
    }
    const hasStopped = left < 0;
    left = Infinity;
    await pool.pauseVfs().unpauseVfs();
    self.postMessage({ result: hasStopped });
  };
}

/** Runs in the page: what is found after a stop at each write, and after none. */
async function stopAtEachWrite(statements) {
  const worker = new Worker('stoppingWorker.js', { type: 'module' });
  function call(command, args = [], stopAt) {
    worker.postMessage({ command, args: ['/practice.db', ...args], stopAt });
    return new Promise((resolve) => {
      worker.onmessage = ({ data }) => resolve(data.error ?? data.result);
    });
  }
  await call('start');
  await call('open');
  const found = [];
  for (let hasStopped = true; hasStopped;) {
    await call('batch', [statements], found.length);
    await call('close');
    hasStopped = await call('restart');
    await call('open');
    found.push([
      await call('query', ['PRAGMA integrity_check']),
      await call('query', ['SELECT COUNT(*) AS count FROM session']),
    ]);
  }
  worker.terminate();
  return found;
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
  const bytes = await historyFile({ sessions: SESSIONS, days: 3 });
  const statements = await deletionOfASession(bytes);
  await installDatabase(page, bytes);
  const worker = page.workers().at(-1).url();
  await leaveApp(page);
  await page.context().route('**/stoppingWorker.js', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `import '${worker}'; (${addCrashes})();`,
    }),
  );

  const found = await page.evaluate(stopAtEachWrite, statements);
  expect(found.length).toBeGreaterThan(39);
  for (const [stopAt, [integrity, sessions]] of found.entries()) {
    const moment = `after a stop at write ${stopAt}`;
    expect(integrity, moment).toEqual([{ integrity_check: 'ok' }]);
    expect([SESSIONS, SESSIONS - 1], moment).toContain(sessions[0].count);
  }

  await page.goto('./');
  await app.tab('Progress');
  await app.tap('All time', 'radio');
  await expect(app.text(`Violin · ${SESSIONS - 1} sessions`)).toBeVisible();
});
