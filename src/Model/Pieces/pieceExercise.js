import { isLongEnough } from '../Exercises/audibility.js';
import { tempoMap } from '../Exercises/tempoMap.js';
import { tuningInEffect } from '../Instruments/targetPitch.js';
import { isAllowed } from '../Settings/limits.js';
import { clickLength } from './clickLength.js';
import { findLine, isInLine, likeliestLine, linesFor } from './lines.js';
import { partOfLine } from './partOfLine.js';
import { scaledTempos } from './pieceScore.js';
import { barRange, barStarts, sharedBars } from './timeline.js';

export const TEMPO_PCT = { min: 50, max: 120, step: 1, stride: 5 };

// A whole quartet opens with about one movement chosen.
const FIRST_BARS_OFFERED = 200;

// Of the notes that can be scored at the slowest tempo.
const SHARE_FOR_A_BEST_SCORE = 0.9;

function partOf(piece, line) {
  return piece.parts.find(({ partId }) => partId === line.partId);
}

/** Whether a run has all of a line's bars, and few notes too fast to score. */
function isWhole(piece, line, { first, bars }, tempos, tempoPct) {
  const notes = partOf(piece, line).notes.filter((note) =>
    isInLine(note, line),
  );
  if (notes.some(({ bar }) => bar < first || bar >= first + bars.length)) {
    return false;
  }
  const starts = barStarts(bars);
  const msAt = tempoMap(tempos);
  let scored = 0;
  let scoredIfSlower = 0;
  for (const { midi, bar, at, duration, tie, tieStop } of notes) {
    const start = starts[bar - first] + at;
    const ms = msAt(start + duration) - msAt(start);
    if (tie || tieStop || isLongEnough(midi + line.shift, ms)) {
      scored += 1;
    } else if (
      isLongEnough(midi + line.shift, (ms * tempoPct) / TEMPO_PCT.min)
    ) {
      scoredIfSlower += 1;
    }
  }
  return scored >= SHARE_FOR_A_BEST_SCORE * (scored + scoredIfSlower);
}

/**
 * An exercise with the params that follow from the piece brought up to date:
 * `title`, `part` (see `partOfLine`), `shift` in semitones, `bpm` of the first
 * clicks, and `isWhole`, which lets a run set the best score.
 * @param {object[]} lines From `linesFor`.
 */
export function withPieceFacts(piece, lines, exercise) {
  const { params } = exercise;
  const line = findLine(lines, params);
  const range = barRange(piece, params.barFrom, params.barTo);
  const tempos = scaledTempos(piece, range, params.tempoPct);
  const [{ bpm }] = tempos;
  const { bars } = partOf(piece, line);
  const { time } = bars[Math.min(range.first, bars.length - 1)];
  return {
    ...exercise,
    params: {
      ...params,
      title: piece.title,
      part: partOfLine(piece, line, lines),
      shift: line.shift,
      bpm: Math.round(bpm / clickLength(time, bpm)),
      isWhole: isWhole(piece, line, range, tempos, params.tempoPct),
    },
  };
}

function allowedOr(value, limit, fallback) {
  return isAllowed(value, limit) ? value : fallback;
}

/**
 * An exercise on a piece: its likeliest line from the start at full tempo,
 * unless `choices` say otherwise. Those that the piece can't meet are ignored.
 * @param {object} piece A parsed piece with its `id` and `title`.
 * @param {'piece'|'orchestra'} type
 * @param {object} [choices] Any of `partId` with `staff` and `voice`,
 *   `barFrom`, `barTo`, `tempoPct`, `metronome` and `tuning`.
 * @returns {?object} Null if the instrument has no line in the piece.
 */
export function pieceExercise(piece, type, instrument, choices = {}) {
  const lines = linesFor(piece, instrument);
  const line = findLine(lines, choices) ?? likeliestLine(lines, instrument);
  if (!line) {
    return null;
  }
  const bars = sharedBars(piece);
  const limit = {
    min: bars[0].number,
    max: bars[bars.length - 1].number,
    step: 1,
  };
  const entry = partOf(piece, line).notes.find((note) => isInLine(note, line));
  // Nobody wants to count rests alone.
  const first = type === 'piece' ? entry.bar : 0;
  const lastOffered = bars[first + FIRST_BARS_OFFERED - 1]?.number ?? limit.max;
  const barFrom = allowedOr(choices.barFrom, limit, bars[first].number);
  return withPieceFacts(piece, lines, {
    type,
    instrument,
    params: {
      pieceId: piece.id,
      partId: line.partId,
      staff: line.staff,
      voice: line.voice,
      barFrom,
      barTo: Math.max(barFrom, allowedOr(choices.barTo, limit, lastOffered)),
      tempoPct: allowedOr(choices.tempoPct, TEMPO_PCT, 100),
      metronome: choices.metronome ?? type === 'piece',
      tuning: tuningInEffect(instrument, { tuning: choices.tuning }),
      pacing: 'timed',
    },
  });
}
