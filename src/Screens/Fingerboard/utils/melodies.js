import { Interval, Note } from 'tonal';

import { MS_IN_MINUTE } from '../../../Model/Exercises/tempoMap';
import { fingerLine } from '../../../Model/Instruments/fingerLine';
import { midiOf } from '../../../Model/Music/spelling';
import MELODIES from '../melodies.json';
import { spotOn } from './neck';

export const MELODY_IDS = MELODIES.map(({ id }) => id);

/**
 * A bundled melody, moved into an instrument's range and fingered from a
 * position: a spot for each note, with `spelling`, `finger` and `durationMs`.
 */
export function melodyFor(id, instrument, position) {
  const { notes, quarters, semitones, bpm } = MELODIES.find(
    (melody) => melody.id === id,
  );
  const interval = Interval.fromSemitones(semitones[instrument]);
  const spellings = notes
    .split(' ')
    .map((note) => Note.transpose(note, interval));
  return fingerLine(instrument, spellings, { position }).map(
    ({ string, finger }, index) => ({
      ...spotOn(instrument, string, midiOf(spellings[index])),
      spelling: spellings[index],
      finger,
      durationMs: (quarters[index] * MS_IN_MINUTE) / bpm,
    }),
  );
}
