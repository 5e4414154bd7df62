import { chanceOfMean, groupsOf, steadied } from './samples.js';
import {
  FALSE_FINDING_CHANCE,
  isOpen,
  leansOf,
  meanLean,
  noiseWithin,
  triesOf,
} from './tries.js';

/** Less than this is not worth stopping to tune for. */
const MIN_CENTS = 8;

/** How many repeats of an open string the first guess at its spread is worth. */
const GUESS_WEIGHT = 8;

/**
 * How much readings of one open string vary. A scale has too few to tell, so
 * the spread of all notes, which is no smaller, stands in until repeats come.
 */
function openStringNoise(tries) {
  const guess = noiseWithin(tries, (t) => `${t.sessionId} ${t.string}`);
  const seen = noiseWithin(tries.filter(isOpen), (t) => `${t.day} ${t.string}`);
  return steadied(seen, guess, GUESS_WEIGHT);
}

/**
 * Open strings that are out of tune in this session, one by one or all
 * together. Earlier tries of the same day add weight, but the session itself
 * must be off, so that the finding goes as soon as the player has tuned.
 *
 * @returns `{kind: 'tuning', strings: [{string, cents}]}` or null
 */
export function tuningFinding(notes, { id, day }) {
  const tries = triesOf(notes);
  const noise = openStringNoise(tries);
  const today = tries.filter((t) => isOpen(t) && t.day === day);
  const byString = [...groupsOf(today, (t) => t.string).values()];
  const candidates = [...byString, today];

  function meanNow(group) {
    return meanLean(group.filter((t) => t.sessionId === id)) ?? 0;
  }

  function isOff(group) {
    const side = Math.sign(meanLean(group));
    return (
      side * meanNow(group) >= MIN_CENTS &&
      side * meanLean(group) >= MIN_CENTS &&
      chanceOfMean(leansOf(group), noise) <
        FALSE_FINDING_CHANCE / candidates.length
    );
  }

  const areAllOff = isOff(today);
  const strings = byString
    .filter((group) =>
      areAllOff ? Math.abs(meanNow(group)) >= MIN_CENTS : isOff(group),
    )
    .map((group) => ({ string: group[0].string, cents: meanNow(group) }))
    .sort((a, b) => a.string - b.string);
  return strings.length > 0 ? { kind: 'tuning', strings } : null;
}
