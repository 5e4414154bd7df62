import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { createPacer } from '../../Model/MusicXml/createPacer.js';
import { sourceOf } from '../../Model/MusicXml/sourceOf.js';

// Deflate multiplies by 1,032 at most, so one step writes 4 MB or less.
const STEP_BYTES = 4 * 1024;

function listEntries(archive) {
  const entries = [];
  unzipSync(archive, {
    filter({ name, originalSize }) {
      entries.push({ path: name, size: originalSize });
      return false;
    },
  });
  return entries;
}

/** Stops, by a RangeError, as soon as the entry outgrows its declared size. */
async function unpack(archive, { path, size }) {
  const bytes = new Uint8Array(size);
  let written = 0;
  let isDone = false;
  const unzip = new Unzip((entry) => {
    if (entry.name === path && !isDone) {
      entry.ondata = (error, chunk, isLast) => {
        if (error) {
          throw error;
        }
        bytes.set(chunk, written);
        written += chunk.length;
        isDone = isLast;
      };
      entry.start();
    }
  });
  unzip.register(UnzipInflate);
  const pace = createPacer();
  for (let at = 0; at < archive.length && !isDone; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    unzip.push(archive.subarray(at, end), end >= archive.length);
    await pace();
  }
  return sourceOf(bytes.subarray(0, written));
}

/** Bytes as a file for `readMusicXml`, where there is no native unzip. */
export function fileInMemory(bytes) {
  return {
    ...sourceOf(bytes),
    listEntries: async () => listEntries(bytes),
    unpack: (entry) => unpack(bytes, entry),
  };
}
