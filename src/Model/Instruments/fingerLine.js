import { noteEffort } from './effort.js';
import { EFFORT_WEIGHTS } from './effortWeights.js';
import { extendWays } from './extendWays.js';
import { INSTRUMENTS } from './instruments.js';
import { byEffort, noteOf } from './moves.js';
import { placementsOf, placementsWithPivots } from './placements.js';
import { FIRST_POSITION, HALF_POSITION } from './positions.js';
import { runWeights } from './runWeights.js';

// Outweighs any fingering, so a line starts as near its position as it can.
const PER_POSITION_FROM_START = 1000;

// As much as a shift, or a line would start high up merely to save one.
const FREE_START_ELSEWHERE = 3;

// How widely to search, by the length of the line. A way that is 7 dearer than
// the best cannot catch up within one shift, so random notes get their
// best fingering. A whole movement gives up a little of that for speed.
const SEARCHES = [
  { upToNotes: 100, margin: 7, width: Infinity },
  { upToNotes: 800, margin: 5, width: 12 },
  { upToNotes: 1000, margin: 4, width: 8 },
  { upToNotes: Infinity, margin: 3.5, width: 5 },
];

// Scale-book rules weigh more than a shift, and are paid for some notes later.
// A run is searched more widely each time that it still shifts for one note.
// Broken chords, which are short, need more than the first search.
const RUN_SEARCHES = [
  { margin: 9, width: 40 },
  { margin: 20, width: 100 },
  { margin: Infinity, width: Infinity },
];

function startEffort({ hand, finger }, position) {
  if (position === undefined) {
    return hand.position === FIRST_POSITION ? 0 : FREE_START_ELSEWHERE;
  }
  // An open string starts nothing but half and first position.
  const actual =
    finger === 0 && position > FIRST_POSITION ? FIRST_POSITION : hand.position;
  // The bass's positions between the numbered ones can't be asked for.
  if (actual === position + 0.5 && position > FIRST_POSITION) {
    return FREE_START_ELSEWHERE;
  }
  return PER_POSITION_FROM_START * Math.abs(actual - position);
}

/** The placements in the first of `positions` that reaches every note. */
function withinOne(positions, anywhere, { fretted }) {
  const liesIn =
    (position) =>
    ({ hand, stretch }) =>
      hand.position === position && !(fretted && stretch);
  return positions
    .map((position) => anywhere.map((all) => all.filter(liesIn(position))))
    .find((within) => within.every(({ length }) => length > 0));
}

/** A note's placements, kept to a fixed place if it can be played there. */
function placementsAt(instrument, spelling, place, mayPivot) {
  const lookUp = mayPivot || place ? placementsWithPivots : placementsOf;
  const all = lookUp(instrument, spelling);
  const isAt = ({ string, finger, hand }) =>
    string === (place.string ?? string) &&
    finger === (place.finger ?? finger) &&
    (finger === 0 || hand.position === (place.position ?? hand.position));
  return place && all.some(isAt) ? all.filter(isAt) : all;
}

/** The search's note for each of a line's. Notes that are alike share one. */
function notesOf(
  instrument,
  spellings,
  { places, home, avoidShifts, mayPivot, weights },
) {
  const effortOf = noteEffort(instrument, home, weights);
  const idOf = new Map();
  const anywhere = [];
  const ids = spellings.map((spelling, index) => {
    const place = places[index];
    const name = place ? spelling + JSON.stringify(place) : spelling;
    if (!idOf.has(name)) {
      idOf.set(name, anywhere.length);
      anywhere.push(placementsAt(instrument, spelling, place, mayPivot));
    }
    return idOf.get(name);
  });
  const stayIn = avoidShifts ? [home, HALF_POSITION] : [];
  const notes = (
    withinOne(stayIn, anywhere, INSTRUMENTS[instrument]) ?? anywhere
  ).map((placements, id) => noteOf(id, placements, { weights, effortOf }));
  return ids.map((id) => notes[id]);
}

