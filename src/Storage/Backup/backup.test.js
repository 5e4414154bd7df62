import { firstSettings } from '../../Model/Settings/settings.js';
import { openRepository } from '../openRepository.js';
import {
  backupOf,
  BEN,
  newPhone,
  NOW,
  restore,
  routineOf,
  screensOf,
  sortedContentsOf,
  storeHousehold,
  unwatched,
  ZOE,
} from '../testing/household.js';
import { storeHistory } from '../testing/practiceHistory.js';
import { practiseDays } from '../testing/practiseDays.js';
import { failingAt } from '../testing/strictDatabase.js';
import { MAX_BACKUP_BYTES } from './format.js';

const NOTHING = { sessions: 0, pieces: 0, leftOut: 0 };
const ALL = { sessions: 21, pieces: 1, leftOut: 0 };

let old;
let backup;
beforeAll(async () => {
  old = await newPhone();
  await storeHousehold(old.repository);
  await old.repository.saveEntitlement({ isPro: true });
  backup = await backupOf(old.repository);
});

/** A phone with a player past onboarding, who may have played since. */
async function phoneOf(settings, sessions = 0) {
  const phone = await newPhone();
  await phone.repository.saveSettings({
    ...firstSettings('en'),
    onboarded: true,
    ...settings,
  });
  await storeHistory(phone.repository, { sessions, days: 1, now: NOW - 9e8 });
  return phone;
}

async function sessionCounts(repository) {
  const counts = {};
  for (const {
    profileId,
    name,
    instrument,
  } of await repository.listProfiles()) {
    counts[name || instrument] = (
      await repository.listSessions({ profileId })
    ).length;
  }
  return counts;
}

test('a new phone gets every row but PRO, and the same screens', async () => {
  const { database, repository } = await phoneOf();
  expect(await restore(repository, backup)).toEqual(ALL);

  const { exercise, ...expected } = await sortedContentsOf(old.database);
  expect(await sortedContentsOf(database)).toEqual({
    ...expected,
    entitlement: [],
    exercise: exercise.map(() => expect.any(String)),
  });
  expect(await repository.loadSettings()).toEqual(ZOE);
  expect(await screensOf(repository)).toEqual(await screensOf(old.repository));
});

test.each([0, 2])(
  'the profiles that onboarding made give way to a backup with %i sessions',
  async (sessions) => {
    const first = await phoneOf({ ...BEN, toleranceCents: 9 });
    await storeHistory(first.repository, {
      sessions,
      days: 1,
      profileId: BEN.profileId,
    });
    const { repository } = await phoneOf({ level: 'advanced' });
    await repository.saveSettings(firstSettings('fr', 'viola'));

    await restore(repository, await backupOf(first.repository));
    expect(await repository.listProfiles()).toEqual(
      await first.repository.listProfiles(),
    );
    expect((await repository.loadSettings()).language).toBe('fr');
  },
);

test('after Delete all, it brings back the same screens and settings', async () => {
  const { repository } = await newPhone(old.database.toBytes());
  await repository.deletePracticeData();
  expect(await restore(repository, backup)).toEqual(ALL);
  expect(await repository.listProfiles()).toEqual(
    await old.repository.listProfiles(),
  );
  expect(await screensOf(repository)).toEqual(await screensOf(old.repository));
});

test.each([
  ['violin', 'beginner', 'struggling'],
  ['doubleBass', 'intermediate', 'average'],
  ['guitar', 'advanced', 'quick'],
])(
  'all that the routine gives a %s %s comes back, with the path',
  async (instrument, level, kind) => {
    const first = await phoneOf({ ...firstSettings('en', instrument), level });
    await practiseDays(
      first.repository,
      { kind, days: 6, seed: 1 },
      { instrument, level, minutes: 10 },
    );
    const { repository } = await phoneOf();
    const added = await restore(repository, await backupOf(first.repository));
    expect(added.leftOut).toBe(0);
    expect(added.sessions).toBeGreaterThan(10);
    expect(
      await routineOf(repository, await repository.loadSettings()),
    ).toEqual(
      await routineOf(first.repository, await first.repository.loadSettings()),
    );
  },
);

