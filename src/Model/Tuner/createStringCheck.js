import { foldCents } from '../Music/frequency.js';

const IN_TUNE_CENTS = 3;
// Longer than a turning peg takes to pass through the right pitch.
const HOLD_MS = 600;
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
  const limit = Math.min(IN_TUNE_CENTS, toleranceCents);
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

  /** Whether the string has been inside the limit, or outside it, for long. */
  function hold(atMs, string, cents) {
    const isInside = Math.abs(cents) <= limit;
    if (
      atMs - last.atMs > GAP_MS ||
      string !== stretch.string ||
      isInside !== stretch.isInside
    ) {
      stretch = { string, isInside, isHeld: false, dueMs: atMs + HOLD_MS };
    }
    const rounded =
      Math.abs(cents) <= SURE_CENTS ? Math.round(cents) || 0 : null;
    if (atMs >= stretch.dueMs && rounded !== stretch.cents) {
      Object.assign(stretch, {
        isHeld: true,
        cents: rounded,
        dueMs: atMs + HOLD_MS,
      });
      chosen = isInside ? null : chosen;
      onHeld({ string, cents: rounded, isTicked: isInside });
    }
    return stretch.isHeld;
  }

  function stateOf(cents, isHeld) {
    if (Math.abs(cents) <= limit) {
      return isHeld ? 'inTune' : 'close';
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
      const isHeld = soundsLike === null && hold(atMs, string, cents);
      last = { atMs, pitchCents };
      return { string, cents, state: stateOf(cents, isHeld), soundsLike };
    },
  };
}
