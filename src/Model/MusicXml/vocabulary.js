import { ROLE } from './createElementStream.js';

const ROOTS = ['score-partwise', 'score-timewise'];

const NAMES = {
  container: `${ROOTS.join(' ')} work identification credit part-list part measure`,
  withAttributes: `creator score-part clef transpose sound tie tied slur`,
  plain: `work-title movement-title credit-type credit-words part-name
    attributes divisions key fifths time beats beat-type sign
    diatonic chromatic octave-change
    direction direction-type metronome beat-unit beat-unit-dot beat-unit-tied
    per-minute backup forward
    note grace cue chord pitch step alter octave duration voice staff
    time-modification actual-notes normal-notes notehead
    notations technical harmonic base-pitch touching-pitch sounding-pitch`,
};

/**
 * The MusicXML elements that the reader looks at. The rest, mostly layout and
 * most of a typical file, is checked for nesting but never parsed.
 */
export const SCORE_VOCABULARY = {
  roots: ROOTS,
  roles: new Map(
    Object.entries(NAMES).flatMap(([role, names]) =>
      names.split(/\s+/).map((name) => [name, ROLE[role]]),
    ),
  ),
};
