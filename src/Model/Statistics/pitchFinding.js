import { CLEAR_CENTS } from './digestOf.js';
import {
  chanceOfMean,
  meanOf,
  mergeSamples,
  pooledVariance,
  steadied,
  sumOf,
} from './samples.js';
import { DRILL_NOTES } from './sessionRules.js';
import {
  FALSE_FINDING_CHANCE,
  isOpen,
  meanLean,
  noiseWithin,
  splitBy,
} from './tallies.js';

const MIN_TRIES = 6;

/** A smaller lean is hard to hear, however sure it is. */
const MIN_CENTS = 7;

/** A lean must still be clear in this many of the latest tries. */
const LATEST_TRIES = 4;

/** It must also show in this session, or the advice would belie its chart. */
const MIN_CENTS_NOW = 2;

/** A finger is named for a note's lean if its other notes share this much of it. */
const SHARED_LEAN = 1 / 3;

/** The share of a lean that must be left once the string's own is taken off. */
const OWN_SHARE = 1 / 2;

/** How many tries the spread of the player's other notes is worth. */
const GUESS_WEIGHT = 10;

/**
 * A session's stopped tallies, each with its `age` in sessions and with `own`:
 * its sum less the lean of its string, read from the open string or else from
 * the other fingers.
 */
function stoppedTallies({ tallies }, age) {
  return splitBy(tallies, 'string').flatMap((onString) => {
    const open = meanLean(onString.filter(isOpen));
    return onString
      .filter((tally) => !isOpen(tally))
      .map((tally) => {
        const baseline =
          open ??
          meanLean(onString.filter((t) => t.finger !== tally.finger)) ??
          0;
        return { ...tally, age, own: tally.sum - tally.count * baseline };
      });
  });
}

function countOf(tallies) {
  return sumOf(tallies, ({ count }) => count);
}

/** The tallies of the fewest latest sessions that hold enough tries. */
function latestOf(group) {
  const latest = [];
  for (const session of splitBy(group, 'age').reverse()) {
    if (countOf(latest) < LATEST_TRIES) {
      latest.push(...session);
    }
  }
  return latest;
}

/** The groups by a field that lean beyond doubt, the furthest first. */
function leaningGroups(stopped, field) {
  const all = splitBy(stopped, field);
  const guess = noiseWithin(all);
  const groups = all.filter(
    (group) => countOf(group) >= MIN_TRIES && group.some((t) => t.age === 0),
  );
  return groups
    .filter((group) => {
      const leans = mergeSamples(group);
      const cents = meanOf(leans);
      const side = Math.sign(cents);
      const noise = steadied(pooledVariance([leans]), guess, GUESS_WEIGHT);
      return (
        Math.abs(cents) >= MIN_CENTS &&
        side * meanLean(group.filter((t) => t.age === 0)) >= MIN_CENTS_NOW &&
        side * meanLean(latestOf(group)) >= CLEAR_CENTS &&
        sumOf(group, (t) => t.own) / leans.sum >= OWN_SHARE &&
        chanceOfMean(leans, noise) < FALSE_FINDING_CHANCE / groups.length
      );
    })
    .sort((a, b) => Math.abs(meanLean(b)) - Math.abs(meanLean(a)));
}

/** The value that all tallies have in a field, or null if they differ. */
function shared(group, field) {
  const value = group[0][field];
  return group.every((t) => t[field] === value) ? value : null;
}

function describe(group) {
  const cents = meanLean(group);
  const side = Math.sign(cents);
  // By the sum of their leans, so that one bad try doesn't pick a note.
  const focus = splitBy(group, 'midi')
    .sort((a, b) => side * (mergeSamples(b).sum - mergeSamples(a).sum))
    .slice(0, DRILL_NOTES)
    .map((note) => note[note.length - 1].spelling);
  return {
    kind: shared(group, 'midi') === null ? 'finger' : 'note',
    finger: shared(group, 'finger'),
    string: shared(group, 'string'),
    cents,
    tries: countOf(group),
    leaning: sumOf(group, (t) => (side > 0 ? t.sharp : t.flat)),
    focus,
  };
}

/** Whether the other notes of a note's finger lean with it. */
function isSharedBy(finger, note) {
  const others = finger.filter((t) => t.midi !== note[0].midi);
  return (meanLean(others) ?? 0) / meanLean(note) >= SHARED_LEAN;
}

/**
 * The note or finger of a session's digest that leans furthest, there and in
 * those before it, apart from what its string's tuning explains.
 *
 * @returns `{kind: 'note'|'finger', finger, string, cents, tries, leaning,
 *   focus: [spelling]}` or null; finger and string are null where they vary
 */
export function pitchFinding(now, earlier) {
  const stopped = [...earlier, now].flatMap((digest, place) =>
    stoppedTallies(digest, earlier.length - place),
  );
  const fingered = stopped.filter(({ finger }) => finger !== null);
  const fingers = leaningGroups(fingered, 'finger');
  const [note] = leaningGroups(stopped, 'midi');
  if (!note) {
    return fingers.length > 0 ? describe(fingers[0]) : null;
  }
  const finger = fingers.find(
    (group) => group[0].finger === note[note.length - 1].finger,
  );
  return describe(finger && isSharedBy(finger, note) ? finger : note);
}
