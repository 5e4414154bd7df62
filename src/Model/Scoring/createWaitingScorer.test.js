import { INSTRUMENTS } from '../Instruments/instruments.js';
import { chunksOf, playNotes, toPcm } from '../Pitch/testing/player.js';
import { reverberate } from '../Timing/testing/room.js';
import { lineOf, namesOf, SETTINGS } from './testing/takes.js';
import { startWaiting as start } from './testing/waiting.js';

test('waits for each note, however long that takes', () => {
  const { scorer, play, verdicts, advances } = start([60, 62]);
  scorer.push(playNotes([], { lengthMs: 5000 }));
  expect(advances).toEqual([]);
  play(60, 600);
  play(62, 600);
  play(64, 600);
  expect(advances).toEqual([1, 2]);
  expect(verdicts).toMatchObject([
    { index: 0, verdict: 'inTune', onsetErrorMs: null },
    { index: 1, verdict: 'inTune', onsetErrorMs: null },
  ]);
});

test.each([
  [60, -30, 'flat'],
  [61, 0, 'sharp'],
])('stays on %i %i cents, which remains the verdict', (midi, cents, name) => {
  const { play, verdicts } = start([60]);
  play(midi, 1500, { cents });
  expect(verdicts).toEqual([]);
  play(60, 600);
  expect(namesOf(verdicts)).toEqual([name]);
  expect(verdicts[0].centsOffset).toBeCloseTo(100 * (midi - 60) + cents, 0);
});

test.each([-40, -150])('a note slid up from %i cents stays flat', (cents) => {
  const { play, verdicts } = start([60]);
  play(60, 2500, { slideCents: cents, slideMs: 1500 });
  expect(namesOf(verdicts)).toEqual(['flat']);
});

