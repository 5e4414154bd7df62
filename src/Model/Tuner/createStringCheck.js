import { foldCents } from '../Music/frequency.js';
import { meanBy } from '../numbers.js';

const IN_TUNE_CENTS = 3;
// Longer than a turning peg takes to pass through the right pitch.
const HOLD_MS = 600;
// A bow's wobble or a pluck's sharp start moves a held pitch by up to this.
const WOBBLE_CENTS = 7;
// A bow change or a new pluck leaves a shorter gap than this.
const GAP_MS = 300;
// From here a string is warned of, well before a steel E would snap.
const FAR_HIGH_CENTS = 80;
// A pitch this near to a string's own is taken to be that string.
const SURE_CENTS = 50;
// A peg moves the pitch by less than this from one reading or pluck to the next.
const PEG_STEP_CENTS = 150;
// No string can be wound this far up, so such a pitch may be a harmonic.
const HARMONIC_CENTS = 900;

function indexOfSmallest(offsets) {
  const sizes = offsets.map(Math.abs);
  return sizes.indexOf(Math.min(...sizes));
}

/** Each string's distance from a pitch. An octave harmonic counts as its string. */
function offsetsOf(pitchCents, targets) {
  const offsets = targets.map((target) => pitchCents - target);
  const folded = offsets.map(foldCents);
  const isHarmonic =
    Math.min(...offsets) > HARMONIC_CENTS &&
    folded.some((cents) => Math.abs(cents) <= SURE_CENTS);
  return isHarmonic ? folded : offsets;
}

/**
 * True if readings end within the limit, lie there on average and are steady.
 * False if none is within it, and otherwise null.
 */
function heldInTune(heard, limit) {
  const offsets = heard.map(({ cents }) => cents);
  const isInside = (cents) => Math.abs(cents) <= limit;
  if (!offsets.some(isInside)) {
    return false;
  }
  const mean = meanBy(offsets);
  const isSteady = Math.max(...offsets) - Math.min(...offsets) <= WOBBLE_CENTS;
  const endsInside = isInside(offsets[offsets.length - 1]);
  return endsInside && isInside(mean) && isSteady ? true : null;
}

/** How near to its pitch a string must be to be called in tune. */
export function inTuneLimit(toleranceCents) {
  return Math.min(IN_TUNE_CENTS, toleranceCents);
}

/**
 * Leads each open string to its pitch, and ticks it once it is held there.
 *
 * @param {number[]} options.targets Each string's pitch; 6900 is the reference A.
 * @param {(held: {string, cents, isTicked}) => void} options.onHeld Called when
 *   a string is held, in tune or not, and again if it moves. `cents` is null
 *   when it is so far off that it may be a fingered note.
 * @returns `choose(string)`, which guides to that string until it is ticked,
 *   and `hear(atMs, pitchCents)`, which returns `{string, cents, state,
 *   soundsLike}`. The state is 'low', 'high', 'farHigh', 'close' (not yet held)
 *   or 'inTune'. `soundsLike` is another string that has this pitch, or null.
 */
export function createStringCheck({ targets, toleranceCents, onHeld }) {
  const limit = inTuneLimit(toleranceCents);
  let chosen = null;
  // The string last heard near its pitch. It keeps its name as it is wound on,
  // or an A wound too high would become an E that is "too low".
  let followed = null;
  let last = { atMs: -Infinity };
  let stretch = {};

  function stringFor(pitchCents, offsets) {
    const nearest = indexOfSmallest(offsets);
    const isSure = Math.abs(offsets[nearest]) <= SURE_CENTS;
    if (isSure) {
      followed = nearest;
    } else if (Math.abs(pitchCents - last.pitchCents) > PEG_STEP_CENTS) {
      followed = null;
    }
    const string = chosen ?? followed ?? nearest;
    return {
      string,
      soundsLike: isSure && nearest !== string ? nearest : null,
    };
  }

  /** Reports a string once it is held, and returns whether it has its tick. */
  function hold(atMs, string, cents) {
    if (atMs - last.atMs > GAP_MS || string !== stretch.string) {
      stretch = { string, heard: [], dueMs: atMs + HOLD_MS };
    }
    stretch.heard = [...stretch.heard, { atMs, cents }].filter(
      (each) => atMs - each.atMs <= HOLD_MS,
    );
    const isTicked = heldInTune(stretch.heard, limit);
    const rounded =
      Math.abs(cents) <= SURE_CENTS ? Math.round(cents) || 0 : null;
    const isNews = isTicked !== stretch.isTicked || rounded !== stretch.cents;
    // A tick that is earned doesn't wait for the next report.
    const isDue =
      atMs >= stretch.dueMs || (isTicked && stretch.isTicked === false);
    if (isTicked !== null && isNews && isDue) {
      Object.assign(stretch, {
        isTicked,
        cents: rounded,
        dueMs: atMs + HOLD_MS,
      });
      chosen = isTicked ? null : chosen;
      onHeld({ string, cents: rounded, isTicked });
    }
    return stretch.isTicked;
  }

  function stateOf(cents, isTicked) {
    if (Math.abs(cents) <= limit) {
      return isTicked ? 'inTune' : 'close';
    }
    if (cents >= FAR_HIGH_CENTS) {
      return 'farHigh';
    }
    return cents > 0 ? 'high' : 'low';
  }

  return {
    choose(string) {
      chosen = string;
      stretch = {};
    },
    hear(atMs, pitchCents) {
      const offsets = offsetsOf(pitchCents, targets);
      const { string, soundsLike } = stringFor(pitchCents, offsets);
      const cents = offsets[string];
      // Playing a neighbour says nothing about the chosen string.
      const isTicked = soundsLike === null && hold(atMs, string, cents);
      last = { atMs, pitchCents };
      return { string, cents, state: stateOf(cents, isTicked), soundsLike };
    },
  };
}
