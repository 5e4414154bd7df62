import { HANDS, THUMB } from './hands.js';
import { INSTRUMENTS } from './instruments.js';
import { FIRST_POSITION } from './positions.js';

// Under this fret, a guitar's frets are too far apart to reach a fifth one.
const WIDE_FRETS = 5;

// In semitones: a shift of more than a fifth is hard to land.
const LONG_SHIFT = 7;

// Looked up once: these run for every pair of placements.
const { abs, floor, max } = Math;

/**
 * What it costs to play a note in a given way, for a player whose hand belongs
 * in the position `home`.
 *
 * @returns {(placement: import('./placements.js').Placement) => number}
 */
export function noteEffort(instrument, home, weights) {
  const { strings } = INSTRUMENTS[instrument];
  const topString = strings.length - 1;
  const homeBase = HANDS[instrument].find((h) => h.position === home).base;
  const usesOpenStrings = home <= weights.openStringsUpTo;

  function ofHand({ position, base, extended, reaches }) {
    const isHighBackward =
      extended && position > FIRST_POSITION && reaches[0].stop < base;
    const away =
      weights.awayFromHome +
      weights.perSemitoneFromHome * abs(base - homeBase) +
      (floor(position) % 2 === 0 ? weights.evenPosition : 0);
    return (
      (position === home ? 0 : away) +
      (extended ? weights.extension : 0) +
      (isHighBackward ? weights.highBackwardExtension : 0)
    );
  }

  function ofString({ hand, midi, string, stop }) {
    if (string === topString) {
      return hand.base < weights.topStringFrom ? weights.lateOnTopString : 0;
    }
    const isPastNext = usesOpenStrings && midi >= strings[string + 1];
    return (
      max(0, stop - 12) * weights.perSemitoneUpLowString +
      (isPastNext ? weights.pastNextString : 0)
    );
  }

  function ofFinger({ hand, finger, stretch, pivot, respelled }) {
    const isLowStretch = stretch && finger === 4 && hand.base < WIDE_FRETS;
    return (
      (finger === 0 && !usesOpenStrings ? weights.openStringInPosition : 0) +
      (finger === 4 ? weights.fourthFinger : 0) +
      (finger === THUMB ? weights.thumb : 0) +
      (stretch ? weights.stretch : 0) +
      (pivot ? weights.pivot : 0) +
      (isLowStretch ? weights.lowStretch : 0) +
      (respelled ? weights.respelled : 0)
    );
  }

  return (placement) =>
    ofHand(placement.hand) + ofString(placement) + ofFinger(placement);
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
    const slide = weights.slide + (to.finger === 4 ? weights.slideByFourth : 0);
    return from.stop === to.stop ? 0 : slide;
  }
  const bar = weights.bar + (to.finger === 4 ? weights.barByFourth : 0);
  return from.stop === to.stop ? bar : weights.hop;
}

/** A good shift has the first finger on its upper note, on one string. */
function shiftEffort(weights, from, to) {
  const semitones = to.hand.base - from.hand.base;
  const isLeading = to.finger === 1 || to.finger === THUMB;
  const travel =
    weights.perSemitoneShifted * abs(semitones) +
    weights.perSemitoneOfLongShift * max(0, abs(semitones) - LONG_SHIFT) +
    (to.midi > from.midi && !isLeading ? weights.shiftUpOntoOther : 0);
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
export function leastShiftEffort(weights, from) {
  return from.finger === 0 ? weights.shiftOverOpenString : weights.shift;
}

/** What it costs to go from one placement to the next. */
export function moveEffort(weights, from, to) {
  return handEffort(weights, from, to) + crossingEffort(weights, from, to);
}
