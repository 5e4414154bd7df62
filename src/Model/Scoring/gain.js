// What it gains to take a candidate for a written note. A wrong pitch costs 1.
import { foldCents } from '../Music/frequency.js';
import { doubtAs } from './candidates.js';

const { abs, max, min } = Math;

// A pair gains this, and more for filling the note, less the costs below.
const PAIR_GAIN = 2.2;
const COVER_GAIN = 1.3;
// A pitch goes from right to wrong between these offsets.
const RIGHT_CENTS = 40;
const WRONG_CENTS = 70;
// If the note before was not heard, a sound at its pitch is probably that note,
// played late. Giving it to this note would make every later note wrong too.
const OWED_COST = 3;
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
// While nobody is known to be playing, a sound that is off the pitch or the beat
// costs more below these odds.
const ALONE_ODDS = 3.5;
const COST_PER_ALONE_ODDS = 1.2;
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
  return min(1, max(0, (offset - RIGHT_CENTS) / (WRONG_CENTS - RIGHT_CENTS)));
}

/** For how long a candidate sounds in a window, or minus its distance from it. */
function overlapOf({ spans, isJoined, isRepeat }, fromMs, toMs) {
  const [own, ...later] = spans.map(
    ([startMs, endMs]) => min(endMs, toMs) - max(startMs, fromMs),
  );
  return own > 0 && (!isJoined || isRepeat)
    ? later.reduce((sum, ms) => sum + max(0, ms), own)
    : own;
}

/** The cost of a sound that may be talk, an appliance or a drone. */
function strangerCost(target, { cents, odds, isDrone }, wrong, offBeat) {
  const { targetCents, owed, isPlaying } = target;
  const isOtherOctave = abs(cents - targetCents) > 600;
  const surprise = max(wrong, isOtherOctave ? OCTAVE_SURPRISE : 0);
  const misfit = max(surprise, offBeat);
  const moreOdds =
    owed === null
      ? surprise * WRONG_ODDS - (1 - misfit) * LINE_ODDS
      : surprise * UNHEARD_WRONG_ODDS;
  const aloneCost = COST_PER_ALONE_ODDS * max(0, ALONE_ODDS - odds);
  return (
    COST_PER_ODDS * max(0, RIGHT_ODDS + moreOdds - odds) +
    (isPlaying ? 0 : misfit * aloneCost) +
    (isDrone ? DRONE_COST * surprise : 0)
  );
}

function doubtCost(doubt, wrong, offBeat) {
  const excess = max(0, doubt - FAINT_SIGN);
  return doubt + excess * (WRONG_DOUBT * wrong + OFF_BEAT_DOUBT * offBeat);
}

/**
 * @param {object} target In stream time. Its `owed` is the note before it if
 *   that has not been heard, null if it has, and otherwise unknown.
 *   `isPlaying` is as in a Progress.
 * @param {number} lagMs How far behind the player has been.
 */
export function gainOf(target, candidate, lagMs) {
  const { onsetMs, durationMs, owed } = target;
  const errorMs = candidate.onsetMs - onsetMs;
  const windowMs = durationMs + max(0, lagMs);
  const overlapMs = overlapOf(candidate, onsetMs, onsetMs + windowMs);
  const wrong = wrongness(target, candidate);
  const doubt = doubtAs(target, candidate);
  const isSure = wrong < 1 && doubt === 0;
  const isEarly = -errorMs > max(EARLY_SHARE * durationMs, MAX_LAG_MS);
  // A sound that began a whole note early fills this one only by chance.
  const isStale = -errorMs > max(durationMs, 2 * MAX_LAG_MS);
  const isLastNote =
    candidate.isJoined &&
    (isEarly || (doubt > 0 && -errorMs > EARLY_STROKE_SHARE * durationMs));
  // A soft, even sound is the player's only if it carries on their line.
  const carriesOn = owed === null && wrong < 1 && !isEarly;
  if (
    (candidate.mayBeMachine && !carriesOn) ||
    (isStale && owed) ||
    doubt === Infinity ||
    overlapMs < (isSure ? -MAX_MISS_MS : MIN_OVERLAP_MS) ||
    errorMs > max(windowMs, MAX_LAG_MS) ||
    (isEarly && wrong === 1) ||
    isLastNote
  ) {
    return 0;
  }
  const isOwed = owed && wrongness(owed, candidate) < 1;
  const outMs = min(abs(errorMs - lagMs), abs(errorMs) + CATCH_UP * abs(lagMs));
  const offBeat = min(1, outMs / TIMING_SCALE_MS);
  return (
    PAIR_GAIN +
    COVER_GAIN * (isStale ? 0 : min(1, max(0, overlapMs) / durationMs)) -
    wrong * (isOwed ? OWED_COST : 1) -
    TIMING_COST * min(MAX_TIMING, outMs / max(durationMs, TIMING_SCALE_MS)) -
    doubtCost(doubt, wrong, offBeat) -
    strangerCost(target, candidate, wrong, offBeat)
  );
}
