import { foldCents } from '../Music/frequency.js';
import { createListener } from './createListener.js';
import { slot } from './createTrace.js';
import { judge, missed } from './judge.js';
import { samePitch, soundsOf } from './sounds.js';
import { sustainOf } from './sustain.js';

// The first landing is measured before a player can hear it and correct it.
const LANDING_MS = 400;
// A shorter sound is a finger on its way, not a landing.
const MIN_LANDING_MS = 200;
// Long enough to average a cycle or two of vibrato.
const HOLD_MS = 360;
// Readings may drop out for this share of the hold.
const MAX_UNHEARD = 0.25;
// The room rings on after the app's own tone.
const ROOM_TAIL_MS = 250;
// A sound with more doubt than this is the last note, still sounding.
const MAX_DOUBT = 1;
const KEPT_TONES = 16;

/**
 * Scores notes at the player's own pace: each waits until it has been held in
 * tune, and gets the verdict of the first landing on it.
 *
 * @param {object} options As for `createScorer`, and `onAdvance`, which gets
 *   the next note's index after each verdict.
 */
export function createWaitingScorer(options) {
  const { notes, toleranceCents, onVerdict, onAdvance } = options;
  const targets = notes.map((note, index) => ({ index, ...note }));
  const { push, trace, tones } = createListener(options, screen, onHeard);
  const holdFrames = Math.round(HOLD_MS / trace.hopMs);
  let next = 0;
  let deafUntilMs = 0;
  let shownAt = -1;
  let attempt = null;
  let landing = null;
  let seen = null;

  function screen(frame) {
    if (frame.atMs < deafUntilMs) {
      frame.hz = null;
    }
    return false;
  }

  function advance(verdict) {
    next += 1;
    shownAt = trace.count;
    attempt = null;
    landing = null;
    onVerdict(verdict);
    onAdvance?.(verdict.index + 1);
  }

  /** Takes up a new tone as the attempt, unless it goes on from an old one. */
  function notice(tone) {
    const isNew = tone !== seen;
    const ageFrames = tone.last - tone.first;
    if (!isNew || tone.first < shownAt || ageFrames * trace.hopMs < 100) {
      return;
    }
    seen = tone;
    const goesOn =
      attempt !== null &&
      samePitch(attempt, tone) &&
      tone.first - attempt.last < 10;
    if (!goesOn && soundsOf(trace, tones).pop().doubt <= MAX_DOUBT) {
      land();
      attempt = { ...tone };
    }
  }

  function heldMs() {
    return trace.timeOf(attempt.last) - attempt.onsetMs;
  }

  function land() {
    if (landing === null && attempt !== null && heldMs() >= MIN_LANDING_MS) {
      landing = judge(targets[next], sustainOf(trace, attempt), null, options);
    }
  }

  function isHeldInTune() {
    const from = trace.count - holdFrames;
    let sum = 0;
    let total = 0;
    let heard = 0;
    for (let n = Math.max(from, attempt.first); n < trace.count; n++) {
      const off = foldCents(trace.cents[slot(n)] - 100 * targets[next].midi);
      if (Math.abs(off) < 100) {
        const weight = Math.sin((Math.PI * (n - from + 0.5)) / holdFrames);
        sum += weight * off;
        total += weight;
        heard += 1;
      }
    }
    return (
      heard >= (1 - MAX_UNHEARD) * holdFrames &&
      Math.abs(sum / total) <= toleranceCents
    );
  }

  function onHeard() {
    if (tones.length > KEPT_TONES) {
      tones.shift();
    }
    if (next === targets.length || tones.length === 0) {
      return;
    }
    const tone = tones[tones.length - 1];
    notice(tone);
    if (attempt === null) {
      return;
    }
    if (samePitch(attempt, tone) && tone.first - attempt.last < 10) {
      attempt.last = tone.last;
      attempt.cents += foldCents(tone.cents - attempt.cents) / 4;
    }
    if (heldMs() >= LANDING_MS) {
      land();
    }
    if (landing !== null && isHeldInTune()) {
      advance(landing);
    }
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
      land();
      if (landing !== null) {
        onVerdict(landing);
      }
      next = targets.length;
      attempt = null;
      landing = null;
    },
  };
}
