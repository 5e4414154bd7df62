import { INSTRUMENTS } from '../Instruments/instruments.js';
import { placementsWithPivots } from '../Instruments/placements.js';
import { FIRST_POSITION } from '../Instruments/positions.js';
import { letterStepOf, midiOf, spellMidi } from '../Music/spelling.js';

/**
 * A note with the way to play it.
 *
 * @typedef {{spelling: string, string: number, finger: number,
 *   position: number}} Place
 */

const NEIGHBOUR_SEMITONES = 4; // a third, which every level may leap

/** Lowest for the way that a teacher shows first: open, or low on the neck. */
function awkwardness({ hand, finger, stretch, pivot, respelled }) {
  const isStrained = finger > 0 && Boolean(stretch || hand.extended);
  return (
    Math.abs(hand.position - FIRST_POSITION) +
    (hand.position < FIRST_POSITION ? 1 : 0) +
    (isStrained ? 1.25 : 0) +
    (respelled || pivot ? 10 : 0) +
    finger / 100
  );
}

/** The plainest way to play a note that passes a test; undefined if none does. */
function plainest(instrument, spelling, isAllowed) {
  const [way] = placementsWithPivots(instrument, spelling)
    .filter(isAllowed)
    .sort((a, b) => awkwardness(a) - awkwardness(b));
  return (
    way && {
      spelling,
      string: way.string,
      finger: way.finger,
      position: way.hand.position,
    }
  );
}

/** Whether a way to play a note agrees with what is known of a place. */
function isWayOf({ string, finger, position }, way) {
  return (
    way.string === (string ?? way.string) &&
    way.finger === (finger ?? way.finger) &&
    way.hand.position === (position ?? way.hand.position)
  );
}

/** A place with whatever is not known of it filled in, in the plainest way. */
export function completePlace(instrument, place) {
  return (
    plainest(instrument, place.spelling, (way) => isWayOf(place, way)) ??
    plainest(instrument, place.spelling, () => true)
  );
}

/** An open string's note, fingered on the string below; undefined on the lowest. */
export function stoppedTwin(instrument, { spelling, string }) {
  return plainest(instrument, spelling, (way) => way.string === string - 1);
}

/** The open string with a place's name, to hear it against; undefined if none. */
export function openCheck(instrument, { spelling, string, position }) {
  const { strings } = INSTRUMENTS[instrument];
  const midi = midiOf(spelling);
  const [open] = strings
    .filter((other) => (midi - other) % 12 === 0)
    .filter((other) => other !== midi || other !== strings[string])
    .sort((a, b) => Math.abs(a - midi) - Math.abs(b - midi));
  return (
    open && {
      spelling: spellMidi(open),
      string: strings.indexOf(open),
      finger: 0,
      position,
    }
  );
}

/**
 * The notes within a third of a place that the hand reaches without leaving
 * it, nearest first. They are on its string, if that has any.
 *
 * @param {string[]} notesOfKey
 * @returns {Place[]} At least one.
 */
export function neighboursOf(instrument, place, notesOfKey) {
  const { spelling, string, position } = place;
  const distance = (other) => Math.abs(midiOf(other) - midiOf(spelling));
  const near = notesOfKey
    .filter((other) => letterStepOf(other) !== letterStepOf(spelling))
    .filter((other) => distance(other) > 0)
    .filter((other) => distance(other) <= NEIGHBOUR_SEMITONES)
    .sort((a, b) => distance(a) - distance(b));
  // A cellist's extended hand has other fingers for the same notes.
  const hands = placementsWithPivots(instrument, spelling)
    .filter((way) => isWayOf(place, way))
    .map(({ hand }) => hand);
  const isInHand = (way) =>
    hands.includes(way.hand) &&
    !(way.respelled || way.pivot) &&
    (way.finger > 0 ? way.finger !== place.finger : position <= FIRST_POSITION);
  const isOnString = (way) => way.string === string;
  return [
    (way) => isInHand(way) && isOnString(way) && !way.stretch,
    (way) => isInHand(way) && Math.abs(way.string - string) <= 1,
    isOnString,
    () => true,
  ]
    .map((isAllowed) =>
      near
        .map((other) => plainest(instrument, other, isAllowed))
        .filter(Boolean),
    )
    .find(({ length }) => length > 0);
}
