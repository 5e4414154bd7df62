import { LEVELS } from '../Instruments/levels.js';
import { keyInMode } from '../Music/keys.js';
import { modeInPattern } from '../Music/patterns.js';
import { midiOf } from '../Music/spelling.js';
import { fastestBpm } from './audibility.js';
import { earChoices } from './earChoices.js';
import { nearestPossible, optionsWhere } from './options.js';
import { scaleNotes } from './scaleLine.js';
import { SCALE_RHYTHMS } from './scaleRhythms.js';
import { scaleStart } from './scaleStart.js';

// The scale that each instrument's players learn first.
const FIRST_SCALE = {
  violin: { key: 'D', startOctave: 4 },
  viola: { key: 'D', startOctave: 4 },
  cello: { key: 'D', startOctave: 3 },
  doubleBass: { key: 'G', startOctave: 1 },
  guitar: { key: 'C', startOctave: 3 },
};

function defaultChoices({ instrument, level, defaultBpm }, choices) {
  const { key, startOctave } = FIRST_SCALE[instrument];
  const isFirstScale =
    !choices.key &&
    !(choices.octaves > 1) &&
    choices.pattern !== 'dominantSeventh';
  return {
    key,
    mode: 'major',
    pattern: 'scale',
    rhythm: 'even',
    octaves: 1,
    position: null, // where scale books start it
    // Null for the lowest that the position reaches.
    startOctave: isFirstScale ? startOctave : null,
    direction: 'up',
    noteValue: null, // the rhythm's usual one
    bpm: defaultBpm,
    metronome: true,
    pacing: LEVELS[level].pacing,
  };
}

/** The rhythm's note values, each with the `fastestBpm` at which it is judged. */
function noteValuesOf(instrument, params) {
  const { noteValues, shortest } = SCALE_RHYTHMS[params.rhythm];
  const lowest = Math.min(...scaleNotes(params, instrument).map(midiOf));
  const fastest = (value) => fastestBpm(lowest, shortest * value);
  return optionsWhere(
    noteValues,
    (value) => params.bpm <= fastest(value),
    'tooShort',
  ).map((option) => ({ ...option, fastestBpm: fastest(option.value) }));
}

/**
 * Settles a player's choices into a scale that can be played and judged. Each
 * field takes the possible value nearest to the chosen one, in the order mode,
 * key, position, starting octave, octaves, tempo, note value. The pattern and
 * the rhythm come before them all.
 *
 * @param {{instrument: string, level: string, defaultBpm: number,
 *   tuning?: string}} settings
 * @param {object} [choices] Any of a scale's parameters.
 * @returns {{exercise: object, options: object}} `options` has the
 *   {@link import('./options.js').Option}s of each field that others limit.
 */
export function scaleSetup(settings, choices = {}) {
  const { instrument, level } = settings;
  const wanted = { ...defaultChoices(settings, choices), ...choices };
  const { pattern } = wanted;
  const mode = modeInPattern(wanted.mode, pattern);
  const key = keyInMode(wanted.key, mode);
  const start = scaleStart(instrument, { ...wanted, key, mode });
  const notes = { ...wanted, key, mode, level, ...start.params };

  // Without a tempo, note lengths mean nothing, and quarters are plainest.
  const { rhythm, noteValue } =
    wanted.pacing === 'waiting' ? { rhythm: 'even' } : wanted;
  const noteValues = noteValuesOf(instrument, { ...notes, rhythm });
  const params = {
    ...notes,
    ...earChoices(settings, notes),
    rhythm,
    noteValue: nearestPossible(
      noteValues,
      noteValue ?? SCALE_RHYTHMS[rhythm].usualValue,
    ),
  };
  const options = { ...start.options, noteValue: noteValues };
  return { exercise: { type: 'scale', instrument, params }, options };
}
