import { sumOf } from '../numbers.js';
import { feltBeat, isCompound, isMultiple } from './rhythm.js';
import { DOWN, EPSILON, MIDDLE_LINE, UP } from './units.js';

const EIGHTH = 1 / 2;

/** Cuts a list wherever `belongs(run, item)` is false. */
function runsOf(items, belongs) {
  const runs = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && belongs(run, item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
}

function isCompleteTuplet(run) {
  const written = sumOf(run, (symbol) => symbol.written);
  const unit = written / run[0].tuplet.actual;
  return (
    isMultiple(Math.log2(unit), 1) &&
    run.some(({ value }) => value <= unit + EPSILON)
  );
}

/** The runs of a bar's symbols that each share one tuplet number. */
export function groupTuplets(symbols) {
  return runsOf(
    symbols.filter(({ isGrace }) => !isGrace),
    (run, { tuplet }) =>
      tuplet &&
      run[0].tuplet?.actual === tuplet.actual &&
      run[0].tuplet.normal === tuplet.normal &&
      !isCompleteTuplet(run),
  ).filter(([first]) => first.tuplet);
}

/** Which beat a position is in; 5/8 and 7/8 end on their group of three. */
function beatAt(position, time) {
  const unit = isCompound(time) && time[1] >= 8 ? feltBeat(time) : 1;
  const beat = Math.floor(position / unit + EPSILON);
  const length = (4 * time[0]) / time[1];
  return position < length
    ? Math.min(beat, Math.max(0, Math.floor(length / unit) - 1))
    : beat;
}

/** How many quarters of plain eighths share a beam, where more than a beat. */
function eighthsSpan([count, unit]) {
  if (unit === 2 || (unit === 4 && count === 4)) {
    return 2;
  }
  return unit === 4 && count % 3 === 0 ? 3 : null;
}

function joinEighths(beats, time) {
  const span = eighthsSpan(time);
  if (!span) {
    return beats;
  }
  const isPair = (run) =>
    run.length === 2 &&
    run.every(({ written, tuplet }) => written === EIGHTH && !tuplet);
  const spanAt = ([{ position }]) => Math.floor(position / span + EPSILON);
  return runsOf(
    beats,
    ([first], beat) =>
      isPair(first) && isPair(beat) && spanAt(first) === spanAt(beat),
  ).flatMap((run) => (run.length === span ? [run.flat()] : run));
}

/**
 * Splits a bar's symbols into groups that share a stem direction. A group of
 * two or more is beamed; a rest or a long note stands alone.
 */
export function groupBeams(symbols, tuplets, time) {
  const tupletOf = new Map(
    tuplets.flatMap((run) => run.map((symbol) => [symbol, run])),
  );
  const canBeam = ({ value, isRest }) => value <= EIGHTH && !isRest;
  const unitOf = (symbol) =>
    tupletOf.get(symbol) ?? beatAt(symbol.position, time);
  const beats = runsOf(
    symbols.filter(({ isGrace }) => !isGrace),
    ([first], symbol) =>
      canBeam(first) && canBeam(symbol) && unitOf(first) === unitOf(symbol),
  );
  const graces = runsOf(
    symbols,
    ([first], symbol) =>
      first.isGrace && canBeam(first) && symbol.isGrace && canBeam(symbol),
  ).filter(([first]) => first.isGrace);
  // A beam would run through a change of clef.
  return [...joinEighths(beats, time), ...graces].flatMap((group) =>
    runsOf(group, ([first], { clef }) => first.clef === clef),
  );
}

/** Stems point away from the head that is farthest from the middle line. */
export function stemDirection(group) {
  if (group[0].isGrace || group[0].isRest) {
    return UP;
  }
  let highest = Infinity;
  let lowest = -Infinity;
  for (const { heads } of group) {
    highest = Math.min(highest, heads[heads.length - 1].y);
    lowest = Math.max(lowest, heads[0].y);
  }
  return lowest - MIDDLE_LINE > MIDDLE_LINE - highest ? UP : DOWN;
}
