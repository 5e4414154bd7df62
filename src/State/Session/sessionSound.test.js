import { fakeMicrophone, fakeSpeaker } from '../../Device/testing/fakeDevice';
import { planExercise } from '../../Model/Exercises/planExercise';
import { mix, playNotes } from '../../Model/Pitch/testing/player';
import { droneWav } from '../../Model/Sound/drone';
import { loudspeaker } from '../../Model/Timing/testing/loudspeaker';
import { hear, start, verdictsOf, wait } from './testing/openSession';
import { scaleExercise } from './testing/takes';

const plan = planExercise(scaleExercise({ pacing: 'waiting', drone: true }));

test('a drone loops while the music waits, and only the player moves it on', async () => {
  fakeMicrophone.output = { kind: 'speaker', latencyMs: 30 };
  const session = await start(plan);
  expect(fakeSpeaker.played).toMatchObject([{ loop: true }]);

  const { sampleRate } = fakeMicrophone;
  const drone = loudspeaker(droneWav(plan.drone, 440, 4000), {
    sampleRate,
    length: 4 * sampleRate,
    atMs: 200,
    gain: 3000,
  });
  const [{ targetCents }] = plan.notes;
  const tonic = { midi: targetCents / 100, onsetMs: 3000, durationMs: 900 };
  const heard = mix(drone, playNotes([tonic], { lengthMs: 4000 }));
  await hear(heard.subarray(0, 3 * sampleRate));
  expect(session).toMatchObject({ results: [], pitches: [] });
  await hear(heard.subarray(3 * sampleRate));
  expect(verdictsOf(session)).toEqual(['inTune']);

  session.pause();
  expect(fakeSpeaker.loaded).toHaveLength(0);
});

test('a drone that cannot be played pauses the session', async () => {
  fakeSpeaker.failure = new Error('disk full');
  const session = await start(plan);
  expect(session).toMatchObject({ phase: 'paused', trouble: 'playbackFailed' });
  expect(fakeMicrophone.isOpen).toBe(false);
});

test('a microphone that the system silences pauses it, and says why', async () => {
  const session = await start(planExercise(scaleExercise()));
  fakeMicrophone.interrupt('silenced');
  await wait();
  expect(session).toMatchObject({
    phase: 'paused',
    trouble: 'microphoneSilenced',
  });
});
