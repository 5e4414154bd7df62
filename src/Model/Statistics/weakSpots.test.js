import { sumOf } from '../numbers.js';
import { tendencyMap, weakest, weakestNotes } from './weakSpots.js';

function sampleOf(values) {
  const squares = sumOf(values, (value) => value * value);
  return { count: values.length, sum: sumOf(values), squares };
}

test('many poor tries rank above a few worse ones', () => {
  const ranked = weakest([
    { name: 'unlucky', inTune: 1, tries: 4 },
    { name: 'once', inTune: 0, tries: 1 },
    { name: 'strong', inTune: 95, tries: 100 },
    { name: 'habit', inTune: 20, tries: 50 },
  ]);
  expect(ranked.map(({ name }) => name)).toEqual(['habit', 'unlucky']);
});

test.each([
  [[-14, -10, -12, -9], 'flat'],
  [[14, 10, 12, 9], 'sharp'],
  [[3, -2, 1, 0], 'centred'],
  [[-30, -30], 'unsure'],
  [[-40, 20, -15, 5], 'unsure'],
  [[], 'unsure'],
])('a place with the leans %j is %s', (leans, tendency) => {
  const total = { midi: 66, string: 1, tries: 4, inTune: 0 };
  expect(tendencyMap([{ ...total, lean: sampleOf(leans) }])).toMatchObject([
    { tendency },
  ]);
});

const VIOLIN = { instrument: 'violin' };

function totalOf(leans, counts, spelling = 'F#4') {
  const place = { midi: 66, spelling, string: 1 };
  return {
    ...place,
    tries: 6,
    inTune: 0,
    late: 0,
    missed: 0,
    lean: sampleOf(leans),
    ...counts,
  };
}

test.each([
  [{ kind: 'flat', cents: -20 }, [-20, -22, -18, -20, -19, -21], {}, 'flat'],
  [{ kind: 'unsteady', cents: 20 }, [-20, 20, -20, 20, -20, 20], {}, 'weak'],
  [
    { kind: 'late', count: 5 },
    [1, 0, -1, 0, 1, 0],
    { late: 5, inTune: 1 },
    'weak',
  ],
  [{ kind: 'missed', count: 3 }, [1, 0, -1], { missed: 3, inTune: 3 }, 'weak'],
  [{ kind: 'wrong', count: 3 }, [1, 0, -1], { inTune: 3 }, 'weak'],
  [{ kind: 'wrong', count: 6 }, [], {}, 'weak'],
])(
  'a weak note is %j, and the map never ticks it',
  (weakness, leans, counts, tendency) => {
    const totals = [totalOf(leans, counts)];
    const weak = weakestNotes(totals, VIOLIN);
    expect(weak).toMatchObject([{ weakness }]);
    expect(tendencyMap(totals, weak)).toMatchObject([{ tendency }]);
  },
);

test('the map marks a note that is always wrong, even if the list is full', () => {
  expect(tendencyMap([totalOf([])], [])).toMatchObject([{ tendency: 'weak' }]);
});

test('two near misses among many true notes are not unsteady', () => {
  const leans = [9, 9, ...Array(13).fill(0)];
  expect(
    weakestNotes([totalOf(leans, { tries: 15, inTune: 13 })], VIOLIN),
  ).toEqual([]);
});

test('a Pythagorean leading note is weak only on frets', () => {
  const totals = [totalOf([11, 12, 11, 12, 11, 12], {}, 'D#5')];
  expect(weakestNotes(totals, VIOLIN)).toEqual([]);
  expect(weakestNotes(totals, { instrument: 'guitar' })).toHaveLength(1);
});
