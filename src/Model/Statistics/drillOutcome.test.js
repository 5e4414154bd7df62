import { digestOf } from './digestOf.js';
import { drillOutcome } from './drillOutcome.js';
import { simulatedPlayer, targetsOf } from './testing/simulatedPlayer.js';

const exercise = {
  type: 'drill',
  params: { notes: ['E4', 'F#4'], focus: [66] },
};

function tries(count, cents, seed) {
  const targets = Array(count).fill(targetsOf('F#4/1/2')[0]);
  return simulatedPlayer(seed, { spread: 5, lean: () => cents })(targets);
}

test.each([
  ['better', 12, -20, 0],
  ['same', 12, -20, -20],
  ['worse', 12, -8, -30],
  ['tooFew', 2, -20, 0],
])('a drill is %s after %i tries at %i cents, now %i', (change, n, was, is) => {
  const result = { exercise, notes: tries(6, is, 1) };
  expect(drillOutcome(result, [digestOf(tries(n, was, 2))])).toMatchObject({
    change,
    focus: ['F#4'],
  });
});

test('an unchanged player is seldom told of an improvement', () => {
  const praised = Array.from({ length: 400 }, (_, seed) =>
    drillOutcome({ exercise, notes: tries(6, -15, seed) }, [
      digestOf(tries(12, -15, 1000 + seed)),
    ]),
  ).filter(({ change }) => change === 'better');
  expect(praised.length / 400).toBeLessThan(0.08);
});

test('another exercise has no outcome', () => {
  expect(drillOutcome({ exercise: { params: {} }, notes: [] }, [])).toBeNull();
});
