// Weighs whether a tone is someone else's: talk, an appliance, a drone or an
// accompanist's chord. Costs are in the units of gain.js.
import { meanBy } from '../numbers.js';
import { chordCost } from './chords.js';
import { framesOf, soundsOf } from './createToneFinder.js';
import { slot } from './createTrace.js';

const { abs, max, min } = Math;

// Below these log odds of being the player's, a sound of the right pitch has a
// cost. A wrong pitch needs more, above all when the last note was not heard,
// and a wrong octave needs a share of that.
const RIGHT_ODDS = 1.5;
const WRONG_ODDS = 1.8;
const UNHEARD_WRONG_ODDS = 3.5;
const OCTAVE_SURPRISE = 0.7;
const COST_PER_ODDS = 0.7;
const DRONE_COST = 5;
// A short note with wide vibrato glides like a word. It needs this much less if
// it carries on the line, at the right pitch and on the beat.
const LINE_ODDS = 3;
// In a run of shorter notes than this, a word could hardly take the place of one.
const WORD_MS = 300;
// While nobody is known to be playing, a sound that is off the pitch or the beat
// costs more below these odds.
const ALONE_ODDS = 3.5;
const COST_PER_ALONE_ODDS = 1.2;
// So does one that lies further below the player than this.
const FAINT_DB = 17;
const COST_PER_FAINT_DB = 0.35;
// A tone is described by this many of its first frames.
const FIRST_FRAMES = 50;

/**
 * What seems to make a tone.
 *
 * @typedef {object} Source
 * @property {number} beganMs Since when its pitch has sounded without a break.
 * @property {number} odds The log odds of a string against a voice.
 * @property {boolean} mayBeMachine Whether it is soft and even throughout.
 * @property {boolean} isDrone Whether it sounded for long before, more softly
 *   than the player.
 * @property {boolean} isModest Whether it is neither loud nor free of noise.
 * @property {number} faintDb How far it lies below the player's level.
 * @property {number} restShare How much of the sound is other pitches.
 */

/**
 * @param {object} note The tone, joined with what follows without a break.
 * @param {Source} [next] That of the later tone that takes its pitch up.
 * @returns {Source}
 */
export function sourceOf(trace, tone, note, next) {
  const sounds = soundsOf(trace, tone);
  const last = min(note.last, note.first + FIRST_FRAMES);
  const slots = framesOf(trace, { ...note, last }).map(slot);
  const playerDb = max(...sounds.map(({ db, faintDb }) => db + faintDb));
  const restOf = (at) => trace.dueShare[at] && 1 - trace.dueShare[at];
  return {
    beganMs: max(...sounds.map(({ beganMs }) => beganMs)),
    odds: max(...sounds.map(({ odds }) => odds), next?.odds ?? -Infinity),
    mayBeMachine:
      sounds.every(({ mayBeMachine }) => mayBeMachine) &&
      (next?.mayBeMachine ?? true),
    isDrone: sounds.every(({ isDrone }) => isDrone),
    isModest: sounds.every(({ modesty }) => modesty > 0.5),
    faintDb: min(
      playerDb - trace.loudest(note.first, last),
      next?.faintDb ?? Infinity,
    ),
    restShare: meanBy(slots, restOf),
  };
}

/**
 * The cost of taking a candidate for a note, though it may be someone else's.
 *
 * @param {number} wrong From 0 for the right pitch to 1 for another.
 * @param {number} offBeat The same for its timing.
 */
export function strangerCost(target, candidate, wrong, offBeat) {
  const { targetCents, durationMs, owed, isPlaying } = target;
  const { cents, odds, isDrone, faintDb } = candidate;
  const isOtherOctave = abs(cents - targetCents) > 600;
  const surprise = max(wrong, isOtherOctave ? OCTAVE_SURPRISE : 0);
  const isInRun = isPlaying || owed === null;
  const wordShare = isInRun ? min(1, durationMs / WORD_MS) : 1;
  const misfit = max(surprise, offBeat);
  const moreOdds =
    owed === null
      ? surprise * WRONG_ODDS - (1 - misfit) ** 2 * LINE_ODDS
      : surprise * UNHEARD_WRONG_ODDS;
  const aloneCost = COST_PER_ALONE_ODDS * max(0, ALONE_ODDS - odds);
  return (
    COST_PER_ODDS * max(0, RIGHT_ODDS + moreOdds - odds) * wordShare +
    (isPlaying ? 0 : misfit * aloneCost) +
    (isDrone ? DRONE_COST * surprise : 0) +
    misfit * COST_PER_FAINT_DB * max(0, faintDb - FAINT_DB) +
    chordCost(target, candidate, wrong)
  );
}
