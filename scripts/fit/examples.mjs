// Labels what the listener hears in a take, from the take's known truth.
import { foldCents } from '../../src/Model/Music/frequency.js';
import { continues } from '../../src/Model/Scoring/candidates.js';
import { createClickMask } from '../../src/Model/Scoring/createClickMask.js';
import { createListener } from '../../src/Model/Scoring/createListener.js';
import { slot } from '../../src/Model/Scoring/createTrace.js';
import { strokeCues } from '../../src/Model/Scoring/strokeCues.js';
import {
  newStrokeCues,
  STROKE_FRAMES,
} from '../../src/Model/Scoring/waiting/newStroke.js';

const SAME_CENTS = 60;
// A note may ring on for this long, and is then neither string nor voice.
const RINGING_MS = 400;
// Every sound counts alike, so its later frames count less.
const FIRST_FRAMES = 6;
// True onsets are this exact. A dip is weighed once this much has followed it.
const ONSET_MS = 75;
const HEARD_MS = 500;
// Repeats are rare among dips, and count this much more.
const REPEAT_SHARE = 5;
const STROKE_SHARE = 3;
// In Wait for me, a stroke matters only if a note can be held on either side.
const HOLD_MS = 250;

/** The notes as they were really played. */
function playedIn({ exercise, truth }) {
  return exercise.notes
    .map(({ midi, targetCents, onsetMs, durationMs }, i) => ({
      midi,
      isPlayed: truth.notes[i].verdict !== 'missed',
      cents: targetCents + (truth.notes[i].centsOffset ?? 0),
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
  const dueAt = (ms) => exercise.notes.findLast(({ onsetMs }) => onsetMs < ms);
  const listener = createListener(
    { ...exercise, sampleRate },
    (frame) => {
      mask.update(frame, 0);
      frame.hz = mask.covers ? null : frame.hz;
      return mask.disturbs;
    },
    (frame) => onHeard(frame, listener),
    () => dueAt(listener.trace.nowMs())?.targetCents,
  );
  const { clicksMs = [], notes } = exercise;
  const mask = createClickMask(listener.trace, clicksMs, notes[0].onsetMs);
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

/** Dips in level within one pitch: those where a note began, against the rest. */
export function repeatExamples(take) {
  const played = playedIn(take);
  const examples = [];
  // A bow that stops within a note and starts again is a new stroke as well.
  if (take.truth.condition === 'bowStops') {
    return examples;
  }
  const seen = new Set();
  listenTo(take, ({ atMs }, { trace, tones }) => {
    tones.forEach((tone, i) => {
      if (seen.has(tone) || atMs < tone.onsetMs + HEARD_MS) {
        return;
      }
      seen.add(tone);
      const note = noteAt(
        played,
        tone.onsetMs + ONSET_MS,
        tone.cents,
        RINGING_MS,
      );
      if (!note || !tone.attack || i === 0 || !continues(tones[i - 1], tone)) {
        return;
      }
      const sinceMs = tone.onsetMs - note.onsetMs;
      const isTrue =
        sinceMs < ONSET_MS &&
        Boolean(noteAt(played, note.onsetMs - ONSET_MS, tone.cents));
      const isNear = (other) =>
        other !== note && Math.abs(other.onsetMs - tone.onsetMs) < 2 * ONSET_MS;
      const isWithin = sinceMs > 2 * ONSET_MS && !played.some(isNear);
      if (isTrue || isWithin) {
        const cues = strokeCues(trace, tones[i - 1], tone, note.durationMs);
        examples.push({ cues, isTrue, share: isTrue ? REPEAT_SHARE : 1 });
      }
    });
  });
  return examples;
}

/** For Wait for me: the dip that plays a note again, against those within one. */
export function strokeExamples(take) {
  // A bow that stops and goes on sounds like a new stroke, and teaches nothing.
  const played = take.truth.condition === 'bowStops' ? [] : playedIn(take);
  const repeats = new Map();
  const others = [];
  listenTo(take, (_, { trace, tones }) => {
    const first = trace.count - 1 - STROKE_FRAMES;
    const i = tones.findIndex((tone) => tone.first === first);
    const { onsetMs, cents } = tones[i] ?? {};
    const note = noteAt(played, onsetMs + 2 * ONSET_MS, cents);
    const sinceMs = onsetMs - note?.onsetMs;
    if (i < 1 || !note || note.durationMs - sinceMs < HOLD_MS) {
      return;
    }
    const cues = newStrokeCues(trace, tones[i]);
    const isRepeat =
      sinceMs < 2 * ONSET_MS &&
      played[played.indexOf(note) - 1]?.midi === note.midi;
    // Several dips may lie near the onset, and one is enough.
    if (isRepeat && cues.rise > (repeats.get(note)?.cues.rise ?? -Infinity)) {
      repeats.set(note, { cues, isTrue: true, share: STROKE_SHARE });
    } else if (sinceMs > HOLD_MS) {
      others.push({ cues, isTrue: false, share: 1 });
    }
  });
  return [...repeats.values(), ...others];
}
