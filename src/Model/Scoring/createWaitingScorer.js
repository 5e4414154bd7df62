import { foldCents } from '../Music/frequency.js';
import { candidatesOf, continues, doubtAs } from './candidates.js';
import { createListener } from './createListener.js';
import { slot } from './createTrace.js';
import { judge, missed } from './judge.js';
import { sustainOf } from './sustain.js';
import { targetsOf } from './targets.js';
import { isWrongNote } from './verdict.js';

// The first landing is measured before a player can hear it and correct it.
const LANDING_MS = 400;
// A shorter sound is a finger on its way, not a landing.
const MIN_LANDING_MS = 200;
// Long enough to average two cycles of vibrato.
const HOLD_MS = 360;
// Readings may drop out for this share of the hold.
const MAX_UNHEARD = 0.25;
const SEMITONE_CENTS = 100;
// The room rings on after the app's own tone.
const ROOM_TAIL_MS = 250;
// A tone is weighed once it has this many frames.
const FEWEST_FRAMES = 6;
// With more doubt than this, a repeated note is the last one still sounding.
const MAX_DOUBT = 2;
const KEPT_TONES = 16;

function centsOff(cents, target) {
  return foldCents(cents - target.targetCents);
}

/**
 * Scores notes at the player's own pace: each waits until it has been held in
 * tune, and gets the verdict of the first landing on it.
 *
 * @param {object} options As for `createScorer`, and `onAdvance`, which gets
 *   the next note's index after each verdict.
 */
export function createWaitingScorer(options) {
  const { notes, toleranceCents, onVerdict, onAdvance } = options;
  const targets = targetsOf(notes);
  const { push, trace, tones } = createListener(options, screen, onHeard);
  const holdFrames = Math.round(HOLD_MS / trace.hopMs);
  let next = 0;
  let deafUntilMs = 0;
  let shownFrame = 0;
  let isLastPlayed = false;
  let weighed = null;
  // The player's latest try at the current note, and the verdict on the first.
  let attempt = null;
  let landing = null;

  function screen(frame) {
    if (frame.atMs < deafUntilMs || options.isOwnSound?.(frame)) {
      frame.hz = null;
    }
    return false;
  }

  function moveTo(position) {
    next = position;
    shownFrame = trace.count;
    attempt = null;
    landing = null;
  }

  function advance(verdict) {
    isLastPlayed = verdict.verdict !== 'missed';
    moveTo(next + 1);
    onVerdict(verdict);
    onAdvance?.(verdict.index + 1);
  }

  /** The last note, held or bowed again, is no try unless it is repeated. */
  function isAttempt(tone) {
    const isRight = !isWrongNote(centsOff(tone.cents, targets[next]));
    const isNew = tone.first >= shownFrame;
    if (!isLastPlayed || isWrongNote(centsOff(tone.cents, targets[next - 1]))) {
      return isNew || isRight;
    }
    if (!isNew || !isRight || tone === weighed) {
      return false;
    }
    weighed = tone;
    const [candidate] = candidatesOf(trace, tones, tones.length - 1);
    return doubtAs(targets[next], candidate) <= MAX_DOUBT;
  }

  function land(afterMs) {
    if (
      landing === null &&
      attempt !== null &&
      trace.centreOf(attempt.last) - attempt.onsetMs >= afterMs
    ) {
      const sustain = sustainOf(trace, attempt);
      landing = sustain && judge(targets[next], sustain, null, options);
    }
  }

  /** The mean is tapered, so that half a cycle of vibrato doesn't tip it. */
  function isHeldInTune() {
    const from = trace.count - holdFrames;
    let sum = 0;
    let total = 0;
    let heard = 0;
    for (let n = Math.max(from, attempt.first); n < trace.count; n++) {
      const offset = centsOff(trace.cents[slot(n)], targets[next]);
      if (Math.abs(offset) < SEMITONE_CENTS) {
        const weight = Math.min(n - from + 1, trace.count - n);
        sum += weight * offset;
        total += weight;
        heard += 1;
      }
    }
    return (
      heard >= (1 - MAX_UNHEARD) * holdFrames &&
      Math.abs(sum / total) <= toleranceCents
    );
  }

  function follow(tone) {
    if (attempt !== null && continues(attempt, tone)) {
      attempt.last = tone.last;
      attempt.cents += foldCents(tone.cents - attempt.cents);
    } else if (tone.count >= FEWEST_FRAMES && isAttempt(tone)) {
      land(MIN_LANDING_MS);
      attempt = { ...tone };
    }
  }

  function onHeard() {
    while (tones.length > KEPT_TONES) {
      tones.shift();
    }
    if (next === targets.length || tones.length === 0) {
      return;
    }
    follow(tones[tones.length - 1]);
    if (attempt !== null && isHeldInTune()) {
      land(MIN_LANDING_MS);
      if (landing !== null) {
        advance(landing);
      }
    }
    land(LANDING_MS);
  }

  return {
    push,
    /** Marks the current note missed and moves on. */
    skip() {
      if (next < targets.length) {
        advance(missed(targets[next]));
      }
    },
    /** Ignores the next `ms` of sound, in which the app plays the target. */
    deafen(ms) {
      deafUntilMs = trace.timeOf(trace.count - 1) + ms + ROOM_TAIL_MS;
    },
    /** Ends the exercise, with the current note's verdict if it has one. */
    finish() {
      land(MIN_LANDING_MS);
      const verdict = landing;
      moveTo(targets.length);
      if (verdict !== null) {
        onVerdict(verdict);
      }
    },
  };
}
