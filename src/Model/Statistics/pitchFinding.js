import {
  chanceOfMean,
  groupsOf,
  pooledVariance,
  steadied,
  sumOf,
} from './samples.js';
import {
  FALSE_FINDING_CHANCE,
  isOpen,
  leansOf,
  meanLean,
  noiseWithin,
  triesOf,
} from './tries.js';

const MIN_TRIES = 6;

/** A smaller lean is hard to hear, however sure it is. */
const MIN_CENTS = 7;

/** A try counts as sharp or flat, and a lean as still there, from this on. */
const CLEAR_CENTS = 4;
const LATEST_TRIES = 4;

/** A finger is named for a note's lean if its other notes share this much of it. */
const SHARED_LEAN = 1 / 3;

/** The share of a lean that must be left once the string's own is taken off. */
const OWN_SHARE = 1 / 2;

/** How many tries the spread of the player's other notes is worth. */
const GUESS_WEIGHT = 10;

const DRILL_NOTES = 3;

/**
 * The stopped tries, each with `own`: its lean less that of its string in
 * that session, read from the open string or else from the other fingers.
 */
function stoppedTries(tries) {
  const baselines = new Map();
  const strings = groupsOf(tries, (t) => `${t.sessionId} ${t.string}`);
  for (const onString of strings.values()) {
    const open = meanLean(onString.filter(isOpen));
    for (const [finger, own] of groupsOf(onString, (t) => t.finger)) {
      const baseline =
        open ?? meanLean(onString.filter((t) => t.finger !== finger)) ?? 0;
      own.forEach((t) => baselines.set(t, baseline));
    }
  }
  return tries
    .filter((t) => !isOpen(t))
    .map((t) => ({ ...t, own: t.lean - baselines.get(t) }));
}

/** The groups that lean beyond doubt, the furthest first. */
function leaningGroups(stopped, keyOf, sessionId) {
  const groups = [...groupsOf(stopped, keyOf).values()].filter(
    (group) =>
      group.length >= MIN_TRIES && group.some((t) => t.sessionId === sessionId),
  );
  const guess = noiseWithin(stopped, keyOf);
  return groups
    .filter((group) => {
      const leans = leansOf(group);
      const cents = meanLean(group);
      const latest = meanLean(group.slice(-LATEST_TRIES));
      const noise = steadied(pooledVariance([leans]), guess, GUESS_WEIGHT);
      return (
        Math.abs(cents) >= MIN_CENTS &&
        Math.sign(cents) * latest >= CLEAR_CENTS &&
        sumOf(group, (t) => t.own) / leans.sum >= OWN_SHARE &&
        chanceOfMean(leans, noise) < FALSE_FINDING_CHANCE / groups.length
      );
    })
    .sort((a, b) => Math.abs(meanLean(b)) - Math.abs(meanLean(a)));
}

/** The value that all tries have in a field, or null if they differ. */
function shared(group, field) {
  const value = group[0][field];
  return group.every((t) => t[field] === value) ? value : null;
}

function describe(group) {
  const cents = meanLean(group);
  const side = Math.sign(cents);
  // By the sum of their leans, so that one bad try doesn't pick a note.
  const focus = [...groupsOf(group, (t) => t.targetMidi).values()]
    .sort((a, b) => side * (leansOf(b).sum - leansOf(a).sum))
    .slice(0, DRILL_NOTES)
    .map((note) => note[note.length - 1].spelling);
  return {
    kind: shared(group, 'targetMidi') === null ? 'finger' : 'note',
    finger: shared(group, 'finger'),
    string: shared(group, 'string'),
    cents,
    tries: group.length,
    leaning: group.filter((t) => side * t.lean >= CLEAR_CENTS).length,
    focus,
  };
}

/** Whether the other notes of a note's finger lean with it. */
function isSharedBy(finger, note) {
  const others = finger.filter((t) => t.targetMidi !== note[0].targetMidi);
  return (meanLean(others) ?? 0) / meanLean(note) >= SHARED_LEAN;
}

/**
 * The note or finger of this session that leans furthest, apart from what its
 * string's tuning explains.
 *
 * @returns `{kind: 'note'|'finger', finger, string, cents, tries, leaning,
 *   focus: [spelling]}` or null; finger and string are null where they vary
 */
export function pitchFinding(notes, { id }) {
  const stopped = stoppedTries(triesOf(notes));
  const fingered = stopped.filter(({ finger }) => finger !== null);
  const fingers = leaningGroups(fingered, (t) => t.finger, id);
  const [note] = leaningGroups(stopped, (t) => t.targetMidi, id);
  if (!note) {
    return fingers.length > 0 ? describe(fingers[0]) : null;
  }
  const finger = fingers.find(
    (group) => group[0].finger === note[note.length - 1].finger,
  );
  return describe(finger && isSharedBy(finger, note) ? finger : note);
}
