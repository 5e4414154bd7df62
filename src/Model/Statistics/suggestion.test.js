import { defaultExercise } from '../Exercises/defaultExercise.js';
import { planExercise } from '../Exercises/planExercise.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { drillOn, suggestionFor } from './suggestion.js';

const settings = { instrument: 'violin', level: 'beginner', defaultBpm: 60 };
const scale = defaultExercise('scale', settings, {
  key: 'D',
  pacing: 'timed',
  metronome: false,
});
const drill = drillOn(['F#4'], settings, 1);
const flat = { kind: 'note', focus: ['F#4'] };
const tuning = { kind: 'tuning' };
const weakKeys = [{ key: 'D major' }, { key: 'Bb major' }];

function suggest(exercise, daysAgo, more) {
  const last = exercise && { exercise, day: 100 - daysAgo, startedAt: 5 };
  const history = { last, today: 100, finding: null, weakKeys: [], ...more };
  return suggestionFor(history, settings);
}

test.each([
  ['first', null, 0, {}, { type: 'scale' }],
  ['back', scale, 20, { finding: flat }, { type: 'scale' }],
  ['finding', scale, 1, { finding: flat }, { params: { focus: [66] } }],
  ['finding', scale, 0, { finding: tuning }, null],
  [
    'finding',
    scale,
    0,
    { finding: { kind: 'timing' } },
    { params: { key: 'D', metronome: true } },
  ],
  [
    'finding',
    { type: 'piece', params: { pieceId: 'gone' } },
    0,
    { finding: { kind: 'timing' } },
    { type: 'scale', params: { pacing: 'timed', metronome: true } },
  ],
  ['weakKey', scale, 1, { weakKeys }, { params: { key: 'D' } }],
  ['weakKey', scale, 0, { weakKeys }, { params: { key: 'Bb' } }],
  ['afterScale', scale, 1, { finding: tuning }, { type: 'random' }],
  ['warmUp', drill, 0, { finding: flat }, { type: 'scale' }],
])('case %#: the reason is %s', (reason, last, daysAgo, more, exercise) => {
  expect(suggest(last, daysAgo, more)).toMatchObject({ reason, exercise });
});

test.each(Object.keys(INSTRUMENTS))(
  'what follows a %s scale is playable',
  (instrument) => {
    const player = { ...settings, instrument };
    for (const mode of ['major', 'melodicMinor', 'chromatic']) {
      const exercise = defaultExercise('scale', player, { key: 'F#', mode });
      const last = { exercise, day: 1, startedAt: 5 };
      const next = suggestionFor({ last, today: 1, weakKeys: [] }, player);
      expect(planExercise(next.exercise).notes.length).toBeGreaterThan(7);
    }
  },
);
