import { createWaitingScorer } from '../../Model/Scoring/createWaitingScorer';
import { listen } from '../Microphone/listen';

// Pauses after this much silence, which would otherwise count as practice.
const IDLE_MS = 120000;

/**
 * One stretch of a session that waits for each note, up to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.events See `createSession`.
 */
export function startWaitingLeg({ plan, fromIndex, settings, events }) {
  let scorer = null;
  let heardAtMs = 0;
  let isIdle = false;

  function noteReading(reading) {
    if (reading.hz !== null) {
      heardAtMs = reading.atMs;
    }
    isIdle = reading.atMs - heardAtMs > IDLE_MS;
    events.onReading(reading);
  }

  function push(samples) {
    scorer.push(samples);
    if (isIdle) {
      events.onTrouble('idle');
    }
  }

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
      onReading: noteReading,
      onVerdict: events.onVerdict,
      onAdvance: advance,
    });
    events.onBegin('playing');
  }

  const closeMicrophone = listen({
    onOpen: open,
    onChunk: push,
    onTrouble: events.onTrouble,
  });

  // `finish` reports the current note's landing, so that a pause keeps it.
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
