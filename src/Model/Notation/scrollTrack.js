import { tempoMap } from '../Exercises/tempoMap.js';
import { headWidth } from './spacing.js';

/**
 * Ties a layout to the clock.
 *
 * - `times` (ms, rising) and `xs` pair each symbol's onset with its head's
 *   centre, and the end of the music with the final barline.
 * - `noteXs` has the x of each scored note, by its index.
 * - `cues` has `{x, barIndex, clef, fifths}` for each bar's first symbol and
 *   each change of clef: the only places where a scrolling view must change.
 */
export function scrollTrack({ bars, width }, tempos) {
  const msAt = tempoMap(tempos);
  const track = { times: [], xs: [], noteXs: [], cues: [] };
  function pass(quarters, x) {
    const ms = msAt(quarters);
    if (!(ms <= track.times[track.times.length - 1])) {
      track.times.push(ms);
      track.xs.push(x);
    }
  }

  bars.forEach((bar, barIndex) => {
    let clef = null;
    for (const symbol of bar.symbols) {
      const x = bar.x + symbol.x + headWidth(symbol) / 2;
      if (symbol.clef !== clef) {
        clef = symbol.clef;
        track.cues.push({ x, barIndex, clef, fifths: bar.fifths });
      }
      if (!symbol.isGrace) {
        pass(symbol.start, x);
      }
      if (symbol.event.noteIndex !== undefined) {
        track.noteXs[symbol.event.noteIndex] ??= x;
      }
    }
  });
  const last = bars[bars.length - 1];
  pass(last.start + last.length, width);
  return track;
}

/**
 * The indices of the bars that can come into view between one cue and the next.
 *
 * @param {object} view `behind` and `ahead` are the widths shown on each side
 *   of the play line; `sightBars`, if set, is how many later bars may be seen.
 */
export function barsInView({ bars }, { cues }, cueIndex, view) {
  const { x, barIndex } = cues[cueIndex];
  const right = (cues[cueIndex + 1]?.x ?? Infinity) + view.ahead;
  const limit = Math.min(
    bars.length - 1,
    barIndex + (view.sightBars ?? Infinity),
  );
  // A tie is drawn with the bar that it leaves, and ends on the next one's head.
  const inkEnd = (index) => bars[index + 1].x + bars[index + 1].symbols[0].x;
  let first = barIndex;
  while (first > 0 && inkEnd(first - 1) > x - view.behind) {
    first--;
  }
  let last = barIndex;
  while (last < limit && bars[last + 1].x < right) {
    last++;
  }
  return Array.from({ length: last - first + 1 }, (_, i) => first + i);
}
