import { midiToHz } from '../../../Model/Music/frequency';
import { spellInKey } from '../../../Model/Music/scales';
import { isWrongNote, octavesOut } from '../../../Model/Scoring/verdict';
import { placeName } from '../../../Translations/musicWords';

/** A smaller onset error can be neither heard nor measured for sure. */
const ON_THE_BEAT_MS = 20;

/** Whole cents, unless rounding would bring a note that is out into the band. */
function centsOf(cents, toleranceCents, t, format) {
  const size = Math.abs(cents);
  const isJustOut =
    size > toleranceCents && Math.round(size) === toleranceCents;
  const shown = isJustOut ? Math.ceil(10 * size) / 10 : Math.round(size);
  return t('result.note.cents', {
    count: shown,
    signed: format.signed(Math.sign(cents) * shown, isJustOut ? 1 : 0),
  });
}

function verdictOf(note, result, t, format) {
  const { exercise, referenceHz, toleranceCents } = result;
  const { verdict, centsOffset, detectedHz, targetMidi, spelling } = note;
  const word = t(`common.verdicts.${verdict}`);
  if (verdict === 'missed') {
    return word;
  }
  const octaves = octavesOut(detectedHz, targetMidi, referenceHz);
  const { key = 'C', mode = 'major' } = exercise.params;
  const playedMidi = targetMidi + Math.round(centsOffset / 100);
  return [
    isWrongNote(centsOffset)
      ? t('session.verdict.wrongNote', {
          played: format.note(spellInKey(playedMidi, key, mode), {
            octave: false,
          }),
          target: format.note(spelling, { octave: false }),
        })
      : word,
    centsOf(centsOffset, toleranceCents, t, format),
    octaves !== 0 &&
      t(`session.verdict.${octaves > 0 ? 'octavesHigh' : 'octavesLow'}`, {
        count: Math.abs(octaves),
      }),
  ]
    .filter(Boolean)
    .join(', ');
}

function timingOf({ onsetErrorMs }, t, format) {
  if (onsetErrorMs === null) {
    return null;
  }
  if (Math.abs(onsetErrorMs) < ON_THE_BEAT_MS) {
    return t('result.note.onTheBeat');
  }
  const ms = format.number(Math.abs(onsetErrorMs));
  return t(`session.verdict.${onsetErrorMs < 0 ? 'earlyBy' : 'lateBy'}`, {
    ms,
  });
}

/** A note result in words: `{verdict, place, pitch, timing}`; timing may be null. */
export function describeNote(note, result, t, format) {
  const { exercise, referenceHz } = result;
  const { index, string, finger, targetMidi, detectedHz } = note;
  const { instrument } = exercise;
  const place = [
    t('result.note.number', { number: index + 1 }),
    string !== null &&
      finger !== null &&
      placeName({ instrument, string, finger }, t, format.language),
  ];
  return {
    verdict: verdictOf(note, result, t, format),
    place: place.filter(Boolean).join(' · '),
    pitch: t(`result.note.${detectedHz === null ? 'target' : 'pitch'}`, {
      target: format.number(midiToHz(targetMidi, referenceHz), 1),
      played: format.number(detectedHz, 1),
    }),
    timing: timingOf(note, t, format),
  };
}
