import { foldCents, hzToMidi } from '../Music/frequency.js';
import { pitchClassOf, spellAs, spellMidi } from '../Music/spelling.js';

function fifthsAt({ bars }, start) {
  const bar = bars.find((each) => start < each.start + each.length);
  return bar?.fifths ?? 0;
}

/**
 * A frequency as the screen shows it: measured against a note of the plan, and
 * named as that note is, or else as the key would name it.
 * @returns {{hz: number, cents: number, spelling: string, target: string}}
 */
export function describeHeard(hz, note, plan, referenceHz) {
  const exactMidi = hzToMidi(hz, referenceHz);
  const cents = foldCents(100 * exactMidi - note.targetCents);
  const midi = Math.round(exactMidi);
  const spelling =
    (midi - note.midi) % 12 === 0
      ? spellAs(pitchClassOf(note.spelling), midi)
      : spellMidi(midi, fifthsAt(plan.score, note.start));
  return { hz, cents, spelling, target: note.spelling };
}
