import { IN_TIME_MS } from '../Scoring/verdict.js';
import { groupsOf } from '../groupsOf.js';
import { meanBy, medianOf, sumOf } from '../numbers.js';
import { daysIn, isNow, isLately } from './triesOf.js';

const FEWEST_NOTES = 4;

/** One run is enough when most of its notes are this far off the beat. */
const GLARING_MS = 120;
const ONE_SIDED_SHARE = 0.8;

/** Less than this may be what is left of the audio delay. */
const MIN_MS = 45;
const FEWEST_RUNS = 2;

/** How far a sound player's mean strays from day to day. */
const WANDER_MS = 15;
const SURE = 3.5;

// A player who is behind stays behind for a few notes, so notes that follow
// each other are not separate evidence.
const NOTES_A_TRY = 2;

const UNSTEADY_SHARE = 0.4;

/** Such as a first note held through the count-in, which would swamp a mean. */
const OUTLYING_MS = 1000;

function msOf({ note }) {
  return note.onsetErrorMs;
}

function timedIn(tries) {
  return tries.filter(
    (one) => !one.isLost && Math.abs(msOf(one) ?? Infinity) < OUTLYING_MS,
  );
}

/** Whether a note was too early or too late to count for rhythm. */
export function isOffBeat({ note }) {
  return Math.abs(note.onsetErrorMs ?? 0) > IN_TIME_MS;
}

function beatAdvice(now, { result }) {
  const ms = meanBy(now, msOf);
  // A wrong guess at the delay is never far enough out to look very early.
  const mayBeDelay = result.isDelayMeasured === false && ms > -GLARING_MS;
  return { kind: ms > 0 ? 'late' : 'early', ms, mayBeDelay };
}

/** The notes that come after a longer one, and so test whether it was held. */
function afterLongNotes(tries) {
  const gapBefore = (place) =>
    tries[place]?.note.targetOnsetMs - tries[place - 1]?.note.targetOnsetMs;
  return tries.filter(
    (_, place) => gapBefore(place) > 1.5 * gapBefore(place + 1),
  );
}

/** What one run shows: behind, ahead, long notes cut short, or unsteady. */
export function glaringTimingAdvice(run) {
  const now = timedIn(run.tries);
  if (now.length < FEWEST_NOTES) {
    return null;
  }
  const off = now.filter(isOffBeat);
  const afterLong = timedIn(afterLongNotes(run.tries));
  const cut = afterLong.filter((one) => isOffBeat(one) && msOf(one) < 0);
  if (cut.length >= 3 && cut.length >= 0.8 * off.length) {
    return { kind: 'cutShort', count: cut.length };
  }
  const ms = medianOf(now.map(msOf));
  const onItsSide = now.filter((one) => msOf(one) * ms > 0);
  const isUnsteady = off.length >= Math.max(3, UNSTEADY_SHARE * now.length);
  if (
    (Math.abs(ms) >= GLARING_MS || isUnsteady) &&
    onItsSide.length >= ONE_SIDED_SHARE * now.length &&
    meanBy(now, msOf) / ms > 1 / 2
  ) {
    return beatAdvice(now, run);
  }
  return isUnsteady ? { kind: 'unsteady', count: off.length } : null;
}

/** A small lean behind or ahead of the beat that holds over the last runs. */
export function subtleTimingAdvice(run) {
  const timed = timedIn(run.recent.filter(isLately));
  const now = timed.filter(isNow);
  const runs = groupsOf(timed, ({ age }) => age).size;
  if (now.length < FEWEST_NOTES || runs < FEWEST_RUNS) {
    return null;
  }
  const ms = meanBy(timed, msOf);
  const variance = sumOf(timed, (one) => (msOf(one) - ms) ** 2) / timed.length;
  const error = Math.sqrt(
    (NOTES_A_TRY * variance) / timed.length + WANDER_MS ** 2 / daysIn(timed),
  );
  return Math.abs(ms) >= Math.max(MIN_MS, SURE * error) &&
    meanBy(now, msOf) / ms >= 1 / 2
    ? beatAdvice(now, run)
    : null;
}
