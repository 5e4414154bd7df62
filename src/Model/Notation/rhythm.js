import { sumOf } from '../numbers.js';
import { EPSILON } from './units.js';

// Note values in quarters, from the breve to the 128th.
const VALUES = [8, 4, 2, 1, 1 / 2, 1 / 4, 1 / 8, 1 / 16, 1 / 32];
const SHORTEST = VALUES[VALUES.length - 1];
const DOT_FACTORS = [1, 1.5, 1.75];
const SHAPES = VALUES.flatMap((value) =>
  DOT_FACTORS.map((factor, dots) => ({ value, dots, length: value * factor })),
)
  .filter(({ length }) => isMultiple(length, SHORTEST))
  .sort((a, b) => b.length - a.length);

const WHOLE = { value: 4, dots: 0 };
const GRACE = { value: 1 / 2, dots: 0 };

// Tried in turn on a duration that needs a tuplet and names none.
const COMMON_TUPLETS = [
  { actual: 3, normal: 2 },
  { actual: 5, normal: 4 },
  { actual: 7, normal: 4 },
];

// An absurdly long note is drawn too short, not as an endless chain of ties.
const MAX_TIED_SHAPES = 12;

/** Whether `length` is a whole number of `unit`s. */
export function isMultiple(length, unit) {
  return Math.abs(length - Math.round(length / unit) * unit) < EPSILON;
}

/** Whether a metre's beats divide in three, as in 3/8, 6/8 and 6/4. */
export function isCompound([count, unit]) {
  return count % 3 === 0 && (count > 3 || unit >= 8);
}

/** The length of a metre's felt beat, in quarters. */
export function feltBeat(time) {
  return (isCompound(time) ? 12 : 4) / time[1];
}

function shapeOf(length) {
  return SHAPES.find((shape) => Math.abs(shape.length - length) < EPSILON);
}

function tupletOf({ duration, tuplet }) {
  if (tuplet && tuplet.actual !== tuplet.normal) {
    return tuplet;
  }
  return isMultiple(duration, SHORTEST)
    ? undefined
    : COMMON_TUPLETS.find(({ actual, normal }) =>
        shapeOf((duration * actual) / normal),
      );
}

/** Whether a shape may stand at `position` without hiding a beat. */
function showsTheBeat({ value, dots, length }, position, time) {
  const beat = feltBeat(time);
  if (!isCompound(time)) {
    return dots === 0 && isMultiple(position, value);
  }
  if (length >= beat) {
    return dots === 1 && isMultiple(position, length);
  }
  const inBeat = (position + EPSILON / 2) % beat;
  return (
    dots === 0 && isMultiple(inBeat, value) && inBeat + value < beat + EPSILON
  );
}

/** The note or rest shapes that add up to a written length. */
function split(written, { position, time, isRest }) {
  const shapes = [];
  let left = Math.max(1, Math.round(written / SHORTEST)) * SHORTEST;
  let at = position;
  while (left > EPSILON && shapes.length < MAX_TIED_SHAPES) {
    const exact = shapeOf(left);
    const fitting = () => SHAPES.filter(({ length }) => length <= left);
    // A long rest must follow the beats; a note may be syncopated.
    const shape =
      exact && (!isRest || left < feltBeat(time))
        ? exact
        : (fitting().find((each) => showsTheBeat(each, at, time)) ??
          fitting()[0]);
    shapes.push(shape);
    left -= shape.length;
    at += shape.length;
  }
  return shapes;
}

function symbolFor(event, { value, dots }, rest) {
  return {
    event,
    value,
    dots,
    start: event.start,
    duration: event.duration,
    isRest: event.pitches.length === 0,
    isGrace: Boolean(event.grace),
    ...rest,
  };
}

function writeEvent(event, downbeat, time) {
  if (event.grace) {
    return [symbolFor(event, GRACE, { position: event.start - downbeat })];
  }
  const isRest = event.pitches.length === 0;
  const tuplet = tupletOf(event);
  const written = event.duration * (tuplet ? tuplet.actual / tuplet.normal : 1);
  const shapes = split(written, {
    position: tuplet ? 0 : event.start - downbeat,
    time,
    isRest: isRest && !tuplet,
  });
  const total = sumOf(shapes, ({ length }) => length);
  let start = event.start;
  return shapes.map((shape, index) => {
    const duration = (event.duration * shape.length) / total;
    const symbol = symbolFor(event, shape, {
      start,
      duration,
      position: start - downbeat,
      written: shape.length,
      tuplet,
      tie: !isRest && (index < shapes.length - 1 || Boolean(event.tie)),
    });
    start += duration;
    return symbol;
  });
}

/**
 * Turns a bar's events into symbols that each have one note value: `value` in
 * quarters, and `dots`. What no single symbol shows becomes tied notes or
 * several rests. A symbol's `position` counts quarters from the downbeat.
 *
 * @param {object} bar A bar of a score.
 * @param {boolean} isFirst A short first bar is a pickup: it ends on a barline.
 */
export function writeRhythm({ start, length, time, events }, isFirst) {
  const missing = (4 * time[0]) / time[1] - length;
  const isSilent = events.every(({ pitches }) => pitches.length === 0);
  if (isSilent && (missing < EPSILON || events.length === 0)) {
    const silence = { start, duration: length, pitches: [] };
    return [symbolFor(silence, WHOLE, { position: 0, fillsBar: true })];
  }
  const downbeat = isFirst && missing > 0 ? start - missing : start;
  return events.flatMap((event) => writeEvent(event, downbeat, time));
}
