import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';

import { BUNDLED_PIECES } from './catalogue.generated.js';
import { DEFLATED_SCORES } from './scores.generated.js';

export function isBundled(id) {
  return BUNDLED_PIECES.some((piece) => piece.id === id);
}

/** The parsed piece with an id from the catalogue. */
export function readBundledPiece(id) {
  return JSON.parse(strFromU8(inflateSync(toByteArray(DEFLATED_SCORES[id]))));
}
