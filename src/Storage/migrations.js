/** Queries that read release 1.0's one row of `settings` as rows of `setting`. */
export const SETTINGS_OF_RELEASE_1 = [
  `SELECT 'device' AS owner, 'onboarded' AS name,
     CASE WHEN onboarded THEN 'true' ELSE 'false' END AS value FROM settings
   UNION ALL SELECT 'device', 'language', '"' || language || '"' FROM settings`,
  // There was one delay for all outputs. Only Bluetooth has a long one.
  `SELECT 'device' AS owner, 'audioDelays' AS name,
     CASE WHEN ms > 150 THEN '{"bluetooth":' || ms
       ELSE '{"speaker":' || ms || ',"wired":' || ms
     END || ',"other":' || ms || '}' AS value
   FROM (SELECT CAST(audio_delay_ms AS INTEGER) AS ms FROM settings)
   WHERE ms IS NOT NULL`,
  `SELECT profile.id AS owner, shared.name AS name,
     CAST(shared.value AS TEXT) AS value
   FROM instrument_profile profile, (
     SELECT 'level' AS name, '"' || level || '"' AS value FROM settings
     UNION ALL SELECT 'referenceHz', reference_hz FROM settings
     UNION ALL SELECT 'toleranceCents', tolerance_cents FROM settings
     UNION ALL SELECT 'defaultBpm', default_bpm FROM settings
     UNION ALL SELECT 'choices', choices FROM settings
   ) shared`,
];

/**
 * The schema, as numbered steps: step n is at index n − 1. A released step is
 * never edited. All SQL keeps to SQLite 3.9, which Android 7 has.
 */
export const MIGRATIONS = [
  [
    'CREATE TABLE migration (version INTEGER PRIMARY KEY)',
    `CREATE TABLE instrument_profile (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      strings TEXT NOT NULL,
      positions INTEGER NOT NULL,
      fretted INTEGER NOT NULL,
      is_active INTEGER NOT NULL
    )`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      onboarded INTEGER NOT NULL,
      active_profile_id TEXT NOT NULL,
      level TEXT NOT NULL,
      language TEXT NOT NULL,
      reference_hz REAL NOT NULL,
      tolerance_cents INTEGER NOT NULL,
      default_bpm INTEGER NOT NULL,
      audio_delay_ms REAL,
      choices TEXT NOT NULL
    )`,
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      is_pro INTEGER NOT NULL,
      product_id TEXT,
      expires_at INTEGER,
      last_checked_at INTEGER
    )`,
    `CREATE TABLE piece (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      composer TEXT,
      source TEXT NOT NULL,
      instrument_kinds TEXT NOT NULL,
      difficulty INTEGER NOT NULL,
      music_xml TEXT NOT NULL,
      parts TEXT NOT NULL,
      is_ensemble INTEGER NOT NULL,
      created_at INTEGER NOT NULL
    )`,
    `CREATE TABLE piece_score (
      piece_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      chunk TEXT NOT NULL,
      PRIMARY KEY (piece_id, position)
    )`,
    `CREATE TABLE exercise (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      params TEXT NOT NULL
    )`,
    `CREATE TABLE session (
      id TEXT PRIMARY KEY,
      exercise_id TEXT NOT NULL,
      profile_id TEXT NOT NULL,
      type TEXT NOT NULL,
      params TEXT NOT NULL,
      music_key TEXT,
      whole_piece_id TEXT,
      level TEXT NOT NULL,
      reference_hz REAL NOT NULL,
      tolerance_cents INTEGER NOT NULL,
      started_at INTEGER NOT NULL,
      day INTEGER NOT NULL,
      duration_sec INTEGER NOT NULL,
      state TEXT NOT NULL,
      note_count INTEGER,
      in_tune_count INTEGER,
      accuracy_pct REAL,
      mean_abs_cents REAL,
      rhythm_pct REAL,
      digest TEXT
    )`,
    'CREATE INDEX session_by_time ON session (profile_id, started_at, id, type)',
    'CREATE INDEX session_by_exercise ON session (exercise_id, started_at)',
    `CREATE INDEX session_by_day ON session
      (profile_id, day, type, state, duration_sec, accuracy_pct, mean_abs_cents)`,
    `CREATE INDEX session_by_key ON session
      (profile_id, music_key, day, type, mean_abs_cents, note_count, in_tune_count)`,
    `CREATE INDEX session_by_piece ON session
      (state, profile_id, whole_piece_id, accuracy_pct)`,
    `CREATE TABLE note_result (
      session_id TEXT NOT NULL,
      note_index INTEGER NOT NULL,
      target_midi INTEGER NOT NULL,
      target_onset_ms INTEGER,
      spelling TEXT NOT NULL,
      string INTEGER,
      finger INTEGER,
      verdict TEXT NOT NULL,
      detected_hz REAL,
      cents_offset REAL,
      onset_error_ms INTEGER,
      lean_tenths INTEGER,
      PRIMARY KEY (session_id, note_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE note_total (
      profile_id TEXT NOT NULL,
      type TEXT NOT NULL,
      spelling TEXT NOT NULL,
      string INTEGER NOT NULL,
      midi INTEGER NOT NULL,
      tries INTEGER NOT NULL,
      in_tune INTEGER NOT NULL,
      lean_count INTEGER NOT NULL,
      lean_sum INTEGER NOT NULL,
      lean_squares INTEGER NOT NULL,
      PRIMARY KEY (profile_id, type, spelling, string)
    ) WITHOUT ROWID`,
  ],
  [
    "ALTER TABLE instrument_profile ADD COLUMN name TEXT NOT NULL DEFAULT ''",
    `CREATE TABLE setting (
      owner TEXT NOT NULL,
      name TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (owner, name)
    )`,
    ...SETTINGS_OF_RELEASE_1.map((select) => `INSERT INTO setting ${select}`),
    'DROP TABLE settings',
    `CREATE INDEX session_by_step ON session
      (profile_id, exercise_id, state, day, started_at, accuracy_pct, rhythm_pct)`,
    'ALTER TABLE session ADD COLUMN is_delay_measured INTEGER',
    'ALTER TABLE session ADD COLUMN string_cents TEXT',
    'ALTER TABLE note_result ADD COLUMN position REAL',
    'ALTER TABLE note_result ADD COLUMN slip INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE note_result ADD COLUMN is_adrift INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE note_result ADD COLUMN contour TEXT',
    'ALTER TABLE note_total ADD COLUMN late INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE note_total ADD COLUMN missed INTEGER NOT NULL DEFAULT 0',
    `INSERT OR REPLACE INTO note_total
      SELECT total.profile_id, total.type, total.spelling, total.string, midi,
        tries, in_tune, lean_count, lean_sum, lean_squares, slips.late, slips.missed
      FROM (
        SELECT s.profile_id AS profile_id, s.type AS type, n.spelling AS spelling,
          IFNULL(n.string, -1) AS string, SUM(n.verdict = 'late') AS late,
          SUM(n.verdict = 'missed') AS missed
        FROM note_result n JOIN session s ON s.id = n.session_id
        WHERE n.verdict IN ('late', 'missed') AND s.mean_abs_cents IS NOT NULL
        GROUP BY s.profile_id, s.type, n.spelling, n.string
      ) slips
      JOIN note_total total USING (profile_id, type, spelling, string)`,
  ],
];
