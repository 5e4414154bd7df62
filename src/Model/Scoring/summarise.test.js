import { summarise } from './summarise.js';

function note(verdict, centsOffset = null, onsetErrorMs = null) {
  return { verdict, centsOffset, onsetErrorMs };
}

test('accuracy is over all notes; cents and rhythm over those played', () => {
  expect(
    summarise([
      note('inTune', 2, 150),
      note('sharp', 20, -151),
      note('flat', -14, 0),
      note('late', 0, 200),
      note('missed'),
    ]),
  ).toEqual({
    noteCount: 5,
    accuracyPct: 20,
    meanAbsCents: 9,
    rhythmPct: 50,
    counts: { inTune: 1, sharp: 1, flat: 1, missed: 1, late: 1 },
  });
});

test.each([[[]], [[note('missed')]]])('has no means for %j', (notes) => {
  expect(summarise(notes)).toMatchObject({
    accuracyPct: 0,
    meanAbsCents: null,
    rhythmPct: null,
  });
});

test('has no rhythm when the music waited for the player', () => {
  expect(summarise([note('inTune', 3)]).rhythmPct).toBeNull();
});
