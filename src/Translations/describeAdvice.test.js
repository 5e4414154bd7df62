import fc from 'fast-check';

import { adviceFor, isPraise } from '../Model/Advice/adviceFor';
import { remedyFor } from '../Model/Advice/remedyFor';
import { GLARING, SUBTLE } from '../Model/Advice/testing/faults';
import { lessonsOf, planOf, sessionOf } from '../Model/Advice/testing/pupils';
import { planExercise } from '../Model/Exercises/planExercise';
import { INSTRUMENTS } from '../Model/Instruments/instruments';
import { summarise } from '../Model/Scoring/summarise';
import { simulatedPlayer } from '../Model/Statistics/testing/simulatedPlayer';
import { describeAdvice } from './describeAdvice';
import { formatsFor } from './formatsFor';
import i18next, { LANGUAGES } from './index';

function say(advice, language = 'en') {
  const { headline, detail } = describeAdvice(
    advice,
    i18next.getFixedT(language),
    formatsFor(language),
  );
  return `${headline}: ${detail}`;
}

function sayOf(instrument, habits) {
  const plan = planOf('scale', instrument, 'intermediate', {
    key: 'D',
    direction: 'up',
  });
  const play = simulatedPlayer(1, { spread: 0, spreadMs: 0 });
  return say(adviceFor(sessionOf(plan, play(plan.notes, habits))));
}

test('a second telling is the remedy, where that makes sense alone', () => {
  function told(instrument, wasJustTold) {
    const plan = planOf('scale', instrument, 'intermediate', { key: 'D' });
    const play = simulatedPlayer(1, { spread: 0, spreadMs: 0 });
    const notes = play(plan.notes, { lean: ({ finger }) => 30 * (finger > 0) });
    return say({ ...adviceFor(sessionOf(plan, notes)), wasJustTold });
  }
  expect(told('violin', true)).toMatch(/^Check your hand/);
  expect(told('guitar', true)).toBe(told('guitar', false));
});

const naturals = { lean: ({ spelling }) => -100 * spelling.includes('#') };
const stopped = (cents) => ({ lean: ({ finger }) => cents * (finger > 0) });

test.each([
  [
    'violin',
    naturals,
    'D major has F♯ and C♯: You played F and C. F♯4: second finger on the D string. Put the finger a semitone nearer the bridge.',
  ],
  [
    'guitar',
    naturals,
    'D major has F♯ and C♯: You played F and C. F♯3: fourth finger on the D string, fret 4.',
  ],
  [
    'violin',
    { lean: ({ finger }) => -60 * (finger === 2) },
    'Your second finger is far too low: Your second finger sounded about 60 cents too low, most of all on F♯4 and C♯5. Aim nearer the bridge.',
  ],
  [
    'violin',
    stopped(-20),
    'Your whole hand sits too low: Your fingered notes sounded about 20 cents too low. Check your hand against an open string.',
  ],
  [
    'guitar',
    stopped(20),
    'Press the strings more gently: Your fingered notes sounded about 20 cents too high. Press just behind the fret, and don’t pull the string sideways.',
  ],
  [
    'violin',
    { lean: () => -500, octaves: 1 },
    'Start on D: You played the right tune, but from A. D4: open D string.',
  ],
  [
    'violin',
    { lean: ({ index }) => -100 * (index === 6) },
    'D major has C♯: You played C. C♯5: second finger on the A string. Put the finger a semitone nearer the bridge.',
  ],
  [
    'violin',
    { lean: ({ index }) => -20 * (index === 1) },
    'Listen closely to E4: Notes too low: 1 of 8.',
  ],
  [
    'violin',
    { lateMs: -220 },
    'You were ahead of the beat: Your notes began about 220 ms early. Count along, and wait for the click.',
  ],
])('case %# on the %s', (instrument, habits, words) => {
  expect(sayOf(instrument, habits)).toBe(words);
});

