import { defaultExercise } from '../../../Model/Exercises/defaultExercise';
import { drillFor } from '../../../Model/Exercises/drillFor';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { LEVELS } from '../../../Model/Instruments/levels';
import { semitoneOf } from './semitoneOf';

/** Whether no finger can put a note right: it is an open string, or flat on a fret. */
export function needsTuning(spot, instrument) {
  const { kind } = spot.weakness;
  return semitoneOf(spot, instrument) === 0
    ? ['sharp', 'flat', 'unsteady'].includes(kind) || spot.inTune === spot.tries
    : INSTRUMENTS[instrument].fretted && kind === 'flat';
}

/** A drill on a note of `weakestNotes` or `tendencyMap`, on its own string. */
export function drillOn(spot, { instrument, level, defaultBpm, tuning }) {
  const { spelling, string, tries, inTune, weakness } = spot;
  return drillFor({
    instrument,
    focus: [{ spelling, string }],
    before: { tries, inTune, cents: null },
    level,
    bpm: defaultBpm,
    // Only a beat can work on being late.
    pacing: weakness.kind === 'late' ? 'timed' : LEVELS[level].pacing,
    tuning,
  });
}

/** The scale of a key as keyOf writes it. */
export function scaleIn(musicKey, settings) {
  const [key, mode] = musicKey.split(' ');
  return defaultExercise('scale', settings, { key, mode });
}
