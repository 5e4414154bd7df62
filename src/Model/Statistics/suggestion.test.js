import { defaultExercise } from '../Exercises/defaultExercise.js';
import { planExercise } from '../Exercises/planExercise.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { suggestionFor } from './suggestion.js';

const settings = { instrument: 'violin', level: 'beginner', defaultBpm: 60 };
const scale = defaultExercise('scale', settings, {
  key: 'D',
  pacing: 'timed',
  metronome: false,
});
const weakKeys = [{ key: 'D major' }, { key: 'Bb major' }];

function suggest(exercise, daysAgo, more) {
  const last = exercise && { exercise, day: 100 - daysAgo, startedAt: 5 };
  const history = { last, today: 100, weakKeys: [], ...more };
  return suggestionFor(history, settings);
}

test.each([
  ['first', null, 0, {}, { type: 'scale' }],
  ['back', scale, 20, {}, { type: 'scale' }],
  ['weakKey', scale, 1, { weakKeys }, { params: { key: 'D' } }],
  ['weakKey', scale, 0, { weakKeys }, { params: { key: 'Bb' } }],
  ['afterScale', scale, 1, {}, { type: 'random' }],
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
