import { INSTRUMENTS } from '../Instruments/instruments.js';
import { stoppedTwin } from '../Exercises/drillPlaces.js';
import { isWrongNote } from '../Scoring/verdict.js';
import { focusOn } from './focusOn.js';
import { hasPitch, meanCents, splitBy } from './triesOf.js';

/** Less than this is not worth stopping to tune for. */
const MIN_CENTS = 6;

/** An open string this far off needs no statistics. */
const PLAIN_CENTS = 15;

/** An open note leans alone if its string's other notes have less of its lean. */
const ALONE_SHARE = 1 / 4;

/** Whether a reading has at least half of a lean, on the same side. */
function bearsOut(reading, cents) {
  return reading !== null && reading / cents >= 1 / 2;
}

function isFretted({ result }) {
  return INSTRUMENTS[result.exercise.instrument].fretted;
}

/** What the Tuner last read on a string on the day of the run, or null. */
function tunedTo({ result }, string) {
  return result.stringCents?.[string] ?? null;
}

/**
 * Strings whose notes all lie off together, as advice to tune. Null unless an
 * open string, the Tuner or the frets show that it is not the hand.
 *
 * @param now The tries of this run on those strings.
 */
export function tuningAdvice(now, run) {
  const cents = meanCents(now);
  const strings = splitBy(now, 'string')
    .map((onString) => {
      const { string } = onString[0].note;
      const open = meanCents(onString.filter(({ isOpen }) => isOpen));
      const unplayed = isFretted(run)
        ? meanCents(onString)
        : tunedTo(run, string);
      return { string, cents: open ?? unplayed };
    })
    .filter((one) => bearsOut(one.cents, cents))
    .filter((one) => Math.abs(one.cents) >= MIN_CENTS)
    .sort((a, b) => a.string - b.string);
  return strings.length > 0 ? { kind: 'tuning', strings } : null;
}

/** Whether something else shows the string of some sour open notes in tune. */
function isInTuneElsewhere(sour, run) {
  const { string } = sour[0].note;
  const others = run.tries.filter(
    (one) =>
      hasPitch(one) &&
      one.note.string === string &&
      (one.isOpen || isFretted(run)) &&
      !sour.includes(one),
  );
  return [meanCents(others), tunedTo(run, string)].some(
    (reading) => reading !== null && !bearsOut(reading, meanCents(sour)),
  );
}

/** The mean of the fingered notes on the string of some open ones, or null. */
function fingeredCents([{ note }], { tries }) {
  return meanCents(
    tries.filter(
      (one) => hasPitch(one) && !one.isOpen && one.note.string === note.string,
    ),
  );
}

/** Whether the fingered notes on a string lean with its sour open notes. */
function takesFingers(sour, run) {
  return (
    bearsOut(fingeredCents(sour, run), meanCents(sour)) &&
    !isInTuneElsewhere(sour, run)
  );
}

/**
 * Open strings that are plainly out, however the fingers scatter. A note printed
 * as open may have been fingered, except on the lowest string. So the others
 * count only if all of them are out, and take their fingered notes with them.
 */
export function openStringsAdvice(run) {
  const open = run.tries.filter(
    (one) => hasPitch(one) && one.isOpen && !isWrongNote(one.cents),
  );
  const strings = splitBy(open, 'string');
  const out = strings.filter((tries) =>
    tries.every(
      ({ cents }) => cents * Math.sign(tries[0].cents) >= PLAIN_CENTS,
    ),
  );
  const isSure =
    out.some(([{ note }]) => note.string === 0) ||
    (out.length > 1 &&
      out.length === strings.length &&
      out.every((tries) => takesFingers(tries, run)));
  return isSure
    ? {
        kind: 'tuning',
        strings: out
          .map((tries) => ({
            string: tries[0].note.string,
            cents: meanCents(tries),
          }))
          .sort((a, b) => a.string - b.string),
      }
    : null;
}

/**
 * Notes printed as one open string are off. Unless the Tuner or the string's
 * other notes agree, the player may have fingered them on the string below.
 * Null while those notes lean too little to agree, and too much to rule it out.
 */
export function openNoteAdvice(sour, run) {
  const { note } = sour[0];
  const cents = meanCents(sour);
  const twin = stoppedTwin(run.result.exercise.instrument, note);
  if (twin && isInTuneElsewhere(sour, run)) {
    const { before } = focusOn(sour, run);
    return { kind: 'fingeredOpen', note, cents, focus: [twin], before };
  }
  const isTunedSo = bearsOut(tunedTo(run, note.string), cents);
  if (!twin || isTunedSo || takesFingers(sour, run)) {
    return { kind: 'tuning', strings: [{ string: note.string, cents }] };
  }
  const isAlone = (fingeredCents(sour, run) ?? 0) / cents < ALONE_SHARE;
  return isAlone ? { kind: 'openOrFingered', note, cents } : null;
}
