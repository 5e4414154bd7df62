import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';

import { readMusicXml, sourceOf } from '../MusicXml/readMusicXml.js';
import { BUNDLED_PIECES } from './catalogue.generated.js';
import { DEFLATED_SOURCES } from './sources.generated.js';

export function isBundled(id) {
  return BUNDLED_PIECES.some((piece) => piece.id === id);
}

/** The parsed piece with an id from the catalogue. */
export async function readBundledPiece(id) {
  const entry = BUNDLED_PIECES.find((piece) => piece.id === id);
  const bytes = inflateSync(toByteArray(DEFLATED_SOURCES[id]));
  const piece = await readMusicXml(sourceOf(bytes));
  const parts = piece.parts.map((part, index) => ({
    ...part,
    plays: entry.parts[index].plays,
  }));
  return { ...piece, id, parts };
}
