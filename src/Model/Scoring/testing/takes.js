import { chunksOf } from '../../Pitch/testing/player.js';
import { createScorer } from '../createScorer.js';

export const SETTINGS = {
  sampleRate: 44100,
  instrument: 'violin',
  referenceHz: 440,
  toleranceCents: 10,
};

/** Equal notes, one after the other. */
export function lineOf(midis, durationMs = 500, startMs = 1000) {
  return midis.map((midi, i) => ({
    midi,
    onsetMs: startMs + i * durationMs,
    durationMs,
  }));
}

/** The verdicts on a recording, each with the `atMs` at which it came. */
export function scoreTake(samples, notes, { chunkSize, ...options } = {}) {
  const verdicts = [];
  let atMs = 0;
  const scorer = createScorer({
    ...SETTINGS,
    notes,
    onReading: (reading) => (atMs = reading.atMs),
    onVerdict: (verdict) => verdicts.push({ ...verdict, atMs }),
    ...options,
  });
  chunksOf(samples, chunkSize).forEach(scorer.push);
  scorer.finish();
  return verdicts;
}

export function namesOf(verdicts) {
  return verdicts.map(({ verdict }) => verdict);
}
