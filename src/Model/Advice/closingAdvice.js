import { isWrongNote } from '../Scoring/verdict.js';
import { groupsOf } from '../groupsOf.js';
import { beyondFair } from './fairTunings.js';
import { focusOn } from './focusOn.js';
import { openNoteAdvice } from './stringAdvice.js';
import { isOffBeat } from './timingAdvice.js';
import { hasPitch } from './triesOf.js';
import { strayNoteAdvice } from './wrongNoteAdvice.js';

/** From this share on, notes that are off both ways are the thing to work on. */
const SCATTERED_SHARE = 0.6;

/** From this share on, the sour notes are said to be sharp, or flat. */
const ONE_SIDED_SHARE = 0.75;

/** One open note this far off is more than a stray reading. */
const OPEN_CENTS = 20;

function isSour({ note }) {
  return note.verdict === 'sharp' || note.verdict === 'flat';
}

/** Beyond the tolerance in every fair tuning, so that a drill can do no harm. */
function isUnfair(one, { toleranceCents }) {
  return (
    hasPitch(one) && beyondFair(one, Math.sign(one.cents)) > toleranceCents / 2
  );
}

function strayAdvice(all, run) {
  const [side = null, sour = all] =
    [...groupsOf(all, ({ note }) => note.verdict)].find(
      ([, some]) => some.length >= ONE_SIDED_SHARE * all.length,
    ) ?? [];
  const figures = { side, count: sour.length, total: run.tries.length };
  const unfair = sour.filter((one) => isUnfair(one, run.result));
  const stopped = unfair.filter(({ isOpen }) => !isOpen);
  const open = unfair.find(
    ({ isOpen, cents }) =>
      isOpen && Math.abs(cents) >= OPEN_CENTS && !isWrongNote(cents),
  );
  if (open && stopped.every((t) => Math.abs(t.cents) < Math.abs(open.cents))) {
    const alike = unfair.filter(
      ({ note, cents }) =>
        note.targetMidi === open.note.targetMidi &&
        cents * open.cents > 0 &&
        !isWrongNote(cents),
    );
    const advice = openNoteAdvice(alike, run);
    if (advice) {
      return advice;
    }
  }
  return {
    kind: all.length >= SCATTERED_SHARE * figures.total ? 'scattered' : 'stray',
    ...figures,
    ...(stopped.length > 0 && focusOn(stopped, run)),
  };
}

/** When no habit shows: the commonest kind of slip, or else praise. */
export function closingAdvice(run) {
  const { result, tries } = run;
  const sour = tries.filter(isSour);
  const offBeat = tries.filter(isOffBeat);
  const missed = tries.filter(({ note }) => note.verdict === 'missed');
  const most = Math.max(sour.length, offBeat.length, missed.length);
  if (most === 0) {
    const isTimed = tries.some(({ note }) => note.onsetErrorMs !== null);
    const { state, toleranceCents } = result;
    return {
      kind: 'clean',
      isTimed,
      isStopped: state === 'aborted',
      toleranceCents,
    };
  }
  if (sour.length === most) {
    return strayNoteAdvice(run) ?? strayAdvice(sour, run);
  }
  const [kind, [{ note }]] =
    missed.length === most ? ['strayMissed', missed] : ['strayBeat', offBeat];
  return { kind, count: most, total: tries.length, note };
}
