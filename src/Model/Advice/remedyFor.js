import { drillFor } from '../Exercises/drillFor.js';
import { kindOf } from '../Exercises/kinds.js';
import { inWaitForMe, slowerThan, withParams } from '../Exercises/variants.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { LEVELS } from '../Instruments/levels.js';
import { tuningInEffect } from '../Instruments/targetPitch.js';
import { isPraise } from './adviceFor.js';

/**
 * What the button under a piece of advice does.
 *
 * @typedef {object} Remedy
 * @property {?('drill'|'slower'|'waiting'|'again'|'tune'|'delay'|'tuning')} action
 *   Null if there is nothing to mend.
 * @property {?object} exercise What to play; null if playing would not help.
 */

const TUNE = { action: 'tune', exercise: null };
const NOTHING = { action: null, exercise: null };

function again({ source }) {
  return { action: 'again', exercise: source };
}

function slower(advice) {
  const { pacing, bpm } = advice.source.params;
  const exercise = slowerThan(advice.source);
  if (pacing === 'waiting') {
    return again(advice);
  }
  return { action: exercise.params.bpm < bpm ? 'slower' : 'again', exercise };
}

/** Wait for me where the exercise has it, so that there is time to find each note. */
function withTime(advice) {
  const { source, level } = advice;
  if (kindOf(source).isPiece || source.params.pacing === 'waiting') {
    return slower(advice);
  }
  const settings = { instrument: source.instrument, level };
  return { action: 'waiting', exercise: inWaitForMe(source, settings) };
}

function drill({ source, played, level, focus, before }) {
  const { key, mode, bpm, pacing, drone } = source.params;
  const exercise = drillFor({
    instrument: source.instrument,
    focus,
    before,
    key,
    mode,
    // A piece's key is not stored, so its notes must tell it.
    among: key ? [] : played.map(({ spelling }) => spelling),
    level,
    bpm: Math.min(bpm, LEVELS[level].bpm),
    pacing,
    tuning: tuningInEffect(source.instrument, source.params),
    drone,
  });
  return { action: 'drill', exercise };
}

/** On frets a finger can push a note up, but only the string can make it flat. */
function drillOrTune(advice) {
  const { fretted } = INSTRUMENTS[advice.source.instrument];
  return fretted && advice.cents < 0 ? TUNE : drill(advice);
}

function onBeat(advice) {
  return { ...slower(advice), ...(advice.mayBeDelay && { action: 'delay' }) };
}

const REMEDIES = {
  unheard: () => TUNE,
  missed: withTime,
  brokeOff: withTime,
  transposed: again,
  octave: again,
  wrongNote: drill,
  manyWrong: withTime,
  place: slower,
  tuning: () => TUNE,
  openOrFingered: () => TUNE,
  fingeredOpen: drillOrTune,
  hand: drillOrTune,
  drift: drillOrTune,
  shift: drillOrTune,
  finger: drillOrTune,
  note: drillOrTune,
  slide: drill,
  late: onBeat,
  early: onBeat,
  cutShort: slower,
  unsteady: slower,
  temperament: ({ source, tuning }) => ({
    action: 'tuning',
    exercise: withParams(source, { tuning }),
  }),
  drill: (advice) => (isPraise(advice) ? NOTHING : again(advice)),
  scattered: withTime,
  stray: (advice) => (advice.focus ? drill(advice) : again(advice)),
  strayNote: drill,
  strayBeat: again,
  strayMissed: again,
  clean: (advice) => (advice.isStopped ? again(advice) : NOTHING),
};

/** @returns {Remedy} What works on a piece of advice from `adviceFor`. */
export function remedyFor(advice) {
  return REMEDIES[advice.kind](advice);
}
