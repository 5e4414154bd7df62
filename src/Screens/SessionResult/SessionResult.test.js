import { screen } from '@testing-library/react-native';

import {
  renderScreen,
  settle,
  tap,
  testRepository,
} from '../../../jest/render';
import { fakeDatabase, fakeSpeaker } from '../../Device/testing/fakeDevice';
import { drillFor } from '../../Model/Exercises/drillFor';
import { planExercise } from '../../Model/Exercises/planExercise';
import { pieceExercise } from '../../Model/Pieces/pieceExercise';
import { planPiece } from '../../Model/Pieces/planPiece';
import { readBundledPiece } from '../../Model/Pieces/readBundledPiece';
import {
  D_MAJOR,
  simulatedPlayer,
} from '../../Model/Statistics/testing/simulatedPlayer';
import { exerciseOf, resultOf } from '../../Storage/testing/practiceHistory';
import SessionResult from './SessionResult';

const SCALE = exerciseOf('scale', 'violin', { key: 'D' });
const DRILL = drillFor({
  instrument: 'violin',
  focus: [{ spelling: 'F#4' }],
  before: { tries: 2, inTune: 0, cents: 18 },
  level: 'advanced',
  bpm: 60,
  pacing: 'timed',
});
const MISSED = { verdict: 'missed', centsOffset: null, detectedHz: null };
const START = Date.UTC(2027, 0, 6, 12);
const play = simulatedPlayer(1, { spread: 0, spreadMs: 0 });

function leaning(cents) {
  return { lean: ({ spelling }) => cents[spelling] ?? 0 };
}

function scale(minute, habits, more) {
  return resultOf(SCALE, play(D_MAJOR, habits), START + minute * 60000, more);
}

function flatScales(count) {
  const habits = leaning({ 'F#4': -18 });
  return Array.from({ length: count }, (_, minute) => scale(minute, habits));
}

function show(params) {
  return renderScreen(SessionResult, { params, leadsTo: ['Session', 'Tabs'] });
}

/** Stores some results and opens the last. */
async function showLast(results) {
  const repository = await testRepository();
  for (const result of results) {
    await repository.finishSession(result);
  }
  return show({ sessionId: results.at(-1).id });
}

test('shows the figures and the worst notes, and names a wrong one', async () => {
  await showLast([scale(0, leaning({ E4: 20, 'F#4': -100 }))]);
  expect(await screen.findByText('75%')).toBeTruthy();
  expect(screen.getByText('15.0 cents')).toBeTruthy();
  expect(screen.getByLabelText('Sharp: 1')).toBeTruthy();
  expect(screen.getByText('E4 · Sharp, +20 cents')).toBeTruthy();
  expect(
    screen.getByLabelText('Note 3, F sharp 4: F instead of F♯, −100 cents'),
  ).toBeTruthy();
  expect(screen.getByText('D major has F♯')).toBeTruthy();
});

test('a tap on a note shows it, and plays two tones', async () => {
  await showLast([
    scale(0, { lateMs: 60, slideCents: -70, ...leaning({ B4: 10 }) }),
  ]);
  await tap(/^Note 6, B 4/);
  expect(
    screen.getByText(
      'Note 6 · first finger on the A string Played 496.7 Hz, target 493.9 Hz',
    ),
  ).toBeTruthy();
  expect(screen.getByText('B4 · In tune, +10 cents, 60 ms late')).toBeTruthy();
  expect(
    screen.getByRole('img', { name: /cents: −51 at first, \+10 at the end$/ }),
  ).toBeTruthy();
  await settle();
  expect(fakeSpeaker.played[0].durationMs).toBeGreaterThanOrEqual(1800);
});

test('a finding leads to a drill on its note', async () => {
  const { route } = await showLast(flatScales(7));
  await screen.findByText(
    'F♯4 sounded about 18 cents too low. Aim nearer the bridge.',
  );
  expect(screen.getByText(/88%, against 88% over the 5 sessions/)).toBeTruthy();
  await tap('Practise this');
  expect(route()).toMatchObject({
    name: 'Session',
    params: { exercise: { type: 'drill', params: { focus: [66] } } },
  });
});

test('a drill says whether its notes improved', async () => {
  const notes = play(planExercise(DRILL).notes, leaning({ 'F#4': -4 }));
  await showLast([resultOf(DRILL, notes, START)]);
  await screen.findByText('The drill helped');
  expect(
    screen.getByText(/^F♯4: 6 of 6 tries in tune. Before the drill: 0 of 2./),
  ).toBeTruthy();
});

test('open strings that are off lead to the Tuner', async () => {
  const { route } = await showLast([scale(0, { lean: () => -20 })]);
  await screen.findByText(/^Your D string sounded about 20 cents too low/);
  await tap('Open the Tuner');
  expect(route().params).toEqual({ screen: 'TunerTab' });
});

