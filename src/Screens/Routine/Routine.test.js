import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle, tap } from '../../../jest/render';
import { renderApp, restartApp } from '../../../jest/renderApp';
import { fakeMicrophone, fakeSystem } from '../../Device/testing/fakeDevice';
import { defaultExercise } from '../../Model/Exercises/defaultExercise';
import { planExercise } from '../../Model/Exercises/planExercise';
import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { targetPitches } from '../../Model/Instruments/targetPitch';
import { midiToHz } from '../../Model/Music/frequency';
import { playTone } from '../../Model/Pitch/testing/player';
import { hear } from '../../State/Microphone/testing/hear';
import { takeOf } from '../../State/Session/testing/takes';

// Quick, so that there is little sound to score.
const settings = { level: 'intermediate', defaultBpm: 200 };
const player = { instrument: 'violin', ...settings };
const A_MAJOR = planExercise(
  defaultExercise('scale', player, {
    key: 'A',
    octaves: 2,
    direction: 'upDown',
  }),
);
const A_STRING_FLAT = A_MAJOR.notes.map(({ string }) => ({
  cents: string === 2 ? -25 : 0,
}));

async function wait(seconds) {
  for (let second = 0; second < seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  await settle();
}

/** Starts the day, and skips the open strings. */
async function begin() {
  const app = await renderApp({ settings });
  await tap('Start today’s practice');
  await tap('Skip');
  await screen.findByText('Step 15');
  return app;
}

test('goes from one exercise to the next by itself, and resumes after a restart', async () => {
  const { repository } = await begin();
  await wait(7);
  await hear(takeOf(A_MAJOR));
  await screen.findByText('100%');
  expect(await screen.findByRole('alert')).toBeTruthy();
  expect(screen.getByText('Review')).toBeTruthy();
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSystem.keepAwakeCount).toBe(1);
  await wait(7);
  expect(fakeMicrophone.isOpen).toBe(true);

  await restartApp();
  await tap('Go on');
  await screen.findByText('Review');
  expect(await repository.listSessions({ profileId: 'violin' })).toHaveLength(
    1,
  );
});

test('a string that has slipped brings the check of the strings back', async () => {
  const { strings } = INSTRUMENTS.violin;
  await renderApp({ settings });
  await tap('Start today’s practice');
  for (const midi of strings) {
    await hear(playTone(midiToHz(midi, 440), 1500));
  }
  await screen.findByText('Step 15');
  await wait(7);
  await hear(takeOf(A_MAJOR, { changes: A_STRING_FLAT }));
  await screen.findByText('Open strings');
  await screen.findByText('Tune your A string');
  await wait(7);
  await hear(playTone(440, 1500));
  await screen.findByText('Starts in 7');
});

test('a card that says late also names the unmeasured delay', async () => {
  await begin();
  await wait(7);
  const changes = A_MAJOR.notes.map(({ onsetMs }) => ({
    onsetMs: onsetMs + 135,
  }));
  await hear(takeOf(A_MAJOR, { changes }));
  await screen.findByText('You were behind the beat');
  expect(screen.getByText(/^Or is it the audio delay/)).toBeTruthy();
});

test('a slipped string brings back a check that was skipped', async () => {
  await begin();
  await wait(7);
  await hear(takeOf(A_MAJOR, { changes: A_STRING_FLAT }));
  await screen.findByText('Open strings');
  await tap('Skip');
  await screen.findByText('Starts in 7');
});

test('a player in pure fifths is offered that tuning, and judged anew', async () => {
  const { repository } = await renderApp({
    settings: { ...settings, toleranceCents: 4 },
  });
  await tap('Start today’s practice');
  await tap('Skip');
  await wait(7);
  const pure = targetPitches('violin', { tuning: 'pythagorean' });
  const changes = A_MAJOR.notes.map((note) => ({
    cents: pure(note) - note.targetCents,
  }));
  await hear(takeOf(A_MAJOR, { changes }));
  await screen.findByText('Judge me by this tuning');
  await wait(10);
  expect(fakeMicrophone.isOpen).toBe(false);
  await tap('Judge me by this tuning');
  await hear(takeOf(A_MAJOR, { changes }));
  await screen.findByText('100%');
  await screen.findByText('Starts in 7');
  expect(screen.queryByText(/^Once more/)).toBeNull();
  expect((await repository.listProfiles()).pop().tuning).toBe('pythagorean');
});

test('the check of the strings stops listening when nobody comes', async () => {
  await renderApp({ settings });
  await tap('Start today’s practice');
  expect(fakeMicrophone.isOpen).toBe(true);
  await wait(120);
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSystem.keepAwakeCount).toBe(0);
  await tap('Go on');
  expect(fakeMicrophone.isOpen).toBe(true);
});

test('pauses when nobody plays, and saves nothing', async () => {
  const { repository } = await begin();
  await wait(7);
  await hear(new Int16Array(6 * fakeMicrophone.sampleRate));
  await screen.findByText(/^No playing was heard/);
  await wait(10);
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSystem.keepAwakeCount).toBe(0);
  expect(await repository.lastSession('violin')).toBeNull();

  await tap('Go on');
  expect(screen.getByText('Step 15')).toBeTruthy();
  await wait(3);
  expect(fakeMicrophone.isOpen).toBe(true);
});

