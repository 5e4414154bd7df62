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

/** A line's part with only the line's notes. */
function ownPart(piece, line) {
  const part = piece.parts.find(({ partId }) => partId === line.partId);
  return { ...part, notes: part.notes.filter((note) => isInLine(note, line)) };
}

/** Whether a run has all of a line's bars, and few notes too fast to score. */
function isWhole(piece, line, range, tempoPct) {
  const { first, bars } = range;
  const part = ownPart(piece, line);
  const isInside = ({ bar }) => bar >= first && bar < first + bars.length;
  if (!part.notes.every(isInside)) {
    return false;
  }
  const starts = barStarts(bars);
  function audibleAt(pct) {
    const msAt = tempoMap(scaledTempos(piece, range, pct));
    return part.notes.filter(({ midi, bar, at, duration, tie, tieStop }) => {
      const start = starts[bar - first] + at;
      const ms = msAt(start + duration) - msAt(start);
      return tie || tieStop || isLongEnough(midi + line.shift, ms);
    }).length;
  }
  return (
    audibleAt(tempoPct) >= SHARE_FOR_A_BEST_SCORE * audibleAt(TEMPO_PCT.min)
  );
}

/**
 * An exercise with the params that follow from the piece brought up to date:
 * `title`, `part` (see `partOfLine`), `shift` in semitones, `bpm` of the first
 * clicks, and `isWhole`, which lets a run set the best score.
 */
export function withPieceFacts(piece, exercise) {
  const { instrument, params } = exercise;
  const lines = linesFor(piece, instrument);
  const line = findLine(lines, params);
  const range = barRange(piece, params.barFrom, params.barTo);
  const [{ bpm }] = scaledTempos(piece, range, params.tempoPct);
  const { bars } = piece.parts.find(({ partId }) => partId === line.partId);
  const { time } = bars[Math.min(range.first, bars.length - 1)];
  return {
    ...exercise,
    params: {
      ...params,
      title: piece.title,
      part: partOfLine(piece, line, lines),
      shift: line.shift,
      bpm: Math.round(bpm / clickLength(time, bpm)),
      isWhole: isWhole(piece, line, range, params.tempoPct),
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
  const numbers = sharedBars(piece).map(({ number }) => number);
  const limit = { min: numbers[0], max: numbers[numbers.length - 1], step: 1 };
  // Nobody wants to count rests alone.
  const first = type === 'piece' ? ownPart(piece, line).notes[0].bar : 0;
  const lastOffered = numbers[first + FIRST_BARS_OFFERED - 1] ?? limit.max;
  const barFrom = allowedOr(choices.barFrom, limit, numbers[first]);
  return withPieceFacts(piece, {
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
