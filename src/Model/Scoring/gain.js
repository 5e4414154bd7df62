// What it gains to take a candidate for a written note. A wrong pitch costs 1.
import { foldCents } from '../Music/frequency.js';
import { clamp, sumOf } from '../numbers.js';
import { doubtAs } from './candidates.js';
import { strangerCost } from './strangers.js';

const { abs, max, min } = Math;

// A pair gains this, and more for filling the note, less the costs below.
const PAIR_GAIN = 2.2;
const COVER_GAIN = 1.3;
// A pitch goes from right to wrong between these offsets.
const RIGHT_CENTS = 40;
const WRONG_CENTS = 70;
// If the note before was not heard, a sound at its pitch is probably that note,
// played late. Giving it to this note would make every later note wrong too.
const OWED_COST = 2.8;
// The cost of being out by a note's length, or on short notes by this much.
const TIMING_COST = 1.6;
const TIMING_SCALE_MS = 200;
const MAX_TIMING = 1.3;
// A player who has been behind may catch up at once, at this share of the cost.
const CATCH_UP = 0.3;
// With more doubt than this, the sign of a new note is faint. It is believed on
// the beat and at the right pitch; otherwise the excess counts this much more.
const FAINT_SIGN = 1.5;
const WRONG_DOUBT = 1;
const OFF_BEAT_DOUBT = 2.2;
// A bow can change smoothly, but a string that is plucked again has this attack.
const PLUCK_DB = 9;
const COST_PER_PLUCK_DB = 0.5;
// A modest sound that began this long before a note is a drone, not an early try.
// While nobody plays, so is any wrong pitch, even if clicks have divided it.
const BACKDROP_MS = 1500;
// A sound must lie in the note's window. Only a sure one may just miss it.
const MIN_OVERLAP_MS = 50;
const MAX_MISS_MS = 60;
// What began this share of the note early is no try at it, if it is a wrong
// pitch or only that of the sound before.
const EARLY_SHARE = 0.6;
// A doubtful new stroke this share of the note early is the last note's own start.
const EARLY_STROKE_SHARE = 0.5;
/** How far behind a player may be, however short the notes. */
export const MAX_LAG_MS = 260;

/** From 0 for the target's pitch, in any octave, to 1 for another note. */
export function wrongness(target, { cents }) {
  const offset = abs(foldCents(cents - target.targetCents));
  return clamp((offset - RIGHT_CENTS) / (WRONG_CENTS - RIGHT_CENTS), 0, 1);
}

/** For how long a candidate sounds in a window, or minus its distance from it. */
function overlapOf({ spans, doubt }, fromMs, toMs) {
  const [own, ...later] = spans.map(
    ([startMs, endMs]) => min(endMs, toMs) - max(startMs, fromMs),
  );
  return own > 0 && doubt === 0 ? own + sumOf(later, (ms) => max(0, ms)) : own;
}

function doubtCost(doubt, wrong, offBeat) {
  const excess = max(0, doubt - FAINT_SIGN);
  return doubt + excess * (WRONG_DOUBT * wrong + OFF_BEAT_DOUBT * offBeat);
}

function weakPluckCost({ plucking }, { doubt, attack, isOctave }) {
  const lackDb = doubt > 0 && !isOctave ? max(0, PLUCK_DB - attack) : 0;
  return plucking * COST_PER_PLUCK_DB * lackDb;
}

/**
 * @param {object} target In stream time. Its `owed` is the note before it if
 *   that has not been heard, null if it has, and otherwise unknown.
 *   `isPlaying` and `plucking` are as in a Progress, and `fading` from `fadingOf`.
 * @param {number} lagMs How far behind the player has been.
 */
export function gainOf(target, candidate, lagMs) {
  const { onsetMs, durationMs, owed, isPlaying } = target;
  const errorMs = candidate.onsetMs - onsetMs;
  const windowMs = durationMs + max(0, lagMs);
  const overlapMs = overlapOf(candidate, onsetMs, onsetMs + windowMs);
  const wrong = wrongness(target, candidate);
  const doubt = doubtAs(target, candidate);
  const isSure = wrong < 1 && doubt === 0;
  const isEarly = -errorMs > max(EARLY_SHARE * durationMs, MAX_LAG_MS);
  // A sound that began a whole note early fills this one only by chance.
  const isStale = -errorMs > max(durationMs, 2 * MAX_LAG_MS);
  const strokeMs = EARLY_STROKE_SHARE * durationMs;
  const isFalseStart = !candidate.isRepeat || candidate.afterMs < strokeMs;
  const isLastNote =
    candidate.isJoined && (isEarly || (isFalseStart && -errorMs > strokeMs));
  // A soft, even sound is the player's only if it carries on their line.
  const carriesOn = owed === null && wrong < 1 && !isEarly;
  const isBackdrop =
    (candidate.isModest && isStale && -errorMs > BACKDROP_MS) ||
    (!isPlaying && wrong > 0 && onsetMs - candidate.beganMs > BACKDROP_MS);
  if (
    (candidate.mayBeMachine && !carriesOn) ||
    isBackdrop ||
    doubt === Infinity ||
    overlapMs < (isSure ? -MAX_MISS_MS : MIN_OVERLAP_MS) ||
    errorMs > max(windowMs, MAX_LAG_MS) ||
    (isEarly && wrong === 1) ||
    isLastNote
  ) {
    return 0;
  }
  const owedShare = owed ? 1 - wrongness(owed, candidate) : 0;
  const outMs = min(abs(errorMs - lagMs), abs(errorMs) + CATCH_UP * abs(lagMs));
  const offBeat = min(1, min(outMs, abs(errorMs)) / TIMING_SCALE_MS);
  return (
    PAIR_GAIN +
    COVER_GAIN * (isStale ? 0 : clamp(overlapMs / durationMs, 0, 1)) -
    wrong * max(1, OWED_COST * owedShare) -
    TIMING_COST * min(MAX_TIMING, outMs / max(durationMs, TIMING_SCALE_MS)) -
    doubtCost(doubt, wrong, offBeat) -
    weakPluckCost(target, candidate) -
    strangerCost(target, candidate, wrong, offBeat)
  );
}
