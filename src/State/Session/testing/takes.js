import { defaultExercise } from '../../../Model/Exercises/defaultExercise';
import { pieceExercise } from '../../../Model/Pieces/pieceExercise';
import { planPiece } from '../../../Model/Pieces/planPiece';
import { readBundledPiece } from '../../../Model/Pieces/readBundledPiece';
import { playNotes } from '../../../Model/Pitch/testing/player';
import { firstSettings } from '../../../Model/Settings/settings';
import { backingFor } from '../../../Model/Sound/backingFor';

/** One octave of C major on the violin, at half a second a note. */
export function scaleExercise(choices) {
  return defaultExercise('scale', firstSettings('en'), {
    key: 'C',
    mode: 'major',
    octaves: 1,
    pacing: 'timed',
    bpm: 120,
    ...choices,
  });
}

/** The plan of two bars of a violin part in Orchestra mode. */
export function shortOrchestra() {
  const id = 'ensemble-ode-to-joy';
  const piece = readBundledPiece(id);
  const exercise = pieceExercise(piece, 'orchestra', 'violin', {
    barFrom: 1,
    barTo: 2,
  });
  return planPiece(piece, exercise, 'beginner');
}

/**
 * What the microphone hears of a player with headphones, from the moment the
 * count-in is started until plan time `untilMs`, or the end.
 * @param {Object} [options.changes] By note index, fields for the synthetic
 *   player, or null for a note left out.
 */
export function takeOf(plan, { fromMs = 0, untilMs, changes = {} } = {}) {
  const { startMs } = backingFor(plan, { fromMs, referenceHz: 440 });
  const notes = plan.notes
    .filter(
      ({ index, onsetMs }) => onsetMs >= fromMs && changes[index] !== null,
    )
    .map((note) => ({ ...note, ...changes[note.index] }));
  return playNotes(notes, {
    startMs: -startMs,
    lengthMs: (untilMs ?? plan.durationMs + 1000) - startMs,
  });
}

/** One note held for most of a second, and the breath after it. */
export function heldNote(midi, cents = 0) {
  return playNotes([{ midi, cents, onsetMs: 100, durationMs: 700 }], {
    lengthMs: 900,
  });
}
