// A property test, run as a script because a process has one time zone and
// Jest can't change it. Fails by throwing.
import assert from 'node:assert/strict';
import fc from 'fast-check';

import { localDay, noonOf } from '../../Model/Statistics/days.js';
import {
  D_MAJOR,
  simulatedPlayer,
  targetsOf,
} from '../../Model/Statistics/testing/simulatedPlayer.js';
import { weakest, weakestNotes } from '../../Model/Statistics/weakSpots.js';
import { openRepository } from '../openRepository.js';
import { loadProgress } from '../screenData.js';
import {
  naiveDay,
  naiveDaysInARow,
  naiveFigures,
  naiveRecord,
  naiveSession,
  naiveTotal,
} from './naiveStatistics.js';
import { exerciseOf, resultOf } from './practiceHistory.js';
import { strictDatabase } from './strictDatabase.js';

const INSTRUMENTS = ['violin', 'cello'];
const DAYS = { week: 7, month: 30, all: Infinity };
const TARGETS = [
  ...D_MAJOR,
  ...targetsOf('Gb4/1/3 A4/1/4 F#4/1/2'),
  { midi: 69, spelling: 'A4', string: null, finger: null },
];
const EXERCISES = INSTRUMENTS.flatMap((instrument) => [
  exerciseOf('scale', instrument, { key: 'D' }),
  exerciseOf('scale', instrument, { key: 'D', mode: 'chromatic' }),
  exerciseOf('random', instrument, { key: 'D', seed: 1 }),
  exerciseOf('random', instrument, { key: 'G', seed: 1 }),
  { type: 'piece', instrument, params: { pieceId: 'air', pacing: 'timed' } },
]);

// A few days after the clocks change in Europe, Chile and on Lord Howe Island.
const todays = fc.constantFrom([2027, 2, 30], [2027, 3, 6], [2027, 10, 2]);
const sessions = fc.record({
  exercise: fc.constantFrom(...EXERCISES),
  daysAgo: fc.oneof(fc.nat(4), fc.nat(15), fc.nat(130)),
  minute: fc.oneof(fc.constantFrom(0, 1, 59, 150, 1380, 1439), fc.nat(1439)),
  noteCount: fc.integer({ min: 1, max: TARGETS.length }),
  state: fc.constantFrom('completed', 'completed', 'aborted'),
  lateMs: fc.constantFrom(null, 0, 200),
  slips: fc.constantFrom(0, 0.2, 1),
  fate: fc.constantFrom('kept', 'kept', 'savedTwice', 'deleted', 'running'),
});

function assertClose(actual, expected) {
  for (const [name, value] of Object.entries(expected)) {
    const isClose =
      value === null
        ? actual[name] === null
        : actual[name] !== null && Math.abs(actual[name] - value) < 1e-6;
    assert.ok(isClose, `${name} is ${actual[name]}, not ${value}`);
  }
}

/** Stores the sessions, and returns the results that should count. */
async function live(repository, [year, month, date], planned) {
  const stored = [];
  for (const [index, plan] of planned.entries()) {
    const { exercise, daysAgo, minute, noteCount, state, fate } = plan;
    const { lateMs, slips } = plan;
    const play = simulatedPlayer(index, { spread: 20, lateMs, slips });
    const result = resultOf(
      exercise,
      play(TARGETS.slice(0, noteCount)),
      new Date(year, month, date - daysAgo, 0, minute).getTime(),
      { id: `s${100 + index}`, state },
    );
    await repository.saveUnfinishedSession(
      { ...result, state: 'running' },
      result.notes,
    );
    const saves = { running: 0, savedTwice: 2 }[fate] ?? 1;
    for (let save = 0; save < saves; save++) {
      await repository.finishSession(result);
    }
    stored.push({ ...result, fate });
  }
  for (const { id } of stored.filter(({ fate }) => fate === 'deleted')) {
    await repository.deleteSession(id);
  }
  return stored
    .filter(({ fate }) => fate === 'kept' || fate === 'savedTwice')
    .filter(({ state, notes }) => state === 'completed' || notes.length >= 4);
}

function between(results, from, to) {
  return results.filter(({ naive }) => naive >= from && naive <= to);
}

function checkWeakest(shown, names, recordOf, nameOf) {
  const all = [...new Set(names)].map(recordOf);
  const ranks = (list) => list.map((r) => `${r.inTune}/${r.tries}`);
  assert.deepEqual(ranks(shown), ranks(weakest(all)));
  shown.forEach((spot) => {
    const { tries, inTune } = recordOf(nameOf(spot));
    assertClose(spot, { tries, inTune });
  });
}

