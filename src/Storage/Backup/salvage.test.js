import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isDamage } from '../isDamage.js';
import {
  backupOf,
  newPhone,
  restore,
  screensOf,
  storeHousehold,
  unwatched,
} from '../testing/household.js';
import { strictDatabase } from '../testing/strictDatabase.js';
import { salvageDevice } from './salvage.js';

const PAGE_BYTES = 4096;
const SESSIONS = 33;

let whole;
let bytes;
beforeAll(async () => {
  whole = await newPhone();
  await storeHousehold(whole.repository, 10);
  bytes = whole.database.toBytes();
});

function* withEachPageZeroed(file) {
  for (let from = 0; from < file.length; from += PAGE_BYTES) {
    yield Uint8Array.from(file).fill(0, from, from + PAGE_BYTES);
  }
}

async function salvaged(file) {
  const damaged = await strictDatabase(file);
  const phone = await newPhone();
  const added = await phone.repository.salvage(damaged, unwatched());
  await salvageDevice(damaged, phone.database);
  await damaged.close();
  return { ...phone, added };
}

test('an undamaged file is kept whole', async () => {
  const { repository } = await salvaged(bytes);
  expect(await repository.listProfiles()).toEqual(
    await whole.repository.listProfiles(),
  );
  expect(await screensOf(repository)).toEqual(
    await screensOf(whole.repository),
  );
});

test('whichever page is lost, the rest is kept, and a backup fills the gaps', async () => {
  const backup = await backupOf(whole.repository);
  const totals = await whole.repository.noteTotals({ profileId: 'cello' });
  const kept = [];
  for (const file of withEachPageZeroed(bytes)) {
    const { database, repository, added } = await salvaged(file);
    kept.push(added.sessions);
    await screensOf(repository);
    await restore(repository, backup);
    expect(await repository.noteTotals({ profileId: 'cello' })).toEqual(totals);
    await database.close();
  }
  // No more are lost than the page itself held.
  expect(Math.min(...kept)).toBeGreaterThan(SESSIONS / 2);
  expect(kept.filter((count) => count === SESSIONS).length).toBeGreaterThan(
    0.75 * kept.length,
  );
});

test('without its first page, a file still gives every session’s figures and player', async () => {
  const [file] = withEachPageZeroed(bytes);
  const { database } = await salvaged(file);
  for (const sql of [
    'SELECT * FROM session ORDER BY id',
    'SELECT id, name, is_active FROM instrument_profile ORDER BY id',
  ]) {
    expect(await database.query(sql)).toEqual(await whole.database.query(sql));
  }
});

test('whichever page is lost, a failure is known for damage, and Delete all works', async () => {
  for (const file of withEachPageZeroed(bytes)) {
    const phone = await newPhone(file).catch((error) => {
      expect(isDamage(error)).toBe(true);
    });
    if (phone) {
      await screensOf(phone.repository).catch((error) => {
        expect([error.message, isDamage(error)]).toEqual([error.message, true]);
      });
      await phone.repository.deletePracticeData();
      expect(await phone.database.query('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
      await phone.database.close();
    }
  }
});

test('a file of release 1.0.0 that was never migrated keeps its settings', async () => {
  const { repository, added } = await salvaged(
    readFileSync(join(__dirname, '../testing/releases/1.0.0.sqlite')),
  );
  expect(added.sessions).toBe(11);
  expect(await repository.loadSettings()).toMatchObject({
    profileId: 'violin',
    level: 'intermediate',
    referenceHz: 442.5,
    language: 'de',
    audioDelays: { speaker: 83, wired: 83, other: 83 },
  });
});
