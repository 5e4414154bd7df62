import { splitBy } from './triesOf.js';

/**
 * Something that would put some notes off together, by one amount.
 *
 * @typedef {object} Cause
 * @property {'strings'|'string'|'open'|'hand'|'drift'|'shift'|'finger'|'note'} kind
 * @property {import('./triesOf.js').Try[]} members The tries that it moves.
 * @property {(one: object) => number} shareOf How much of the amount each gets.
 */

/**
 * In a teacher's order, each with how much better it must fit than a simpler
 * cause, in variances, and the fewest tries that can show it.
 */
export const CAUSES = {
  strings: { handicap: 1, fewest: 4 },
  string: { handicap: 0, fewest: 2 },
  open: { handicap: 3, fewest: 1 },
  hand: { handicap: 0, fewest: 4 },
  drift: { handicap: 2, fewest: 5 },
  shift: { handicap: 1, fewest: 2 },
  finger: { handicap: 1, fewest: 2 },
  note: { handicap: 3, fewest: 2 },
};

function whole() {
  return 1;
}

function hasSeveralFingers(tries) {
  return tries.some(({ note }) => note.finger !== tries[0].note.finger);
}

/** Every cause that could show in some tries and has a part in the newest run. */
export function causesIn(tries) {
  const stopped = tries.filter(({ isOpen }) => !isOpen);
  const open = tries.filter(({ isOpen }) => isOpen);
  const away = stopped.filter(({ isAway }) => isAway);
  const landings = away.filter(({ from }) => from !== null);
  const groups = {
    strings: [tries],
    string: splitBy(tries, 'string').filter(hasSeveralFingers),
    open: splitBy(open, 'string'),
    hand: [stopped].filter(hasSeveralFingers),
    drift: [stopped].filter(hasSeveralFingers),
    shift: [away, landings, ...splitBy(away, 'position')],
    finger: splitBy(stopped, 'finger'),
    note: splitBy(stopped, 'targetMidi'),
  };
  return Object.entries(groups).flatMap(([kind, lists]) =>
    lists
      .filter((members) => members.length >= CAUSES[kind].fewest)
      .filter((members) => members.some(({ age }) => age === 0))
      .map((members) => ({
        kind,
        members,
        shareOf: kind === 'drift' ? ({ progress }) => progress : whole,
      })),
  );
}
