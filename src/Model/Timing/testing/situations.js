import { quarterNotes } from './plans.js';
import { simulateLoop } from './simulateLoop.js';

const room = { rt60Ms: 500 };

// Far from any true delay, so that a count-in that goes unheard shows.
const STALE_DELAY_MS = 430;

const BRIGHT = Array.from({ length: 20 }, (_, i) => 1 / (i + 1));

/** The ways in which a session must keep time, as `playThrough` takes them. */
export const SITUATIONS = {
  'click audible': { room },
  'faint click in a live room': {
    room: { ...room, directDb: -5 },
    speakerDb: -35,
  },
  'speaker that clips, 48 kHz': { room, clipAt: 0.2, sampleRate: 48000 },
  'headphones and a stored delay': { speakerDb: null },
  'metronome off': { room, metronome: false },
  'playing over the count-in': { room, speakerDb: -24, playsOver: true },
  'resumed after a pause': { room, firstNote: 3 },
  'playback 200 ms late': { room, startsAtMs: 350 },
  'late chunks in bursts': { room, burst: 6, lateMs: 100 },
  'headphones, late chunks in bursts': {
    speakerDb: null,
    burst: 6,
    lateMs: 100,
  },
};

/**
 * Plays quarter notes through the simulated loop, `behindMs` after each beat
 * is heard. With `playsOver`, a loud note sounds all through the count-in.
 */
export function playThrough({
  behindMs = 0,
  firstNote = 0,
  playsOver,
  ...options
}) {
  const plan = quarterNotes(options);
  const notes = plan.notes.slice(firstNote);
  const played = notes.map((note) => ({
    ...note,
    onsetMs: note.onsetMs + behindMs,
  }));
  if (playsOver) {
    const barMs = 4 * notes[0].durationMs;
    played.push({
      midi: 62,
      onsetMs: -barMs - 100,
      durationMs: barMs - 50,
      vibratoCents: 25,
      harmonics: BRIGHT,
    });
  }
  const delayMs = options.delayMs ?? 120;
  return simulateLoop(plan, {
    ...options,
    played,
    delayMs,
    fromMs: notes[0].onsetMs,
    storedDelayMs: options.speakerDb === null ? delayMs : STALE_DELAY_MS,
  });
}
