import { INSTRUMENTS } from '../Instruments/instruments.js';
import { createPitchTracker } from '../Pitch/createPitchTracker.js';
import { toPcm } from '../Pitch/testing/player.js';
import { renderClick, sessionClick } from './click.js';

const sampleRate = 44100;

test.each(Object.keys(INSTRUMENTS))(
  'the click holds no pitch for two readings of a %s tuner',
  (instrument) => {
    const pitches = [];
    const tracker = createPitchTracker({
      sampleRate,
      instrument,
      onReading: ({ hz }) => pitches.push(hz),
    });
    for (let seed = 0; seed < 9; seed++) {
      const beat = new Float32Array(10007);
      beat.set(renderClick(sessionClick(seed, true), sampleRate), 5000);
      tracker.push(toPcm(beat.map((value) => 20000 * value)));
    }
    const held = pitches.filter(
      (hz, i) => hz && Math.abs(hz / pitches[i - 1] - 1) < 0.03,
    );
    expect(held).toEqual([]);
  },
);
