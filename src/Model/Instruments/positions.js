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
