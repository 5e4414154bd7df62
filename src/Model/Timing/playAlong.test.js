import { INSTRUMENTS } from '../Instruments/instruments.js';
import { createPlayAlong, playAlongPlan } from './playAlong.js';
import { simulateLoop } from './testing/simulateLoop.js';

const HUMAN = [10, -25, 30, 0, -15, 20, -20, 5];

/** Plays a short note at each of `errorsMs` after the heard click. */
function playAlong(instrument, errorsMs, options) {
  const plan = playAlongPlan(instrument);
  const played = errorsMs.map((ms, i) => ({
    midi: plan.notes[i].midi,
    onsetMs: plan.notes[i].onsetMs + ms,
    durationMs: 350,
  }));
  const loop = { speakerDb: null, played, ...options };
  return simulateLoop(plan, loop, createPlayAlong).result;
}

test.each(Object.keys(INSTRUMENTS).map((kind, i) => [kind, 110 * i]))(
  'with headphones, a %s finds a delay of %d ms',
  (instrument, delayMs) => {
    const result = playAlong(instrument, HUMAN, { delayMs });
    expect(result.source).toBe('player');
    expect(Math.abs(result.delayMs - delayMs)).toBeLessThanOrEqual(15);
  },
);

test('a fumbled note is left out', () => {
  const { delayMs } = playAlong('violin', [300, ...HUMAN.slice(1)], {
    delayMs: 200,
  });
  expect(Math.abs(delayMs - 200)).toBeLessThanOrEqual(15);
});

test('on the loudspeaker the click decides, however late the player is', () => {
  const late = HUMAN.map((ms) => ms + 150);
  const result = playAlong('cello', late, { delayMs: 90, speakerDb: -12 });
  expect(result.source).toBe('click');
  expect(Math.abs(result.delayMs - 90)).toBeLessThan(5);
});

test('too few notes, or scattered ones, set nothing', () => {
  expect(playAlong('violin', [0, 0, 0])).toEqual({
    delayMs: null,
    problem: 'notHeard',
  });
  expect(playAlong('violin', [0, 200, -150, 120, 300, -90, 60, 250])).toEqual({
    delayMs: null,
    problem: 'uneven',
  });
});

test.each([-300, -80, 560, 640, 790, 940, 1100, 1300])(
  'notes %d ms after their clicks are refused',
  (ms) => {
    const errorsMs = HUMAN.map((error) => error + ms);
    expect(playAlong('violin', errorsMs, { delayMs: 0 })).toEqual({
      delayMs: null,
      problem: 'outOfRange',
    });
  },
);
