import { entryMsOf, startMsOf } from '../../../State/Session/startTimedLeg';

/** What to come in on. A grey note has no name to give. */
function describeEntry({ plan, targetIndex }, t, format) {
  const { onsetMs, spelling } = plan.notes[targetIndex];
  if (entryMsOf(plan, targetIndex) < onsetMs) {
    return null;
  }
  const hasRest = startMsOf(plan, targetIndex) < onsetMs;
  return t(hasRest ? 'session.restFirst' : 'session.firstNote', {
    note: format.note(spelling),
  });
}

/**
 * The verdict for the status line, if any. Once a later note is out of tune it
 * would be read as that note's, so praise goes, and in Wait for me any verdict.
 */
export function verdictToShow({ plan, phase, offIndex, results }) {
  const latest = results[results.length - 1];
  if (!latest || plan.exercise.params.byEar || phase === 'countIn') {
    return null;
  }
  const mayMislead = latest.verdict === 'inTune' || plan.pacing === 'waiting';
  return mayMislead && offIndex > latest.index ? null : latest;
}

/**
 * The status line when it shows no verdict.
 * @returns {{title: string, detail: ?string}}
 */
export function describeStatus(session, t, format) {
  const { plan, phase, hasEntered } = session;
  const isPlaying = phase === 'playing' || phase === 'ended';
  if (plan.pacing === 'waiting') {
    return {
      title: t(isPlaying ? 'session.playing.waiting' : 'session.getReady'),
      detail: t('session.holdInTune'),
    };
  }
  if (isPlaying && hasEntered) {
    return { title: t('session.playing.timed'), detail: null };
  }
  const before = phase === 'countIn' ? 'session.countIn' : 'session.getReady';
  return {
    title: t(isPlaying ? 'session.rest' : before),
    detail: describeEntry(session, t, format),
  };
}
