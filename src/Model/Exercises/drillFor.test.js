import fc from 'fast-check';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { placementsOf } from '../Instruments/placements.js';
import { midiOf, spellMidi } from '../Music/spelling.js';
import { drillFor } from './drillFor.js';
import { planExercise } from './planExercise.js';

const REQUEST = { level: 'beginner', bpm: 60, pacing: 'timed' };

/** A drill's notes as they are fingered, in 'spelling/string/finger/position' words. */
function fingered(instrument, focus, more) {
  const { notes } = planExercise(
    drillFor({ ...REQUEST, instrument, focus, ...more }),
  );
  return notes.map((n) =>
    [n.spelling, n.string, n.finger, n.position].join('/'),
  );
}

test('sets a weak note among the neighbours of its key, on its string', () => {
  expect(new Set(fingered('violin', [{ spelling: 'F#4' }]))).toEqual(
    new Set(['D4/1/0/1', 'E4/1/1/1', 'F#4/1/2/1', 'G4/1/3/1', 'A4/1/4/1']),
  );
});

test('keeps a fourth finger, and checks it against the open string', () => {
  const notes = fingered('violin', [{ spelling: 'A4', string: 1, finger: 4 }]);
  expect(notes.filter((note) => note === 'A4/1/4/1')).toHaveLength(6);
  expect(notes.slice(1, 4)).toEqual(['A4/1/4/1', 'A4/2/0/1', 'A4/1/4/1']);
});

test('keeps a cellist’s hand extended around an extended note', () => {
  const focus = [{ spelling: 'F#2', string: 0, finger: 4, position: 1 }];
  expect(
    new Set(fingered('cello', focus, { key: 'D', mode: 'major' })),
  ).toEqual(new Set(['D2/0/1/1', 'E2/0/2/1', 'F#2/0/4/1']));
});

test('keeps a bassist’s pivot', () => {
  const focus = [{ spelling: 'C3', string: 3, finger: 4, position: 1 }];
  expect(fingered('doubleBass', focus)).toContain('C3/3/4/1');
});

test('goes no higher than the level does', () => {
  const { params } = drillFor({
    ...REQUEST,
    instrument: 'cello',
    level: 'intermediate',
    focus: [{ spelling: 'G#4', string: 3, finger: 1, position: 6 }],
    key: 'A',
    mode: 'major',
  });
  expect(params.notes).toContain('A4');
  expect(Math.max(...params.notes.map(midiOf))).toBe(midiOf('A4'));
});

test('a shift is drilled from where it starts', () => {
  const from = { spelling: 'C#5', string: 2, finger: 2, position: 1 };
  const to = { spelling: 'F#5', string: 2, finger: 3, position: 3, from };
  expect(
    new Set(fingered('violin', [to], { key: 'D', mode: 'major' })),
  ).toEqual(new Set(['C#5/2/2/1', 'F#5/2/3/3']));
});

test('keeps a spelling that no major key has', () => {
  const focus = [{ spelling: 'F##4' }];
  const { params } = drillFor({ ...REQUEST, instrument: 'violin', focus });
  expect(params.notes.filter((note) => note === 'F##4')).toHaveLength(6);
  expect(params.notes).not.toContain('G4');
});

test('scores each weak note at least four times, in its own place', () => {
  const anyFocus = fc
    .constantFrom(...Object.values(INSTRUMENTS))
    .chain(({ kind, low, high }) => {
      const place = fc
        .tuple(
          fc.integer({ min: low, max: high }),
          fc.integer({ min: -7, max: 7 }),
          fc.nat(),
        )
        .map(([midi, fifths, choice]) => {
          const spelling = spellMidi(midi, fifths);
          const ways = placementsOf(kind, spelling).filter(
            (way) => way.finger > 0 || way.hand.position === 1,
          );
          const { string, finger, hand } = ways[choice % ways.length];
          return { spelling, string, finger, position: hand.position };
        });
      const focus = fc.uniqueArray(place, {
        minLength: 1,
        maxLength: 3,
        selector: ({ spelling }) => midiOf(spelling),
      });
      return fc.record({ instrument: fc.constant(kind), focus });
    });
  fc.assert(
    fc.property(anyFocus, ({ instrument, focus }) => {
      const notes = fingered(instrument, focus);
      expect(notes).toHaveLength(Math.max(12, 8 * focus.length));
      for (const { spelling, string, finger, position } of focus) {
        const word = [spelling, string, finger, position].join('/');
        expect(
          notes.filter((note) => note === word).length,
        ).toBeGreaterThanOrEqual(4);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
