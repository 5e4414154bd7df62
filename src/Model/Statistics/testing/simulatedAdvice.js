import { digestOf } from '../digestOf.js';
import { findingFor } from '../findingFor.js';
import { D_MAJOR, simulatedPlayer, targetsOf } from './simulatedPlayer.js';

const G_MAJOR = targetsOf(
  'G3/0/0 A3/0/1 B3/0/2 C4/0/3 D4/1/0 E4/1/1 F#4/1/2 G4/1/3 ' +
    'A4/2/0 B4/2/1 C5/2/2 D5/2/3 E5/3/0 F#5/3/1 G5/3/2',
);
const G_MAJOR_UP_DOWN = [...G_MAJOR, ...G_MAJOR.slice(0, -1).reverse()];
const SESSIONS_A_DAY = 3;

/** The finding after each of a simulated player's sessions. */
export function findingsOf(seed, habits, sessions, targets = D_MAJOR) {
  const play = simulatedPlayer(seed, habits);
  const earlier = [];
  return Array.from({ length: sessions }, (_, id) => {
    const day = Math.floor(id / SESSIONS_A_DAY);
    const notes = play(targets, habits.inSession?.(id));
    const finding = findingFor({ day, notes }, earlier);
    earlier.push({ day, ...digestOf(notes) });
    return finding;
  });
}

function last(test) {
  return (findings) => test(findings[findings.length - 1] ?? {});
}

function ever(test) {
  return (findings) => findings.some((finding) => finding && test(finding));
}

const anyFinding = ever(() => true);
const blamesFingers = ever(({ kind }) => kind === 'note' || kind === 'finger');

function flatD({ string }) {
  return string === 1 ? -18 : 0;
}

/** Each player, what is counted, and the share of runs that it must be within. */
export const PLAYERS = [
  {
    name: 'second finger 15 cents flat is told so after 12 tries',
    habits: { lean: ({ finger }) => (finger === 2 ? -15 : 0) },
    sessions: 6,
    counts: last((f) => f.kind === 'finger' && f.finger === 2 && f.cents < 0),
    within: [0.95, 1],
  },
  {
    name: 'F#4 alone 18 cents flat is told that note after 11 tries',
    habits: { lean: ({ spelling }) => (spelling === 'F#4' ? -18 : 0) },
    sessions: 11,
    counts: last((f) => f.kind === 'note' && f.focus[0] === 'F#4'),
    within: [0.9, 1],
  },
  {
    name: 'D string 18 cents flat is told to tune after 3 scales',
    habits: { lean: flatD, spread: 5 },
    sessions: 3,
    counts: last((f) => f.kind === 'tuning' && f.strings[0].string === 1),
    within: [0.85, 1],
  },
  {
    name: 'D string 18 cents flat has a finger blamed in 12 scales',
    habits: { lean: flatD, spread: 5 },
    sessions: 12,
    counts: blamesFingers,
    within: [0, 0.05],
  },
  {
    name: '80 ms early is told so after 6 scales',
    habits: { lateMs: -80 },
    sessions: 6,
    counts: last((f) => f.kind === 'timing' && f.ms < 0),
    within: [0.9, 1],
  },
  {
    name: 'no bias gets any finding in 6 scales',
    habits: {},
    sessions: 6,
    counts: anyFinding,
    within: [0, 0.05],
  },
  {
    name: 'no bias gets any finding in 10 scales of 29 notes',
    habits: {},
    sessions: 10,
    targets: G_MAJOR_UP_DOWN,
    counts: anyFinding,
    within: [0, 0.05],
  },
  {
    name: 'no bias, spread 20, slips, wandering beat gets any finding in 6 scales',
    habits: { spread: 20, slips: 0.08, spreadMs: 90, carryOver: 0.6 },
    sessions: 6,
    counts: anyFinding,
    within: [0, 0.05],
  },
];

/** The share of seeded runs in which what a player counts happened. */
export function shareOfRuns({ habits, sessions, targets, counts }, runs) {
  let hits = 0;
  for (let seed = 1; seed <= runs; seed++) {
    hits += counts(findingsOf(seed, habits, sessions, targets)) ? 1 : 0;
  }
  return hits / runs;
}
