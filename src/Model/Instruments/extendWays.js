// This runs for every note of a piece on an interpreter, so it loops by index,
// sorts by insertion, and allocates only the ways that it keeps.
import { shiftsTo, staysTo } from './moves.js';

/**
 * A fingering of a line up to its note `index`, which is played as `option`.
 *
 * @typedef {{option: import('./moves.js').Option, effort: number,
 *   before: ?Way, index: number}} Way
 */

/** Adds to `kept` what is hopeful of `moves`, and returns the new limit. */
function keep(kept, limitSoFar, before, moves, index, { margin, width }) {
  let limit = limitSoFar;
  for (let move = 0; move < moves.length; move++) {
    const effort = before.effort + moves[move].effort;
    if (effort >= limit) {
      break;
    }
    const { option } = moves[move];
    const hasRival = option.way !== null && option.way.index === index;
    if (hasRival && option.way.effort <= effort) {
      continue;
    }
    // The new way takes its rival's place, or else the last, and moves up.
    let place = hasRival ? kept.indexOf(option.way) : -1;
    if (place < 0) {
      place = kept.length < width ? kept.length : width - 1;
    }
    for (; place > 0 && kept[place - 1].effort > effort; place--) {
      kept[place] = kept[place - 1];
    }
    kept[place] = option.way = { option, effort, before, index };
    limit = kept[0].effort + margin;
    if (kept.length === width && kept[width - 1].effort < limit) {
      limit = kept[width - 1].effort;
    }
  }
  return limit;
}

/**
 * One step of a beam search: the `width` cheapest ways on to the next note
 * that are within `margin` of the best, cheapest first.
 *
 * @param {Way[]} ways Cheapest first.
 * @param {{instrument: string, margin: number, width: number}} search
 */
export function extendWays(ways, note, index, search) {
  const { id, stopped } = note;
  const kept = [];
  let limit = Infinity;
  // Staying comes first, as it usually rules out most shifts unseen.
  for (let rank = 0; rank < ways.length && ways[rank].effort < limit; rank++) {
    const { option } = ways[rank];
    const moves = (option.stays[id] ??= staysTo(note, option, search));
    limit = keep(kept, limit, ways[rank], moves, index, search);
  }
  const cheapest = stopped[0]?.effort ?? Infinity;
  for (let rank = 0; rank < ways.length; rank++) {
    const { option, effort } = ways[rank];
    if (effort + option.leastShift + cheapest < limit) {
      const moves = (option.shifts[id] ??= shiftsTo(note, option, search));
      limit = keep(kept, limit, ways[rank], moves, index, search);
    }
  }
  while (kept[kept.length - 1]?.effort > limit) {
    kept.pop();
  }
  return kept;
}
