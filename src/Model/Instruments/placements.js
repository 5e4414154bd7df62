import { letterStepOf, midiOf, spellMidi } from '../Music/spelling.js';
import { HANDS } from './hands.js';
import { INSTRUMENTS } from './instruments.js';
import { FIRST_POSITION } from './positions.js';

/**
 * One way to play one note.
 *
 * @typedef {object} Placement
 * @property {import('./hands.js').Hand} hand
 * @property {number} midi
 * @property {number} string Counted from the lowest, which is 0.
 * @property {number} stop Semitones above the open string.
 * @property {number} finger 0 for an open string.
 * @property {boolean} [stretch] The finger leaves the hand's resting shape.
 * @property {boolean} [pivot] It is one of the hand's `pivots`.
 * @property {boolean} [respelled] The finger is meant for another letter.
 */

const reachesOf = {};

/** Each reach of each hand, under its semitones above the open string. */
function reachesByStop(instrument) {
  if (!reachesOf[instrument]) {
    const byStop = [];
    for (const hand of HANDS[instrument]) {
      for (const reach of hand.reaches.concat(hand.pivots ?? [])) {
        (byStop[reach.stop] ??= []).push({ hand, reach });
      }
    }
    reachesOf[instrument] = byStop;
  }
  return reachesOf[instrument];
}

function placementsOnString(instrument, spelling, open, string) {
  const midi = midiOf(spelling);
  const stop = midi - open;
  if (stop === 0) {
    return HANDS[instrument].map((hand) => ({
      hand,
      midi,
      string,
      stop,
      finger: 0,
    }));
  }
  const letter = letterStepOf(spelling) - letterStepOf(spellMidi(open));
  return (reachesByStop(instrument)[stop] ?? [])
    .map(({ hand, reach }) => ({
      hand,
      midi,
      string,
      stop,
      finger: reach.finger,
      stretch: Boolean(reach.stretch),
      pivot: Boolean(reach.pivot),
      respelled: (reach.letter ?? letter) !== letter,
    }))
    .filter(({ stretch, respelled }) => !(stretch && respelled));
}

const known = new Map();

/**
 * Every way to play a note, with an open string once for each hand that may
 * be waiting above it. Empty when the note is outside the instrument's range.
 *
 * @returns {Placement[]}
 */
export function placementsWithPivots(instrument, spelling) {
  const key = `${instrument} ${spelling}`;
  if (!known.has(key)) {
    const { strings, high } = INSTRUMENTS[instrument];
    const playable = midiOf(spelling) <= high ? strings : [];
    known.set(
      key,
      playable.flatMap((open, string) =>
        placementsOnString(instrument, spelling, open, string),
      ),
    );
  }
  return known.get(key);
}

/** The same without the bass's pivots, which only runs call for. */
export function placementsOf(instrument, spelling) {
  return placementsWithPivots(instrument, spelling).filter(
    ({ pivot }) => !pivot,
  );
}

function awkwardness({ hand, stretch, respelled, finger }) {
  const isStrained = Boolean(stretch || hand.extended);
  return 20 * Boolean(respelled) + 10 * isStrained + finger;
}

/**
 * Where a note lies in one position: at most one entry a string, lowest string
 * first, with the finger that a player would take. Open strings belong to half
 * and first position.
 *
 * @returns {{string: number, stop: number, finger: number, stretch: boolean,
 *   respelled: boolean}[]} As in a Placement; `stretch` marks extensions too.
 */
export function placesInPosition(instrument, spelling, position) {
  const inPosition = placementsWithPivots(instrument, spelling)
    .filter(({ hand, pivot }) => hand.position === position && !pivot)
    .filter(({ finger }) => finger > 0 || position <= FIRST_POSITION)
    .sort((a, b) => a.string - b.string || awkwardness(a) - awkwardness(b));
  return inPosition
    .filter(({ string }, index) => string !== inPosition[index - 1]?.string)
    .map(({ hand, string, stop, finger, stretch, respelled }) => ({
      string,
      stop,
      finger,
      stretch: finger > 0 && Boolean(stretch || hand.extended),
      respelled: Boolean(respelled),
    }));
}
