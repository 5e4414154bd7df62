import { INSTRUMENTS } from '../Instruments/instruments.js';
import { LIMITS } from '../Settings/limits.js';
import { meanBy } from '../numbers.js';
import { createTimedRun } from './createTimedRun.js';
import { storableDelay } from './outputDelays.js';

const BEAT_MS = 1000;
const BEATS_IN_BAR = 4;
const NOTES = 8;

// Listening is centred here, so that no delay is far from a note's window.
const ASSUMED_DELAY_MS = 250;

// The delay is the middle onset. Enough of the others must lie near it.
const FEWEST_AGREEING = 5;
const AGREEING_MS = 60;

const OUT_OF_RANGE = { delayMs: null, problem: 'outOfRange' };

/** One note on each of eight slow clicks, on the second-highest open string. */
export function playAlongPlan(instrument) {
  const { strings } = INSTRUMENTS[instrument];
  const beats = Array.from({ length: NOTES }, (_, i) => ({
    ms: i * BEAT_MS,
    beat: i % BEATS_IN_BAR,
    beatsInBar: BEATS_IN_BAR,
    durationMs: BEAT_MS,
  }));
  return {
    exercise: { type: 'playAlong', instrument },
    pacing: 'timed',
    metronome: true,
    countInBars: 1,
    durationMs: NOTES * BEAT_MS,
    beats,
    notes: beats.map(({ ms }, index) => ({
      index,
      midi: strings[strings.length - 2],
      onsetMs: ms,
      durationMs: BEAT_MS,
    })),
    unscored: [],
    accompaniment: [],
  };
}

function answerWith(ms, source) {
  const delayMs = storableDelay(ms);
  return delayMs === null ? OUT_OF_RANGE : { delayMs, source };
}

function delayOfPlayer(verdicts) {
  const onsetErrorsMs = verdicts
    .map(({ onsetErrorMs }) => onsetErrorMs)
    .filter((ms) => ms !== null);
  if (onsetErrorsMs.length < FEWEST_AGREEING) {
    return { delayMs: null, problem: 'notHeard' };
  }
  const sorted = [...onsetErrorsMs].sort((a, b) => a - b);
  const middle = sorted[Math.floor(sorted.length / 2)];
  const agreeing = sorted.filter((ms) => Math.abs(ms - middle) <= AGREEING_MS);
  if (agreeing.length < FEWEST_AGREEING) {
    return { delayMs: null, problem: 'uneven' };
  }
  // All the notes are alike, so a delay of a beat more shows only in the first.
  if (verdicts[0].onsetErrorMs === null) {
    return OUT_OF_RANGE;
  }
  return answerWith(ASSUMED_DELAY_MS + meanBy(agreeing), 'player');
}

/**
 * Measures the audio delay while the player plays along with the click. It is
 * driven like a timed run. If the microphone hears the click itself, that
 * decides; with headphones, the player's onsets do.
 *
 * `finish()` returns `{delayMs, source: 'click' | 'player'}`, or
 * `{delayMs: null, problem: 'notHeard' | 'uneven' | 'outOfRange'}`.
 */
export function createPlayAlong(options) {
  const verdicts = [];
  let measuredMs = null;
  const run = createTimedRun({
    ...options,
    toleranceCents: LIMITS.toleranceCents.max,
    storedDelayMs: ASSUMED_DELAY_MS,
    onDelayMeasured: (ms) => (measuredMs = ms),
    onVerdict: (verdict) => verdicts.push(verdict),
  });

  function finish() {
    run.finish();
    return measuredMs === null
      ? delayOfPlayer(verdicts)
      : answerWith(measuredMs, 'click');
  }

  return { ...run, finish };
}
