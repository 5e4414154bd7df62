import { HANDS } from '../../../Model/Instruments/hands';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { positionsOf } from '../../../Model/Instruments/positions';
import { keysOf } from '../../../Model/Music/keys';
import { MELODY_IDS, melodyFor } from './melodies';
import { describeSpot, positionAt, rowsFor } from './neck';

test.each([
  ['violin', 1, 1, 8],
  ['cello', 4, 6, 12],
  ['doubleBass', 1, 1, 7],
  ['guitar', 12, 11, 17],
])(
  'the %s in position %d shows rows %d to %d',
  (instrument, position, firstSemitone, lastSemitone) => {
    expect(rowsFor({ instrument, position, scale: null }, [])).toEqual({
      firstSemitone,
      lastSemitone,
    });
  },
);

/** The fingered notes of the key on a string, lowest first. */
function fingered(string, view) {
  const open = INSTRUMENTS[view.instrument].strings[string];
  return Array.from({ length: 19 }, (_, index) => index + 1)
    .map((semitone) =>
      describeSpot({ string, semitone, midi: open + semitone }, view),
    )
    .filter(({ finger, isInKey }) => finger && isInKey);
}

test.each([
  ['cello', 3, 'C', 3, 'D4 1, E4 3, F4 4'],
  ['cello', 2, 'D', 3, 'C#4 1, D4 2, E4 4'],
  ['cello', 1, 'D', 1, 'A2 1, B2 2x, C#3 4x'],
  ['cello', 1, 'F', 3, 'Bb3 1x, C4 2, D4 4'],
  ['cello', 5, 'C', 3, 'F4 1, G4 2, A4 3'],
  ['cello', 1, null, 3, 'A#3 1x, B3 1, C4 2, C#4 3, D4 4, D#4 4x'],
  ['violin', 3, 'C', 2, 'D5 1, E5 2, F5 3, G5 4'],
  ['doubleBass', 1, 'G', 3, 'A2 1, B2 4'],
  ['guitar', 2, 'D', 3, 'A3 1, B3 3, C#4 4x'],
])(
  'the %s in position %d and %s major has one hand on string %d',
  (instrument, position, key, string, expected) => {
    const scale = key && { key, mode: 'major' };
    expect(
      fingered(string, { instrument, position, scale })
        .map(
          (note) => `${note.spelling} ${note.finger}${note.stretch ? 'x' : ''}`,
        )
        .join(', '),
    ).toBe(expected);
  },
);

test('a cellist can hold all of a string’s fingers down at once, in every key', () => {
  for (const key of keysOf('major')) {
    for (const position of positionsOf('cello')) {
      const scale = { key, mode: 'major' };
      const notes = fingered(3, { instrument: 'cello', position, scale });
      const holdsAll = ({ reaches }) =>
        notes.every(({ finger, semitone }) =>
          reaches.some(
            (reach) => reach.finger === finger && reach.stop === semitone,
          ),
        );
      expect(notes.length).toBeGreaterThan(1);
      expect(HANDS.cello.some(holdsAll)).toBe(true);
    }
  }
});

test('a melody moves by an octave to stay in its position', () => {
  const notes = melodyFor('odeToJoy', 'violin', 7);
  expect(notes[0].spelling).toBe('F#5');
  expect(notes.filter(({ hand }) => hand.position !== 7)).toEqual([]);
});

describe.each(Object.keys(INSTRUMENTS))('on the %s', (instrument) => {
  test('each position begins on a row of its own', () => {
    const rows = Array.from({ length: 13 }, (_, row) =>
      positionAt(instrument, row),
    );
    expect(rows.filter(Boolean)).toEqual(positionsOf(instrument));
  });

  test.each(MELODY_IDS)('%s can be played from every position', (id) => {
    for (const position of positionsOf(instrument)) {
      const unplayable = melodyFor(id, instrument, position).filter(
        ({ semitone, finger, durationMs }) =>
          !(semitone >= 0 && finger >= 0 && durationMs > 0),
      );
      expect(unplayable).toEqual([]);
    }
  });
});
