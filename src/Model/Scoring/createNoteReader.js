import { INSTRUMENTS } from '../Instruments/instruments.js';
import { foldCents } from '../Music/frequency.js';
import { clamp } from '../numbers.js';
import { align } from './align.js';
import { audibleOnset, coveredOnset } from './attacks.js';
import { candidatesOf, joinNote } from './candidates.js';
import { fadingOf } from './chords.js';
import { MAX_LAG_MS } from './gain.js';
import { judge, missed } from './judge.js';
import { sustainOf } from './sustain.js';
import { isWrongNote } from './verdict.js';

/** With a hop and a chunk on top, a verdict comes within 300 ms of the end. */
export const LOOK_AHEAD_MS = 230;
/** Tones that ended this long before a note no longer matter to it. */
export const MEMORY_MS = 1500;
// Notes this far ahead may already be sounding, played early.
const EARLY_MS = 500;
// The player's lag follows the onset errors of the last few notes.
const LAG_RATE = 0.3;
const MAX_LEAD_MS = 100;
// The lag is trusted once a note is heard.
const LAG_CHANGE_COST = 1.6;
// A fresh stroke in this share of a note's time carries on after a bow stop.
const RESUMED_SHARE = 0.7;
// Not even a monotone voice reaches these log odds of being a string.
const PLAYING_ODDS = 5;
// These are enough for the second of two right notes.
const SECOND_ODDS = 2;

/**
 * What the notes so far say about the next one.
 *
 * @typedef {object} Progress
 * @property {number} usedFrame Where the last tone given to a note began.
 * @property {number} lastCents That tone's pitch.
 * @property {number} lagMs How far behind the beat the player has been.
 * @property {?object} owed The last note, or null if its pitch was heard.
 * @property {boolean} isPlaying Whether a note was surely a string's, and no
 *   note since was left out after a wrong or missed one.
 * @property {number} plucking From 0 to 1, how surely their last notes died away.
 * @property {number} slip How many notes behind (+) or ahead (-) they are.
 * @property {number} shiftMs The same in time.
 */

/** @type {Progress} */
export const START = {
  usedFrame: -1,
  lastCents: NaN,
  lagMs: 0,
  owed: undefined,
  isPlaying: false,
  plucking: 0,
  slip: 0,
  shiftMs: 0,
};

/**
 * Finds a written note among the tones, and judges it. It keeps no state, so a
 * note can be read again on another assumption.
 *
 * @returns {function(number, Progress, number): object} Takes the target's
 *   position, the progress before it, and the origin in stream time.
 *   Returns a mark: the `target`, its `verdict` and the `progress` after it.
 */
export function createNoteReader({ trace, tones }, targets, options) {
  const { fretted } = INSTRUMENTS[options.instrument];

  /** The note and those that compete with it, in stream time. */
  function targetsFrom(position, startMs, progress) {
    const { isPlaying } = progress;
    const plucking = fretted ? 1 : progress.plucking;
    const { onsetMs, durationMs } = targets[position];
    const untilMs = onsetMs + durationMs + LOOK_AHEAD_MS + EARLY_MS;
    const ahead = [];
    for (let t = position; targets[t]?.onsetMs < untilMs; t++) {
      const dueMs = targets[t].onsetMs + startMs;
      const fading = fadingOf(trace, dueMs, targets[t].durationMs);
      ahead.push({
        ...targets[t],
        onsetMs: dueMs,
        isPlaying,
        plucking,
        fading,
      });
    }
    return ahead;
  }

  /** The tones that no note has yet, from shortly before these notes on. */
  function candidatesFor([{ onsetMs, durationMs }], usedFrame) {
    const untilMs = onsetMs + durationMs + LOOK_AHEAD_MS + EARLY_MS;
    const heard = tones.filter((tone) => tone.onsetMs < untilMs);
    const past = heard.filter(
      ({ first, last }) =>
        first <= usedFrame || trace.timeOf(last) < onsetMs - MEMORY_MS,
    );
    return candidatesOf(trace, heard, past.length, durationMs);
  }

  return function readNote(position, progress, originMs) {
    const { usedFrame, owed, isPlaying, slip, shiftMs } = progress;
    const target = targets[position];
    const ahead = targetsFrom(position, originMs + shiftMs, progress);
    ahead[0].owed = owed;
    const dueMs = ahead[0].onsetMs;
    const candidates = candidatesFor(ahead, usedFrame);
    const { pairs, lagMs } = align(
      ahead,
      candidates,
      progress.lagMs,
      usedFrame < 0 ? 0 : LAG_CHANGE_COST,
    );
    const [chosen, ...later] = pairs;
    if (chosen < 0) {
      return {
        target,
        verdict: missed(target),
        progress: { ...progress, owed: target, isPlaying: isPlaying && !owed },
      };
    }
    const following = later.find((at) => at >= 0);
    const note = joinNote(
      candidates.slice(chosen, following),
      dueMs + RESUMED_SHARE * target.durationMs,
    );
    note.onsetMs = audibleOnset(trace, note);
    const isWrong = isWrongNote(foldCents(note.cents - target.targetCents));
    const { wasRinging, isJoined } = candidates[chosen];
    const isNew = !isWrong && !wasRinging && !isJoined;
    const lateMs =
      (isNew
        ? coveredOnset(trace, note, dueMs, progress.lastCents)
        : note.onsetMs) - dueMs;
    const usualMs = clamp(lateMs, -MAX_LEAD_MS, MAX_LAG_MS);
    const sustain = sustainOf(trace, note, candidates[following]?.onsetMs);
    const errorMs = Math.round(lateMs + shiftMs) || 0;
    return {
      target,
      verdict: sustain
        ? { ...judge(target, sustain, errorMs, options), slip }
        : missed(target),
      progress: {
        ...progress,
        usedFrame: note.first,
        lastCents: note.cents,
        lagMs: lagMs + LAG_RATE * (usualMs - lagMs),
        plucking: (progress.plucking + ahead[0].fading) / 2,
        owed: isWrong ? target : null,
        isPlaying:
          isPlaying ||
          note.odds >= PLAYING_ODDS ||
          (owed === null && !isWrong && note.odds >= SECOND_ODDS),
      },
    };
  };
}
