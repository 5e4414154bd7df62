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

test('a drone passes neither the tonic nor its octave, and the player does', () => {
  const { scorer, verdicts } = startWaiting([62, 66, 74]);
  scorer.push(
    playNotes([
      { midi: 62, onsetMs: 0, durationMs: 8000, levelDb: -36 },
      { midi: 62, onsetMs: 2000, durationMs: 700 },
      { midi: 66, onsetMs: 3500, durationMs: 700 },
      { midi: 74, onsetMs: 6000, durationMs: 700, cents: -35 },
      { midi: 74, onsetMs: 7000, durationMs: 700 },
    ]),
  );
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune', 'flat']);
  expect(verdicts[0].firstPitchAtMs).toBeGreaterThan(2000);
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

test('a guitar note passes before it has faded', () => {
  const { play, verdicts } = startWaiting([52], { instrument: 'guitar' });
  play(52, 280, { decayMs: 300 });
  expect(namesOf(verdicts)).toEqual(['inTune']);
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

describe('a guitar note that fades under another sound', () => {
  const pluck = { midi: 57, onsetMs: 500, decayMs: 400 };
  const coverAt = (onsetMs) => ({
    midi: 63,
    onsetMs,
    durationMs: 250,
    levelDb: -24,
  });

  function verdictsOn(sounds) {
    const { scorer, verdicts } = startWaiting([57], { instrument: 'guitar' });
    scorer.push(playNotes(sounds));
    return namesOf(verdicts);
  }

  test('passes if it was in tune until then', () => {
    expect(verdictsOn([{ ...pluck, durationMs: 190 }, coverAt(690)])).toEqual([
      'inTune',
    ]);
  });

  test('passes if it had just been corrected, and keeps its landing', () => {
    expect(
      verdictsOn([
        { ...pluck, cents: -40, durationMs: 450 },
        { midi: 57, onsetMs: 950, durationMs: 130, levelDb: -29 },
        coverAt(1080),
      ]),
    ).toEqual(['flat']);
  });

  test('waits if it was out of tune', () => {
    expect(
      verdictsOn([{ ...pluck, cents: -30, durationMs: 450 }, coverAt(950)]),
    ).toEqual([]);
  });

  test('waits if it was damped instead', () => {
    expect(verdictsOn([{ ...pluck, durationMs: 170 }])).toEqual([]);
  });

  test('is a string, though words cut it into brief pieces', () => {
    const pieces = [0, 1, 2, 3, 4].flatMap((i) => [
      {
        midi: 57,
        onsetMs: 500 + 250 * i,
        durationMs: 90,
        levelDb: -20 - 3 * i,
      },
      {
        midi: 61,
        onsetMs: 590 + 250 * i,
        durationMs: 160,
        levelDb: -22 - 3 * i,
        slideCents: 200,
        slideMs: 160,
      },
    ]);
    expect(verdictsOn(pieces)).toEqual(['inTune']);
  });
});
