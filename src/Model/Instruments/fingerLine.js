import { moveEffort, noteEffort } from './effort.js';
import { placementsOf } from './placements.js';
import { FIRST_POSITION } from './positions.js';

const { abs, min } = Math;

// Outweighs any fingering, so a line starts as near its position as it can.
const PER_POSITION_FROM_START = 1000;

// As much as a shift, or a line would start high up merely to save one.
const FREE_START_ELSEWHERE = 3;

// A way this much dearer than the best cannot catch up within one shift.
// Dropping such ways keeps long pieces fast.
const HOPELESS = 7;

function startEffort({ hand, finger }, position) {
  if (position === undefined) {
    return hand.position === FIRST_POSITION ? 0 : FREE_START_ELSEWHERE;
  }
  const actual =
    finger === 0 ? min(hand.position, FIRST_POSITION) : hand.position;
  return PER_POSITION_FROM_START * abs(actual - position);
}

/**
 * Each distinct note's placements, cheapest first. `movesFrom` remembers what
 * it costs to get to one, since a piece makes the same moves over and over.
 */
function optionsByNote(instrument, spellings, home, avoidShifts) {
  const effortOf = noteEffort(instrument, home);
  const notes = [...new Set(spellings)];
  const anywhere = notes.map((note) => placementsOf(instrument, note));
  const atHome = anywhere.map((placements) =>
    placements.filter(({ hand }) => hand.position === home),
  );
  const staysHome = avoidShifts && atHome.every(({ length }) => length > 0);
  return new Map(
    (staysHome ? atHome : anywhere).map((placements, index) => [
      notes[index],
      placements
        .map((placement) => ({
          placement,
          effort: effortOf(placement),
          movesFrom: new Map(),
        }))
        .sort(byEffort),
    ]),
  );
}

function byEffort(a, b) {
  return a.effort - b.effort;
}

/** The ways that may still win, cheapest first. */
function keepHopeful(ways) {
  const limit = ways.sort(byEffort)[0].effort + HOPELESS;
  return ways.filter((way) => way.effort <= limit);
}

/** The cheapest way to each placement of the next note. */
function extendWays(instrument, ways, options) {
  const extended = [];
  let limit = Infinity;
  for (let index = 0; index < options.length; index++) {
    const { placement, effort, movesFrom } = options[index];
    let before = null;
    let least = limit - effort;
    for (let rank = 0; rank < ways.length; rank++) {
      const way = ways[rank];
      if (way.effort >= least) {
        break;
      }
      let move = movesFrom.get(way.placement);
      if (move === undefined) {
        move = moveEffort(instrument, way.placement, placement);
        movesFrom.set(way.placement, move);
      }
      if (way.effort + move < least) {
        least = way.effort + move;
        before = way;
      }
    }
    if (before) {
      extended.push({ placement, effort: least + effort, before });
      limit = min(limit, least + effort + HOPELESS);
    }
  }
  return keepHopeful(extended);
}

/**
 * Fingers a line of notes with the least effort for the left hand, by the
 * Viterbi algorithm, in time proportional to its length.
 *
 * @param {string} instrument
 * @param {string[]} spellings
 * @param {object} [options]
 * @param {number} [options.position] Where the hand starts and stays until the
 *   notes run out. Without it the hand keeps as near first position as is
 *   comfortable.
 * @param {boolean} [options.avoidShifts] If the position reaches every note,
 *   never leaves it, even where a shift would be easier.
 * @returns {({string: number, finger: number, position: number,
 *   shifted: boolean}|null)[]} One entry a note; null for a note outside the
 *   instrument's range. `shifted` says that the hand moved to reach it.
 */
export function fingerLine(
  instrument,
  spellings,
  { position, avoidShifts } = {},
) {
  const home = position ?? FIRST_POSITION;
  const optionsOf = optionsByNote(instrument, spellings, home, avoidShifts);

  let ways = null;
  const playable = [];
  spellings.forEach((spelling, index) => {
    const options = optionsOf.get(spelling);
    if (options.length === 0) {
      return;
    }
    playable.push(index);
    ways = ways
      ? extendWays(instrument, ways, options)
      : keepHopeful(
          options.map(({ placement, effort }) => ({
            placement,
            effort: effort + startEffort(placement, position),
          })),
        );
  });

  const fingering = spellings.map(() => null);
  for (let way = ways?.[0]; way; way = way.before) {
    const { string, finger, hand } = way.placement;
    fingering[playable.pop()] = {
      string,
      finger,
      position: hand.position,
      shifted: hand.base !== (way.before?.placement.hand ?? hand).base,
    };
  }
  return fingering;
}
