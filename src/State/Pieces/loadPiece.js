import { createPacer } from '../../Model/MusicXml/createPacer';
import { unpackPiece } from '../../Model/Pieces/packPiece';
import {
  isBundled,
  readBundledPiece,
} from '../../Model/Pieces/readBundledPiece';

// Setup, Session and Repeat all ask for the same piece in turn.
let lastLoaded = null;

/**
 * A parsed piece with its library `id`, `title` and `source`, or null if it
 * has been deleted. An import comes from its stored score, not from its XML.
 */
export async function loadPiece(repository, id) {
  if (isBundled(id)) {
    if (lastLoaded?.id !== id) {
      lastLoaded = { ...readBundledPiece(id), source: 'bundled' };
    }
    return lastLoaded;
  }
  const entry = await repository.getPiece(id);
  if (!entry) {
    lastLoaded = null;
    return null;
  }
  if (lastLoaded?.id !== id) {
    const chunks = await repository.getPieceScore(id);
    lastLoaded = { ...(await unpackPiece(chunks, createPacer())), id };
  }
  return { ...lastLoaded, source: entry.source, title: entry.title };
}

/** Imports stay listed when PRO ends, but can't be opened. */
export function isLocked(piece, isPro) {
  return piece.source === 'imported' && !isPro;
}
