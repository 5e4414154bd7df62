import { playNotes } from '../../Pitch/testing/player.js';
import { namesOf, SETTINGS } from '../testing/takes.js';
import { startWaiting } from '../testing/waiting.js';

test('a guitar note passes before it has faded', () => {
  const { play, verdicts } = startWaiting([52], { instrument: 'guitar' });
  play(52, 280, { decayMs: 300 });
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test("a flat guitar note does not pass by the app's own tone", () => {
  const { scorer, verdicts } = startWaiting([57], { instrument: 'guitar' });
  const pcm = playNotes([
    { midi: 57, cents: -30, onsetMs: 500, durationMs: 2000, decayMs: 500 },
    { midi: 57, onsetMs: 1300, durationMs: 1500, levelDb: -26 },
  ]);
  const tapped = 1.25 * SETTINGS.sampleRate;
  scorer.push(pcm.subarray(0, tapped));
  scorer.deafen(1550);
  scorer.push(pcm.subarray(tapped));
  expect(verdicts).toEqual([]);
});

describe('a guitar note that rings on under another sound', () => {
  const pluck = { midi: 57, onsetMs: 500, durationMs: 1500, decayMs: 600 };
  const coverAt = (onsetMs) => ({
    midi: 60,
    onsetMs,
    durationMs: 1200,
    levelDb: -22,
  });

  function verdictsOn(sounds) {
    const { scorer, verdicts } = startWaiting([57], { instrument: 'guitar' });
    scorer.push(playNotes(sounds));
    return namesOf(verdicts);
  }

  test('passes if it is in tune', () => {
    expect(verdictsOn([pluck, coverAt(640)])).toEqual(['inTune']);
  });

  test('passes once it is corrected, and keeps its landing', () => {
    expect(
      verdictsOn([
        { ...pluck, cents: -40, durationMs: 600 },
        { ...pluck, onsetMs: 1100, durationMs: 600, levelDb: -29 },
        coverAt(950),
      ]),
    ).toEqual(['flat']);
  });

  test('waits if it is out of tune', () => {
    expect(verdictsOn([{ ...pluck, cents: -30 }, coverAt(640)])).toEqual([]);
  });

  test('waits if it is damped instead', () => {
    expect(verdictsOn([{ ...pluck, durationMs: 170 }, coverAt(640)])).toEqual(
      [],
    );
  });

  test('waits if the other sound is the fifth above, and the string is damped', () => {
    const fifth = { ...pluck, midi: 64, onsetMs: 1100 };
    expect(
      verdictsOn([{ ...pluck, cents: -30, durationMs: 600 }, fifth]),
    ).toEqual([]);
  });

  test('is a string, though words cut it into brief pieces', () => {
    const words = [0, 1, 2, 3, 4].map((i) => ({
      midi: 61,
      onsetMs: 590 + 250 * i,
      durationMs: 160,
      levelDb: -20 - 3 * i,
      slideCents: 200,
      slideMs: 160,
    }));
    expect(verdictsOn([pluck, ...words])).toEqual(['inTune']);
  });
});
