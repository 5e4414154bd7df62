import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { positionsOf } from '../../../Model/Instruments/positions';
import { MELODY_IDS, melodyFor } from './melodies';
import { positionAt, rowsFor } from './neck';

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
