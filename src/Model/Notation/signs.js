// A sign is a row of Bravura glyphs: {width, glyphs: [{code, x, y, size}]},
// with `size` 1 for a glyph as large as the staff asks.
import { SPACE } from './units.js';

const CLEF_GLYPHS = {
  treble: { code: 'gClef', y: 3 * SPACE },
  treble8: { code: 'gClef', y: 3 * SPACE },
  alto: { code: 'cClef', y: 2 * SPACE },
  tenor: { code: 'cClef', y: SPACE },
  bass: { code: 'fClef', y: SPACE },
};
const CLEF_WIDTH = 28;
const OCTAVE_MARK = { code: 'timeSig8', x: 9.5, y: 61, size: 0.5 };

// Where a treble staff carries its sharps and flats, and how much lower the
// other clefs do. Only the tenor clef's sharps have a pattern of their own.
const SHARP_YS = [0, 15, -5, 10, 25, 5, 20];
const FLAT_YS = [20, 5, 25, 10, 30, 15, 35];
const TENOR_SHARP_YS = [30, 10, 25, 5, 20, 0, 15];
const KEY_DROPS = { treble: 0, treble8: 0, alto: 5, tenor: -5, bass: 10 };
const KEY_GLYPHS = {
  sharp: { code: 'accidentalSharp', width: 10.5 },
  flat: { code: 'accidentalFlat', width: 9.5 },
  natural: { code: 'accidentalNatural', width: 9.5 },
};

const DIGIT_WIDTHS = [19, 13.5, 18, 17, 19, 16.5, 17.5, 18, 17.5, 17.5];

/** Moves a sign's glyphs to the right by `x`. */
export function placeSign({ glyphs }, x) {
  return glyphs.map((glyph) => ({ ...glyph, x: glyph.x + x }));
}

/** Sets signs side by side with `gap` between them, leaving out empty ones. */
export function joinSigns(signs, gap) {
  const row = { width: 0, glyphs: [] };
  for (const sign of signs.filter((each) => each?.width)) {
    const x = row.width && row.width + gap;
    row.glyphs.push(...placeSign(sign, x));
    row.width = x + sign.width;
  }
  return row;
}

function single({ code, width }, y, size = 1) {
  return { width: width * size, glyphs: [{ code, x: 0, y, size }] };
}

/** A clef; a change of clef is smaller than the one that opens a staff. */
export function clefSign(clef, size = 1) {
  const { code, y } = CLEF_GLYPHS[clef];
  const sign = single({ code, width: CLEF_WIDTH }, y, size);
  if (clef === 'treble8') {
    sign.glyphs.push(OCTAVE_MARK);
  }
  return sign;
}

function keyYs(fifths, clef) {
  const ys =
    fifths > 0 && clef === 'tenor'
      ? TENOR_SHARP_YS
      : (fifths > 0 ? SHARP_YS : FLAT_YS).map((y) => y + KEY_DROPS[clef]);
  return ys.slice(0, Math.abs(fifths));
}

/** A key signature, after naturals for what it drops of the key before. */
export function keySign(fifths, clef, fifthsBefore = 0) {
  const kept = fifths * fifthsBefore > 0 ? Math.abs(fifths) : 0;
  const row = (glyph, ys) =>
    joinSigns(
      ys.map((y) => single(glyph, y)),
      0,
    );
  return joinSigns(
    [
      row(KEY_GLYPHS.natural, keyYs(fifthsBefore, clef).slice(kept)),
      row(fifths > 0 ? KEY_GLYPHS.sharp : KEY_GLYPHS.flat, keyYs(fifths, clef)),
    ],
    SPACE / 3,
  );
}

/** The glyphs of a whole number, centred on a point. */
export function numeral(number, { x, y, size }) {
  const sign = joinSigns(
    [...String(Math.round(number))].map((digit) =>
      single({ code: `timeSig${digit}`, width: DIGIT_WIDTHS[digit] }, y, size),
    ),
    0,
  );
  return placeSign(sign, x - sign.width / 2);
}

/** A time signature. */
export function timeSign([count, unit]) {
  const width = DIGIT_WIDTHS[0] * String(Math.max(count, unit)).length;
  return {
    width,
    glyphs: [
      ...numeral(count, { x: width / 2, y: SPACE, size: 1 }),
      ...numeral(unit, { x: width / 2, y: 3 * SPACE, size: 1 }),
    ],
  };
}

/** The clef and key signature that open a staff. */
export function openingSign({ clef, fifths }) {
  return joinSigns([clefSign(clef), keySign(fifths, clef)], SPACE / 2);
}
