import { spellAt } from '../MusicXml/lineOfFifths.js';
import { barStarts, ticksOf } from './timeline.js';

function takesTime(note) {
  return ticksOf(note.duration) > 1;
}

function likeness(note, next) {
  return (
    (next.tieStop ? 4 : 0) +
    (next.voice === note.voice ? 2 : 0) +
    (next.staff === note.staff ? 1 : 0)
  );
}

/**
 * Finds where each tie leads: to a note of the same pitch that begins where
 * the tied one ends. Programs often leave out the "stop" mark or change voice
 * under a tie, so those only decide between several such notes.
 * @param {object[]} notes Notes of one part.
 * @param {object[]} bars The part's own bars.
 * @returns {Map<object, object>} From a tied note to its continuation.
 */
export function linkTies(notes, bars) {
  const starts = barStarts(bars);
  const keyOf = (note, offset) =>
    `${note.midi} ${ticksOf(starts[note.bar] + note.at + offset)}`;
  const timed = notes.filter(takesTime);
  const tied = timed.filter((note) => note.tie);
  const candidates = new Map(
    tied.map((note) => [keyOf(note, note.duration), []]),
  );
  timed.forEach((note) => candidates.get(keyOf(note, 0))?.push(note));

  const links = new Map();
  tied.forEach((note) => {
    const free = candidates.get(keyOf(note, note.duration));
    free.sort((a, b) => likeness(note, b) - likeness(note, a));
    if (free.length > 0) {
      links.set(note, free.shift());
    }
  });
  return links;
}

/**
 * What a part sounds like: grace notes left out and ties joined.
 * @param {{notes: object[], bars: object[]}} part
 * @param {number[]} [starts] Bar starts, if not the part's own.
 * @returns {{midi: number, spelling: string, start: number,
 *   duration: number}[]} In order of start, then pitch; in quarter notes.
 */
export function soundingNotes({ notes, bars }, starts = barStarts(bars)) {
  const links = linkTies(notes, bars);
  const continuations = new Set(links.values());
  return notes
    .filter((note) => takesTime(note) && !continuations.has(note))
    .map((note) => {
      let last = note;
      while (links.has(last)) {
        last = links.get(last);
      }
      const start = starts[note.bar] + note.at;
      const end = starts[last.bar] + last.at + last.duration;
      const spelling = spellAt(note.midi, note.fifths);
      return { midi: note.midi, spelling, start, duration: end - start };
    })
    .sort((a, b) => ticksOf(a.start) - ticksOf(b.start) || a.midi - b.midi);
}
