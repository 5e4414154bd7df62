import { localDay } from '../../Model/Statistics/days';
import { isWorthSaving } from '../../Model/Statistics/sessionRules';
import { todaysTuning } from '../../Model/Tuner/todaysTuning';
import { refreshHistory } from './refreshHistory';

function newId(timeMs) {
  return timeMs.toString(36) + Math.random().toString(36).slice(2, 6);
}

/**
 * Stores one session while it is played. Writes go one at a time in the
 * background; what a failed write held goes with the next one.
 *
 * @param options.settings profileId, level, referenceHz and toleranceCents are
 *   kept, and how the strings were tuned today
 * @param [options.now] the clock, in ms since 1970
 */
export function createSessionRecorder({
  repository,
  queryClient,
  exercise,
  settings,
  now = Date.now,
}) {
  const { profileId, level, referenceHz, toleranceCents } = settings;
  const stringCents = todaysTuning(settings, now()).map(
    (held) => held?.cents ?? null,
  );
  const notes = new Map();
  const unsaved = new Set();
  let startedAt = null;
  let id = null;
  let runningSince = null;
  let playedMs = 0;
  let writes = Promise.resolve();
  let isWriteWaiting = false;
  let isCompleted = false;
  let ending = null;

  function elapsedMs() {
    const running = runningSince === null ? 0 : now() - runningSince;
    return playedMs + Math.max(0, running);
  }

  function snapshot(state) {
    return {
      id,
      profileId,
      exercise,
      level,
      referenceHz,
      toleranceCents,
      stringCents,
      startedAt,
      day: localDay(startedAt),
      durationSec: Math.round(elapsedMs() / 1000),
      state,
    };
  }

  function resultOf(state) {
    return {
      ...snapshot(state),
      notes: [...notes.values()].sort((a, b) => a.index - b.index),
    };
  }

  async function write() {
    isWriteWaiting = false;
    const newNotes = [...unsaved];
    const session = snapshot(runningSince === null ? 'paused' : 'running');
    try {
      await (isCompleted
        ? repository.finishSession(resultOf('completed'))
        : repository.saveUnfinishedSession(session, newNotes));
      newNotes.forEach((note) => unsaved.delete(note));
    } catch {
      // Playing goes on. If the last write fails too, the result says so.
    }
  }

  function writeSoon() {
    if (id !== null && !isWriteWaiting && !ending) {
      isWriteWaiting = true;
      writes = writes.then(write);
    }
  }

  function begin() {
    startedAt ??= now();
    id ??= newId(startedAt);
  }

  function run() {
    begin();
    runningSince ??= now();
    writeSoon();
  }

  async function end(state, facts) {
    begin();
    const result = { ...resultOf(state), ...facts };
    await writes;
    try {
      await repository.finishSession(result);
    } catch {
      return { sessionId: null, result };
    }
    if (!isWorthSaving(result)) {
      return { sessionId: null, result };
    }
    refreshHistory(queryClient);
    return { sessionId: id, result };
  }

  return {
    /** Starts the clock, at first and after each pause. */
    start: run,

    pause() {
      playedMs = elapsedMs();
      runningSince = null;
      writeSoon();
    },

    /** Takes a NoteResult; a later one with the same index replaces it. */
    addNote(note) {
      unsaved.delete(notes.get(note.index));
      notes.set(note.index, note);
      unsaved.add(note);
      writeSoon();
    },

    /** Every note is judged, so it stays completed even if the app is killed. */
    markCompleted() {
      isCompleted = true;
      writeSoon();
    },

    /**
     * Ends the session; later calls give the same answer. Never rejects.
     *
     * @param {'completed'|'aborted'} state
     * @param {{isDelayMeasured: ?boolean}} [facts] What is known only at the end.
     * @returns `{sessionId, result}`; the id is null if nothing was saved
     */
    finish(state, facts) {
      ending ??= end(state, facts);
      return ending;
    },
  };
}
