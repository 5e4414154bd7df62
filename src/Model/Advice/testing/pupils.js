import { defaultExercise } from '../../Exercises/defaultExercise.js';
import { planExercise } from '../../Exercises/planExercise.js';
import { INSTRUMENTS } from '../../Instruments/instruments.js';
import { LEVELS } from '../../Instruments/levels.js';
import { seededRandom } from '../../Music/random.js';
import {
  normalFrom,
  simulatedPlayer,
} from '../../Statistics/testing/simulatedPlayer.js';
import { adviceFor } from '../adviceFor.js';
import { fairOffsets } from '../fairTunings.js';

/** Standard deviations from note to note, in cents and in ms. */
const SPREAD = { beginner: 10, intermediate: 7, advanced: 5 };
const SPREAD_MS = { beginner: 60, intermediate: 45, advanced: 30 };
const OPEN_SPREAD = 2;
const FRETTED_SPREAD = 4;

/** Standard deviations from day to day. */
const WANDER = { string: 2, hand: 2, finger: 2, ms: 15 };

/** The share of notes that anyone misses, and again of wrong notes. */
const SLIPS = 0.005;
const RUNS_A_DAY = 2;

const KEYS = ['C', 'G', 'D', 'A', 'E', 'F', 'Bb', 'Eb'];
export const SHORT_SCALES = [['scale', { octaves: 1, direction: 'up' }]];
export const LONGER_EXERCISES = [
  ['scale', { octaves: 1, direction: 'upDown' }],
  ['scale', { octaves: 2, direction: 'upDown' }],
  ['scale', { octaves: 2, direction: 'upDown', pattern: 'arpeggio' }],
  ['random', { count: 24, seed: 1 }],
];

const MOST_DRAWS = 500;

const plans = new Map();

/** The plan of a timed exercise; `choices` may say otherwise. */
export function planOf(type, instrument, level, choices) {
  const key = JSON.stringify([type, instrument, level, choices]);
  if (!plans.has(key)) {
    const settings = { instrument, level, defaultBpm: 60 };
    const exercise = defaultExercise(type, settings, {
      pacing: 'timed',
      ...choices,
    });
    plans.set(key, planExercise(exercise));
  }
  return plans.get(key);
}

/** A finished session of a plan; `more` replaces any field. */
export function sessionOf({ exercise }, notes, more) {
  const { level } = exercise.params;
  const { toleranceCents } = LEVELS[level];
  return {
    exercise,
    notes,
    level,
    toleranceCents,
    referenceHz: 440,
    day: 0,
    ...more,
  };
}

/** An exercise that can show a fault, and the fault in it; null if none can. */
function lessonFor(fault, instrument, pick, material) {
  for (let draw = 0; draw < MOST_DRAWS; draw++) {
    const level = pick(Object.keys(LEVELS));
    const [type, choices] = pick(material);
    const plan = planOf(type, instrument, level, {
      ...choices,
      key: pick(KEYS),
    });
    const shown = fault({ targets: plan.notes, instrument, level, pick });
    if (shown) {
      return { plan, level, ...shown };
    }
  }
  return null;
}

function wanderOn(random) {
  const some = (count, size) =>
    Array.from({ length: count }, () => size * normalFrom(random));
  const strings = some(6, WANDER.string);
  const fingers = some(6, WANDER.finger);
  const [hand] = some(1, WANDER.hand);
  const [ms] = some(1, WANDER.ms);
  const centsOf = ({ string, finger }) =>
    strings[string] + (finger > 0 ? hand + fingers[finger] : 0);
  return { strings, centsOf, ms };
}

/**
 * The advice after each run of a seeded pupil, who has a level, an exercise, a
 * vibrato and a taste somewhere between equal and Pythagorean tuning. A fault's
 * size counts from the nearer of those two, since less is no fault.
 *
 * @param fault From faults.js.
 * @returns `{advice: object[], results: object[], isNamed}`, or null if the
 *   material can't show the fault.
 */
export function lessonsOf(
  fault,
  instrument,
  seed,
  runs,
  material = LONGER_EXERCISES,
) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const lesson = lessonFor(fault, instrument, pick, material);
  if (!lesson) {
    return null;
  }
  const { plan, level, habits = {}, off = () => 0, alter = (n) => n } = lesson;
  const { toleranceCents } = LEVELS[level];
  const taste = random();
  const offsetsOf = fairOffsets(plan.exercise);

  function aimOf(target) {
    const { pythagorean = 0 } = offsetsOf(target);
    const cents = off(target);
    if (cents !== 0 && lesson.isFromTarget) {
      return cents;
    }
    const isOutward = cents * pythagorean > 0;
    return cents + pythagorean * (cents === 0 ? taste : Number(isOutward));
  }

  const play = simulatedPlayer(seed + 1, {
    spread: INSTRUMENTS[instrument].fretted ? FRETTED_SPREAD : SPREAD[level],
    openSpread: OPEN_SPREAD,
    spreadMs: SPREAD_MS[level],
    carryOver: 0.4,
    vibratoCents: pick([0, 15, 30]),
    slips: SLIPS,
    toleranceCents,
    ...habits,
  });
  const results = [];
  const advice = [];
  let wander = null;
  for (let run = 0; run < runs; run++) {
    const today = run % RUNS_A_DAY === 0 ? wanderOn(random) : wander;
    wander = today;
    const notes = play(plan.notes, {
      lean: (target) =>
        aimOf(target) + today.centsOf(target) + (habits.lean?.(target) ?? 0),
      lateMs: today.ms + (habits.lateMs ?? 0),
    });
    const result = sessionOf(plan, alter(notes), {
      day: Math.floor(run / RUNS_A_DAY),
      stringCents: lesson.hasTuned ? today.strings : null,
    });
    advice.push(adviceFor(result, [...results].reverse()));
    results.push(result);
  }
  return { advice, results, isNamed: lesson.isNamed };
}

/** A fault that is none. */
export function sound() {
  return { isNamed: () => false };
}

/**
 * How often the first fault that pupils are told of is theirs (`named`) or
 * another (`other`), as shares of all pupils. Null if the material can't show it.
 */
export function ratesOf(
  fault,
  instrument,
  { pupils, runs, material, firstSeed = 1 },
) {
  const rates = { named: 0, other: 0 };
  for (let pupil = 0; pupil < pupils; pupil++) {
    const seed = 2 * (firstSeed + pupil);
    const lessons = lessonsOf(fault, instrument, seed, runs, material);
    if (!lessons) {
      return null;
    }
    const { advice, isNamed } = lessons;
    const first = advice.find(({ isFault }) => isFault);
    if (first) {
      rates[isNamed(first) ? 'named' : 'other'] += 1 / pupils;
    }
  }
  return rates;
}
