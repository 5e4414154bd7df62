import { createStackNavigator } from '@react-navigation/stack';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  renderScreen,
  settle,
  tap,
  testRepository,
} from '../../../jest/render';
import {
  fakeMicrophone,
  fakePermissions,
  fakeSpeaker,
  fakeSystem,
} from '../../Device/testing/fakeDevice';
import { planExercise } from '../../Model/Exercises/planExercise';
import { createPacer } from '../../Model/MusicXml/createPacer';
import { importedEntry } from '../../Model/Pieces/importedEntry';
import { packPiece } from '../../Model/Pieces/packPiece';
import { readBundledPiece } from '../../Model/Pieces/readBundledPiece';
import { playTone } from '../../Model/Pitch/testing/player';
import {
  heldNote,
  scaleExercise,
  shortOrchestra,
  takeOf,
} from '../../State/Session/testing/takes';
import { hear } from '../../State/Microphone/testing/hear';
import { LIGHT } from '../../Theme/themes';
import Session from './Session';

// Every text on the screen is a Label, so these show what has rendered.
const mockRendered = [];
jest.mock('../../Components/Label', () => {
  const Label = jest.requireActual('../../Components/Label').default;
  return function SpiedLabel(props) {
    mockRendered.push(props.children);
    return Label(props);
  };
});

const timed = planExercise(scaleExercise());
const waiting = scaleExercise({ pacing: 'waiting' });

const Stack = createStackNavigator();

function Elsewhere() {
  return null;
}

function Screens() {
  return (
    <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
      {['Setup', 'SessionResult', 'Metronome', 'Paywall'].map((name) => (
        <Stack.Screen key={name} name={name} component={Elsewhere} />
      ))}
      <Stack.Screen name="Session" component={Session} />
    </Stack.Navigator>
  );
}

/** Opens Session over another screen, so that there is a way back. */
async function open(exercise, settings) {
  const app = await renderScreen(Screens, { settings });
  act(() => app.navigation.navigate('Session', { exercise }));
  await settle();
  await settle();
  return app;
}

test('a scale runs from the count-in to its result', async () => {
  const { route, repository } = await open(timed.exercise);
  expect(screen.getByText('Count-in')).toBeTruthy();
  expect(screen.getByText('Start on C4')).toBeTruthy();
  expect(fakeSystem.keepAwakeCount).toBe(1);

  await hear(takeOf(timed));
  expect(route().name).toBe('SessionResult');
  expect(await repository.getSession(route().params.sessionId)).toMatchObject({
    state: 'completed',
    accuracyPct: 100,
  });
  expect(fakeSystem.keepAwakeCount).toBe(0);
});

test.each([
  [446, '+23 cents'],
  [443.6, '+14 cents'],
])('%d Hz against A4 is red and sharp', async (hz, cents) => {
  const plan = planExercise(scaleExercise({ key: 'A', startOctave: 4 }));
  await open(plan.exercise, { toleranceCents: 5 });
  const take = takeOf(plan, { untilMs: 900, changes: { 0: { hz }, 1: null } });
  const inFirstNote = take.length - fakeMicrophone.sampleRate / 2;

  await hear(take.subarray(0, inFirstNote));
  expect(screen.getByText(cents)).toBeTruthy();
  expect(screen.getByLabelText('Beat 1 of 4')).toBeTruthy();
  expect(screen.getByTestId('needle')).toHaveStyle({
    backgroundColor: LIGHT.colors.off,
  });
  await hear(take.subarray(inFirstNote));
  expect(screen.getByText('Sharp')).toBeTruthy();
  expect(screen.getByText(`A4 · ${cents}`)).toBeTruthy();
});

test('readings render the read-out and nothing else', async () => {
  await open(waiting);
  mockRendered.length = 0;
  for (const hz of [440, 445, 450]) {
    await hear(playTone(hz, 300));
  }
  expect(mockRendered).toContain('A4');
  const READOUT = /^(A4|Listening…|Wrong note: play C4|.* cents|.* Hz)$/;
  expect(mockRendered.filter((text) => !READOUT.test(text))).toEqual([]);
});

