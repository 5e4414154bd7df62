const LISTS = ['bars', 'notes', 'tempos'];

// About 100 KB of JSON: quick to write and to read, and a small database row.
const ITEMS_PER_CHUNK = 1000;

/**
 * A parsed piece as strings for storing: its outline, then runs of its lists.
 * @param {() => Promise<void>} pace From `createPacer`.
 */
export async function packPiece(piece, pace) {
  const emptyLists = Object.fromEntries(LISTS.map((list) => [list, []]));
  const parts = piece.parts.map((part) => ({ ...part, ...emptyLists }));
  const chunks = [JSON.stringify({ ...piece, parts })];
  for (const [index, part] of piece.parts.entries()) {
    for (const list of LISTS) {
      for (let at = 0; at < part[list].length; at += ITEMS_PER_CHUNK) {
        await pace();
        const items = part[list].slice(at, at + ITEMS_PER_CHUNK);
        chunks.push(JSON.stringify([index, list, items]));
      }
    }
  }
  return chunks;
}

/** The piece that `packPiece` was given. */
export async function unpackPiece([outline, ...chunks], pace) {
  const piece = JSON.parse(outline);
  for (const chunk of chunks) {
    await pace();
    const [index, list, items] = JSON.parse(chunk);
    piece.parts[index][list].push(...items);
  }
  return piece;
}
