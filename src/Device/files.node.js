import { readFile, stat } from 'node:fs/promises';

import { MAX_FILE_BYTES } from '../Model/MusicXml/refusal.js';
import { fileInMemory } from './Files/fileInMemory.js';

/** A file on disk for `readMusicXml`. One over the limit is not loaded. */
export async function openFile(path) {
  const { size } = await stat(path);
  return size > MAX_FILE_BYTES ? { size } : fileInMemory(await readFile(path));
}
