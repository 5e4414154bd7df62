import { Note } from 'tonal';

import { HANDS } from '../../../Model/Instruments/hands';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { positionsOf } from '../../../Model/Instruments/positions';
import { spellChromatic, spellInKey } from '../../../Model/Music/scales';
import { fingerOnString, isInScale } from './stringHand';

// A bassist's hand spans only three rows, too few to see where on the neck it is.
const MIN_ROWS = 7;

/**
 * A spot is `{string, semitone, midi}`, with semitone 0 for the open string.
 */
export function isSameSpot(one, other) {
  return one?.string === other?.string && one?.semitone === other?.semitone;
}

/** With no key, a black key has both its names, the sharp first. */
function spellingsOf(midi, scale) {
  return scale
    ? [spellInKey(midi, scale.key, scale.mode)]
    : [...new Set([spellChromatic(midi, true), spellChromatic(midi, false)])];
}

/**
 * Adds what a position and a key say of a spot: its `spelling` and any
 * `otherSpelling`, `isInKey`, `isTonic`, and the `finger` and `stretch` if the
 * position reaches it.
 *
 * @param {{key: string, mode: string}|null} view.scale Null for all notes.
 */
export function describeSpot(spot, view) {
  const { scale } = view;
  const { string, semitone, midi } = spot;
  const spellings = spellingsOf(midi, scale);
  const place =
    semitone === 0 ? { finger: 0 } : fingerOnString(string, spellings, view);
  return {
    ...spot,
    spelling: spellings[0],
    otherSpelling: spellings[1],
    finger: place?.finger,
    stretch: Boolean(place?.stretch),
    isInKey: isInScale(midi, scale),
    isTonic: Boolean(scale) && Note.chroma(scale.key) === midi % 12,
  };
}

/** The rows to show: all that a position reaches, and those of some `spots`. */
export function rowsFor(view, spots) {
  const { instrument, position } = view;
  const isReached = (semitone) =>
    INSTRUMENTS[instrument].strings.some(
      (open, string) =>
        describeSpot({ string, semitone, midi: open + semitone }, view).finger,
    );
  const hands = HANDS[instrument].filter((hand) => hand.position === position);
  const reaches = hands.flatMap((hand) => hand.reaches.map(({ stop }) => stop));
  const stops = [
    ...[...new Set(reaches)].filter(isReached),
    ...spots.map(({ semitone }) => semitone).filter(Boolean),
  ];
  const lowest = Math.min(...stops);
  // Leaving out a single row would save no space.
  const firstSemitone = lowest > 2 ? lowest : 1;
  return {
    firstSemitone,
    lastSemitone: Math.max(firstSemitone + MIN_ROWS - 1, ...stops),
  };
}

/** Where a spot lies among the rows shown, of which the open strings are 0. */
export function rowOf({ semitone }, { firstSemitone, lastSemitone }) {
  return {
    row: semitone === 0 ? 0 : semitone - firstSemitone + 1,
    rowCount: lastSemitone - firstSemitone + 2,
  };
}

/** The position that begins on a row, if any: where its first finger rests. */
export function positionAt(instrument, semitone) {
  return positionsOf(instrument).find((position) => {
    const { base } = HANDS[instrument].find(
      (hand) => hand.position === position,
    );
    return Math.round(base) === semitone;
  });
}
