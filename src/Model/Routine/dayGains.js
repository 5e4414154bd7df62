import { isGood } from './grades.js';
import { SLOWER } from './stepTempo.js';

// One note in twenty.
const NOTICEABLE_PCT = 5;
const MOST_GAINS = 2;

/** Tempo and figures of a run, as a step's record has them. */
function figuresOf({ exercise, accuracyPct, rhythmPct }) {
  return { bpm: exercise.params.bpm, accuracyPct, rhythmPct };
}

/** How the last run beats an earlier one, if it does. Much slower proves nothing. */
function gainOver(from, to) {
  if (to.bpm < Math.floor(SLOWER * from.bpm)) {
    return null;
  }
  const field = ['accuracyPct', 'rhythmPct'].find(
    (name) => to[name] - from[name] >= NOTICEABLE_PCT,
  );
  if (field && to.accuracyPct >= from.accuracyPct) {
    const size = to[field] - from[field];
    return {
      field,
      from: from[field],
      to: to[field],
      size,
      isSlower: to.bpm < from.bpm,
    };
  }
  return to.bpm > from.bpm && isGood(to)
    ? { field: 'bpm', from: from.bpm, to: to.bpm, size: 0 }
    : null;
}

/**
 * What got better on a day, most first: each exercise's last run against its
 * last on an earlier day, or else against its first on this one.
 *
 * @param {Item[]} items From `followDay`.
 * @param before From `placeOnPath`, by the sessions before the day.
 * @returns {{exercise, field: 'accuracyPct'|'rhythmPct'|'bpm', from, to,
 *   isSlower?}[]}
 */
export function dayGains(items, before) {
  const played = items.filter(({ run }) => run);
  const identities = new Set(played.map(({ identity }) => identity));
  return [...identities]
    .flatMap((identity) => {
      const runs = played
        .filter((item) => item.identity === identity)
        .map(({ run }) => run);
      const last = runs[runs.length - 1];
      const step = before.steps.find((some) => some.identity === identity);
      const earlier = step?.record?.last ?? figuresOf(runs[0]);
      const gain = gainOver(earlier, figuresOf(last));
      return gain ? { ...gain, exercise: last.exercise } : [];
    })
    .sort((a, b) => b.size - a.size)
    .slice(0, MOST_GAINS);
}
