import { LEVELS } from '../Instruments/levels.js';
import { seededRandom } from '../Music/random.js';
import { notesOfKey, spellChromatic } from '../Music/scales.js';
import { midiOf } from '../Music/spelling.js';
import { sumOf } from '../numbers.js';

// How likely a move is, by its size in scale steps, from the unison up. Steps
// and thirds carry a tune, and sevenths are rare in one.
const WEIGHT_OF_STEPS = [0, 10, 6, 3.5, 3, 2, 0.4, 2, 0.4, 1, 0.5, 0.8];
const LEAP_SEMITONES = 5;
const TRITONE = 6;
const NOTES_IN_BAR = 4;
const NOTES_IN_PHRASE = 8;
// Nobody finds a note high up the neck from silence, so a melody starts within
// two octaves of the bottom of its range.
const START_SEMITONES = 24;

// What multiplies a move's weight.
const TOWARDS_PHRASE_GOAL = 2.5;
const LEAP_TO_DISTANT_GOAL = 3;
const TURNING_AFTER_LEAP = 4;
const LEAP_AFTER_LEAP = 0.25;
const STRAIGHT_BACK = 0.25;
const SEESAW = 0.02;
const CHORD_NOTE_ON_DOWNBEAT = 2.5;
const LEADING_NOTE_RESOLVING = 3;
const UNSINGABLE = 0.02; // augmented and diminished intervals
const RUN_GOING_ON = 0.3; // a fifth note in a row would be a scale again

/** The notes to choose from, each with the notes that may follow it. */
function poolOf({ key, mode, low, high, level }) {
  const isChromatic = mode === 'chromatic';
  const { maxLeap } = LEVELS[level];
  const tonic = midiOf(`${key}0`);
  const pool = notesOfKey({ key, mode, low, high }).map((spelling, index) => {
    const midi = midiOf(spelling);
    const degree = isChromatic ? null : (midi - tonic + 12) % 12;
    const third = mode === 'major' ? 4 : 3;
    const isChordNote = degree === 0 || degree === third || degree === 7;
    return { index, spelling, midi, degree, isChordNote };
  });
  for (const from of pool) {
    from.moves = pool
      .map((to) => {
        const semitones = Math.abs(to.midi - from.midi);
        const steps = isChromatic
          ? Math.ceil((7 * semitones - 2) / 12)
          : Math.abs(to.index - from.index);
        const isUnsingable =
          semitones % 12 === TRITONE || (steps === 1 && semitones === 3);
        return { to, semitones, steps, isUnsingable };
      })
      .filter(({ to }) => to !== from)
      .filter(({ steps }) => steps <= maxLeap.steps)
      .filter(({ semitones }) => semitones <= maxLeap.semitones);
  }
  return pool;
}

/** The tonics in the pool, or failing those the best notes to rest on. */
function restingNotes(pool) {
  return [
    pool.filter(({ degree }) => degree === 0),
    pool.filter(({ isChordNote }) => isChordNote),
    pool,
  ].find((notes) => notes.length > 0);
}

/** At index n, the notes from which exactly n moves can end on `endings`. */
function waysHome(pool, endings, count) {
  const sets = [new Set(endings)];
  while (sets.length < count) {
    const nearer = sets[sets.length - 1];
    sets.push(
      nearer.size === pool.length
        ? nearer
        : new Set(pool.filter((n) => n.moves.some(({ to }) => nearer.has(to)))),
    );
  }
  return sets;
}

function isRunOfSteps(notes) {
  const first = notes[1].index - notes[0].index;
  return (
    Math.abs(first) === 1 &&
    notes.every((note, place) => note.index === notes[0].index + place * first)
  );
}

/** The rules of thumb of melody writing, as a weight for one move. */
function weightOf({ to, semitones, steps, isUnsingable }, melody, goal) {
  const [from, before, earlier] = melody.slice(-3).reverse();
  const direction = Math.sign(to.midi - from.midi);
  const toGoal = direction * (goal.midi - from.midi);
  const lastMove = before ? from.midi - before.midi : 0;
  const isAfterLeap = Math.abs(lastMove) >= LEAP_SEMITONES;
  const isTurning = direction !== Math.sign(lastMove);
  const rules = [
    [toGoal > 0, TOWARDS_PHRASE_GOAL],
    [toGoal > 12 && semitones >= LEAP_SEMITONES, LEAP_TO_DISTANT_GOAL],
    [isAfterLeap && isTurning && steps <= 2, TURNING_AFTER_LEAP],
    [isAfterLeap && semitones >= LEAP_SEMITONES, LEAP_AFTER_LEAP],
    [to === before, from === earlier ? SEESAW : STRAIGHT_BACK],
    [
      to.isChordNote && melody.length % NOTES_IN_BAR === 0,
      CHORD_NOTE_ON_DOWNBEAT,
    ],
    [from.degree === 11 && to.midi === from.midi + 1, LEADING_NOTE_RESOLVING],
    [isUnsingable, UNSINGABLE],
    [earlier && isRunOfSteps([earlier, before, from, to]), RUN_GOING_ON],
  ];
  return rules.reduce(
    (weight, [applies, factor]) => (applies ? weight * factor : weight),
    WEIGHT_OF_STEPS[steps],
  );
}

function pickWeighted(items, weights, random) {
  let left = random() * sumOf(weights);
  return items.find((_, index) => (left -= weights[index]) < 0) ?? items[0];
}

/**
 * A melody of random notes, the same for the same parameters. It stays in the
 * key and range, leaps no further than the level allows, never repeats a pitch
 * straight away, and starts and ends on the tonic where the range has one.
 * Each phrase heads for a note of its own, so the melody travels the range.
 *
 * @param {{key: string, mode: string, low: number, high: number,
 *   count: number, seed: number, level: string}} params
 * @returns {string[]} Spellings.
 */
export function randomMelody(params) {
  const { mode, low, count, seed } = params;
  const random = seededRandom(seed);
  const pickFrom = (items) => items[Math.floor(random() * items.length)];
  const pool = poolOf(params);
  const resting = restingNotes(pool);
  const home = waysHome(pool, resting, count);

  const starts = resting.filter(({ midi }) => midi <= low + START_SEMITONES);
  const melody = [pickFrom(starts)];
  let goal = pickFrom(pool);
  while (melody.length < count) {
    const from = melody[melody.length - 1];
    if (from === goal || melody.length % NOTES_IN_PHRASE === 0) {
      goal = pickFrom(pool);
    }
    const inTime = home[count - 1 - melody.length];
    const homeward = from.moves.filter(({ to }) => inTime.has(to));
    const moves = homeward.length > 0 ? homeward : from.moves;
    const weights = moves.map((move) => weightOf(move, melody, goal));
    melody.push(pickWeighted(moves, weights, random).to);
  }

  return melody.map(({ spelling, midi }, index) =>
    mode === 'chromatic'
      ? spellChromatic(midi, index === 0 || midi > melody[index - 1].midi)
      : spelling,
  );
}
