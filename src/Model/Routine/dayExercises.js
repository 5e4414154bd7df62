import { defaultExercise } from '../Exercises/defaultExercise.js';
import { LEVELS } from '../Instruments/levels.js';
import { midiOf } from '../Music/spelling.js';

// The exercises that a day makes of a step. Each is settled by its setup, so it
// is one that a player could set up by hand.

const LEVEL_ORDER = Object.keys(LEVELS);
export const HALF_NOTES = 2;

// Ranges are in semitones above the step's tonic, for one octave and for more.
const RANGES = {
  whole: { one: [0, 12], more: [0, 24] },
  lower: { one: [0, 7], more: [0, 12] },
  upper: { one: [5, 12], more: [12, 24] },
};

// A beginner reads the `unhurried` ones in Wait for me.
const RANDOM_KINDS = [
  { range: 'whole', count: 16, unhurried: true },
  { range: 'lower', count: 16 },
  { range: 'upper', count: 16, unhurried: true },
  { range: 'lower', count: 24, rhythm: 'mixed' },
  { range: 'upper', count: 24 },
  { range: 'lower', count: 32, unhurried: true },
  { range: 'whole', count: 32, unhurried: true },
];
// Days take turns to begin with one of these, the shortest.
const OPENING_KINDS = 4;
// Before the path has brought a rhythm, only with these.
const UNHURRIED_OPENINGS = [0, 2];

/** A step above the player's level is fingered and printed at its own. */
function atLevelOf(step, settings) {
  const isAbove =
    LEVEL_ORDER.indexOf(step.level) > LEVEL_ORDER.indexOf(settings.level);
  return isAbove ? { ...settings, level: step.level } : settings;
}

/** The step's scale, with any other choices such as `bpm` or `pacing`. */
export function stepScale(step, settings, choices) {
  return defaultExercise('scale', atLevelOf(step, settings), {
    ...step.exercise.params,
    ...choices,
  });
}

/** Two other ways through a step, upwards: in half notes, and with a long tonic. */
export function variationsOf(step, settings, bpm) {
  return [
    { rhythm: 'even', noteValue: HALF_NOTES },
    { rhythm: 'longTonic', bpm },
  ].map((choices) =>
    stepScale(step, settings, { direction: 'up', ...choices }),
  );
}

/** Random notes in a step's key, between so many semitones above its tonic. */
export function randomIn(step, settings, [from, to], choices) {
  const { key, startOctave, mode } = step.exercise.params;
  const tonic = midiOf(key + startOctave);
  return defaultExercise('random', atLevelOf(step, settings), {
    key,
    // Random notes have no melodic minor, which exists only as a run.
    mode: mode === 'melodicMinor' ? 'naturalMinor' : mode,
    low: tonic + from,
    high: tonic + to,
    ...choices,
  });
}

/** Four digits that differ from day to day, and from turn to turn. */
export function seedOf(day, turn) {
  return 1000 + ((101 * day + turn) % 9000);
}

/**
 * Random notes from the step's scale.
 *
 * @param {number} options.turn How many came before them on this day.
 * @param {boolean} options.knowsRhythm False keeps the notes even.
 */
export function randomNotes(step, settings, { day, turn, bpm, knowsRhythm }) {
  const first = knowsRhythm ? day % OPENING_KINDS : UNHURRIED_OPENINGS[day % 2];
  const { range, count, rhythm, unhurried } =
    RANDOM_KINDS[(first + turn) % RANDOM_KINDS.length];
  const size = step.exercise.params.octaves === 1 ? 'one' : 'more';
  return randomIn(step, settings, RANGES[range][size], {
    count,
    bpm,
    rhythm: (knowsRhythm && rhythm) || 'even',
    pacing: unhurried ? LEVELS[settings.level].pacing : 'timed',
    seed: seedOf(day, turn),
  });
}