test.each([
  ['Pause', () => tap('Pause')],
  ['leaving the app', () => act(() => fakeSystem.toBackground())],
])('%s holds the count, and End goes back', async (_, hold) => {
  await begin();
  await hold();
  await wait(10);
  expect(screen.getByText('Paused')).toBeTruthy();
  await tap('End');
  await screen.findByRole('button', { name: 'Start today’s practice' });
  expect(screen.getByText('skipped')).toBeTruthy();
});

test.each([
  ['Skip exercise', 'Review'],
  ['End', 'Start today’s practice'],
])('%s takes one tap during an exercise', async (label, shown) => {
  const { repository } = await begin();
  await wait(7);
  await hear(takeOf(A_MAJOR).slice(0, 5 * fakeMicrophone.sampleRate));
  await tap(label);
  await screen.findByText(shown);
  expect(fakeMicrophone.isOpen).toBe(false);
  expect((await repository.lastSession('violin')).state).toBe('aborted');
});

test('a day goes on past midnight, but not on a later morning', async () => {
  jest.setSystemTime(new Date(2026, 2, 3, 23, 59));
  await renderApp({ settings });
  await tap('Start today’s practice');
  for (const midi of INSTRUMENTS.violin.strings) {
    await hear(playTone(midiToHz(midi, 440), 1500));
  }
  await tap('Pause');
  jest.setSystemTime(new Date(2026, 2, 4, 0, 5));
  await tap('Skip');
  await screen.findByText('Review');

  await act(() => fakeSystem.toBackground());
  jest.setSystemTime(new Date(2026, 2, 5, 9));
  await act(() => fakeSystem.toForeground());
  await wait(1);
  expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
  await screen.findByRole('button', { name: 'Start today’s practice' });
});

test('a day that is skipped claims nothing, and more is one tap away', async () => {
  const choices = { routine: { minutes: 5 } };
  await renderApp({ settings: { choices } });
  await tap('Start today’s practice');
  while (screen.queryByRole('button', { name: 'Skip' })) {
    await tap('Skip');
  }
  await screen.findByText('Every exercise was skipped.');
  expect(screen.queryByText('Got better')).toBeNull();
  expect(screen.getByText('Play it with the beat to pass it.')).toBeTruthy();
  await tap('Practise 5 more minutes');
  await screen.findByText('Starts in 7');
});

test('homework is pinned in setup, comes first, and is removed on the path', async () => {
  await renderApp({ settings });
  await tap(/Scales/);
  fireEvent(await screen.findByLabelText('Homework'), 'valueChange', true);
  await settle();
  await restartApp();
  await screen.findByText('Homework: D major');

  await tap(/Your path/);
  await tap('Remove from homework: D major');
  await tap(/Step 17: B♭ major/);
  await tap('Go on from this step');
  await restartApp();
  await screen.findByText('Step 17: B♭ major, 2 octaves');
  expect(screen.queryByText(/^Homework/)).toBeNull();
});

test('Today says so when homework outlasts the minutes', async () => {
  const long = { mode: 'major', octaves: 2, direction: 'upDown', bpm: 30 };
  const homework = ['G', 'A', 'B'].map((key) => ({
    ...long,
    key,
    noteValue: 2,
  }));
  await renderApp({
    settings: { ...settings, choices: { routine: { minutes: 5, homework } } },
  });
  await screen.findByText('With the homework, today takes about 7 min.');
});

test('an ordinary session repeats by itself, and ends on its last result', async () => {
  const choices = { session: { repeats: true } };
  const { repository } = await renderApp({
    settings: { ...settings, choices },
  });
  const take = takeOf(planExercise(defaultExercise('scale', player)));
  await tap(/Scales/);
  await tap('Start');
  await hear(take);
  await screen.findByText('Once more');
  await wait(7);
  await hear(take);
  await tap('End');
  await screen.findByRole('button', { name: 'Repeat' });
  expect(await repository.listSessions({ profileId: 'violin' })).toHaveLength(
    2,
  );
});

test('a card names a fault, then says what to do, and then leaves it be', async () => {
  const choices = { session: { repeats: true } };
  await renderApp({ settings: { ...settings, choices } });
  const plan = planExercise(defaultExercise('scale', player));
  const changes = plan.notes.map(({ finger }) => ({
    cents: finger === 2 ? -30 : 0,
  }));
  await tap(/Scales/);
  await tap('Start');
  const said = [];
  for (let run = 0; run < 3; run++) {
    await hear(takeOf(plan, { changes }));
    await screen.findByText('Once more');
    await wait(1);
    said.push(screen.queryByRole('alert')?.props.children);
    await wait(6);
  }
  expect(said).toEqual([
    'Your second finger is too low',
    'Aim nearer the bridge.',
    undefined,
  ]);
});
