import { createWaitingScorer } from '../../Model/Scoring/createWaitingScorer';
import { listen } from '../Microphone/listen';

// More silence than this is no longer practice.
const IDLE_MS = 120000;
const HANDS_FREE_IDLE_MS = 30000;

/**
 * One stretch of a session that waits for each note, up to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.events See `createSession`.
 */
export function startWaitingLeg({ plan, fromIndex, settings, events }) {
  const idleMs = settings.isHandsFree ? HANDS_FREE_IDLE_MS : IDLE_MS;
  let scorer = null;
  let heardAtMs = 0;
  let isIdle = false;

  function noteReading(reading) {
    if (reading.hz !== null) {
      heardAtMs = reading.atMs;
    }
    isIdle = reading.atMs - heardAtMs > idleMs;
    events.onReading(reading);
  }

  function push(samples) {
    scorer.push(samples);
    if (isIdle) {
      events.onIdle();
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

  return {
    close() {
      closeMicrophone();
      scorer?.finish();
    },
    skip: () => scorer?.skip(),
    /** The tone's end reaches the microphone after the audio delay. */
    setTonePlaying(isPlaying) {
      scorer?.deafen(isPlaying ? Infinity : settings.storedDelayMs);
    },
  };
}
