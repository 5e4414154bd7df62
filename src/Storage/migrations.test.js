import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exerciseIdentity } from '../Model/Exercises/exerciseIdentity.js';
import { unpackPiece } from '../Model/Pieces/packPiece.js';
import { openRepository } from './openRepository.js';
import { loadProgress } from './screenData.js';
import { naiveSession } from './testing/naiveStatistics.js';
import { strictDatabase } from './testing/strictDatabase.js';

// The file is never written again: it stands for what players have on their
// phones. Each release that changes the schema adds its own.
test('a database of release 1.0.0 opens whole', async () => {
  const file = readFileSync(join(__dirname, 'testing/releases/1.0.0.sqlite'));
  const repository = await openRepository(await strictDatabase(file));
  await repository.recoverSessions();

  expect(await repository.loadSettings()).toMatchObject({
    onboarded: true,
    instrument: 'violin',
    language: 'de',
    referenceHz: 442.5,
    audioDelays: { speaker: 83, wired: 83, other: 83 },
  });
  expect(await repository.loadEntitlement()).toMatchObject({ isPro: true });
  expect(await repository.listPieces()).toMatchObject([
    { id: 'air', title: 'Air für Geige' },
  ]);
  const chunks = await repository.getPieceScore('air');
  expect(await unpackPiece(chunks, async () => {})).toMatchObject({
    parts: [{ name: 'Violine' }],
  });
  expect(await repository.bestScores('violin')).toEqual({ air: 75 });
  expect(await repository.lastSession('cello')).toMatchObject({
    state: 'aborted',
    noteCount: 5,
  });

  const sessions = await repository.listSessions({ profileId: 'violin' });
  expect(sessions).toHaveLength(10);
  for (const { id } of sessions) {
    const result = await repository.getSession(id);
    expect(result).toMatchObject(naiveSession(result));
  }

  const scale = await repository.getSession('violin-myh896o0');
  expect(await repository.trendBefore(scale)).toMatchObject([
    { id: 'violin-myfstc00' },
  ]);
  const { exercise: drill } = await repository.getSession('myk366ao');
  expect(drill.type).toBe('drill');
  expect(exerciseIdentity(drill)).toBe('violin|random|waiting|drill|66');

  const everything = { profileId: 'violin', type: null, period: 'all' };
  const { tendencies } = await loadProgress(
    repository,
    everything,
    sessions[0].day,
  );
  expect(tendencies.reduce((sum, { tries }) => sum + tries, 0)).toBe(222);
});

test.each([
  [285, { bluetooth: 285, other: 285 }],
  [null, {}],
])("release 1.0.0's audio delay of %s becomes %j", async (ms, delays) => {
  const file = readFileSync(join(__dirname, 'testing/releases/1.0.0.sqlite'));
  const database = await strictDatabase(file);
  await database.batch([['UPDATE settings SET audio_delay_ms = ?', [ms]]]);
  const repository = await openRepository(database);
  expect((await repository.loadSettings()).audioDelays).toEqual(delays);
});
