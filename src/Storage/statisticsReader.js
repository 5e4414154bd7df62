import { COUNTERS, IN_PLACE, NO_STRING, NOTE_SUMS } from './noteTotals.js';
import { allOf, FINISHED, HEARD, INTEGER, ofProfile } from './sql.js';

function matching({ profileId, type, fromDay, toDay }, ...more) {
  return allOf([
    ofProfile(profileId),
    ['type = ?', type],
    [`day >= ${INTEGER}`, fromDay],
    [`day <= ${INTEGER}`, toDay],
    ...more,
  ]);
}

function ofCompleted(column) {
  return `CASE WHEN state = 'completed' THEN ${column} END`;
}

const DAY_SUMS = {
  sessions: 'COUNT(*)',
  seconds: 'SUM(duration_sec)',
  accuracyCount: `COUNT(${ofCompleted('accuracy_pct')})`,
  accuracySum: `TOTAL(${ofCompleted('accuracy_pct')})`,
  centsCount: `COUNT(${ofCompleted('mean_abs_cents')})`,
  centsSum: `TOTAL(${ofCompleted('mean_abs_cents')})`,
};

function toNoteTotal(row) {
  return {
    spelling: row.spelling,
    midi: row.midi,
    string: row.string === NO_STRING ? null : row.string,
    tries: row.tries,
    inTune: row.in_tune,
    late: row.late,
    missed: row.missed,
    lean: {
      count: row.lean_count,
      sum: row.lean_sum / 10,
      squares: row.lean_squares / 100,
    },
  };
}

/**
 * Sums over many sessions. A filter is `{profileId, type, fromDay, toDay}`, where
 * a null type or day means any.
 */
export function statisticsReader(database) {
  function allTimeNotes(filter) {
    const [where, params] = matching(filter, ['tries > 0']);
    return database.query(
      `SELECT spelling, string, midi,
         ${COUNTERS.map((name) => `SUM(${name}) AS ${name}`).join(', ')}
       FROM note_total WHERE ${where} GROUP BY spelling, string`,
      params,
    );
  }

  function recentNotes(filter) {
    const [where, params] = matching(filter, [HEARD], [IN_PLACE]);
    return database.query(
      `SELECT ${NOTE_SUMS}
       FROM session s INDEXED BY session_by_day
         CROSS JOIN note_result n ON n.session_id = s.id
       WHERE ${where} GROUP BY n.spelling, n.string`,
      params,
    );
  }

  return {
    /** The `first` and `last` day with practice; null if there is none. */
    async playedDays(filter) {
      const [where, params] = matching(filter, [FINISHED]);
      const end = (order) => `
        SELECT day FROM session INDEXED BY session_by_day
        WHERE ${where} ORDER BY day ${order} LIMIT 1`;
      const [days] = await database.query(
        `SELECT (${end('ASC')}) AS "first", (${end('DESC')}) AS "last"`,
        [...params, ...params],
      );
      return days;
    },

    /**
     * A row for each `span` days with practice, counted `back` from `lastDay`.
     * Accuracy and cents are sums over the completed sessions, each with its
     * count.
     */
    spanTotals(filter, { lastDay, span }) {
      const [where, params] = matching(
        filter,
        [FINISHED],
        [`day <= ${INTEGER}`, lastDay],
      );
      const sums = Object.entries(DAY_SUMS);
      // By day first, which follows the index and leaves few rows to sort.
      return database.query(
        `SELECT (${INTEGER} - day) / ${INTEGER} AS back,
           ${sums.map(([name]) => `SUM(${name}) AS ${name}`).join(', ')}
         FROM (
           SELECT day, ${sums.map(([name, sql]) => `${sql} AS ${name}`).join(', ')}
           FROM session INDEXED BY session_by_day WHERE ${where} GROUP BY day
         ) GROUP BY back`,
        [lastDay, span, ...params],
      );
    },

    /** A row for each spelling on each string; `lean` sums its cents. */
    async noteTotals(filter) {
      const isAllTime = (filter.fromDay ?? null) === null;
      const rows = await (isAllTime ? allTimeNotes : recentNotes)(filter);
      return rows.map(toNoteTotal);
    },

    /** A row for each key (see keyOf) that was practised. */
    keyTotals(filter) {
      const [where, params] = matching(
        filter,
        ['music_key IS NOT NULL'],
        [HEARD],
      );
      return database.query(
        `SELECT music_key AS "key", SUM(note_count) AS tries,
           SUM(in_tune_count) AS inTune
         FROM session INDEXED BY session_by_key
         WHERE ${where} GROUP BY music_key`,
        params,
      );
    },

    /** Days in a row with practice, ending today or yesterday. */
    async daysInARow(profileId, today) {
      const practised = `
        SELECT day FROM session INDEXED BY session_by_day
        WHERE profile_id = ? AND ${FINISHED}`;
      const [{ days }] = await database.query(
        `WITH RECURSIVE run(on_day) AS (
           SELECT MAX(day) FROM (${practised}
             AND day BETWEEN ${INTEGER} AND ${INTEGER})
           UNION ALL
           SELECT on_day - 1 FROM run
           WHERE EXISTS (${practised} AND day = on_day - 1)
         )
         SELECT COUNT(on_day) AS days FROM run`,
        [profileId, today - 1, today, profileId],
      );
      return days;
    },
  };
}
