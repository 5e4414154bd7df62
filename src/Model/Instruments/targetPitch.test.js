import { defaultExercise } from '../Exercises/defaultExercise.js';
import { planExercise } from '../Exercises/planExercise.js';
import { keysOf } from '../Music/keys.js';
import { playNotes } from '../Pitch/testing/player.js';
import { scoreTake } from '../Scoring/testing/takes.js';
import { openStringCents, targetPitches } from './targetPitch.js';

function plan(instrument, tuning, choices) {
  const settings = { instrument, level: 'advanced', defaultBpm: 120, tuning };
  return planExercise(defaultExercise('scale', settings, choices));
}

const tenths = (cents) => Math.round(10 * cents) / 10;
const offsetOf = ({ targetCents, midi }) => tenths(targetCents - 100 * midi);

test('Pythagorean tuning goes by spelling, and an open string by its own', () => {
  const pitchOf = targetPitches('cello', { tuning: 'pythagorean' });
  expect(
    ['A4', 'Eb4', 'D#4', 'G#4'].map((spelling) => pitchOf({ spelling })),
  ).toEqual([6900, 6288.3, 6311.7, 6809.8].map((c) => expect.closeTo(c, 1)));
  expect(pitchOf({ spelling: 'B#1', string: 0, finger: 0 })).toBeCloseTo(
    3594.1,
    1,
  );
});

test('open strings are pure fifths or fourths from A, except under frets', () => {
  const tuned = (instrument) => openStringCents(instrument, 'just').map(tenths);
  expect(tuned('cello')).toEqual([3594.1, 4296.1, 4998, 5700]);
  expect(tuned('doubleBass')).toEqual([2802, 3300, 3798, 4296.1]);
  expect(tuned('guitar')).toEqual([4000, 4500, 5000, 5500, 5900, 6400]);
});

test('a drone proposes just tuning, and sounds the tonic in it', () => {
  const choices = { key: 'Eb', drone: true };
  const proposed = plan('violin', 'equal', choices);
  expect(proposed.exercise.params.tuning).toBe('just');
  expect(proposed.drone.midi).toBe(63);
  expect(offsetOf(proposed.drone)).toBe(-11.7);
  const declined = plan('violin', 'just', { ...choices, tuning: 'equal' });
  expect(declined.notes.map(offsetOf)).toEqual(Array(8).fill(0));
  expect(plan('violin', 'just', { key: 'Eb' }).drone).toBeNull();
});

test('just tuning gives way without a key, and on the guitar', () => {
  expect(plan('viola', 'just', { mode: 'chromatic' }).tuning).toBe(
    'pythagorean',
  );
  expect(plan('guitar', 'just', { drone: true }).tuning).toBe('equal');
});

// The player works in ratios, so that the test doesn't lean on the code's cents.
const JUST = { 0: 1, 2: 9 / 8, 3: 6 / 5, 4: 5 / 4, 5: 4 / 3, 7: 3 / 2 };
Object.assign(JUST, { 8: 8 / 5, 9: 5 / 3, 10: 9 / 5, 11: 15 / 8 });

function inOctaveOf(midi, hz) {
  const octaves = (midi - 69) / 12 - Math.log2(hz / 440);
  return hz * 2 ** Math.round(octaves);
}

function byFifthsHz(name) {
  const signs = name.match(/[#b]/g) ?? [];
  const sharps = signs[0] === 'b' ? -signs.length : signs.length;
  return 440 * 1.5 ** ('FCGDAEB'.indexOf(name[0]) - 4 + 7 * sharps);
}

function exactHz({ spelling, midi, string, finger }, tuning, tonic) {
  if (finger === 0) {
    return inOctaveOf(midi, byFifthsHz('GDAE'[string]));
  }
  const hz =
    tuning === 'just'
      ? byFifthsHz(tonic.spelling) * JUST[(midi - tonic.midi) % 12]
      : byFifthsHz(spelling);
  return inOctaveOf(midi, hz);
}

test.each([
  ['pythagorean', 'major'],
  ['pythagorean', 'harmonicMinor'],
  ['just', 'major'],
  ['just', 'naturalMinor'],
])(
  'exact %s playing is in tune at ±3 cents in every %s key',
  (tuning, mode) => {
    const sampleRate = 16000;
    for (const key of keysOf(mode)) {
      const { notes } = plan('violin', tuning, { key, mode, noteValue: 0.5 });
      const played = notes.map((note) => ({
        ...note,
        hz: exactHz(note, tuning, notes[0]),
      }));
      const verdicts = scoreTake(playNotes(played, { sampleRate }), notes, {
        sampleRate,
        toleranceCents: 3,
      });
      expect([key, ...verdicts.map(({ verdict }) => verdict)]).toEqual([
        key,
        ...Array(8).fill('inTune'),
      ]);
    }
  },
);
