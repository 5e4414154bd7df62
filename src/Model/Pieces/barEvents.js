import { ticksOf } from './timeline.js';

// Programs with 256 divisions round tuplets; this is the error forgiven, and
// the shortest gap that is drawn as a rest. In quarter notes.
const ROUNDING = 1 / 100;

function straighten(at, tuplet) {
  const steps = 8 * (tuplet?.actual ?? 1);
  const exact = Math.round(at * steps) / steps;
  return Math.abs(exact - at) < ROUNDING ? exact : at;
}

/** The notes that begin together, in order: {at, notes, graces}. */
function onsetsOf(notes) {
  const onsets = [];
  notes
    .map((note) => ({ note, at: straighten(note.at, note.tuplet) }))
    .sort((a, b) => ticksOf(a.at) - ticksOf(b.at))
    .forEach(({ note, at }) => {
      if (!(at - onsets[onsets.length - 1]?.at < ROUNDING)) {
        onsets.push({ at, notes: [], graces: [] });
      }
      const onset = onsets[onsets.length - 1];
      onset[note.duration < ROUNDING ? 'graces' : 'notes'].push(note);
    });
  return onsets.filter((onset) => onset.notes.length > 0);
}

function isPlain(quarters) {
  return ticksOf(quarters) % ticksOf(1 / 32) === 0;
}

/** The rests of a silence. Any part inside a tuplet is a rest of its own. */
function restsBetween(from, to, before, after) {
  if (to - from < ROUNDING) {
    return [];
  }
  const plainFrom = isPlain(from) ? from : Math.min(Math.ceil(from), to);
  const plainTo = isPlain(to) ? to : Math.max(Math.floor(to), plainFrom);
  return [
    { at: from, duration: plainFrom - from, tuplet: before ?? after },
    { at: plainFrom, duration: plainTo - plainFrom },
    { at: plainTo, duration: to - plainTo, tuplet: after ?? before },
  ]
    .filter(({ duration }) => ticksOf(duration) > 0)
    .map((rest) => ({ ...rest, notes: [] }));
}

/**
 * One bar of one staff as a single line with no gap or overlap. Notes that
 * begin together make a chord, whatever their voice, and each ends at the
 * latest where the next begins.
 * @returns {{at, duration, notes, tuplet}[]} A rest has no notes, and a grace
 *   note no duration.
 */
export function barEvents(notes, length) {
  const onsets = onsetsOf(notes).filter(({ at }) => length - at >= ROUNDING);
  const events = restsBetween(
    0,
    onsets[0]?.at ?? length,
    undefined,
    onsets[0]?.notes[0].tuplet,
  );
  onsets.forEach(({ at, notes: chord, graces }, index) => {
    const next = onsets[index + 1];
    const nextAt = next?.at ?? length;
    const longest = chord.reduce((a, b) => (b.duration > a.duration ? b : a));
    const ownEnd = straighten(at + longest.duration, longest.tuplet);
    const end = nextAt - ownEnd < ROUNDING ? nextAt : ownEnd;
    const { tuplet } = chord.find((note) => note.tuplet) ?? {};
    graces.forEach((grace) => events.push({ at, duration: 0, notes: [grace] }));
    events.push(
      {
        at,
        duration: end - at,
        notes: chord,
        tuplet: longest.tuplet ?? (isPlain(end - at) ? undefined : tuplet),
      },
      ...restsBetween(end, nextAt, tuplet, next?.notes[0].tuplet),
    );
  });
  return events;
}
