import { seededRandom } from '../Music/random.js';
import { midiOf } from '../Music/spelling.js';
import { isLongEnough } from './audibility.js';
import { MS_IN_MINUTE } from './tempoMap.js';

// A figure fills half a bar. Its lengths are in quarters, negative for a rest.
const BEGINNER = [[1, 1], [1, 1], [2], [1, -1], [0.5, 0.5, 1], [1, 0.5, 0.5]];
const INTERMEDIATE = [
  ...BEGINNER.slice(1),
  [1.5, 0.5],
  [0.5, 0.5, 0.5, 0.5],
  [-1, 0.5, 0.5],
  [1, -0.5, 0.5],
];
const ADVANCED = [
  ...INTERMEDIATE,
  [0.5, 1, 0.5],
  [-0.5, 0.5, 0.5, 0.5],
  [0.75, 0.25, 1],
  [0.5, 0.25, 0.25, 1],
  [1 / 3, 1 / 3, 1 / 3, 1],
  [1, 1 / 3, 1 / 3, 1 / 3],
];
const FIGURES = {
  beginner: BEGINNER,
  intermediate: INTERMEDIATE,
  advanced: ADVANCED,
};

const FIGURES_IN_PHRASE = 4;
const LAST_NOTE = [2];
// Nobody reads a wider leap at sight from a note shorter than an eighth.
const WIDEST_QUICK_LEAP = 5;
// Keeps the rhythm's random numbers apart from the melody's.
const SEED_OFFSET = 1000000;

const hasRest = (figure) => figure.some((length) => length < 0);

/** Whether a figure suits the notes ahead, and leaves one for the ending. */
function fits(figure, midis, bpm) {
  const lengths = figure.filter((length) => length > 0);
  return (
    lengths.length < midis.length &&
    lengths.every(
      (length, index) =>
        isLongEnough(midis[index], (length * MS_IN_MINUTE) / bpm) &&
        (length >= 0.5 ||
          Math.abs(midis[index + 1] - midis[index]) <= WIDEST_QUICK_LEAP),
    )
  );
}

/**
 * Sets a melody in the figures of a level, as barsOf takes it. It starts on
 * the downbeat, has a rest in every other bar at least, and ends on a half
 * note. No note is too short to judge at the tempo.
 */
export function mixedRhythm(spellings, { level, seed, bpm }) {
  const random = seededRandom(seed + SEED_OFFSET);
  const left = [...spellings];
  const line = [];
  let previous = null;
  for (let count = 0; left.length > 0; count++) {
    const midis = left.map(midiOf);
    const needsRest = count % FIGURES_IN_PHRASE === 1;
    const mayRest = previous !== null && !hasRest(previous);
    const figures = FIGURES[level].filter(
      (figure) =>
        figure !== previous &&
        (hasRest(figure) ? mayRest : !(needsRest && mayRest)) &&
        fits(figure, midis, bpm),
    );
    previous = figures[Math.floor(random() * figures.length)] ?? LAST_NOTE;
    for (const length of previous) {
      const spelling = length > 0 ? left.shift() : undefined;
      line.push({ spelling, duration: Math.abs(length) });
    }
  }
  return line;
}
