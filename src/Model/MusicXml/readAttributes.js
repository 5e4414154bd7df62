import { childrenNamed, fieldsOf, numberOf, textOf } from './elements.js';
import { simplestFifths } from './lineOfFifths.js';
import { refusal } from './refusal.js';

const BEAT_TYPES = [1, 2, 4, 8, 16, 32, 64];
const MAX_BEATS = 64;

/**
 * A <time> as [beats, beat type]. Sums such as 3+2/8 and 3/8 + 2/4 are added
 * up. Null for free time and for metres that cannot be counted.
 */
export function readTime(time) {
  const types = childrenNamed(time, 'beat-type').map((type) => numberOf(type));
  const beatType = Math.max(...types);
  const beats = childrenNamed(time, 'beats')
    .flatMap((group, index) =>
      textOf(group)
        .split('+')
        .map((count) => (Number(count) * beatType) / types[index]),
    )
    .reduce((sum, count) => sum + count, 0);
  const isCountable =
    BEAT_TYPES.includes(beatType) &&
    Number.isInteger(beats) &&
    beats > 0 &&
    beats <= MAX_BEATS;
  return isCountable ? [beats, beatType] : null;
}

/** The written key signature in fifths; 0 for a non-traditional one. */
export function readKey(key) {
  const fifths = numberOf(fieldsOf(key).fifths, 0);
  return Number.isSafeInteger(fifths) ? fifths : 0;
}

/** A <transpose> as semitones and as steps along the line of fifths. */
export function readTranspose(transpose) {
  const fields = fieldsOf(transpose);
  const chromatic = Math.round(numberOf(fields.chromatic, 0));
  const diatonic = Math.round(numberOf(fields.diatonic, (chromatic * 7) / 12));
  const semitones = chromatic + 12 * numberOf(fields['octave-change'], 0);
  const fifths = 7 * chromatic - 12 * diatonic;
  if (!Number.isSafeInteger(semitones) || !Number.isSafeInteger(fifths)) {
    throw refusal('badValue');
  }
  // Some programs put the octave into only one of the two counts.
  return { semitones, fifths: simplestFifths(fifths) };
}
