import { defaultExercise } from '../Exercises/defaultExercise.js';
import { planExercise } from '../Exercises/planExercise.js';
import { keysOf } from '../Music/keys.js';
import { PATTERNS } from '../Music/patterns.js';
import { THUMB } from './hands.js';
import { INSTRUMENTS } from './instruments.js';

function notesOf(instrument, choices) {
  const settings = { instrument, level: 'advanced', defaultBpm: 60 };
  return planExercise(defaultExercise('scale', settings, choices)).notes;
}

/** The fingers, with a space at each new string and a dash at each shift. */
function written(notes) {
  return notes
    .map(({ finger, string, shifted }, index) => {
      const crosses = index > 0 && string !== notes[index - 1].string;
      return (crosses ? ' ' : '') + (shifted ? '-' : '') + '01234T'[finger];
    })
    .join('');
}

const IN_THIRD = { position: 3 };
const IN_SECOND = { position: 2 };
const MINOR = { mode: 'melodicMinor' };
const CHROMATIC = { mode: 'chromatic' };
const ARPEGGIO = { pattern: 'arpeggio' };
const THIRDS = { pattern: 'thirds' };
const DOMINANT = { pattern: 'dominantSeventh' };

// Model-labelled, after common scale-book practice.
test.each([
  ['violin', 'A', 1, { startOctave: 4 }, 1, '0123 0123'],
  ['violin', 'G', 2, {}, 1, '0123 0123 0123 012'],
  ['violin', 'Bb', 2, {}, 1, '23 0123 01234 1234'],
  ['violin', 'D', 2, {}, 1, '0123 0123 012-1234'],
  ['violin', 'D', 2, IN_THIRD, 3, '234 1234 1234 1234'],
  ['violin', 'G', 3, {}, 1, '0123 0123 012-1234 123-1234'],
  ['violin', 'A', 3, {}, 1, '123 0123 012-1234 12-12-1234'],
  ['violin', 'C', 3, {}, 2, '234 1234 123-1234 12-12-1234'],
  ['violin', 'D', 3, {}, 3, '234 1234 12-1234 12-123-1234'],
  ['violin', 'Eb', 3, {}, 4, '234 1234 12-1234 123-12-1234'],
  ['violin', 'F#', 3, {}, 5, '234 1234 12-1234 12-123-1234'],
  ['violin', 'D', 1, CHROMATIC, 1, '0112234 011223'],
  ['violin', 'G', 3, ARPEGGIO, 1, '02 03 1-14 2-14'],
  ['violin', 'D', 3, ARPEGGIO, 3, '24 2 13-14 2-14'],
  ['violin', 'Eb', 3, ARPEGGIO, 4, '24 2 13-14 2-14'],
  ['violin', 'Ab', 2, ARPEGGIO, 1, '13 14 24 3'],
  ['violin', 'C', 2, DOMINANT, 1, '02 023 13 12'],
  ['violin', 'C', 2, THIRDS, 1, '3 10213243 10213243 102132-213243'],
  ['viola', 'C', 2, {}, 1, '0123 0123 0123 012'],
  ['viola', 'F', 3, {}, 2, '234 1234 123-1234 12-12-1234'],
  ['viola', 'G', 3, {}, 3, '234 1234 12-1234 12-123-1234'],
  ['cello', 'C', 2, {}, 1, '0134 0134 0124 012'],
  ['cello', 'D', 2, {}, 1, '124 0124 0134 0134'],
  ['cello', 'G', 2, {}, 1, '0134 0134 0124-134'],
  ['cello', 'C', 3, {}, 1, '0134 0134 0124 0124-124-123'],
  ['cello', 'D', 3, MINOR, 1, '134 0124 0124 0134-12-12-123'],
  ['cello', 'A', 2, MINOR, 1, '134 0124 012-13-123'],
  ['cello', 'E', 2, {}, 2, '124 -124 -124-124 -134'],
  ['cello', 'C', 2, CHROMATIC, 0.5, '0123-123 0-123-123 0-123-123 0-123'],
  ['cello', 'F#', 1, CHROMATIC, 2, '3 0-123-123 0-1234'],
  ['cello', 'Eb', 1, CHROMATIC, 0.5, '3-123 0-123-123-12'],
  ['cello', 'F', 2, ARPEGGIO, 1, '4 14 2-14 2'],
  ['cello', 'Bb', 2, ARPEGGIO, 1, '2-14 2-13 2'],
  ['cello', 'F', 3, ARPEGGIO, 1, '4 14 2 02-13-T3'],
  ['doubleBass', 'F', 1, {}, 0.5, '14 014 024'],
  ['doubleBass', 'G', 1, {}, 1, '2 012 014 0'],
  ['doubleBass', 'C', 1, {}, 1, '2 012 01-24'],
  ['doubleBass', 'A', 1, {}, 1, '014 014 -12'],
  ['doubleBass', 'F', 2, {}, 0.5, '14 014 024 024-14-12'],
  ['doubleBass', 'F#', 2, {}, 1, '1-14 -14 -14-14 -12-14-12'],
  ['doubleBass', 'E', 1, CHROMATIC, 0.5, '012-12 0-12-12 0-12'],
  ['doubleBass', 'C', 1, ARPEGGIO, 1, '2 1-4 4'],
  ['doubleBass', 'G', 2, ARPEGGIO, 1, '2 1 0 04 -3 3'],
  ['doubleBass', 'G', 3, ARPEGGIO, 1, '2 1 0 0 -4 1-T3-T3'],
  ['guitar', 'C', 1, {}, 1, '3 023 02 01'],
  ['guitar', 'G', 2, IN_SECOND, 2, '24 124 134 134 24 12'],
  ['guitar', 'D', 2, {}, 1, '024 02 023 0-124-134'],
  ['guitar', 'G', 3, {}, 2, '24 124 134 134 24-124 124-134'],
  ['guitar', 'A', 3, {}, 4, '24 124 134 134 24-124 124-134'],
])(
  '%s: %s, %d octaves, %j',
  (instrument, key, octaves, choices, position, fingers) => {
    const notes = notesOf(instrument, { key, octaves, ...choices });
    expect([notes[0].position, written(notes)]).toEqual([position, fingers]);
  },
);

