import fc from 'fast-check';

import { defaultExercise } from '../../../Model/Exercises/defaultExercise';
import { planExercise } from '../../../Model/Exercises/planExercise';
import { RANDOM_MODES } from '../../../Model/Exercises/randomSetup';
import { SCALE_RHYTHMS } from '../../../Model/Exercises/scaleRhythms';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { LEVELS } from '../../../Model/Instruments/levels';
import { keysOf, MODES } from '../../../Model/Music/keys';
import { PATTERNS } from '../../../Model/Music/patterns';
import { layoutScore } from '../../../Model/Notation/layoutScore';
import { scrollTrack } from '../../../Model/Notation/scrollTrack';
import { engravingFaults } from '../../../Model/Notation/testing/engravingFaults';
import { fitScrolling } from './fitStaff';

// The staff's share of a screen that is 360 points wide.
const SIZE = { width: 344, height: 260 };

/** An exercise on a phone, and the notes that come into view too late. */
function onPhone(type, instrument, level, choices) {
  const settings = { instrument, level, defaultBpm: 72 };
  const plan = planExercise(defaultExercise(type, settings, choices));
  const layout = layoutScore(plan.score);
  const { noteXs } = scrollTrack(layout, plan.score.tempos);
  const { ahead, band } = fitScrolling(layout, { noteXs }, plan, SIZE);
  const hidden = noteXs.filter((x, index) => x - noteXs[index - 6] > ahead);
  return { hidden, scale: band.scale, score: plan.score };
}

test.each(Object.keys(INSTRUMENTS))(
  'ordinary %s exercises show six notes ahead, near the size of print',
  (instrument) => {
    for (const key of keysOf('major')) {
      for (const [type, choices] of [
        ['scale', { octaves: 2, direction: 'upDown' }],
        ['scale', { pacing: 'waiting' }],
        ['scale', { noteValue: 2, pattern: 'arpeggio', octaves: 2 }],
        ['scale', { rhythm: 'dotted' }],
        ['random', { seed: 1234 }],
      ]) {
        const { hidden, scale } = onPhone(type, instrument, 'intermediate', {
          key,
          ...choices,
        });
        expect([key, choices, hidden]).toEqual([key, choices, []]);
        expect(scale).toBeGreaterThanOrEqual(0.95);
      }
    }
  },
);

const oneOf = (values) => fc.constantFrom(...values);
const ANY_CHOICES = {
  scale: {
    pattern: oneOf(Object.keys(PATTERNS)),
    mode: oneOf(MODES),
    rhythm: oneOf(Object.keys(SCALE_RHYTHMS)),
    noteValue: oneOf([4, 2, 1, 0.5, 0.25]),
    octaves: oneOf([1, 2, 3]),
    direction: fc.constant('upDown'),
  },
  random: {
    mode: oneOf(RANDOM_MODES),
    rhythm: oneOf(['even', 'mixed']),
    count: fc.constant(64),
    seed: fc.nat(9999),
  },
};

test.each(Object.keys(ANY_CHOICES))(
  'any %s exercise shows six notes ahead, and none collide',
  (type) => {
    fc.assert(
      fc.property(
        oneOf(Object.keys(INSTRUMENTS)),
        oneOf(Object.keys(LEVELS)),
        fc.record({
          ...ANY_CHOICES[type],
          key: oneOf([...keysOf('major'), ...keysOf('naturalMinor')]),
          pacing: fc.constant('timed'),
        }),
        (instrument, level, choices) => {
          const { hidden, scale, score } = onPhone(
            type,
            instrument,
            level,
            choices,
          );
          expect(scale).toBeGreaterThanOrEqual(0.85);
          expect([...hidden, ...engravingFaults(score)]).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  },
);
