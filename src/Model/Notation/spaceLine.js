import { openingSign } from './signs.js';
import { spaceBar } from './spacing.js';

/** So many notes after the one being played should be in view. */
export const NOTES_AHEAD = 6;

// What a phone 360 points wide has for the clef, the key and those notes, with
// its staff near the size of print.
const READING_WIDTH = 328;
// The shares of their usual extra room that longer notes get, in turn.
const SHARES = [1, 0.75, 0.5, 0.25, 0];

/** The most room that so many steps from one note to the next take. */
export function widestSteps(noteXs, steps) {
  return noteXs.reduce(
    (width, x, index) =>
      Math.max(width, x - noteXs[Math.max(0, index - steps)]),
    0,
  );
}

function showsEnoughAhead(bars) {
  const noteXs = [];
  for (const bar of bars) {
    for (const { x, event } of bar.symbols) {
      if (event.noteIndex !== undefined) {
        noteXs[event.noteIndex] ??= bar.x + x;
      }
    }
  }
  const opening = openingSign({ clef: 'treble', fifths: bars[0].fifths });
  return opening.width + widestSteps(noteXs, NOTES_AHEAD) <= READING_WIDTH;
}

/**
 * Gives each bar its `x` and `width`, and returns the width of the line. An
 * exercise is set as closely as it must be to show the notes ahead. A piece is
 * not, or one long rest would crowd all of it.
 */
export function spaceLine(bars, symbols, { isExercise }) {
  // A line of long notes only is set as closely as one of quarters.
  const unit = Math.max(
    1,
    symbols.reduce(
      (shortest, { duration }) => Math.min(shortest, duration),
      Infinity,
    ),
  );
  let x;
  for (const share of SHARES) {
    x = 0;
    for (const [index, bar] of bars.entries()) {
      const [before, after] = [bars[index - 1], bars[index + 1]];
      Object.assign(bar, { x }, spaceBar(bar, before, after, { unit, share }));
      x += bar.width;
    }
    if (!isExercise || showsEnoughAhead(bars)) {
      break;
    }
  }
  return x;
}
