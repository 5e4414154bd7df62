import { createWaitingScorer } from '../../Model/Scoring/createWaitingScorer';
import { listen } from '../Microphone/listen';

/**
 * One stretch of a session that waits for each note, up to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.events See `createSession`.
 */
export function startWaitingLeg({ plan, fromIndex, settings, events }) {
  let scorer = null;

  function advance(index) {
    if (index < plan.notes.length) {
      // The player may hold the old note for as long as they like.
      events.onTarget(index, Infinity);
    } else {
      closeMicrophone();
      events.onEnd();
    }
  }

  function open(sampleRate) {
    scorer = createWaitingScorer({
      sampleRate,
      instrument: plan.exercise.instrument,
      referenceHz: settings.referenceHz,
      toleranceCents: settings.toleranceCents,
      notes: plan.notes.slice(fromIndex),
      onReading: events.onReading,
      onVerdict: events.onVerdict,
      onAdvance: advance,
    });
    events.onBegin('playing');
  }

  const closeMicrophone = listen({
    onOpen: open,
    onChunk: (samples) => scorer.push(samples),
    onTrouble: events.onTrouble,
  });

  // The first landing counts, so a pause keeps it as a stop does.
  function leave() {
    closeMicrophone();
    scorer?.finish();
  }

  return {
    pause: leave,
    stop: leave,
    skip: () => scorer?.skip(),
    deafen: (ms) => scorer?.deafen(ms),
  };
}
