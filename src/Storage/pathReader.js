import { filedExercise } from '../Model/Exercises/kinds.js';
import { GRADE_PCT } from '../Model/Routine/grades.js';
import { instrumentOf } from '../Model/Settings/profiles.js';
import { latestDay } from '../Model/Statistics/periods.js';
import { allOf, HEARD, INTEGER, ofProfile } from './sql.js';

// How often the statement of `stepRecords` goes through a step's runs.
const SEARCHES = 5;

function reaches(grade) {
  return `MIN(accuracy_pct, rhythm_pct) >= ${GRADE_PCT[grade]}`;
}

function toRecord({ firstGoodDay, lastGoodDay, hasFlawless, days, ...last }) {
  const { day, params, accuracyPct, rhythmPct } = last;
  const goodDays = new Set([firstGoodDay, lastGoodDay]).size;
  return {
    goodDays: firstGoodDay === null ? 0 : goodDays,
    hasFlawless: Boolean(hasFlawless),
    days,
    last: { day, bpm: JSON.parse(params).bpm, accuracyPct, rhythmPct },
  };
}

/** Reads of how the steps of the path, and a day, have gone. */
export function pathReader(database) {
  return {
    /**
     * @param {string[]} identities Of exercises in time.
     * @param filter `{profileId, toDay}`, and `fromMs` to leave out older runs.
     * @returns {Promise<Object<string, StepRecord>>} For those that were played.
     */
    async stepRecords(identities, { profileId, toDay, fromMs }) {
      const [where, params] = allOf([
        ofProfile(profileId),
        // A run in which nothing was heard has no rhythm.
        ["state = 'completed' AND rhythm_pct IS NOT NULL"],
        [`day <= ${INTEGER}`, toDay],
        [`started_at >= ${INTEGER}`, fromMs],
      ]);
      const runs = `FROM session INDEXED BY session_by_step
        WHERE exercise_id = identity AND ${where}`;
      const goodDay = `SELECT day ${runs} AND ${reaches('good')} ORDER BY day`;
      // Each search stops at its first hit, and a step with two good days needs
      // no more. So years of reviews are never read.
      const untilPassed = (figure) =>
        `CASE WHEN firstGoodDay < lastGoodDay THEN 0
           ELSE (SELECT ${figure} ${runs}) END`;
      const sql = `
        SELECT step.*, day, params,
          accuracy_pct AS accuracyPct, rhythm_pct AS rhythmPct,
          ${untilPassed(`MAX(${reaches('flawless')})`)} AS hasFlawless,
          ${untilPassed('COUNT(DISTINCT day)')} AS days
        FROM (
          SELECT identity, (${goodDay} LIMIT 1) AS firstGoodDay,
            (${goodDay} DESC LIMIT 1) AS lastGoodDay,
            (SELECT rowid ${runs}
              ORDER BY day DESC, started_at DESC LIMIT 1) AS lastRow
          FROM (${identities.map(() => 'SELECT ? AS identity').join(' UNION ')})
        ) step
        CROSS JOIN session ON session.rowid = lastRow`;
      const rows = await database.query(sql, [
        ...Array(SEARCHES).fill(params).flat(),
        ...identities,
      ]);
      return Object.fromEntries(
        rows.map((row) => [row.identity, toRecord(row)]),
      );
    },

    /** Each finger's mean cents from one day to another, wrong notes apart. */
    async fingerLeans(profileId, fromDay, toDay) {
      const [where, values] = allOf([
        ofProfile(profileId),
        [`day BETWEEN ${INTEGER} AND ${INTEGER}`, fromDay, toDay],
        ['finger IS NOT NULL AND ABS(cents_offset) <= 50'],
      ]);
      const rows = await database.query(
        `SELECT finger, AVG(cents_offset) AS cents
         FROM session s INDEXED BY session_by_day
           CROSS JOIN note_result n ON n.session_id = s.id
         WHERE ${where} GROUP BY finger`,
        values,
      );
      return Object.fromEntries(
        rows.map(({ finger, cents }) => [finger, cents]),
      );
    },

    /**
     * The completed sessions of a day in which something was heard, oldest
     * first. Those after midnight count too, so that a day can be finished.
     */
    async runsFrom(profileId, day) {
      const [where, values] = allOf([
        ofProfile(profileId),
        [`day BETWEEN ${INTEGER} AND ${INTEGER}`, day, latestDay(day)],
        [`state = 'completed' AND ${HEARD}`],
      ]);
      const rows = await database.query(
        `SELECT type, params, duration_sec AS durationSec,
           accuracy_pct AS accuracyPct, rhythm_pct AS rhythmPct,
           mean_abs_cents AS meanAbsCents, tolerance_cents AS toleranceCents
         FROM session INDEXED BY session_by_day
         WHERE ${where} ORDER BY started_at`,
        values,
      );
      const instrument = instrumentOf(profileId);
      return rows.map(({ type, params, ...figures }) => ({
        ...figures,
        exercise: filedExercise(type, instrument, JSON.parse(params)),
      }));
    },
  };
}
