import fc from 'fast-check';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { placesInPosition } from '../Instruments/placements.js';
import { positionsOf } from '../Instruments/positions.js';
import { keysOf, MODES } from '../Music/keys.js';
import { planExercise } from './planExercise.js';
import { scaleSetup } from './scaleSetup.js';

function setup(instrument, choices) {
  return scaleSetup({ instrument, level: 'advanced', defaultBpm: 60 }, choices);
}

function possible(options) {
  return options.filter(({ reason }) => !reason).map(({ value }) => value);
}

function* scalesOnOffer(instrument) {
  for (const mode of MODES) {
    for (const key of keysOf(mode)) {
      const offered = (field, choices) =>
        possible(setup(instrument, { key, mode, ...choices }).options[field]);
      for (const position of offered('position')) {
        for (const startOctave of offered('startOctave', { position })) {
          for (const octaves of offered('octaves', { position, startOctave })) {
            yield { key, mode, position, startOctave, octaves };
          }
        }
      }
    }
  }
}

// Written out, so that the test doesn't lean on the code's own music theory.
const MINOR = [0, 2, 3, 5, 7, 8, 10];
const RISING = {
  major: [0, 2, 4, 5, 7, 9, 11],
  naturalMinor: MINOR,
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  melodicMinor: [0, 2, 3, 5, 7, 9, 11],
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
};
const FALLING = { ...RISING, melodicMinor: MINOR };
const LETTERS = 'CDEFGAB';

function soundOf(spelling) {
  const [, letter, signs, octave] = spelling.match(/^([A-G])(#*|b*)(\d)$/);
  const natural = RISING.major[LETTERS.indexOf(letter)];
  return (
    12 * (+octave + 1) + natural + signs.length * (signs[0] === '#' ? 1 : -1)
  );
}

function faultsOf(instrument, choices, { notes, unscored }) {
  const { key, mode, position, startOctave, octaves } = choices;
  const { strings, low, high } = INSTRUMENTS[instrument];
  const size = RISING[mode].length;
  const top = size * octaves;
  const checks = {
    length: notes.length === 2 * top + 1 && unscored.length === 0,
    start: placesInPosition(instrument, key + startOctave, position).some(
      ({ string }) => string === notes[0].string,
    ),
  };
  notes.forEach(({ spelling, midi, string, finger, shifted }, index) => {
    const isRising = index <= top;
    const step = isRising ? index : 2 * top - index;
    const interval =
      12 * Math.floor(step / size) +
      (isRising ? RISING : FALLING)[mode][step % size];
    const stop = midi - strings[string];
    const before = notes[index - 1];
    // Without a shift, a higher finger plays a higher note on the same string.
    const isInOrder =
      shifted ||
      before?.string !== string ||
      [finger, before.finger].includes(5) ||
      (finger - before.finger) * (midi - before.midi) >= 0;
    const isSpelled =
      mode === 'chromatic'
        ? step % 12 === 0
          ? spelling.slice(0, -1) === key
          : !spelling.includes(isRising ? 'b' : '#')
        : spelling[0] === LETTERS[(LETTERS.indexOf(key[0]) + step) % 7];

    checks[`${index} pitch`] =
      midi === soundOf(key + startOctave) + interval &&
      midi === soundOf(spelling);
    checks[`${index} range`] = midi >= low && midi <= high;
    checks[`${index} spelling`] = isSpelled;
    checks[`${index} finger`] =
      stop >= 0 && (stop === 0) === (finger === 0) && isInOrder;
    checks[`${index} crossing`] =
      !before || Math.abs(string - before.string) <= 2;
  });
  return Object.keys(checks).filter((name) => !checks[name]);
}

test.each(Object.keys(INSTRUMENTS))(
  'every %s scale on offer is in range, rightly spelled and fingerable',
  (instrument) => {
    const faults = [];
    let count = 0;
    for (const choices of scalesOnOffer(instrument)) {
      const { exercise } = setup(instrument, {
        ...choices,
        direction: 'upDown',
      });
      const found = faultsOf(instrument, choices, planExercise(exercise));
      faults.push(...found.map((name) => `${Object.values(choices)}: ${name}`));
      count += 1;
    }
    expect(faults.slice(0, 10)).toEqual([]);
    expect(count).toBeGreaterThan(500);
  },
);

test('any choices settle into a scale whose every note is scored', () => {
  const anyScale = fc.constantFrom(...Object.keys(INSTRUMENTS)).chain((kind) =>
    fc.tuple(
      fc.constant(kind),
      fc.record({
        key: fc.constantFrom(...MODES.flatMap(keysOf)),
        mode: fc.constantFrom(...MODES),
        octaves: fc.integer({ min: 1, max: 3 }),
        position: fc.constantFrom(...positionsOf(kind)),
        startOctave: fc.integer({ min: 1, max: 6 }),
        noteValue: fc.constantFrom(4, 2, 1, 0.5, 0.25),
        bpm: fc.integer({ min: 30, max: 240 }),
      }),
    ),
  );
  fc.assert(
    fc.property(anyScale, ([instrument, choices]) => {
      const { exercise } = setup(instrument, choices);
      expect(planExercise(exercise).unscored).toEqual([]);
      expect(setup(instrument, exercise.params).exercise).toEqual(exercise);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['violin', 'D4'],
  ['viola', 'D4'],
  ['cello', 'D3'],
  ['doubleBass', 'G1'],
  ['guitar', 'C3'],
])('the first %s scale is 8 notes up from %s', (instrument, tonic) => {
  const { notes } = planExercise(setup(instrument).exercise);
  expect(notes).toHaveLength(8);
  expect(notes[0].spelling).toBe(tonic);
  expect(notes.some(({ shifted }) => shifted)).toBe(false);
});

test('a bassist’s F major starts in half position unless told otherwise', () => {
  const params = (choices) =>
    setup('doubleBass', { key: 'F', ...choices }).exercise.params;
  expect(params()).toMatchObject({ position: 0.5, startOctave: 1 });
  expect(params({ position: 1 })).toMatchObject({
    position: 1,
    startOctave: 2,
  });
});

test('sixteenths are on offer up to 120 BPM, and less far for low notes', () => {
  const value = (instrument, bpm) =>
    setup(instrument, { key: 'E', noteValue: 0.25, bpm }).exercise.params
      .noteValue;
  expect([value('violin', 120), value('violin', 121)]).toEqual([0.25, 0.5]);
  expect([77, 78, 155].map((bpm) => value('doubleBass', bpm))).toEqual([
    0.25, 0.5, 1,
  ]);
});
