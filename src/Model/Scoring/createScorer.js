import { foldCents } from '../Music/frequency.js';
import { align, MAX_LAG_MS } from './align.js';
import { audibleOnset } from './attacks.js';
import { candidatesOf, joinNote } from './candidates.js';
import { createClickMask } from './createClickMask.js';
import { createListener } from './createListener.js';
import { judge, missed } from './judge.js';
import { sustainOf } from './sustain.js';
import { targetsOf } from './targets.js';
import { isWrongNote } from './verdict.js';

// With a hop and a chunk on top, a verdict is final within 300 ms of the end.
const LOOK_AHEAD_MS = 230;
// Notes this far ahead may already be sounding, played early.
const EARLY_MS = 500;
// Tones that ended this long before the next note no longer matter.
const MEMORY_MS = 1500;
// The player's lag follows the onset errors of the last few notes.
const LAG_RATE = 0.3;
const MAX_LEAD_MS = 100;
// The lag is trusted once a note is heard, and less after a run of wrong ones.
const LAG_CHANGE_COST = 1.6;
const DOUBTED_LAG_COST = 0.8;
const WRONG_RUN = 2;

/**
 * Scores a stream of 16-bit samples against written notes. Chunks of any size
 * give the same verdicts.
 *
 * @param {object} options Besides these, `sampleRate`, `instrument`,
 *   `referenceHz`, `toleranceCents`, and `onReading` as for a pitch tracker.
 * @param {{midi, onsetMs, durationMs, index?}[]} options.notes
 * @param {object[]} [options.unscored] Notes that are played but not judged.
 * @param {number[]} [options.clicksMs] In order, with those of the count-in.
 * @param {function(object)} options.onVerdict Called once a note, in order.
 * @param {function} [options.onDone] Called once the last verdict is final.
 * @param {function(object): boolean} [options.isOwnSound] Asked about each
 *   Frame that has a pitch; true takes the pitch away.
 */
export function createScorer(options) {
  const { notes, unscored = [], clicksMs = [] } = options;
  const { onVerdict, onDone, isOwnSound } = options;
  const targets = targetsOf(notes, unscored);
  const { push, trace, tones } = createListener(options, screen, onHeard);
  const mask = createClickMask(trace, clicksMs, targets[0]?.onsetMs);
  let originMs = 0;
  let next = 0;
  // The first frame of the last tone that was given to a note.
  let usedFrame = -1;
  let lagMs = 0;
  let wrongRun = 0;
  // The last note, unless its pitch was heard.
  let owed = null;

  function nowMs() {
    return trace.timeOf(trace.count - 1) - originMs;
  }

  function screen(frame) {
    mask.update(frame, originMs);
    if (frame.hz !== null && (mask.covers || isOwnSound?.(frame))) {
      frame.hz = null;
    }
    return mask.disturbs;
  }

  /** The next note and those that compete with it, in stream time. */
  function targetsAhead() {
    const ahead = [];
    for (let t = next; targets[t]?.onsetMs < nowMs() + EARLY_MS; t++) {
      ahead.push({ ...targets[t], onsetMs: targets[t].onsetMs + originMs });
    }
    return ahead;
  }

  function lagCost() {
    if (usedFrame < 0) {
      return 0;
    }
    return wrongRun < WRONG_RUN ? LAG_CHANGE_COST : DOUBTED_LAG_COST;
  }

  function judgeNext() {
    const ahead = targetsAhead();
    const target = targets[next++];
    ahead[0].owed = owed;
    owed = target;
    const used = tones.filter(({ first }) => first <= usedFrame).length;
    const candidates = candidatesOf(trace, tones, used, target.durationMs);
    const alignment = align(ahead, candidates, lagMs, lagCost());
    const [chosen, ...later] = alignment.pairs;
    if (chosen < 0) {
      return missed(target);
    }
    const following = later.find((position) => position >= 0);
    const note = joinNote(candidates.slice(chosen, following));
    note.onsetMs = audibleOnset(trace, note);
    const errorMs = Math.round(note.onsetMs - ahead[0].onsetMs) || 0;
    const usualMs = Math.max(-MAX_LEAD_MS, Math.min(MAX_LAG_MS, errorMs));
    lagMs = alignment.lagMs + LAG_RATE * (usualMs - alignment.lagMs);
    const isWrong = isWrongNote(foldCents(note.cents - target.targetCents));
    wrongRun = isWrong ? wrongRun + 1 : 0;
    owed = isWrong ? target : null;
    usedFrame = note.first;
    const sustain = sustainOf(trace, note, candidates[following]?.onsetMs);
    return sustain ? judge(target, sustain, errorMs, options) : missed(target);
  }

  function isOver(target, marginMs) {
    return nowMs() >= target.onsetMs + target.durationMs + marginMs;
  }

  function forgetOldTones() {
    const nextMs = next < targets.length ? targets[next].onsetMs : Infinity;
    const neededMs = Math.min(trace.timeOf(trace.count), nextMs + originMs);
    while (tones.length && trace.timeOf(tones[0].last) < neededMs - MEMORY_MS) {
      tones.shift();
    }
  }

  function onHeard() {
    while (next < targets.length && isOver(targets[next], LOOK_AHEAD_MS)) {
      const { isScored } = targets[next];
      const verdict = judgeNext();
      if (isScored) {
        onVerdict(verdict);
      }
      if (next === targets.length) {
        onDone?.();
      }
    }
    forgetOldTones();
  }

  /** Judges the notes that have begun, short of one not yet heard. */
  function finish() {
    while (targets[next]?.onsetMs <= nowMs()) {
      const target = targets[next];
      const verdict = judgeNext();
      const isCutOff = verdict.verdict === 'missed' && !isOver(target, 0);
      if (target.isScored && !isCutOff) {
        onVerdict(verdict);
      }
    }
    next = targets.length;
  }

  /** Says at which stream time the notes' 0 reaches the microphone. */
  function setOrigin(streamMs) {
    originMs = streamMs;
  }

  return { push, setOrigin, finish };
}
