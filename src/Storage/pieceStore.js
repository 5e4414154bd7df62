import { deleteForGood } from './deleteForGood.js';
import { putRows } from './sql.js';

const SELECT_PIECE = `
  SELECT id, title, composer, source, instrument_kinds AS instrumentKinds,
    difficulty, music_xml AS musicXml, parts, is_ensemble AS isEnsemble,
    created_at AS createdAt
  FROM piece`;

function toPiece(row) {
  return {
    ...row,
    instrumentKinds: JSON.parse(row.instrumentKinds),
    parts: JSON.parse(row.parts),
    isEnsemble: Boolean(row.isEnsemble),
  };
}

function deleteScore(id) {
  return ['DELETE FROM piece_score WHERE piece_id = ?', [id]];
}

/** Imported pieces. Bundled ones ship with the app and are not stored. */
export function pieceStore(database) {
  return {
    /** Newest first, without their scores. */
    async listPieces() {
      const rows = await database.query(
        `${SELECT_PIECE} ORDER BY created_at DESC, id`,
        [],
      );
      return rows.map(toPiece);
    },

    async getPiece(id) {
      const [row] = await database.query(`${SELECT_PIECE} WHERE id = ?`, [id]);
      return row ? toPiece(row) : null;
    },

    /** The chunks that were added with the piece, in order. */
    async getPieceScore(id) {
      const rows = await database.query(
        'SELECT chunk FROM piece_score WHERE piece_id = ? ORDER BY position',
        [id],
      );
      return rows.map(({ chunk }) => chunk);
    },

    /**
     * Stores a piece and its parsed score, or neither.
     *
     * @param {string[]} chunks the score, cut up, since Android can't read a
     *   row of more than 2 MB
     */
    addPiece(piece, chunks) {
      return database.batch([
        ...putRows('piece', [
          {
            id: piece.id,
            title: piece.title,
            composer: piece.composer,
            source: 'imported',
            instrument_kinds: JSON.stringify(piece.instrumentKinds),
            difficulty: piece.difficulty,
            music_xml: piece.musicXml,
            parts: JSON.stringify(piece.parts),
            is_ensemble: piece.isEnsemble ? 1 : 0,
            created_at: piece.createdAt,
          },
        ]),
        deleteScore(piece.id),
        ...chunks.flatMap((chunk, position) =>
          putRows('piece_score', [{ piece_id: piece.id, position, chunk }]),
        ),
      ]);
    },

    renamePiece(id, title) {
      return database.batch([
        ['UPDATE piece SET title = ? WHERE id = ?', [title, id]],
      ]);
    },

    /** Its sessions stay in the history. */
    deletePiece(id) {
      return deleteForGood(database, [
        deleteScore(id),
        ['DELETE FROM piece WHERE id = ?', [id]],
      ]);
    },

    /** Best accuracy over 0 % of the completed runs of a whole part, by piece id. */
    async bestScores(profileId) {
      const rows = await database.query(
        `SELECT whole_piece_id AS id, MAX(accuracy_pct) AS best FROM session
         WHERE state = 'completed' AND profile_id = ?
           AND whole_piece_id IS NOT NULL AND accuracy_pct > 0
         GROUP BY whole_piece_id`,
        [profileId],
      );
      return Object.fromEntries(rows.map(({ id, best }) => [id, best]));
    },
  };
}
