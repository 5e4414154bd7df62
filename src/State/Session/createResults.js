import { noteResultOf } from '../../Model/Scoring/noteResultOf';
import { wasHeard } from '../../Model/Statistics/sessionRules';

// How long a player needs to put the bow down and reach a button.
const REACH_MS = 3000;

/**
 * A session's NoteResults, and when each is stored. A missed note of a timed
 * session is held back until it is clear that the player had not stopped.
 *
 * @param {Object} options.recorder From `createSessionRecorder`.
 * @param {boolean} [options.isHandsFree] The player may have left, so missed
 *   notes are held back however long the silence lasts.
 */
export function createResults({ plan, recorder, isHandsFree }) {
  let all = [];
  let storedCount = 0;

  function storeUpTo(count) {
    while (storedCount < count) {
      recorder.addNote(all[storedCount++]);
    }
    if (storedCount === plan.notes.length) {
      recorder.markCompleted();
    }
  }

  return {
    /** In order, as a new array after each change. */
    all: () => all,
    heldBackCount: () => all.length - storedCount,
    isComplete: () => storedCount === plan.notes.length,

    /** Takes the next note's verdict, or a correction of an earlier one. */
    add(verdict) {
      const { index } = verdict;
      all = [...all];
      all[index] = noteResultOf(verdict, plan.notes[index]);
      if (index < storedCount) {
        recorder.addNote(all[index]);
      } else if (verdict.verdict !== 'missed' || plan.pacing === 'waiting') {
        storeUpTo(index + 1);
      }
    },

    /** Stores the missed notes that began too long before plan time `nowMs`. */
    storeOverdue(nowMs) {
      while (
        !isHandsFree &&
        all[storedCount]?.targetOnsetMs < nowMs - REACH_MS
      ) {
        storeUpTo(storedCount + 1);
      }
    },

    /** For when the music has run to its end. */
    storeAll() {
      if (!isHandsFree || wasHeard({ notes: all })) {
        storeUpTo(all.length);
      }
    },

    /** For a pause or stop: forgets the notes missed on the way to the button. */
    dropHeldBack() {
      all = all.slice(0, storedCount);
    },
  };
}
