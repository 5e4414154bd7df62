import { planScore } from '../Exercises/planScore.js';
import { sumOf } from '../numbers.js';
import { withClicks } from './clickLength.js';
import { findLine, isInLine, linesFor, linesOf } from './lines.js';
import { withPieceFacts } from './pieceExercise.js';
import { scaledTempos, writtenBars } from './pieceScore.js';
import { soundingNotes } from './soundingNotes.js';
import { barRange, barStarts } from './timeline.js';

const ORCHESTRA = { countInBars: 2, sightBars: 2 };
const ALONE = { countInBars: 1, sightBars: null };

/** What all the other lines play within a range, timed from its start. */
function accompanimentOf(piece, line, { first, bars }) {
  const starts = [...Array(first).fill(0), ...barStarts(bars)];
  return linesOf(piece)
    .flatMap(({ part, staff }) => {
      const notes = part.notes.filter(
        (note) =>
          note.staff === staff &&
          !note.isHarmonic &&
          note.bar >= first &&
          note.bar < starts.length &&
          !(part.partId === line.partId && isInLine(note, line)),
      );
      return soundingNotes({ notes, bars: part.bars }, starts);
    })
    .sort((a, b) => a.start - b.start);
}

/** How long an exercise on a piece lasts, in minutes, without planning it. */
export function pieceMinutes(piece, { barFrom, barTo, tempoPct }) {
  const range = barRange(piece, barFrom, barTo);
  const end = sumOf(range.bars, ({ length }) => length);
  return scaledTempos(piece, range, tempoPct).reduce(
    (minutes, { at, bpm }, index, all) =>
      minutes + ((all[index + 1]?.at ?? end) - at) / bpm,
    0,
  );
}

/** The plan of an exercise from `pieceExercise`. */
export function planPiece(piece, asked, level) {
  const lines = linesFor(piece, asked.instrument);
  const exercise = withPieceFacts(piece, lines, asked);
  const { type, instrument, params } = exercise;
  const line = findLine(lines, params);
  const range = barRange(piece, params.barFrom, params.barTo);
  const tempos = scaledTempos(piece, range, params.tempoPct);
  const bars = withClicks(writtenBars(piece, line, range), tempos);
  const score = { instrument, level, tempos, bars };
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
