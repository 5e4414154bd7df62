import { chanceOfMean, groupsOf, mergeSamples, steadied } from './samples.js';
import {
  FALSE_FINDING_CHANCE,
  isOpen,
  meanLean,
  noiseWithin,
  splitBy,
} from './tallies.js';

/** Less than this is not worth stopping to tune for. */
const MIN_CENTS = 8;

/** How many repeats of an open string the first guess at its spread is worth. */
const GUESS_WEIGHT = 8;

function openTallies(digests) {
  return digests.flatMap(({ tallies }) => tallies.filter(isOpen));
}

/**
 * How much readings of one open string vary. A scale has too few to tell, so
 * the spread of all notes, which is no smaller, stands in until repeats come.
 */
function openStringNoise(digests) {
  const guess = noiseWithin(
    digests.flatMap(({ tallies }) => splitBy(tallies, 'string')),
  );
  const days = [...groupsOf(digests, ({ day }) => day).values()];
  const seen = noiseWithin(
    days.flatMap((day) => splitBy(openTallies(day), 'string')),
  );
  return steadied(seen, guess, GUESS_WEIGHT);
}

/**
 * Open strings that are out of tune in this session, one by one or all
 * together. Earlier tries of the same day add weight, but the session itself
 * must be off, so that the finding goes as soon as the player has tuned.
 *
 * @returns `{kind: 'tuning', strings: [{string, cents}]}` or null
 */
export function tuningFinding(now, earlier) {
  const digests = [...earlier, now];
  const noise = openStringNoise(digests);
  const today = openTallies(digests.filter(({ day }) => day === now.day));
  const byString = splitBy(today, 'string');
  const candidates = [...byString, today];

  function meanNow(group) {
    return meanLean(group.filter((t) => now.tallies.includes(t))) ?? 0;
  }

  function isOff(group) {
    const side = Math.sign(meanLean(group));
    return (
      side * meanNow(group) >= MIN_CENTS &&
      side * meanLean(group) >= MIN_CENTS &&
      chanceOfMean(mergeSamples(group), noise) <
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
