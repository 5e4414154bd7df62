// Labels what the listener hears in a take, from the take's known truth.
import { foldCents } from '../../src/Model/Music/frequency.js';
import { createListener } from '../../src/Model/Scoring/createListener.js';
import { slot } from '../../src/Model/Scoring/createTrace.js';

const SAME_CENTS = 60;
// A note may ring on for this long, and is then neither string nor voice.
const RINGING_MS = 400;
// Every sound counts alike, so its later frames count less.
const FIRST_FRAMES = 6;

/** The notes as they were really played. */
function playedIn({ exercise, truth }) {
  return exercise.notes
    .map(({ midi, onsetMs, durationMs }, i) => ({
      isPlayed: truth.notes[i].verdict !== 'missed',
      cents: 100 * midi + (truth.notes[i].centsOffset ?? 0),
      onsetMs: onsetMs + (truth.notes[i].onsetErrorMs ?? 0),
      durationMs,
    }))
    .filter(({ isPlayed }) => isPlayed);
}

function noteAt(played, ms, cents, tailMs = 0) {
  return played.findLast(
    (note) =>
      ms > note.onsetMs &&
      ms < note.onsetMs + note.durationMs + tailMs &&
      Math.abs(foldCents(cents - note.cents)) < SAME_CENTS,
  );
}

function listenTo({ exercise, samples, sampleRate }, onHeard) {
  const listener = createListener(
    { ...exercise, sampleRate },
    () => false,
    (frame) => onHeard(frame, listener),
  );
  listener.push(samples);
}

/** Frames of played notes, against the other pitches in takes with talk. */
export function voiceExamples(take) {
  const hasTalk = /talk|count/i.test(take.truth.condition);
  const played = playedIn(take);
  const examples = [];
  listenTo(take, ({ atMs, sound, voiceCues }, { trace }) => {
    const cents = trace.cents[slot(trace.count - 1)];
    const isTrue = Boolean(noteAt(played, atMs, cents));
    const isTalk = hasTalk && !noteAt(played, atMs, cents, RINGING_MS);
    if (sound && (isTrue || isTalk)) {
      const share = Math.min(1, FIRST_FRAMES / sound.frames);
      examples.push({ cues: { ...voiceCues }, isTrue, share });
    }
  });
  return examples;
}
