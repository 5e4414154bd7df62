import fc from 'fast-check';

import { layoutScore } from './layoutScore.js';
import { barsInView, scrollTrack } from './scrollTrack.js';
import { randomScores } from './testing/randomScores.js';
import { scoreOf } from './testing/scores.js';

function trackOf(score) {
  return scrollTrack(layoutScore(score), score.tempos);
}

test('times follow the tempo changes, and skip grace notes', () => {
  const score = scoreOf(['C5:2 E5:0 D5:2~', 'D5:2 r:2']);
  score.tempos.push({ at: 4, bpm: 120 });
  const { times, xs, noteXs } = trackOf(score);
  expect(times).toEqual([0, 2000, 4000, 5000, 6000]);
  expect(noteXs).toEqual(xs.slice(0, 2));
});

test('the music never moves backwards', () => {
  const rises = (list) =>
    list.every((each, i) => i === 0 || each > list[i - 1]);
  fc.assert(
    fc.property(randomScores, (score) => {
      const { times, xs, cues } = trackOf(score);
      return [times, xs, cues.map(({ x }) => x)].every(rises);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('there is a cue at each bar and each change of clef', () => {
  const lines = ['C4:1 D4:1 F5:1 G5:1', 'k1 A5:2 B5:2'];
  expect(trackOf(scoreOf(lines, { instrument: 'viola' })).cues).toMatchObject([
    { barIndex: 0, clef: 'alto', fifths: 0 },
    { barIndex: 0, clef: 'treble', fifths: 0 },
    { barIndex: 1, clef: 'treble', fifths: 1 },
  ]);
});

describe('the bars in view', () => {
  const score = scoreOf(Array(200).fill('C5:1 D5:1 E5:1 F5:1'));
  const inView = (cue, view) =>
    barsInView(layoutScore(score), trackOf(score), cue, view);

  test('are the few around the play line', () => {
    const view = { behind: 100, ahead: 100 };
    expect(inView(0, view)).toEqual([0, 1]);
    expect(inView(100, view)).toEqual([99, 100, 101]);
    expect(inView(199, view)).toEqual([198, 199]);
  });

  test('end at the sight limit on a wide screen', () => {
    expect(inView(5, { behind: 0, ahead: 2000, sightBars: 2 })).toEqual([
      5, 6, 7,
    ]);
  });
});
