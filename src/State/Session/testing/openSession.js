import { QueryClient } from '@tanstack/react-query';

import { testRepository } from '../../../../jest/render';
import { fakeMicrophone } from '../../../Device/testing/fakeDevice';
import { firstSettings } from '../../../Model/Settings/settings';
import { createSessionRecorder } from '../../History/createSessionRecorder';
import { createSession } from '../createSession';

export function wait(ms = 0) {
  return jest.advanceTimersByTimeAsync(ms);
}

/** A session with no screen: its state, controls and all that it displayed. */
export async function open(plan, options) {
  const settings = firstSettings('en');
  const repository = await testRepository();
  const session = { repository, beats: [], pitches: [], delays: [] };
  const { firstState, controls } = createSession({
    plan,
    settings,
    recorder: createSessionRecorder({
      repository,
      queryClient: new QueryClient(),
      exercise: plan.exercise,
      settings,
    }),
    display: {
      onState: (state) => Object.assign(session, state),
      onBeat: ({ beat }) => session.beats.push(beat),
      onReading: (_reading, pitch) => pitch && session.pitches.push(pitch),
      onTime() {},
      onHalt() {},
    },
    keepDelays: (delays) => session.delays.push(delays),
    ...options,
  });
  return Object.assign(session, firstState, controls);
}

export async function start(plan, options) {
  const session = await open(plan, options);
  session.play();
  await wait();
  return session;
}

export async function hear(samples) {
  await fakeMicrophone.feed(samples);
  await wait();
}

export function verdictsOf({ results }) {
  return results.map(({ verdict }) => verdict);
}