function firstWays({ options }, index, position, { margin, weights }) {
  const ways = options
    .map((option) => ({
      option,
      effort: option.effort + startEffort(option.placement, position),
      before: null,
      index,
      isFresh: weights.loneFirstNote > 0 && option.placement.finger > 0,
    }))
    .sort(byEffort);
  return ways.filter(({ effort }) => effort <= ways[0].effort + margin);
}

/** The best finished way. A run that comes back should end at `home`. */
function bestEnding(ways, weights, home) {
  const total = ({ effort, isFresh, option: { placement } }) => {
    const isHome = Math.ceil(placement.hand.position) === Math.ceil(home);
    return (
      effort +
      (isFresh ? weights.loneNote : 0) +
      (home && !isHome ? weights.endingAway : 0)
    );
  };
  return ways.reduce((best, way) => (total(way) < total(best) ? way : best));
}

function searchLine(instrument, spellings, options, breadth) {
  const { position, avoidShifts, places = [], run } = options;
  const home = position ?? FIRST_POSITION;
  const weights = run
    ? runWeights(instrument, run, spellings, home)
    : EFFORT_WEIGHTS[instrument];
  const notes = notesOf(instrument, spellings, {
    places,
    home,
    avoidShifts,
    mayPivot: Boolean(run) && run !== 'chromatic',
    weights,
  });
  const isStepwise = run === 'steps' || run === 'chromatic';
  const search = { weights, isStepwise, ...breadth };

  let ways = null;
  for (let index = 0; index < spellings.length; index++) {
    const note = notes[index];
    if (note.options.length > 0) {
      ways = ways
        ? extendWays(ways, note, index, search)
        : firstWays(note, index, position, search);
    }
  }

  const fingering = new Array(spellings.length).fill(null);
  const isRound = Boolean(run) && spellings.slice(-2).includes(spellings[0]);
  const last = ways && bestEnding(ways, weights, isRound && home);
  for (let way = last; way; way = way.before) {
    const { placement, base } = way.option;
    fingering[way.index] = {
      string: placement.string,
      finger: placement.finger,
      position: placement.hand.position,
      shifted: way.before !== null && way.before.option.base !== base,
    };
  }
  return fingering;
}

function shiftsForOneNote(fingering) {
  return fingering.some(
    (note, index) => note?.shifted && (fingering[index + 1]?.shifted ?? true),
  );
}

/**
 * Fingers a line of notes with the least effort for the left hand, by a beam
 * search, in time proportional to its length.
 *
 * @param {string} instrument
 * @param {string[]} spellings
 * @param {object} [options]
 * @param {number} [options.position] Where the hand starts and stays until the
 *   notes run out. Without it the hand keeps as near first position as is
 *   comfortable.
 * @param {boolean} [options.avoidShifts] If the position, or else half
 *   position, reaches every note, never leaves it, even for an easier shift.
 * @param {import('./runWeights.js').Run} [options.run] Fingers the line as
 *   scale books do a run of that sort.
 * @param {?{string?: number, finger?: number, position?: number}[]}
 *   [options.places] What is fixed for each note, if anything.
 * @returns {({string: number, finger: number, position: number,
 *   shifted: boolean}|null)[]} One entry a note; null for a note outside the
 *   instrument's range. `shifted` says that the hand moved to reach it.
 */
export function fingerLine(instrument, spellings, options = {}) {
  const search = (breadth) =>
    searchLine(instrument, spellings, options, breadth);
  if (!options.run) {
    return search(
      SEARCHES.find(({ upToNotes }) => spellings.length <= upToNotes),
    );
  }
  let fingering;
  for (const breadth of RUN_SEARCHES.slice(options.run === 'leaps' ? 1 : 0)) {
    fingering = search(breadth);
    if (!shiftsForOneNote(fingering)) {
      break;
    }
  }
  return fingering;
}
