import fc from 'fast-check';

import { INSTRUMENTS } from '../../Instruments/instruments.js';

const TIMES = [
  [4, 4],
  [3, 4],
  [2, 2],
  [3, 8],
  [6, 8],
  [7, 8],
  [6, 4],
  [9, 16],
  [11, 1],
];
const TUPLETS = [
  [3, 2],
  [6, 4],
  [5, 4],
  [2, 3],
  [11, 8],
  [1, 1],
];
const LENGTHS = [
  8,
  5,
  4,
  3,
  2,
  1.75,
  1.5,
  1.25,
  1,
  0.75,
  1 / 3,
  1 / 8,
  1 / 16,
  1 / 32,
  1 / 64,
];

const spelling = fc
  .tuple(
    fc.constantFrom(...'CDEFGAB'),
    fc.constantFrom('', '', '', '#', 'b', '##', 'bb', '###'),
    fc.constantFrom(4, 4, 4, 5, 3, 2, 1, 7),
  )
  .map((parts) => parts.join(''));

const event = fc.record({
  length: fc.oneof(
    fc.constantFrom(1 / 2, 1 / 4),
    fc.constantFrom(...LENGTHS),
    fc.integer({ min: 0, max: 9 }).map((n) => n ** 3 / 97),
  ),
  pitches: fc.oneof(
    { weight: 3, arbitrary: fc.tuple(spelling) },
    fc.array(spelling, { maxLength: 4 }),
  ),
  tie: fc.integer({ min: 0, max: 5 }).map((n) => n === 0),
  ratio: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    fc.constantFrom(...TUPLETS),
  ),
  finger: fc.option(fc.integer({ min: 0, max: 5 }), { nil: undefined }),
});

const bar = fc.record({
  time: fc.constantFrom(...TIMES),
  fifths: fc.integer({ min: -8, max: 8 }),
  events: fc.array(event, { minLength: 1, maxLength: 10 }),
});

function assemble({ instrument, level, bars }) {
  let at = 0;
  let held = null;
  function place({ length, ratio, tie, finger, ...rest }) {
    const [actual, normal] = ratio ?? [1, 1];
    const pitches = held ?? rest.pitches;
    const grace = length === 0 && pitches.length > 0;
    const duration = grace ? 0 : ((length || 1) * normal) / actual;
    const tuplet = ratio ? { actual, normal } : undefined;
    held = tie ? pitches : null;
    at += duration;
    return {
      start: at - duration,
      duration,
      pitches,
      tie,
      grace,
      tuplet,
      finger,
    };
  }
  return {
    instrument,
    level,
    tempos: [{ at: 0, bpm: 90 }],
    bars: bars.map(({ time, fifths, events }, index) => {
      const start = at;
      const placed = events.map(place);
      return {
        number: index + 1,
        start,
        length: at - start,
        time,
        fifths,
        events: placed,
      };
    }),
  };
}

/** Scores that no composer would write: any rhythm, range, key and metre. */
export const randomScores = fc
  .record({
    instrument: fc.constantFrom(...Object.keys(INSTRUMENTS)),
    level: fc.constantFrom('beginner', 'advanced'),
    bars: fc.array(bar, { minLength: 1, maxLength: 4 }),
  })
  .map(assemble);
