import { fakeMicrophone } from '../../Device/testing/fakeDevice';
import { planExercise } from '../../Model/Exercises/planExercise';
import { localDay } from '../../Model/Statistics/days';
import { hear, start, verdictsOf, wait } from './testing/openSession';
import { scaleExercise, takeOf } from './testing/takes';

// Eight notes of 500 ms, and fifteen of them.
const scale = planExercise(scaleExercise());
const twoOctaves = planExercise(scaleExercise({ octaves: 2 }));
const waiting = planExercise(scaleExercise({ pacing: 'waiting' }));

/** Leaves out the notes from one index up to another. */
function without(from, to = 15) {
  return Object.fromEntries(
    Array.from({ length: to - from }, (_, i) => [from + i, null]),
  );
}

async function playUntil(plan, untilMs, changes, options) {
  const session = await start(plan, options);
  await hear(takeOf(plan, { untilMs, changes }));
  return session;
}

async function stop(session) {
  session.stop();
  await wait();
  return session.outcome.result;
}

test.each([
  ['stop', 200],
  ['pause', 200],
  ['pause', -50],
])(
  '%s %d ms after the last note completes the session',
  async (control, afterMs) => {
    const session = await playUntil(scale, 4000 + afterMs);
    expect(session.results).toHaveLength(7);
    session[control]();
    await wait();
    expect(session.outcome.result.state).toBe('completed');
    expect(session.outcome.result.notes).toHaveLength(8);
  },
);

test('a session that is killed after its last verdict stays completed', async () => {
  const { repository, outcome } = await playUntil(scale, 4500);
  expect(outcome).toBeNull();
  await repository.recoverSessions();
  expect(
    await repository.lastSession('violin', localDay(Date.now())),
  ).toMatchObject({
    state: 'completed',
    noteCount: 8,
  });
});

test('a pause just after a note keeps it, and resumes at the next', async () => {
  const session = await playUntil(scale, 2200);
  session.pause();
  expect(session.targetIndex).toBe(4);
  expect(verdictsOf(session)).toEqual(Array(4).fill('inTune'));
});

test('a note that a pause cut short counts if the session then stops', async () => {
  const session = await playUntil(scale, 1950);
  session.pause();
  expect(session.targetIndex).toBe(3);
  expect((await stop(session)).notes).toHaveLength(4);
  expect(session.outcome.sessionId).not.toBeNull();
});

test('a player who is a beat behind is followed past the end of the music', async () => {
  const changes = scale.notes.map(({ onsetMs }, i) => ({
    onsetMs: i < 3 ? onsetMs : onsetMs + 500,
  }));
  const { outcome, repository } = await playUntil(scale, 7000, changes);
  const { state, notes } = await repository.getSession(outcome.sessionId);
  expect(state).toBe('completed');
  expect(verdictsOf({ results: notes.slice(3) })).toEqual(
    Array(5).fill('late'),
  );
  expect(notes.every(({ centsOffset }) => Math.abs(centsOffset) < 5)).toBe(
    true,
  );
});

describe('the notes missed on the way to a button', () => {
  test('do not count after Stop', async () => {
    const session = await playUntil(twoOctaves, 4600, without(5));
    expect(verdictsOf(session)).toContain('missed');
    const { notes, state } = await stop(session);
    expect(state).toBe('aborted');
    expect(verdictsOf({ results: notes })).toEqual(Array(5).fill('inTune'));
  });

  test('are played again after Pause', async () => {
    const session = await playUntil(twoOctaves, 4600, without(5));
    session.pause();
    expect(session.targetIndex).toBe(5);
    expect(session.results).toHaveLength(5);
  });

  test('are only those of the last three seconds', async () => {
    const session = await playUntil(twoOctaves, 6850, without(5));
    expect((await stop(session)).notes).toHaveLength(8);
  });

  test('count once the player comes back in', async () => {
    const session = await playUntil(twoOctaves, 4450, without(5, 7));
    const { notes } = await stop(session);
    expect(verdictsOf({ results: notes }).slice(4, 8).join(' ')).toBe(
      'inTune missed missed inTune',
    );
  });

  test('count when the music runs to its end', async () => {
    const { outcome } = await playUntil(scale, 7000, without(6));
    expect(outcome.result.state).toBe('completed');
    expect(outcome.result.notes).toHaveLength(8);
  });
});

describe('a hands-free session', () => {
  const handsFree = { isHandsFree: true };

  test('stops when the player has left, with the notes that were played', async () => {
    const { outcome } = await playUntil(
      twoOctaves,
      7200,
      without(5),
      handsFree,
    );
    expect(outcome.result.state).toBe('aborted');
    expect(outcome.result.notes).toHaveLength(5);
  });

  test('stores nothing if nobody played', async () => {
    const { outcome } = await playUntil(scale, 7000, without(0), handsFree);
    expect(outcome.sessionId).toBeNull();
  });

  test('waits half a minute for a note', async () => {
    fakeMicrophone.sampleRate = 16000;
    const session = await start(waiting, handsFree);
    await fakeMicrophone.feedSilence(31000);
    await wait();
    expect(session.outcome.sessionId).toBeNull();
  });
});