test('a touch of the note neither lands nor moves on', () => {
  const { play, verdicts } = start([60]);
  play(60, 150);
  play(59, 120);
  expect(verdicts).toEqual([]);
  play(60, 600);
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('a repeated note needs a new stroke', () => {
  const { scorer, play, advances } = start([60, 60, 60]);
  play(60, 3000, { vibratoCents: 25 });
  expect(advances).toEqual([1]);
  scorer.push(playNotes(lineOf([60, 60], 700)));
  expect(advances).toEqual([1, 2, 3]);
});

test('a repeated note that lands far off passes once it is corrected', () => {
  const { play, verdicts } = start([60, 60]);
  play(60, 600, { cents: -8 });
  play(60, 4000, { slideCents: 60, slideMs: 3000 });
  expect(namesOf(verdicts)).toEqual(['inTune', 'sharp']);
});

test('bowing the last note again is not a try at the next', () => {
  const { scorer, verdicts } = start([60, 62]);
  scorer.push(playNotes(lineOf([60, 60, 62], 700)));
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
});

test.each(Object.values(INSTRUMENTS))(
  'follows a $kind scale with vibrato in a room',
  ({ kind, low }) => {
    const midis = [0, 2, 4, 5, 7, 9, 11, 12].map((step) => low + 5 + step);
    const { scorer, verdicts } = start(midis, { instrument: kind });
    const line = lineOf(midis, 700).map((n) => ({ ...n, vibratoCents: 30 }));
    scorer.push(toPcm(reverberate(playNotes(line), { rt60Ms: 500 })));
    expect(namesOf(verdicts)).toEqual(midis.map(() => 'inTune'));
  },
);

test('Skip keeps the first landing, and only an untried note is missed', () => {
  const { scorer, play, verdicts, advances } = start([60, 62]);
  play(60, 600, { cents: -30 });
  [1, 2, 3].forEach(scorer.skip);
  expect(namesOf(verdicts)).toEqual(['flat', 'missed']);
  expect(verdicts[0].centsOffset).toBeCloseTo(-30, 0);
  expect(advances).toEqual([1, 2]);
});

test.each([60, 80, 140])(
  'a flat note does not pass as it glides to the next in %i ms',
  (slideMs) => {
    const { scorer, advances } = start([60]);
    const flat = { midi: 60, cents: -18, onsetMs: 100, durationMs: 800 };
    const next = { midi: 62, onsetMs: 890, durationMs: 600, attackMs: 1 };
    scorer.push(playNotes([flat, { ...next, slideCents: -218, slideMs }]));
    expect(advances).toEqual([]);
  },
);

describe('a semitone that is taken less than half way', () => {
  test.each([
    ['with a new bow', 300],
    ['in the same bow', -15],
  ])('%s reads and scores flat', (_, gapMs) => {
    const { scorer, play, verdicts, readings } = start([64, 65]);
    const onsetMs = 900 + gapMs;
    scorer.push(
      playNotes([
        { midi: 64, onsetMs: 100, durationMs: 800 },
        { midi: 65, cents: -60, onsetMs, durationMs: 800 },
      ]),
    );
    const late = readings.filter(({ atMs }) => atMs > onsetMs + 250);
    expect(new Set(late.map(({ isPrevious }) => isPrevious))).toEqual(
      new Set([false]),
    );
    play(65, 600);
    expect(namesOf(verdicts)).toEqual(['inTune', 'flat']);
    expect(verdicts[1].centsOffset).toBeCloseTo(-60, -1);
  });

  test('lands after a note that was flat itself', () => {
    const { scorer, verdicts } = start([59, 60]);
    const slide = { slideCents: -64, slideMs: 150 };
    const line = playNotes([
      { midi: 59, cents: -40, onsetMs: 100, durationMs: 700 },
      { midi: 60, cents: -76, onsetMs: 800, durationMs: 640, ...slide },
    ]);
    const change = 0.8 * SETTINGS.sampleRate;
    scorer.push(line.subarray(0, change));
    scorer.skip();
    scorer.push(line.subarray(change));
    scorer.skip();
    expect(namesOf(verdicts)).toEqual(['flat', 'flat']);
  });

  test('is not found in the vibrato of the note before', () => {
    const { play, verdicts } = start([64, 65]);
    play(64, 2000, { vibratoCents: 35 });
    play(65, 600);
    expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
  });
});

describe('one more bow on the note before is not charged to the next', () => {
  test('after Skip', () => {
    const { scorer, play, verdicts } = start([60, 62]);
    play(60, 600, { cents: -35 });
    scorer.skip();
    play(60, 600, { cents: -35 });
    play(62, 600);
    expect(namesOf(verdicts)).toEqual(['flat', 'inTune']);
  });

  test('after Resume', () => {
    const previousNote = { targetCents: 6000 };
    const { play, verdicts } = start([62], { previousNote });
    play(60, 600, { cents: -35 });
    play(62, 600);
    expect(namesOf(verdicts)).toEqual(['inTune']);
  });
});

test("does not listen to the app's own tone", () => {
  const { scorer, play, verdicts } = start([60]);
  scorer.deafen(1600);
  play(60, 1500);
  expect(verdicts).toEqual([]);
  play(60, 600);
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('finishing judges a note that was tried, and no other', () => {
  const { scorer, play, verdicts } = start([60, 62]);
  play(60, 600, { cents: 30 });
  scorer.finish();
  scorer.finish();
  scorer.skip();
  expect(namesOf(verdicts)).toEqual(['sharp']);
});

test.each([44100, 48000])('is alike in any chunks at %i Hz', (sampleRate) => {
  // The cover hides the pluck from the detector, so its partials are measured.
  const samples = playNotes(
    [
      { midi: 57, onsetMs: 500, durationMs: 1500, decayMs: 600, cents: -30 },
      { midi: 60, onsetMs: 640, durationMs: 1200, levelDb: -22 },
    ],
    { sampleRate },
  );
  const [whole, ...others] = [1e6, 1, 127, 441].map((size) => {
    const options = { sampleRate, instrument: 'guitar' };
    const { scorer, verdicts } = start([57], options);
    chunksOf(samples, size).forEach(scorer.push);
    scorer.skip();
    return verdicts;
  });
  expect(namesOf(whole)).toEqual(['flat']);
  others.forEach((verdicts) => expect(verdicts).toEqual(whole));
});
