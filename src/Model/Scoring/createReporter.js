import { SLIP_MEMORY } from './createSlipFinder.js';
import { missed } from './judge.js';

// Further out than a wrong sharp or flat would put it, a note is another one.
const STRAY_CENTS = 150;
// With this many strays among so many played notes, the place is lost.
const STRAYS = 3;
const AMONG = 5;
const NEWS = ['verdict', 'centsOffset', 'slip', 'isAdrift'];

function isStray({ verdict }) {
  return Math.abs(verdict.centsOffset) > STRAY_CENTS;
}

/** Flags the marks from the first stray to the last, where the place is lost. */
function flagAdrift(marks) {
  const played = marks.filter(({ verdict }) => verdict.verdict !== 'missed');
  played.forEach((first, i) => {
    const stretch = played.slice(i, i + AMONG);
    const strays = stretch.filter(isStray);
    if (isStray(first) && strays.length >= STRAYS) {
      const last = stretch.indexOf(strays[strays.length - 1]);
      for (const mark of stretch.slice(0, last + 1)) {
        mark.verdict = { ...mark.verdict, isAdrift: true };
      }
    }
  });
}

/** Passes each scored note's verdict on, and again whenever it has changed. */
export function createReporter(onVerdict) {
  const reported = new Map();
  let count = 0;

  function tell(verdict) {
    const before = reported.get(verdict.index);
    reported.set(verdict.index, verdict);
    if (NEWS.some((field) => verdict[field] !== before?.[field])) {
      onVerdict(verdict);
    }
  }

  return {
    /** Takes all the marks so far. Only the newest may have changed. */
    report(marks) {
      const recent = marks
        .slice(Math.max(0, count - SLIP_MEMORY))
        .filter(({ target }) => target.isScored);
      count = marks.length;
      flagAdrift(recent);
      recent.forEach(({ verdict }) => tell(verdict));
    },
    /** Takes back any verdict on notes that turned out not to be played yet. */
    withdraw(targets) {
      targets
        .filter(({ index, isScored }) => isScored && reported.has(index))
        .forEach((target) => tell(missed(target)));
    },
  };
}
