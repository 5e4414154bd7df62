/**
 * What each skill level starts with. `maxLeap` is the widest interval between
 * two random notes, in letter steps and in semitones: a third, a sixth and a
 * twelfth.
 */
export const LEVELS = {
  beginner: {
    toleranceCents: 20,
    bpm: 60,
    pacing: 'waiting',
    maxLeap: { steps: 2, semitones: 4 },
  },
  intermediate: {
    toleranceCents: 12,
    bpm: 72,
    pacing: 'timed',
    maxLeap: { steps: 5, semitones: 9 },
  },
  advanced: {
    toleranceCents: 8,
    bpm: 88,
    pacing: 'timed',
    maxLeap: { steps: 11, semitones: 19 },
  },
};
