import { meanBy, sumOf } from '../numbers.js';
import { CAUSES, causesIn } from './causes.js';
import { beyondFair } from './fairTunings.js';
import { daysIn } from './triesOf.js';

/** A smaller lean is hard to hear, however sure it is. */
const MIN_CENTS = 10;

/** From here on, the likeliest cause is named even if another comes close. */
const GLARING_CENTS = 25;

/** How far a sound player's string, hand or finger strays from day to day. */
const WANDER_CENTS = 3;

/** How many tries the first guess at a player's spread is worth. */
const GUESS_WEIGHT = 4;

// Standard errors that a lean must reach, in all and beyond every fair tuning.
// Then variances by which its cause must beat no cause, and a rival cause.
const SURE = 4;
const SURE_BEYOND_FAIR = 2.2;
const OVER_NONE = 13;
const OVER_RIVAL = 6;

// With this few tries one cause easily passes for another, so OVER_RIVAL and
// GLARING_CENTS are doubled. The caution fades as the tries add up.
const FEW_TRIES = 6;

/** An open string scatters far less than a finger, and so says less of it. */
const OPEN_SHARE = 0.3;

const MOST_CAUSES = 2;

/** Each try's error against a tuning, less what is already explained. */
function errorsIn(tries, tuning, explained) {
  const errors = new Map();
  let squares = 0;
  for (const one of tries) {
    const error =
      one.cents - (one.fair[tuning] ?? 0) - (explained.get(one) ?? 0);
    errors.set(one, error);
    squares += error * error;
  }
  return { errors, squares };
}

/** A cause's least-squares amount, under the tuning that leaves least `left`. */
function fit(cause, tunings) {
  const { members, shareOf } = cause;
  const weight = sumOf(members, (one) => shareOf(one) ** 2);
  let best = null;
  for (const { errors, squares } of tunings) {
    const sum = sumOf(members, (one) => shareOf(one) * errors.get(one));
    const left = squares - (sum * sum) / weight;
    if (best === null || left < best.left) {
      best = { ...cause, weight, cents: sum / weight, left };
    }
  }
  return best;
}

/** The variance of a player's notes, drawn towards a guess while they are few. */
export function varianceOf(squares, count, guessCents) {
  return (
    (squares + GUESS_WEIGHT * guessCents ** 2) / (count - 1 + GUESS_WEIGHT)
  );
}

/** Whether two causes tell different stories about much the same notes. */
function areRivals(a, b) {
  const inA = new Set(a.members);
  const shared = b.members.filter((one) => inA.has(one)).length;
  const isSame =
    shared === a.members.length &&
    shared === b.members.length &&
    a.shareOf === b.shareOf;
  const isOneFinger = [a, b].every(({ kind }) => /finger|note/.test(kind));
  const isOneString = [a, b].every(({ kind }) => /string|open/.test(kind));
  return (
    !isSame &&
    !isOneFinger &&
    !isOneString &&
    a.kind !== b.kind &&
    3 * shared > Math.min(a.members.length, b.members.length)
  );
}

/** The cause that fits best, if it stands out from chance; else null. */
function bestCause(causes, tunings, count, guessCents) {
  const fits = causes.map((cause) => fit(cause, tunings));
  const least = Math.min(...fits.map(({ left }) => left));
  const variance = varianceOf(least, count, guessCents);
  const costOf = ({ kind, left }) => left / variance + CAUSES[kind].handicap;
  const [best, ...others] = fits.sort((a, b) => costOf(a) - costOf(b));

  const { cents, members, weight } = best;
  const size = Math.abs(cents);
  const error = Math.sqrt(
    variance / weight + WANDER_CENTS ** 2 / daysIn(members),
  );
  const unexplained = Math.min(...tunings.map(({ squares }) => squares));
  if (
    size < Math.max(MIN_CENTS, SURE * error) ||
    unexplained / variance - costOf(best) < OVER_NONE
  ) {
    return null;
  }
  const caution = 1 + FEW_TRIES / count;
  const isContested = others.some(
    (other) =>
      costOf(other) < costOf(best) + caution * OVER_RIVAL &&
      areRivals(best, other),
  );
  const beyond = meanBy(members, (one) => beyondFair(one, Math.sign(cents)));
  return {
    ...best,
    isClear:
      beyond >= SURE_BEYOND_FAIR * error &&
      (!isContested || beyond >= caution * GLARING_CENTS),
  };
}

/**
 * The causes that explain how some tries lie off pitch. Each possible cause is
 * fitted alone, the best is taken off, and the rest is searched once more.
 *
 * @param {string[]} tunings The player may be following any of these.
 * @param {number} guessCents The spread to expect of this player.
 * @returns {(import('./causes.js').Cause & {cents: number})[]}
 */
export function explainPitch(tries, tunings, guessCents) {
  const causes = causesIn(tries);
  const explained = new Map();
  const found = [];
  const count = sumOf(tries, ({ isOpen }) => (isOpen ? OPEN_SHARE : 1));
  while (causes.length > 0 && found.length < MOST_CAUSES) {
    const errors = tunings.map((tuning) => errorsIn(tries, tuning, explained));
    const cause = bestCause(causes, errors, count, guessCents);
    if (cause === null) {
      break;
    }
    found.push(cause);
    for (const one of cause.members) {
      const before = explained.get(one) ?? 0;
      explained.set(one, before + cause.cents * cause.shareOf(one));
    }
  }
  // What is left after a cause that is in doubt is in doubt too.
  return found[0]?.isClear ? found.filter(({ isClear }) => isClear) : [];
}
