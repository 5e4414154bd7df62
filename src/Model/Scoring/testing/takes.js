import { amplitudeOf, chunksOf } from '../../Pitch/testing/player.js';
import { renderClick, sessionClick } from '../../Sound/click.js';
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

/** The session's click at these times, at 44.1 kHz. */
export function appClicks(clicksMs, peakDb) {
  const click = renderClick(sessionClick(0, true), 44100);
  const track = new Float32Array(44.1 * (clicksMs.at(-1) + 1000));
  const scaled = click.map((value) => value * amplitudeOf(peakDb));
  clicksMs.forEach((ms) => track.set(scaled, Math.round(44.1 * ms)));
  return track;
}

/** The final verdicts on a recording, each with the `atMs` at which it came. */
export function scoreTake(samples, notes, { chunkSize, ...options } = {}) {
  const verdicts = new Map();
  let atMs = 0;
  const scorer = createScorer({
    ...SETTINGS,
    notes,
    onReading: (reading) => (atMs = reading.atMs),
    onVerdict: (verdict) => verdicts.set(verdict.index, { ...verdict, atMs }),
    ...options,
  });
  chunksOf(samples, chunkSize).forEach(scorer.push);
  scorer.finish();
  return [...verdicts.values()];
}

export function namesOf(verdicts) {
  return verdicts.map(({ verdict }) => verdict);
}
