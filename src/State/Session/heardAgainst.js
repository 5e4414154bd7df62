import {
  centsBetween,
  foldCents,
  hzToMidi,
  midiToHz,
} from '../../Model/Music/frequency';
import { pitchClassOf, spellAs, spellMidi } from '../../Model/Music/spelling';
import { isWrongNote } from '../../Model/Scoring/verdict';

function fifthsAt({ bars }, start) {
  const bar = bars.find((each) => start < each.start + each.length);
  return bar?.fifths ?? 0;
}

/**
 * A frequency as the screen shows it: measured against a note of the plan, and
 * named as that note is, or else as the key would name it.
 * @returns {{hz: number, cents: number, spelling: string, target: string}}
 */
export function heardAgainst(hz, note, plan, referenceHz) {
  const cents = foldCents(centsBetween(hz, midiToHz(note.midi, referenceHz)));
  const midi = Math.round(hzToMidi(hz, referenceHz));
  const spelling =
    (midi - note.midi) % 12 === 0
      ? spellAs(pitchClassOf(note.spelling), midi)
      : spellMidi(midi, fifthsAt(plan.score, note.start));
  return { hz, cents, spelling, target: note.spelling };
}

/**
 * Measures readings against the current target. When the target moves on, the
 * note before it is usually still sounding; it keeps the needle until the
 * player leaves it, or else each change of note would flash red. For the same
 * reason the next note takes the needle if it comes a little early.
 */
export function createAim(plan, referenceHz) {
  let target = null;
  let previous = null;
  let previousUntilMs = 0;
  let coming = null;
  let nowMs = 0;

  return {
    /** @param {number} handoverMs How long the old target may linger. */
    moveTo(index, handoverMs = 0) {
      previous = handoverMs > 0 ? target : null;
      previousUntilMs = nowMs + handoverMs;
      target = plan.notes[index];
      coming = null;
    },

    /** Says that a note is so nearly due that it would be in time. */
    expect(index) {
      coming = plan.notes[index];
    },

    /**
     * @returns `heardAgainst`'s answer, or null if there is no pitch. While the
     *   music waits and the old note is still held, `awaited` spells the target.
     */
    measure({ atMs, hz }) {
      nowMs = atMs;
      if (hz === null) {
        return null;
      }
      if (previous && atMs < previousUntilMs) {
        const lingering = heardAgainst(hz, previous, plan, referenceHz);
        if (!isWrongNote(lingering.cents)) {
          return previousUntilMs === Infinity
            ? { ...lingering, awaited: target.spelling }
            : lingering;
        }
      }
      previous = null;
      const heard = heardAgainst(hz, target, plan, referenceHz);
      if (coming && isWrongNote(heard.cents)) {
        const early = heardAgainst(hz, coming, plan, referenceHz);
        return isWrongNote(early.cents) ? heard : early;
      }
      return heard;
    },
  };
}
