import { defaultExercise } from '../../Model/Exercises/defaultExercise.js';
import { INSTRUMENTS } from '../../Model/Instruments/instruments.js';
import { createPacer } from '../../Model/MusicXml/createPacer.js';
import { BUNDLED_PIECES } from '../../Model/Pieces/catalogue.generated.js';
import { packPiece } from '../../Model/Pieces/packPiece.js';
import { readBundledPiece } from '../../Model/Pieces/readBundledPiece.js';
import { firstProfile, firstSettings } from '../../Model/Settings/settings.js';
import { newPhone, storeHousehold } from '../testing/household.js';
import { contentsOf } from '../testing/strictDatabase.js';
import { FIELDS } from './paramRules.js';
import { NOT_KEPT, RECORDS } from './records.js';
import { isScore } from './scoreRules.js';
import { SETTINGS } from './settingRules.js';

const KEPT = Object.entries(RECORDS).flatMap(
  ([table, { columns, children }]) => [
    ...Object.keys(columns).map((column) => `${table}.${column}`),
    ...[children.parent, ...Object.keys(children.columns)].map(
      (column) => `${children.table}.${column}`,
    ),
  ],
);

let contents;
beforeAll(async () => {
  const { database, repository } = await newPhone();
  await storeHousehold(repository, 1);
  contents = await contentsOf(database);
});

test('each stored column is in a backup, or has a reason not to be', () => {
  const stored = Object.entries(contents)
    .filter(([table]) => !NOT_KEPT[table])
    .flatMap(([table, [row = { 'any column': null }]]) =>
      Object.keys(row).map((column) => `${table}.${column}`),
    );
  expect(stored.filter((name) => !NOT_KEPT[name]).sort()).toEqual(KEPT.sort());
});

test('the household that the other tests use fills each of those columns', () => {
  const empty = KEPT.map((name) => name.split('.')).filter(([table, column]) =>
    contents[table].every((row) => row[column] === null),
  );
  expect(empty).toEqual([]);
});

test('each setting of a profile has a rule', () => {
  expect(Object.keys(SETTINGS).sort()).toEqual(
    Object.keys(firstProfile()).sort(),
  );
});

test('each param of an exercise has a rule', () => {
  const exercises = Object.keys(INSTRUMENTS).flatMap((instrument) =>
    ['scale', 'random'].map((type) =>
      defaultExercise(type, firstSettings('en', instrument)),
    ),
  );
  const names = [
    ...exercises.map(({ params }) => params),
    ...contents.session.map(({ params }) => JSON.parse(params)),
  ].flatMap(Object.keys);
  expect([...new Set(names)].filter((name) => !FIELDS[name])).toEqual([]);
});

test('what the MusicXML reader gives passes as a score', async () => {
  const pace = createPacer();
  for (const { id } of BUNDLED_PIECES) {
    const { parts } = readBundledPiece(id);
    const imported = parts.map((part) => ({ ...part, plays: undefined }));
    const chunks = await packPiece({ parts: imported }, pace);
    expect([id, await isScore(chunks, pace)]).toEqual([id, true]);
  }
});
