import { FIRST_POSITION } from '../Model/Instruments/positions';
import { isMinor } from '../Model/Music/keys';
import { noteName } from '../Model/Music/noteNames';
import { firstNoteOf } from '../Model/Music/patterns';
import { spellInKey } from '../Model/Music/scales';
import { midiOf } from '../Model/Music/spelling';
import { formatsFor } from './formatsFor';
import { keyName, positionName } from './musicWords';
import { partName } from './partName';

function scaleTitle({ key, mode, pattern = 'scale' }, t, language) {
  if (pattern === 'scale') {
    return keyName(key, mode, t, language);
  }
  // A chord is the same in every form of minor.
  const isAnyMinor = pattern !== 'thirds' && isMinor(mode);
  return t(`music.exercise.${pattern}`, {
    key: keyName(key, isAnyMinor ? 'minor' : mode, t, language),
    note: noteName(key, language),
  });
}

function describeScale(params, t, language) {
  const { octaves, direction, position } = params;
  const note = noteName(firstNoteOf(params), language);
  return {
    title: scaleTitle(params, t, language),
    facts: [
      t('music.exercise.octaves', { count: octaves, note }),
      direction === 'upDown' && t('music.exercise.upDown'),
      position !== FIRST_POSITION && positionName(position, t),
    ],
  };
}

function describeRandom({ key, mode, low, high, count }, t, language) {
  const range = [low, high].map((midi) =>
    noteName(spellInKey(midi, key, mode), language),
  );
  return {
    title:
      mode === 'chromatic'
        ? t('music.exercise.randomChromatic')
        : t('music.exercise.random', { key: keyName(key, mode, t, language) }),
    facts: [t('music.exercise.notes', { count }), range.join('–')],
  };
}

function describeDrill({ notes, focus }, t, language) {
  const names = focus.map((midi) =>
    noteName(
      notes.find((spelling) => midiOf(spelling) === midi),
      language,
    ),
  );
  return {
    title: t('music.exercise.drill', { notes: names.join(', ') }),
    facts: [t('music.exercise.notes', { count: notes.length })],
  };
}

function describePiece(params, t, language) {
  const {
    title,
    part,
    shift,
    barFrom: from,
    barTo: to,
    tempoPct = 100,
  } = params;
  const bars = from === to ? 'music.exercise.bar' : 'music.exercise.bars';
  return {
    title,
    facts: [
      part && partName(part, t),
      t(bars, { from, to }),
      shift && t('pieces.transposed'),
      tempoPct !== 100 && formatsFor(language).percent(tempoPct),
    ],
  };
}

function describeOrchestra(params, t, language) {
  const { title, facts } = describePiece(params, t, language);
  return { title, facts: [t('music.exercise.orchestra'), ...facts] };
}

const DESCRIBE = {
  scale: describeScale,
  random: describeRandom,
  drill: describeDrill,
  piece: describePiece,
  orchestra: describeOrchestra,
};

/**
 * Names an exercise for a heading or a row of a list.
 *
 * @returns {{title: string, detail: string}} Such as "D major" and
 *   "2 octaves from D4 · 72 BPM".
 */
export function describeExercise({ type, params }, t, language) {
  const { title, facts } = DESCRIBE[type](params, t, language);
  const { pacing, bpm, rhythm = 'even', tuning = 'equal' } = params;
  const pace =
    pacing === 'waiting'
      ? t('music.exercise.waiting')
      : `${Math.round(bpm)}\u00a0${t('common.units.bpm')}`;
  const detail = [
    ...facts,
    rhythm !== 'even' && t(`music.exercise.rhythms.${rhythm}`),
    pace,
    params.drone && t('music.exercise.drone'),
    params.byEar && t('music.exercise.byEar'),
    tuning !== 'equal' && t(`music.exercise.tunings.${tuning}`),
  ];
  return { title, detail: detail.filter(Boolean).join(' · ') };
}
