import { chanceOfMean, groupsOf, meanOf, sampleOf } from './samples.js';
import { FALSE_FINDING_CHANCE } from './tries.js';

/** Less than this may be what is left of the audio delay. */
const MIN_MS = 45;

// A player who is behind stays behind for a few notes, so single notes are
// not separate evidence. Runs of notes are.
const RUN_LENGTH = 8;
const MIN_RUNS = 3;

function meanError(notes) {
  return meanOf(sampleOf(notes.map((note) => note.onsetErrorMs)));
}

function runMeans(notes) {
  return [...groupsOf(notes, (note) => note.sessionId).values()].flatMap(
    (session) => {
      const runs = Math.max(1, Math.floor(session.length / RUN_LENGTH));
      const length = session.length / runs;
      return Array.from({ length: runs }, (_, run) =>
        meanError(
          session.slice(
            Math.round(run * length),
            Math.round((run + 1) * length),
          ),
        ),
      );
    },
  );
}

/**
 * Rushing or dragging, in this session and those before it.
 *
 * @returns `{kind: 'timing', ms, tries}` (ms below 0: early) or null
 */
export function timingFinding(notes, { id }) {
  const timed = notes.filter((note) => note.onsetErrorMs !== null);
  const runs = sampleOf(runMeans(timed));
  const ms = meanError(timed);
  const msNow = meanError(timed.filter((note) => note.sessionId === id)) ?? 0;
  const isClear =
    runs.count >= MIN_RUNS &&
    Math.abs(ms) >= MIN_MS &&
    Math.sign(ms) * msNow >= MIN_MS / 2 &&
    chanceOfMean(runs) < FALSE_FINDING_CHANCE;
  return isClear ? { kind: 'timing', ms, tries: timed.length } : null;
}
