import { clamp } from '../numbers.js';
import { assignClefs } from './clefs.js';
import { divideBar } from './divideBar.js';
import { groupBeams, groupTuplets, stemDirection } from './groups.js';
import { markHandSigns } from './handSigns.js';
import { heightsOf } from './heights.js';
import { linkTies, markAccidentals, writtenHeads } from './pitches.js';
import { writeRhythm } from './rhythm.js';
import { spaceLine } from './spaceLine.js';

// Keys beyond seven sharps or flats are written with accidentals.
const MAX_FIFTHS = 7;

function writeBar(bar, index, instrument) {
  const symbols = writeRhythm(bar, index === 0);
  for (const symbol of symbols) {
    symbol.barIndex = index;
    symbol.isMuted = !symbol.isRest && symbol.event.noteIndex === undefined;
    symbol.heads = writtenHeads(symbol.event.pitches, instrument);
  }
  return {
    start: bar.start,
    length: bar.length,
    time: bar.time,
    fifths: clamp(bar.fifths, -MAX_FIFTHS, MAX_FIFTHS),
    symbols,
  };
}

/** A single note shows its finger, unless it only repeats the note before. */
function markFingers(symbols) {
  let before = null;
  for (const symbol of symbols) {
    const { event, heads, isGrace } = symbol;
    const isRepeat =
      before?.heads[0]?.midi === heads[0]?.midi &&
      (heads[0]?.isHeld || before?.event.finger === event.finger);
    if (heads.length === 1 && !isGrace && !isRepeat) {
      symbol.finger = event.finger;
    }
    before = isGrace ? before : symbol;
  }
}

function groupBar(bar) {
  bar.tuplets = groupTuplets(bar.symbols);
  bar.groups = groupBeams(bar.symbols, bar.tuplets, bar.time);
  for (const group of bar.groups) {
    const stem = stemDirection(group);
    for (const symbol of group) {
      symbol.stem = stem;
      symbol.isBeamed = group.length > 1;
    }
  }
}

/**
 * Makes every decision about a score's notation without drawing anything:
 * note values, ties, clefs, accidentals, beams, stems and spacing, on one
 * endless line. `engraveBar` then draws the bars that are in view.
 *
 * @returns {{bars: object[], width: number, top: number, bottom: number}}
 *   In the units of units.js. A bar has its `x`, `width` and `symbols`.
 */
export function layoutScore(score) {
  const bars = score.bars
    .flatMap(divideBar)
    .map((bar, index) => writeBar(bar, index, score.instrument));
  const symbols = bars.flatMap((bar) => bar.symbols);
  linkTies(symbols);
  markFingers(symbols);
  markHandSigns(symbols, score.instrument);
  markAccidentals(bars);
  assignClefs(symbols, score);
  bars.forEach(groupBar);
  const width = spaceLine(bars, symbols, score);
  return { instrument: score.instrument, bars, width, ...heightsOf(bars) };
}
