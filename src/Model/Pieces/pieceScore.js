import { simplestFifths, spellAt } from '../MusicXml/lineOfFifths.js';
import { clamp } from '../numbers.js';
import { barEvents } from './barEvents.js';
import { isInLine } from './lines.js';
import { linkTies } from './soundingNotes.js';
import { barStarts, MODERATE_BPM, tempoChanges } from './timeline.js';

const MOST_ACCIDENTALS = 7;

// In quarters a minute. A written tempo beyond these is a slip of the keyboard.
const WRITTEN_BPM = { min: 10, max: 600 };

/** How far along the line of fifths a key moves with `shift` semitones. */
function keyChange(fifths, shift) {
  const moved = fifths + simplestFifths(7 * shift);
  return (
    (Math.abs(moved) > MOST_ACCIDENTALS ? simplestFifths(moved) : moved) -
    fifths
  );
}

function pitchesOf(notes, shift, change) {
  return [...notes]
    .sort((a, b) => a.midi - b.midi)
    .filter((note, index, all) => note.midi !== all[index - 1]?.midi)
    .map((note) => spellAt(note.midi + shift, note.fifths + change));
}

function isTiedTo(event, next, links) {
  return (
    event.notes.length > 0 &&
    event.notes.length === next?.notes.length &&
    event.notes.every((note) => next.notes.includes(links.get(note)))
  );
}

/**
 * The tempos of a range of bars, scaled, in quarters a minute.
 * @param {object} range From `barRange`.
 * @returns {{at: number, bpm: number}[]} The first is at 0.
 */
export function scaledTempos(piece, { first, bars }, tempoPct) {
  const starts = barStarts(bars);
  const changes = tempoChanges(piece);
  const tempos = new Map([[0, changes[0]?.bpm ?? MODERATE_BPM]]);
  changes
    .filter(({ bar }) => bar < first + bars.length)
    .forEach(({ bar, at, bpm }) => {
      const index = bar - first;
      // A resting part's pickup may be longer than the shared one.
      const start =
        index < 0 ? 0 : starts[index] + Math.min(at, bars[index].length);
      tempos.set(start, bpm);
    });
  const { min, max } = WRITTEN_BPM;
  return [...tempos].map(([at, bpm]) => ({
    at,
    bpm: (clamp(bpm, min, max) * tempoPct) / 100,
  }));
}

/**
 * The written bars of one line, as a score has them.
 * @param {{partId, staff, voice, shift}} line From `linesFor`.
 * @param {object} range From `barRange`.
 */
export function writtenBars(piece, line, range) {
  const { partId, shift } = line;
  const part = piece.parts.find((other) => other.partId === partId);
  const notesByBar = range.bars.map(() => []);
  part.notes.forEach((note) => {
    if (isInLine(note, line)) {
      notesByBar[note.bar - range.first]?.push(note);
    }
  });
  const links = linkTies(notesByBar.flat(), part.bars);
  const starts = barStarts(range.bars);
  const eventsByBar = range.bars.map(({ length }, index) =>
    barEvents(notesByBar[index], length),
  );

  return range.bars.map(({ number, length }, index) => {
    const { time, fifths } =
      part.bars[Math.min(range.first + index, part.bars.length - 1)];
    const change = keyChange(fifths, shift);
    const events = eventsByBar[index].map((event, place, all) => {
      const next = all[place + 1] ?? eventsByBar[index + 1]?.[0];
      return {
        start: starts[index] + event.at,
        duration: event.duration,
        pitches: pitchesOf(event.notes, shift, change),
        ...(isTiedTo(event, next, links) && { tie: true }),
        ...(event.duration === 0 && { grace: true }),
        ...(event.notes[0]?.slurred && { slurred: true }),
        ...(event.notes[0]?.isHarmonic && { isHarmonic: true }),
        ...(event.tuplet && { tuplet: event.tuplet }),
      };
    });
    const start = starts[index];
    return { number, start, length, time, fifths: fifths + change, events };
  });
}
