import {
  IN_TIME_MS,
  isWrongNote,
  octavesOut,
} from '../../../Model/Scoring/verdict';
import { heardAgainst } from '../../../State/Session/heardAgainst';

function describePitch(result, { plan, referenceHz }, t, format) {
  const { detectedHz, centsOffset, spelling, targetMidi } = result;
  const octaves = octavesOut(detectedHz, targetMidi, referenceHz);
  if (isWrongNote(centsOffset)) {
    const note = plan.notes[result.index];
    const heard = heardAgainst(detectedHz, note, plan, referenceHz);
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
    centsOffset !== null &&
      `${format.signed(centsOffset)} ${t('common.units.cents')}`,
    octaves !== 0 &&
      t(`session.verdict.${octaves > 0 ? 'octavesHigh' : 'octavesLow'}`, {
        count: Math.abs(octaves),
      }),
  ];
}

function describeTiming({ verdict, onsetErrorMs }, { plan }, t, format) {
  if (plan.pacing === 'waiting') {
    const wasCorrected = verdict === 'sharp' || verdict === 'flat';
    return wasCorrected && t('session.verdict.atFirst');
  }
  return (
    Math.abs(onsetErrorMs ?? 0) > IN_TIME_MS &&
    t(`session.verdict.${onsetErrorMs > 0 ? 'lateBy' : 'earlyBy'}`, {
      ms: format.number(Math.abs(onsetErrorMs)),
    })
  );
}

/**
 * A judged note in words: its verdict, and what was heard.
 * @returns {{title: string, detail: string}} "Flat", "F instead of F♯"
 */
export function describeResult(result, session, t, format) {
  const details = [
    ...describePitch(result, session, t, format),
    describeTiming(result, session, t, format),
  ];
  return {
    title: t(`common.verdicts.${result.verdict}`),
    detail: details.filter(Boolean).join(' · '),
  };
}
