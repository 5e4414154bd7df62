import fc from 'fast-check';

import { remedyFor } from '../../Model/Advice/remedyFor.js';
import { defaultExercise } from '../../Model/Exercises/defaultExercise.js';
import { kindOf } from '../../Model/Exercises/kinds.js';
import { planExercise } from '../../Model/Exercises/planExercise.js';
import { unpackPiece } from '../../Model/Pieces/packPiece.js';
import { pieceExercise } from '../../Model/Pieces/pieceExercise.js';
import { planPiece } from '../../Model/Pieces/planPiece.js';
import { faultsOf } from '../../Model/Pieces/testing/faultsOf.js';
import { todaysTuning } from '../../Model/Tuner/todaysTuning.js';
import i18next from '../../Translations';
import { describeAdvice } from '../../Translations/describeAdvice';
import { describeExercise } from '../../Translations/describeExercise';
import { formatsFor } from '../../Translations/formatsFor';
import { loadReview } from '../screenData.js';
import {
  backupOf,
  newPhone,
  NOW,
  restore,
  routineOf,
  screensOf,
  storeHousehold,
} from '../testing/household.js';

const t = i18next.getFixedT('en');
const format = formatsFor('en');
const ODD = [
  undefined,
  null,
  true,
  -1,
  0,
  0.5,
  7,
  99,
  1e300,
  '',
  'constructor',
  '../x',
  [],
  {},
];

/** Every path to a value, also into the JSON that a text holds. */
function pathsIn(value) {
  const inner =
    /^[[{]/.test(value) && typeof value === 'string'
      ? JSON.parse(value)
      : value;
  const keys = inner && typeof inner === 'object' ? Object.keys(inner) : [];
  // The items of a long list are all alike.
  const some =
    Array.isArray(inner) && keys.length > 6 ? keys.slice(1, 2) : keys;
  return [
    [],
    ...some.flatMap((key) => pathsIn(inner[key]).map((path) => [key, ...path])),
  ];
}

function replaced(value, [key, ...path], odd) {
  if (key === undefined) {
    return odd;
  }
  if (typeof value === 'string') {
    return JSON.stringify(replaced(JSON.parse(value), [key, ...path], odd));
  }
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaced(value[key], path, odd);
  return copy;
}

function expectWords(description) {
  expect(JSON.stringify(description)).not.toMatch(/undefined|NaN|\[object/);
}

async function showSession(repository, { id, startedAt }) {
  const { result, advice } = await loadReview(
    repository,
    await repository.getSession(id),
  );
  expectWords([
    describeExercise(result.exercise, t, 'en'),
    format.date(startedAt),
  ]);
  if (advice) {
    expectWords(describeAdvice(advice, t, format));
    remedyFor(advice);
  }
  if (!kindOf(result.exercise).isPiece) {
    planExercise(result.exercise);
  }
}

/** Does with the stored data what the screens do. */
async function showEverything(repository) {
  await screensOf(repository);
  for (const profile of await repository.listProfiles()) {
    const { profileId, instrument, level, choices } = profile;
    todaysTuning(profile, NOW);
    await routineOf(repository, profile);
    planExercise(
      defaultExercise(
        'scale',
        profile,
        choices[`scale.${instrument}.${level}`],
      ),
    );
    for (const params of choices.routine?.homework ?? []) {
      planExercise({ type: 'scale', instrument, params });
    }
    for (const session of await repository.listSessions({ profileId })) {
      await showSession(repository, session);
    }
  }
  for (const entry of await repository.listPieces()) {
    const chunks = await repository.getPieceScore(entry.id);
    const piece = {
      ...(await unpackPiece(chunks, () => {})),
      id: entry.id,
      title: entry.title,
    };
    const exercise = pieceExercise(piece, 'orchestra', 'violin');
    if (exercise) {
      expect(faultsOf(planPiece(piece, exercise, 'beginner'))).toEqual([]);
    }
  }
}

test('whatever value of a backup is changed, what is restored can be shown and played', async () => {
  const old = await newPhone();
  await storeHousehold(old.repository, 1);
  const [header, ...records] = (await backupOf(old.repository))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const end = { ...records.pop(), records: 1 };
  const places = records.flatMap((record) =>
    pathsIn(record).map((path) => [record, path]),
  );
  const empty = (await newPhone()).database.toBytes();

  async function survives([record, path], odd) {
    const { database, repository } = await newPhone(empty.slice());
    const lines = [header, replaced(record, path, odd), end];
    await restore(
      repository,
      lines.map((line) => JSON.stringify(line)).join('\n'),
    );
    await showEverything(repository);
    await database.close();
  }
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...places)),
      fc.noBias(fc.constantFrom(...ODD)),
      survives,
    ),
    { seed: 1, numRuns: 400 },
  );
});
