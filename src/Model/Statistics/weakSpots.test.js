import { sampleOf } from './samples.js';
import { tendencyMap, weakest } from './weakSpots.js';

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
