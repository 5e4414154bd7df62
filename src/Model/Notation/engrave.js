import { createPen } from './createPen.js';
import { engraveGroup } from './engraveNotes.js';
import { NUMBER_GAP } from './heights.js';
import { drawFinger, drawGlyphs, drawTie, drawTuplet } from './marks.js';
import { openingSign } from './signs.js';
import { headWidth } from './spacing.js';
import { DOT_WIDTH, STAFF_HEIGHT } from './units.js';

const BARLINE = { thin: 1.4, thick: 5, gap: 4 };

function drawBarline(pen, right, thickness) {
  pen.beginPath();
  pen.moveTo(right, 0);
  pen.lineTo(right, STAFF_HEIGHT);
  pen.lineTo(right - thickness, STAFF_HEIGHT);
  pen.lineTo(right - thickness, 0);
  pen.fill();
}

/** A final barline ends the score, and a double one stands before a new key. */
function drawBarlines(pen, bar, next) {
  const thickness = next ? BARLINE.thin : BARLINE.thick;
  drawBarline(pen, bar.width, thickness);
  if (next?.fifths !== bar.fifths) {
    drawBarline(pen, bar.width - thickness - BARLINE.gap, BARLINE.thin);
  }
}

/** Ties bow away from the stem, and away from the middle of a chord. */
function drawTies(pen, symbol, bars) {
  const { heads, stem, dots, x, barIndex } = symbol;
  heads.forEach(({ y, tiedTo }, index) => {
    if (tiedTo) {
      drawTie(pen, {
        from: x + headWidth(symbol) + dots * DOT_WIDTH,
        to: bars[tiedTo.barIndex].x - bars[barIndex].x + tiedTo.x,
        y,
        side: Math.sign(heads.length - 1 - 2 * index) || stem,
      });
    }
  });
}

/** Sets a bar's hand signs on one line, above everything else in it. */
function placeHandSigns({ symbols }, inks) {
  const y = Math.min(0, ...inks.map(({ top }) => top)) - NUMBER_GAP;
  return symbols
    .filter(({ handSign }) => handSign)
    .map(({ handSign, x, signWidth }) => ({
      ...handSign,
      x,
      y,
      right: x + signWidth,
    }));
}

/**
 * Draws one bar of a layout, with x counted from the bar's left edge. Staff
 * lines are left out, as one set of them lies under all the bars.
 *
 * @returns {{frame: object, notes: object[], handSigns: object[],
 *   width: number}} `frame` is the ink (see createPen) of barlines, signs, beams and tuplets. A note is
 *   `{ink, x, noteIndex, isAttack, isMuted}`, with `x` at its head's centre.
 *   A hand sign (see handSigns.js) has the `x` and `y` where its text starts,
 *   and the `right` that it stays within.
 *   `width` includes a tie or sign that reaches into the next bar.
 */
export function engraveBar({ bars }, index) {
  const bar = bars[index];
  const frame = createPen();
  const pens = new Map();
  drawGlyphs(frame, bar.glyphs);
  drawBarlines(frame, bar, bars[index + 1]);
  for (const group of bar.groups) {
    engraveGroup(group, frame).forEach((pen, i) => pens.set(group[i], pen));
  }
  for (const run of bar.tuplets) {
    const bottoms = run.map((symbol) => pens.get(symbol).ink.bottom);
    drawTuplet(frame, run, {
      below: Math.max(STAFF_HEIGHT, ...bottoms),
      hasOwnBeam: bar.groups.some(
        (group) => group[0] === run[0] && group.length === run.length,
      ),
    });
  }
  const notes = bar.symbols.map((symbol) => {
    const { event, finger, heads, isMuted } = symbol;
    const pen = pens.get(symbol);
    const x = symbol.x + headWidth(symbol) / 2;
    drawTies(pen, symbol, bars);
    if (finger !== undefined) {
      drawFinger(pen, finger, { x, above: Math.min(0, pen.ink.top) });
    }
    return {
      ink: pen.ink,
      x,
      noteIndex: event.noteIndex,
      isAttack: !heads.some(({ isHeld }) => isHeld),
      isMuted,
    };
  });
  const inks = notes.map(({ ink }) => ink);
  const handSigns = placeHandSigns(bar, [frame.ink, ...inks]);
  return {
    frame: frame.ink,
    notes,
    handSigns,
    width: Math.max(
      bar.width,
      ...[...inks, ...handSigns].map(({ right }) => right),
    ),
  };
}

/** The ink of the clef and key signature that open a staff. */
export function engraveOpening({ clef, fifths }) {
  const pen = createPen();
  drawGlyphs(pen, openingSign({ clef, fifths }).glyphs);
  return pen.ink;
}
