import fc from 'fast-check';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { playNotes } from '../Pitch/testing/player.js';
import { createScorer } from './createScorer.js';
import { lineOf, namesOf, scoreTake, SETTINGS } from './testing/takes.js';

const SCALE = lineOf([60, 62, 64, 65, 67, 69, 71, 72]);

function delayed(note, ms) {
  const durationMs = note.durationMs - ms;
  return { ...note, onsetMs: note.onsetMs + ms, durationMs };
}

describe('a scale with faults', () => {
  const samples = playNotes([
    SCALE[0],
    { ...SCALE[1], cents: 25 },
    { ...SCALE[2], cents: -25 },
    { ...delayed(SCALE[4], 220), cents: 30 },
    { ...SCALE[5], midi: 68 },
    { ...SCALE[6], midi: 83, durationMs: 300 },
    delayed(SCALE[7], -200),
  ]);
  const verdicts = scoreTake(samples, SCALE);

  test('gets each verdict, in order', () => {
    expect(verdicts.map(({ index }) => index)).toEqual([...SCALE.keys()]);
    expect(namesOf(verdicts).join(' ')).toBe(
      'inTune sharp flat missed late flat inTune inTune',
    );
  });

  test('keeps the pitch of a late, a wrong and a wrong-octave note', () => {
    expect(verdicts[4].centsOffset).toBeCloseTo(30, 0);
    expect(verdicts[5].centsOffset).toBeCloseTo(-100, 0);
    expect(verdicts[6].detectedHz).toBeCloseTo(987.8, 0);
  });

  test('has no numbers for a missed note', () => {
    expect(verdicts[3]).toMatchObject({
      detectedHz: null,
      centsOffset: null,
      onsetErrorMs: null,
    });
  });

  test('measures late and early onsets', () => {
    expect(Math.abs(verdicts[4].onsetErrorMs - 220)).toBeLessThan(20);
    expect(Math.abs(verdicts[7].onsetErrorMs + 200)).toBeLessThan(20);
  });

  test('is final within 300 ms of each end, a chunk of 46 ms included', () => {
    verdicts.forEach(({ atMs }, i) => {
      expect(atMs + 46 - SCALE[i].onsetMs - 500).toBeLessThan(300);
    });
  });

  test.each([1, 127, 441, 4096, 1e6])('is alike in chunks of %i', (size) => {
    expect(scoreTake(samples, SCALE, { chunkSize: size })).toEqual(verdicts);
  });
});

test('446 Hz against A4 is sharp by 23 cents at a tolerance of 5', () => {
  const notes = lineOf([69]);
  const samples = playNotes([{ ...notes[0], hz: 446 }]);
  const [verdict] = scoreTake(samples, notes, { toleranceCents: 5 });
  expect(verdict.verdict).toBe('sharp');
  expect(verdict.centsOffset).toBeCloseTo(23.4, 0);
});

test('scores a first note that starts with the stream', () => {
  const notes = lineOf([69, 71], 500, 0);
  const verdicts = scoreTake(playNotes(notes), notes);
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
  expect(Math.abs(verdicts[0].onsetErrorMs)).toBeLessThan(20);
});

test('takes a first note held from the count-in as early, not missed', () => {
  const notes = lineOf([69, 71], 500, 3000);
  const samples = playNotes([delayed(notes[0], -2500), notes[1]]);
  expect(namesOf(scoreTake(samples, notes))).toEqual(['inTune', 'inTune']);
});

test.each([125, 167, 250, 500])(
  'follows a player who is 200 ms behind on notes of %i ms',
  (durationMs) => {
    const notes = lineOf([60, 62, 64, 65, 67, 69, 71, 72], durationMs);
    const verdicts = scoreTake(playNotes(notes, { startMs: 200 }), notes);
    for (const { verdict, centsOffset, onsetErrorMs } of verdicts) {
      expect(verdict).toBe('late');
      expect(Math.abs(centsOffset)).toBeLessThan(2);
      expect(Math.abs(onsetErrorMs - 200)).toBeLessThan(25);
    }
  },
);

test('gives unscored notes no verdict, and their sound to no other', () => {
  const line = lineOf([60, 62, 64, 65, 67], 250);
  const notes = [line[0], line[2], line[4]];
  const samples = playNotes([line[0], line[1], line[3], line[4]]);
  const verdicts = scoreTake(samples, notes, { unscored: [line[1], line[3]] });
  expect(namesOf(verdicts)).toEqual(['inTune', 'missed', 'inTune']);
});

