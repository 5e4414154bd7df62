import { meanBy, sumOf } from '../numbers.js';
import { hasPitch, splitBy } from './triesOf.js';

/** The most notes that one drill works on. */
const DRILL_NOTES = 3;

export function placeOf({ spelling, string, finger, position }) {
  return { spelling, string, finger, position };
}

function distanceOf({ cents }) {
  return Math.abs(cents);
}

/**
 * How some tries went. A wrong or missed note is a try that was not in tune; a
 * late one is judged by its pitch.
 *
 * @returns `{tries, inTune, cents}`, with the mean distance of those heard
 */
export function recordOf(tries, toleranceCents) {
  const heard = tries.filter(hasPitch);
  return {
    tries: tries.length,
    inTune: heard.filter((one) => distanceOf(one) <= toleranceCents).length,
    cents: meanBy(heard, distanceOf),
  };
}

/**
 * What a drill on some faulty tries needs.
 *
 * @param faulty The notes that lie furthest off among these become the focus.
 * @returns `{focus, before}`: places on the fingerboard, and the record of
 *   those notes in the run
 */
export function focusOn(faulty, { result, tries }) {
  const worst = splitBy(faulty, 'targetMidi')
    .sort((a, b) => sumOf(b, distanceOf) - sumOf(a, distanceOf))
    .slice(0, DRILL_NOTES)
    .map(([first]) => first);
  const led = tries.filter(({ note }) =>
    worst.some((one) => one.note.targetMidi === note.targetMidi),
  );
  return {
    focus: worst.map(({ note }) => placeOf(note)),
    before: recordOf(led, result.toleranceCents),
  };
}
