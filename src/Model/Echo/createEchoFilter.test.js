import { quarterNotes } from '../Timing/testing/plans.js';
import { simulateLoop } from '../Timing/testing/simulateLoop.js';
import {
  ensembleParts,
  pupilsTry,
  simulateOrchestra,
} from './testing/orchestra.js';

// A sample of what `npm run bench:sound` sweeps in full.
const SAMPLE = [
  [
    'ensemble-mozart-nachtmusik-allegro P1 violin',
    { speakerDb: -8, clipAt: 0.25, delayMs: 300 },
  ],
  [
    'ensemble-mozart-nachtmusik-minuet P3 viola',
    { speakerDb: -28, delayMs: 0 },
  ],
  [
    'ensemble-ode-to-joy P4 doubleBass',
    { speakerDb: -18, clipAt: 0.5, delayMs: 170 },
  ],
];

const scored = ({ verdicts }) =>
  verdicts.filter(({ verdict }) => verdict !== 'missed');

let planOf;
beforeAll(() => {
  const parts = ensembleParts({ barTo: 4 });
  planOf = (name) => parts.find((part) => part.name === name).plan;
});

test.each(SAMPLE)(
  'a silent player misses every note of %s',
  (name, speaker) => {
    const run = simulateOrchestra(planOf(name), speaker);
    expect(run.verdicts).toHaveLength(planOf(name).notes.length);
    expect(scored(run)).toEqual([]);
  },
);

test('a player 10 dB above the loudspeaker gets at most 5 % wrong verdicts', () => {
  const isRight = SAMPLE.flatMap(([name, speaker], seed) => {
    const { played, expected } = pupilsTry(planOf(name), seed);
    const { verdicts } = simulateOrchestra(planOf(name), {
      ...speaker,
      played,
      playerAboveDb: 10,
    });
    return expected.map((verdict, i) => verdicts[i].verdict === verdict);
  });
  expect(
    isRight.filter(Boolean).length / isRight.length,
  ).toBeGreaterThanOrEqual(0.95);
});

test.each(['speaker', 'other'])(
  'on the output %s nothing is scored, though the count-in is not heard',
  (kind) => {
    const run = simulateOrchestra(planOf(SAMPLE[1][0]), {
      output: { kind },
      isCountInMuted: true,
      delayMs: 120,
      storedDelayMs: 80,
    });
    expect(run.measuredMs).toBeNull();
    expect(scored(run)).toEqual([]);
  },
);

test('a Bluetooth loudspeaker is noticed without its count-in', () => {
  const plan = planOf('ensemble-ode-to-joy P4 doubleBass');
  const run = simulateOrchestra(plan, {
    output: { kind: 'bluetooth' },
    isCountInMuted: true,
    delayMs: 120,
    storedDelayMs: 120,
  });
  expect(run.measuredMs).toBeNull();
  expect(scored(run).filter(({ index }) => index > 0)).toEqual([]);
});

test('right sixteenths are heard under a loudspeaker 3 dB louder', () => {
  const parts = ensembleParts({ barTo: 8 });
  const { plan } = parts.find(({ name }) => name.endsWith('minuet P2 violin'));
  const { verdicts } = simulateOrchestra(plan, {
    speakerDb: -20,
    played: [...plan.notes, ...plan.unscored],
    playerAboveDb: -3,
  });
  expect(plan.notes.some(({ durationMs }) => durationMs < 130)).toBe(true);
  expect(verdicts.map(({ verdict }) => verdict)).toEqual(
    plan.notes.map(() => 'inTune'),
  );
});

test('a plucked note is heard as it fades under the accompaniment', () => {
  const plan = planOf('ensemble-ode-to-joy P1 guitar');
  const { verdicts } = simulateOrchestra(plan, {
    speakerDb: -20,
    played: plan.notes.map((note) => ({ ...note, attackMs: 2, decayMs: 300 })),
    playerAboveDb: 0,
  });
  expect(scored({ verdicts })).toHaveLength(plan.notes.length);
});

describe('with one other voice', () => {
  const plan = quarterNotes({ bpm: 120 });
  const shifted = (semitones) =>
    plan.notes.map((note) => ({
      ...note,
      midi: note.midi + semitones,
      targetCents: note.targetCents + 100 * semitones,
    }));

  test.each([0, -12, 12, -7, -4])(
    '%d semitones away, it is not scored',
    (semitones) => {
      const duet = { ...plan, accompaniment: shifted(semitones) };
      expect(scored(simulateOrchestra(duet, { clipAt: 0.3 }))).toEqual([]);
    },
  );

  test('with headphones, a player who strays into it is still heard', () => {
    const duet = { ...plan, accompaniment: shifted(-2) };
    const { verdicts } = simulateLoop(duet, {
      speakerDb: null,
      delayMs: 0,
      played: shifted(-2),
    });
    expect(verdicts.map(({ verdict }) => verdict)).toEqual(
      Array(8).fill('flat'),
    );
  });
});