test('ignores what is played in a rest', () => {
  const line = lineOf([60, 67, 64, 62]);
  const verdicts = scoreTake(playNotes(line.slice(0, 3)), [line[0], line[3]]);
  expect(namesOf(verdicts)).toEqual(['inTune', 'missed']);
});

test.each([
  [50, 'missed'],
  [110, 'inTune'],
])('a sound of %i ms is %s', (durationMs, verdict) => {
  const notes = lineOf([69]);
  const samples = playNotes([{ ...notes[0], durationMs, releaseMs: 5 }]);
  expect(namesOf(scoreTake(samples, notes))).toEqual([verdict]);
});

test('scores a note that is longer than its memory', () => {
  const notes = lineOf([69], 50000);
  const samples = playNotes(notes, { sampleRate: 16000 });
  const [verdict] = scoreTake(samples, notes, { sampleRate: 16000 });
  expect(verdict.verdict).toBe('inTune');
  expect(Math.abs(verdict.onsetErrorMs)).toBeLessThan(20);
});

test('does not hear what isOwnSound claims', () => {
  const notes = lineOf([60, 72]);
  const isOwnSound = ({ hz }) => hz < 400;
  const verdicts = scoreTake(playNotes(notes), notes, { isOwnSound });
  expect(namesOf(verdicts)).toEqual(['missed', 'inTune']);
});

describe('origin and finish', () => {
  const notes = lineOf([60, 62, 64], 500, 0).map((note, i) => ({
    ...note,
    index: 10 + i,
  }));
  const samples = playNotes(notes, { startMs: 1000 });
  const upTo = (ms) => 44.1 * ms;

  function start() {
    const verdicts = [];
    const onVerdict = (verdict) => verdicts.push(verdict);
    return [createScorer({ ...SETTINGS, notes, onVerdict }), verdicts];
  }

  test('judges nothing until it has an origin, which may come late', () => {
    const [scorer, verdicts] = start();
    scorer.setOrigin(Infinity);
    scorer.push(samples.subarray(0, upTo(1800)));
    expect(verdicts).toEqual([]);
    scorer.setOrigin(1000);
    scorer.push(samples.subarray(upTo(1800)));
    expect(verdicts.map(({ index }) => index)).toEqual([10, 11, 12]);
    expect(namesOf(verdicts)).toEqual(['inTune', 'inTune', 'inTune']);
  });

  test.each([
    [1520, 1],
    [1800, 2],
  ])('stopped at %i ms, judges the %i notes heard', (ms, count) => {
    const [scorer, verdicts] = start();
    scorer.setOrigin(1000);
    scorer.push(samples.subarray(0, upTo(ms)));
    scorer.finish();
    scorer.push(samples.subarray(upTo(ms)));
    scorer.finish();
    expect(namesOf(verdicts)).toEqual(Array(count).fill('inTune'));
  });
});

test('any line, played with any offsets and gaps, reads as played', () => {
  const playing = fc.record({
    step: fc.nat(24),
    cents: fc.integer({ min: -40, max: 40 }),
    errorMs: fc.integer({ min: -40, max: 40 }),
    isSkipped: fc.nat(7).map((n) => n === 0),
  });
  const take = fc.record({
    instrument: fc.constantFrom(...Object.keys(INSTRUMENTS)),
    sampleRate: fc.constantFrom(44100, 48000),
    referenceHz: fc.integer({ min: 415, max: 466 }),
    durationMs: fc.integer({ min: 300, max: 600 }),
    line: fc.array(playing, { minLength: 2, maxLength: 6 }),
  });
  fc.assert(
    fc.property(take, ({ line, durationMs, ...options }) => {
      const { low } = INSTRUMENTS[options.instrument];
      const midis = line.map(({ step }) => low + step);
      const notes = lineOf(midis, durationMs, 300);
      const played = line.map(({ cents, errorMs }, i) => ({
        midi: midis[i],
        cents,
        onsetMs: notes[i].onsetMs + errorMs,
        durationMs: durationMs - errorMs + (line[i + 1]?.errorMs ?? 0),
      }));
      const samples = playNotes(
        played.filter((_, i) => !line[i].isSkipped),
        { ...options, lengthMs: 700 + line.length * durationMs },
      );
      const verdicts = scoreTake(samples, notes, options);
      expect(verdicts).toHaveLength(line.length);
      verdicts.forEach(({ verdict, centsOffset, onsetErrorMs }, i) => {
        expect(verdict === 'missed').toBe(line[i].isSkipped);
        if (!line[i].isSkipped) {
          expect(Math.abs(centsOffset - line[i].cents)).toBeLessThan(2);
          expect(Math.abs(onsetErrorMs - line[i].errorMs)).toBeLessThan(40);
        }
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});
