import { deleteKeptFile } from '../../Device/files';
import { createPacer } from '../../Model/MusicXml/createPacer';
import { readMusicXml } from '../../Model/MusicXml/readMusicXml';
import { importedEntry } from '../../Model/Pieces/importedEntry';
import { packPiece } from '../../Model/Pieces/packPiece';

function newId() {
  const random = Math.random().toString(36).slice(2, 8);
  return `import-${Date.now().toString(36)}-${random}`;
}

/**
 * Keeps both the row and its file, or neither. The row goes first: should the
 * app die in between, the piece still opens, and no file lies unlisted.
 */
async function store(repository, file, entry, chunks, pace) {
  let isListed = false;
  try {
    await repository.addPiece(entry, chunks);
    isListed = true;
    await file.keep(entry.musicXml);
    // The player may have cancelled during a long write.
    await pace();
  } catch (error) {
    if (isListed) {
      await removePiece(repository, entry);
    }
    throw error.isCancelled
      ? error
      : Object.assign(new Error(error.message), { isNotSaved: true });
  }
}

/** Deletes an import, the file first, since a row without one still opens. */
export async function removePiece(repository, { id, musicXml }) {
  await deleteKeptFile(musicXml);
  await repository.deletePiece(id);
}

/**
 * Reads a picked file and adds it to the library. Whatever goes wrong, nothing
 * of it is left behind.
 * @param {object} picked From `pickFile`.
 * @param {{instrument: string, signal: AbortSignal, onProgress}} options
 * @returns {Promise<object>} The library's new entry. Rejects with a refusal,
 *   or with an error that has `isCancelled` or `isNotSaved`.
 */
export async function importPiece(
  repository,
  picked,
  { instrument, signal, onProgress },
) {
  try {
    const pace = createPacer(signal);
    const file = await picked.open();
    const piece = await readMusicXml(file, { pace, onProgress });
    const id = newId();
    const entry = {
      ...importedEntry(piece, picked.name, instrument),
      id,
      musicXml: id,
      createdAt: Date.now(),
    };
    await store(repository, file, entry, await packPiece(piece, pace), pace);
    return entry;
  } finally {
    // The system empties its cache folder in time, should this fail.
    await picked.discard().catch(() => {});
  }
}
