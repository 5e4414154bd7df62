import { HALF_POSITION } from './positions.js';

/**
 * One way to hold the left hand. A "stop" is a place on a string, in
 * semitones above the open string.
 *
 * @typedef {object} Hand
 * @property {number} position
 * @property {number} base The first finger's stop at rest. Hands with the same
 *   base differ only in shape, so no shift lies between them.
 * @property {boolean} [extended] A cellist's hand, opened by a semitone.
 * @property {Reach[]} reaches
 * @property {Reach[]} [pivots] What a bassist reaches by rocking on the thumb.
 *
 * @typedef {object} Reach
 * @property {number} finger 1 to 4, or 5 for the thumb.
 * @property {number} stop
 * @property {boolean} [stretch] Outside the hand's resting shape, or a thumb
 *   that has left the octave harmonic.
 * @property {boolean} [pivot]
 * @property {number} [letter] Violin and viola: the letter steps above the
 *   open string that this finger is meant for.
 */

export const THUMB = 5;

function range(from, to) {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

// The stops of each letter above an open string, from the unison up.
const STOPS_OF_LETTER = [
  [-1, 1],
  [1, 2],
  [3, 4],
  [5, 6],
  [6, 8],
  [8, 9],
  [10, 11],
];
const HIGHEST_VIOLIN_POSITION = 14;

function violinFinger(finger, letter) {
  const octaves = 12 * Math.floor(letter / 7);
  const [low, high] = STOPS_OF_LETTER[letter % 7].map((stop) => stop + octaves);
  return range(low - 1, high + 1)
    .filter((stop) => stop > 0)
    .map((stop) => ({
      finger,
      stop,
      letter,
      stretch: stop < low || stop > high,
    }));
}

/** Violin and viola give each finger one letter, whatever its accidental. */
function violinHand(firstLetter) {
  const reaches = range(1, 4)
    .flatMap((finger) => violinFinger(finger, firstLetter + finger - 1))
    // In half position the first finger has the first semitone to itself.
    .filter(({ finger, stop }) => firstLetter > 0 || finger === 1 || stop > 1);
  return {
    position: firstLetter || HALF_POSITION,
    base: Math.max(1, (12 * firstLetter) / 7),
    reaches,
  };
}

/** A hand whose fingers lie the given numbers of semitones above `base`. */
function spacedHand(position, base, spacing, fingers = [1, 2, 3, 4]) {
  return {
    position,
    base,
    reaches: spacing.map((offset, index) => ({
      finger: fingers[index],
      stop: base + offset,
    })),
  };
}

// High on a cello or bass, three fingers lie a tone or a semitone apart.
const THREE_FINGER_SPACINGS = [
  [0, 1, 2],
  [0, 1, 3],
  [0, 2, 3],
  [0, 2, 4],
];
// The thumb comes onto the string at the octave harmonic, and from there up
// lies a tone behind the first finger.
const OCTAVE = 12;

function threeFingerHands(position, base) {
  const stop = base - 2;
  const thumb = { finger: THUMB, stop, stretch: stop !== OCTAVE };
  return THREE_FINGER_SPACINGS.map((spacing) => {
    const hand = spacedHand(position, base, spacing);
    return stop >= OCTAVE
      ? { ...hand, reaches: [...hand.reaches, thumb] }
      : hand;
  });
}

// The position that each stop of the first finger belongs to, from stop 1.
// The bass follows Simandl, who has positions between the numbered ones.
const CELLO_POSITIONS = [HALF_POSITION, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6, 7];
const BASS_POSITIONS = [HALF_POSITION, 1, 2, 2.5, 3, 3.5, 4, 5, 5.5, 6, 6.5, 7];
const LAST_FOUR_FINGER_CELLO_BASE = 7;
const FIRST_BASS_BASE_WITH_THIRD_FINGER = 10;

// An extension puts a tone between the first two fingers.
const FORWARD_EXTENSION = [0, 2, 3, 4];
const BACKWARD_EXTENSION = [-1, 1, 2, 3];

/** Above the octave, positions count on by letter, as the violin's do. */
function highPosition(base) {
  const octaves = Math.floor((base - 1) / OCTAVE);
  return 7 * octaves + Math.ceil(CELLO_POSITIONS[(base - 1) % OCTAVE]);
}

function celloHands(base) {
  const position = CELLO_POSITIONS[base - 1] ?? highPosition(base);
  if (base > LAST_FOUR_FINGER_CELLO_BASE) {
    return threeFingerHands(position, base);
  }
  const extensions = [FORWARD_EXTENSION, BACKWARD_EXTENSION]
    .filter(([first]) => base + first > 0)
    .map((spacing) => ({
      ...spacedHand(position, base, spacing),
      extended: true,
    }));
  return [spacedHand(position, base, [0, 1, 2, 3]), ...extensions];
}

function bassHands(base) {
  const position = BASS_POSITIONS[base - 1];
  if (position === undefined) {
    return threeFingerHands(highPosition(base), base);
  }
  const last = base < FIRST_BASS_BASE_WITH_THIRD_FINGER ? 4 : 3;
  const pivots = [
    { finger: 1, stop: base - 1, pivot: true },
    { finger: last, stop: base + 3, pivot: true },
  ].filter(({ stop }) => stop > 0);
  return [{ ...spacedHand(position, base, [0, 1, 2], [1, 2, last]), pivots }];
}

const LAST_FRET = 19;

function guitarHand(fret) {
  const hand = spacedHand(fret, fret, [0, 1, 2, 3]);
  const stretches = [
    { finger: 1, stop: fret - 1, stretch: true },
    { finger: 4, stop: fret + 4, stretch: true },
  ].filter(({ stop }) => stop > 0 && stop <= LAST_FRET);
  return { ...hand, reaches: [...hand.reaches, ...stretches] };
}

const VIOLIN_HANDS = range(0, HIGHEST_VIOLIN_POSITION).map(violinHand);

/** Every hand that an instrument's range calls for, lowest first. */
export const HANDS = {
  violin: VIOLIN_HANDS,
  viola: VIOLIN_HANDS,
  cello: range(1, 26).flatMap(celloHands),
  doubleBass: range(1, 23).flatMap(bassHands),
  guitar: range(1, LAST_FRET - 3).map(guitarHand),
};
