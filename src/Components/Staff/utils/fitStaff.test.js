import { defaultExercise } from '../../../Model/Exercises/defaultExercise';
import { planExercise } from '../../../Model/Exercises/planExercise';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { keysOf } from '../../../Model/Music/keys';
import { layoutScore } from '../../../Model/Notation/layoutScore';
import { scrollTrack } from '../../../Model/Notation/scrollTrack';
import { fitScrolling } from './fitStaff';

// The staff's share of a screen that is 360 points wide.
const SIZE = { width: 344, height: 260 };
const EXERCISES = [
  ['scale', { octaves: 2, direction: 'upDown' }],
  ['scale', { pacing: 'waiting' }],
  ['scale', { noteValue: 2, pattern: 'arpeggio', octaves: 2 }],
  ['scale', { rhythm: 'dotted' }],
  ['random', { seed: 1234 }],
];

test.each(Object.keys(INSTRUMENTS))(
  'a phone shows six notes ahead on the %s',
  (instrument) => {
    const settings = { instrument, level: 'intermediate', defaultBpm: 72 };
    for (const key of keysOf('major')) {
      for (const [type, choices] of EXERCISES) {
        const plan = planExercise(
          defaultExercise(type, settings, { key, ...choices }),
        );
        const layout = layoutScore(plan.score);
        const track = scrollTrack(layout, plan.score.tempos);
        const { ahead, band } = fitScrolling(layout, track, plan, SIZE);
        const hidden = track.noteXs.filter(
          (x, index) => x - track.noteXs[index - 6] > ahead,
        );
        expect([key, choices, hidden]).toEqual([key, choices, []]);
        expect(band.scale).toBeGreaterThanOrEqual(0.95);
      }
    }
  },
);
