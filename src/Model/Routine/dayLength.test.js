import { defaultExercise } from '../Exercises/defaultExercise.js';
import { exerciseItem } from './dayItems.js';
import { easierThan } from './easierThan.js';
import { withinMinutes } from './withinMinutes.js';

const SETTINGS = { instrument: 'violin', level: 'beginner', defaultBpm: 60 };

// Two octaves up and down: 33 seconds in time, and 58 in Wait for me.
const exercise = defaultExercise('scale', SETTINGS, {
  key: 'G',
  octaves: 2,
  direction: 'upDown',
  pacing: 'timed',
});

function run(accuracyPct, durationSec = 33) {
  const pitch = { meanAbsCents: 25, toleranceCents: 20 };
  return { exercise, accuracyPct, rhythmPct: 100, durationSec, ...pitch };
}

test.each([
  [60, 100, true],
  [30, 100, false],
  [60, 50, false],
  [90, 50, true],
])(
  'with %i s left after a run of %i %%, a scale and its repeat fit: %s',
  (left, accuracyPct, fits) => {
    const done = { role: 'step', isDone: true, seconds: 300 - left };
    const next = exerciseItem('review', exercise);
    const day = { runs: [run(accuracyPct)], minutes: 5 };
    expect(withinMinutes([done, next], day, SETTINGS).includes(next)).toBe(
      fits,
    );
  },
);

test.each([
  [10, 0, { pacing: 'waiting', direction: 'upDown' }],
  [5, 0, { pacing: 'waiting', direction: 'up' }],
  [10, 560, { pacing: 'timed', direction: 'upDown', bpm: 48 }],
  [5, 230, { pacing: 'timed', direction: 'up', bpm: 48 }],
])('in %i minutes, %i s on, a poor run repeats as %j', (minutes, used, how) => {
  const runs = [run(90, used), run(40)];
  const { params } = easierThan(runs, [], { ...SETTINGS, minutes });
  expect(params).toMatchObject(how);
});
