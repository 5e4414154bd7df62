import { createPacer } from '../../Model/MusicXml/createPacer';
import { unpackPiece } from '../../Model/Pieces/packPiece';
import { planPiece } from '../../Model/Pieces/planPiece';
import { readBundledPiece } from '../../Model/Pieces/readBundledPiece';

// Setup, Session and Repeat all ask for the same piece in turn.
let lastLoaded = null;

/**
 * A parsed piece with its library `id`, `title` and `source`, or null if it
 * has been deleted. An import comes from its stored score, not from its XML.
 */
export async function loadPiece(repository, id) {
  const entry = await repository.getPiece(id);
  if (!entry && lastLoaded?.source === 'imported') {
    lastLoaded = null;
  }
  if (lastLoaded?.id !== id) {
    const piece = entry
      ? await unpackPiece(await repository.getPieceScore(id), createPacer())
      : await readBundledPiece(id);
    if (!piece) {
      return null;
    }
    lastLoaded = { ...piece, id, source: entry?.source ?? 'bundled' };
  }
  return { ...lastLoaded, title: entry?.title ?? lastLoaded.title };
}

/**
 * The plan of a piece or orchestra exercise. Rejects with the `code`
 * 'pieceDeleted' or, for an import without PRO, 'pieceLocked'.
 */
export async function loadPiecePlan(
  repository,
  exercise,
  level,
  { isPro = true } = {},
) {
  const piece = await loadPiece(repository, exercise.params.pieceId);
  if (!piece || isLocked(piece, isPro)) {
    const code = piece ? 'pieceLocked' : 'pieceDeleted';
    throw Object.assign(new Error(code), { code });
  }
  return planPiece(piece, exercise, level);
}

/** Imports stay listed when PRO ends, but can't be opened. */
export function isLocked(piece, isPro) {
  return piece.source === 'imported' && !isPro;
}
