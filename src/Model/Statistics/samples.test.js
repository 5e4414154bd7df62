import { chanceOfT } from './samples.js';

test.each([
  [12.706, 1, 0.05],
  [4.303, 2, 0.05],
  [2.571, 5, 0.05],
  [3.106, 11, 0.01],
  [-3.646, 30, 0.001],
  [1.972, 5000, 0.05],
  [0, 4, 1],
  [9, 0, 1],
])('t = %f with %i degrees of freedom has a chance of %f', (t, freedom, p) => {
  expect(chanceOfT(t, freedom) / p).toBeCloseTo(1, 2);
});
