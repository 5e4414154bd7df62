import { defaultExercise } from '../../Model/Exercises/defaultExercise.js';
import { planExercise } from '../../Model/Exercises/planExercise.js';
import { seededRandom } from '../../Model/Music/random.js';
import { localDay, noonOf } from '../../Model/Statistics/days.js';
import { simulatedPlayer } from '../../Model/Statistics/testing/simulatedPlayer.js';

const LEVEL = 'intermediate';
const KEYS = ['G', 'D', 'A', 'C', 'F', 'Bb', 'E', 'Eb'];
const MINUTE_MS = 60 * 1000;
const REST_DAY_SHARE = 0.15;
const STOPPED_SHARE = 0.05;

/** A finished session of some note results; `more` replaces any field. */
export function resultOf(exercise, notes, startedAt, more) {
  return {
    id: startedAt.toString(36),
    profileId: exercise.instrument,
    exercise,
    level: LEVEL,
    referenceHz: 440,
    toleranceCents: 12,
    startedAt,
    day: localDay(startedAt),
    durationSec: notes.length + 4,
    state: 'completed',
    notes,
    ...more,
  };
}

/** A timed exercise at the intermediate level. */
export function exerciseOf(type, instrument, choices) {
  const settings = { instrument, level: LEVEL, defaultBpm: 72 };
  return defaultExercise(type, settings, { pacing: 'timed', ...choices });
}

/** Scales and random notes in eight keys, of 25 to 26 notes on average. */
function repertoireOf(instrument) {
  return KEYS.flatMap((key, seed) => [
    exerciseOf('scale', instrument, { key, octaves: 1, direction: 'upDown' }),
    exerciseOf('scale', instrument, { key, octaves: 2, direction: 'upDown' }),
    exerciseOf('random', instrument, { key, count: 36, seed }),
  ]).map((exercise) => ({ exercise, targets: planExercise(exercise).notes }));
}

/** The second finger is flat, and the fourth a little sharp. */
function habit({ finger }) {
  return { 2: -11, 4: 7 }[finger] ?? 0;
}

/**
 * The results of a seeded player who slowly improves, oldest first. They are
 * spread over some days that end yesterday, with rest days among them.
 */
export function* practiceHistory({
  sessions,
  days,
  instrument = 'violin',
  profileId = instrument,
  seed = 1,
  now = Date.now(),
}) {
  const random = seededRandom(seed);
  const play = simulatedPlayer(seed, {
    lean: habit,
    slips: 0.015,
    vibratoCents: 20,
  });
  const repertoire = repertoireOf(instrument);
  const practiceDays = Array.from(
    { length: days },
    (_, index) => localDay(now) - days + index,
  ).filter((_, index) => index === days - 1 || random() >= REST_DAY_SHARE);

  const perDay = sessions / practiceDays.length;
  for (let index = 0; index < sessions; index++) {
    const place = Math.ceil((index + 1) / perDay - 1e-9) - 1;
    const minutes = 5 * (index - Math.floor(place * perDay));
    const startedAt = noonOf(practiceDays[place]) + minutes * MINUTE_MS;
    const { exercise, targets } =
      repertoire[Math.floor(random() * repertoire.length)];
    const isStopped = random() < STOPPED_SHARE;
    const notes = play(isStopped ? targets.slice(0, 6) : targets, {
      spread: 12 - (6 * index) / sessions + 2 * random(),
      spreadMs: 75,
    });
    yield resultOf(exercise, notes, startedAt, {
      id: `${profileId}-${startedAt.toString(36)}`,
      profileId,
      state: isStopped ? 'aborted' : 'completed',
    });
  }
}

/** Stores a `practiceHistory` through the app's own writes. */
export async function storeHistory(repository, options) {
  for (const result of practiceHistory(options)) {
    await repository.finishSession(result);
  }
}
