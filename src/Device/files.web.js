// The browser keeps only the parsed score, in the database, and no file.
import { MAX_FILE_BYTES } from '../Model/MusicXml/refusal';
import { fileInMemory } from './Files/fileInMemory';

async function doNothing() {}

// A download reads its blob after the click has returned.
const DOWNLOAD_MS = 60 * 1000;

function choose(accept) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function open(file) {
  if (file.size > MAX_FILE_BYTES) {
    return { size: file.size };
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { ...fileInMemory(bytes), keep: doNothing };
}

/** See files.js. */
export async function pickFile() {
  const file = await choose('.musicxml,.xml,.mxl');
  return file
    ? { name: file.name, open: () => open(file), discard: doNothing }
    : null;
}

/** See files.js. */
export async function pickLargeFile() {
  const file = await choose('');
  const read = async (from, length) =>
    new Uint8Array(await file.slice(from, from + length).arrayBuffer());
  return file
    ? { open: async () => ({ size: file.size, read }), discard: doNothing }
    : null;
}

/** See files.js. The browser moves large blobs to disk by itself. */
export async function createTextFile(fileName) {
  const parts = [];
  return {
    append: async (text) => parts.push(new Blob([text])),
    async save() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob(parts, { type: 'application/octet-stream' }),
      );
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
      return true;
    },
    discard: doNothing,
  };
}

export { doNothing as deleteKeptFile, doNothing as deleteKeptFiles };