test.each([
  ['nobody', {}, { violin: 2, [ZOE.name]: 9 }],
  ['another violinist', { name: 'Ida' }, { Ida: 2, [ZOE.name]: 9 }],
  ['the same player', { name: ZOE.name }, { [ZOE.name]: 11 }],
])(
  'a history under the name of %s stays, and a second restore changes nothing',
  async (_, settings, counts) => {
    const { database, repository } = await phoneOf(
      { ...settings, toleranceCents: 3 },
      2,
    );
    await restore(repository, backup);
    expect(await sessionCounts(repository)).toEqual({
      ...counts,
      Ben: 6,
      cello: 6,
    });
    expect(await repository.loadSettings()).toMatchObject({
      profileId: 'violin',
      toleranceCents: 3,
    });

    const once = await sortedContentsOf(database);
    expect(await restore(repository, backup)).toEqual(NOTHING);
    expect(await sortedContentsOf(database)).toEqual(once);
  },
);

test('a deleted session or profile returns, also to a renamed player', async () => {
  const { repository } = await newPhone(old.database.toBytes());
  await repository.saveSettings({ ...ZOE, name: 'Zoe B.' });
  await repository.deleteSession((await repository.lastSession('violin')).id);
  await repository.deleteProfiles([BEN.profileId]);
  expect(await restore(repository, backup)).toEqual({
    ...NOTHING,
    sessions: 7,
  });
  expect(await sessionCounts(repository)).toEqual({
    'Zoe B.': 9,
    Ben: 6,
    cello: 6,
  });
  expect(await screensOf(repository)).toEqual(await screensOf(old.repository));
});

test.each([
  ['with a byte order mark', (text) => `\ufeff${text}`],
  ['with Windows line ends', (text) => text.replace(/\n/g, '\r\n')],
  ['without its last line end', (text) => text.trimEnd()],
  ['with its records twice', (text) => text.replace(/^{"table".*\n/gm, '$&$&')],
])('a file %s reads the same', async (_, change) => {
  const { repository } = await phoneOf();
  expect(await restore(repository, change(backup))).toEqual(ALL);
});

describe('nothing changes', () => {
  let phone;
  let before;
  beforeEach(async () => {
    phone = await phoneOf({ name: 'Ida' }, 2);
    before = await sortedContentsOf(phone.database);
  });
  afterEach(async () => {
    expect(await sortedContentsOf(phone.database)).toEqual(before);
  });

  test.each([
    ['foreign', () => '<?xml version="1.0"?><score-partwise/>'],
    ['foreign', () => '{"format":"other","version":1}\n'],
    ['newer', () => backup.replace('"version":1', '"version":2')],
    ['cutOff', () => ''],
    ['cutOff', () => backup.slice(0, 20)],
    ['cutOff', () => backup.slice(0, backup.length / 2)],
    ['cutOff', () => backup.slice(0, backup.lastIndexOf('{'))],
    ['cutOff', () => backup.slice(0, -3)],
  ])('for a file that is %s (%#)', async (refusal, text) => {
    await expect(restore(phone.repository, text())).rejects.toMatchObject({
      refusal,
    });
  });

  test('for an oversized file, which is not read', async () => {
    const file = { size: MAX_BACKUP_BYTES + 1 };
    await expect(
      phone.repository.restoreBackup(file, unwatched()),
    ).rejects.toMatchObject({ refusal: 'tooLarge' });
  });

  test('when the player cancels at the last moment', async () => {
    let isRead = false;
    const options = {
      onProgress: (share) => (isRead = share === 1),
      pace: () => isRead && Promise.reject(new Error('Cancelled')),
    };
    await expect(restore(phone.repository, backup, options)).rejects.toThrow(
      'Cancelled',
    );
  });

  test.each([
    ['a write fails', true],
    ['the app is killed', false],
  ])('when %s at any statement', async (_, recovers) => {
    const screens = await screensOf(phone.repository);
    const bytes = phone.database.toBytes();
    for (let nth = 0; ; nth++) {
      const copy = await newPhone(bytes);
      const failing = failingAt(copy.database, nth, { recovers });
      const added = await restore(await openRepository(failing), backup).catch(
        () => null,
      );
      if (!failing.hasFailed()) {
        expect(added).toEqual(ALL);
        return;
      }
      expect(await screensOf(copy.repository)).toEqual(screens);
      if (!recovers) {
        await copy.repository.recoverRestore();
      }
      expect(await sortedContentsOf(copy.database)).toEqual(before);
      await copy.database.close();
    }
  });
});
