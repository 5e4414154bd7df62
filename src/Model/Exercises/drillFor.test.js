import fc from 'fast-check';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { midiOf, spellMidi } from '../Music/spelling.js';
import { drillFor } from './drillFor.js';
import { planExercise } from './planExercise.js';

const REQUEST = { level: 'beginner', bpm: 60, pacing: 'timed', seed: 1 };

test('sets a weak note among the neighbours of its key', () => {
  const { params } = drillFor({
    ...REQUEST,
    instrument: 'violin',
    focus: ['F#4'],
  });
  expect(params).toMatchObject({ key: 'G', focus: [66] });
  expect(new Set(params.notes)).toEqual(
    new Set(['D4', 'E4', 'F#4', 'G4', 'A4']),
  );
});

test('keeps a spelling that no major key has', () => {
  const { params } = drillFor({
    ...REQUEST,
    instrument: 'violin',
    focus: ['F##4'],
  });
  expect(params.notes.filter((note) => note === 'F##4')).toHaveLength(6);
  expect(params.notes).not.toContain('G4');
});

test('scores each weak note at least four times, never twice in a row', () => {
  const anyFocus = fc
    .constantFrom(...Object.values(INSTRUMENTS))
    .chain(({ kind, low, high }) => {
      const note = fc
        .tuple(
          fc.integer({ min: low, max: high }),
          fc.integer({ min: -7, max: 7 }),
        )
        .map(([midi, fifths]) => spellMidi(midi, fifths));
      const focus = fc.uniqueArray(note, {
        minLength: 1,
        maxLength: 5,
        selector: midiOf,
      });
      return fc.record({
        instrument: fc.constant(kind),
        focus,
        seed: fc.nat(),
      });
    });
  fc.assert(
    fc.property(anyFocus, (request) => {
      const { notes, unscored } = planExercise(
        drillFor({ ...REQUEST, ...request }),
      );
      expect(unscored).toEqual([]);
      expect(notes.length).toBeGreaterThanOrEqual(8);
      expect(notes.some((note, i) => note.midi === notes[i - 1]?.midi)).toBe(
        false,
      );
      for (const weak of request.focus) {
        const tries = notes.filter(({ spelling }) => spelling === weak);
        expect(tries.length).toBeGreaterThanOrEqual(4);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
