import { syllable } from '../Pitch/testing/home.js';
import { playNotes } from '../Pitch/testing/player.js';
import { lineOf, namesOf, scoreTake } from './testing/takes.js';

test('a brief dip repeats an even note, wherever it falls between two readings', () => {
  const line = lineOf(Array(21).fill(66), 301);
  const harmonics = Array.from({ length: 20 }, (_, i) => 1 / (i + 1));
  const stroke = { harmonics, attackMs: 8, releaseMs: 8, durationMs: 294 };
  const samples = playNotes(line.map((note) => ({ ...note, ...stroke })));
  expect(namesOf(scoreTake(samples, line))).toEqual(line.map(() => 'inTune'));
});

test('a soft word does not pluck a ringing string again', () => {
  const line = lineOf([58, 58], 600);
  const pluck = { ...line[0], durationMs: 1200, attackMs: 2, decayMs: 700 };
  const samples = playNotes([pluck, syllable(60, line[1].onsetMs - 60, -36)]);
  expect(namesOf(scoreTake(samples, line, { instrument: 'guitar' }))).toEqual([
    'inTune',
    'missed',
  ]);
});
