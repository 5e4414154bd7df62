import { planExercise } from '../../Exercises/planExercise.js';

const SCALE = ['G4', 'A4', 'B4', 'C5', 'D5', 'E5', 'F#5', 'G5'];

/** Quarter notes for the violin, going round and round a scale. */
export function quarterNotes({ count = 8, bpm = 100, metronome = true } = {}) {
  const notes = Array.from(
    { length: count },
    (_, i) => SCALE[i % SCALE.length],
  );
  return planExercise({
    type: 'drill',
    instrument: 'violin',
    params: {
      notes,
      key: 'G',
      mode: 'major',
      level: 'beginner',
      bpm,
      metronome,
      pacing: 'timed',
    },
  });
}

/** The mean onset error of the notes that were played. */
export function meanOnsetErrorMs(verdicts) {
  const played = verdicts.filter(({ onsetErrorMs }) => onsetErrorMs !== null);
  return played.reduce((sum, v) => sum + v.onsetErrorMs, 0) / played.length;
}
