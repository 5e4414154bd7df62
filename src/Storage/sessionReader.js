import { exerciseIdentity } from '../Model/Exercises/exerciseIdentity.js';
import { filedExercise } from '../Model/Exercises/kinds.js';
import { instrumentOf } from '../Model/Settings/profiles.js';
import { DAY_MS } from '../Model/Statistics/days.js';
import { groupsOf } from '../Model/groupsOf.js';
import { allOf, FINISHED, HEARD, INTEGER, ofProfile } from './sql.js';

export const PAGE_SIZE = 30;
const TREND_LENGTH = 5;

// Advice looks this far back, so that a habit that is gone is soon forgotten.
const RECENT = { sessions: 20, notes: 240, days: 30 };

const SELECT_SESSION = `
  SELECT id, type, profile_id AS profileId, params, level,
    reference_hz AS referenceHz, tolerance_cents AS toleranceCents,
    started_at AS startedAt, day, duration_sec AS durationSec, state,
    note_count AS noteCount, accuracy_pct AS accuracyPct,
    mean_abs_cents AS meanAbsCents, rhythm_pct AS rhythmPct,
    is_delay_measured AS isDelayMeasured, string_cents AS stringCents,
    CASE WHEN type IN ('piece', 'orchestra') THEN
      (SELECT title FROM piece WHERE instr(session.params, '"' || piece.id || '"'))
    END AS title
  FROM session`;

const NOTE_COLUMNS = `
  session_id AS sessionId, note_index AS "index", target_midi AS targetMidi,
  target_onset_ms AS targetOnsetMs, spelling, string, finger, position, verdict,
  cents_offset AS centsOffset, onset_error_ms AS onsetErrorMs, slip,
  is_adrift AS isAdrift`;

const NEWEST_FIRST = 'ORDER BY started_at DESC, id DESC';

/** `title` is an imported piece's present one, which may have changed since. */
function toSession({
  type,
  params,
  title,
  isDelayMeasured,
  stringCents,
  ...session
}) {
  const instrument = instrumentOf(session.profileId);
  return {
    ...session,
    isDelayMeasured: isDelayMeasured === null ? null : Boolean(isDelayMeasured),
    stringCents: JSON.parse(stringCents),
    exercise: filedExercise(type, instrument, {
      ...JSON.parse(params),
      ...(title && { title }),
    }),
  };
}

function toNote(row) {
  return {
    ...row,
    id: `${row.sessionId}:${row.index}`,
    isAdrift: Boolean(row.isAdrift),
    contour: JSON.parse(row.contour),
  };
}

/** The condition for sessions that come before one in time, if one is given. */
function earlierThan(session) {
  return [
    `started_at <= ${INTEGER} AND (started_at < ${INTEGER} OR id < ?)`,
    session?.startedAt,
    session?.startedAt,
    session?.id,
  ];
}

/** Sessions from a local day on. The bound on time only shortens the search. */
function since(day) {
  if (day === null || day === undefined) {
    return [];
  }
  return [
    [`started_at >= ${INTEGER}`, (day - 1) * DAY_MS],
    [`day >= ${INTEGER}`, day],
  ];
}

/** A session with its notes, or null. */
export async function readSession(database, id) {
  const [[row], notes] = await Promise.all([
    database.query(`${SELECT_SESSION} WHERE id = ?`, [id]),
    database.query(
      `SELECT ${NOTE_COLUMNS}, detected_hz AS detectedHz, contour FROM note_result
       WHERE session_id = ? ORDER BY note_index`,
      [id],
    ),
  ]);
  return row ? { ...toSession(row), notes: notes.map(toNote) } : null;
}

/** Reads of single sessions and of short lists of them. */
export function sessionReader(database) {
  async function newest(limit, index, conditions) {
    const [where, params] = allOf(conditions);
    const rows = await database.query(
      `${SELECT_SESSION} INDEXED BY ${index}
       WHERE ${where} ${NEWEST_FIRST} LIMIT ${limit}`,
      params,
    );
    return rows.map(toSession);
  }

  return {
    getSession: (id) => readSession(database, id),

    /**
     * A page of finished sessions, newest first.
     *
     * @param filter `{profileId, type, fromDay, toDay}`; null means any
     * @param [after] the last session of the page before
     */
    listSessions({ profileId, type, fromDay, toDay }, after) {
      return newest(PAGE_SIZE, 'session_by_time', [
        ofProfile(profileId),
        ['type = ?', type],
        [FINISHED],
        earlierThan(after),
        ...since(fromDay),
        [`day <= ${INTEGER}`, toDay],
      ]);
    },

    /** The newest finished session up to a day, if one is given; or null. */
    async lastSession(profileId, toDay) {
      const [session] = await newest(1, 'session_by_time', [
        ofProfile(profileId),
        [FINISHED],
        [`day <= ${INTEGER}`, toDay],
      ]);
      return session ?? null;
    },

    /** The last completed sessions of the same exercise before one, oldest first. */
    async trendBefore(session) {
      const sessions = await newest(TREND_LENGTH, 'session_by_exercise', [
        ['exercise_id = ?', exerciseIdentity(session.exercise)],
        ofProfile(session.profileId),
        ["state = 'completed'"],
        earlierThan(session),
      ]);
      return sessions.reverse();
    },

    /**
     * The heard sessions of its profile shortly before one, newest first, with
     * what advice needs of their notes. One too long to fit is left out.
     */
    async runsBefore(session) {
      let room = RECENT.notes;
      const runs = [];
      for (const run of await newest(RECENT.sessions, 'session_by_time', [
        ofProfile(session.profileId),
        [HEARD],
        earlierThan(session),
        ...since(session.day - RECENT.days),
      ])) {
        if (run.noteCount <= room) {
          room -= run.noteCount;
          runs.push(run);
        }
      }
      if (runs.length === 0) {
        return [];
      }
      const rows = await database.query(
        `SELECT ${NOTE_COLUMNS} FROM note_result
         WHERE session_id IN (${runs.map(() => '?').join(',')})
         ORDER BY session_id, note_index`,
        runs.map(({ id }) => id),
      );
      const notes = groupsOf(rows, ({ sessionId }) => sessionId);
      return runs.map((run) => ({ ...run, notes: notes.get(run.id) ?? [] }));
    },
  };
}
