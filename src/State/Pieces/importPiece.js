import { deleteKeptFile } from '../../Device/files';
import { createPacer } from '../../Model/MusicXml/createPacer';
import { readMusicXml } from '../../Model/MusicXml/readMusicXml';
import { importedEntry } from '../../Model/Pieces/importedEntry';
import { packPiece } from '../../Model/Pieces/packPiece';

function newId() {
  const random = Math.random().toString(36).slice(2, 8);
  return `import-${Date.now().toString(36)}-${random}`;
}

/** Keeps both the file and its row, or neither. */
async function store(repository, file, entry, chunks) {
  try {
    await file.keep(entry.musicXml);
    await repository.addPiece(entry, chunks);
  } catch (error) {
    await deleteKeptFile(entry.musicXml);
    throw Object.assign(new Error(error.message), { isNotSaved: true });
  }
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
    await store(repository, file, entry, await packPiece(piece, pace));
    return entry;
  } finally {
    // The system empties its cache folder in time, should this fail.
    await picked.discard().catch(() => {});
  }
}
