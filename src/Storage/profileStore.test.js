import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { firstSettings } from '../Model/Settings/settings.js';
import { DAY_MS, localDay } from '../Model/Statistics/days.js';
import { loadCurrentAdvice, loadProgress } from './screenData.js';
import {
  BEN,
  newPhone,
  NOW,
  screensOf,
  sortedContentsOf,
  storeHousehold,
  ZOE,
} from './testing/household.js';
import { storeHistory } from './testing/practiceHistory.js';

let database;
let repository;
beforeEach(async () => {
  ({ database, repository } = await newPhone());
});

const holds = (text) => Buffer.from(database.toBytes()).includes(text);

test('a profile keeps its own settings, and shares those of the device', async () => {
  await repository.saveSettings(ZOE);
  await repository.saveSettings({ ...BEN, language: 'fr', unheardOf: [1] });
  const [zoe, ben] = await repository.listProfiles();
  expect(zoe).toMatchObject({ name: ZOE.name, toleranceCents: 7 });
  expect(zoe).not.toHaveProperty('language');
  expect(ben).toMatchObject({ name: 'Ben', toleranceCents: 20 });
  expect(await repository.loadSettings()).toEqual({
    ...BEN,
    language: 'fr',
    unheardOf: [1],
  });
});

test('another violinist changes nothing on a player’s screens, and leaves no row when deleted', async () => {
  await repository.saveSettings(ZOE);
  await storeHistory(repository, { sessions: 9, days: 4, now: NOW });
  const { violin } = await screensOf(repository);
  const { exercise, ...before } = await sortedContentsOf(database);

  await repository.saveSettings(BEN);
  await repository.saveSettings(ZOE);
  await storeHistory(repository, {
    sessions: 30,
    days: 4,
    now: NOW,
    profileId: BEN.profileId,
  });
  expect((await screensOf(repository)).violin).toEqual(violin);

  await repository.deleteProfiles([BEN.profileId]);
  expect(await sortedContentsOf(database)).toEqual({
    ...before,
    exercise: exercise.map(() => expect.any(String)),
  });
});

test('once every profile and piece is deleted, only the device has rows', async () => {
  await storeHousehold(repository, 1);
  await repository.deleteProfiles(await repository.playedProfiles());
  await repository.deletePiece('import-duo');
  const { migration, setting, ...rest } = await sortedContentsOf(database);
  expect(migration).not.toEqual([]);
  expect(setting.filter((row) => !row.includes('"device"'))).toEqual([]);
  expect(Object.values(rest).flat()).toEqual([]);
});

test('nothing of a deleted session, piece or profile can be read in the file', async () => {
  await storeHousehold(repository, 40);
  const sessions = await repository.listSessions({ profileId: 'cello' });
  const ids = sessions.map(({ id }) => id).filter((_, index) => index % 2);
  for (const id of ids) {
    await repository.deleteSession(id);
  }
  expect(ids.filter(holds)).toEqual([]);

  expect(['clashCount', 'Ben', BEN.profileId].every(holds)).toBe(true);
  await repository.deletePiece('import-duo');
  expect(holds('clashCount')).toBe(false);
  await repository.deleteProfiles([BEN.profileId]);
  expect(['Ben', BEN.profileId].filter(holds)).toEqual([]);
});

test('Delete all leaves a small file with the profiles, and nothing that was played', async () => {
  const emptySize = database.toBytes().length;
  await storeHousehold(repository);
  await repository.deletePracticeData();
  expect(database.toBytes().length).toBeLessThanOrEqual(emptySize + 4096);
  expect(['F#4', 'import-duo', 'skipped'].filter(holds)).toEqual([]);
  expect(await repository.listProfiles()).toHaveLength(3);
  const { name, choices } = await repository.loadSettings();
  expect([name, choices.routine.minutes]).toEqual([ZOE.name, 15]);
});

test('each instrument of release 1.0.0 becomes a profile with its settings', async () => {
  ({ repository } = await newPhone(
    readFileSync(join(__dirname, 'testing/releases/1.0.0.sqlite')),
  ));
  expect((await repository.playedProfiles()).sort()).toEqual([
    'cello',
    'violin',
  ]);
  const profiles = await repository.listProfiles();
  expect(profiles.at(-1).profileId).toBe('violin');
  expect(profiles.find(({ profileId }) => profileId === 'cello')).toMatchObject(
    {
      name: '',
      level: 'intermediate',
      referenceHz: 442.5,
      toleranceCents: 12,
      defaultBpm: 72,
    },
  );
});

test('a session dated a year ahead shows only under all time', async () => {
  await repository.saveSettings(firstSettings('en'));
  await storeHistory(repository, { sessions: 5, days: 3, now: NOW });
  const today = localDay(NOW);
  const progress = (period) =>
    loadProgress(
      repository,
      { profileId: 'violin', type: null, period },
      today,
    );
  const recent = async () => [
    await loadCurrentAdvice(repository, 'violin', today),
    await progress('week'),
    await progress('month'),
  ];
  const before = await recent();

  await storeHistory(repository, {
    sessions: 1,
    days: 1,
    now: NOW + 365 * DAY_MS,
  });
  expect(await recent()).toEqual(before);
  expect((await progress('all')).figures.sessions).toBe(6);
});
