import { INSTRUMENTS } from './instruments.js';

/** Positions are numbers; half position lies below the first. */
export const HALF_POSITION = 0.5;
export const FIRST_POSITION = 1;

/** The positions that a player can choose, lowest first. */
export function positionsOf(instrument) {
  const { positions, fretted } = INSTRUMENTS[instrument];
  const numbered = Array.from({ length: positions }, (_, index) => index + 1);
  return fretted ? numbered : [HALF_POSITION, ...numbered];
}

const ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** A position as it is printed: "½", "III", or "II½" between two of the bass's. */
export function positionSign(position) {
  const whole = Math.floor(position);
  const half = position > whole ? '½' : '';
  return (whole >= 10 ? 'X' : '') + ONES[whole % 10] + half;
}
