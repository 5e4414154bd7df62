import { playNotes } from '../Pitch/testing/player.js';
import { namesOf } from './testing/takes.js';
import { startWaiting } from './testing/waiting.js';

// The player's notes are at -20 dBFS.

test.each([
  ['a brushed string', { midi: 62, levelDb: -55 }],
  ['a louder one', { midi: 62, levelDb: -36 }],
  ['a brush of the same string', { midi: 69, cents: 40, levelDb: -40 }],
])('%s before a note is no landing', (_, brush) => {
  const { scorer, verdicts } = startWaiting([69]);
  scorer.push(
    playNotes([
      { ...brush, onsetMs: 500, durationMs: 450 },
      { midi: 69, onsetMs: 1100, durationMs: 700 },
    ]),
  );
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('a word before a note is no landing', () => {
  const { play, verdicts } = startWaiting([69]);
  play(55, 300, { levelDb: -30, slideCents: 300, slideMs: 300 });
  play(69, 600);
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('a wrong note that is really played is the landing', () => {
  const { play, verdicts } = startWaiting([69]);
  play(67, 500, { levelDb: -26 });
  play(69, 600);
  expect(verdicts[0].centsOffset).toBeCloseTo(-200, 0);
});

test('a whine on the pitch of the note neither passes nor lands', () => {
  const { scorer, verdicts } = startWaiting([69, 69]);
  const whine = { midi: 69, harmonics: [1, 0.3], levelDb: -60 };
  scorer.push(
    playNotes([{ ...whine, onsetMs: 1000, durationMs: 4000 }], {
      noiseDb: -80,
      lengthMs: 4000,
    }),
  );
  expect(verdicts).toEqual([]);
  scorer.skip();
  expect(namesOf(verdicts)).toEqual(['missed']);
});

test('a note that rings on with the fifth below is not a wrong next note', () => {
  const { scorer, verdicts } = startWaiting([57, 59], { instrument: 'cello' });
  scorer.push(
    playNotes([
      { midi: 57, onsetMs: 500, durationMs: 1600 },
      { midi: 50, onsetMs: 1000, durationMs: 1100, levelDb: -26 },
      { midi: 59, onsetMs: 2400, durationMs: 700 },
    ]),
  );
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
});

test('a player who already sounds as the microphone opens is heard', () => {
  const { play, advances } = startWaiting([69]);
  play(69, 700, { onsetMs: 0 });
  expect(advances).toEqual([1]);
});

test('a brushed string on the pitch of the note does not pass it', () => {
  const { play, advances } = startWaiting([66, 69]);
  play(66, 600);
  play(69, 450, { levelDb: -42 });
  expect(advances).toEqual([1]);
});

test('a player who drops to a whisper is still heard', () => {
  const { play, verdicts } = startWaiting([66, 69]);
  play(66, 600);
  play(69, 1000, { levelDb: -42, vibratoCents: 10 });
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
});

test.each([
  ['a bow stop', []],
  ['a touched string', [{ midi: 62, onsetMs: 350, durationMs: 150 }]],
])('%s does not break the hold', (_, between) => {
  const { scorer, verdicts } = startWaiting([69]);
  scorer.push(
    playNotes([
      { midi: 69, onsetMs: 100, durationMs: 250 },
      ...between,
      { midi: 69, onsetMs: 500, durationMs: 250 },
    ]),
  );
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('the next string, sounding along under a note, neither passes nor lands', () => {
  const { scorer, play, verdicts } = startWaiting([55, 62], {
    instrument: 'viola',
  });
  scorer.push(
    playNotes([
      { midi: 55, onsetMs: 500, durationMs: 710 },
      { midi: 62, onsetMs: 1190, durationMs: 160, levelDb: -23 },
      { midi: 62, onsetMs: 1335, durationMs: 1200, levelDb: -28 },
      { midi: 55, onsetMs: 1340, durationMs: 1200, attackMs: 60 },
    ]),
  );
  play(62, 600, { cents: 30 });
  play(62, 600);
  expect(namesOf(verdicts)).toEqual(['inTune', 'sharp']);
});
