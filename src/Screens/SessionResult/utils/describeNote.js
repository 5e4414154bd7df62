import { targetPitches } from '../../../Model/Instruments/targetPitch';
import { midiToHz } from '../../../Model/Music/frequency';
import { spellInKey } from '../../../Model/Music/scales';
import { isWrongNote, octavesOut } from '../../../Model/Scoring/verdict';
import { placeName } from '../../../Translations/musicWords';
import {
  octavesOff,
  onsetOff,
  signedCents,
} from '../../../Translations/verdictWords';

/** A smaller onset error can be neither heard nor measured for sure. */
const ON_THE_BEAT_MS = 20;

/** Whole cents, unless rounding would bring a note that is out into the band. */
function centsOf(cents, toleranceCents, t, format) {
  const size = Math.abs(cents);
  const isJustOut =
    size > toleranceCents && Math.round(size) === toleranceCents;
  const shown = isJustOut ? Math.ceil(10 * size) / 10 : Math.round(size);
  return signedCents(Math.sign(cents) * shown, t, format, isJustOut ? 1 : 0);
}

function pitchOf(note, result, t, format) {
  const { exercise, referenceHz, toleranceCents } = result;
  const { verdict, centsOffset, detectedHz, targetMidi, spelling } = note;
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
      : t(`common.verdicts.${verdict}`),
    centsOf(centsOffset, toleranceCents, t, format),
    octaves !== 0 && octavesOff(octaves, t),
  ];
}

/**
 * "Sharp, +20 cents, 60 ms late"
 * @param {number} [onTheBeatMs] An onset error up to this goes unsaid.
 */
export function describeVerdict(
  note,
  result,
  t,
  format,
  onTheBeatMs = ON_THE_BEAT_MS,
) {
  if (note.verdict === 'missed') {
    return t('common.verdicts.missed');
  }
  const ms = note.onsetErrorMs ?? 0;
  const parts = note.isAdrift
    ? [t(`common.verdicts.${note.verdict}`), t('result.note.adrift')]
    : [
        ...pitchOf(note, result, t, format),
        Math.abs(ms) > onTheBeatMs && onsetOff(ms, t, format),
      ];
  return parts.filter(Boolean).join(', ');
}

/** "Note 6 · first finger on the A string", or "Bar 2 · …" given a `bar`. */
export function describePlace(note, { exercise: { instrument } }, t, format) {
  const { index, bar, string, finger } = note;
  return [
    bar === undefined
      ? t('result.note.number', { number: index + 1 })
      : t('music.exercise.bar', { from: bar }),
    string !== null &&
      finger !== null &&
      placeName({ instrument, string, finger }, t, format.language),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The frequency that a note of a result was judged against. */
export function targetHzOf(note, { exercise, referenceHz }) {
  const cents = targetPitches(exercise.instrument, exercise.params)(note);
  return midiToHz(cents / 100, referenceHz);
}

/** "Played 496.7 Hz, target 493.9 Hz" */
export function describeFrequencies(note, result, t, format) {
  return t(`result.note.${note.detectedHz === null ? 'target' : 'pitch'}`, {
    target: format.number(targetHzOf(note, result), 1),
    played: format.number(note.detectedHz, 1),
  });
}
