import { leastShiftEffort, moveEffort } from './effort.js';

/**
 * One way to play one note of a line. It remembers its moves to other notes,
 * by their `id`, since a piece makes the same moves over and over.
 *
 * @typedef {object} Option
 * @property {import('./placements.js').Placement} placement
 * @property {number} base Its hand's.
 * @property {number} effort Of the note by itself.
 * @property {number} leastShift No shift from here costs less.
 * @property {Move[][]} stays
 * @property {Move[][]} shifts
 * @property {?object[]} ways The search's latest ways that end here: one with
 *   the hand settled, and one where it has just arrived.
 *
 * @typedef {{option: Option, effort: number}} Move
 */

export function byEffort(a, b) {
  return a.effort - b.effort;
}

/**
 * A distinct note of a line: its `options` cheapest first, and those of them
 * that are `stopped`, since the hand moves during an open string, not before it.
 */
export function noteOf(id, placements, { weights, effortOf }) {
  // A shift costs the same whatever shape the hand had.
  const shiftsFrom = {};
  const options = placements
    .map((placement) => {
      const { hand, string, finger } = placement;
      return {
        placement,
        base: hand.base,
        effort: effortOf(placement),
        leastShift: leastShiftEffort(weights, placement),
        stays: [],
        shifts: (shiftsFrom[`${hand.base} ${string} ${finger}`] ??= []),
        ways: [null, null],
      };
    })
    .sort(byEffort);
  const stopped = options.filter(({ placement }) => placement.finger > 0);
  return { id, options, stopped };
}

/** The moves to a note that keep the hand where it is, cheapest first. */
export function staysTo({ options }, { placement, base }, { weights }) {
  const moves = [];
  for (let index = 0; index < options.length; index++) {
    const option = options[index];
    if (option.base === base) {
      const move = moveEffort(weights, placement, option.placement);
      moves.push({ option, effort: option.effort + move });
    }
  }
  return moves.sort(byEffort);
}

/** The shifts to a note within `margin` of the cheapest, cheapest first. */
export function shiftsTo({ stopped }, from, { weights, margin }) {
  const { placement, base, leastShift } = from;
  const moves = [];
  let limit = Infinity;
  for (let index = 0; index < stopped.length; index++) {
    const option = stopped[index];
    if (option.effort + leastShift > limit) {
      break;
    }
    if (option.base !== base) {
      const effort =
        option.effort + moveEffort(weights, placement, option.placement);
      if (effort <= limit) {
        moves.push({ option, effort });
        limit = effort + margin < limit ? effort + margin : limit;
      }
    }
  }
  return moves.sort(byEffort);
}
