// Weighs whether a tone is someone else's: talk, an appliance, a drone or an
// accompanist's chord. Costs are in the units of gain.js.
import { clamp, meanBy } from '../numbers.js';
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
// In a run of shorter notes than this, a word or a chord could hardly take the
// place of one.
const WORD_MS = 300;
// While nobody is known to be playing, a sound that is off the pitch or the beat
// costs more below these odds.
const ALONE_ODDS = 3.5;
const COST_PER_ALONE_ODDS = 1.2;
// Over its first frames, a chord on a piano or guitar lies this far below the
// player, and its second half this far below its first. A note that is
// stopped falls further.
const CHORD_FRAMES = 50;
const CHORD_FAINT_DB = 6;
const CHORD_FADE_DB = 3;
const STOPPED_FADE_DB = 12;
const CHORD_COST_PER_DB = 1;
// It reads as its root, or lower still. Or else the due note is found in it, and
// this much of the sound is other pitches.
const ROOT_CENTS = 300;
const CHORD_REST = 0.15;
// Two signs count as that many dB of faintness: a wrong pitch as far down as a
// chord's common fundamental, and other pitches before the player's level is known.
const UNDERTONE_CENTS = 1400;
const UNDERTONE_DB = 12;
const DB_PER_REST = 35;

/**
 * What seems to make a tone.
 *
 * @typedef {object} Source
 * @property {number} odds The log odds of a string against a voice.
 * @property {boolean} mayBeMachine Whether it is soft and even throughout.
 * @property {boolean} isDrone Whether it sounded for long before, more softly
 *   than the player.
 * @property {boolean} isModest Whether it is neither loud nor free of noise.
 * @property {number} faintDb How far it lies below the player's level.
 * @property {number} fadeDb How far its second half lies below its first.
 * @property {number} restShare How much of the sound is other pitches.
 */

/**
 * @param {object} note The tone, joined with what follows without a break.
 * @param {Source} [next] That of the later tone that takes its pitch up.
 * @returns {Source}
 */
export function sourceOf(trace, tone, note, next) {
  const sounds = soundsOf(trace, tone);
  const last = min(note.last, note.first + CHORD_FRAMES);
  const slots = framesOf(trace, { ...note, last }).map(slot);
  const playerDb = max(...sounds.map(({ db, faintDb }) => db + faintDb));
  const half = slots.length >> 1;
  const levelOf = (part) => meanBy(part, (at) => trace.db[at]);
  const restOf = (at) => trace.dueShare[at] && 1 - trace.dueShare[at];
  return {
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
    fadeDb: half && levelOf(slots.slice(0, half)) - levelOf(slots.slice(half)),
    restShare: meanBy(slots, restOf),
  };
}

function chordCost({ targetCents, durationMs, isPlaying }, candidate, wrong) {
  const { cents, faintDb, fadeDb, restShare } = candidate;
  const isRoot = cents < targetCents - ROOT_CENTS;
  const isUndertone =
    cents < targetCents - UNDERTONE_CENTS && durationMs >= WORD_MS;
  const signsDb =
    (isUndertone ? wrong * UNDERTONE_DB : 0) +
    (isPlaying ? 0 : DB_PER_REST * max(0, restShare - CHORD_REST));
  const fade = min(fadeDb, STOPPED_FADE_DB - fadeDb) / CHORD_FADE_DB;
  return (
    CHORD_COST_PER_DB *
    max(0, faintDb + signsDb - CHORD_FAINT_DB) *
    clamp(fade, 0, 1) ** 2 *
    (isRoot ? 1 : min(1, restShare / CHORD_REST) ** 2)
  );
}

/**
 * The cost of taking a candidate for a note, though it may be someone else's.
 *
 * @param {number} wrong From 0 for the right pitch to 1 for another.
 * @param {number} offBeat The same for its timing.
 */
export function strangerCost(target, candidate, wrong, offBeat) {
  const { targetCents, durationMs, owed, isPlaying } = target;
  const { cents, odds, isDrone } = candidate;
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
    chordCost(target, candidate, wrong)
  );
}
