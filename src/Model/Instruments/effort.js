import { HANDS } from './hands.js';
import { INSTRUMENTS } from './instruments.js';
import { FIRST_POSITION } from './positions.js';

// What a fingering costs, in arbitrary units; an ordinary shift is about 3.
// The weights are set so that scales come out as scale books print them, and
// fingerLine.test.js holds those fingerings.
const COMMON = {
  fourthFinger: 0, // against an open string or a stronger finger
  stretch: 1,
  respelled: 0.9,
  openStringInPosition: 6, // it defeats the purpose of practising a position
  awayFromHome: 0.25,
  perSemitoneFromHome: 0.04,
  perSemitoneUpLowString: 0.15, // past the octave, where they sound dull
  crossing: 0.2,
  skippedString: 0.8,
  crossingAgainstTheLine: 1.5,
  slide: 2.5, // one finger for two notes on a string
  hop: 1.5, // one finger for two notes on different strings
  bar: 0.5, // the same, straight across
  reshape: 0.4,
  shift: 3,
  shiftOverOpenString: 1.5,
  perSemitoneShifted: 0.12,
  shiftWithCrossing: 1,
  shiftWithoutFirstFinger: 1.5,
  shiftOnFourthFinger: 0,
};
const VIOLIN = {
  ...COMMON,
  fourthFinger: 0.3,
  shift: 3.5,
  shiftOverOpenString: 3,
  shiftOnFourthFinger: 1.2,
};
const WEIGHTS = {
  violin: VIOLIN,
  viola: VIOLIN,
  cello: { ...COMMON, bar: 1, hop: 3, slide: 5 },
  doubleBass: {
    ...COMMON,
    openStringInPosition: 3,
    bar: 1,
    hop: 3,
    shiftWithoutFirstFinger: 0.8,
  },
  guitar: { ...COMMON, fourthFinger: 0.1, bar: 1, skippedString: 0.2 },
};

/**
 * What it costs to play a note in a given way, for a player whose hand belongs
 * in the position `home`.
 *
 * @returns {(placement: import('./placements.js').Placement) => number}
 */
export function noteEffort(instrument, home) {
  const weights = WEIGHTS[instrument];
  const topString = INSTRUMENTS[instrument].strings.length - 1;
  const homeBase = HANDS[instrument].find((h) => h.position === home).base;

  return ({ hand, string, stop, finger, stretch, respelled }) => {
    const away =
      hand.position === home
        ? 0
        : weights.awayFromHome +
          weights.perSemitoneFromHome * Math.abs(hand.base - homeBase);
    const upLowString = string < topString ? Math.max(0, stop - 12) : 0;
    const isOpenInPosition = finger === 0 && home > FIRST_POSITION;
    return (
      away +
      hand.strain +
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
    weights.skippedString * (Math.abs(strings) - 1) +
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
  const travel = weights.perSemitoneShifted * Math.abs(semitones);
  if (from.finger === 0) {
    return weights.shiftOverOpenString + travel;
  }
  const [lower, upper] = semitones > 0 ? [from, to] : [to, from];
  return (
    weights.shift +
    travel +
    (from.string === to.string ? 0 : weights.shiftWithCrossing) +
    (upper.finger === 1 ? 0 : weights.shiftWithoutFirstFinger) +
    (lower.finger === 4 ? weights.shiftOnFourthFinger : 0) +
    sameFingerEffort(weights, from, to) / 3
  );
}

function handEffort(weights, from, to) {
  if (from.hand === to.hand) {
    return sameFingerEffort(weights, from, to);
  }
  if (to.finger === 0) {
    return Infinity; // The hand moves during an open string, not before it.
  }
  const staysPut =
    from.hand.base === to.hand.base ||
    (from.hand.pivot !== undefined && from.hand.pivot === to.hand.pivot);
  return staysPut
    ? weights.reshape + sameFingerEffort(weights, from, to)
    : shiftEffort(weights, from, to);
}

/** What it costs to go from one placement to the next. */
export function moveEffort(instrument, from, to) {
  const weights = WEIGHTS[instrument];
  return handEffort(weights, from, to) + crossingEffort(weights, from, to);
}
