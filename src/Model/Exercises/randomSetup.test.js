import fc from 'fast-check';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { LEVELS } from '../Instruments/levels.js';
import { keysOf } from '../Music/keys.js';
import { notesOfKey } from '../Music/scales.js';
import { defaultExercise } from './defaultExercise.js';
import { planExercise } from './planExercise.js';
import { RANDOM_MODES, SEED } from './randomSetup.js';

function plan(instrument, level, choices) {
  const settings = { instrument, level, defaultBpm: 240 };
  return planExercise(defaultExercise('random', settings, choices));
}

function spellings(choices) {
  const { notes } = plan('violin', 'beginner', choices);
  return notes.map(({ spelling }) => spelling).join(' ');
}

function movesOf(notes) {
  return notes.slice(1).map(({ midi }, index) => midi - notes[index].midi);
}

// Stored sessions are repeated from their seed, so these notes must not change.
test('seed 1234 always gives the same notes', () => {
  expect(spellings({ seed: 1234 })).toBe(
    'C4 B3 C4 A3 B3 G3 A3 C4 E4 G4 B4 C5 A4 G4 E4 C4',
  );
});

test('neighbouring seeds give different notes', () => {
  const lines = Array.from({ length: 200 }, (_, seed) => spellings({ seed }));
  expect(new Set(lines).size).toBe(200);
});

test('any choices give notes in the key and range, within the level’s leaps', () => {
  const midi = fc.integer({ min: 20, max: 110 });
  const anyChoices = fc.record({
    key: fc.constantFrom(...RANDOM_MODES.flatMap(keysOf)),
    mode: fc.constantFrom(...RANDOM_MODES),
    low: midi,
    high: midi,
    count: fc.integer({ min: 8, max: 64 }),
    seed: fc.integer({ min: SEED.min, max: SEED.max }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(INSTRUMENTS)),
      fc.constantFrom(...Object.keys(LEVELS)),
      anyChoices,
      (instrument, level, choices) => {
        const { exercise, notes } = plan(instrument, level, choices);
        const { params } = exercise;
        const pool = [...notesOfKey(params), ...notesOfKey(params, false)];
        const leaps = movesOf(notes).map(Math.abs);

        expect(params.low).toBeGreaterThanOrEqual(INSTRUMENTS[instrument].low);
        expect(params.high).toBeLessThanOrEqual(INSTRUMENTS[instrument].high);
        expect(notes).toHaveLength(choices.count);
        expect(notes.filter((note) => !pool.includes(note.spelling))).toEqual(
          [],
        );
        expect(Math.min(...leaps)).toBeGreaterThan(0);
        expect(Math.max(...leaps)).toBeLessThanOrEqual(
          LEVELS[level].maxLeap.semitones,
        );
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

test.each(Object.keys(INSTRUMENTS))(
  'a %s beginner never shifts in a key of up to four sharps or flats',
  (instrument) => {
    for (const key of 'C G D A E F Bb Eb Ab'.split(' ')) {
      for (let seed = 0; seed < 10; seed++) {
        const { notes } = plan(instrument, 'beginner', { key, seed });
        expect([key, notes.filter(({ shifted }) => shifted)]).toEqual([
          key,
          [],
        ]);
      }
    }
  },
);

test.each([
  ['C', 31, 47],
  ['D', 28, 47],
  ['F', 28, 46],
])('a bass beginner’s %s major runs from %d to %d', (key, low, high) => {
  const { exercise } = plan('doubleBass', 'beginner', { key });
  expect(exercise.params).toMatchObject({ low, high });
});

test.each(['major', 'chromatic'])(
  'a %s melody never starts high up the neck',
  (mode) => {
    for (let seed = 0; seed < 30; seed++) {
      const { notes } = plan('cello', 'advanced', { mode, seed });
      expect(notes[0].midi).toBeLessThanOrEqual(60);
    }
  },
);

test('melodies run from tonic to tonic and mostly turn back after a leap', () => {
  let leaps = 0;
  let turns = 0;
  for (let seed = 0; seed < 100; seed++) {
    const { notes } = plan('violin', 'intermediate', { key: 'D', seed });
    expect(notes[0].spelling[0] + notes[15].spelling[0]).toBe('DD');
    movesOf(notes).forEach((move, index, moves) => {
      if (index > 0 && Math.abs(moves[index - 1]) >= 5) {
        leaps += 1;
        turns += move * moves[index - 1] < 0;
      }
    });
  }
  expect(turns / leaps).toBeGreaterThan(0.6);
});
