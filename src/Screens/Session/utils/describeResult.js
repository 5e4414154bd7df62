import { describeHeard } from '../../../Model/Scoring/describeHeard';
import {
  IN_TIME_MS,
  isWrongNote,
  octavesOut,
} from '../../../Model/Scoring/verdict';
import {
  octavesOff,
  onsetOff,
  signedCents,
} from '../../../Translations/verdictWords';

function describePitch(result, { plan, referenceHz }, t, format) {
  const { detectedHz, centsOffset, spelling, targetMidi } = result;
  const octaves = octavesOut(detectedHz, targetMidi, referenceHz);
  if (isWrongNote(centsOffset)) {
    const note = plan.notes[result.index];
    const heard = describeHeard(detectedHz, note, plan, referenceHz);
    const options = { octave: octaves !== 0 };
    return [
      t('session.verdict.wrongNote', {
        played: format.note(heard.spelling, options),
        target: format.note(spelling, options),
      }),
    ];
  }
  return [
    format.note(spelling),
    centsOffset !== null && signedCents(centsOffset, t, format),
    octaves !== 0 && octavesOff(octaves, t),
  ];
}

/**
 * A judged note in words: its verdict, and what was heard.
 * @returns {{title: string, detail: string}} "Flat", "F instead of F♯"
 */
export function describeResult(result, session, t, format) {
  const { onsetErrorMs } = result;
  const details = [
    ...describePitch(result, session, t, format),
    Math.abs(onsetErrorMs ?? 0) > IN_TIME_MS &&
      onsetOff(onsetErrorMs, t, format),
  ];
  // Wait for me judges the first landing, which the player then corrected.
  const wasCorrected =
    session.plan.pacing === 'waiting' &&
    ['sharp', 'flat'].includes(result.verdict);
  const words = wasCorrected ? 'session.verdict.atFirst' : 'common.verdicts';
  return {
    title: t(`${words}.${result.verdict}`),
    detail: details.filter(Boolean).join(' · '),
  };
}
