import { INSTRUMENTS } from '../Instruments/instruments.js';
import { LEVELS } from '../Instruments/levels.js';
import { keyInMode, MODES } from '../Music/keys.js';
import { notesOfKey } from '../Music/scales.js';
import { midiOf } from '../Music/spelling.js';
import { earChoices } from './earChoices.js';
import { optionsWhere } from './options.js';
import { usualRange } from './usualRange.js';

/** Melodic minor is left out, as it only exists as a run up or down. */
export const RANDOM_MODES = MODES.filter((mode) => mode !== 'melodicMinor');
export const RANDOM_RHYTHMS = ['even', 'mixed'];
export const NOTE_COUNT = { min: 8, max: 64, step: 1 };
export const SEED = { min: 0, max: 999999, step: 1 };

// With fewer notes than this to choose from, nothing is left to chance.
const FEWEST_PITCHES = 3;

/** A seed of four digits, short enough for a teacher to read out. */
export function freshSeed(previous) {
  const seed = 1000 + Math.floor(9000 * Math.random());
  return seed === previous ? freshSeed(previous) : seed;
}

function defaultChoices({ level, defaultBpm }) {
  return {
    key: 'C',
    mode: 'major',
    count: 16,
    rhythm: 'even',
    seed: freshSeed(),
    bpm: defaultBpm,
    metronome: true,
    pacing: LEVELS[level].pacing,
  };
}

/**
 * Settles a player's choices into random notes that can be played. The range
 * draws in to the nearest notes of the key, and widens if it holds fewer than
 * three of them.
 *
 * @param {{instrument: string, level: string, defaultBpm: number,
 *   tuning?: string}} settings
 * @param {object} [choices] Any of a random-note exercise's parameters.
 * @returns {{exercise: object, options: object}} `options` has the notes on
 *   offer as `low` and `high`, each with its `spelling`.
 */
export function randomSetup(settings, choices = {}) {
  const { instrument, level } = settings;
  const wanted = { ...defaultChoices(settings), ...choices };
  const { mode } = wanted;
  const key = mode === 'chromatic' ? 'C' : keyInMode(wanted.key, mode);
  const { low: lowest, high: highest } = INSTRUMENTS[instrument];
  const spellings = notesOfKey({ key, mode, low: lowest, high: highest });
  const midis = spellings.map(midiOf);
  const range = { ...usualRange(settings, spellings), ...choices };

  const gap = FEWEST_PITCHES - 1;
  const lowIndex = Math.min(
    midis.filter((midi) => midi < range.low).length,
    midis.length - FEWEST_PITCHES,
  );
  const highIndex = Math.max(
    midis.filter((midi) => midi <= range.high).length - 1,
    lowIndex + gap,
  );
  const notesWhere = (isPossible) =>
    optionsWhere(midis, isPossible, 'tooNarrow').map((option, index) => ({
      ...option,
      spelling: spellings[index],
    }));

  const options = {
    low: notesWhere((midi) => midi <= midis[highIndex - gap]),
    high: notesWhere((midi) => midi >= midis[lowIndex + gap]),
  };
  // Chromatic notes have no tonic to hold.
  const noDrone = mode === 'chromatic' && { drone: false, tuning: null };
  const params = {
    ...wanted,
    ...earChoices(settings, { ...wanted, key, ...noDrone }),
    rhythm: wanted.pacing === 'waiting' ? 'even' : wanted.rhythm,
    key,
    level,
    low: midis[lowIndex],
    high: midis[highIndex],
  };
  return { exercise: { type: 'random', instrument, params }, options };
}
