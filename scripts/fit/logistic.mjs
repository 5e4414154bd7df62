import { sumOf } from '../../src/Model/numbers.js';
import { weigh } from '../../src/Model/Pitch/weigh.js';

const ROUNDS = 10;
// Pulls each weight towards 0, as much as this share of the examples would.
const RIDGE = 2e-4;

/** Solves linear equations, given as rows that end in their right-hand side. */
function solve(rows) {
  rows.forEach((pivot, i) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[i] / pivot[i];
      pivot.forEach((value, k) => (row[k] -= factor * value));
    }
  });
  return rows.map((row, i) => row.at(-1) / row[i]);
}

/**
 * A logistic regression, by Newton's method.
 *
 * @param {{cues: object, isTrue: boolean, share: number}[]} examples
 * @returns {object} The weights, as `weigh` takes them.
 */
export function fitLogistic(examples) {
  const names = ['bias', ...Object.keys(examples[0].cues)];
  const weights = Object.fromEntries(names.map((name) => [name, 0]));
  const ridge = RIDGE * sumOf(examples, ({ share }) => share);
  for (let round = 0; round < ROUNDS; round++) {
    const rows = names.map((name, i) => [
      ...names.map((_, k) => (i === k ? ridge : 0)),
      -ridge * weights[name],
    ]);
    for (const { cues, isTrue, share } of examples) {
      const chance = 1 / (1 + Math.exp(-weigh(weights, cues)));
      const values = [1, ...Object.values(cues)];
      rows.forEach((row, i) => {
        const slope = share * values[i] * chance * (1 - chance);
        for (let k = 0; k < values.length; k++) {
          row[k] += slope * values[k];
        }
        row[names.length] += share * values[i] * (isTrue - chance);
      });
    }
    solve(rows).forEach((step, i) => (weights[names[i]] += step));
  }
  return weights;
}
