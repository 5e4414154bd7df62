import { playNotes } from '../Pitch/testing/player.js';
import { lineOf, namesOf, scoreTake } from './testing/takes.js';

function score(played, line) {
  return namesOf(scoreTake(playNotes(played), line, { instrument: 'guitar' }));
}

test('a note is read under a string that rings as loudly a fourth higher', () => {
  const line = lineOf([64, 59], 700);
  const pluck = { attackMs: 2, decayMs: 3000, harmonics: [1, 0.6, 0.4] };
  const played = [
    { ...line[0], ...pluck, durationMs: 1400 },
    { ...line[1], ...pluck },
  ];
  expect(score(played, line)).toEqual(['inTune', 'inTune']);
});

test('a brief note counts though its end reads an octave lower', () => {
  const line = lineOf([57, 56, 54], 125);
  const { onsetMs } = line[1];
  const edges = { attackMs: 2, releaseMs: 2 };
  const played = [
    line[0],
    { ...line[1], ...edges, durationMs: 105 },
    {
      ...edges,
      midi: 44,
      onsetMs: onsetMs + 55,
      durationMs: 50,
      harmonics: [1],
    },
    line[2],
  ];
  expect(score(played, line)).toEqual(['inTune', 'inTune', 'inTune']);
});
