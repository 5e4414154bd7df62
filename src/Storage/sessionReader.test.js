import {
  D_MAJOR,
  simulatedPlayer,
} from '../Model/Statistics/testing/simulatedPlayer.js';
import { openRepository } from './openRepository.js';
import { PAGE_SIZE } from './sessionReader.js';
import { exerciseOf, resultOf } from './testing/practiceHistory.js';
import { strictDatabase } from './testing/strictDatabase.js';

const START = Date.UTC(2027, 0, 6, 12);
const SCALE = exerciseOf('scale', 'violin', { key: 'D' });
const play = simulatedPlayer(1, { slips: 0.1 });

let database;
let repository;
beforeEach(async () => {
  database = await strictDatabase();
  repository = await openRepository(database);
});
afterEach(() => database.close());

async function store(minute, more, exercise = SCALE, targets = D_MAJOR) {
  const startedAt = START + minute * 60000;
  const result = resultOf(exercise, play(targets), startedAt, more);
  await repository.finishSession(result);
  return result;
}

test('a session of 500 notes comes back as it was stored', async () => {
  const targets = Array.from({ length: 500 }, (_, i) => D_MAJOR[i % 8]);
  const result = await store(0, {}, SCALE, targets);
  const stored = await repository.getSession(result.id);
  expect(stored).toMatchObject(result);
  expect(new Set(stored.notes.map(({ id }) => id)).size).toBe(500);
  expect(await repository.getSession('other')).toBeNull();
});

test('pages hold each session once, also when they began together', async () => {
  const count = 2 * PAGE_SIZE + 5;
  for (let index = 0; index < count; index++) {
    await store(Math.floor(index / 7), { id: `s${100 + index}` });
  }
  const filter = { profileId: 'violin' };
  const first = await repository.listSessions(filter);
  const second = await repository.listSessions(filter, first.at(-1));
  const third = await repository.listSessions(filter, second.at(-1));
  expect([...first, ...second, ...third].map(({ id }) => id)).toEqual(
    Array.from({ length: count }, (_, index) => `s${99 + count - index}`),
  );
});

test('the trend has the 5 completed sessions before, at any tempo', async () => {
  const faster = exerciseOf('scale', 'violin', { key: 'D', bpm: 100 });
  for (const minute of [0, 1, 2, 3, 4]) {
    await store(minute, { id: `m${minute}` });
  }
  await store(5, { id: 'faster' }, faster);
  await store(6, { state: 'aborted' });
  await store(7, {}, exerciseOf('scale', 'violin', { key: 'G' }));
  await store(8, {}, exerciseOf('scale', 'viola', { key: 'D' }));
  const now = await store(9);
  await store(10);
  const trend = await repository.trendBefore(now);
  expect(trend.map(({ id }) => id)).toEqual(['m1', 'm2', 'm3', 'm4', 'faster']);
});

test('advice reads the last 20 sessions of 30 days, newest first', async () => {
  await store(-40 * 24 * 60);
  expect(await repository.runsBefore(await store(0))).toEqual([]);

  const results = [];
  for (let minute = 1; minute <= 21; minute++) {
    results.unshift(await store(minute));
  }
  expect(await repository.runsBefore(results.shift())).toMatchObject(
    results.map(({ day, exercise, notes }) => ({
      day,
      exercise,
      notes: notes.map(({ spelling, centsOffset }) => ({
        spelling,
        centsOffset,
      })),
    })),
  );
});

test('advice leaves out a run of hundreds of notes', async () => {
  const short = await store(0);
  await store(1, {}, SCALE, Array(40).fill(D_MAJOR).flat());
  const runs = await repository.runsBefore(await store(2));
  expect(runs.map(({ id }) => id)).toEqual([short.id]);
});

test('keeps what advice needs to know of a session and its notes', async () => {
  const facts = { isDelayMeasured: false, stringCents: [null, -3, 0, null] };
  const more = {
    position: 0.5,
    slip: -1,
    isAdrift: true,
    contour: [-70, 0, 4],
  };
  const notes = play(D_MAJOR).map((note) => ({ ...note, ...more }));
  const { id } = await store(0, { ...facts, notes });
  expect(await repository.getSession(id)).toMatchObject({ ...facts, notes });
});

test('notes played after the place was lost make no note weak', async () => {
  const notes = play(D_MAJOR, { slips: 0 }).map((note) => ({
    ...note,
    isAdrift: note.index > 0,
  }));
  const { day } = await store(0, { notes });
  for (const fromDay of [null, day]) {
    expect(
      await repository.noteTotals({ profileId: 'violin', fromDay }),
    ).toMatchObject([{ spelling: 'D4', tries: 1 }]);
  }
});

test('a session in which nothing was heard makes no note or key weak', async () => {
  const { day } = await store(0, { notes: play(D_MAJOR, { slips: 1 }) });
  for (const fromDay of [null, day]) {
    const filter = { profileId: 'violin', fromDay };
    expect(await repository.noteTotals(filter)).toEqual([]);
    expect(await repository.keyTotals(filter)).toEqual([]);
    expect(await repository.listSessions(filter)).toHaveLength(1);
  }
});

test('a best score comes from completed runs of a whole part on the instrument', async () => {
  const piece = {
    type: 'piece',
    instrument: 'violin',
    params: { pieceId: '7' },
  };
  const clean = play(D_MAJOR, { spread: 0, slips: 0 });
  const half = play(D_MAJOR, {
    spread: 0,
    slips: 0,
    lean: ({ string }) => (string === 1 ? 30 : 0),
  });
  await store(0, { notes: half }, piece);
  await store(1, { notes: clean, state: 'aborted' }, piece);
  await store(2, { notes: clean }, { ...piece, instrument: 'viola' });
  await store(3);
  await store(
    4,
    { notes: clean },
    { ...piece, params: { pieceId: '7', isWhole: false } },
  );
  const silent = play(D_MAJOR).map((note) => ({ ...note, verdict: 'missed' }));
  await store(5, { notes: silent }, { ...piece, params: { pieceId: '8' } });
  expect(await repository.bestScores('violin')).toEqual({ 7: 50 });
});

test('a session on an import has the title that the piece has now', async () => {
  const params = { pieceId: 'mine', title: 'Old', pacing: 'timed' };
  const { id } = await store(
    0,
    {},
    { type: 'piece', instrument: 'violin', params },
  );
  const titleOf = async () =>
    (await repository.getSession(id)).exercise.params.title;
  expect(await titleOf()).toBe('Old');
  await database.batch([
    [
      `INSERT INTO piece (id, title, source, instrument_kinds, difficulty, music_xml, parts,
        is_ensemble, created_at) VALUES ('mine', 'New', 'imported', '[]', 1, '', '[]', 0, 0)`,
      [],
    ],
  ]);
  expect(await titleOf()).toBe('New');
});
