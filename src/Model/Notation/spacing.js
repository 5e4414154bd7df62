import { clamp } from '../numbers.js';
import { clefSign, joinSigns, keySign, placeSign, timeSign } from './signs.js';
import {
  DOT_WIDTH,
  DOWN,
  GRACE_SCALE,
  HEAD_WIDTH,
  SPACE,
  UP,
} from './units.js';

// A quarter's share of the line is wide enough to hold a barline too, so that
// an even scale scrolls at an even speed. Twice the time gets half as much
// room again, as in print.
const QUARTER_ROOM = 30;
const ROOM_EXPONENT = 0.6;
const MAX_ROOM = 4 * QUARTER_ROOM;
// Leaves space for a verdict's mark under each note.
const MIN_ROOM = 21;

const DOUBLE_BARLINE_WIDTH = 10;
const AFTER_BARLINE = 12;
const CLEARANCE = 6;
// The share of those two gaps that the closest setting keeps.
const TIGHTEST = 0.6;
const SIGN_GAP = 3;
const FLAG_WIDTH = 9;
const MIN_TIE_LENGTH = 16;
const ACCIDENTAL_WIDTHS = { '-2': 20, '-1': 12, 0: 10, 1: 13, 2: 13 };
const CLEF_CHANGE_SIZE = 0.75;

/** The width of a symbol's head or rest. */
export function headWidth({ value, isGrace, isRest }) {
  if (isGrace) {
    return HEAD_WIDTH * GRACE_SCALE;
  }
  if (isRest) {
    // Each flag after the first leans further out.
    return HEAD_WIDTH + 2 * Math.max(0, -Math.log2(value) - 1);
  }
  if (value < 4) {
    return HEAD_WIDTH;
  }
  return value === 4 ? 17 : 24;
}

/** How far a chord with a second sticks out on the far side of its stem. */
function displacement(symbol, stem) {
  const { heads } = symbol;
  const hasSecond = heads.some(
    ({ degree }, i) => degree - heads[i - 1]?.degree === 1,
  );
  return hasSecond && symbol.stem === stem ? headWidth(symbol) : 0;
}

function inkBefore(symbol) {
  return symbol.heads.reduce(
    (sum, { accidental }) => sum + (ACCIDENTAL_WIDTHS[accidental] ?? 0),
    displacement(symbol, DOWN),
  );
}

function inkAfter(symbol) {
  const { value, dots, stem, heads, isBeamed, isRest } = symbol;
  const hasFlag = value < 1 && stem === UP && !isBeamed && !isRest;
  const flag = hasFlag ? FLAG_WIDTH : 0;
  const isTied = heads.some(({ tiedTo }) => tiedTo);
  return (
    headWidth(symbol) +
    displacement(symbol, UP) +
    dots * DOT_WIDTH +
    Math.max(flag, isTied ? MIN_TIE_LENGTH : 0)
  );
}

function roomFor({ duration, isGrace }, { unit, share }) {
  const room = QUARTER_ROOM * (duration / unit) ** ROOM_EXPONENT;
  return isGrace
    ? 0
    : MIN_ROOM + share * (clamp(room, MIN_ROOM, MAX_ROOM) - MIN_ROOM);
}

function changesAt(bar, before) {
  const { clef } = bar.symbols[0];
  return joinSigns(
    [
      before &&
        before.fifths !== bar.fifths &&
        keySign(bar.fifths, clef, before.fifths),
      String(before?.time) !== String(bar.time) && timeSign(bar.time),
    ],
    CLEARANCE,
  );
}

/**
 * Gives each symbol its `x`, from the bar's left edge to its head's.
 *
 * @param {number} rooms.unit The length, in quarters, that gets a quarter's room.
 * @param {number} rooms.share How much a symbol gets of its room above the least.
 * @returns {{width: number, glyphs: object[]}} The bar's width, and the
 *   changes of clef, key and metre that stand in it.
 */
export function spaceBar(bar, before, after, rooms) {
  const tightness = TIGHTEST + (1 - TIGHTEST) * rooms.share;
  const clearance = tightness * CLEARANCE;
  const afterBarline = tightness * AFTER_BARLINE;
  const changes = changesAt(bar, before);
  const glyphs = placeSign(changes, CLEARANCE);
  // `free` is where the ink so far ends; `due` where rhythm puts the next head.
  let free = changes.width ? changes.width + 1.5 * CLEARANCE : 0;
  let due = free + afterBarline;
  let signsEnd = -Infinity;
  const opening = free;
  bar.symbols.forEach((symbol, index) => {
    symbol.x = Math.max(due, free + clearance + inkBefore(symbol));
    if (symbol.handSign) {
      symbol.x = Math.max(symbol.x, signsEnd + SIGN_GAP);
      signsEnd = symbol.x + symbol.signWidth;
    }
    free = symbol.x + inkAfter(symbol);
    due = symbol.x + roomFor(symbol, rooms);
    // A clef for the next bar stands before the barline.
    const next = bar.symbols[index + 1] ?? after?.symbols[0];
    if (next && next.clef !== symbol.clef) {
      const sign = clefSign(next.clef, CLEF_CHANGE_SIZE);
      const x = Math.max(free + clearance, due - sign.width - 2 * SPACE);
      glyphs.push(...placeSign(sign, x));
      free = x + sign.width;
    }
  });
  // A hand sign may hang over the barline, but not over the note behind it.
  const nextNote = Math.max(due, signsEnd + SIGN_GAP);
  const width =
    Math.max(free + clearance, nextNote - afterBarline) +
    (after?.fifths === bar.fifths ? 0 : DOUBLE_BARLINE_WIDTH);
  const [first] = bar.symbols;
  if (first.fillsBar) {
    first.centring = (opening + width - HEAD_WIDTH) / 2 - first.x;
  }
  return { width, glyphs };
}
