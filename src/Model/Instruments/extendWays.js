// This runs for every note of a piece on an interpreter, so it loops by index,
// sorts by insertion, and allocates only the ways that it keeps.
import { shiftsTo, staysTo } from './moves.js';

/**
 * A fingering of a line up to its note `index`, which is played as `option`.
 *
 * @typedef {{option: import('./moves.js').Option, effort: number,
 *   before: ?Way, index: number, isFresh: boolean}} Way It is fresh while
 *   only one note has followed a shift, where that matters.
 */

/** Adds to `kept` what is hopeful of `moves`, and returns the new limit. */
function keep(kept, limitSoFar, before, moves, index, search) {
  const { margin, width } = search;
  const { loneNote, loneFirstNote } = search.weights;
  const isShift =
    moves.length > 0 && moves[0].option.base !== before.option.base;
  const lone = before.before === null ? loneFirstNote : loneNote;
  const soFar = before.effort + (isShift && before.isFresh ? lone : 0);
  // In a scale, an open string doesn't keep a lone note company.
  const staysFresh = search.isStepwise && before.isFresh;
  let limit = limitSoFar;
  for (let move = 0; move < moves.length; move++) {
    const effort = soFar + moves[move].effort;
    if (effort >= limit) {
      break;
    }
    const { option } = moves[move];
    const isFresh = isShift
      ? loneNote > 0
      : staysFresh && option.placement.finger === 0;
    const slot = isFresh ? 1 : 0;
    const rival = option.ways[slot];
    const hasRival = rival !== null && rival.index === index;
    if (hasRival && rival.effort <= effort) {
      continue;
    }
    // The new way takes its rival's place, or else the last, and moves up.
    let place = hasRival ? kept.indexOf(rival) : -1;
    if (place < 0) {
      place = kept.length < width ? kept.length : width - 1;
    }
    for (; place > 0 && kept[place - 1].effort > effort; place--) {
      kept[place] = kept[place - 1];
    }
    kept[place] = option.ways[slot] = {
      option,
      effort,
      before,
      index,
      isFresh,
    };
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
 * @param {{weights: object, margin: number, width: number,
 *   isStepwise: boolean}} search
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
