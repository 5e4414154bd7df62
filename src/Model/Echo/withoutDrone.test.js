import { mix } from '../Pitch/testing/player.js';
import { droneWav } from '../Sound/drone.js';
import { toneWav } from '../Sound/toneWav.js';
import { loudspeaker } from '../Timing/testing/loudspeaker.js';
import { droneScale, simulateDrone, tryWithDrone } from './testing/drone.js';
import { withoutDrone } from './withoutDrone.js';

// A sample of what `npm run bench:sound -- drone` sweeps in full.
const SAMPLE = [
  ['violin', 'A', { speakerDb: -18, clipAt: 0.25, ppm: 40 }],
  ['cello', 'D', { speakerDb: -28, sampleRate: 48000 }],
];

const verdictsOf = (run) => run.verdicts.map(({ verdict }) => verdict);
const scoredIn = (run) => verdictsOf(run).filter((each) => each !== 'missed');

describe.each(['timed', 'waiting'])('a %s scale', (pacing) => {
  test.each(SAMPLE)(
    'on a silent %s in %s gets nothing scored',
    (instrument, key, speaker) => {
      const plan = droneScale(instrument, { key, pacing });
      expect(scoredIn(simulateDrone(plan, speaker))).toEqual([]);
    },
  );

  test.each(SAMPLE)(
    'on a %s in %s, 10 dB above the drone, gets its true verdicts',
    (instrument, key, speaker) => {
      const plan = droneScale(instrument, { key, pacing });
      const { played, expected } = tryWithDrone(plan, 1);
      const run = simulateDrone(plan, {
        ...speaker,
        played,
        playerAboveDb: 10,
      });
      expect(verdictsOf(run)).toEqual(expected);
    },
  );
});

const plan = droneScale('violin', { key: 'A', pattern: 'arpeggio', bpm: 60 });

function allOff(cents) {
  return plan.notes.map((note) => ({
    ...note,
    cents: note.targetCents - 100 * note.midi + cents,
  }));
}

test.each([
  [0, 10],
  [4, 10],
  [-14, 10],
  [15, -5],
])('the unison and fifth, %d cents off at %d dB, are measured', (cents, db) => {
  const { verdicts } = simulateDrone(plan, {
    speakerDb: -20,
    played: allOff(cents),
    playerAboveDb: db,
  });
  expect(verdicts).toHaveLength(4);
  for (const { centsOffset } of verdicts) {
    expect(Math.abs((centsOffset ?? Infinity) - cents)).toBeLessThan(2);
  }
});

test.each([
  ['turned up late', { isCountInMuted: true }],
  [
    'turned up, then down',
    { volumeAt: (ms) => (ms > 0 && ms < 3000 ? 1 : 0.2) },
  ],
  ['with a gap', { volumeAt: (ms) => (ms < 0 ? 1 : ms < 60 ? 0 : -1) }],
])('a drone %s is not scored', (_, speaker) => {
  expect(scoredIn(simulateDrone(plan, speaker))).toEqual([]);
});

test('a gap in the drone costs a player who goes on no verdict', () => {
  const waiting = droneScale('cello', { key: 'D', pacing: 'waiting' });
  const { played, expected } = tryWithDrone(waiting, 3);
  const run = simulateDrone(waiting, {
    speakerDb: -22,
    volumeAt: (ms) => (ms < 2200 ? 1 : ms < 2300 ? 0 : -1),
    played,
    playerAboveDb: 7,
  });
  expect(verdictsOf(run)).toEqual(expected);
});

test.each([
  ['violin', 'D', 10],
  ['doubleBass', 'A', 10],
  ['violin', 'C', 0],
  ['cello', 'E', 0],
])(
  'a %s in %s, %d dB above the drone, may never let it sound alone',
  (instrument, key, playerAboveDb) => {
    const waiting = droneScale(instrument, { key, pacing: 'waiting' });
    const { played, expected } = tryWithDrone(waiting, 2);
    const run = simulateDrone(waiting, {
      speakerDb: -24,
      aloneMs: 0,
      played,
      playerAboveDb,
    });
    expect(verdictsOf(run)).toEqual(expected);
  },
);

test("the app's tone on the tonic is not learnt as the drone", () => {
  const sampleRate = 16000;
  const at = (ms) => (ms * sampleRate) / 1000;
  const speaker = { sampleRate, length: at(3200), gain: 3000 };
  const heard = mix(
    loudspeaker(droneWav(plan.drone, 440, 4000), { ...speaker, atMs: 100 }),
    loudspeaker(toneWav({ hz: 220, durationMs: 1500 }), {
      ...speaker,
      atMs: 1500,
    }),
  );
  const cleaned = [];
  const scorer = withoutDrone(
    () => ({ push: (piece) => cleaned.push(...piece), deafen() {} }),
    {
      sampleRate,
      referenceHz: 440,
      drone: plan.drone,
      output: { kind: 'speaker' },
    },
  );
  scorer.push(heard.subarray(0, at(1500)));
  scorer.deafen(1500);
  scorer.push(heard.subarray(at(1500)));
  const peakOf = (samples) => Math.max(...samples.slice(at(3100)));
  expect(peakOf(cleaned)).toBeLessThan(0.05 * peakOf(heard));
});

test('with Bluetooth headphones, nothing is taken from the player', () => {
  const { verdicts } = simulateDrone(plan, {
    output: { kind: 'bluetooth' },
    storedDelayMs: 120,
    played: allOff(0),
    playerAboveDb: 50,
    speakerDb: -70,
  });
  expect(verdictsOf({ verdicts })).toEqual(Array(4).fill('inTune'));
});