function checkSpots(shown, all) {
  const results = all.filter((r) => r.notes.some((n) => n.detectedHz));
  const notes = results.flatMap((result) => result.notes);
  const places = notes.filter(({ string }) => string !== null);
  assert.equal(
    shown.tendencies.length,
    new Set(places.map((n) => `${n.string} ${n.targetMidi}`)).size,
  );
  for (const spot of shown.tendencies) {
    const isHere = (n) =>
      n.string === spot.string && n.targetMidi === spot.midi;
    assertClose(spot, naiveRecord(results, isHere));
  }
  const totals = [...new Set(notes.map((note) => note.targetMidi))].map(
    (midi) => naiveTotal(notes.filter((note) => note.targetMidi === midi)),
  );
  const ranks = (list) => list.map((note) => `${note.inTune}/${note.tries}`);
  assert.deepEqual(ranks(shown.weakNotes), ranks(weakestNotes(totals, shown)));
  for (const { midi, weakness } of shown.weakNotes) {
    const own = totals.filter((total) => total.midi === midi);
    const [{ weakness: expected }] = weakestNotes(own, shown);
    assert.deepEqual(
      [weakness.kind, weakness.count],
      [expected.kind, expected.count],
    );
  }
  const inMajor = results.filter((r) => r.exercise.params.mode === 'major');
  checkWeakest(
    shown.weakKeys,
    inMajor.map((r) => r.exercise.params.key),
    (key) => naiveRecord(inMajor.filter((r) => r.exercise.params.key === key)),
    (spot) => spot.key.split(' ')[0],
  );
}

async function checkProgress(repository, kept, choice, today) {
  const { profileId, type, period } = choice;
  const played = kept.filter((r) => r.profileId === profileId);
  const ofType = played.filter((r) => !type || r.exercise.type === type);
  const from = today - DAYS[period] + 1;
  const inside = between(ofType, from, today);
  const before =
    period === 'all' ? [] : between(ofType, from - DAYS[period], from - 1);
  const shown = await loadProgress(repository, choice, today);

  assert.equal(shown.hasSessions, played.length > 0);
  assert.equal(shown.daysInARow, naiveDaysInARow(played, today));
  assertClose(shown.figures, naiveFigures(inside));
  assert.equal(shown.before === null, before.length === 0);
  assertClose(shown.before ?? naiveFigures([]), naiveFigures(before));

  assert.equal(shown.points.at(-1).to, today);
  assert.deepEqual(between(inside, -Infinity, shown.points[0].from - 1), []);
  shown.points.forEach((point, index) => {
    assert.equal(
      point.from,
      (shown.points[index - 1]?.to ?? point.from - 1) + 1,
    );
    assert.equal(naiveDay(noonOf(point.to)), point.to);
    assertClose(point, naiveFigures(between(inside, point.from, point.to)));
  });
  checkSpots(shown, inside);

  const fromDay = period === 'all' ? null : from;
  const listed = await repository.listSessions({ profileId, type, fromDay });
  const newestFirst = [...inside]
    .reverse()
    .sort((a, b) => b.startedAt - a.startedAt);
  assert.deepEqual(
    listed.map(({ id }) => id),
    newestFirst.map(({ id }) => id),
  );
  listed.forEach((row, i) => assertClose(row, naiveSession(newestFirst[i])));
}

async function agreesWithNaive(date, planned) {
  const database = await strictDatabase();
  const repository = await openRepository(database);
  const kept = (await live(repository, date, planned)).map((result) => ({
    ...result,
    naive: naiveDay(result.startedAt),
  }));
  const today = localDay(new Date(...date, 23, 59).getTime());
  for (const profileId of INSTRUMENTS) {
    for (const type of [null, 'scale', 'piece']) {
      for (const period of Object.keys(DAYS)) {
        const choice = { profileId, type, period };
        await checkProgress(repository, kept, choice, today);
      }
    }
  }
  await database.close();
}

await fc.assert(
  fc.asyncProperty(
    todays,
    fc.array(sessions, { maxLength: 30, size: 'max' }),
    agreesWithNaive,
  ),
  // Shrinking a failure would take many minutes.
  { seed: 4, numRuns: 15, endOnFailure: true },
);
