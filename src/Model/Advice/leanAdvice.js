import { CAUSES } from './causes.js';
import { explainPitch } from './explainPitch.js';
import { fairTunings } from './fairTunings.js';
import { focusOn, placeOf } from './focusOn.js';
import { expectedSpread, leansOf } from './leansOf.js';
import { openNoteAdvice, tuningAdvice } from './stringAdvice.js';
import { isNow, meanCents, splitBy } from './triesOf.js';

/** This run must show a lean too, or the advice would belie its chart. */
const MIN_CENTS_NOW = 6;
const MIN_SHARE_NOW = 0.4;

/** The end of a run, where a drift shows. */
const LATE_FROM = 0.6;

const ORDER = Object.keys(CAUSES);

function handAdvice(now, run, string = null) {
  const stopped = now.filter(({ isOpen }) => !isOpen);
  return stopped.length === 0
    ? null
    : {
        kind: 'hand',
        string,
        cents: meanCents(stopped),
        ...focusOn(stopped, run),
      };
}

function driftAdvice(now, run) {
  return { kind: 'drift', cents: meanCents(now), ...focusOn(now, run) };
}

function shiftAdvice(now, run) {
  const landing = now.find(({ from }) => from !== null);
  if (!landing) {
    return null;
  }
  const { focus, before } = focusOn([landing], run);
  return {
    kind: 'shift',
    cents: meanCents(now),
    focus: [{ ...focus[0], from: placeOf(landing.from) }],
    before,
  };
}

/** The fingers are off on one string only: the hand there, or its shift. */
function oneStringAdvice(now, run) {
  const stopped = now.filter(({ isOpen }) => !isOpen);
  const away = stopped.filter(({ isAway }) => isAway);
  return (
    (2 * away.length > stopped.length ? shiftAdvice(away, run) : null) ??
    handAdvice(now, run, now[0].note.string)
  );
}

function fingerAdvice(now, run) {
  const isOneNote = splitBy(now, 'targetMidi').length === 1;
  const isOneFinger = splitBy(now, 'finger').length === 1;
  return {
    kind: isOneNote ? 'note' : 'finger',
    finger: isOneFinger ? now[0].note.finger : null,
    cents: meanCents(now),
    ...focusOn(now, run),
  };
}

/** The advice for each cause, from its tries in this run; null if there is none. */
const ADVISERS = {
  strings: (now, run) => tuningAdvice(now, run) ?? handAdvice(now, run),
  string: (now, run) => tuningAdvice(now, run) ?? oneStringAdvice(now, run),
  open: openNoteAdvice,
  // With no open string in the run, only the Tuner or the frets can tell.
  hand: (now, run) =>
    (run.tries.some(({ isOpen }) => isOpen) ? null : tuningAdvice(now, run)) ??
    handAdvice(now, run),
  drift: driftAdvice,
  shift: shiftAdvice,
  finger: fingerAdvice,
  note: fingerAdvice,
};

function adviseOn({ kind, members, cents }, run) {
  const now = members.filter(
    (one) => isNow(one) && (kind !== 'drift' || one.progress >= LATE_FROM),
  );
  const shown = Math.sign(cents) * meanCents(now);
  return shown >= Math.max(MIN_CENTS_NOW, MIN_SHARE_NOW * Math.abs(cents))
    ? ADVISERS[kind](now, run)
    : null;
}

/**
 * The first thing, in a teacher's order, that puts notes off pitch: a string,
 * the hand or a finger. Its figures are those of this run.
 *
 * @param {number} runs How many runs to judge by, this one included.
 */
export function leanAdvice(run, runs) {
  const { result, recent } = run;
  const [first = null, second] = explainPitch(
    leansOf(recent.filter(({ age }) => age < runs)),
    fairTunings(result.exercise),
    expectedSpread(result),
  )
    .sort((a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind))
    .map((cause) => adviseOn(cause, run))
    .filter(Boolean);
  if (first?.strings && second?.strings) {
    const more = second.strings.filter(({ string }) =>
      first.strings.every((one) => one.string !== string),
    );
    return { ...first, strings: [...first.strings, ...more] };
  }
  return first;
}
