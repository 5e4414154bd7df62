import { Interval, Note } from 'tonal';

import { MS_IN_MINUTE } from '../../../Model/Exercises/tempoMap';
import { fingerLine } from '../../../Model/Instruments/fingerLine';
import { placementsOf } from '../../../Model/Instruments/placements';
import MELODIES from '../melodies.json';
import { isStretched } from './stringHand';

export const MELODY_IDS = MELODIES.map(({ id }) => id);

// In semitones from a melody's usual octave, in the order of preference.
const OCTAVES = [0, 12, -12, 24];

function transposed(notes, semitones) {
  const interval = Interval.fromSemitones(semitones);
  return notes.map((note) => Note.transpose(note, interval));
}

/** The notes in the playable octave where the position holds most of them. */
function inBestOctave(notes, instrument, position) {
  const places = (spelling) => placementsOf(instrument, spelling);
  const held = (spellings) =>
    spellings.filter((spelling) =>
      places(spelling).some(
        ({ hand, finger }) =>
          hand.position === position && (finger > 0 || position <= 1),
      ),
    ).length;
  return OCTAVES.map((semitones) => transposed(notes, semitones))
    .filter((spellings) => spellings.every((each) => places(each).length > 0))
    .reduce((best, other) => (held(other) > held(best) ? other : best));
}

/**
 * A bundled melody, kept to a position if that reaches all of it: a spot for
 * each note, with `spelling`, `finger`, `stretch`, `hand` and `durationMs`.
 */
export function melodyFor(id, instrument, position) {
  const { notes, quarters, semitones, bpm } = MELODIES.find(
    (melody) => melody.id === id,
  );
  const usual = transposed(notes.split(' '), semitones[instrument]);
  const spellings = inBestOctave(usual, instrument, position);
  return fingerLine(instrument, spellings, { position, avoidShifts: true }).map(
    (fingered, index) => {
      const spelling = spellings[index];
      const { string, finger } = fingered;
      const places = placementsOf(instrument, spelling).filter(
        (each) =>
          each.string === string &&
          each.finger === finger &&
          each.hand.position === fingered.position,
      );
      const place = places.find(({ hand }) => !hand.extended) ?? places[0];
      return {
        string,
        semitone: place.stop,
        midi: place.midi,
        spelling,
        finger,
        stretch: isStretched(instrument, place),
        hand: place.hand,
        durationMs: (quarters[index] * MS_IN_MINUTE) / bpm,
      };
    },
  );
}
