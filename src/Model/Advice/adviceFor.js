import { closingAdvice } from './closingAdvice.js';
import { drillAdvice } from './drillAdvice.js';
import { heardAdvice, placeAdvice } from './hearingAdvice.js';
import { leanAdvice } from './leanAdvice.js';
import { octaveAdvice, transposedAdvice } from './registerAdvice.js';
import { slideAdvice } from './slideAdvice.js';
import { openStringsAdvice } from './stringAdvice.js';
import { temperamentAdvice } from './temperamentAdvice.js';
import { glaringTimingAdvice, subtleTimingAdvice } from './timingAdvice.js';
import { LATEST_RUNS, triesOf } from './triesOf.js';
import { wrongNoteAdvice } from './wrongNoteAdvice.js';

/**
 * What each step of the advice looks at.
 *
 * @typedef {object} Run
 * @property {object} result The session, with its notes.
 * @property {import('./triesOf.js').Try[]} tries Its notes.
 * @property {import('./triesOf.js').Try[]} recent Those and the runs before.
 * @property {number} runs How many runs `recent` holds.
 */

/** The kinds that name no cause, and so no fault of the player. */
const NO_FAULT = [
  'temperament',
  'drill',
  'scattered',
  'stray',
  'strayBeat',
  'strayMissed',
  'strayNote',
  'clean',
];

/** A teacher's order of looking, at what one run is enough to show. */
function glaringAdvice(run) {
  const before =
    heardAdvice(run) ??
    transposedAdvice(run) ??
    octaveAdvice(run) ??
    wrongNoteAdvice(run) ??
    placeAdvice(run);
  if (before) {
    return before;
  }
  const lean = leanAdvice(run, 1);
  const tuning = lean?.kind === 'tuning' ? lean : openStringsAdvice(run);
  if (tuning) {
    return tuning;
  }
  const slide = slideAdvice(run);
  // A slow slide pulls a note's pitch with it, and then looks like a lean.
  const isLeanSlid =
    slide && lean && 2 * Math.abs(slide.settledCents) < Math.abs(lean.cents);
  // What a drill's own notes did is told by its outcome.
  const isDrill = run.result.exercise.type === 'drill';
  return (
    (isDrill || isLeanSlid ? null : lean) ??
    slide ??
    glaringTimingAdvice(run) ??
    (isDrill ? drillAdvice(run) : null)
  );
}

/** The same order, at what only shows over several runs. */
function subtleAdvice(run) {
  return (
    (run.runs > 1 ? leanAdvice(run, LATEST_RUNS) : null) ??
    (run.runs > LATEST_RUNS ? leanAdvice(run, run.runs) : null) ??
    subtleTimingAdvice(run) ??
    temperamentAdvice(run)
  );
}

function isAllInTune({ notes }) {
  return notes.every(({ verdict }) => verdict === 'inTune');
}

/** Whether a piece of advice says that the session went well. */
export function isPraise({ kind, outcome }) {
  return kind === 'clean' || outcome === 'helped' || outcome === 'held';
}

/** The praise for a run in which no note went wrong; else null. */
export function praiseFor(result) {
  if (!isAllInTune(result)) {
    return null;
  }
  const advice = closingAdvice({ result, tries: triesOf(result) });
  return isPraise(advice) ? { ...advice, source: result.exercise } : null;
}

/**
 * The one thing to tell the player after a session. `describeAdvice` words it
 * and `remedyFor` gives what works on it.
 *
 * @param result A session with at least one note.
 * @param [earlier] The sessions shortly before it, newest first, with notes.
 * @returns `{kind, isFault, source, played, level, day}` and the figures of its
 *   kind; `source` is the exercise, and `played` its note results
 */
export function adviceFor(result, earlier = []) {
  const byRun = [result, ...earlier].map(triesOf);
  const [tries] = byRun;
  const run = { result, tries, recent: byRun.flat(), runs: byRun.length };
  const advice = glaringAdvice(run) ?? subtleAdvice(run) ?? closingAdvice(run);
  return {
    ...advice,
    isFault: !NO_FAULT.includes(advice.kind),
    isAllInTune: isAllInTune(result),
    source: result.exercise,
    played: result.notes,
    level: result.level,
    day: result.day,
  };
}
