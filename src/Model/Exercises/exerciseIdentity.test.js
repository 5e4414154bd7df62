import { defaultExercise } from './defaultExercise.js';
import { drillFor } from './drillFor.js';
import { exerciseIdentity } from './exerciseIdentity.js';

const PLAYER = { instrument: 'violin', level: 'advanced', defaultBpm: 88 };

function identity(type, choices, player) {
  return exerciseIdentity(
    defaultExercise(type, { ...PLAYER, ...player }, choices),
  );
}

test('seed, tempo, note value and metronome make no new exercise', () => {
  const same = { bpm: 100, metronome: false };
  expect(identity('scale', { ...same, noteValue: 0.5 })).toBe(
    identity('scale'),
  );
  expect(identity('random', { ...same, seed: 1 })).toBe(
    identity('random', { seed: 2 }),
  );
});

test('instrument, material and pacing do', () => {
  const identities = [
    identity('scale'),
    identity('scale', {}, { instrument: 'viola' }),
    identity('scale', { key: 'D' }),
    identity('scale', { mode: 'naturalMinor' }),
    identity('scale', { octaves: 2 }),
    identity('scale', { position: 3 }),
    identity('scale', { direction: 'upDown' }),
    identity('scale', { pacing: 'waiting' }),
    identity('random'),
    identity('random', { high: 81 }),
    identity('random', { count: 8 }),
  ];
  expect(new Set(identities).size).toBe(identities.length);
});

test('drills on the same notes are the same exercise', () => {
  const drill = (focus, seed) =>
    exerciseIdentity(drillFor({ ...PLAYER, pacing: 'timed', focus, seed }));
  expect(drill(['F#4', 'C5'], 1)).toBe(drill(['C5', 'F#4'], 2));
  expect(drill(['F#4'], 1)).not.toBe(drill(['C5'], 1));
});

test('other bars of a piece are another exercise, but another tempo is not', () => {
  const piece = (params) =>
    exerciseIdentity({
      type: 'piece',
      instrument: 'cello',
      params: { pieceId: 'air', partId: 'P1', barFrom: 1, barTo: 8, ...params },
    });
  expect(piece({ tempoPct: 50 })).toBe(piece({ tempoPct: 100 }));
  expect(piece({ barTo: 4 })).not.toBe(piece());
});