/** Fails if a piece of advice says something that its session's figures deny. */
function expectTrue(advice, { notes, toleranceCents }) {
  const { accuracyPct, rhythmPct, counts } = summarise(notes);
  const { kind, count, cents, ms } = advice;
  const some = (test) => notes.filter(test).length;
  const leaning = (by) => some((n) => n.centsOffset / by >= 0.95);
  const offBeat = some((n) => Math.abs(n.onsetErrorMs) > 150);
  const sour = counts[advice.side] ?? counts.sharp + counts.flat;
  const claims = {
    clean: () => accuracyPct === 100 && (rhythmPct ?? 100) === 100,
    unheard: () => counts.missed === notes.length,
    missed: () => count === counts.missed,
    strayMissed: () => count === counts.missed,
    brokeOff: () =>
      notes.slice(advice.note.index).every((n) => n.verdict === 'missed'),
    stray: () => count === sour,
    scattered: () => count === sour,
    strayNote: () => Math.abs(advice.notes[0].centsOffset) > 50,
    transposed: () => leaning(90 * advice.step) > notes.length / 2,
    strayBeat: () => count === offBeat,
    unsteady: () => count <= offBeat,
    cutShort: () => count <= offBeat,
    late: () => ms > 0 && some((n) => n.onsetErrorMs >= ms) > 0,
    early: () => ms < 0 && some((n) => n.onsetErrorMs <= ms) > 0,
    manyWrong: () => count <= some((n) => Math.abs(n.centsOffset) > 50),
    wrongNote: () => advice.notes.every((n) => Math.abs(n.centsOffset) > 50),
    tuning: () => advice.strings.every((string) => leaning(string.cents) > 0),
    temperament: () =>
      some((n) => Math.abs(n.centsOffset) > toleranceCents) >= count,
    slide: () => count <= notes.length - counts.missed,
    octave: () => count <= notes.length - counts.missed,
    place: () => accuracyPct < 100 || rhythmPct < 100,
    drill: () =>
      advice.now.inTune <=
      some((n) => Math.abs(n.centsOffset) <= toleranceCents),
  };
  const isTrue = claims[kind]?.() ?? leaning(cents) > 0;
  expect({ kind, isTrue }).toEqual({ kind, isTrue: true });
  if (isPraise(advice)) {
    expect(Math.min(accuracyPct, rhythmPct ?? 100)).toBeGreaterThanOrEqual(75);
  }
  for (const language of Object.keys(LANGUAGES)) {
    expect(say(advice, language)).not.toMatch(
      /undefined|NaN|null\b|{{|advice\.|—|: $/,
    );
  }
}

const anyInstrument = fc.constantFrom(...Object.keys(INSTRUMENTS));

test('no sentence to a pupil with a fault belies the figures', () => {
  const anyFault = fc.constantFrom(...Object.values({ ...GLARING, ...SUBTLE }));
  fc.assert(
    fc.property(
      anyFault,
      anyInstrument,
      fc.nat(1e6),
      (fault, instrument, seed) => {
        const { advice, results } = lessonsOf(fault, instrument, seed, 3);
        expectTrue(advice[2], results[2]);
      },
    ),
    { seed: 1, numRuns: 100, endOnFailure: true },
  );
});

test('nor does one on any run, or on the exercise that its button leads to', () => {
  const leans = fc.array(fc.constantFrom(0, 0, 0, 0, 15, -25, -60, 100), {
    minLength: 6,
    maxLength: 6,
  });
  const anyHabits = fc.record({
    spread: fc.constantFrom(0, 4, 12, 40),
    lateMs: fc.constantFrom(0, 0, 0, 130, -200),
    spreadMs: fc.constantFrom(0, 40, 200),
    slips: fc.constantFrom(0, 0, 0.05, 0.3),
    fingers: fc.oneof(leans, fc.constant([])),
    noteCount: fc.constantFrom(1, 4, 64, 64, 64),
  });
  const anyChoices = fc.record({
    key: fc.constantFrom('D', 'Eb', 'F#'),
    mode: fc.constantFrom('major', 'harmonicMinor', 'chromatic'),
    pattern: fc.constantFrom('scale', 'arpeggio'),
    rhythm: fc.constantFrom('even', 'dotted'),
    pacing: fc.constantFrom('timed', 'waiting'),
    drone: fc.boolean(),
  });

  function play(plan, { fingers, noteCount, ...habits }, seed) {
    const notes = simulatedPlayer(seed, habits)(
      plan.notes.slice(0, noteCount),
      {
        lean: ({ finger }) => fingers[finger] ?? 0,
        ...(plan.pacing === 'waiting' && { lateMs: null }),
      },
    );
    const result = sessionOf(plan, notes);
    const advice = adviceFor(result);
    expectTrue(advice, result);
    return remedyFor(advice).exercise;
  }

  fc.assert(
    fc.property(
      anyInstrument,
      anyChoices,
      anyHabits,
      anyHabits,
      fc.nat(1e6),
      (instrument, choices, first, second, seed) => {
        const next = play(
          planOf('scale', instrument, 'intermediate', choices),
          first,
          seed,
        );
        if (next) {
          play(planExercise(next), second, seed);
        }
      },
    ),
    { seed: 1, numRuns: 300, endOnFailure: true },
  );
});
