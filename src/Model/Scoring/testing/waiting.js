import { playNotes } from '../../Pitch/testing/player.js';
import { createWaitingScorer } from '../createWaitingScorer.js';
import { lineOf, SETTINGS } from './takes.js';

/** A waiting scorer, all that it reports, and a way to play it one note. */
export function startWaiting(midis, options) {
  const verdicts = [];
  const advances = [];
  const readings = [];
  const scorer = createWaitingScorer({
    ...SETTINGS,
    notes: lineOf(midis),
    onReading: (reading) => reading.hz && readings.push({ ...reading }),
    onVerdict: (verdict) => verdicts.push(verdict),
    onAdvance: (index) => advances.push(index),
    ...options,
  });
  function play(midi, durationMs, more) {
    scorer.push(playNotes([{ midi, onsetMs: 100, durationMs, ...more }]));
  }
  return { scorer, play, verdicts, advances, readings };
}
