import { INSTRUMENTS } from '../Model/Instruments/instruments';
import { FIRST_POSITION } from '../Model/Instruments/positions';
import { spellInKey } from '../Model/Music/scales';
import { pitchClassOf } from '../Model/Music/spelling';
import { LEAN_WORDS } from './leanWords';
import { keyName, placeName, positionName } from './musicWords';
import { octavesOff } from './verdictWords';

// Each kind of advice gives `[headline, ...sentences]`, from the advice and from
// `words`: `{t, format, instrument, list}`. A falsy sentence is left out.

/** Which finger on which string plays a note, and at which fret or position. */
function whereIs(note, { t, format, instrument }) {
  const { spelling, string, finger, position, targetMidi } = note;
  if (string === null || finger === null) {
    return null;
  }
  const { fretted, strings } = INSTRUMENTS[instrument];
  const isAway =
    !fretted && finger > 0 && (position ?? FIRST_POSITION) !== FIRST_POSITION;
  const where = placeName({ instrument, string, finger }, t, format.language);
  return t(fretted && finger > 0 ? 'advice.wrongNote.fret' : 'advice.where', {
    note: format.note(spelling),
    place: isAway ? `${where} (${positionName(position, t)})` : where,
    fret: targetMidi - strings[string],
  });
}

function wrongNote({ notes, isKeySignature, source }, words) {
  const { t, format, list, instrument } = words;
  const { key = 'C', mode = 'major' } = source.params;
  const playedOf = ({ spelling, targetMidi, step, isNatural }) =>
    isNatural
      ? spelling[0]
      : pitchClassOf(spellInKey(targetMidi + step, key, mode));
  const names = {
    key: keyName(key, mode, t, format.language),
    notes: list(notes.map(({ spelling }) => pitchClassOf(spelling))),
    played: list(notes.map(playedOf)),
  };
  const [first] = notes;
  const isSlid =
    Math.abs(first.step) === 1 &&
    first.finger > 0 &&
    /violin|viola/.test(instrument);
  return [
    t(`advice.wrongNote.${isKeySignature ? 'key' : 'headline'}`, names),
    isKeySignature && t('advice.wrongNote.detail', names),
    whereIs(first, words),
    isSlid && t(`advice.wrongNote.${first.step > 0 ? 'sharp' : 'flat'}`),
  ];
}

function transposed({ note, step, source }, words) {
  const { t, format } = words;
  const { key = 'C', mode = 'major' } = source.params;
  const played = pitchClassOf(spellInKey(note.targetMidi + step, key, mode));
  return [
    t('advice.transposed.headline', {
      note: format.note(pitchClassOf(note.spelling)),
    }),
    t('advice.transposed.detail', { played: format.note(played) }),
    whereIs(note, words),
  ];
}

function octave({ octaves, count, note }, words) {
  const { t } = words;
  const side = octaves > 0 ? 'high' : 'low';
  return [
    t(`advice.octave.${Math.abs(octaves) > 1 ? 'far' : side}`),
    t('advice.octave.detail', { some: count, out: octavesOff(octaves, t) }),
    whereIs(note, words),
  ];
}

/** Where a note is: its bar in a piece, and else its place in the line. */
function numberOf(note, bar) {
  return bar === undefined
    ? { number: note?.index + 1 }
    : { number: bar, context: 'bar' };
}

function place({ note, bar, wereNotesRight }, { t, format }) {
  return [
    note.index === 0
      ? t('advice.place.start')
      : t('advice.place.headline', numberOf(note, bar)),
    t('advice.place.detail', { note: format.note(note.spelling) }),
    wereNotesRight && t('advice.place.right'),
    t('advice.place.tip'),
  ];
}

function offBeat({ kind, ms, mayBeDelay }, { t, format }) {
  return [
    t(`advice.${kind}.headline`),
    t(`advice.${kind}.detail`, {
      ms: format.number(10 * Math.round(Math.abs(ms) / 10)),
    }),
    t(mayBeDelay ? 'advice.mayBeDelay' : `advice.${kind}.tip`),
  ];
}

/** The kinds whose words need no more than a count and a note's number. */
function counted({ kind, count, total, cents, note, bar }, { t }) {
  const values = {
    some: count,
    total,
    cents: 10 * Math.round(cents / 10),
    ...numberOf(note, bar),
  };
  return [
    t(`advice.${kind}.headline`, values),
    t(`advice.${kind}.detail`, values),
  ];
}

function stray({ kind, side, count, total, focus }, { t, list }) {
  const notes = focus && list(focus.map(({ spelling }) => spelling));
  return [
    kind === 'stray' && !focus
      ? t('advice.stray.again')
      : t(`advice.${kind}.headline`, { notes }),
    t(`advice.stray.${side ?? 'detail'}`, { some: count, total }),
  ];
}

function drill(advice, { t, format, list }) {
  const { outcome, spellings, before, now, areOthersWeak } = advice;
  const isComparable = before && before.cents !== null && now.cents !== null;
  return [
    t(`advice.drill.${outcome}`),
    t('advice.drill.now', { ...now, notes: list(spellings) }),
    before && t('advice.drill.before', before),
    isComparable &&
      t('advice.drill.cents', {
        now: format.number(now.cents),
        before: format.number(before.cents),
      }),
    areOthersWeak && t('advice.drill.others'),
  ];
}

function clean({ isTimed, isStopped, toleranceCents: cents }, { t }) {
  if (isStopped) {
    return [t('advice.clean.soFar'), t('advice.clean.finish')];
  }
  return isTimed
    ? [t('advice.clean.timed'), t('advice.clean.message', { cents })]
    : [t('advice.clean.title'), t('advice.clean.untimed', { cents })];
}

const WORDS = {
  unheard: (_, { t }) => [
    t('advice.unheard.title'),
    t('advice.unheard.message'),
  ],
  missed: counted,
  brokeOff: counted,
  transposed,
  octave,
  wrongNote,
  manyWrong: counted,
  place,
  ...LEAN_WORDS,
  slide: counted,
  late: offBeat,
  early: offBeat,
  cutShort: counted,
  unsteady: counted,
  temperament: ({ tuning }, { t }) => [
    t(`advice.temperament.${tuning}`),
    t('advice.temperament.detail'),
  ],
  drill,
  scattered: stray,
  stray,
  strayNote: wrongNote,
  strayBeat: counted,
  strayMissed: counted,
  clean,
};

/** What must be said with a headline that stands alone, to be fair; or null. */
export function caveatOf({ kind, mayBeDelay, isAllInTune }, t) {
  if (mayBeDelay) {
    return t('advice.orDelay');
  }
  return isAllInTune && kind in LEAN_WORDS ? t('advice.inBand') : null;
}

/**
 * Advice from `adviceFor` in plain words. It may have the `bar` of its `note`.
 *
 * @returns {{headline: string, detail: string}} The headline stands by itself,
 *   and is short enough to read from a music stand.
 */
export function describeAdvice(advice, t, format) {
  /** "F♯, C♯ and G♯" */
  function list(spellings) {
    const names = spellings.map((spelling) => format.note(spelling));
    const last = names.pop();
    return names.length === 0
      ? last
      : t('advice.and', { first: names.join(', '), last });
  }

  const { instrument } = advice.source;
  const words = { t, format, instrument, list };
  const [headline, ...sentences] = WORDS[advice.kind](advice, words);
  return { headline, detail: sentences.filter(Boolean).join(' ') };
}
