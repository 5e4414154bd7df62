import { foldCents } from '../Music/frequency.js';
import { meanBy } from '../numbers.js';
import {
  ATTACK_REACH,
  attackAt,
  blursAt,
  onsetOfAttack,
  traceOnset,
} from './attacks.js';
import { slot } from './createTrace.js';

const { abs, min } = Math;

// Half a semitone from the mean, which holds a vibrato of ±40 cents.
const SAME_TONE_CENTS = 50;
// The mean follows half a second of playing: a few cycles of vibrato.
const MEAN_FRAMES = 25;
// Fewer frames at another pitch are a slip of the detector, or a click's ring.
const CHANGE_FRAMES = 3;
const CLICKED_CHANGE_FRAMES = 5;
// After a longer silence, the same pitch is a new tone.
const MAX_GAP_FRAMES = 6;
// A strong third harmonic, or a string ringing a fourth away, can make the
// detector slip by a twelfth for a while.
const TWELFTH_CENTS = 1902;
const SLIP_CENTS = 20;
const SLIP_ATTACK_DB = 6;
const SLIP_FRAMES = 15;
// Neither part of a tone that is split may be shorter.
const SHORTEST_PART = 2;
// A frame further than this from a tone's pitch is not part of it.
const STRAY_CENTS = 75;

/**
 * A stretch of one pitch, from one attack.
 *
 * @typedef {object} Tone
 * @property {number} first Its first frame in the trace.
 * @property {number} last Its last so far.
 * @property {number} count The frames between that have its pitch.
 * @property {number} cents Its mean pitch, as in the trace.
 * @property {number} onsetMs Its start in stream time.
 * @property {number} attack How firmly it began, in dB.
 */

/** The frames from a tone's first to its last that have its pitch. */
export function framesOf(trace, { first, last, cents }) {
  const frames = [];
  for (let n = trace.kept(first); n <= last; n++) {
    if (abs(foldCents(trace.cents[slot(n)] - cents)) <= STRAY_CENTS) {
      frames.push(n);
    }
  }
  return frames;
}

/** The Sounds that a tone's frames belong to. */
export function soundsOf(trace, tone) {
  return [...new Set(framesOf(trace, tone).map((n) => trace.sound[slot(n)]))];
}

function isTwelfth(cents) {
  return abs(abs(cents) - TWELFTH_CENTS) < SLIP_CENTS;
}

/** Whether a tone was only the start of the next, read at the wrong harmonic. */
function isSlip(tone, next) {
  return (
    isTwelfth(next.cents - tone.cents) &&
    next.attack < SLIP_ATTACK_DB &&
    next.first - tone.last <= CHANGE_FRAMES &&
    tone.count <= SLIP_FRAMES
  );
}

/**
 * Divides a trace into tones, knowing nothing of the written notes. It divides
 * at every possible attack; the alignment decides which are new notes.
 *
 * @returns {{tones: Tone[], update: function}} Call `update` after each frame,
 *   and shift old tones off the list.
 */
export function createToneFinder(trace) {
  const tones = [];
  // Recent frames that agree on another pitch than the current tone's.
  const rival = { first: 0, last: -1, count: 0, cents: 0 };

  function extend(tone, n, cents) {
    tone.count += 1;
    tone.cents += foldCents(cents - tone.cents) / min(tone.count, MEAN_FRAMES);
    tone.last = n;
  }

  function extendRival(n, cents) {
    const isOpen = rival.count > 0 && rival.last === n - 1;
    if (!isOpen || abs(foldCents(cents - rival.cents)) > SAME_TONE_CENTS) {
      rival.first = n;
      rival.count = 0;
    }
    // The newest frame has the octave: the first are the least sure of it.
    rival.cents = cents + foldCents(rival.cents - cents);
    extend(rival, n, cents);
  }

  function follow(n, cents) {
    const current = tones[tones.length - 1];
    const lastHeard = current ? current.last : -Infinity;
    if (
      n - lastHeard <= MAX_GAP_FRAMES &&
      abs(cents - current.cents) <= SAME_TONE_CENTS
    ) {
      extend(current, n, cents);
      rival.count = n - rival.last > 1 ? 0 : rival.count;
      return;
    }
    extendRival(n, cents);
    const isClicked = trace.clicked[slot(n)];
    if (rival.count >= (isClicked ? CLICKED_CHANGE_FRAMES : CHANGE_FRAMES)) {
      const tone = { ...rival };
      traceOnset(trace, tone, lastHeard);
      if (current && isSlip(current, tone)) {
        tone.onsetMs = current.onsetMs;
      }
      tones.push(tone);
      rival.count = 0;
    }
  }

  /** A tone keeps its last frames, though they were read in another octave. */
  function absorbRival(cents) {
    const current = tones[tones.length - 1];
    const isRivals = (other) =>
      abs(foldCents(other - rival.cents)) <= SAME_TONE_CENTS;
    if (
      rival.count > 0 &&
      rival.first === current?.last + 1 &&
      isRivals(current.cents) &&
      !isRivals(cents)
    ) {
      current.last = rival.last;
      current.count += rival.count;
      rival.count = 0;
    }
  }

  /** The `count` and `cents` of a tone's frames from `first` to `last`. */
  function partOf({ cents }, first, last) {
    const frames = framesOf(trace, { first, last, cents });
    const offset = meanBy(frames, (n) =>
      foldCents(trace.cents[slot(n)] - cents),
    );
    return { first, last, count: frames.length, cents: cents + offset };
  }

  function splitAtAttack(n) {
    let at = tones.length - 1;
    while (at >= 0 && tones[at].first > n) {
      at -= 1;
    }
    const tone = tones[at];
    if (!tone || tone.last - n < SHORTEST_PART) {
      return;
    }
    const attack = attackAt(trace, n);
    if (n - tone.first < SHORTEST_PART) {
      // A stroke can blur a note, and so divide it, a frame before its dip.
      tone.attack ||= attack;
    } else if (
      attack > 0 ||
      (n - tone.first > ATTACK_REACH && blursAt(trace, n))
    ) {
      const before = partOf(tone, tone.first, n);
      const after = partOf(tone, n + 1, tone.last);
      if (before.count > 0 && after.count > 0) {
        const onsetMs = onsetOfAttack(trace, n);
        Object.assign(tone, before);
        tones.splice(at + 1, 0, { ...after, attack, onsetMs });
      }
    }
  }

  function update() {
    const n = trace.count - 1;
    const cents = trace.cents[slot(n)];
    absorbRival(cents);
    if (!Number.isNaN(cents)) {
      follow(n, cents);
    }
    splitAtAttack(n - ATTACK_REACH - 1);
  }

  return { tones, update };
}
