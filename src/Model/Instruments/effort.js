import { EFFORT_WEIGHTS } from './effortWeights.js';
import { HANDS, THUMB } from './hands.js';
import { INSTRUMENTS } from './instruments.js';
import { FIRST_POSITION } from './positions.js';

// Looked up once: these run for every pair of placements.
const { abs, floor, max } = Math;

/**
 * What it costs to play a note in a given way, for a player whose hand belongs
 * in the position `home`.
 *
 * @returns {(placement: import('./placements.js').Placement) => number}
 */
export function noteEffort(instrument, home) {
  const weights = EFFORT_WEIGHTS[instrument];
  const topString = INSTRUMENTS[instrument].strings.length - 1;
  const homeBase = HANDS[instrument].find((h) => h.position === home).base;

  return ({ hand, string, stop, finger, stretch, respelled }) => {
    const away =
      hand.position === home
        ? 0
        : weights.awayFromHome +
          weights.perSemitoneFromHome * abs(hand.base - homeBase);
    const upLowString = string < topString ? max(0, stop - 12) : 0;
    const isUnfamiliar =
      hand.position !== home && floor(hand.position) % 2 === 0;
    const isOpenInPosition = finger === 0 && home > FIRST_POSITION;
    return (
      away +
      (hand.extended ? weights.extension : 0) +
      (isUnfamiliar ? weights.evenPosition : 0) +
      (finger === THUMB ? weights.thumb : 0) +
      upLowString * weights.perSemitoneUpLowString +
      (isOpenInPosition ? weights.openStringInPosition : 0) +
      (finger === 4 ? weights.fourthFinger : 0) +
      (stretch ? weights.stretch : 0) +
      (respelled ? weights.respelled : 0)
    );
  };
}

function crossingEffort(weights, from, to) {
  const strings = to.string - from.string;
  if (strings === 0) {
    return 0;
  }
  const isAgainstTheLine = strings * (to.midi - from.midi) <= 0;
  return (
    weights.crossing +
    weights.skippedString * (abs(strings) - 1) +
    (isAgainstTheLine ? weights.crossingAgainstTheLine : 0)
  );
}

function sameFingerEffort(weights, from, to) {
  if (from.finger !== to.finger || from.finger === 0) {
    return 0;
  }
  if (from.string === to.string) {
    return from.stop === to.stop ? 0 : weights.slide;
  }
  return from.stop === to.stop ? weights.bar : weights.hop;
}

/** A good shift has the first finger on its upper note, on one string. */
function shiftEffort(weights, from, to) {
  const semitones = to.hand.base - from.hand.base;
  const travel = weights.perSemitoneShifted * abs(semitones);
  if (from.finger === 0) {
    return weights.shiftOverOpenString + travel;
  }
  const lower = to.midi > from.midi ? from : to;
  const upper = lower === from ? to : from;
  const isAgainstTheLine =
    from.string === to.string && semitones * (to.midi - from.midi) < 0;
  return (
    weights.shift +
    (isAgainstTheLine ? weights.shiftAgainstTheLine : 0) +
    travel +
    (from.string === to.string ? 0 : weights.shiftWithCrossing) +
    (upper.finger === 1 ? 0 : weights.shiftWithoutFirstFinger) +
    weights.shiftByLowerFinger[lower.finger] +
    sameFingerEffort(weights, from, to) / 3
  );
}

/** A hand opens and closes between its first two fingers, or between strings. */
function reshapeEffort(weights, from, to) {
  const isOnOneString =
    from.string === to.string && from.finger > 0 && to.finger > 0;
  const isAtFirstFinger = from.finger === 1 || to.finger === 1;
  const isReversed = from.hand.extended && to.hand.extended;
  return isOnOneString && (isReversed || !isAtFirstFinger)
    ? weights.creep
    : weights.reshape;
}

function handEffort(weights, from, to) {
  if (from.hand === to.hand) {
    return sameFingerEffort(weights, from, to);
  }
  if (from.hand.base === to.hand.base) {
    return (
      reshapeEffort(weights, from, to) + sameFingerEffort(weights, from, to)
    );
  }
  return shiftEffort(weights, from, to);
}

/** What the cheapest imaginable shift from a placement costs. */
export function leastShiftEffort(instrument, from) {
  const weights = EFFORT_WEIGHTS[instrument];
  return from.finger === 0 ? weights.shiftOverOpenString : weights.shift;
}

/** What it costs to go from one placement to the next. */
export function moveEffort(instrument, from, to) {
  const weights = EFFORT_WEIGHTS[instrument];
  return handEffort(weights, from, to) + crossingEffort(weights, from, to);
}
