import { QueryClient } from '@tanstack/react-query';

import { defaultExercise } from '../Model/Exercises/defaultExercise.js';
import { planExercise } from '../Model/Exercises/planExercise.js';
import { playNotes } from '../Model/Pitch/testing/player.js';
import { firstSettings } from '../Model/Settings/settings.js';
import { backingFor } from '../Model/Sound/backingFor.js';
import { openRepository } from '../Storage/openRepository.js';
import { backupOf, newPhone, restore } from '../Storage/testing/household.js';
import { settle } from './testing/Native/bridge';
import { PLATFORMS, startPhone } from './testing/Native/startPhone';

const SETTINGS = { ...firstSettings('en'), audioDelays: { wired: 90 } };
const CHOICES = {
  key: 'C',
  mode: 'major',
  octaves: 1,
  bpm: 100,
  pacing: 'timed',
};

// What the player does with each note, and the verdict it deserves.
const TAKE = [
  { verdict: 'inTune' },
  { verdict: 'sharp', cents: 35 },
  { verdict: 'inTune', cents: -8 },
  { verdict: 'flat', cents: -30 },
  { verdict: 'missed' },
  { verdict: 'late', lateMs: 260 },
  { verdict: 'inTune', cents: 12 },
  { verdict: 'inTune' },
];

function perform(plan, startMs) {
  const notes = plan.notes.flatMap((note, index) => {
    const { verdict, cents, lateMs = 0 } = TAKE[index];
    const onsetMs = note.onsetMs + lateMs;
    const durationMs = note.durationMs - lateMs;
    return verdict === 'missed'
      ? []
      : [{ ...note, cents, onsetMs, durationMs }];
  });
  return playNotes(notes, {
    startMs,
    lengthMs: startMs + plan.durationMs + 1000,
  });
}

async function startSession(platform) {
  const phone = startPhone(platform);
  const {
    createSessionRecorder,
  } = require('../State/History/createSessionRecorder');
  const { createSession } = require('../State/Session/createSession');
  const database = await require('./database').openDatabase();
  const repository = await openRepository(database);
  await repository.saveSettings(SETTINGS);

  const exercise = defaultExercise('scale', SETTINGS, CHOICES);
  const plan = planExercise(exercise);
  const shown = {};
  const { controls } = createSession({
    plan,
    settings: SETTINGS,
    recorder: createSessionRecorder({
      repository,
      queryClient: new QueryClient(),
      exercise,
      settings: SETTINGS,
    }),
    display: {
      onState: (state) => Object.assign(shown, state),
      onBeat() {},
      onTime() {},
      onReading() {},
      onHalt() {},
    },
    keepDelays() {},
  });
  controls.play();
  while (shown.phase === 'starting') {
    await settle();
  }

  const { startMs } = backingFor(plan, {
    fromMs: 0,
    referenceHz: SETTINGS.referenceHz,
  });
  const heardAtMs =
    phone.players.startLatencyMs - startMs + SETTINGS.audioDelays.wired;
  return {
    ...phone,
    repository,
    controls,
    shown,
    samples: perform(plan, heardAtMs),
  };
}

// iOS gives the audio session back on a timer, which must not outlive a test.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'Date'] });

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a scale goes from base64 chunks to saved rows', async () => {
    const { recorder, players, disk, repository, shown, samples } =
      await startSession(platform);
    await recorder.hear(samples);
    await settle();

    const saved = await repository.getSession(shown.outcome.sessionId);
    expect(saved.state).toBe('completed');
    expect(saved.notes.map(({ verdict }) => verdict)).toEqual(
      TAKE.map(({ verdict }) => verdict),
    );
    saved.notes.forEach(({ verdict, centsOffset, onsetErrorMs }, index) => {
      if (verdict !== 'missed') {
        const { cents = 0, lateMs = 0 } = TAKE[index];
        expect(Math.abs(centsOffset - cents)).toBeLessThan(1);
        expect(Math.abs(onsetErrorMs - lateMs)).toBeLessThan(35);
      }
    });
    expect(recorder.isRecording).toBe(false);
    expect([players.all.length, disk.files.size]).toEqual([0, 0]);

    const other = (await newPhone()).repository;
    await restore(other, await backupOf(repository));
    expect(await other.getSession(saved.id)).toEqual(saved);
  });

  test.each([
    ['a call', ({ recorder }) => recorder.interrupt('interrupted')],
    ['an app switch', ({ turn }) => turn('background')],
  ])('%s pauses it and frees the devices', async (_, disturb) => {
    const phone = await startSession(platform);
    const { recorder, players, controls, shown, samples } = phone;
    await recorder.hear(samples.subarray(0, samples.length / 2));
    disturb(phone);
    await settle();

    expect(shown.phase).toBe('paused');
    expect(recorder.isRecording).toBe(false);
    expect(players.all.some(({ isPlaying }) => isPlaying)).toBe(false);
    controls.stop();
    await settle();
  });
});
