import { planScore } from '../Exercises/planScore.js';
import {
  findLine,
  isInLine,
  likeliestLine,
  linesFor,
  linesOf,
} from './lines.js';
import { scaledTempos, writtenBars } from './pieceScore.js';
import { soundingNotes } from './soundingNotes.js';
import { barRange, barStarts, sharedBars } from './timeline.js';

export const TEMPO_PCT = { min: 50, max: 120, step: 5 };

const ORCHESTRA = { countInBars: 2, sightBars: 2 };
const ALONE = { countInBars: 1, sightBars: null };

// A whole quartet opens with about one movement chosen.
const FIRST_BARS_OFFERED = 200;

/** What all the other lines play within a range, timed from its start. */
function accompanimentOf(piece, line, { first, bars }) {
  const starts = [...Array(first).fill(0), ...barStarts(bars)];
  return linesOf(piece)
    .flatMap(({ part, staff }) => {
      const notes = part.notes.filter(
        (note) =>
          note.staff === staff &&
          note.bar >= first &&
          note.bar < starts.length &&
          !(part.partId === line.partId && isInLine(note, line)),
      );
      return soundingNotes({ notes, bars: part.bars }, starts);
    })
    .sort((a, b) => a.start - b.start);
}

/** The indexes of the bars with a line's first and last note. */
function extentOf(piece, line) {
  const { notes } = piece.parts.find((part) => part.partId === line.partId);
  const own = notes.filter((note) => isInLine(note, line));
  return { entry: own[0].bar, close: own[own.length - 1].bar };
}

/**
 * An exercise on a piece: its likeliest line from the start at full tempo,
 * unless `choices` say otherwise.
 * @param {object} piece A parsed piece with its `id` and `title`.
 * @param {'piece'|'orchestra'} type
 * @param {object} [choices] Any of `partId` with `staff` and `voice`,
 *   `barFrom`, `barTo`, `tempoPct` and `metronome`.
 * @returns {?object} Null if the instrument has no line in the piece.
 */
export function pieceExercise(piece, type, instrument, choices = {}) {
  const lines = linesFor(piece, instrument);
  const line = findLine(lines, choices) ?? likeliestLine(lines, instrument);
  if (!line) {
    return null;
  }
  const { entry, close } = extentOf(piece, line);
  // Nobody wants to count rests alone.
  const first = type === 'piece' ? entry : 0;
  const bars = sharedBars(piece).slice(first, first + FIRST_BARS_OFFERED);
  const {
    barFrom = bars[0].number,
    barTo = bars[bars.length - 1].number,
    tempoPct = 100,
    metronome = type === 'piece',
  } = choices;
  const range = barRange(piece, barFrom, barTo);
  return {
    type,
    instrument,
    params: {
      pieceId: piece.id,
      title: piece.title,
      partId: line.partId,
      staff: line.staff,
      voice: line.voice,
      barFrom,
      barTo,
      // Only the whole of a line can set the piece's best score.
      isWhole: range.first <= entry && close < range.first + range.bars.length,
      tempoPct,
      bpm: Math.round(scaledTempos(piece, range, tempoPct)[0].bpm),
      metronome,
      pacing: 'timed',
    },
  };
}

/** How long an exercise on a piece lasts, in minutes, without planning it. */
export function pieceMinutes(piece, { barFrom, barTo, tempoPct }) {
  const range = barRange(piece, barFrom, barTo);
  const end = range.bars.reduce((total, { length }) => total + length, 0);
  return scaledTempos(piece, range, tempoPct).reduce(
    (minutes, { at, bpm }, index, all) =>
      minutes + ((all[index + 1]?.at ?? end) - at) / bpm,
    0,
  );
}

/** The plan of an exercise from `pieceExercise`. */
export function planPiece(piece, exercise, level) {
  const { type, instrument, params } = exercise;
  const line = findLine(linesFor(piece, instrument), params);
  const range = barRange(piece, params.barFrom, params.barTo);
  const score = {
    instrument,
    level,
    tempos: scaledTempos(piece, range, params.tempoPct),
    bars: writtenBars(piece, line, range),
  };
  return planScore(
    score,
    type === 'orchestra'
      ? {
          exercise,
          ...ORCHESTRA,
          accompaniment: accompanimentOf(piece, line, range),
        }
      : { exercise, ...ALONE, accompaniment: [] },
  );
}
