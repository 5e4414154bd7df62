import { exerciseIdentity } from '../Model/Exercises/exerciseIdentity.js';
import { kindOf } from '../Model/Exercises/kinds.js';
import { summarise } from '../Model/Scoring/summarise.js';
import {
  isWorthSaving,
  keyOf,
  leanOf,
} from '../Model/Statistics/sessionRules.js';
import { deleteForGood } from './deleteForGood.js';
import { addToTotals, takeFromTotals } from './noteTotals.js';
import { readSession } from './sessionReader.js';
import { putRows } from './sql.js';

// A session holds no text of the player's, and deleting one must be quick.
const QUICK_REWRITE_BYTES = 4e6;

function rounded(value) {
  return typeof value === 'number' ? Math.round(value) : null;
}

function flag(value) {
  return typeof value === 'boolean' ? Number(value) : null;
}

function putNotes(sessionId, notes) {
  const rows = notes.map((note) => {
    const lean = leanOf(note);
    return {
      session_id: sessionId,
      note_index: note.index,
      target_midi: note.targetMidi,
      target_onset_ms: rounded(note.targetOnsetMs),
      spelling: note.spelling,
      string: note.string,
      finger: note.finger,
      position: note.position,
      verdict: note.verdict,
      detected_hz: note.detectedHz,
      cents_offset: note.centsOffset,
      onset_error_ms: rounded(note.onsetErrorMs),
      lean_tenths: lean === null ? null : Math.round(lean * 10),
      slip: note.slip ?? 0,
      is_adrift: flag(note.isAdrift) ?? 0,
      contour: note.contour && JSON.stringify(note.contour),
    };
  });
  return putRows('note_result', rows);
}

/** @param [notes] all of them, once the session has ended */
function putSession(session, notes) {
  const { exercise } = session;
  const { pieceId, isWhole = true } = exercise.params;
  const figures = notes && summarise(notes);
  const exerciseId = exerciseIdentity(exercise);
  const type = kindOf(exercise).filedUnder;
  const params = JSON.stringify(exercise.params);
  return [
    ...putRows('exercise', [{ id: exerciseId, type, params }]),
    ...putRows('session', [
      {
        id: session.id,
        exercise_id: exerciseId,
        profile_id: session.profileId,
        type,
        params,
        music_key: keyOf(exercise),
        whole_piece_id: isWhole ? pieceId : null,
        level: session.level,
        reference_hz: session.referenceHz,
        tolerance_cents: session.toleranceCents,
        started_at: session.startedAt,
        day: session.day,
        duration_sec: session.durationSec,
        state: session.state,
        note_count: figures?.noteCount,
        in_tune_count: figures?.counts.inTune,
        accuracy_pct: figures?.accuracyPct,
        mean_abs_cents: figures?.meanAbsCents,
        rhythm_pct: figures?.rhythmPct,
        is_delay_measured: flag(session.isDelayMeasured),
        string_cents:
          session.stringCents && JSON.stringify(session.stringCents),
      },
    ]),
  ];
}

function removeSession(id) {
  return [
    takeFromTotals(id),
    ['DELETE FROM note_result WHERE session_id = ?', [id]],
    [
      `DELETE FROM exercise
       WHERE id = (SELECT exercise_id FROM session WHERE id = ?)
         AND NOT EXISTS (SELECT 1 FROM session
           WHERE exercise_id = exercise.id AND session.id <> ?)`,
      [id, id],
    ],
    ['DELETE FROM session WHERE id = ?', [id]],
  ];
}

/**
 * Writes of sessions. Each is one atomic batch, and safe to repeat.
 *
 * A session is `{id, profileId, exercise, level, referenceHz, toleranceCents,
 * startedAt, day, durationSec, state}`. It may also have `isDelayMeasured`, and
 * `stringCents`: what the Tuner had read that day, by string. A result is a
 * session with its `notes`.
 */
export function sessionWriter(database) {
  /**
   * Replaces whatever is stored of a session with its notes, its figures and
   * its share of the totals, or with nothing if it is too short to keep.
   */
  async function finishSession(result) {
    const statements = removeSession(result.id);
    if (isWorthSaving(result)) {
      statements.push(
        ...putSession(result, result.notes),
        ...putNotes(result.id, result.notes),
        addToTotals(result.id),
      );
    }
    await database.batch(statements);
  }

  return {
    finishSession,

    /** Stores a running or paused session and the notes judged since the last call. */
    saveUnfinishedSession(session, newNotes) {
      return database.batch([
        ...putSession(session),
        ...putNotes(session.id, newNotes),
      ]);
    },

    /** At launch: ends as aborted each session that the app was killed in. */
    async recoverSessions() {
      const rows = await database.query(
        "SELECT id FROM session WHERE state IN ('running', 'paused')",
        [],
      );
      for (const { id } of rows) {
        const result = await readSession(database, id);
        await finishSession({ ...result, state: 'aborted' });
      }
    },

    deleteSession(id) {
      return deleteForGood(database, removeSession(id), QUICK_REWRITE_BYTES);
    },
  };
}
