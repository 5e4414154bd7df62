/**
 * The log odds that a logistic model gives.
 *
 * @param {Object<string, number>} weights A `bias`, and one for each cue.
 * @param {Object<string, number>} cues
 */
export function weigh(weights, cues) {
  let odds = weights.bias;
  for (const name in cues) {
    odds += weights[name] * cues[name];
  }
  return odds;
}
