import { meanBy } from '../numbers.js';
import { describeHeard } from './describeHeard.js';
import { isWrongNote } from './verdict.js';

// Readings that are averaged to say that a note is off: two cycles of vibrato.
const OFF_READINGS = 16;
// Fewer are enough for a wrong note.
const WRONG_READINGS = 6;

/**
 * Measures readings against the current target. When the target moves on, the
 * note before it is usually still sounding; it keeps the needle until the
 * player leaves it, or else each change of note would flash red. For the same
 * reason the next note takes the needle if it comes a little early.
 */
export function createNeedleAim(plan, referenceHz, toleranceCents) {
  let target = null;
  let previous = null;
  let previousUntilMs = 0;
  let coming = null;
  let nowMs = 0;
  // The latest readings' cents from the target.
  let offsets = [];

  function isOff() {
    const mean = meanBy(offsets);
    return offsets.length === OFF_READINGS
      ? Math.abs(mean) > toleranceCents
      : offsets.length >= WRONG_READINGS && isWrongNote(mean);
  }

  return {
    /** @param {number} handoverMs How long the old target may linger. */
    moveTo(index, handoverMs = 0) {
      previous = plan.notes[index - 1];
      previousUntilMs = handoverMs > 0 ? nowMs + handoverMs : 0;
      target = plan.notes[index];
      coming = null;
      offsets = [];
    },

    /** Whether the target is being played out of tune, or another note is. */
    isOff,

    /** Lets the next note take the needle, since it would now be in time. */
    expect(index) {
      coming = plan.notes[index];
    },

    /**
     * @returns `describeHeard`'s answer, or null if there is no pitch. If the
     *   waiting scorer hears the note before, `awaited` spells the target.
     */
    measure({ atMs, hz, isPrevious }) {
      nowMs = atMs;
      if (hz === null) {
        return null;
      }
      if (isPrevious) {
        const held = describeHeard(hz, previous, plan, referenceHz);
        return { ...held, awaited: target.spelling };
      }
      if (previous && atMs < previousUntilMs) {
        const lingering = describeHeard(hz, previous, plan, referenceHz);
        if (!isWrongNote(lingering.cents)) {
          return lingering;
        }
      }
      previousUntilMs = 0;
      const heard = describeHeard(hz, target, plan, referenceHz);
      if (coming && isWrongNote(heard.cents)) {
        const early = describeHeard(hz, coming, plan, referenceHz);
        if (!isWrongNote(early.cents)) {
          return early;
        }
      }
      offsets = [...offsets.slice(1 - OFF_READINGS), heard.cents];
      return heard;
    },
  };
}
