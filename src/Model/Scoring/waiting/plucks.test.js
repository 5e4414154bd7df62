import { syllable } from '../../Pitch/testing/home.js';
import { playNotes } from '../../Pitch/testing/player.js';
import { namesOf, SETTINGS } from '../testing/takes.js';
import { startWaiting } from '../testing/waiting.js';

function verdictsOn(sounds) {
  const { scorer, verdicts } = startWaiting([57], { instrument: 'guitar' });
  scorer.push(playNotes(sounds));
  return namesOf(verdicts);
}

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

  test('passes once it is corrected, though a word lay a fourth above it', () => {
    const flat = { ...pluck, cents: -40, durationMs: 800 };
    const corrected = { ...pluck, onsetMs: 1300, levelDb: -31 };
    const word = syllable(61, 1000, -20);
    expect(verdictsOn([flat, word, corrected, coverAt(1240)])).toEqual([
      'flat',
    ]);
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

describe('a brief guitar note, followed by another sound', () => {
  const pluck = { midi: 57, onsetMs: 500, decayMs: 400 };
  const coverAt = (onsetMs) => ({
    midi: 63,
    onsetMs,
    durationMs: 250,
    levelDb: -24,
  });
  const words = [0, 1, 2, 3, 4].map((i) => ({
    midi: 61,
    onsetMs: 590 + 250 * i,
    durationMs: 160,
    levelDb: -22 - 3 * i,
    slideCents: 200,
    slideMs: 160,
  }));
  const corrected = (durationMs) => [
    { ...pluck, cents: -40, durationMs: 450 },
    { midi: 57, onsetMs: 950, durationMs, levelDb: -29 },
    coverAt(1080),
  ];

  test('passes if it rings until that ends', () => {
    expect(verdictsOn([{ ...pluck, durationMs: 440 }, coverAt(690)])).toEqual([
      'inTune',
    ]);
    expect(verdictsOn(corrected(380))).toEqual(['flat']);
    expect(
      verdictsOn([{ ...pluck, decayMs: 720, durationMs: 1090 }, ...words]),
    ).toEqual(['inTune']);
  });

  // As in silence, where a note must be held for 240 ms.
  test('waits if it is damped as that begins', () => {
    const pieces = words.map((_, i) => ({
      midi: 57,
      onsetMs: 500 + 250 * i,
      durationMs: 90,
      levelDb: -20 - 3 * i,
    }));
    expect(verdictsOn([{ ...pluck, durationMs: 190 }, coverAt(690)])).toEqual(
      [],
    );
    expect(verdictsOn(corrected(130))).toEqual([]);
    expect(verdictsOn([...pieces, ...words])).toEqual([]);
  });

  test('waits if it was out of tune', () => {
    expect(
      verdictsOn([{ ...pluck, cents: -30, durationMs: 450 }, coverAt(950)]),
    ).toEqual([]);
  });

  test('waits if it is damped and nothing follows', () => {
    expect(verdictsOn([{ ...pluck, durationMs: 170 }])).toEqual([]);
  });
});

test('a sharp guitar note does not pass as it fades into a chord', () => {
  const sounding = { onsetMs: 500, durationMs: 1600 };
  const pluck = { midi: 57, cents: 25, decayMs: 600, harmonics: [1, 0.2] };
  const chord = [69, 76].map((midi) => ({
    ...sounding,
    midi,
    levelDb: -36,
    decayMs: 1200,
  }));
  expect(verdictsOn([{ ...sounding, ...pluck }, ...chord])).toEqual([]);
});
