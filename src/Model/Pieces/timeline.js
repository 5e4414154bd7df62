// Every usual subdivision of a quarter note is a whole number of these.
const TICKS_PER_QUARTER = 2 ** 8 * 9 * 5 * 7;

/** The tempo of a piece that names none. */
export const MODERATE_BPM = 80;

/** A time in quarter notes as a whole number, to compare without float error. */
export function ticksOf(quarters) {
  return Math.round(quarters * TICKS_PER_QUARTER);
}

/** Where each bar starts, in quarter notes from the first. */
export function barStarts(bars) {
  let next = 0;
  return bars.map(({ length }) => {
    const start = next;
    next += length;
    return start;
  });
}

// Some programs give a part that is silent in the pickup a whole bar's rest.
function pickupLength(parts) {
  const playing = parts.filter(({ notes }) => notes[0]?.bar === 0);
  return Math.max(0, ...playing.map(({ bars }) => bars[0].length));
}

function alignBars(parts) {
  const bars = [];
  parts.forEach((part) =>
    part.bars.forEach(({ number, length, time }, index) => {
      bars[index] ??= { number, length: 0, time };
      bars[index].length = Math.max(bars[index].length, length);
    }),
  );
  if (bars[0]?.number === 0) {
    bars[0].length = pickupLength(parts) || bars[0].length;
  }
  let previous = bars[0]?.number;
  return bars.map(({ number, length, time }) => {
    // Parts may disagree; whatever they say, no number is skipped.
    previous += number > previous ? 1 : 0;
    return {
      number: previous,
      length: ticksOf(length) > 0 ? length : (4 * time[0]) / time[1],
    };
  });
}

// Each change in a setup asks several times, and a parsed piece never changes.
const aligned = new WeakMap();

/**
 * The bars that all parts share. Each is as long as in the part where it is
 * longest; one that is empty in every part is a bar of rest.
 * @returns {{number: number, length: number}[]}
 */
export function sharedBars({ parts }) {
  if (!aligned.has(parts)) {
    aligned.set(parts, alignBars(parts));
  }
  return aligned.get(parts);
}

/** The tempo changes of all parts in order, no two at once: {bar, at, bpm}. */
export function tempoChanges({ parts }) {
  const apart = (a, b) => a.bar - b.bar || ticksOf(a.at) - ticksOf(b.at);
  return parts
    .flatMap(({ tempos }) => tempos)
    .sort((a, b) => apart(a, b) || a.isMark - b.isMark)
    .filter((tempo, index, all) => index === 0 || apart(all[index - 1], tempo));
}

/**
 * The shared bars numbered `from` to `to`.
 * @returns {{first: number, bars: object[]}} `first` is an index in the piece.
 */
export function barRange(piece, from, to) {
  const all = sharedBars(piece);
  const isInside = ({ number }) => number >= from && number <= to;
  return { first: all.findIndex(isInside), bars: all.filter(isInside) };
}
