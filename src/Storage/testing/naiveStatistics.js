// Statistics recomputed from a list of results in the plainest way. It shares
// no code with the app, and finds dates through Intl.

const DAY_MS = 24 * 60 * 60 * 1000;

function mean(values) {
  const known = values.filter((value) => value !== null);
  return known.length ? known.reduce((a, b) => a + b) / known.length : null;
}

function inTuneCount(notes) {
  return notes.filter(({ verdict }) => verdict === 'inTune').length;
}

function sizes(notes, field) {
  return notes.filter((n) => n[field] !== null).map((n) => Math.abs(n[field]));
}

function leansOf(notes) {
  return notes
    .map(({ centsOffset }) => centsOffset)
    .filter((cents) => cents !== null && Math.abs(cents) <= 50)
    .map((cents) => Math.round(cents * 10) / 10);
}

export function naiveDay(timeMs) {
  return Date.parse(new Date(timeMs).toLocaleDateString('sv-SE')) / DAY_MS;
}

export function naiveSession({ notes }) {
  return {
    noteCount: notes.length,
    accuracyPct: (100 * inTuneCount(notes)) / notes.length,
    meanAbsCents: mean(sizes(notes, 'centsOffset')),
    rhythmPct: mean(
      sizes(notes, 'onsetErrorMs').map((ms) => (ms <= 150 ? 100 : 0)),
    ),
  };
}

export function naiveFigures(results) {
  const completed = results
    .filter(({ state }) => state === 'completed')
    .map(naiveSession);
  return {
    sessions: results.length,
    minutes: results.reduce((sum, r) => sum + r.durationSec / 60, 0),
    accuracyPct: mean(completed.map((s) => s.accuracyPct)),
    meanAbsCents: mean(completed.map((s) => s.meanAbsCents)),
  };
}

/** The record of those notes of some results that pass a test. */
export function naiveRecord(results, test = () => true) {
  const notes = results.flatMap((result) => result.notes).filter(test);
  return {
    tries: notes.length,
    inTune: inTuneCount(notes),
    cents: mean(leansOf(notes)),
  };
}

/** The total of some notes of one pitch, under their commonest spelling. */
export function naiveTotal(notes) {
  const countOf = (field, value) =>
    notes.filter((n) => n[field] === value).length;
  const [{ spelling, targetMidi }] = [...notes].sort(
    (a, b) => countOf('spelling', b.spelling) - countOf('spelling', a.spelling),
  );
  const leans = leansOf(notes);
  return {
    midi: targetMidi,
    spelling,
    tries: notes.length,
    inTune: inTuneCount(notes),
    late: countOf('verdict', 'late'),
    missed: countOf('verdict', 'missed'),
    lean: {
      count: leans.length,
      sum: leans.reduce((sum, cents) => sum + cents, 0),
      squares: leans.reduce((sum, cents) => sum + cents * cents, 0),
    },
  };
}

export function naiveDaysInARow(results, today) {
  const days = new Set(results.map(({ startedAt }) => naiveDay(startedAt)));
  const end = days.has(today) ? today : today - 1;
  let count = 0;
  while (days.has(end - count)) {
    count += 1;
  }
  return count;
}