/** What a teacher would cross out, by the name of the rule. */
function faultsOf(instrument, notes, { pattern, mode }) {
  const { strings, fretted } = INSTRUMENTS[instrument];
  const isScale = pattern === 'scale';
  const isTall = notes.some(({ midi }) => midi >= notes[0].midi + 36);
  const isLarge = instrument === 'cello' || instrument === 'doubleBass';
  const shifts = notes.filter(({ shifted }) => shifted);
  const isUp = ({ index, midi }) => midi > notes[index - 1].midi;
  const leading = isScale ? [1] : [1, THUMB];
  const faults = {
    loneNote: shifts.some(({ index }) => notes[index + 1]?.shifted ?? true),
    missesFirstFinger:
      instrument === 'cello' &&
      pattern !== 'thirds' &&
      shifts.some((note) => isUp(note) && !leading.includes(note.finger)),
    stretchesLow:
      fretted &&
      notes.some(
        ({ midi, string, position }) =>
          position < 5 && midi - strings[string] > position + 3,
      ),
    shiftsLate:
      isTall &&
      !isLarge &&
      mode !== 'chromatic' &&
      shifts[0].string === strings.length - 1,
  };
  return Object.keys(faults).filter((name) => faults[name]);
}

function* everyShape(modes) {
  for (const mode of modes) {
    for (const key of keysOf(mode)) {
      for (const octaves of [1, 2, 3]) {
        yield { mode, key, octaves, direction: 'up' };
        yield { mode, key, octaves, direction: 'upDown' };
      }
    }
  }
}

describe.each(Object.keys(INSTRUMENTS))('on the %s', (instrument) => {
  test.each(Object.keys(PATTERNS))(
    'no %s from its usual position breaks a rule',
    (pattern) => {
      const faults = [...everyShape(PATTERNS[pattern].modes)].flatMap(
        (shape) => {
          const notes = notesOf(instrument, { ...shape, pattern });
          return faultsOf(instrument, notes, { ...shape, pattern }).map(
            (fault) => `${fault} in ${Object.values(shape)}: ${written(notes)}`,
          );
        },
      );
      expect(faults).toEqual([]);
    },
  );
});

test.each([
  // The bass pivots, and the cello crosses back into thumb position.
  ['doubleBass', { key: 'B', position: 0.5 }],
  ['cello', { ...ARPEGGIO, ...MINOR, key: 'D', position: 1, startOctave: 4 }],
])('two notes follow each shift from an awkward start: %s', (name, choices) => {
  const notes = notesOf(name, choices);
  expect(faultsOf(name, notes, choices)).not.toContain('loneNote');
});
