// From the events of a score to the notes that are played and listened for.

import { fingerLine } from '../Instruments/fingerLine.js';
import { midiOf } from '../Music/spelling.js';
import { isLongEnough } from './audibility.js';

/**
 * Joins tied events into what the player plays in one stroke. `isRepeat` marks
 * a pitch that was already sounding and gets no new attack.
 */
export function strokesOf(bars) {
  const strokes = [];
  let last = null;
  let isTied = false;
  function add(event) {
    const { pitches, start, duration } = event;
    const midis = pitches.map(midiOf);
    const isHeld =
      last !== null &&
      (isTied || Boolean(event.slurred)) &&
      midis.every((midi) => last.midis.includes(midi));
    if (midis.length === 0) {
      last = null;
    } else if (isTied && isHeld && midis.length === last.midis.length) {
      last.events.push(event);
      last.end = start + duration;
    } else {
      const end = start + duration;
      last = { midis, events: [event], start, end, isRepeat: isHeld };
      strokes.push(last);
    }
    isTied = Boolean(event.tie) && !event.grace;
  }
  bars.forEach(({ events }) => events.forEach(add));
  return strokes;
}

/** Writes a string and finger on each single note in the instrument's range. */
export function addFingering(strokes, instrument, options) {
  const singles = strokes.filter(({ midis }) => midis.length === 1);
  const spellings = singles.map(({ events }) => events[0].pitches[0]);
  const places = singles.map(({ events }) => events[0].place);
  const fingering = fingerLine(instrument, spellings, { ...options, places });
  fingering.forEach((place, index) => {
    const event = singles[index].events[0];
    event.string = place?.string;
    event.finger = place?.finger;
    event.position = place?.position;
    event.shifted = place?.shifted;
  });
}

function canBeJudged({ midis, events, isRepeat }, durationMs) {
  const isInRange = events[0].finger !== undefined;
  return (
    midis.length === 1 &&
    isInRange &&
    !isRepeat &&
    !events[0].isHarmonic &&
    isLongEnough(midis[0], durationMs)
  );
}

export function timed(msAt, start, end) {
  const onsetMs = msAt(start);
  return { onsetMs, durationMs: msAt(end) - onsetMs };
}

/** Sorts strokes into scored and unscored, and numbers the scored events. */
export function notesOf(strokes, msAt, pitchOf) {
  const notes = [];
  const unscored = [];
  for (const stroke of strokes) {
    const { midis, events, start, end } = stroke;
    const { onsetMs, durationMs } = timed(msAt, start, end);
    if (canBeJudged(stroke, durationMs)) {
      const index = notes.length;
      const { pitches, string, finger, position, shifted } = events[0];
      events.forEach((event) => (event.noteIndex = index));
      notes.push({
        index,
        midi: midis[0],
        targetCents: pitchOf({ spelling: pitches[0], string, finger }),
        spelling: pitches[0],
        string,
        finger,
        position,
        shifted,
        start,
        onsetMs,
        durationMs,
      });
    } else {
      events[0].pitches.forEach((spelling, voice) => {
        const targetCents = pitchOf({ ...events[0], spelling });
        unscored.push({ midi: midis[voice], targetCents, onsetMs, durationMs });
      });
    }
  }
  return { notes, unscored };
}
