import { planOf, sessionOf } from '../Advice/testing/pupils.js';
import { simulatedPlayer } from '../Statistics/testing/simulatedPlayer.js';
import { adviceToTell } from './adviceToTell.js';

const plan = planOf('scale', 'violin', 'intermediate', { key: 'D' });
const play = simulatedPlayer(1, { spread: 0, spreadMs: 0 });
const notes = play(plan.notes, { lean: ({ finger }) => -30 * (finger === 2) });
const run = (more) => sessionOf(plan, notes, { state: 'completed', ...more });
const STOPPED = { state: 'aborted' };

test.each([
  ['the fault', 'at first', []],
  ['the remedy', 'after one card', [{}]],
  ['nothing', 'after two', [{}, {}]],
  ['the fault', 'after stopped runs, which get no advice', [STOPPED, STOPPED]],
  ['the remedy', 'after one card and a stop', [STOPPED, {}]],
  ['the fault', 'on a new day', [{ day: -1 }, { day: -1 }]],
])('tells %s %s', (told, _, before) => {
  const advice = adviceToTell(run(), before.map(run), ({ kind }) => kind);
  const part = advice?.wasJustTold ? 'the remedy' : 'the fault';
  expect(advice ? part : 'nothing').toBe(told);
});

test.each([
  ['finger', { lean: ({ finger }) => -16 * (finger === 2) }],
  ['early', { lateMs: -95 }],
])('after flawless runs, %s is told once a day', (kind, habits) => {
  const playWell = simulatedPlayer(1, {
    spread: 0,
    spreadMs: 0,
    toleranceCents: 20,
  });
  const on = (day) =>
    run({ day, notes: playWell(plan.notes, habits), toleranceCents: 20 });
  const toldAfter = (...days) =>
    adviceToTell(on(1), days.map(on), (advice) => advice.kind).kind;
  expect(toldAfter(0, 0, 0, 0)).toBe(kind);
  expect(toldAfter(1, 0, 0, 0, 0)).toBe('clean');
  expect(toldAfter(1, 1, 1, 0, 0, 0, 0)).toBe('clean');
});
