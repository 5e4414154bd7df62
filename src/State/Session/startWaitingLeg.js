import { withoutDrone } from '../../Model/Echo/withoutDrone';
import { createWaitingScorer } from '../../Model/Scoring/createWaitingScorer';
import { listen } from '../Microphone/listen';
import { startDrone } from '../Sound/startDrone';

// More silence than this is no longer practice.
const IDLE_MS = 120000;
const HANDS_FREE_IDLE_MS = 30000;

/**
 * One stretch of a session that waits for each note, up to a pause or the end.
 * @param {number} options.fromIndex The first note to play.
 * @param {Object} options.delays From `createSessionDelays`.
 * @param {Object} options.events See `createSession`.
 */
export function startWaitingLeg({ plan, fromIndex, settings, delays, events }) {
  const idleMs = settings.isHandsFree ? HANDS_FREE_IDLE_MS : IDLE_MS;
  let scorer = null;
  let stopDrone = null;
  let delayMs = 0;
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
    scorer?.push(samples);
    if (isIdle) {
      events.onIdle();
    }
  }

  function advance(index) {
    if (index < plan.notes.length) {
      events.onTarget(index);
    } else {
      closeMicrophone();
      events.onEnd();
    }
  }

  function begin(sampleRate, output) {
    delayMs = delays.forLeg(output).storedDelayMs;
    scorer = withoutDrone(createWaitingScorer, {
      sampleRate,
      output,
      drone: plan.drone,
      instrument: plan.exercise.instrument,
      referenceHz: settings.referenceHz,
      toleranceCents: settings.toleranceCents,
      notes: plan.notes.slice(fromIndex),
      previousNote: plan.notes[fromIndex - 1],
      onReading: noteReading,
      onVerdict: events.onVerdict,
      onAdvance: advance,
    });
    events.onBegin('playing');
  }

  // The scorer expects a drone to begin as it starts to listen.
  function open(sampleRate, output) {
    if (plan.drone) {
      stopDrone = startDrone({
        plan,
        referenceHz: settings.referenceHz,
        onStart: () => begin(sampleRate, output),
        onFailure: () => events.onTrouble('playbackFailed'),
      });
    } else {
      begin(sampleRate, output);
    }
  }

  const closeMicrophone = listen({
    onOpen: open,
    onChunk: push,
    onTrouble: events.onTrouble,
  });

  return {
    close() {
      closeMicrophone();
      stopDrone?.();
      scorer?.finish();
    },
    skip: () => scorer?.skip(),
    /** The tone's end reaches the microphone after the audio delay. */
    setTonePlaying(isPlaying) {
      scorer?.deafen(isPlaying ? Infinity : delayMs);
    },
  };
}
