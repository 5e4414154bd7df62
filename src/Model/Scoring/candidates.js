// Weighs each tone as the start of a note. Doubt is in the units of gain.js,
// where 1 is as bad as a wrong pitch.
import { foldCents } from '../Music/frequency.js';
import { slot } from './createTrace.js';
import { echoDoubtOf, wasRinging } from './echoes.js';
import { repeatOdds } from './repeats.js';
import { isSamePitch } from './samePitch.js';
import { sourceOf } from './strangers.js';

const { abs, max, min } = Math;

// A pitch must last this long to count as a note.
const STABLE_MS = 80;
// A little under the shortest note that is ever scored.
const SHORTEST_NOTE_MS = 105;
// Two tones of one pitch this close in time may be one note.
const SAME_NOTE_FRAMES = 20;
// From these log odds on, a tone surely plays the last pitch again.
const SURE_ODDS = 3;
const DOUBT_PER_ODDS = 0.65;
// The most doubt for a change of octave, written or not.
const LEAP_DOUBT = 0.5;
const OCTAVE_DOUBT = 1.3;
// This far below the note, its reverberation no longer counts as playing.
const RELEASED_DB = 12;
// A sound this far below what follows its break did not start that note.
const FALSE_START_DB = 12;

/** Whether a tone could be the same note as an earlier one, in any octave. */
export function continues(earlier, tone) {
  return (
    tone.first - earlier.last < SAME_NOTE_FRAMES &&
    isSamePitch(tone.cents, earlier.cents)
  );
}

/** The doubt that a tone is a new note, though it continues the last. */
function repeatDoubt(trace, tones, i, noteMs) {
  const odds = repeatOdds(trace, tones[i - 1], tones[i], noteMs);
  return DOUBT_PER_ODDS * max(0, SURE_ODDS - odds);
}

function releaseOf(trace, { first, last }) {
  const from = max(first, last - SAME_NOTE_FRAMES);
  const floorDb = trace.loudest(from, last) - RELEASED_DB;
  let n = last;
  while (n > from && trace.db[slot(n)] < floorDb) {
    n -= 1;
  }
  return trace.centreOf(n) + trace.hopMs / 2;
}

function isStable(trace, { onsetMs, count }, endMs) {
  const readMs = count * trace.hopMs + max(0, trace.windowMs - trace.hopMs);
  return min(endMs - onsetMs, readMs) >= STABLE_MS;
}

/** The later candidate that takes a tone's pitch up again after a break. */
function resumptionOf(trace, tone, later) {
  const next = later.find((candidate) => continues(tone, candidate));
  const isFaint =
    next &&
    trace.loudest(tone.first, tone.last) <
      trace.loudest(next.first, next.last) - FALSE_START_DB;
  return isFaint ? undefined : next;
}

/**
 * A tone as the possible start of a note.
 *
 * @typedef {object} Candidate Besides the fields of the tone and its Source:
 * @property {number[][]} spans From when to when the note would sound. It goes
 *   on after a bow stop, a touched string or a word.
 * @property {number} doubt That it starts a note at all.
 * @property {number} echoDoubt That it is more than a louder sound dying away.
 * @property {boolean} wasRinging Whether its pitch had sounded louder just before.
 * @property {number} afterMs How long after the last tone it began.
 * @property {boolean} isJoined Whether it has the last tone's pitch.
 * @property {boolean} isRepeat Whether it surely plays the last pitch again.
 * @property {boolean} isOctave Whether it has that pitch in another octave.
 */

/**
 * @param {number} noteMs The written notes' length.
 * @returns {Candidate[]} The tones from position `from` on.
 */
export function candidatesOf(trace, tones, from, noteMs = Infinity) {
  const candidates = [];
  // What follows without a break and may belong to the same note.
  let rest = null;
  for (let i = tones.length - 1; i >= from; i--) {
    const tone = tones[i];
    const note = rest
      ? { ...tone, last: rest.last, count: tone.count + rest.count }
      : tone;
    const isJoined = i > 0 && continues(tones[i - 1], tone);
    const doubt = isJoined ? repeatDoubt(trace, tones, i, noteMs) : 0;
    const echoDoubt = echoDoubtOf(trace, note);
    const endMs = releaseOf(trace, note);
    const isHeard = isStable(trace, note, endMs);
    const next = rest ? candidates[0] : resumptionOf(trace, tone, candidates);
    const laterSpans = next?.spans.slice(rest ? 1 : 0) ?? [];
    const afterMs = tone.onsetMs - tones[i - 1]?.onsetMs;
    const isRepeat =
      isJoined &&
      isHeard &&
      doubt + echoDoubt === 0 &&
      afterMs >= SHORTEST_NOTE_MS;
    candidates.unshift({
      ...tone,
      ...sourceOf(trace, tone, note, next),
      spans: [[tone.onsetMs, endMs], ...laterSpans],
      doubt: isHeard || (!rest && next?.doubt < Infinity) ? doubt : Infinity,
      echoDoubt,
      wasRinging: wasRinging(trace, tones, i),
      afterMs,
      isRepeat,
      isJoined,
      isOctave: isJoined && abs(tone.cents - tones[i - 1].cents) > 600,
    });
    rest = isJoined && !isRepeat ? note : null;
  }
  return candidates;
}

/**
 * A candidate's doubt as a given note. A bare change of octave may be a slip
 * of the detector, but hardly where the music leaps by one. A soft sound is
 * no echo if it has the note's pitch and that pitch was not ringing.
 */
export function doubtAs({ leapsOctave, targetCents }, candidate) {
  const { doubt, echoDoubt, cents, isOctave } = candidate;
  const isRight = isSamePitch(cents, targetCents);
  const most = max(doubt, isRight && !candidate.wasRinging ? 0 : echoDoubt);
  if (!isOctave || most === Infinity) {
    return most;
  }
  return min(most, leapsOctave ? LEAP_DOUBT : OCTAVE_DOUBT);
}

/**
 * The first of these candidates, joined with those that continue it. A fresh
 * stroke belongs to it only before `untilMs`.
 */
export function joinNote([head, ...others], untilMs = -Infinity) {
  const note = { ...head };
  for (const tone of others) {
    if (tone.isRepeat && tone.onsetMs > untilMs) {
      break;
    }
    if (continues(note, tone)) {
      note.last = tone.last;
      note.count += tone.count;
      note.cents +=
        (foldCents(tone.cents - note.cents) * tone.count) / note.count;
    }
  }
  return note;
}
