// What is drawn around the notes: signs, ties, fingers and tuplet numbers.
import { Flow, Glyph } from 'vexflow/bravura';

import { THUMB } from '../Instruments/hands.js';
import { FINGER_HEIGHT, NUMBER_GAP, TUPLET_HEIGHT } from './heights.js';
import { numeral } from './signs.js';
import { headWidth } from './spacing.js';
import { DOWN, SPACE } from './units.js';

const DIGIT_HEIGHT = 2 * SPACE;
const TIE = { gap: 1.5, offset: 5, minBow: 6, maxBow: 13, thickness: 4 };
const BRACKET = { hook: 5, overhang: 2, gap: 9 };

/** Draws the glyphs of a sign. */
export function drawGlyphs(pen, glyphs) {
  for (const { code, x, y, size } of glyphs) {
    Glyph.renderGlyph(pen, x, y, Flow.NOTATION_FONT_SCALE * size, code);
  }
}

/** Strokes a line through `[x, y]` points. */
function drawLine(pen, [first, ...rest]) {
  pen.beginPath();
  pen.moveTo(...first);
  rest.forEach((point) => pen.lineTo(...point));
  pen.stroke();
}

/** Draws a tie between two heads, bowed down if `side` is 1 and up if -1. */
export function drawTie(pen, { from, to, y, side }) {
  const left = from + TIE.gap;
  const right = to - TIE.gap;
  const ends = y + side * TIE.offset;
  const bow = Math.min(TIE.maxBow, TIE.minBow + (right - left) / SPACE);
  const middle = (left + right) / 2;
  pen.beginPath();
  pen.moveTo(left, ends);
  pen.quadraticCurveTo(middle, ends + side * bow, right, ends);
  pen.quadraticCurveTo(middle, ends + side * (bow + TIE.thickness), left, ends);
  pen.fill();
}

/** Draws a finger number, or the thumb's sign, clear of the y `above`. */
export function drawFinger(pen, finger, { x, above }) {
  const bottom = above - NUMBER_GAP;
  if (finger === THUMB) {
    const radius = FINGER_HEIGHT / 3;
    pen.beginPath();
    pen.arc(x, bottom - 2 * radius, radius);
    pen.stroke();
    drawLine(pen, [
      [x, bottom - radius],
      [x, bottom],
    ]);
    return;
  }
  const size = FINGER_HEIGHT / DIGIT_HEIGHT;
  drawGlyphs(pen, numeral(finger, { x, y: bottom - FINGER_HEIGHT / 2, size }));
}

/**
 * Draws a tuplet's number clear of the y `below`. It always goes under the
 * notes, where it can't be taken for a finger, and has a bracket unless it
 * stands by a beam of its own.
 */
export function drawTuplet(pen, run, { below, hasOwnBeam }) {
  const last = run[run.length - 1];
  const isByBeam = hasOwnBeam && last.stem === DOWN;
  const left = run[0].x - BRACKET.overhang;
  const right = last.x + (isByBeam ? 0 : headWidth(last)) + BRACKET.overhang;
  const x = (left + right) / 2;
  const y = below + NUMBER_GAP + TUPLET_HEIGHT / 2;
  const size = TUPLET_HEIGHT / DIGIT_HEIGHT;
  drawGlyphs(pen, numeral(last.tuplet.actual, { x, y, size }));
  if (isByBeam || x - left <= BRACKET.gap) {
    return;
  }
  for (const end of [left, right]) {
    drawLine(pen, [
      [end, y - BRACKET.hook],
      [end, y],
      [x + Math.sign(end - x) * BRACKET.gap, y],
    ]);
  }
}
