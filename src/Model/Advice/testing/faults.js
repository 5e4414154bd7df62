import { INSTRUMENTS } from '../../Instruments/instruments.js';
import { foldCents } from '../../Music/frequency.js';
import { pitchVerdict } from '../../Scoring/verdict.js';

// Each fault takes a lesson, `{targets, instrument, level, pick}`, and gives the
// `habits` of simulatedPlayer with `isNamed`, which recognises the right advice.
// It gives null where the exercise could not show the fault.

/** A subtle lean is about two of the level's standard deviations. */
const SUBTLE_CENTS = { beginner: 20, intermediate: 16, advanced: 14 };
const LOST_FROM = 4;

const isStopped = (target) => target.finger > 0;
const isKind = (kind) => (advice) => advice.kind === kind;

function sizeOf(cents, { level, pick }) {
  return pick([-1, 1]) * (cents ?? SUBTLE_CENTS[level]);
}

/** The values of a field that at least so many targets have. */
function commonValues(targets, field, fewest) {
  const values = targets.map((target) => target[field]);
  return [...new Set(values)].filter(
    (value) => values.filter((other) => other === value).length >= fewest,
  );
}

function leaning(cents, shareOf, isNamed) {
  return { off: (target) => cents * shareOf(target), isNamed };
}

function keySignature({ targets }) {
  const step = ({ spelling }) =>
    Number(spelling.includes('b')) - Number(spelling.includes('#'));
  return targets.filter(step).length < 2
    ? null
    : {
        habits: { lean: (target) => 100 * step(target) },
        isNamed: isKind('wrongNote'),
      };
}

function string(size) {
  return (lesson) => {
    const { targets, pick } = lesson;
    const played = commonValues(targets, 'string', 4).filter((one) =>
      targets.some((target) => target.string === one && !isStopped(target)),
    );
    const out = pick(played);
    return out === undefined
      ? null
      : leaning(
          sizeOf(size, lesson),
          (target) => target.string === out,
          ({ kind, strings }) =>
            kind === 'tuning' && strings.some((one) => one.string === out),
        );
  };
}

function hand(size) {
  return (lesson) =>
    INSTRUMENTS[lesson.instrument].fretted &&
    lesson.targets.filter((target) => !isStopped(target)).length < 2
      ? null
      : leaning(sizeOf(size, lesson), isStopped, isKind('hand'));
}

function drift(size) {
  return (lesson) =>
    leaning(
      2 * sizeOf(size, lesson),
      (target) =>
        (isStopped(target) * target.index) / (lesson.targets.length - 1),
      isKind('drift'),
    );
}

function shift(size) {
  return (lesson) => {
    const stopped = lesson.targets.filter(isStopped);
    const isAway = (target) =>
      isStopped(target) && target.position !== stopped[0].position;
    const away = stopped.filter(isAway);
    // Notes that share a string or a finger could be off for that reason.
    return away.length < 4 ||
      stopped.length - away.length < 4 ||
      commonValues(away, 'finger', 1).length < 2
      ? null
      : leaning(sizeOf(size, lesson), isAway, isKind('shift'));
  };
}

function finger(size) {
  return (lesson) => {
    const stopped = lesson.targets.filter(isStopped);
    const weak = lesson.pick(commonValues(stopped, 'finger', 3));
    return weak === undefined
      ? null
      : {
          ...leaning(
            sizeOf(size, lesson),
            (target) => target.finger === weak,
            (advice) =>
              /finger|note/.test(advice.kind) && advice.finger === weak,
          ),
          isFromTarget: size !== undefined,
        };
  };
}

function fingeredOpen({ targets, pick }) {
  const open = targets.filter((one) => !isStopped(one) && one.string > 0);
  const stopped = targets.filter(isStopped);
  const midi = pick(
    open
      .filter((one) => stopped.some((other) => other.string === one.string))
      .map((one) => one.midi),
  );
  return midi === undefined
    ? null
    : {
        ...leaning(
          -35,
          (target) => target.midi === midi && !isStopped(target),
          isKind('fingeredOpen'),
        ),
        hasTuned: true,
      };
}

function always(habits, kind) {
  return () => ({ habits, isNamed: isKind(kind) });
}

/** Changes the results from the fifth note on. */
function fromFifth(change) {
  return () => ({
    alter: (notes) =>
      notes.map((note) =>
        note.index < LOST_FROM || note.verdict === 'missed'
          ? note
          : { ...note, ...change(note, notes) },
      ),
    isNamed: isKind('place'),
  });
}

function beatBehind({ onsetErrorMs }) {
  return { slip: 1, verdict: 'late', onsetErrorMs: onsetErrorMs + 1000 };
}

function restarted(note, notes) {
  const semitones = notes[note.index - LOST_FROM].targetMidi - note.targetMidi;
  const centsOffset = foldCents(100 * semitones + note.centsOffset);
  return {
    isAdrift: true,
    centsOffset,
    verdict: pitchVerdict(centsOffset, 12),
  };
}

export const GLARING = {
  'nothing heard': always({ slips: 1 }, 'unheard'),
  'key signature forgotten': keySignature,
  'an octave too high': always({ octaves: 1 }, 'octave'),
  'a beat behind from note 5': fromFifth(beatBehind),
  'starts again at note 5': fromFifth(restarted),
  'a string 30 cents out': string(30),
  'an open note fingered 35 cents flat': fingeredOpen,
  'the hand 25 cents off': hand(25),
  'the hand drifts by 50 cents': drift(25),
  'a shift 30 cents off': shift(30),
  'a finger 60 cents off': finger(60),
  'slides 70 cents into notes': always({ slideCents: -70 }, 'slide'),
  '240 ms late': always({ lateMs: 240 }, 'late'),
  '220 ms early': always({ lateMs: -220 }, 'early'),
};

export const SUBTLE = {
  'a string a little out': string(),
  'the hand a little off': hand(),
  'the hand drifts a little': drift(),
  'a shift a little off': shift(),
  'a finger a little off': finger(),
  '90 ms late': always({ lateMs: 90 }, 'late'),
  '90 ms early': always({ lateMs: -90 }, 'early'),
};
