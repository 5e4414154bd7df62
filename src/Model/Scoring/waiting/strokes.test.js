import { syllable } from '../../Pitch/testing/home.js';
import { playNotes, toPcm } from '../../Pitch/testing/player.js';
import { reverberate } from '../../Timing/testing/room.js';
import { startWaiting } from '../testing/waiting.js';

/** How many of four equal notes these sounds pass, in a room. */
function passedBy(sounds, options) {
  const { scorer, advances } = startWaiting([64, 64, 64, 64]);
  scorer.push(toPcm(reverberate(playNotes(sounds, options), { rt60Ms: 500 })));
  return advances.length;
}

function threeStrokes(gapMs, more) {
  return [0, 1, 2].map((i) => ({
    midi: 64,
    onsetMs: 1000 + 900 * i,
    durationMs: 900 - gapMs,
    ...more,
  }));
}

test.each([
  ['bow changes', 20, {}],
  ['slow attacks', 20, { attackMs: 200 }],
  ['vibrato', 80, { vibratoCents: 25 }],
])('each stroke passes a note, with %s', (_, gapMs, more) => {
  expect(passedBy(threeStrokes(gapMs, more))).toBe(3);
});

test('so does each of a muted player, little above the noise', () => {
  const muted = { harmonics: [1, 0.4, 0.1], levelDb: -40, swellDb: 2 };
  expect(passedBy(threeStrokes(200, muted), { noiseDb: -55 })).toBe(3);
});

const held = { midi: 64, onsetMs: 1000, durationMs: 2600 };

test.each([
  ['a word', syllable(55, 2300, -22)],
  ['a higher word', syllable(59, 2300, -26)],
  ['a touched string', { midi: 69, onsetMs: 2300, durationMs: 150 }],
  ['a lower one', { midi: 55, onsetMs: 2300, durationMs: 150, levelDb: -23 }],
])('%s during a held note is no new stroke', (_, sound) => {
  expect(passedBy([held, sound])).toBe(1);
});

test('a bow that stops early in a note and goes on is one stroke', () => {
  expect(
    passedBy([
      { ...held, durationMs: 220 },
      { ...held, onsetMs: 1330 },
    ]),
  ).toBe(1);
});