test('a note just outside the band does not read as on its edge', async () => {
  await showLast([scale(0, leaning({ E4: 12.02 }))]);
  expect(await screen.findAllByText('E4 · Sharp, +12.1 cents')).toBeTruthy();
});

test('an open string that was furthest off is not left to the fingers', async () => {
  await showLast([scale(0, leaning({ E4: 15, 'F#4': -15, A4: 24, D5: -14 }))]);
  await screen.findByText('Check your A4');
  expect(screen.getByText('Open the Tuner')).toBeTruthy();
  expect(screen.queryByText('Practise this')).toBeNull();
});

test('a drill in which nothing was heard blames no note', async () => {
  const notes = play(planExercise(DRILL).notes, { slips: 1 });
  await showLast([resultOf(DRILL, notes, START)]);
  await screen.findByText('Note by note');
  expect(screen.getByText('No notes were heard')).toBeTruthy();
  expect(screen.queryByText('Worst notes')).toBeNull();
  expect(screen.getAllByText(/12 notes/)).toHaveLength(1);
});

test('the trend tells the day’s sessions apart, and compares no dash', async () => {
  await showLast([scale(0, { slips: 1 }), scale(1)]);
  const chart = await screen.findByLabelText(/^Accuracy by session/);
  expect(chart.props['aria-label']).toMatch(/: \d+:\d\d.*, 0%/);
  expect(screen.queryByText(/against —/)).toBeNull();
});

test('a session without a beat says so, and counts no late notes', async () => {
  const exercise = exerciseOf('scale', 'violin', { pacing: 'waiting' });
  await showLast([scale(0, { lateMs: null }, { exercise })]);
  await screen.findByText('— not timed');
  expect(screen.queryByLabelText('Late: 0')).toBeNull();
});

test.each([
  [200, null],
  [300, 'Late: 8'],
])('notes %i ms behind the beat are never “0 Late”', async (lateMs, label) => {
  await showLast([scale(0, { lateMs })]);
  await screen.findByText('You were behind the beat');
  const late = screen.queryByLabelText(/^Late: /);
  expect(late && late.props['aria-label']).toBe(label);
});

test('a piece that has been deleted has no Repeat', async () => {
  const params = {
    pieceId: 'import-gone',
    title: 'Duo',
    barFrom: 1,
    barTo: 2,
    bpm: 60,
    pacing: 'timed',
  };
  const exercise = { type: 'piece', instrument: 'violin', params };
  await showLast([resultOf(exercise, play(D_MAJOR), START)]);
  await settle();
  expect(screen.getByRole('button', { name: 'Done' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Repeat' })).toBeNull();
});

test('Repeat replays the exercise', async () => {
  const { route } = await showLast([scale(0)]);
  await tap('Repeat');
  expect(route().params).toEqual({ exercise: SCALE });
});

test.each([0, 3])('a stop after %i notes is shown as not saved', async (n) => {
  const notes = play(D_MAJOR.slice(0, n));
  await show({ result: scale(0, {}, { state: 'aborted', notes }) });
  await screen.findByText('Not saved');
  expect(screen.queryByText('Try again')).toBeNull();
  expect(screen.queryByText('Delete session')).toBeNull();
});

test('a failed save is retried until it works', async () => {
  const result = scale(0);
  const { repository } = await show({ result });
  fakeDatabase.writeFailure = new Error('disk full');
  await tap('Try again');
  await screen.findByRole('alert', { name: 'Still not saved' });

  fakeDatabase.writeFailure = null;
  await tap('Try again');
  await screen.findByText('Delete session');
  expect(await repository.getSession(result.id)).toMatchObject(result);
});

test('a failed deletion says so and keeps the session', async () => {
  const { repository } = await showLast([scale(0)]);
  fakeDatabase.writeFailure = new Error('disk full');
  await tap('Delete session');
  await tap('Delete');
  await screen.findByText(/could not be deleted/);
  expect(await repository.lastSession('violin')).not.toBeNull();
});

test('a session that is gone says so', async () => {
  await show({ sessionId: 'gone' });
  expect(await screen.findByText('This session has been deleted')).toBeTruthy();
});

test.each([
  ['You lost your place in bar 6', [5, 6, 7], { isAdrift: true }],
  ['Watch the beat in bar 6', [5], { onsetErrorMs: -200 }],
  ['Let every note in bar 6 sound', [5], MISSED],
])('a piece is spoken of by its bars: %s', async (headline, places, fault) => {
  const piece = readBundledPiece('ensemble-ode-to-joy');
  const exercise = pieceExercise(piece, 'piece', 'violin', { barFrom: 5 });
  const notes = play(planPiece(piece, exercise, 'beginner').notes).map(
    (note) => (places.includes(note.index) ? { ...note, ...fault } : note),
  );
  await showLast([resultOf(exercise, notes, START)]);
  await screen.findByText(headline);
  expect(screen.getAllByText(/^Bar \d+ · /)).not.toEqual([]);
  expect(screen.queryByText(/^Note \d/)).toBeNull();
});