test('the Metronome button pauses, and the session is there afterwards', async () => {
  const { route, navigation } = await open(timed.exercise);
  await hear(takeOf(timed, { untilMs: 1400 }));
  await tap('Metronome');
  expect(route().name).toBe('Metronome');
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSystem.keepAwakeCount).toBe(0);

  act(navigation.goBack);
  expect(await screen.findByText('You will be counted in at E4.')).toBeTruthy();
  await tap('Resume');
  expect(screen.getByText('Start on E4')).toBeTruthy();
});

test('a pause in the count-in starts again from the top, with its sound ready', async () => {
  await open(timed.exercise);
  await hear(takeOf(timed, { untilMs: -700 }));
  await tap('Pause');
  expect(screen.getByText('You will be counted in at C4.')).toBeTruthy();
  await waitFor(() => expect(fakeSpeaker.loaded.length).toBe(1));
  expect(fakeSpeaker.playing).toHaveLength(0);
});

test.each(['Pause', 'Back'])(
  '%s after the last verdict opens the result',
  async (name) => {
    const { route, repository } = await open(timed.exercise);
    await hear(takeOf(timed, { untilMs: timed.durationMs + 500 }));
    await tap(name);
    expect(await repository.getSession(route().params.sessionId)).toMatchObject(
      {
        state: 'completed',
      },
    );
  },
);

test('a far wrong note is sent to the target, not to its nearest octave', async () => {
  await open(waiting);
  await hear(playTone(415.3, 300));
  expect(screen.getByText('Wrong note: play C4')).toBeTruthy();
});

test('praise goes once the next note is played wrong', async () => {
  await open(waiting);
  await hear(heldNote(60));
  expect(screen.getByText('In tune')).toBeTruthy();
  await hear(heldNote(62, -40));
  expect(screen.queryByText('In tune')).toBeNull();
});

test('a beginner is told where the awaited note is', async () => {
  await open(waiting, { level: 'beginner' });
  expect(screen.getByText('G string, finger 3')).toBeTruthy();
});

test('the note to start on goes once it is due', async () => {
  await open(timed.exercise);
  await hear(takeOf(timed, { untilMs: 700 }));
  expect(screen.getByText('Note 2 of 8')).toBeTruthy();
  expect(screen.queryByText(/Start on/)).toBeNull();
});

test('a microphone that never opens pauses, and says so', async () => {
  let letOpen;
  fakeMicrophone.opensAfter = new Promise((resolve) => (letOpen = resolve));
  await open(waiting);
  expect(screen.queryByText('Listening…')).toBeNull();
  expect(await screen.findByText(/could not be opened/)).toBeTruthy();
  letOpen();
  await settle();
  expect(fakeMicrophone.isOpen).toBe(false);
});

test('by ear, there is no needle or verdict until the result', async () => {
  const plan = planExercise(scaleExercise({ byEar: true }));
  await open(plan.exercise);
  await hear(takeOf(plan, { untilMs: 1400, changes: { 1: { cents: 40 } } }));
  expect(screen.getByText(/Your marks come at the end/)).toBeTruthy();
  expect(screen.queryByTestId('needle')).toBeNull();
  expect(screen.queryByText(/Sharp|In tune|cents/)).toBeNull();
});

test('Stop after a pause does not bring the needle back', async () => {
  const { route } = await open(timed.exercise);
  expect(mockRendered).toContain('Listening…');
  await tap('Pause');
  mockRendered.length = 0;
  await tap('Stop');
  expect(route().name).toBe('SessionResult');
  expect(mockRendered).not.toContain('Listening…');
});

test('a call pauses, and says so', async () => {
  await open(timed.exercise);
  act(() => fakeMicrophone.interrupt());
  expect(await screen.findByText(/A call or another app/)).toBeTruthy();
  expect(fakeSystem.keepAwakeCount).toBe(0);
});

