import { HEARD } from './sql.js';

/** Stands for "no string" where a key can't be null. */
export const NO_STRING = -1;

/** The columns of note_total, summed from note_result rows named `n`. */
export const NOTE_SUMS = `
  n.spelling AS spelling, IFNULL(n.string, ${NO_STRING}) AS string,
  n.target_midi AS midi, COUNT(*) AS tries,
  SUM(n.verdict = 'inTune') AS in_tune, SUM(n.verdict = 'late') AS late,
  SUM(n.verdict = 'missed') AS missed, COUNT(n.lean_tenths) AS lean_count,
  IFNULL(SUM(n.lean_tenths), 0) AS lean_sum,
  IFNULL(SUM(n.lean_tenths * n.lean_tenths), 0) AS lean_squares`;

/** Holds for the notes `n` that count: none says anything once the place is lost. */
export const IN_PLACE = 'n.is_adrift = 0';

export const COUNTERS = [
  'tries',
  'in_tune',
  'late',
  'missed',
  'lean_count',
  'lean_sum',
  'lean_squares',
];

function shiftTotals([which, params], operator) {
  const shifted = COUNTERS.map(
    (counter) => `IFNULL(total.${counter}, 0) ${operator} part.${counter}`,
  );
  return [
    `INSERT OR REPLACE INTO note_total
       (profile_id, type, spelling, string, midi, ${COUNTERS.join(', ')})
     SELECT part.profile_id, part.type, part.spelling, part.string, part.midi,
       ${shifted.join(', ')}
     FROM (
       SELECT s.profile_id AS profile_id, s.type AS type, ${NOTE_SUMS}
       FROM session s JOIN note_result n ON n.session_id = s.id
       WHERE ${which} AND ${HEARD} AND ${IN_PLACE}
       GROUP BY s.profile_id, s.type, n.spelling, n.string
     ) part
     LEFT JOIN note_total total
       ON total.profile_id = part.profile_id AND total.type = part.type
       AND total.spelling = part.spelling AND total.string = part.string`,
    params,
  ];
}

/** Adds a stored session's notes to the all-time totals, if any was heard. */
export function addToTotals(sessionId) {
  return shiftTotals(['s.id = ?', [sessionId]], '+');
}

/** The same for all the sessions `s` that meet a condition. */
export function addAllToTotals(condition, params) {
  return shiftTotals([condition, params], '+');
}

/** Undoes addToTotals. The sums are whole numbers, so nothing drifts. */
export function takeFromTotals(sessionId) {
  return shiftTotals(['s.id = ?', [sessionId]], '-');
}
