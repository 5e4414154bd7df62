import { midiOf } from '../Music/spelling.js';
import { INSTRUMENTS } from './instruments.js';
import { placementsOf, placesInPosition } from './placements.js';
import { FIRST_POSITION, HALF_POSITION } from './positions.js';
import { spansThreeOctaves } from './runWeights.js';

/** The position that has a note under a finger, by default on the lowest string. */
function positionWith(instrument, spelling, finger, string = 0) {
  return placementsOf(instrument, spelling).find(
    (each) =>
      each.finger === finger &&
      each.string === string &&
      !(each.stretch || each.respelled || each.hand.extended),
  )?.hand.position;
}

/** Three octaves start with the second finger on the lowest string. */
function violinStart(instrument, spellings, run) {
  const position = positionWith(instrument, spellings[0], 2);
  const startsUp = run !== 'chromatic' && spansThreeOctaves(spellings);
  return startsUp && position > FIRST_POSITION ? position : undefined;
}

/**
 * A scale that passes by the next open string starts on the first finger. A
 * chromatic one starts where 0-1-2-3-1-2-3 has the hand.
 */
function celloStart(instrument, spellings, run) {
  const { strings } = INSTRUMENTS[instrument];
  const midis = spellings.map(midiOf);
  const string = strings.filter((open) => open <= midis[0]).length - 1;
  const stop = midis[0] - strings[string];
  if (run === 'chromatic') {
    return stop <= 3 ? HALF_POSITION : 2;
  }
  const isClosed =
    run === 'steps' && stop > 2 && !midis.includes(strings[string + 1]);
  return isClosed
    ? positionWith(instrument, spellings[0], 1, string)
    : undefined;
}

/**
 * Half position, where it reaches more of the opening notes than first, and
 * second where a scale would leave either after one note.
 */
function bassStart(instrument, spellings, run) {
  const reach = (position) =>
    [...spellings, null].findIndex(
      (note) =>
        !note || placesInPosition(instrument, note, position).length === 0,
    );
  const [inHalf, inFirst] = [HALF_POSITION, FIRST_POSITION].map(reach);
  if (run === 'steps' && Math.max(inHalf, inFirst) === 1) {
    return 2;
  }
  return inHalf > inFirst ? HALF_POSITION : undefined;
}

/**
 * Three octaves are played in closed patterns: from the second finger with a
 * major third, and from the first with a minor one.
 */
function guitarStart(instrument, spellings, run) {
  const [first, ...rest] = spellings.map(midiOf);
  const finger = rest.includes(first + 4) ? 2 : 1;
  const startsUp = run !== 'chromatic' && spansThreeOctaves(spellings);
  return startsUp ? positionWith(instrument, spellings[0], finger) : undefined;
}

const STARTS = {
  violin: violinStart,
  viola: violinStart,
  cello: celloStart,
  doubleBass: bassStart,
  guitar: guitarStart,
};

/**
 * The position in which scale books start a run.
 *
 * @param {string[]} spellings
 * @param {import('./runWeights.js').Run} run
 */
export function usualPosition(instrument, spellings, run) {
  return STARTS[instrument](instrument, spellings, run) ?? FIRST_POSITION;
}
