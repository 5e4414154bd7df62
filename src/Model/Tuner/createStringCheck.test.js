import { createStringCheck } from './createStringCheck.js';

const VIOLIN = [5500, 6200, 6900, 7600];
const [G, D, A, E] = [0, 1, 2, 3];

function start({ targets = VIOLIN, toleranceCents = 20 } = {}) {
  const held = [];
  const check = createStringCheck({
    targets,
    toleranceCents,
    onHeld: (each) => held.push(each),
  });
  let atMs = 0;
  /** Plays a pitch, or slides to another, and returns every guidance. */
  function glide(from, to, ms) {
    return Array.from({ length: ms / 20 }, (_, n) => {
      atMs += 20;
      return check.hear(atMs, from + ((to - from) * 20 * n) / ms);
    });
  }
  return {
    held,
    glide,
    choose: check.choose,
    play: (cents, ms = 1000) => glide(cents, cents, ms).pop(),
    rest: (ms) => (atMs += ms),
  };
}

test.each([
  [-300, 'low'],
  [-100, 'low'],
  [-60, 'low'],
  [-18, 'low'],
  [-4, 'low'],
  [-3, 'inTune'],
  [3, 'inTune'],
  [4, 'high'],
  [60, 'high'],
  [100, 'farHigh'],
])('a string %d cents off is %s', (cents, state) => {
  VIOLIN.forEach((target, string) => {
    const { play, held } = start();
    expect(play(target + cents)).toMatchObject({ string, cents, state });
    expect(held[0].isTicked).toBe(state === 'inTune');
  });
});

test('a tolerance under 3 cents is the limit', () => {
  expect(start({ toleranceCents: 1 }).play(6902).state).toBe('high');
});

test('passing through the pitch, or touching it briefly, earns no tick', () => {
  const { glide, play, rest, held } = start();
  glide(6860, 6940, 2000);
  for (let pluck = 0; pluck < 3; pluck++) {
    rest(500);
    expect(play(6900, 400).state).toBe('close');
  }
  expect(held.filter(({ isTicked }) => isTicked)).toEqual([]);
});

test('a string that slips again loses its tick', () => {
  const { play, held } = start();
  play(6901);
  play(6880);
  play(6700);
  expect(held).toEqual([
    { string: A, cents: 1, isTicked: true },
    { string: A, cents: -20, isTicked: false },
    { string: A, cents: null, isTicked: false },
  ]);
});

test('a string wound on and on is never called the next one, too low', () => {
  const { glide } = start();
  const told = glide(6850, 7500, 6000).filter(({ cents }) => cents >= 80);
  expect(told.length).toBeGreaterThan(200);
  told.forEach((each) =>
    expect(each).toMatchObject({ string: A, state: 'farHigh' }),
  );
});

test('a chosen string is led home from afar, and then let go', () => {
  const { choose, play, held } = start();
  choose(A);
  expect(play(6400)).toMatchObject({ string: A, state: 'low' });
  expect(play(6200)).toMatchObject({ string: A, soundsLike: D });
  expect(held).toHaveLength(1);
  play(6900);
  expect(play(7590)).toMatchObject({ string: E, state: 'low' });
});

test('a harmonic above the strings counts as its string', () => {
  const cello = start({ targets: [3600, 4300, 5000, 5700] });
  expect(cello.play(6890)).toMatchObject({ string: 3, cents: -10 });
  // This one could be a slack A string, so it is not the G's octave.
  expect(start().play(VIOLIN[G] + 1200)).toMatchObject({ string: A });
});

test('a bow that wobbles just over the limit now and then earns its tick', () => {
  const { play, held } = start();
  for (let wobble = 0; wobble < 3; wobble++) {
    play(6900, 300);
    play(6904, 60);
  }
  expect(play(6900, 20).state).toBe('inTune');
  expect(held).toEqual([{ string: A, cents: 0, isTicked: true }]);
});

test('a plucked string, which starts sharp, is ticked as it settles', () => {
  const { glide, held } = start();
  glide(6909, 6901, 1500);
  expect(held.pop().isTicked).toBe(true);
});

test('a string that only wobbles into the limit earns no tick', () => {
  const { play, held } = start();
  for (let wobble = 0; wobble < 6; wobble++) {
    play(6895, 300);
    play(6898, 100);
  }
  expect(held.filter(({ isTicked }) => isTicked)).toEqual([]);
});
