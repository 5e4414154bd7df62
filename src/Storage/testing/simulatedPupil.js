import { planExercise } from '../../Model/Exercises/planExercise.js';
import { INSTRUMENTS } from '../../Model/Instruments/instruments.js';
import { seededRandom } from '../../Model/Music/random.js';
import { simulatedPlayer } from '../../Model/Statistics/testing/simulatedPlayer.js';

/**
 * - `spread`: of pitch on known material at the default tempo, in tolerances.
 *   0.5 is 95 % in tune, 0.8 is 79 % and 1.2 is 60 %.
 * - `lean`: how flat the second finger is, in tolerances; on frets it can only
 *   be sharp. Drills wear it off.
 * - `learningRuns`: new material is harder, until about so many runs.
 * - `waitingSec`: to find a note in Wait for me. `tuningSec`: for each string.
 */
const QUICK = {
  spread: 0.36,
  spreadMs: 45,
  lean: 0,
  learningRuns: 2,
  waitingSec: 1.4,
  tuningSec: 5,
};
const AVERAGE = {
  spread: 0.58,
  spreadMs: 70,
  lean: 0.7,
  learningRuns: 6,
  waitingSec: 2,
  tuningSec: 8,
};
const STRUGGLING = {
  spread: 1,
  spreadMs: 110,
  lean: 1,
  learningRuns: 20,
  waitingSec: 3.2,
  tuningSec: 14,
};

const daily = () => true;

/** `playsOn(day, luck)` says whether they practise on a day, counted from 0. */
export const PUPILS = {
  quick: { ...QUICK, playsOn: daily },
  average: { ...AVERAGE, playsOn: daily },
  struggling: { ...STRUGGLING, playsOn: daily },
  irregular: { ...AVERAGE, playsOn: (day, luck) => luck < 0.4 },
  returning: { ...AVERAGE, playsOn: (day) => day < 21 || day >= 51 },
};

const NEW_MATERIAL = 0.5; // so much wider a spread
const FORGETTING_DAYS = 30;
const WAITING_EASE = 0.75;
const DRILL_EFFECT = 0.9;

/**
 * A seeded pupil who gets better at what they repeat, forgets it in a break,
 * and does better slowly and on few notes.
 */
export function simulatedPupil(kind, { toleranceCents, defaultBpm }, seed) {
  const traits = PUPILS[kind];
  const random = seededRandom(seed);
  const play = simulatedPlayer(seed + 1);
  const learned = new Map();
  const plans = new Map();
  let { lean } = traits;

  function planOf(exercise) {
    const key = JSON.stringify(exercise);
    plans.set(key, plans.get(key) ?? planExercise(exercise));
    return plans.get(key);
  }

  /** Counts a run of these pitches, and says how strange they were, up to 1. */
  function practise(pitches, day) {
    const name = pitches.join();
    const before = learned.get(name) ?? { runs: 0, day };
    const runs = before.runs * Math.exp((before.day - day) / FORGETTING_DAYS);
    learned.set(name, { runs: runs + 1, day });
    return Math.exp(-runs / traits.learningRuns);
  }

  return {
    tuningSec: traits.tuningSec,
    playsOn: (day) => traits.playsOn(day, random()),

    /** @returns `{plan, notes, durationSec}`, and the `habits` that made the notes. */
    play(exercise, day) {
      const plan = planOf(exercise);
      const { pacing, bpm, noteValue = 1 } = exercise.params;
      const isWaiting = pacing === 'waiting';
      const pitches = [...new Set(plan.notes.map(({ midi }) => midi))].sort();
      const effort =
        (1 + NEW_MATERIAL * practise(pitches, day)) *
        (0.5 + Math.min(pitches.length, 12) / 16) *
        (isWaiting ? WAITING_EASE : Math.sqrt(bpm / noteValue / defaultBpm));
      const spread = traits.spread * effort;
      const { fretted } = INSTRUMENTS[exercise.instrument];
      const leanCents = (fretted ? lean : -lean) * toleranceCents;
      const habits = {
        toleranceCents,
        spread: spread * toleranceCents,
        lean: ({ finger }) => (finger === 2 ? leanCents : 0),
        lateMs: isWaiting ? null : 0,
        spreadMs: traits.spreadMs * effort,
      };
      const notes = play(plan.notes, habits);
      lean *= exercise.type === 'drill' ? DRILL_EFFECT : 1;

      const last = plan.notes[plan.notes.length - 1];
      const durationSec = isWaiting
        ? notes.length * traits.waitingSec
        : (4 * 60) / bpm + (last.onsetMs + last.durationMs) / 1000;
      return { plan, notes, habits, durationSec: Math.round(durationSec) };
    },
  };
}
