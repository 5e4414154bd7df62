import fc from 'fast-check';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { LEVELS } from '../Instruments/levels.js';
import { engravingFaults } from '../Notation/testing/engravingFaults.js';
import { defaultExercise } from './defaultExercise.js';
import { planExercise } from './planExercise.js';

function plan(instrument, level, choices) {
  const settings = { instrument, level, defaultBpm: 60 };
  const timed = { pacing: 'timed', rhythm: 'mixed', ...choices };
  return planExercise(defaultExercise('random', settings, timed));
}

const spellingsOf = ({ notes }) => notes.map(({ spelling }) => spelling);

// Stored sessions are repeated from their seed, so this must not change.
test('seed 1234 always gives the same rhythm', () => {
  const { notes } = plan('violin', 'intermediate', { seed: 1234 });
  expect(notes.map(({ start }) => start).join(' ')).toBe(
    '0 1.5 2 3.5 4 4.5 5 6 7.5 8 9.5 10 12 13 13.5 14',
  );
});

test('mixed rhythms keep the seed’s notes, have rests, and are all scored', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(INSTRUMENTS)),
      fc.constantFrom(...Object.keys(LEVELS)),
      fc.record({
        seed: fc.nat(999999),
        count: fc.integer({ min: 8, max: 24 }),
        bpm: fc.integer({ min: 30, max: 240 }),
      }),
      (instrument, level, choices) => {
        const mixed = plan(instrument, level, choices);
        const even = plan(instrument, level, { ...choices, rhythm: 'even' });
        const { notes, score } = mixed;
        const soundingMs = notes.reduce((sum, n) => sum + n.durationMs, 0);
        expect(spellingsOf(mixed)).toEqual(spellingsOf(even));
        expect(notes).toHaveLength(choices.count);
        expect(notes[0].start).toBe(0);
        expect(soundingMs).toBeLessThan(mixed.durationMs - 1);
        expect(engravingFaults(score)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['beginner', [500, 1000, 2000]],
  ['intermediate', [500, 1000, 1500, 2000]],
  ['advanced', [250, 333, 500, 750, 1000, 1500, 2000]],
])('the %s level has its own note lengths', (level, lengthsMs) => {
  const lengths = [1, 2, 3, 4, 5, 6]
    .flatMap((seed) => plan('violin', level, { seed, count: 64 }).notes)
    .map(({ durationMs }) => Math.round(durationMs));
  expect(new Set(lengths)).toEqual(new Set(lengthsMs));
});
