// Pairs written notes with what was played, in order, for the highest gain.
import { foldCents } from '../Music/frequency.js';
import { doubtAs } from './candidates.js';

const { abs, max, min } = Math;

// A pair gains this, and more for filling the note, less the costs below.
const PAIR_GAIN = 2.2;
const COVER_GAIN = 1.3;
// Later notes count less: their own sound may be still to come.
const LATER_SHARE = 0.85;
// A pitch goes from right to wrong between these offsets, at a cost of 1.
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
// A doubtful start is more doubtful still on the wrong pitch.
const WRONG_DOUBT = 0.4;
// A faint sign of a new stroke is believed on the beat, and hardly off it.
const OFF_BEAT_DOUBT = 1.5;
// Below these log odds of being the player's, a sound of the right pitch has a
// cost. A wrong pitch needs this much more, and a wrong octave a share of that.
const RIGHT_ODDS = 1.5;
const WRONG_ODDS = 3;
const OCTAVE_SURPRISE = 0.7;
const COST_PER_ODDS = 0.7;
// A sound must lie in the note's window. Only a sure one may just miss it.
const MIN_OVERLAP_MS = 50;
const MAX_MISS_MS = 60;
// A wrong pitch that began this share of the note early is not a try at it.
const EARLY_SHARE = 0.6;
/** How far behind a player may be, however short the notes. */
export const MAX_LAG_MS = 260;

function wrongness(target, { cents }) {
  const offset = abs(foldCents(cents - target.targetCents));
  return min(1, max(0, (offset - RIGHT_CENTS) / (WRONG_CENTS - RIGHT_CENTS)));
}

/** For how long a candidate sounds in a window, or minus its distance from it. */
function overlapOf({ spans, goesOn }, fromMs, toMs) {
  const [own, ...later] = spans.map(
    ([startMs, endMs]) => min(endMs, toMs) - max(startMs, fromMs),
  );
  return own > 0 && !goesOn
    ? later.reduce((sum, ms) => sum + max(0, ms), own)
    : own;
}

/** The cost of a sound that may be talk, an appliance or a drone. */
function strangerCost({ targetCents }, { cents, odds }, wrong) {
  const isOtherOctave = abs(cents - targetCents) > 600;
  const surprise = max(wrong, isOtherOctave ? OCTAVE_SURPRISE : 0);
  return COST_PER_ODDS * max(0, RIGHT_ODDS + WRONG_ODDS * surprise - odds);
}

function gainOf(target, candidate, lagMs) {
  const { onsetMs, durationMs, owed } = target;
  const errorMs = candidate.onsetMs - onsetMs;
  const wrong = wrongness(target, candidate);
  const overlapMs = overlapOf(
    candidate,
    onsetMs,
    onsetMs + durationMs + max(0, lagMs),
  );
  const doubt = doubtAs(target, candidate);
  const isSure = wrong < 1 && doubt === 0;
  if (
    overlapMs < (isSure ? -MAX_MISS_MS : MIN_OVERLAP_MS) ||
    errorMs > max(durationMs + max(0, lagMs), MAX_LAG_MS) ||
    (wrong === 1 && -errorMs > max(EARLY_SHARE * durationMs, MAX_LAG_MS))
  ) {
    return 0;
  }
  const isOwed = owed && wrongness(owed, candidate) < 1;
  const outMs = min(abs(errorMs - lagMs), abs(errorMs) + CATCH_UP * abs(lagMs));
  const offBeat = candidate.goesOn
    ? OFF_BEAT_DOUBT * min(1, outMs / TIMING_SCALE_MS)
    : 0;
  return (
    PAIR_GAIN +
    COVER_GAIN * min(1, max(0, overlapMs) / durationMs) -
    wrong * (isOwed ? OWED_COST : 1) -
    TIMING_COST * min(MAX_TIMING, outMs / max(durationMs, TIMING_SCALE_MS)) -
    doubt * (1 + WRONG_DOUBT * wrong + offBeat) -
    strangerCost(target, candidate, wrong)
  );
}

function alignAt(targets, candidates, lagMs) {
  // best[t][c] is the most that targets from t and candidates from c can gain.
  const best = [...targets, null].map(
    () => new Float64Array(candidates.length + 1),
  );
  for (let t = targets.length - 1; t >= 0; t--) {
    for (let c = candidates.length - 1; c >= 0; c--) {
      const share = t === 0 ? 1 : LATER_SHARE;
      const gain = share * gainOf(targets[t], candidates[c], lagMs);
      best[t][c] = max(
        gain + best[t + 1][c + 1],
        best[t + 1][c],
        best[t][c + 1],
      );
    }
  }
  let c = 0;
  const pairs = targets.map((_, t) => {
    if (best[t][c] === best[t + 1][c]) {
      return -1;
    }
    while (best[t][c] === best[t][c + 1]) {
      c += 1;
    }
    return c++;
  });
  return { pairs, lagMs, gain: best[0][0] };
}

/**
 * @param {object[]} targets The next written notes, in stream time. The first
 *   may have `owed`: the note before it, if that has not been heard.
 * @param {number} lagMs How far behind the player has been.
 * @param {number} lagCost What it costs to assume another lag. On short notes,
 *   falling behind would otherwise read as a run of wrong notes.
 * @returns {{pairs: number[], lagMs: number}} For each target its candidate's
 *   position, or -1; and the lag that was assumed.
 */
export function align(targets, candidates, lagMs, lagCost) {
  const usual = alignAt(targets, candidates, lagMs);
  const [target] = targets;
  const behind = candidates.find(
    (candidate) =>
      candidate.onsetMs > target.onsetMs + lagMs &&
      candidate.onsetMs < target.onsetMs + MAX_LAG_MS &&
      wrongness(target, candidate) < 1,
  );
  const chosen = candidates[usual.pairs[0]];
  if (!behind || (chosen && wrongness(target, chosen) < 1)) {
    return usual;
  }
  const lagging = alignAt(targets, candidates, behind.onsetMs - target.onsetMs);
  return lagging.gain - lagCost > usual.gain ? lagging : usual;
}
