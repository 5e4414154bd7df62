import { seededRandom } from '../../Music/random.js';
import {
  amplitudeOf,
  chunksOf,
  mix,
  playNotes,
} from '../../Pitch/testing/player.js';
import { backingFor } from '../../Sound/backingFor.js';
import { createTimedRun, POLL_MS } from '../createTimedRun.js';
import { loudspeaker } from './loudspeaker.js';
import { reverberate } from './room.js';

const CHUNK = 1024;

const DEFAULTS = {
  sampleRate: 44100,
  referenceHz: 440,
  toleranceCents: 10,
  seed: 1,
  fromMs: 0,
  // From the position that the player reports to the microphone.
  delayMs: 120,
  storedDelayMs: 0,
  // From the microphone's first sample to the start of playback.
  startsAtMs: 150,
  ppm: 0,
  // The level of the file's full scale at the microphone; null is headphones.
  speakerDb: -12,
  clipAt: 1,
  // The volume is raised only after the count-in.
  isCountInMuted: false,
  // The speaker's gain at a time of the plan, if it changes.
  volumeAt: null,
  room: null,
  // Notes as `playNotes` takes them, in plan time as the player hears it.
  played: [],
  playerDb: -24,
  noiseDb: -60,
  // Each chunk is up to `lateMs` late, and they come `burst` at a time.
  lateMs: 0,
  burst: 1,
  // A position is up to this old when it arrives.
  staleMs: 8,
};

/** The microphone's time, in ms, at which a time of the plan is heard. */
export function heardAtMs({ startsAtMs, delayMs, ppm, backing }, planMs) {
  return startsAtMs + delayMs + (planMs - backing.startMs) / (1 + ppm / 1e6);
}

/** Completes a description of the loop; see DEFAULTS. */
export function loopFor(plan, options) {
  const loop = { ...DEFAULTS, ...options, plan };
  loop.output ??= { kind: loop.speakerDb === null ? 'bluetooth' : 'speaker' };
  loop.backing ??= backingFor(plan, loop);
  loop.lengthMs ??= heardAtMs(loop, plan.durationMs + 700);
  return loop;
}

/** What reaches the microphone from the speaker. */
export function speakerSound(loop) {
  const { backing, lengthMs, sampleRate, speakerDb, room, seed } = loop;
  return loudspeaker(backing.wav, {
    ...loop,
    length: Math.round((lengthMs * sampleRate) / 1000),
    atMs: heardAtMs(loop, backing.startMs),
    gain: amplitudeOf(speakerDb),
    room: room && { ...room, seed },
    volumeAt: loop.isCountInMuted
      ? (ms) => Number(ms >= heardAtMs(loop, backing.fromMs))
      : loop.volumeAt && ((ms) => loop.volumeAt(ms - heardAtMs(loop, 0))),
  });
}

/** What reaches the microphone from the player, with the room's noise. */
export function playerSound(loop) {
  const { played, playerDb, sampleRate, room, seed } = loop;
  const notes = played.map((note) => ({
    ...note,
    onsetMs: heardAtMs(loop, note.onsetMs),
  }));
  const dry = playNotes(notes, { ...loop, levelDb: playerDb });
  return room && played.length > 0
    ? reverberate(dry, { sampleRate, rt60Ms: room.rt60Ms, seed: seed + 1000 })
    : dry;
}

export function microphoneSound(loop) {
  const player = playerSound(loop);
  return loop.speakerDb === null
    ? mix(player)
    : mix(player, speakerSound(loop));
}

/**
 * Feeds a run its chunks and positions, each at the time of its arrival.
 *
 * @param {Function} [createRun] `createTimedRun`, or the like of it.
 * @returns {{verdicts, measuredMs, nowMs, result}} `measuredMs` is null if no
 *   delay was measured; `result` is what `finish` returned.
 */
export function runLoop(loop, pcm, createRun = createTimedRun) {
  const { sampleRate, startsAtMs, ppm, lateMs, burst, staleMs } = loop;
  const random = seededRandom(loop.seed);
  const byIndex = new Map();
  let measuredMs = null;
  let wallMs = 0;
  const run = createRun({
    plan: loop.plan,
    backing: loop.backing,
    sampleRate,
    referenceHz: loop.referenceHz,
    toleranceCents: loop.toleranceCents,
    output: loop.output,
    storedDelayMs: loop.storedDelayMs,
    clock: () => wallMs,
    onVerdict: (verdict) => byIndex.set(verdict.index, verdict),
    onDelayMeasured: (ms) => (measuredMs = ms),
  });

  let pollAtMs = POLL_MS * random();
  let arrivalMs = 0;
  chunksOf(pcm, CHUNK).forEach((chunk, index) => {
    if (index % burst === 0) {
      const recordedMs = (1000 * (index + burst) * CHUNK) / sampleRate;
      arrivalMs = Math.max(arrivalMs, recordedMs + lateMs * random() ** 2);
    }
    for (; pollAtMs < arrivalMs; pollAtMs += POLL_MS) {
      wallMs = pollAtMs;
      const playedMs = wallMs - staleMs * random() - startsAtMs;
      run.reportPosition(playedMs > 0 ? playedMs * (1 + ppm / 1e6) : null);
    }
    wallMs = arrivalMs;
    run.push(chunk);
  });
  const nowMs = run.nowMs();
  const result = run.finish();
  return { verdicts: [...byIndex.values()], measuredMs, nowMs, result };
}

/** Plays a plan through a simulated speaker, player and microphone. */
export function simulateLoop(plan, options, createRun) {
  const loop = loopFor(plan, options);
  return runLoop(loop, microphoneSound(loop), createRun);
}
