import { defaultExercise } from '../../Exercises/defaultExercise.js';
import { planExercise } from '../../Exercises/planExercise.js';
import { createWaitingScorer } from '../../Scoring/createWaitingScorer.js';
import { firstSettings } from '../../Settings/settings.js';
import { droneWav } from '../../Sound/drone.js';
import { withoutDrone } from '../withoutDrone.js';
import { pupilsTry, simulateOrchestra } from './orchestra.js';

// Slow enough to land on a note, and then to hold it in tune.
const WAITING_BPM = 36;

/** A major scale against a drone, with any other choices of Scale setup. */
export function droneScale(instrument, choices) {
  const settings = { ...firstSettings('en', instrument), level: 'advanced' };
  const bpm = choices.pacing === 'waiting' ? WAITING_BPM : 90;
  return planExercise(
    defaultExercise('scale', settings, {
      mode: 'major',
      octaves: 1,
      pacing: 'timed',
      drone: true,
      bpm,
      ...choices,
    }),
  );
}

/** `pupilsTry`; if the plan waits, each note is put right halfway through. */
export function tryWithDrone(plan, seed) {
  const { played, expected } = pupilsTry(plan, seed, plan.pacing === 'timed');
  if (plan.pacing === 'timed') {
    return { played, expected };
  }
  const halves = played.flatMap((note, i) => {
    const durationMs = note.durationMs / 2;
    const cents = plan.notes[i].targetCents - 100 * note.midi;
    const onsetMs = note.onsetMs + durationMs;
    return [
      { ...note, durationMs },
      { ...note, durationMs, onsetMs, cents },
    ];
  });
  return { played: halves, expected };
}

function createWaitingRun({ plan, ...options }) {
  const scorer = withoutDrone(createWaitingScorer, {
    ...options,
    drone: plan.drone,
    instrument: plan.exercise.instrument,
    notes: plan.notes,
  });
  return { ...scorer, reportPosition() {}, nowMs() {} };
}

/**
 * `simulateOrchestra`, for a plan with a drone, timed or waiting.
 * @param {number} [options.aloneMs] How long a waiting drone precedes the player.
 */
export function simulateDrone(plan, { aloneMs = 1000, ...options }) {
  const loopMs = plan.durationMs + 2000;
  const waiting = plan.pacing === 'waiting' && {
    createRun: createWaitingRun,
    backing: {
      wav: droneWav(plan.drone, 440, loopMs),
      startMs: -aloneMs,
      fromMs: 0,
    },
  };
  return simulateOrchestra(plan, { ...options, ...waiting });
}
