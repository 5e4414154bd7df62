import { firstSettings } from '../../Model/Settings/settings';
import {
  D_MAJOR,
  simulatedPlayer,
} from '../../Model/Statistics/testing/simulatedPlayer';
import { withHeldString } from '../../Model/Tuner/todaysTuning';
import { openRepository } from '../../Storage/openRepository';
import {
  naiveRecord,
  naiveSession,
} from '../../Storage/testing/naiveStatistics';
import { exerciseOf } from '../../Storage/testing/practiceHistory';
import {
  failingAt,
  strictDatabase,
} from '../../Storage/testing/strictDatabase';
import { createSessionRecorder } from './createSessionRecorder';

const exercise = exerciseOf('scale', 'violin', { key: 'D' });
const KEPT = {
  profileId: 'violin',
  level: 'beginner',
  referenceHz: 442,
  toleranceCents: 12,
};
const settings = { ...firstSettings('en'), ...KEPT };
const NOTES = simulatedPlayer(3, { slips: 0.1 })(D_MAJOR);
const EVERYTHING = { profileId: 'violin' };

let clock;
beforeEach(() => {
  clock = Date.UTC(2027, 0, 6, 12);
});

function recorderOn(repository, queryClient = { invalidateQueries() {} }) {
  const now = () => clock;
  return createSessionRecorder({
    repository,
    queryClient,
    exercise,
    settings,
    now,
  });
}

async function wait(seconds) {
  clock += 1000 * seconds;
  await jest.advanceTimersByTimeAsync(0);
}

async function playOn(recorder, notes) {
  recorder.start();
  for (const note of notes) {
    await wait(1);
    recorder.addNote(note);
  }
  await wait(0);
}

async function newRepository() {
  return openRepository(await strictDatabase());
}

/** Opens the database as a launch does, and checks that its figures add up. */
async function relaunch(database) {
  const repository = await openRepository(database);
  await repository.recoverSessions();
  const listed = await repository.listSessions(EVERYTHING);
  const results = await Promise.all(
    listed.map(({ id }) => repository.getSession(id)),
  );
  for (const result of results) {
    expect(result).toMatchObject(naiveSession(result));
  }
  const totals = await repository.noteTotals(EVERYTHING);
  for (const { midi, tries, inTune } of totals) {
    expect(
      naiveRecord(results, (note) => note.targetMidi === midi),
    ).toMatchObject({ tries, inTune });
  }
  const { tries } = naiveRecord(results);
  expect(totals.reduce((sum, total) => sum + total.tries, 0)).toBe(tries);
  expect(
    await database.query(`SELECT (SELECT COUNT(*) FROM session) AS sessions,
      (SELECT COUNT(*) FROM note_result) AS notes`),
  ).toEqual([{ sessions: results.length, notes: tries }]);
  return results;
}

test('a finished session is stored, without its paused time', async () => {
  const repository = await newRepository();
  const queryClient = { invalidateQueries: jest.fn() };
  const recorder = recorderOn(repository, queryClient);
  await playOn(recorder, NOTES.slice(0, 3));
  recorder.pause();
  await wait(600);
  await playOn(recorder, NOTES.slice(3));
  const { sessionId } = await recorder.finish('completed');

  expect(await recorder.finish('aborted')).toMatchObject({ sessionId });
  expect(await repository.getSession(sessionId)).toMatchObject({
    ...KEPT,
    exercise,
    state: 'completed',
    durationSec: 8,
    notes: NOTES,
  });
  expect(queryClient.invalidateQueries).toHaveBeenCalledTimes(1);
});

test.each([
  [3, 0],
  [4, 1],
])(
  'stopping or dying after %i notes keeps %i sessions',
  async (notes, kept) => {
    for (const stops of [true, false]) {
      const database = await strictDatabase();
      const recorder = recorderOn(await openRepository(database));
      await playOn(recorder, NOTES.slice(0, notes));
      if (stops) {
        const { sessionId, result } = await recorder.finish('aborted');
        expect(sessionId !== null).toBe(kept === 1);
        expect(result.notes).toHaveLength(notes);
      }
      expect(await relaunch(database)).toMatchObject(
        Array(kept).fill({ state: 'aborted', durationSec: notes }),
      );
    }
  },
);

test('a note that is judged again replaces the first verdict', async () => {
  const repository = await newRepository();
  const recorder = recorderOn(repository);
  await playOn(recorder, [{ ...NOTES[0], verdict: 'late' }, ...NOTES]);
  expect((await recorder.finish('completed')).result.notes).toEqual(NOTES);
});

/** Calls `check` with a database that fails at each statement in turn. */
async function atEachWrite(options, check) {
  const empty = await strictDatabase();
  await openRepository(empty);
  let failing;
  let nth = 0;
  do {
    const database = await strictDatabase(empty.toBytes());
    failing = failingAt(database, nth++, options);
    await check(await openRepository(failing), database);
    await database.close();
  } while (failing.hasFailed());
  return nth;
}

test('being killed at any write loses no finished session', async () => {
  const writes = await atEachWrite({}, async (repository, database) => {
    const promised = new Set();
    for (let count = 0; count < 2; count++) {
      const recorder = recorderOn(repository);
      await playOn(recorder, NOTES.slice(0, 5));
      promised.add((await recorder.finish('completed')).sessionId);
    }
    await playOn(recorderOn(repository), NOTES.slice(0, 4));
    const [first] = promised;
    await repository.deleteSession(first).then(
      () => promised.delete(first),
      () => {},
    );
    await repository.recoverSessions().catch(() => {});
    promised.delete(null);

    const completed = (await relaunch(database)).filter(
      ({ state }) => state === 'completed',
    );
    expect(new Set(completed.map(({ id }) => id))).toEqual(promised);
    completed.forEach(({ notes }) =>
      expect(notes).toMatchObject(NOTES.slice(0, 5)),
    );
  });
  expect(writes).toBeGreaterThan(50);
});

test('any one failed write is made good by the next, or by a retry', async () => {
  await atEachWrite({ recovers: true }, async (repository, database) => {
    const recorder = recorderOn(repository);
    await playOn(recorder, NOTES);
    const { sessionId, result } = await recorder.finish('completed');
    if (sessionId === null) {
      await repository.finishSession(result);
    }
    expect(await relaunch(database)).toMatchObject([
      { state: 'completed', notes: NOTES },
    ]);
  });
});

test('keeps today’s tuning, and whether the delay was measured', async () => {
  const database = await strictDatabase();
  const repository = await openRepository(database);
  const choices = withHeldString(settings, { string: 2, cents: -3 }, clock);
  const recorder = createSessionRecorder({
    repository,
    queryClient: { invalidateQueries() {} },
    exercise,
    settings: { ...settings, choices },
    now: () => clock,
  });
  NOTES.forEach(recorder.addNote);
  const { sessionId } = await recorder.finish('completed', {
    isDelayMeasured: false,
  });
  expect(await repository.getSession(sessionId)).toMatchObject({
    stringCents: [null, null, -3, null],
    isDelayMeasured: false,
  });
  await database.close();
});
