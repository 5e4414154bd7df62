import { recordOf } from './focusOn.js';
import { isOffBeat } from './timingAdvice.js';

/** The share of tries, and of all the drill's notes, that counts as getting it. */
const GOOD_SHARE = 0.75;

// A smaller gain, in either figure, is luck as often as not.
const MIN_GAIN_SHARE = 0.2;
const MIN_GAIN_CENTS = 4;

function shareOf({ inTune, tries }) {
  return inTune / tries;
}

function hasGained(before, now) {
  const gain = shareOf(now) - shareOf(before);
  const isCloser =
    before.cents !== null &&
    before.cents - now.cents >= Math.max(MIN_GAIN_CENTS, before.cents / 3);
  return (
    gain >= MIN_GAIN_SHARE || (gain >= 0 && now.cents !== null && isCloser)
  );
}

/**
 * How a drill's notes went, against the tries that led to it. Drills stored by
 * 1.0 have no record of those, and are judged by themselves.
 */
export function drillAdvice({ result, tries }) {
  const { focus, before = null } = result.exercise.params;
  const onFocus = tries.filter(({ note }) => focus.includes(note.targetMidi));
  // An open string of the same pitch is only there to check the finger against.
  const stopped = onFocus.filter(({ isOpen }) => !isOpen);
  const drilled = stopped.length > 0 ? stopped : onFocus;
  if (drilled.length === 0) {
    return null;
  }
  const now = recordOf(drilled, result.toleranceCents);
  const good = tries.filter(
    (one) => one.note.verdict === 'inTune' && !isOffBeat(one),
  );
  const isFocusGood = shareOf(now) >= GOOD_SHARE;
  const isGood = isFocusGood && good.length >= GOOD_SHARE * tries.length;
  const isBetter = before !== null && hasGained(before, now);
  const [ifBetter, ifNot] = isGood ? ['helped', 'held'] : ['closer', 'notYet'];
  return {
    kind: 'drill',
    outcome: isBetter ? ifBetter : ifNot,
    spellings: [...new Set(drilled.map(({ note }) => note.spelling))],
    before,
    now,
    areOthersWeak: isFocusGood && !isGood,
  };
}
