import { firstSettings } from '../Model/Settings/settings.js';
import { MIGRATIONS } from './migrations.js';
import { openRepository } from './openRepository.js';
import { sortedContentsOf } from './testing/household.js';
import { storeHistory } from './testing/practiceHistory.js';
import {
  contentsOf,
  failingAt,
  strictDatabase,
} from './testing/strictDatabase.js';

const PIECE = {
  id: '17',
  title: 'Air',
  composer: null,
  source: 'imported',
  instrumentKinds: ['violin', 'viola'],
  difficulty: 2,
  musicXml: 'air.musicxml',
  parts: [{ partId: 'P1', name: 'Violin' }],
  isEnsemble: false,
  createdAt: 1800000000123,
};
const ENTITLEMENT = {
  isPro: true,
  productId: 'pro',
  expiresAt: 1800000000123,
  lastCheckedAt: null,
};

let database;
beforeEach(async () => {
  database = await strictDatabase();
});
afterEach(() => database.close());

describe('opening', () => {
  test('a new database has no settings and no entitlement', async () => {
    const repository = await openRepository(database);
    expect(await repository.loadSettings()).toBeNull();
    expect(await repository.loadEntitlement()).toBeNull();
  });

  test('a newer database is reported and left as it is', async () => {
    await storeHistory(await openRepository(database), {
      sessions: 2,
      days: 2,
    });
    await database.batch([
      ['INSERT INTO migration VALUES (?)', [MIGRATIONS.length + 1]],
    ]);
    const before = await contentsOf(database);
    await expect(openRepository(database)).rejects.toMatchObject({
      code: 'newerVersion',
    });
    expect(await contentsOf(database)).toEqual(before);
  });

  test('a file that is no database is reported and left as it is', async () => {
    const damaged = await strictDatabase(new Uint8Array(4096).fill(7));
    const batch = jest.spyOn(damaged, 'batch');
    await expect(openRepository(damaged)).rejects.toMatchObject({
      code: 'cannotOpen',
    });
    expect(batch).not.toHaveBeenCalled();
  });

  test('a first migration that fails at any statement leaves nothing', async () => {
    for (let nth = 0; nth <= MIGRATIONS[0].length; nth++) {
      await expect(
        openRepository(failingAt(database, nth)),
      ).rejects.toMatchObject({ code: 'cannotOpen' });
      expect(await contentsOf(database)).toEqual({});
    }
    await expect(openRepository(database)).resolves.toBeDefined();
  });
});

describe('an open repository', () => {
  let repository;
  beforeEach(async () => {
    repository = await openRepository(database);
  });

  test('keeps every setting, and marks their profile as active', async () => {
    const settings = {
      ...firstSettings('de', 'cello'),
      referenceHz: 442.5,
      choices: { scale: { key: 'Bb' } },
    };
    await repository.saveSettings(firstSettings('en'));
    await repository.saveSettings(settings);
    expect(await repository.loadSettings()).toEqual(settings);
    expect(
      await database.query(
        'SELECT id, strings FROM instrument_profile WHERE is_active',
      ),
    ).toEqual([{ id: 'cello', strings: '[36,43,50,57]' }]);
  });

  test('adds, renames and deletes a piece with its score', async () => {
    const chunks = Array.from({ length: 12 }, (_, index) => `é𝄞${index}`);
    await repository.addPiece(PIECE, chunks);
    await repository.renamePiece('17', "L'air");
    expect(await repository.listPieces()).toEqual([
      { ...PIECE, title: "L'air" },
    ]);
    expect(await repository.getPieceScore('17')).toEqual(chunks);
    await repository.deletePiece('17');
    expect(await repository.getPiece('17')).toBeNull();
    expect(await repository.getPieceScore('17')).toEqual([]);
  });

  test('deletes all practice data, but not the settings or PRO', async () => {
    await repository.saveSettings(firstSettings('en'));
    await repository.saveEntitlement(ENTITLEMENT);
    const before = await sortedContentsOf(database);
    await repository.addPiece(PIECE, ['score']);
    await storeHistory(repository, { sessions: 3, days: 2 });
    await repository.deletePracticeData();
    expect(await sortedContentsOf(database)).toEqual(before);
    expect(await repository.loadEntitlement()).toEqual(ENTITLEMENT);
  });
});
