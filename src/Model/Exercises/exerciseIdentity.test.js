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
    identity('scale', { key: 'G' }),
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

// Players' trends are stored under these very texts.
test('identities are those of release 1.0', () => {
  const drill = (spellings, bpm) => {
    const focus = spellings.map((spelling) => ({ spelling }));
    return exerciseIdentity(
      drillFor({ ...PLAYER, pacing: 'timed', focus, bpm }),
    );
  };
  const bars = { pieceId: 'air', partId: 'P1', staff: 1, barFrom: 1, barTo: 8 };
  const piece = (type, params) =>
    exerciseIdentity({
      type,
      instrument: 'cello',
      params: { ...bars, pacing: 'timed', ...params },
    });
  expect([
    identity('scale', { key: 'Bb', octaves: 2, direction: 'upDown' }),
    identity('random', { key: 'A' }),
    identity('random', { mode: 'chromatic', pacing: 'waiting' }),
    drill(['F#4', 'C5'], 1),
    drill(['C5', 'F#4'], 2),
    piece('piece', { tempoPct: 50, voice: null }),
    piece('orchestra', { voice: 0 }),
  ]).toEqual([
    'violin|scale|timed|Bb3|major|2|upDown|1',
    'violin|random|timed|A|major|56|102|16|advanced',
    'violin|random|waiting||chromatic|55|103|16|advanced',
    'violin|random|timed|drill|66|72',
    'violin|random|timed|drill|66|72',
    'cello|piece|timed|air|P1|1|1|8',
    'cello|orchestra|timed|air|P1|1|1|8|0',
  ]);
});

test('an unknown kind has no identity and no defaults', () => {
  const unknown = { type: 'etude', instrument: 'violin', params: {} };
  expect(() => exerciseIdentity(unknown)).toThrow('Unknown kind');
  expect(() => defaultExercise('etude', PLAYER)).toThrow('Unknown kind');
});