describe('going back', () => {
  test('just leaves before the first verdict', async () => {
    const { route } = await open(timed.exercise);
    await tap('Back');
    expect(route().name).toBe('Setup');
    expect(fakeMicrophone.isOpen).toBe(false);
    expect(fakeSpeaker.loaded).toHaveLength(0);
  });

  test('later pauses and asks, and keeps the notes', async () => {
    const { route, navigation, repository } = await open(timed.exercise);
    await hear(takeOf(timed, { untilMs: 2400 }));
    act(navigation.goBack);
    await tap('Keep practising');
    expect(screen.getByText('Paused')).toBeTruthy();

    await tap('Back');
    await tap('Stop and see the result');
    expect(await repository.getSession(route().params.sessionId)).toMatchObject(
      {
        state: 'aborted',
        noteCount: 5,
      },
    );
  });
});

test('a session that is torn down saves its notes', async () => {
  const { repository } = await open(timed.exercise);
  await hear(takeOf(timed, { untilMs: 2400 }));
  screen.unmount();
  await settle();
  expect(await repository.lastSession('violin')).toMatchObject({
    noteCount: 5,
  });
  expect(fakeMicrophone.isOpen).toBe(false);
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

describe('without the microphone', () => {
  async function returnWith(status) {
    fakePermissions.status = status;
    act(() => fakeSystem.toForeground());
    await settle();
    await settle();
  }

  test('a card blocks the session until it is allowed', async () => {
    fakePermissions.status = 'blocked';
    await open(timed.exercise);
    await tap('Open settings');
    expect(fakePermissions.settingsOpenedCount).toBe(1);
    expect(fakeMicrophone.startCount).toBe(0);

    await returnWith('granted');
    expect(screen.getByText('Count-in')).toBeTruthy();
  });

  test('withdrawn in mid-session, the notes so far are kept', async () => {
    await open(timed.exercise);
    await hear(takeOf(timed, { untilMs: 1400 }));
    act(() => fakeSystem.toBackground());
    await returnWith('denied');
    await tap('Continue');
    expect(screen.getByText('You will be counted in at E4.')).toBeTruthy();
    expect(screen.queryByText('You left the app.')).toBeNull();
  });
});

test('while waiting, the target can be heard without being scored, or skipped', async () => {
  await open(waiting);
  await tap('Hear note');
  expect(fakeSpeaker.playing).toHaveLength(1);
  expect(screen.getByText('Listen, then play')).toBeTruthy();
  await hear(playTone(261.63, fakeSpeaker.playing[0].durationMs + 50));
  expect(screen.queryByText('Listen, then play')).toBeNull();
  expect(screen.getByText('Play C4')).toBeTruthy();

  await hear(new Int16Array(fakeMicrophone.sampleRate / 5));
  await hear(heldNote(60));
  expect(screen.getByText('In tune')).toBeTruthy();
  await tap('Skip');
  expect(screen.getByText('Missed')).toBeTruthy();
  expect(screen.getByText('Play E4')).toBeTruthy();
});

test('Skip ends the tone, and the next note is heard at once', async () => {
  await open(waiting);
  await tap('Hear note');
  await tap('Skip');
  expect(fakeSpeaker.playing).toHaveLength(0);
  await hear(heldNote(62));
  expect(screen.getByText('Note 3 of 8')).toBeTruthy();
});

test('an orchestra plays on through silence, and every note is missed', async () => {
  const plan = shortOrchestra();
  const { route, repository } = await open(plan.exercise);
  await screen.findByText('Count-in');
  await hear(takeOf({ ...plan, notes: [] }));

  const { notes, state } = await repository.getSession(
    route().params.sessionId,
  );
  expect(state).toBe('completed');
  expect(notes.map(({ verdict }) => verdict)).toEqual(
    plan.notes.map(() => 'missed'),
  );
});

test('an import never starts without PRO', async () => {
  const piece = readBundledPiece('solo-ode-to-joy');
  const entry = importedEntry(piece, 'mine.xml', 'violin');
  await (
    await testRepository()
  ).addPiece(
    { ...entry, id: 'mine', musicXml: 'mine', createdAt: 0 },
    await packPiece(piece, createPacer()),
  );
  const { route } = await open({
    type: 'piece',
    instrument: 'violin',
    params: { pieceId: 'mine' },
  });
  await tap('See PRO');
  expect(route().name).toBe('Paywall');
  expect(fakeMicrophone.startCount).toBe(0);
});
